import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../Hooks/useDoubleTapGuard';

/**
 * Takes its parent's touches until `isParentActive` has been true for the
 * double-tap interval, so that a second tap misses whatever the first revealed.
 */
const DoubleTapBlocker = ({ isParentActive }) => {
  const [hasIntervalElapsed, setHasIntervalElapsed] = useState(false);

  useEffect(() => {
    if (!isParentActive) {
      setHasIntervalElapsed(false);
      return undefined;
    }
    const timeout = setTimeout(
      () => setHasIntervalElapsed(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isParentActive]);

  return isParentActive && hasIntervalElapsed ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
};

export default DoubleTapBlocker;
