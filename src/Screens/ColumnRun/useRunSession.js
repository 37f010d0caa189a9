import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import useControllers from '../../Hooks/useControllers';
import { selectSummaryRevision } from '../../Redux/ReportsSlice';
import { showErrorToast } from '../../Utils/Toasts';
import { createRunSession } from './Session/RunSession';

/**
 * Returns the run's session. `start` is `{ rowId, skipsFilled }`. The rows
 * are read again after each commit other than a cell's, unless `isSuspended`.
 */
const useRunSession = ({ table, column, path, start, isSuspended }) => {
  const controllers = useControllers();
  const store = useStore();
  const summaryRevision = useSelector(selectSummaryRevision);
  // A change of the table's columns restarts the session from here.
  const startRef = useRef(start);
  const session = useMemo(
    () =>
      createRunSession(
        { controllers, store, table, column, path },
        { ...startRef.current, onError: showErrorToast },
      ),
    [controllers, store, table, column, path],
  );

  useEffect(
    () =>
      session.subscribe(() => {
        const { isOpen, row, skipsFilled } = session.getSnapshot();
        if (isOpen) {
          startRef.current = { rowId: row?.id, skipsFilled };
        }
      }),
    [session],
  );

  useEffect(() => {
    if (!isSuspended) {
      session.loadRows();
    }
  }, [session, summaryRevision, isSuspended]);

  useFocusEffect(useCallback(() => () => session.finishEntry(), [session]));

  return session;
};

export default useRunSession;
