import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import CompletionBadge from '../../../Controls/CompletionBadge';
import CompletionBar from '../../../Controls/CompletionBar';
import { getHierarchyValues } from '../../../Core/Hierarchy';
import { getRowTotals } from '../../../Core/RowIndex';
import useStyles from '../../../Hooks/useStyles';
import { formatScope } from '../../../Utils/ActionDescriptions';
import { ellipsizeStart } from '../../../Utils/Format';

// Keeps the path near two lines, so that fields fit above the keyboard.
const WINDOW_WIDTH_PER_CHARACTER = 7.5;

/** The row's path and completion. It stays in view while the fields scroll. */
const RowHeader = ({ table, row }) => {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const maxPathLength = Math.floor(
    width / fontScale / WINDOW_WIDTH_PER_CHARACTER,
  );
  const path = formatScope(table, getHierarchyValues(table, row));
  const totals = getRowTotals(table, row);

  return (
    <View testID="row-header" style={styles.header}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.path}>
          {ellipsizeStart(path, maxPathLength)}
        </AppText>
        <CompletionBadge totals={totals} />
      </View>
      <CompletionBar totals={totals} label="Row completion" />
    </View>
  );
};

const createStyles = ({ colors, spacing }) => ({
  header: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  path: { flex: 1 },
});

export default memo(RowHeader);
