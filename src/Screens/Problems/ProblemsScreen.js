import EmptyState from '../../Controls/EmptyState';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import useProblemCounts from '../../Hooks/useProblemCounts';
import useScopeLabel from '../../Hooks/useScopeLabel';
import ProblemList from './Sections/ProblemList';

/** The params are `{ reportId, tableId, hierarchyValues }`; only `reportId` is required. */
const ProblemsScreen = ({ route: { params: target } }) => {
  const { label, hasSeveralTables } = useScopeLabel(target);
  const { counts, error, reload } = useProblemCounts(target);

  const renderContent = () => {
    if (error) {
      return <ErrorState error={error} onRetry={reload} />;
    }
    if (counts === undefined) {
      return <LoadingState />;
    }
    return counts.totalCount === 0 ? (
      <EmptyState
        icon="check-all"
        tone="success"
        title="No problems"
        hint="Nothing is missing, invalid, out of range or sent back."
      />
    ) : (
      <ProblemList
        target={target}
        countsByKind={counts.countsByKind}
        showsTable={hasSeveralTables}
      />
    );
  };

  return (
    <Screen title="Problems" subtitle={label}>
      {renderContent()}
    </Screen>
  );
};

export default ProblemsScreen;
