import { posix } from 'path';
import { AppError } from '../../src/Core/AppError';
import { RESERVE_FILE_PATH } from '../../src/Core/Paths';

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;
export const CACHE_DIRECTORY = '/cache';

/** The device's `files` in memory. `setFreeSpace` simulates a full disk. */
export const createMemoryFiles = () => {
  const createEntry = content => ({ content, modifiedAt: Date.now() });
  // A directory's content is null.
  const entries = new Map(
    ['/', '/documents', CACHE_DIRECTORY].map(path => [path, createEntry(null)]),
  );
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = 0;

  const getSize = path => entries.get(path)?.content?.length ?? 0;

  const requireEntry = path => {
    if (!entries.has(path)) {
      throw new AppError('fileMissing', { path });
    }
    return entries.get(path);
  };

  const requireFreePath = path => {
    requireEntry(posix.dirname(path));
    if (entries.has(path)) {
      throw new AppError('fileExists', { path });
    }
  };

  const getStats = path => ({
    size: getSize(path),
    modifiedAt: entries.get(path).modifiedAt,
    isDirectory: entries.get(path).content === null,
  });

  const listSubtree = root =>
    [...entries.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );

  // Like a real disk, a write that does not fit leaves a truncated file.
  const storeContent = (path, content) => {
    requireEntry(posix.dirname(path));
    usedBytes -= getSize(path);
    const stored = content.subarray(0, capacityBytes - usedBytes);
    entries.set(path, createEntry(stored));
    usedBytes += stored.length;
    if (stored.length < content.length) {
      throw new AppError('storageFull', { path });
    }
  };

  const makeDirectory = async path => {
    if (!entries.has(path)) {
      await makeDirectory(posix.dirname(path));
      entries.set(path, createEntry(null));
    }
  };

  return {
    documentsDirectory: '/documents',
    makeDirectory,
    stat: async path => (entries.has(path) ? getStats(path) : null),
    listDirectory: async directory => {
      requireEntry(directory);
      return listSubtree(directory)
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({ name: posix.basename(path), ...getStats(path) }));
    },
    read: async (path, position, length) => {
      const { content } = requireEntry(path);
      if (length <= 0 || position + length > content.length) {
        throw new RangeError(
          `position ${position} and length ${length} are outside ${path}`,
        );
      }
      return content.toString('base64', position, position + length);
    },
    write: async (path, base64) =>
      storeContent(path, Buffer.from(base64, 'base64')),
    append: async (path, base64) =>
      storeContent(
        path,
        Buffer.concat([
          requireEntry(path).content,
          Buffer.from(base64, 'base64'),
        ]),
      ),
    move: async (source, destination) => {
      requireEntry(source);
      requireFreePath(destination);
      for (const path of listSubtree(source)) {
        entries.set(destination + path.slice(source.length), entries.get(path));
        entries.delete(path);
      }
    },
    copy: async (source, destination) => {
      const { content } = requireEntry(source);
      requireFreePath(destination);
      storeContent(destination, content);
    },
    remove: async root => {
      for (const path of listSubtree(root)) {
        usedBytes -= getSize(path);
        entries.delete(path);
      }
    },
    getFreeSpace: async () => capacityBytes - usedBytes,

    setFreeSpace: (freeBytes = DEFAULT_CAPACITY_BYTES) => {
      capacityBytes = usedBytes + freeBytes;
    },
    /** Returns a Buffer. */
    getContent: path => requireEntry(path).content,
    /** Every file under `root` but the space reserve, as sorted relative paths. */
    listFiles: (root = '/documents') =>
      listSubtree(root)
        .filter(path => entries.get(path).content !== null)
        .map(path => posix.relative(root, path))
        .filter(path => path !== RESERVE_FILE_PATH)
        .sort(),
  };
};
