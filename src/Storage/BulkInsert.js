import { createStatementBatch } from './StatementBatch';
import { createWriter } from './Stores/RowWriter';

/**
 * Runs `work(insertRows)`. Each `insertRows(table, rows)` commits one page, and
 * resolves when that commit starts, so the caller prepares the next page while
 * SQLite writes. A failed commit rejects the next call, or the whole function.
 *
 * `table` must be unfinished and `rows` must have no photos, because the commits
 * neither wait for `runTransaction` nor move files.
 */
export const runBulkInsert = async (database, work) => {
  let pendingCommit = Promise.resolve();

  const insertRows = async (table, rows) => {
    // The staging table belongs to the running transaction.
    const batch = createStatementBatch(database, { canStage: false });
    await createWriter(batch).saveRows(table, rows);
    await pendingCommit;
    pendingCommit = database.batch(batch.getStatements());
    // Prevents an unhandled rejection until `pendingCommit` is awaited.
    pendingCommit.catch(() => {});
  };

  try {
    await work(insertRows);
  } finally {
    await pendingCommit;
  }
};
