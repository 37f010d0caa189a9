import { useRef } from 'react';
import useLatestCallback from './useLatestCallback';

/** Returns a stable function that ignores calls while `callback` is pending. */
const useExclusiveCallback = callback => {
  const isPendingRef = useRef(false);

  return useLatestCallback(async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await callback(...args);
    } finally {
      isPendingRef.current = false;
    }
  });
};

export default useExclusiveCallback;
