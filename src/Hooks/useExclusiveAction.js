import { showErrorToast } from '../Utils/Toasts';
import useExclusiveCallback from './useExclusiveCallback';

/** A `useExclusiveCallback` that reports the error of `action` in a toast. */
const useExclusiveAction = action =>
  useExclusiveCallback(async (...args) => {
    try {
      await action(...args);
    } catch (error) {
      if (error.kind !== 'cancelled') {
        showErrorToast(error);
      }
    }
  });

export default useExclusiveAction;
