import { createStatementBatch } from './StatementBatch';
import { createWriter } from './Stores/RowWriter';

// These commits neither wait for `runTransaction` nor move files, so they may
// write only to unfinished tables, and only rows without photos.

const collectStatements = async (database, addStatements) => {
  // The staging table belongs to the running transaction.
  const batch = createStatementBatch(database, { canStage: false });
  await addStatements(batch);
  return batch.getStatements();
};

/** Commits the statements of `addStatements(batch)` at once. */
export const commitUnfinishedPage = async (database, addStatements) =>
  database.batch(await collectStatements(database, addStatements));

/**
 * Runs `work(insertRows)`. Each `insertRows(table, rows)` commits one page, and
 * resolves when that commit starts, so the caller prepares the next page while
 * SQLite writes. A failed commit rejects the next call, or the whole function.
 */
export const runBulkInsert = async (database, work) => {
  let pendingCommit = Promise.resolve();

  const insertRows = async (table, rows) => {
    const statements = await collectStatements(database, batch =>
      createWriter(batch).saveRows(table, rows),
    );
    await pendingCommit;
    pendingCommit = database.batch(statements);
    // Prevents an unhandled rejection until `pendingCommit` is awaited.
    pendingCommit.catch(() => {});
  };

  try {
    await work(insertRows);
  } finally {
    await pendingCommit;
  }
};
