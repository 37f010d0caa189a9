import { useEffect, useRef, useState } from 'react';
import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useTask from '../../Hooks/useTask';
import { hideToast, showSavedToast } from '../../Utils/Toasts';

/**
 * Holds the `{ path, fileName, cellIds }` of a capture until it is kept or
 * discarded. The image is bound to the `cellIds` at the time of the shutter.
 */
const useCapturedImage = (cellIds, onKept) => {
  const { photos } = useControllers();
  const { flushEdits, requireSavedEdits } = useAutosave();
  const runTask = useTask();
  const [image, setImage] = useState(null);
  const isMountedRef = useRef(false);

  const showImage = async path => {
    let isShown = false;
    try {
      // The name depends on hierarchy values that may still be queued.
      await flushEdits();
      const fileName = await photos.loadNextPhotoName(cellIds);
      setImage({ path, fileName, cellIds });
      isShown = isMountedRef.current;
    } finally {
      if (!isShown) {
        await photos.discardImage(path);
      }
    }
  };

  const [captureImage, isCapturing] = useExclusiveAction(async capturePhoto => {
    const { path } = await capturePhoto();
    await showImage(path);
  });

  const discardImage = () => setImage(null);

  const keepImage = async () => {
    // Hides the error toast of an earlier attempt.
    hideToast();
    const { isDone } = await runTask(
      { title: 'Saving photo', isCancellable: false },
      async () => {
        await requireSavedEdits();
        await photos.keepCameraImage(image.cellIds, image.path);
      },
    );
    if (isDone) {
      setImage(null);
      onKept();
      showSavedToast();
    }
  };

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Removes the temporary file on Retake and on unmount.
  useEffect(
    () => () => {
      if (image !== null) {
        photos.discardImage(image.path);
      }
    },
    [image, photos],
  );

  return { image, isCapturing, captureImage, discardImage, keepImage };
};

export default useCapturedImage;
