import { useCallback, useState } from 'react';
import LoadingScreen from '../../Controls/LoadingScreen';
import useControllers from '../../Hooks/useControllers';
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

  if (data === undefined) {
    return <LoadingScreen title="Export" error={error} onRetry={reload} />;
  }
  return (
    <ExportForm
      description={data}
      initialKind={kind}
      initialTarget={initialTarget}
      target={target}
      onTargetChange={setTarget}
    />
  );
};

export default ExportScreen;
