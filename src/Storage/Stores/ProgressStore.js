import { getCellStatus } from '../../Core/Cells';
import { findColumn, getCountedColumns } from '../../Core/Columns';
import { PATH_SEPARATOR } from '../../Core/Hierarchy';
import { buildBlankTest } from './RowConditions';
import { TABLE_KEY, TABLE_KEYS_OF_REPORT } from './SqlFragments';

// Queries run one at a time, so a long one would delay the next tap's.
const CHANGES_PER_QUERY = 1000;

// A unary plus keeps SQLite from choosing the index on that column.

// The cell of fill `c`, in column `col`, holds a value now, and the next change
// that emptied it was not an undo. Changes decide this rather than actions,
// because merged changes have no action.
const IS_FILL_IN_EFFECT = `
  NOT ${buildBlankTest(`(
    SELECT cells ->> col.slot FROM live_rows
    WHERE table_key = c.table_key AND id = c.row_id)`)}
  AND 'undone' IS NOT (
    SELECT kind FROM changes
    WHERE table_key = c.table_key AND row_id = c.row_id AND field = c.field
      AND +change_key > c.change_key AND ${buildBlankTest('new_value')}
    ORDER BY +change_key LIMIT 1)`;

// Only the few rows that were deleted or had a cell emptied need IS_FILL_IN_EFFECT.
const COUNT_FILLS = `
  WITH recent_changes AS NOT MATERIALIZED (
    SELECT * FROM changes
    WHERE table_key = ${TABLE_KEY} AND row_id > ? AND row_id <= ? AND +created_at >= ?
  ), emptied_rows AS MATERIALIZED (
    SELECT row_id FROM recent_changes WHERE ${buildBlankTest('new_value')}
  ), fills AS (
    SELECT max(c.created_at) AS filled_at FROM recent_changes c
    CROSS JOIN table_columns col
      ON col.table_key = +c.table_key AND col.id = c.field
    WHERE c.kind IN ('typed', 'filled', 'restored')
      AND +col.id IN (SELECT value FROM json_each(?))
      AND c.row_id || '/' || c.field NOT IN (SELECT value FROM json_each(?))
      AND ${buildBlankTest('c.old_value')} AND NOT ${buildBlankTest('c.new_value')}
      AND (c.row_id NOT IN emptied_rows OR (${IS_FILL_IN_EFFECT}))
    GROUP BY c.table_key, col.slot, c.row_id
  ), fills_by_time AS MATERIALIZED (
    SELECT filled_at, count(*) AS fill_count FROM fills GROUP BY filled_at
  )
  SELECT (
    SELECT total(fill_count) FROM fills_by_time
    WHERE filled_at >= period.value ->> 'startsAt'
      AND filled_at < period.value ->> 'endsAt') AS filledCount
  FROM json_each(?) period ORDER BY period.key`;

/** The `rowId/columnId` of each changed cell in the range that is invalid now. */
const loadInvalidCellKeys = async (database, table, rangeParams) => {
  const cells = await database.query(
    `SELECT c.row_id || '/' || c.field AS cellKey, c.field AS columnId,
       coalesce(r.cells ->> col.slot, '') AS value
     FROM changes c
     CROSS JOIN live_rows r ON r.table_key = c.table_key AND r.id = c.row_id
     CROSS JOIN table_columns col
       ON col.table_key = c.table_key AND col.id = c.field
     WHERE c.table_key = ${TABLE_KEY} AND c.row_id > ? AND c.row_id <= ?
       AND r.invalid_count > 0 AND NOT col.is_deleted`,
    rangeParams,
  );
  const isInvalid = ({ columnId, value }) =>
    getCellStatus(findColumn(table, columnId), value, []) === 'invalid';
  return cells.filter(isInvalid).map(cell => cell.cellKey);
};

const findRangeEnd = async (database, tableId, afterRowId) => {
  const [{ lastRowId }] = await database.query(
    `SELECT max(row_id) AS lastRowId FROM (
       SELECT row_id FROM changes WHERE table_key = ${TABLE_KEY} AND row_id > ?
       ORDER BY row_id LIMIT ?)`,
    [tableId, afterRowId, CHANGES_PER_QUERY],
  );
  return lastRowId;
};

/** Calls `visitRange([tableId, afterRowId, lastRowId])` for the table's changed rows. */
const forEachRowRange = async (database, tableId, visitRange) => {
  let afterRowId = '';
  let lastRowId = await findRangeEnd(database, tableId, afterRowId);
  while (lastRowId) {
    await visitRange([tableId, afterRowId, lastRowId]);
    afterRowId = lastRowId;
    lastRowId = await findRangeEnd(database, tableId, afterRowId);
  }
};

export const createReader = database => ({
  countTopLevelNodes: async table => {
    const [{ nodeCount }] = await database.query(
      `SELECT count(DISTINCT substr(path, 2, instr(substr(path, 2), ?))) AS nodeCount
       FROM (SELECT DISTINCT path FROM live_rows WHERE table_key = ${TABLE_KEY})`,
      [PATH_SEPARATOR, table.id],
    );
    return nodeCount;
  },

  /**
   * For each of the ascending `periods`, `{ startsAt, endsAt }`, the number of
   * counted cells whose latest fill is in it. A fill gives a blank cell a value.
   * A cell that is invalid now does not count.
   */
  countFills: async (report, periods) => {
    const filledCounts = periods.map(() => 0);
    for (const table of report.tables) {
      const columnIds = getCountedColumns(table).map(({ id }) => id);
      await forEachRowRange(database, table.id, async rangeParams => {
        const invalidCellKeys = await loadInvalidCellKeys(
          database,
          table,
          rangeParams,
        );
        const records = await database.query(COUNT_FILLS, [
          ...rangeParams,
          periods[0].startsAt,
          JSON.stringify(columnIds),
          JSON.stringify(invalidCellKeys),
          JSON.stringify(periods),
        ]);
        records.forEach(({ filledCount }, index) => {
          filledCounts[index] += filledCount;
        });
      });
    }
    return filledCounts;
  },

  hasChangesBefore: async (reportId, timestamp) => {
    const records = await database.query(
      `SELECT 1 FROM changes INDEXED BY changes_by_time
       WHERE created_at < ? AND table_key IN ${TABLE_KEYS_OF_REPORT} LIMIT 1`,
      [timestamp, reportId],
    );
    return records.length > 0;
  },
});
