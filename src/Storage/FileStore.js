import { AppError } from '../Core/AppError';
import { mapInBlocks } from '../Core/Scheduling';

const CHUNK_BYTES = 64 * 1024;
// Android reports free blocks, including those that an app cannot use.
const FREE_SPACE_MARGIN_BYTES = 16 * 1024 * 1024;

/**
 * File access with paths relative to the documents directory, and content as
 * binary strings. Write only inside a temporary directory: a file gets its
 * final path from a transaction's `moveFile`.
 */
export const createFileStore = files => {
  const getAbsolutePath = path => {
    if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
      throw new Error(`path must be relative and normalized, got "${path}"`);
    }
    return `${files.documentsDirectory}/${path}`;
  };

  const statFile = path => files.stat(getAbsolutePath(path));

  const getFileSize = async path => {
    const stats = await statFile(path);
    if (stats === null) {
      throw new AppError('fileMissing', { path });
    }
    return stats.size;
  };

  const readRange = async (path, position, length) =>
    length > 0
      ? atob(await files.read(getAbsolutePath(path), position, length))
      : '';

  return {
    getAbsolutePath,
    statFile,
    getFileSize,

    /**
     * Ends the JS block with a cheap native call. Android would hold a timer
     * while the app is in the background.
     */
    yieldToEventLoop: () => files.stat(files.documentsDirectory),

    /** Reads the file, or its first `maxBytes`. */
    readFile: async (path, maxBytes = Infinity) =>
      readRange(path, 0, Math.min(maxBytes, await getFileSize(path))),

    /**
     * Awaits `onChunk(binary, fractionRead, stopReading)` for each consecutive
     * chunk, until the file ends or `stopReading` is called.
     */
    readFileInChunks: async (path, onChunk, chunkBytes = CHUNK_BYTES) => {
      const size = await getFileSize(path);
      let end = size;
      const stopReading = () => {
        end = 0;
      };
      for (let position = 0; position < end; position += chunkBytes) {
        const length = Math.min(chunkBytes, size - position);
        const binary = await readRange(path, position, length);
        await onChunk(binary, (position + length) / size, stopReading);
      }
    },

    writeFile: (path, binary) =>
      files.write(getAbsolutePath(path), btoa(binary)),

    appendFile: (path, binary) =>
      files.append(getAbsolutePath(path), btoa(binary)),

    /** Appends a byte range of `source` to `path`, without decoding it. */
    appendFileRange: async (path, source, position, length) =>
      files.append(
        getAbsolutePath(path),
        await files.read(getAbsolutePath(source), position, length),
      ),

    copyFile: (source, destination) =>
      files.copy(getAbsolutePath(source), getAbsolutePath(destination)),

    renameFile: (source, destination) =>
      files.move(getAbsolutePath(source), getAbsolutePath(destination)),

    removePath: path => files.remove(getAbsolutePath(path)),

    makeDirectory: path => files.makeDirectory(getAbsolutePath(path)),

    listDir: async path => {
      const entries = await files.listDirectory(getAbsolutePath(path));
      return mapInBlocks(entries, entry => ({
        ...entry,
        path: `${path}/${entry.name}`,
      }));
    },

    requireFreeSpace: async requiredBytes => {
      const freeBytes = await files.getFreeSpace();
      if (freeBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
        throw new AppError('storageFull', { requiredBytes, freeBytes });
      }
    },
  };
};
