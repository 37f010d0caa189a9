import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../../Controls/AppText';
import ColorDot from '../../../Controls/ColorDot';
import CompletionBadge from '../../../Controls/CompletionBadge';
import Icon from '../../../Controls/Icon';
import RowFlags from '../../../Controls/RowFlags';
import Touchable from '../../../Controls/Touchable';
import { getHierarchyColumns } from '../../../Core/Columns';
import { getCellColorHex } from '../../../Core/FiberColors';
import { getNodeLabel } from '../../../Core/Labels';
import { SIZES } from '../../../Themes/Metrics';
import { formatCount, formatInteger } from '../../../Utils/Format';
import { TRANSITION_DURATION_MS } from '../useExpansion';
import itemStyles from './ItemStyles';

const Chevron = ({ isExpanded }) => {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isExpanded ? '90deg' : '0deg', {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Animated.View style={rotationStyle}>
      <Icon name="chevron-right" size={30} tone="primary" />
    </Animated.View>
  );
};

const NodeItem = ({
  table,
  node,
  isExpanded,
  onToggle,
  onEnter,
  onOpenMenu,
}) => {
  const label = getNodeLabel(node.value);
  const [column, childColumn] = getHierarchyColumns(table).slice(
    node.hierarchyValues.length - 1,
  );
  const colorHex = getCellColorHex(node.colorCell.column, node.colorCell.value);
  const isNamedByColor = colorHex && node.colorCell.column.id === column.id;

  return (
    <>
      <Touchable
        aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => onToggle(node)}
      >
        <Chevron isExpanded={isExpanded} />
      </Touchable>
      <Touchable
        testID="tree-node"
        style={[itemStyles.body, styles.body]}
        onPress={() => onEnter(node)}
        onLongPress={() => onOpenMenu(node)}
      >
        <View style={itemStyles.heading}>
          <View style={itemStyles.texts}>
            <View style={itemStyles.titleParts}>
              {isNamedByColor ? <ColorDot hex={colorHex} /> : null}
              <AppText
                testID="node-name"
                variant="title"
                numberOfLines={3}
                style={itemStyles.shrinking}
              >
                {label}
              </AppText>
              {colorHex && !isNamedByColor ? (
                <View style={itemStyles.titlePart}>
                  <ColorDot hex={colorHex} />
                  <AppText>{node.colorCell.value}</AppText>
                </View>
              ) : null}
            </View>
            <View style={styles.caption}>
              <AppText
                variant="caption"
                numberOfLines={1}
                style={styles.columnName}
              >
                {column.name}
              </AppText>
              <AppText
                variant="caption"
                numberOfLines={1}
                style={itemStyles.shrinking}
              >
                {'\u00a0· '}
                {childColumn
                  ? `${formatInteger(node.childCount)} × ${childColumn.name}`
                  : formatCount(node.childCount, 'row')}
              </AppText>
            </View>
          </View>
          <CompletionBadge totals={node.totals} />
        </View>
        <RowFlags totals={node.totals} />
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { width: SIZES.control, alignItems: 'center', paddingTop: 16 },
  body: { paddingLeft: 0 },
  caption: { flexDirection: 'row' },
  columnName: { maxWidth: '55%', flexShrink: 0 },
});

export default memo(NodeItem);
