import { forEachPage } from '../../Core/Paging';
import { ROW_COLUMNS, toRow } from './RowRecords';
import { buildRowFilter, getPageSize } from './RowStore';
import { ROWS_BY_ID, TABLE_KEY } from './SqlFragments';

// Loads rows with their whole history as `changes`, oldest first. A change's
// `sequence` is its key in this database.

const SELECT_ROWS = `
  SELECT ${ROW_COLUMNS},
    (SELECT json_group_array(json_object(
       'id', c.id, 'sequence', c.change_key, 'field', c.field,
       'oldValue', c.old_value, 'newValue', c.new_value, 'kind', c.kind,
       'crew', c.crew, 'createdAt', c.created_at, 'isMerged', c.is_merged,
       'actionId', c.action_id))
     FROM changes c WHERE c.table_key = r.table_key AND c.row_id = r.id) AS changes`;

// A unary plus keeps SQLite from choosing the index on that column.
const IS_CHANGED_SINCE = `(
  EXISTS (SELECT 1 FROM changes c WHERE c.table_key = table_rows.table_key
    AND c.row_id = table_rows.id AND +c.change_key > ?)
  OR EXISTS (SELECT 1 FROM merged_rows m WHERE m.table_key = table_rows.table_key
    AND m.row_id = table_rows.id AND +m.merged_row_key > ?))`;

/** A row's history can be several times the size of its cells. */
export const getHistoryPageSize = table => Math.ceil(getPageSize(table) / 3);

const toRowWithHistory = record => ({
  ...toRow(record),
  changes: JSON.parse(record.changes).sort(
    (first, second) => first.sequence - second.sequence,
  ),
});

const buildFilter = (table, { lastKeys, ...options }) => {
  const { sql, params } = buildRowFilter(table, options);
  return lastKeys
    ? {
        sql: `${sql} AND ${IS_CHANGED_SINCE}`,
        params: [...params, lastKeys.change, lastKeys.mergedRow],
      }
    : { sql, params };
};

export const createReader = database => {
  const loadPage = async (table, options) => {
    const filter = buildFilter(table, options);
    const records = await database.query(
      `${SELECT_ROWS} FROM table_rows r WHERE row_key IN (
         SELECT row_key FROM ${filter.sql} ORDER BY position, id LIMIT ?)
       ORDER BY position, id`,
      [...filter.params, getHistoryPageSize(table)],
    );
    return records.map(toRowWithHistory);
  };

  return {
    /** Resolves a map by id. Includes deleted rows, and omits unknown ids. */
    loadRowsWithHistory: async (table, rowIds) => {
      const records = await database.query(
        `${SELECT_ROWS} FROM ${ROWS_BY_ID}`,
        [JSON.stringify(rowIds), table.id],
      );
      return new Map(
        records.map(record => [record.id, toRowWithHistory(record)]),
      );
    },

    /** Those of `rowIds` that have a change in any of `fields`. */
    listRowIdsWithChanges: async (table, rowIds, fields) => {
      const records = await database.query(
        `SELECT ids.value AS id FROM json_each(?) ids WHERE EXISTS (
           SELECT 1 FROM changes WHERE table_key = ${TABLE_KEY} AND row_id = ids.value
             AND field IN (SELECT value FROM json_each(?)))`,
        [JSON.stringify(rowIds), table.id, JSON.stringify(fields)],
      );
      return records.map(record => record.id);
    },

    /**
     * As `forEachRowPage`. With `options.lastKeys`, those of a checkpoint,
     * it visits only the rows that were changed or merged since.
     */
    forEachRowHistoryPage: (table, options, onPage) =>
      forEachPage(after => loadPage(table, { ...options, after }), onPage),

    /** The number of rows that `forEachRowHistoryPage` visits. */
    countRowHistories: async (table, options) => {
      const { sql, params } = buildFilter(table, options);
      const [{ count }] = await database.query(
        `SELECT count(*) AS count FROM ${sql}`,
        params,
      );
      return count;
    },
  };
};
