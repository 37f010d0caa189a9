import { useRef, useState } from 'react';
import { showErrorToast } from '../Utils/Toasts';
import useLatestCallback from './useLatestCallback';

/**
 * Returns `[runAction, isRunning]`. The stable `runAction` does nothing while the
 * async `action` is running, and reports its error. Unlike a task, it blocks no
 * input. It resolves the result of `action`, or null after an ignored call or an
 * error.
 */
const useExclusiveAction = action => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useLatestCallback(async (...args) => {
    if (isRunningRef.current) {
      return null;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...args);
    } catch (error) {
      if (error.kind !== 'cancelled') {
        showErrorToast(error);
      }
      return null;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return [runAction, isRunning];
};

export default useExclusiveAction;
