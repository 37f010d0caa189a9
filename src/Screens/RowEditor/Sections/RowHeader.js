import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import CompletionBadge from '../../../Controls/CompletionBadge';
import CompletionBar from '../../../Controls/CompletionBar';
import { getHierarchyValues } from '../../../Core/Hierarchy';
import { getRowTotals } from '../../../Core/RowIndex';
import useStyles from '../../../Hooks/useStyles';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { ellipsizeStart } from '../../../Utils/Format';

const MAX_PATH_LENGTH = 64;

/** The row's path and completion. It stays in view while the fields scroll. */
const RowHeader = ({ table, row }) => {
  const styles = useStyles(createStyles);
  const path = formatNodePath(getHierarchyValues(table, row)) || table.name;
  const totals = getRowTotals(table, row);

  return (
    <View testID="row-header" style={styles.header}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.path}>
          {ellipsizeStart(path, MAX_PATH_LENGTH)}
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

export default RowHeader;
