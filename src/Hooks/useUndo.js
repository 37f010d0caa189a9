import { useCallback } from 'react';
import { describeUndo } from '../Utils/ActionDescriptions';
import { formatCount, formatRelativeTime } from '../Utils/Format';
import { showToast } from '../Utils/Toasts';
import useAutosave from './useAutosave';
import useControllers from './useControllers';
import useDialogs from './useDialogs';
import useExclusiveAction from './useExclusiveAction';
import useLatestCallback from './useLatestCallback';
import useStoredData from './useStoredData';
import useTask from './useTask';

const showOutcome = (action, { keptRowCount }) => {
  const { name, location } = describeUndo(action);
  showToast(
    keptRowCount === 0
      ? { title: `Undid ${name}`, message: location }
      : {
          title: `Undid ${name}`,
          message: `${formatCount(keptRowCount, 'row')} changed since, and kept the newer values.`,
          tone: 'warning',
        },
  );
};

/**
 * `undoLastAction()` shows what it will revert and asks first. For a toast that
 * already names its action, `undoAction(actionId)` reverts it without asking.
 * `undoLastMerge()` asks too, and skips any later actions. Each resolves the
 * reverted action, or null. `loadOptions` go to `useStoredData`, for `canUndo`.
 */
const useUndo = (reportId, loadOptions) => {
  const { undo } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { confirmAction } = useDialogs();
  const runTask = useTask();
  const { data: canUndo = false } = useStoredData(
    useCallback(() => undo.canUndo(reportId), [undo, reportId]),
    loadOptions,
  );

  const findAction = async loadAction => {
    const { isDone, result } = await runTask(
      { title: 'Finding the last change', isCancellable: false },
      async () => {
        await requireSavedEdits();
        return loadAction(reportId);
      },
    );
    if (isDone && result === null) {
      showToast({ title: 'Nothing to undo', tone: 'primary' });
    }
    return result ?? null;
  };

  const confirmUndo = action => {
    const { name, effect, location } = describeUndo(action);
    return confirmAction({
      title: `Undo ${name}?`,
      message: `${effect}\n\n${location}\nChanged ${formatRelativeTime(action.createdAt)}`,
      confirmLabel: 'Undo',
      cancelLabel: 'Keep',
    });
  };

  const revertAction = async (action, actionId) => {
    const { isDone, result } = await runTask({ title: 'Undoing' }, task =>
      undo.undoAction({ reportId, actionId }, task),
    );
    if (isDone) {
      showOutcome(action, result);
    }
    return isDone ? action : null;
  };

  const [runUndo] = useExclusiveAction(async (loadAction, actionId) => {
    const action = await findAction(loadAction);
    const isConfirmed =
      action !== null && (actionId !== null || (await confirmUndo(action)));
    return isConfirmed
      ? await revertAction(action, actionId ?? action.id)
      : null;
  });

  const loadNamedAction = async actionId => {
    const merge = await undo.loadLastMerge(reportId);
    return merge?.id === actionId ? merge : undo.loadLastAction(reportId);
  };

  const undoAction = useLatestCallback(actionId =>
    runUndo(() => loadNamedAction(actionId), actionId),
  );
  const undoLastAction = useCallback(() => undoAction(null), [undoAction]);
  const undoLastMerge = useLatestCallback(() =>
    runUndo(undo.loadLastMerge, null),
  );

  return { canUndo, undoLastAction, undoLastMerge, undoAction };
};

export default useUndo;
