import { AppError, throwIfCancelled } from '../../Core/AppError';
import { createCsvReader } from '../../Core/Csv/CsvReader';
import { requireFileSize } from '../../Core/Csv/ImportLimits';

/** The `chunkBytes` for an `onRows` that never yields to the event loop. */
export const SCAN_CHUNK_BYTES = 16 * 1024;

/**
 * Streams the CSV at `path`, read with `{ delimiter, encoding, headerLine }`.
 * Awaits `onRows(rows, { headerFields, fractionRead, stopReading })` for each
 * batch, where a row is an array of fields. Resolves the header's fields.
 */
export const readCsvFile = async (
  storage,
  { path, options, chunkBytes, signal, onProgress },
  onRows,
) => {
  const size = await storage.getFileSize(path);
  requireFileSize(size);
  if (size === 0) {
    throw new AppError('csvEmpty');
  }

  const reader = createCsvReader(options);
  const readChunk = async (binary, fractionRead, stopReading) => {
    throwIfCancelled(signal);
    reader.appendChunk(binary, fractionRead === 1);
    for (let rows = reader.readRows(); rows; rows = reader.readRows()) {
      const headerFields = reader.getHeaderFields();
      await onRows(rows, { headerFields, fractionRead, stopReading });
    }
    onProgress?.(fractionRead);
  };
  await storage.readFileInChunks(path, readChunk, chunkBytes);
  return reader.getHeaderFields();
};
