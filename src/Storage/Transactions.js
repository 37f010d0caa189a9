import { Mutex } from 'async-mutex';
import { ignoreCleanupError } from './FileJournal';
import { createStatementBatch } from './StatementBatch';

const createFileWriter = operations => ({
  /** Replaces `destination`, and creates its parent directories. */
  moveFile: (source, destination) => {
    operations.push({ type: 'move', source, destination });
  },
  deletePath: path => {
    operations.push({ type: 'deletion', path });
  },
  createDirectory: path => {
    operations.push({ type: 'directory', path });
  },
});

/** `createWriters(batch)` returns the stores' write functions. */
export const createTransactionRunner = (database, journal, createWriters) => {
  const mutex = new Mutex();
  const listeners = new Set();

  const executeTransaction = async work => {
    await journal.completeRollback();
    const batch = createStatementBatch(database);
    const fileOperations = [];
    const fileWriter = createFileWriter(fileOperations);
    let commitEvent = { type: 'general' };

    let result;
    try {
      result = await work({
        ...fileWriter,
        ...createWriters({ ...batch, ...fileWriter }),
        /** Replaces the event that listeners get; null notifies none. */
        setCommitEvent: event => {
          commitEvent = event;
        },
      });
      const statements = batch.getStatements();
      if (fileOperations.length > 0) {
        await journal.commitWithFiles(statements, fileOperations);
      } else if (statements.length > 0) {
        await database.batch(statements);
      }
    } catch (error) {
      await batch.discardStagedPayloads().catch(ignoreCleanupError);
      throw error;
    }

    if (commitEvent !== null) {
      listeners.forEach(listener => listener(commitEvent));
    }
    return result;
  };

  return {
    /**
     * Runs `work(transaction)`, then commits its statements and file operations
     * whole or not at all. Transactions run one at a time and must not nest.
     * Reads inside `work` see the state before the transaction.
     */
    runTransaction: work => mutex.runExclusive(() => executeTransaction(work)),

    subscribeToCommits: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
