import { createMemoryArchives } from './MemoryArchives';
import { CACHE_DIRECTORY, createMemoryFiles } from './MemoryFiles';
import { createMemorySql } from './MemorySql';

const createMemorySettings = () => {
  const valuesByKey = new Map();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      valuesByKey.set(key, value);
    },
    removeItems: async keys => keys.forEach(key => valuesByKey.delete(key)),
  };
};

/** The members of the device that controllers use, in memory. */
export const createTestDevice = (sqlite3 = global.sqlite3) => {
  const files = createMemoryFiles();
  const sharedFiles = [];
  let cacheFileCount = 0;
  const createCachePath = () => `${CACHE_DIRECTORY}/${++cacheFileCount}`;

  return {
    sql: createMemorySql(sqlite3),
    files,
    settings: createMemorySettings(),
    documents: {
      copyFile: (uri, destination) => files.copy(uri, destination),
      discardFile: uri => files.remove(uri),
    },
    images: {
      resizeImage: async (source, { maxSide }) => {
        const path = createCachePath();
        await files.copy(source, path);
        return { path, width: maxSide, height: (maxSide * 3) / 4 };
      },
    },
    archives: createMemoryArchives(files),
    shareFiles: async entries => {
      sharedFiles.push(...entries);
    },

    sharedFiles,
    /** Stores `content` (text or a Buffer) as a picker or the camera would. */
    createExternalFile: async (name, content) => {
      const path = createCachePath();
      const bytes = Buffer.from(content);
      await files.write(path, bytes.toString('base64'));
      return { uri: path, path, name, size: bytes.length };
    },
  };
};
