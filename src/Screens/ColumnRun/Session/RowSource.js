import { isCellMissing } from '../../../Core/MissingCells';
import { setCellValue } from '../../../Core/Rows';
import { selectCellValue } from '../../../Redux/AutosaveSlice';

export const PAGE_SIZE = 40;

/** Reads the rows under `path` in route order, with their unsaved edits. */
export const createRowSource = ({
  controllers,
  store,
  table,
  column,
  path,
}) => {
  const applyQueuedEdit = (state, row) =>
    setCellValue(row, column, selectCellValue(state, { table, row, column }));

  const loadPage = async options => {
    // Read first: an edit that is saved during the query leaves the queue.
    const state = store.getState();
    const rows = await controllers.route.loadRows(table, {
      path,
      limit: PAGE_SIZE,
      ...options,
    });
    return rows.map(row => applyQueuedEdit(state, row));
  };

  const locateRow = async rowId => {
    const state = store.getState();
    const location = await controllers.runs.locateRow(table, { path, rowId });
    return (
      location && { ...location, row: applyQueuedEdit(state, location.row) }
    );
  };

  /** The row adjacent to `options.cursor`, or the first row without one. */
  const findAdjacentRow = async options => {
    const [row] = await loadPage({ ...options, limit: 1 });
    return row;
  };

  /** The first row after `cursor` whose cell is unfilled, if any. */
  const findMissingRow = async cursor => {
    const rows = await loadPage({ cursor, missingColumn: column });
    const missingRow = rows.find(row => isCellMissing(row, column));
    return missingRow || rows.length < PAGE_SIZE
      ? missingRow
      : findMissingRow(rows[rows.length - 1]);
  };

  const countCells = () =>
    controllers.fills.countBlankCells(table, { path, column });

  return { loadPage, locateRow, findAdjacentRow, findMissingRow, countCells };
};
