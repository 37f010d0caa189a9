import { AppError } from '../../Core/AppError';
import { getPathRange, isLeafPath, ROOT_PATH } from '../../Core/Hierarchy';
import { forEachPage } from '../../Core/Paging';
import { buildCompletionCondition } from './RowConditions';
import { ROW_COLUMNS, toRow } from './RowRecords';
import { IS_UNDER_NODE, ROWS_BY_ID, TABLE_KEY } from './SqlFragments';

export { createWriter } from './RowWriter';

const CELLS_PER_PAGE = 4000;
const MAX_ROWS_PER_PAGE = 250;

/** The number of rows of `table` that can be processed in one JS block. */
export const getPageSize = table =>
  Math.min(MAX_ROWS_PER_PAGE, Math.ceil(CELLS_PER_PAGE / table.columns.length));

export const buildRowFilter = (table, options) => {
  const { path = ROOT_PATH, after, before, includeDeleted } = options;
  const conditions = [];
  const params = [];
  const addCondition = (sql, ...values) => {
    conditions.push(sql);
    params.push(...values);
  };

  addCondition(`table_key = ${TABLE_KEY}`, table.id);
  const usesPathIndex = isLeafPath(table, path) && !includeDeleted;
  if (usesPathIndex) {
    addCondition('path = ?', path);
  } else if (path !== ROOT_PATH) {
    addCondition('path >= ? AND path < ?', ...getPathRange(path));
  }
  if (!includeDeleted) {
    addCondition('is_deleted = 0');
  }
  if (options.unattachedNamesOnly) {
    addCondition('unattached_name_count > 0');
  }
  const completion = buildCompletionCondition(table, options);
  addCondition(completion.sql, ...completion.params);
  if (after) {
    addCondition('(position, id) > (?, ?)', after.order, after.id);
  }
  if (before) {
    addCondition('(position, id) < (?, ?)', before.order, before.id);
  }
  // Either index yields rows in order, so a page never sorts the whole node.
  const index = usesPathIndex ? 'rows_by_path' : 'rows_by_position';
  return {
    sql: `table_rows INDEXED BY ${index} WHERE ${conditions.join(' AND ')}`,
    params,
  };
};

export const createReader = database => {
  const queryRows = async (sql, params) =>
    (await database.query(sql, params)).map(toRow);

  /**
   * One page of the rows under `path`, in file order. `after` and `before` take
   * a row as an exclusive cursor; `isReversed` reads backwards.
   */
  const loadRows = (table, options = {}) => {
    const { offset = 0, limit = getPageSize(table), isReversed } = options;
    const filter = buildRowFilter(table, options);
    const order = isReversed ? 'position DESC, id DESC' : 'position, id';
    return queryRows(
      `SELECT ${ROW_COLUMNS} FROM table_rows r WHERE row_key IN (
         SELECT row_key FROM ${filter.sql} ORDER BY ${order} LIMIT ? OFFSET ?)
       ORDER BY ${order}`,
      [...filter.params, limit, offset],
    );
  };

  /** Includes deleted rows, and omits unknown ids. */
  const loadRowsById = (table, rowIds) =>
    queryRows(`SELECT ${ROW_COLUMNS} FROM ${ROWS_BY_ID}`, [
      JSON.stringify(rowIds),
      table.id,
    ]);

  return {
    loadRows,
    loadRowsById,

    loadRow: async (table, rowId) => {
      const [row] = await loadRowsById(table, [rowId]);
      if (row === undefined) {
        throw new AppError('recordMissing', { rowId });
      }
      return row;
    },

    /** Awaits `onPage(rows)` for each page of `loadRows`, from the first. */
    forEachRowPage: (table, options, onPage) =>
      forEachPage(after => loadRows(table, { ...options, after }), onPage),

    /** The number of rows in all the pages of `loadRows`. */
    countRows: async (table, options) => {
      const filter = buildRowFilter(table, options);
      const [{ count }] = await database.query(
        `SELECT count(*) AS count FROM ${filter.sql}`,
        filter.params,
      );
      return count;
    },

    /** The orders between which rows added under `path` belong. */
    loadInsertionGap: async (table, path) => {
      const [gap] = await database.query(
        `SELECT previousOrder,
           (SELECT min(position) FROM table_rows
            WHERE table_key = ${TABLE_KEY} AND position > previousOrder) AS nextOrder,
           isNewNode
         FROM (
           SELECT count(*) = 0 AS isNewNode, coalesce(max(position),
             (SELECT max(position) FROM table_rows WHERE table_key = ${TABLE_KEY}),
             0) AS previousOrder
           FROM live_rows WHERE ${IS_UNDER_NODE})`,
        [table.id, table.id, table.id, ...getPathRange(path)],
      );
      return gap;
    },
  };
};
