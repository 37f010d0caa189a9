import { AppError, throwIfCancelled } from '../../Core/AppError';
import { createCsvReader } from '../../Core/Csv/CsvReader';
import { requireFileSize } from '../../Core/Csv/ImportLimits';
import { createBlockLimiter } from '../../Core/Scheduling';

/** The `chunkBytes` for an `onRows` that never yields to the event loop. */
export const SCAN_CHUNK_BYTES = 16 * 1024;
// A chunk can hold 32,768 cells, or as many blank records.
const CELLS_PER_BLOCK = 4000;
const MAX_BATCHES_PER_BLOCK = 4;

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
    const addWork = createBlockLimiter(storage.yieldToEventLoop);
    for (let rows = reader.readRows(); rows; rows = reader.readRows()) {
      const headerFields = reader.getHeaderFields();
      if (rows.length > 0) {
        await onRows(rows, { headerFields, fractionRead, stopReading });
      }
      const cellCount = rows.length * headerFields.length;
      await addWork(
        Math.max(cellCount / CELLS_PER_BLOCK, 1 / MAX_BATCHES_PER_BLOCK),
      );
    }
    onProgress?.(fractionRead);
  };
  await storage.readFileInChunks(path, readChunk, chunkBytes);
  return reader.getHeaderFields();
};
