/** Binds a report id. */
export const REPORT_KEY = '(SELECT report_key FROM reports WHERE id = ?)';

/** Binds a table id. */
export const TABLE_KEY = '(SELECT table_key FROM report_tables WHERE id = ?)';

/** Binds a report id. */
export const TABLE_KEYS_OF_REPORT = `(SELECT table_key FROM report_tables WHERE report_key = ${REPORT_KEY})`;

/** Binds a table id and the two ends of `getPathRange`. */
export const IS_UNDER_NODE = `table_key = ${TABLE_KEY} AND path >= ? AND path < ?`;

/** Binds a table id and the two ends of `getPathRange`. */
export const ATTACHED_PHOTOS_UNDER_NODE = `
  photos p CROSS JOIN table_rows r ON r.table_key = p.table_key AND r.id = p.row_id
  WHERE p.table_key = ${TABLE_KEY} AND p.removed_at IS NULL
    AND r.path >= ? AND r.path < ?`;

/** Binds a JSON array of row ids and a table id. The rows are aliased `r`. */
export const ROWS_BY_ID = `
  json_each(?) ids
  CROSS JOIN table_rows r ON r.table_key = ${TABLE_KEY} AND r.id = ids.value`;

export const LAST_CHANGE_KEY =
  '(SELECT coalesce(max(change_key), 0) FROM changes)';

/**
 * Binds a JSON array, and yields each item as `value`. OFFSET keeps SQLite from
 * flattening the subquery, which would serialize `value` again at each use.
 */
export const BULK_ITEMS = '(SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)';
