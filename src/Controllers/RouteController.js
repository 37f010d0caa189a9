import { throwIfCancelled } from '../Core/AppError';
import { findColumn } from '../Core/Columns';
import { getRowPath, isLeafPath, ROOT_PATH } from '../Core/Hierarchy';
import {
  findMissingColumn,
  getEditableCountedColumns,
} from '../Core/MissingCells';

const SCAN_PAGE_SIZE = 20;

const toCell = (table, row, column) => ({
  reportId: table.reportId,
  tableId: table.id,
  rowId: row.id,
  columnId: column.id,
});

/** Route order is the tree's order: depth first, then file order in a leaf. */
export const createRouteController = ({ storage }) => {
  const visitLeafRows = async (table, options, onRow) => {
    const cursorName = options.isReversed ? 'before' : 'after';
    let { cursor } = options;
    let rows;
    do {
      throwIfCancelled(options.signal);
      rows = await storage.loadRows(table, {
        ...options,
        [cursorName]: cursor,
        limit: SCAN_PAGE_SIZE,
      });
      if (rows.some(onRow)) {
        return true;
      }
      cursor = rows[rows.length - 1];
    } while (rows.length === SCAN_PAGE_SIZE);
    return false;
  };

  /**
   * Calls `onRow` for each row under `options.path` that follows the row
   * `options.cursor`, until it returns true. Resolves whether it did.
   */
  const visitRows = async (table, options, onRow) => {
    const { path, cursor } = options;
    if (isLeafPath(table, path)) {
      return visitLeafRows(table, options, onRow);
    }
    const segments = await storage.loadChildSegments(table, options);
    if (options.isReversed) {
      segments.reverse();
    }
    const cursorSuffix = cursor && getRowPath(table, cursor).slice(path.length);
    const cursorIndex = cursor
      ? segments.findIndex(segment => cursorSuffix.startsWith(segment))
      : 0;
    for (let index = cursorIndex; index < segments.length; index++) {
      const childOptions = {
        ...options,
        path: path + segments[index],
        cursor: index === cursorIndex ? cursor : undefined,
      };
      if (await visitRows(table, childOptions, onRow)) {
        return true;
      }
    }
    return false;
  };

  const findMissingCell = async ({ table, path, cursor }, signal) => {
    const columns = getEditableCountedColumns(table);
    let cell = null;
    await visitRows(
      table,
      { path, cursor, signal, incompleteOnly: true, ignoresLockedCells: true },
      row => {
        const column = findMissingColumn(columns, row);
        cell = column ? toCell(table, row, column) : null;
        return cell !== null;
      },
    );
    return cell;
  };

  const findLaterCellInRow = (table, row, columnId) => {
    const startOrder = findColumn(table, columnId)?.order ?? -1;
    const column = findMissingColumn(
      getEditableCountedColumns(table).filter(
        ({ order }) => order > startOrder,
      ),
      row,
    );
    return column && !row.isDeleted ? toCell(table, row, column) : null;
  };

  /**
   * Up to `limit` rows under `path` in route order. `cursor` is an exclusive
   * start: a row under `path`, as it was loaded. `isReversed` reads backwards.
   */
  const loadRows = async (table, { path = ROOT_PATH, limit, ...options }) => {
    const rows = [];
    await visitRows(table, { ...options, path }, row => {
      rows.push(row);
      return rows.length === limit;
    });
    return rows;
  };

  /** The first missing cell from the start position to the end of `table`. */
  const findMissingCellFrom = async (table, { path, after }, signal) => {
    if (after) {
      const cursor = await storage.loadRow(table, after.rowId);
      return (
        findLaterCellInRow(table, cursor, after.columnId) ??
        findMissingCell({ table, path: ROOT_PATH, cursor }, signal)
      );
    }
    const cellInNode = await findMissingCell({ table, path }, signal);
    if (cellInNode !== null || path === ROOT_PATH) {
      return cellInNode;
    }
    const [cursor] = await loadRows(table, {
      path,
      isReversed: true,
      limit: 1,
    });
    return findMissingCell({ table, path: ROOT_PATH, cursor }, signal);
  };

  return {
    loadRows,

    /**
     * The next unfilled, counted and unlocked cell, or null. The search starts
     * after the cell `after` (at its row's first column without a `columnId`),
     * or else at the node `path`. It crosses nodes and tables, and wraps around.
     */
    findNextMissing: async (
      { reportId, tableId, path = ROOT_PATH, after },
      { signal } = {},
    ) => {
      const { tables } = await storage.loadReport(reportId);
      const startIndex = tables.findIndex(table => table.id === tableId);
      let cell =
        startIndex === -1
          ? null
          : await findMissingCellFrom(
              tables[startIndex],
              { path, after },
              signal,
            );
      for (let step = 1; cell === null && step <= tables.length; step++) {
        const table = tables[(startIndex + step) % tables.length];
        cell = await findMissingCell({ table, path: ROOT_PATH }, signal);
      }
      return cell;
    },
  };
};
