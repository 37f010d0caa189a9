import CRC32 from 'crc-32';
import { throwIfCancelled } from '../../Core/AppError';

const BYTES_PER_BLOCK = 128 * 1024;

/** Reads the file at `path` in chunks, and resolves its signed CRC-32. */
export const computeFileChecksum = async (
  storage,
  path,
  { signal, onProgress },
) => {
  let crc32 = 0;
  await storage.readFileInChunks(path, (binary, fractionRead) => {
    crc32 = CRC32.bstr(binary, crc32);
    onProgress?.(fractionRead, binary.length);
    throwIfCancelled(signal);
  });
  return crc32;
};

/**
 * Returns the `writeFile` and `appendFile` of `storage` for one file, and
 * `getChecksum()`, the signed CRC-32 of what they wrote.
 */
export const createChecksumWriter = storage => {
  let crc32 = 0;

  const appendFile = async (path, binary) => {
    for (let start = 0; start < binary.length; start += BYTES_PER_BLOCK) {
      const chunk = binary.slice(start, start + BYTES_PER_BLOCK);
      await storage.appendFile(path, chunk);
      crc32 = CRC32.bstr(chunk, crc32);
    }
  };

  const writeFile = async (path, binary) => {
    crc32 = 0;
    await storage.writeFile(path, '');
    await appendFile(path, binary);
  };

  return { writeFile, appendFile, getChecksum: () => crc32 };
};
