import { createId } from '../../Core/Ids';
import { TEMP_DIRECTORY } from '../../Core/Paths';
import { ignoreCleanupError } from '../../Storage/FileJournal';

/** Deletes the copy that `stageFile` made, if it made one. */
export const releaseFile = async (storage, { path, isTemporary }) => {
  if (isTemporary) {
    await storage.removePath(path).catch(ignoreCleanupError);
  }
};

/**
 * Makes a picked `{ uri, name }` or a stored `{ storedPath, name }` readable.
 * Resolves `{ path, name, isTemporary }`, which the caller must release. A
 * stored file with `isTemporary` set is deleted on release too.
 */
export const stageFile = async ({ device, storage }, file) => {
  const name = file.name ?? 'Untitled';
  if (file.storedPath !== undefined) {
    const { storedPath, isTemporary = false } = file;
    return { path: storedPath, name, isTemporary };
  }
  const path = `${TEMP_DIRECTORY}/${createId()}`;
  const stagedFile = { path, name, isTemporary: true };
  try {
    await storage.makeDirectory(TEMP_DIRECTORY);
    await device.documents.copyFile(file.uri, storage.getAbsolutePath(path));
  } catch (error) {
    await releaseFile(storage, stagedFile);
    throw error;
  }
  return stagedFile;
};

/** Deletes any temporary copy of a `file` that will not be staged. */
export const discardFile = (
  { device, storage },
  { uri, storedPath, isTemporary },
) =>
  storedPath === undefined
    ? device.documents.discardFile(uri).catch(ignoreCleanupError)
    : releaseFile(storage, { path: storedPath, isTemporary });
