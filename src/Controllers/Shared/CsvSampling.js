import { AppError } from '../../Core/AppError';
import { createColumnNames } from '../../Core/Csv/ColumnNames';
import { isReadingError } from '../../Core/Csv/CsvErrors';
import { requireFileSize } from '../../Core/Csv/ImportLimits';
import {
  detectReadingOptions,
  listFirstLines,
} from '../../Core/Csv/OptionDetection';
import { MAX_IMPORT_ROWS } from '../../Core/Limits';
import { readCsvFile, SCAN_CHUNK_BYTES } from './CsvReading';

export const PREVIEW_ROW_COUNT = 5;

const HEAD_BYTES = 64 * 1024;
const SAMPLE_BYTES = 256 * 1024;
const SAMPLE_CELL_COUNT = 20000;
// A file that is projected to exceed this is counted to its end, so that it is
// refused before the user sets up its columns.
const PROJECTED_ROW_LIMIT = MAX_IMPORT_ROWS * 1.2;

const readSample = async (storage, { path, size, options }) => {
  const rows = [];
  let rowCount = 0;
  let isSampleFull = false;

  const collectRows = (batch, { headerFields, fractionRead, stopReading }) => {
    rowCount += batch.length;
    if (!isSampleFull) {
      rows.push(...batch);
      isSampleFull =
        rows.length >= PREVIEW_ROW_COUNT &&
        (fractionRead * size >= SAMPLE_BYTES ||
          rows.length * headerFields.length >= SAMPLE_CELL_COUNT);
    } else if (rowCount / fractionRead < PROJECTED_ROW_LIMIT) {
      stopReading();
    }
  };
  const headerFields = await readCsvFile(
    storage,
    { path, options, chunkBytes: SCAN_CHUNK_BYTES },
    collectRows,
  );
  return {
    columnNames: createColumnNames(headerFields),
    rows,
    hasAllRows: rows.length === rowCount,
  };
};

/**
 * Reads the start of the CSV at `path`, and detects the reading options that
 * `chosenOptions` leaves open. Resolves `{ options, firstLines, error, sample }`.
 *
 * `sample` is `{ columnNames, rows, hasAllRows }`, or null beside an `error`
 * that other options may resolve. Any other error is thrown.
 */
export const sampleCsvFile = async (storage, path, chosenOptions = {}) => {
  const size = await storage.getFileSize(path);
  requireFileSize(size);
  const head = await storage.readFile(path, HEAD_BYTES);
  const options = await detectReadingOptions(
    head,
    chosenOptions,
    storage.yieldToEventLoop,
  );
  const firstLines = listFirstLines(head, options.encoding);

  try {
    const sample = await readSample(storage, { path, size, options });
    return { options, firstLines, sample, error: null };
  } catch (error) {
    if (!isReadingError(error)) {
      throw error;
    }
    // Latin-1 must not be offered for a binary file with a NUL-free first line.
    if (error.kind === 'csvNotUtf8' && head.includes('\0')) {
      throw new AppError('csvNotText');
    }
    return { options, firstLines, sample: null, error };
  }
};
