import { useRef } from 'react';
import { showErrorToast } from '../Utils/Toasts';
import useControllers from './useControllers';

// Covers the system sheet's opening. The share's promise is no guard, because it
// settles only when the receiving app returns a result.
const REPEAT_INTERVAL_MS = 500;

/** Returns `shareEntries({ directory, names })`, which ignores a double tap. */
const useShareEntries = () => {
  const { files } = useControllers();
  const isOpeningRef = useRef(false);

  return async selection => {
    if (isOpeningRef.current) {
      return;
    }
    isOpeningRef.current = true;
    setTimeout(() => {
      isOpeningRef.current = false;
    }, REPEAT_INTERVAL_MS);
    await files.shareEntries(selection).catch(showErrorToast);
  };
};

export default useShareEntries;
