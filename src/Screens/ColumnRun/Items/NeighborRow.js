import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import Touchable from '../../../Controls/Touchable';
import { getRowPath } from '../../../Core/Hierarchy';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';
import { TONE_ICONS } from '../../../Themes';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import {
  describeCell,
  formatRowTitle,
  getPathLabels,
  getRunTitleColumns,
} from '../RunTexts';
import RowSwatches from './RowSwatches';

const FLAGS_BY_STATUS = {
  outOfRange: { tone: 'warning', label: 'Out of range' },
  invalid: { tone: 'danger', label: 'Invalid' },
};

/** Names the row's node when its path differs from `currentPath`. */
const NeighborRow = ({
  table,
  column,
  row,
  currentPath,
  label,
  icon,
  placeholder,
  onSelect,
}) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();

  if (row === undefined) {
    return (
      <View style={styles.row}>
        <AppText variant="caption">{placeholder}</AppText>
      </View>
    );
  }

  const title = formatRowTitle(table, column, row);
  const { status, text } = describeCell(column, row);
  const isInSameNode = !currentPath || getRowPath(table, row) === currentPath;
  const flag = FLAGS_BY_STATUS[status];
  const description = [title, text || 'empty', flag?.label]
    .filter(Boolean)
    .join(', ');
  const flagStyle = flag && {
    backgroundColor: tones[flag.tone].tint,
    borderColor: tones[flag.tone].fill,
  };

  return (
    <Touchable
      aria-label={`${label}: ${description}`}
      style={[styles.row, flagStyle]}
      onPress={() => onSelect(row.id)}
    >
      <Icon
        name={flag ? TONE_ICONS[flag.tone] : icon}
        tone={flag?.tone ?? 'neutral'}
      />
      <RowSwatches columns={getRunTitleColumns(table, column, row)} row={row} />
      <View style={styles.titles}>
        {isInSameNode ? null : (
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="head">
            {formatNodePath(getPathLabels(table, row).slice(-2))}
          </AppText>
        )}
        <AppText numberOfLines={1}>{title}</AppText>
      </View>
      <View style={styles.value}>
        <AppText
          variant={text ? 'title' : 'caption'}
          tone={flag?.tone}
          numberOfLines={1}
          style={styles.valueText}
        >
          {text || 'Empty'}
        </AppText>
        {flag ? (
          <AppText variant="label" tone={flag.tone} style={styles.valueText}>
            {flag.label}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
};

const createStyles = ({ radius, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
  valueText: { textAlign: 'right' },
});

export default memo(NeighborRow);
