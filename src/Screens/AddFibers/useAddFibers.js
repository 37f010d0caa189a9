import { getCableNodeValues } from '../../Core/Fibers';
import { buildPath } from '../../Core/Hierarchy';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useSettings from '../../Hooks/useSettings';
import useTask from '../../Hooks/useTask';
import useUndo from '../../Hooks/useUndo';
import { formatScope } from '../../Utils/ActionDescriptions';
import { formatCount } from '../../Utils/Format';
import { showToast } from '../../Utils/Toasts';

// A failed write only leaves the next form with the earlier defaults.
const ignoreSettingsError = () => {};

/** Returns `addFibers(request)`, which resolves whether the rows were added. */
const useAddFibers = table => {
  const { fibers, tree } = useControllers();
  const { confirmAction } = useDialogs();
  const { undoAction } = useUndo(table.reportId);
  const [, updateSettings] = useSettings();
  const runTask = useTask();

  /** Asks first where the cable may have been added already. */
  const confirmNode = async (nodeValues, nodeName) => {
    const { isDone, result: totals } = await runTask(
      { title: 'Adding fibers', isCancellable: false },
      () => tree.loadTotals(table, buildPath(nodeValues)),
    );
    if (!isDone || totals.rowCount === 0) {
      return isDone;
    }
    return confirmAction({
      title: 'Add to the rows already here?',
      message: `${nodeName} has ${formatCount(totals.rowCount, 'row')}. The new fibers are numbered from 1.`,
      confirmLabel: 'Add anyway',
    });
  };

  return async request => {
    const nodeValues = getCableNodeValues(table, request);
    const nodeName = formatScope(table, nodeValues);
    if (!(await confirmNode(nodeValues, nodeName))) {
      return false;
    }
    const { isDone, result } = await runTask({ title: 'Adding fibers' }, task =>
      fibers.addFibers(request, task),
    );
    if (isDone) {
      updateSettings({ lastCable: request.cable }).catch(ignoreSettingsError);
      showToast({
        title: `Added ${formatCount(request.cable.fiberCount, 'fiber')}`,
        message: nodeName,
        action: { label: 'Undo', onPress: () => undoAction(result.actionId) },
      });
    }
    return isDone;
  };
};

export default useAddFibers;
