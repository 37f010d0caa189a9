import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import { hasRange, isNotApplicable } from '../../../Core/Cells';
import { getLabelValue } from '../../../Core/Labels';
import { getNodeColorColumns } from '../../../Core/NodeColors';
import { isNumberPrefix } from '../../../Core/ValueEntry';
import useStyles from '../../../Hooks/useStyles';
import { TONE_ICONS } from '../../../Themes';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { ellipsizeStart, formatRange } from '../../../Utils/Format';
import {
  describeCell,
  formatRowTitle,
  getPathLabels,
  getRunTitleColumns,
} from '../RunTexts';
import RowSwatches from './RowSwatches';
import RunCard from './RunCard';

const MAX_PATH_LENGTH = 34;
const MAX_LARGE_TITLE_LENGTH = 15;
const MAX_LARGE_VALUE_LENGTH = 6;

const formatRowPath = (table, row) =>
  [
    formatNodePath(getPathLabels(table, row)) || table.name,
    ...getNodeColorColumns(table).map(column => getLabelValue(row, column)),
  ]
    .filter(Boolean)
    .join(' · ');

/** Returns `{ tone, message }`, or null for a value without a problem. */
const describeProblem = (column, { status, text }, isTyping) => {
  if (status === 'outOfRange') {
    return { tone: 'warning', message: `Out of range: ${formatRange(column)}` };
  }
  return status === 'invalid' && !(isTyping && isNumberPrefix(text))
    ? { tone: 'danger', message: `Not a valid ${column.type}` }
    : null;
};

const CurrentRow = ({ table, column, row, isTyping, isLoading, children }) => {
  const styles = useStyles(createStyles);
  const title = formatRowTitle(table, column, row);
  const cell = describeCell(column, row);
  const problem = describeProblem(column, cell, isTyping);
  const isNumberColumn = column.type === 'number';
  const showsUnit =
    isNumberColumn && column.unit && !isNotApplicable(column, cell.text);

  return (
    <RunCard
      testID="run-row"
      style={!isNumberColumn && styles.paddedCard}
      tone={problem?.tone ?? 'primary'}
    >
      <View style={styles.line}>
        <AppText
          variant="caption"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.shrinking}
        >
          {ellipsizeStart(formatRowPath(table, row), MAX_PATH_LENGTH)}
        </AppText>
        <RowSwatches columns={getNodeColorColumns(table)} row={row} size={16} />
        {isLoading ? <ActivityIndicator aria-label="Loading rows" /> : null}
      </View>
      <View style={isNumberColumn ? styles.main : styles.stacked}>
        <View style={styles.line}>
          <RowSwatches
            columns={getRunTitleColumns(table, column, row)}
            row={row}
            size={28}
          />
          <AppText
            testID="run-title"
            variant="title"
            numberOfLines={2}
            style={
              title.length <= MAX_LARGE_TITLE_LENGTH
                ? styles.largeTitle
                : styles.shrinking
            }
          >
            {title}
          </AppText>
        </View>
        <View style={isNumberColumn && styles.reading}>
          <AppText
            testID="run-value"
            variant="heading"
            tone={cell.text === '' ? 'neutral' : problem?.tone}
            numberOfLines={2}
            style={
              isNumberColumn && cell.text.length <= MAX_LARGE_VALUE_LENGTH
                ? styles.largeValue
                : styles.shrinking
            }
          >
            {cell.text || (isNumberColumn ? '_' : 'Empty')}
          </AppText>
          {showsUnit ? <AppText>{column.unit}</AppText> : null}
        </View>
      </View>
      {problem ? (
        <View style={styles.line}>
          <Icon name={TONE_ICONS[problem.tone]} size={20} tone={problem.tone} />
          <AppText variant="label" tone={problem.tone} style={styles.shrinking}>
            {problem.message}
          </AppText>
        </View>
      ) : null}
      {!problem && hasRange(column) ? (
        <AppText variant="caption">{`Pass range: ${formatRange(column)}`}</AppText>
      ) : null}
      {children}
    </RunCard>
  );
};

const createStyles = ({ spacing, typography }) => ({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  main: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  paddedCard: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  stacked: { gap: spacing.sm, paddingVertical: spacing.sm },
  largeTitle: { flexShrink: 1, fontSize: 23, lineHeight: 26 },
  reading: {
    maxWidth: '60%',
    flexShrink: 0,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
  },
  largeValue: {
    ...typography.figure,
    flexShrink: 1,
    fontSize: 36,
    lineHeight: 44,
  },
});

export default memo(CurrentRow);
