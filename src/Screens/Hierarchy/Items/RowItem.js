import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import ColorSwatch from '../../../Controls/ColorSwatch';
import CompletionBadge from '../../../Controls/CompletionBadge';
import RowFlags from '../../../Controls/RowFlags';
import StatusTag from '../../../Controls/StatusTag';
import Touchable from '../../../Controls/Touchable';
import {
  getLabelColumns,
  getLabelValue,
  getRowLabel,
  getRowLocation,
} from '../../../Core/Labels';
import { getRowTotals } from '../../../Core/RowIndex';
import { SIZES, SPACING } from '../../../Themes/Metrics';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import itemStyles from './ItemStyles';
import { describeProgress } from './RowTexts';

const RowItem = ({ table, row, isNested, showsPath, onOpen }) => {
  const totals = getRowTotals(table, row);
  const labelColumns = getLabelColumns(table, row);
  const path = showsPath
    ? formatNodePath(getRowLocation(table, row).nodeLabels)
    : '';
  const progress = describeProgress(table, row);

  return (
    <Touchable
      testID="tree-row"
      style={[itemStyles.body, isNested && styles.nested]}
      onPress={() => onOpen(row)}
    >
      {path ? (
        <AppText variant="caption" tone="primary" numberOfLines={3}>
          {path}
        </AppText>
      ) : null}
      <View style={itemStyles.heading}>
        <View style={itemStyles.texts}>
          <View
            testID="row-label"
            style={[itemStyles.titleParts, styles.label]}
          >
            {labelColumns.map((column, index) => (
              <View key={column.id} style={itemStyles.titlePart}>
                <ColorSwatch
                  column={column}
                  value={getLabelValue(row, column)}
                />
                <AppText numberOfLines={2} style={styles.value}>
                  {getLabelValue(row, column)}
                  {index < labelColumns.length - 1 ? '\u00a0·\u00a0' : ''}
                </AppText>
              </View>
            ))}
            {labelColumns.length === 0 ? (
              <AppText style={styles.value}>{getRowLabel(table, row)}</AppText>
            ) : null}
          </View>
          {progress ? (
            <AppText variant="caption" numberOfLines={2}>
              {progress}
            </AppText>
          ) : null}
        </View>
        <CompletionBadge totals={totals} />
      </View>
      <RowFlags totals={totals}>
        {row.isGoneFromDesign ? (
          <StatusTag label="Not in design" icon="map-marker-off" />
        ) : null}
      </RowFlags>
      {row.review?.status === 'redo' && row.review.note ? (
        <AppText variant="caption" tone="danger" numberOfLines={3}>
          {row.review.note}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Aligns the row with its node's name, which follows the chevron.
  nested: { paddingLeft: SIZES.control - SPACING.md },
  label: { columnGap: 0 },
  value: { flexShrink: 1, fontWeight: '600' },
});

export default memo(RowItem);
