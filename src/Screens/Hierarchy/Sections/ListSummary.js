import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Chip from '../../../Controls/Chip';
import CompletionBar from '../../../Controls/CompletionBar';
import LiveRegion from '../../../Controls/LiveRegion';
import useStyles from '../../../Hooks/useStyles';
import { formatCount } from '../../../Utils/Format';

/** `matchCount` is null unless the list shows search hits. */
const ListSummary = ({
  totals,
  matchCount,
  incompleteOnly,
  onIncompleteOnlyChange,
}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        {matchCount !== null ? (
          <LiveRegion>
            <AppText variant="label">
              {formatCount(matchCount, 'match', 'matches')}
            </AppText>
          </LiveRegion>
        ) : null}
        {matchCount === null && totals ? (
          <>
            <AppText variant="label">
              {formatCount(totals.rowCount, 'row')}
            </AppText>
            <CompletionBar totals={totals} />
          </>
        ) : null}
      </View>
      <Chip
        label="Incomplete only"
        icon={incompleteOnly ? 'check' : 'filter-variant'}
        isSelected={incompleteOnly}
        onPress={() => onIncompleteOnlyChange(!incompleteOnly)}
      />
    </View>
  );
};

const createStyles = ({ colors, spacing }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  figures: { flexGrow: 1, gap: spacing.xs },
});

export default ListSummary;
