import { useNavigation } from '@react-navigation/native';
import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useMergeFlow from '../../Hooks/useMergeFlow';
import useTask from '../../Hooks/useTask';

/**
 * Returns `acceptHandOver({ asNewJob })`, which restores the inspected
 * `handOver`, or previews its merge when the job is already on this phone.
 */
const useAcceptHandOver = (handOver, directory) => {
  const navigation = useNavigation();
  const { handOvers, merges } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const finishStep = useMergeFlow();
  const runTask = useTask();

  const listUpdates = (reportId, tableIds) =>
    handOver.editedTables.map(({ tableIndex, file }) => ({
      reportId,
      tableId: tableIds[tableIndex],
      file,
      handOver: { directory, tableIndex },
    }));

  const restoreReport = async asNewJob => {
    const { isDone, result: report } = await runTask(
      { title: 'Saving the report' },
      task => handOvers.restoreHandOver({ directory, asNewJob }, task),
    );
    if (isDone) {
      const tableIds = report.tables.map(table => table.id);
      finishStep({
        reportId: report.id,
        pendingUpdates: listUpdates(report.id, tableIds),
      });
    }
  };

  const previewMerge = async () => {
    const { isDone, result: preview } = await runTask(
      { title: 'Comparing' },
      async task => {
        await requireSavedEdits();
        return merges.previewMerge({ directory }, task);
      },
    );
    if (isDone) {
      const pendingUpdates = listUpdates(preview.reportId, preview.tableIds);
      navigation.navigate('MergePreview', {
        preview,
        directory,
        pendingUpdates,
      });
    }
  };

  return async ({ asNewJob }) => {
    // The focus check ignores a second tap during the closing transition.
    if (navigation.isFocused()) {
      const isMerge = !asNewJob && handOver.existingReport !== null;
      await (isMerge ? previewMerge() : restoreReport(asNewJob));
    }
  };
};

export default useAcceptHandOver;
