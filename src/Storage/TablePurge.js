const RECORDS_PER_COMMIT = 500;

// A hand-over can restore a table's id while its purge is still pending.
const UNFINISHED_TABLE = 'report_tables WHERE id = ? AND report_key IS NULL';

/** The tables that grow with the row count, and the key of a record in each. */
const KEYS_BY_SQL_TABLE = {
  row_search: 'table_key, position, row_id',
  changes: 'change_key',
  merged_rows: 'merged_row_key',
  table_rows: 'row_key',
};

const deleteInPages = async (database, sqlTable, tableId) => {
  const key = KEYS_BY_SQL_TABLE[sqlTable];
  const selectKeys = `SELECT ${key} FROM ${sqlTable}
    WHERE table_key = (SELECT table_key FROM ${UNFINISHED_TABLE}) LIMIT ?`;
  while ((await database.query(selectKeys, [tableId, 1])).length > 0) {
    await database.query(
      `DELETE FROM ${sqlTable} WHERE (${key}) IN (${selectKeys})`,
      [tableId, RECORDS_PER_COMMIT],
    );
    await database.query('PRAGMA wal_checkpoint');
  }
};

/**
 * Deletes those of `tableIds` that belong to no report. One DELETE would need a
 * write-ahead log as large as the table, which a nearly full phone cannot hold,
 * so each page is committed and checkpointed on its own.
 */
export const purgeTables = async (database, tableIds) => {
  for (const tableId of tableIds) {
    for (const sqlTable of Object.keys(KEYS_BY_SQL_TABLE)) {
      await deleteInPages(database, sqlTable, tableId);
    }
    await database.query(`DELETE FROM ${UNFINISHED_TABLE}`, [tableId]);
  }
};
