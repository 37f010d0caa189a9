import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * Runs `load` when the screen gains focus and, while it has focus, whenever
 * `selectRevision` changes. Returns the last outcome and the `load` that gave it.
 */
const useFocusedLoad = (load, selectRevision) => {
  const isFocused = useIsFocused();
  const revision = useSelector(state =>
    isFocused ? selectRevision(state) : null,
  );
  const [attemptCount, reload] = useReducer(count => count + 1, 0);
  const [outcome, setOutcome] = useState({ load: null, error: null });

  useEffect(() => {
    let isCurrent = true;
    const settleLoad = result => isCurrent && setOutcome({ load, ...result });
    if (revision !== null) {
      load().then(
        data => settleLoad({ data, error: null }),
        error => settleLoad({ error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [load, revision, attemptCount]);

  return { outcome, reload };
};

export default useFocusedLoad;
