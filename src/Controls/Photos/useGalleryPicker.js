import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useTask from '../../Hooks/useTask';
import { showSavedToast } from '../../Utils/Toasts';

/** Returns a function that adds gallery photos to a cell, then calls `onKept`. */
const useGalleryPicker = (cellIds, onKept) => {
  const { photos } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const runTask = useTask();

  const [pickFromGallery] = useExclusiveAction(async () => {
    await requireSavedEdits();
    const imagePaths = await photos.pickGalleryImages(cellIds);
    if (imagePaths.length === 0) {
      return;
    }
    const { isDone } = await runTask({ title: 'Adding photos' }, taskOptions =>
      photos.keepGalleryImages(cellIds, imagePaths, taskOptions),
    );
    if (isDone) {
      onKept?.();
      showSavedToast();
    }
  });

  return pickFromGallery;
};

export default useGalleryPicker;
