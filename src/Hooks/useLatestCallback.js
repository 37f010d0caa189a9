import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `callback`, if any. */
const useLatestCallback = callback => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
};

export default useLatestCallback;
