import RNFS from 'react-native-fs';
import { AppError } from '../Core/AppError';

const MIN_FREE_BYTES = 16 * 1024 * 1024;
const IOS_OUT_OF_SPACE_CODE = 'ENSCOCOAERRORDOMAIN640';

const isOutOfSpaceError = error =>
  error.code === IOS_OUT_OF_SPACE_CODE ||
  /No space left on device/.test(error.message);

export const isStorageFull = async () =>
  (await RNFS.getFSInfo()).freeSpace < MIN_FREE_BYTES;

export const assertExists = async (path, cause) => {
  if (!(await RNFS.exists(path))) {
    throw new AppError('fileMissing', { path }, cause);
  }
};

export const assertAbsent = async path => {
  if (await RNFS.exists(path)) {
    throw new AppError('fileExists', { path });
  }
};

// Native error codes do not identify the cause: iOS reports a full disk as
// ENOENT, and Android reports a missing directory as EUNSPECIFIED. These two
// wrappers classify a failure by inspecting the file system after it.

/** Runs `operation`, which fails if `path` does not exist. */
export const runRead = async (path, operation) => {
  try {
    return await operation();
  } catch (error) {
    await assertExists(path, error);
    throw error;
  }
};

/** Runs `operation`, which needs free space and every one of `requiredPaths`. */
export const runWrite = async (requiredPaths, operation) => {
  try {
    return await operation();
  } catch (error) {
    for (const path of requiredPaths) {
      await assertExists(path, error);
    }
    if (isOutOfSpaceError(error) || (await isStorageFull())) {
      throw new AppError('storageFull', {}, error);
    }
    throw error;
  }
};

/** Rejects a library's output file if it is missing or has zero bytes. */
export const assertWritten = async path => {
  if (await RNFS.exists(path)) {
    if ((await RNFS.stat(path)).size > 0) {
      return;
    }
    await RNFS.unlink(path);
  }
  throw (await isStorageFull())
    ? new AppError('storageFull')
    : new AppError('fileMissing', { path });
};
