import { createStatementBatch } from './StatementBatch';
import { createWriter } from './Stores/RowWriter';

// These commits neither wait for `runTransaction` nor move files, so they may
// write only to unfinished tables, and only rows without photos.

// The staging table belongs to the running transaction.
const createUnstagedBatch = database =>
  createStatementBatch(database, { canStage: false });

/** Commits the statements of `addStatements(batch)` at once. */
export const commitUnfinishedPage = async (database, addStatements) => {
  const batch = createUnstagedBatch(database);
  await addStatements(batch);
  await database.batch(batch.getStatements());
};

/**
 * Runs `work(insertRows)`. Each `insertRows(table, rows)` adds one page. A commit
 * waits for the disk, so several pages share one, and the caller prepares the
 * next pages meanwhile. A failed commit rejects a later call, or the whole function.
 */
export const runBulkInsert = async ({ database, fileStore }, work) => {
  let batch = createUnstagedBatch(database);
  let pendingCommit = Promise.resolve();

  const startCommit = async () => {
    await pendingCommit;
    pendingCommit = database.batch(batch.getStatements());
    // Prevents an unhandled rejection until `pendingCommit` is awaited.
    pendingCommit.catch(() => {});
    batch = createUnstagedBatch(database);
  };

  const insertRows = async (table, rows) => {
    await createWriter(batch, fileStore).saveRows(table, rows);
    if (batch.exceedsMemoryLimit()) {
      await startCommit();
    }
  };

  try {
    await work(insertRows);
    if (batch.getStatements().length > 0) {
      await startCommit();
    }
  } finally {
    await pendingCommit;
  }
};
