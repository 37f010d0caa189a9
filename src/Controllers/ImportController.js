import { AppError, throwIfCancelled } from '../Core/AppError';
import { requireValidColumns } from '../Core/ColumnValidation';
import { requireFileSize } from '../Core/Csv/ImportLimits';
import { hasSource } from '../Core/Csv/ImportColumns';
import {
  MAX_DISTINCT_VALUE_LENGTH,
  MAX_DISTINCT_VALUES,
  MAX_REPORT_NAME_LENGTH,
  MAX_TABLE_NAME_LENGTH,
} from '../Core/Limits';
import { requireName, requireTableCapacity } from '../Core/Reports';
import { isBlank } from '../Core/Text';
import {
  discardUnfinishedTables,
  loadUnfinishedTable,
} from './Shared/CsvLoading';
import { previewCsvFile, rememberColumns } from './Shared/CsvPreview';
import { readCsvFile, SCAN_CHUNK_BYTES } from './Shared/CsvReading';
import { releaseFile, stageFile } from './Shared/PickedFiles';
import { prepareReport, saveReportWithTables } from './Shared/ReportCreation';

/** Runs `work` for each source. An AppError gains `details.tableIndex`. */
const forEachSource = async (sources, work) => {
  for (const [tableIndex, source] of sources.entries()) {
    try {
      await work(source, tableIndex);
    } catch (error) {
      throw error instanceof AppError
        ? new AppError(error.kind, { ...error.details, tableIndex }, error)
        : error;
    }
  }
};

export const createImportController = ({ device, storage }) => {
  const requireCapacity = async ({ reportId, fileCount }) => {
    const report = reportId ? await storage.loadReport(reportId) : null;
    requireTableCapacity((report?.tables.length ?? 0) + fileCount);
  };

  const requireValidRequest = async ({ reportId, reportName, sources }) => {
    await requireCapacity({ reportId, fileCount: sources.length });
    if (!reportId) {
      requireName(reportName, MAX_REPORT_NAME_LENGTH);
    }
    await forEachSource(sources, source => {
      if (source.error) {
        throw source.error;
      }
      requireName(source.tableName, MAX_TABLE_NAME_LENGTH);
      requireValidColumns(source.columns);
    });
  };

  const revealTables = ({ reportId, reportName, sources }, tables) =>
    storage.runTransaction(async transaction => {
      const { sourceFileName, delimiter, encoding } = tables[0];
      const report = reportId
        ? await storage.loadReport(reportId)
        : await prepareReport(storage, {
            name: reportName,
            source: 'imported',
            sourceFileName,
            delimiter,
            encoding,
          });
      sources.forEach(source => rememberColumns(transaction, source));
      return saveReportWithTables(transaction, report, tables);
    });

  return {
    /** Throws unless `fileCount` more tables fit the report, or a new one. */
    requireCapacity,

    /** An oversize `file` is refused before it is copied. */
    stageFile: async file => {
      requireFileSize(file.size ?? 0);
      return stageFile({ device, storage }, file);
    },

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
    importFiles: async (request, { signal, onProgress } = {}) => {
      await requireValidRequest(request);
      const { sources } = request;
      const tables = [];
      try {
        await forEachSource(sources, async (source, index) => {
          const table = await loadUnfinishedTable(storage, source, {
            signal,
            onProgress: fraction =>
              onProgress?.((index + fraction) / sources.length),
          });
          tables.push(table);
        });
        throwIfCancelled(signal);
        return await revealTables(request, tables);
      } catch (error) {
        await discardUnfinishedTables(storage, tables);
        throw error;
      }
    },
  };
};
