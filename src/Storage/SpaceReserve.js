import { getParentPath, RESERVE_FILE_PATH } from '../Core/Paths';
import { ignoreCleanupError } from './FileJournal';

const RESERVE_BYTES = 4 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;

/**
 * A deletion writes to the database before it frees anything. The reserve is a
 * file that is removed to make room for those writes on a full disk.
 */
export const createSpaceReserve = fileStore => {
  const getReservedBytes = async () =>
    (await fileStore.statFile(RESERVE_FILE_PATH))?.size ?? 0;

  const writeReserveFile = async () => {
    if ((await getReservedBytes()) >= RESERVE_BYTES) {
      return;
    }
    await fileStore.requireFreeSpace(RESERVE_BYTES);
    await fileStore.makeDirectory(getParentPath(RESERVE_FILE_PATH));
    await fileStore.writeFile(RESERVE_FILE_PATH, '');
    for (let size = 0; size < RESERVE_BYTES; size += CHUNK_BYTES) {
      await fileStore.appendFile(RESERVE_FILE_PATH, '\0'.repeat(CHUNK_BYTES));
    }
  };

  /** Never rejects, and does nothing on a nearly full disk. */
  const fillReserve = () => writeReserveFile().catch(ignoreCleanupError);

  /** After kind `storageFull`, releases the reserve and runs `work` again. */
  const runWithReserve = async work => {
    try {
      return await work();
    } catch (error) {
      if (error.kind !== 'storageFull' || (await getReservedBytes()) === 0) {
        throw error;
      }
    }
    await fileStore.removePath(RESERVE_FILE_PATH);
    return work().finally(fillReserve);
  };

  return { fillReserve, runWithReserve };
};
