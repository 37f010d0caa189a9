import { createId } from '../Core/Ids';
import { getParentPath, TEMP_DIRECTORY } from '../Core/Paths';
import { planMoves } from './MovePlan';

const CLEAR_JOURNAL = { sql: 'DELETE FROM file_moves' };

/** For cleanup that the next launch repeats, and that must not mask a result. */
export const ignoreCleanupError = () => {};

/**
 * Makes file moves atomic with SQL statements. Moves are journaled, then
 * performed; the statements commit together with the journal's deletion. Any
 * journaled move therefore belongs to a failed commit, and is reversed.
 */
export const createFileJournal = (database, fileStore) => {
  // While true, a temporary directory may hold the only copy of a user's file.
  let isRollbackPending = true;

  const checkExists = async path => (await fileStore.statFile(path)) !== null;

  const reverseMove = async ({ source, destination }) => {
    const wasPerformed =
      !(await checkExists(source)) && (await checkExists(destination));
    if (!wasPerformed) {
      return;
    }
    // The source may be in an extracted archive that was released since.
    if (!(await checkExists(getParentPath(source)))) {
      await fileStore.makeDirectory(getParentPath(source));
    }
    await fileStore.renameFile(destination, source);
  };

  const completeRollback = async () => {
    if (!isRollbackPending) {
      return;
    }
    const moves = await database.query(
      'SELECT source, destination FROM file_moves ORDER BY move_key DESC',
    );
    for (const move of moves) {
      await reverseMove(move);
    }
    if (moves.length > 0) {
      await database.batch([CLEAR_JOURNAL]);
    }
    isRollbackPending = false;
  };

  const withTempDirectory = async work => {
    const directory = `${TEMP_DIRECTORY}/${createId()}`;
    try {
      await fileStore.makeDirectory(directory);
      return await work(directory);
    } finally {
      if (!isRollbackPending) {
        await fileStore.removePath(directory).catch(ignoreCleanupError);
      }
    }
  };

  const commitWithFiles = (statements, fileOperations) =>
    withTempDirectory(async scratchDirectory => {
      const moves = await planMoves(
        fileStore,
        fileOperations,
        scratchDirectory,
      );
      try {
        await database.query(
          `INSERT INTO file_moves (source, destination)
           SELECT value ->> 'source', value ->> 'destination' FROM json_each(?)`,
          [JSON.stringify(moves)],
        );
        for (const { source, destination } of moves) {
          await fileStore.renameFile(source, destination);
        }
        await database.batch([...statements, CLEAR_JOURNAL]);
      } catch (error) {
        isRollbackPending = true;
        await completeRollback().catch(ignoreCleanupError);
        throw error;
      }
    });

  return { completeRollback, withTempDirectory, commitWithFiles };
};
