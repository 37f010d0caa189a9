import {
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
} from 'react-native-zip-archive';
import { AppError } from '../Core/AppError';
import { runRead, runWrite } from './FileErrors';

const classifyError = error => {
  if (error instanceof AppError) {
    return error;
  }
  const isUnsafe = error.code === ErrorCodes.UNSAFE_PATH;
  return new AppError(
    isUnsafe ? 'archiveUnsafe' : 'archiveUnreadable',
    {},
    error,
  );
};

export const archives = {
  listEntries: async archivePath => {
    try {
      const entries = await runRead(archivePath, () =>
        listContents(archivePath),
      );
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        size,
        isDirectory,
        isEncrypted,
      }));
    } catch (error) {
      throw classifyError(error);
    }
  },

  extractAll: async (archivePath, directory, { onProgress } = {}) => {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await runWrite([archivePath], () => unzip(archivePath, directory));
      // The last progress event can arrive after unzip resolves.
      onProgress?.(1);
    } catch (error) {
      throw classifyError(error);
    } finally {
      subscription.remove();
    }
  },
};
