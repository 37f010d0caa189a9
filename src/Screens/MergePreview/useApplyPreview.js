import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useTask from '../../Hooks/useTask';
import useUndo from '../../Hooks/useUndo';
import { showToast } from '../../Utils/Toasts';
import { TEXTS_BY_KIND } from './MergeTexts';

/**
 * Returns `applyPreview()`, which resolves as `runTask` does. It offers Undo
 * unless `pendingUpdates` follow, whose key columns the toast would cover.
 */
const useApplyPreview = (preview, pendingUpdates = []) => {
  const { merges } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { undoAction } = useUndo(preview.reportId);
  const runTask = useTask();
  const { progressTitle, doneTitle } = TEXTS_BY_KIND[preview.kind];

  return () =>
    runTask({ title: progressTitle }, async task => {
      await requireSavedEdits();
      const { actionId } = await merges.applyPreview(preview.id, task);
      if (actionId !== null && pendingUpdates.length === 0) {
        showToast({
          title: doneTitle,
          action: { label: 'Undo', onPress: () => undoAction(actionId) },
        });
      }
    });
};

export default useApplyPreview;
