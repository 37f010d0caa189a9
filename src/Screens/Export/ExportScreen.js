import { useCallback, useState } from 'react';
import LoadingScreen from '../../Controls/LoadingScreen';
import useControllers from '../../Hooks/useControllers';
import useProblemCounts from '../../Hooks/useProblemCounts';
import useStoredData from '../../Hooks/useStoredData';
import ExportForm from './ExportForm';

const ExportScreen = ({ route }) => {
  const { reportId, kind, tableId, hierarchyValues = [] } = route.params;
  const controllers = useControllers();
  const initialTarget = { reportId, tableId, hierarchyValues };
  const [target, setTarget] = useState(initialTarget);
  const loadDescription = useCallback(
    async () => ({
      ...(await controllers.exports.describeExport(target)),
      handOver: await controllers.handOvers.describeHandOver(target),
    }),
    [controllers, target],
  );
  const { data, error, reload } = useStoredData(loadDescription, {
    keepsPreviousData: true,
  });
  const problems = useProblemCounts(target);
  // Counts that arrived after the form would move it under a finger.
  const [hasFirstCounts, setHasFirstCounts] = useState(false);

  if (!hasFirstCounts && !problems.isLoading) {
    setHasFirstCounts(true);
  }
  if (data === undefined || !hasFirstCounts) {
    return <LoadingScreen title="Export" error={error} onRetry={reload} />;
  }
  return (
    <ExportForm
      description={data}
      problems={problems}
      initialKind={kind}
      initialTarget={initialTarget}
      target={target}
      onTargetChange={setTarget}
    />
  );
};

export default ExportScreen;
