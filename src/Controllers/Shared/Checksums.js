import CRC32 from 'crc-32';
import { throwIfCancelled } from '../../Core/AppError';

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
