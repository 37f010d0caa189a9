import { requireFileSize } from '../Core/Csv/ImportLimits';
import { hasSource } from '../Core/Csv/ImportColumns';
import { MAX_DISTINCT_VALUE_LENGTH, MAX_DISTINCT_VALUES } from '../Core/Limits';
import { isBlank } from '../Core/Text';
import { importSources, requireCapacity } from './Shared/CsvImport';
import { previewCsvFile } from './Shared/CsvPreview';
import { readCsvFile, SCAN_CHUNK_BYTES } from './Shared/CsvReading';
import { discardFile, releaseFile, stageFile } from './Shared/PickedFiles';

export const createImportController = ({ device, storage }) => ({
  requireCapacity: request => requireCapacity(storage, request),

  /** An oversize `file` is refused before it is copied. */
  stageFile: async file => {
    try {
      requireFileSize(file.size ?? 0);
      return await stageFile({ device, storage }, file);
    } catch (error) {
      await discardFile({ device, storage }, file);
      throw error;
    }
  },

  /** For picked `files` that will not be staged. Never rejects. */
  discardFiles: files =>
    Promise.all(files.map(file => discardFile({ device, storage }, file))),

  releaseFile: stagedFile => releaseFile(storage, stagedFile),

  previewFile: (stagedFile, choices) =>
    previewCsvFile(storage, stagedFile, choices),

  /** The first distinct values of `column` in the whole file, in file order. */
  loadDistinctValues: async ({ file, options }, column) => {
    const values = new Set();
    const collectValues = (rows, { stopReading }) => {
      rows
        .map(fields => fields[column.sourceIndex] ?? '')
        .filter(value => value.length <= MAX_DISTINCT_VALUE_LENGTH)
        .forEach(value => values.add(value));
      if (values.size > MAX_DISTINCT_VALUES) {
        stopReading();
      }
    };
    if (hasSource(column)) {
      await readCsvFile(
        storage,
        { path: file.path, options, chunkBytes: SCAN_CHUNK_BYTES },
        collectValues,
      );
    }
    return [...values]
      .filter(value => !isBlank(value))
      .slice(0, MAX_DISTINCT_VALUES);
  },

  /**
   * Imports `sources`, which are previews with the user's edits, as the tables
   * of a new report `reportName`, or into `reportId`. Resolves the report.
   */
  importFiles: (request, task = {}) => importSources(storage, request, task),
});
