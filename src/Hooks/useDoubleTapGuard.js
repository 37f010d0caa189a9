import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Returns an `onPress` that ignores the second tap of a double tap. For a
 * button whose action has already finished when the second tap arrives.
 * Arguments after the event are passed on.
 */
const useDoubleTapGuard = onPress => {
  const acceptedAtRef = useRef(-Infinity);

  return (event, ...args) => {
    const intervalMs = Math.abs(event.timeStamp - acceptedAtRef.current);
    if (intervalMs >= DOUBLE_TAP_INTERVAL_MS) {
      acceptedAtRef.current = event.timeStamp;
      onPress(...args);
    }
  };
};

export default useDoubleTapGuard;
