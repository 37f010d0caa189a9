import { useCallback } from 'react';
import { findColumn } from '../Core/Columns';
import useControllers from './useControllers';
import useStoredData from './useStoredData';
import useTable from './useTable';

/** `cell` is `{ table, row, column }`, and undefined until it has loaded. */
const useCell = ({ reportId, tableId, rowId, columnId }) => {
  const { edits } = useControllers();
  const { table, ...tableLoad } = useTable({ reportId, tableId });
  const loadCell = useCallback(
    async () =>
      table && {
        table,
        row: await edits.loadRow(table, rowId),
        column: findColumn(table, columnId),
      },
    [edits, table, rowId, columnId],
  );
  const cellLoad = useStoredData(loadCell);
  const { error, reload } = tableLoad.error ? tableLoad : cellLoad;

  return { cell: cellLoad.data, error, reload };
};

export default useCell;
