import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useEffect, useReducer, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import useControllers from '../../Hooks/useControllers';
import useTable from '../../Hooks/useTable';
import {
  selectDataRevision,
  selectSummaryRevision,
} from '../../Redux/ReportsSlice';

const applySavedRow = (openRow, { tableId, row: savedRow }) => {
  if (openRow?.table.id !== tableId) {
    return openRow;
  }
  // `row.photos` keeps its identity, so that memoized fields don't render.
  const updateRow = row =>
    row?.id === savedRow.id ? copyWithStructuralSharing(row, savedRow) : row;
  return {
    ...openRow,
    row: updateRow(openRow.row),
    previousRow: updateRow(openRow.previousRow),
  };
};

/**
 * `openRow` is the result of `loadRowWithSiblings` with its `table`, or null at
 * first. When `rowId` changes, it stays the old row until the new one loads.
 */
const useOpenRow = ({ reportId, tableId, rowId }) => {
  const { siblings, subscribeToCommits } = useControllers();
  const store = useStore();
  const summaryRevision = useSelector(selectSummaryRevision);
  const { table, ...tableLoad } = useTable({ reportId, tableId });
  const siblingGroupRef = useRef(null);
  const [openRow, setOpenRow] = useState(null);
  const [error, setError] = useState(null);
  const [attemptCount, reload] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const loadOpenRow = async () => {
      let revision;
      let result;
      // A save during the read would make the result stale.
      do {
        revision = selectDataRevision(store.getState());
        result = await siblings.loadRowWithSiblings(
          table,
          rowId,
          siblingGroupRef.current,
        );
      } while (revision !== selectDataRevision(store.getState()));
      if (isCurrent) {
        siblingGroupRef.current = result.siblingGroup;
        setOpenRow({ ...result, table });
        setError(null);
      }
    };
    if (table !== undefined) {
      loadOpenRow().catch(loadError => isCurrent && setError(loadError));
    }
    return () => {
      isCurrent = false;
    };
  }, [siblings, store, table, rowId, summaryRevision, attemptCount]);

  // The saved row arrives before its edit leaves the autosave queue, so a field
  // never shows its old value in between.
  useEffect(
    () =>
      subscribeToCommits(event => {
        if (event.type === 'cell') {
          setOpenRow(current => applySavedRow(current, event));
        }
      }),
    [subscribeToCommits],
  );

  return { openRow, ...(tableLoad.error ? tableLoad : { error, reload }) };
};

export default useOpenRow;
