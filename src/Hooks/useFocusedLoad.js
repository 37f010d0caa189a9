import { useFocusEffect } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';

const isDeepEqual = (first, second) =>
  copyWithStructuralSharing(first, second) === first;

/**
 * Runs `load` when the screen gains focus and, while it has focus, whenever
 * `selectRevision` changes. Returns the last outcome and the `load` that gave it.
 * Only a different outcome renders the component.
 */
const useFocusedLoad = (load, selectRevision) => {
  const store = useStore();
  const [outcome, setOutcome] = useState({ load: null, error: null });
  const outcomeRef = useRef(outcome);
  const startLoadRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      let revision;
      let currentRequest;

      const startLoad = () => {
        revision = selectRevision(store.getState());
        const request = load();
        currentRequest = request;
        const settleLoad = result => {
          const newOutcome = { load, ...result };
          if (
            request === currentRequest &&
            !isDeepEqual(outcomeRef.current, newOutcome)
          ) {
            outcomeRef.current = newOutcome;
            setOutcome(newOutcome);
          }
        };
        request.then(
          data => settleLoad({ data, error: null }),
          error => settleLoad({ error }),
        );
      };

      startLoadRef.current = startLoad;
      startLoad();
      const unsubscribe = store.subscribe(() => {
        if (selectRevision(store.getState()) !== revision) {
          startLoad();
        }
      });
      return () => {
        unsubscribe();
        currentRequest = null;
        startLoadRef.current = null;
      };
    }, [store, load, selectRevision]),
  );

  const reload = useCallback(() => startLoadRef.current?.(), []);

  return { outcome, reload };
};

export default useFocusedLoad;
