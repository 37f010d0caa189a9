import { forEachPage } from '../../Core/Paging';
import { ROW_COLUMNS, toRow } from './RowRecords';
import { buildRowFilter, getPageSize } from './RowStore';
import { ROWS_BY_ID, TABLE_KEY } from './SqlFragments';

// Loads rows with their whole history as `changes`, oldest first. A change's
// `sequence` is its key in this database.

const SELECT_ROWS = `
  SELECT ${ROW_COLUMNS},
    (SELECT json_group_array(json_array(c.id, c.change_key, c.field, c.old_value,
       c.new_value, c.kind, c.crew, c.created_at, c.is_merged, c.action_id))
     FROM changes c WHERE c.table_key = r.table_key AND c.row_id = r.id) AS changes`;

// A unary plus keeps SQLite from choosing the index on that column.
const IS_CHANGED_SINCE = `(
  EXISTS (SELECT 1 FROM changes c WHERE c.table_key = table_rows.table_key
    AND c.row_id = table_rows.id AND +c.change_key > ?)
  OR EXISTS (SELECT 1 FROM merged_rows m WHERE m.table_key = table_rows.table_key
    AND m.row_id = table_rows.id AND +m.merged_row_key > ?))`;

/** A row's history can be several times the size of its cells. */
export const getHistoryPageSize = table => Math.ceil(getPageSize(table) / 3);

const toChange = fields => ({
  id: fields[0],
  sequence: fields[1],
  field: fields[2],
  oldValue: fields[3],
  newValue: fields[4],
  kind: fields[5],
  crew: fields[6],
  createdAt: fields[7],
  isMerged: fields[8],
  actionId: fields[9],
});

const compareSequences = (first, second) => first.sequence - second.sequence;

const toRowWithHistory = record => {
  const row = toRow(record);
  row.changes = JSON.parse(record.changes).map(toChange).sort(compareSequences);
  return row;
};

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
      return new Map(records.map(toRowWithHistory).map(row => [row.id, row]));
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
