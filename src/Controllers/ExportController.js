import {
  getCsvSuffixes,
  getDefaultExportName,
  getDefaultFormat,
  getExportScope,
  ZIP_SUFFIXES,
} from '../Core/ExportOptions';
import { planTableFiles } from './Output/CsvWriter';
import { saveOutputFiles } from './Output/OutputFiles';
import { writeReportZip } from './Output/ReportZip';
import { rememberTableColumns } from './Shared/RememberedColumns';

/**
 * A request is `{ reportId, tableId, hierarchyValues, name, delimiter,
 * decimalMark }`; only `reportId` is required. Options are `{ signal,
 * onProgress, conflictResolution, allowsMissingPhotos }`.
 */
export const createExportController = context => {
  const { storage, settings } = context;

  const loadDefaults = async request => {
    const report = await storage.loadReport(request.reportId);
    const scope = getExportScope(report, request);
    const records = await storage.listExportRecords(report.id);
    const lastName = records.find(record => record.defaultName)?.defaultName;
    return {
      scope,
      name: getDefaultExportName(scope, lastName),
      ...getDefaultFormat(scope.tables, settings.getSettings().lastDelimiter),
    };
  };

  const rememberDelimiter = async delimiter => {
    if (delimiter !== null) {
      // The export is already saved, so it must not be reported as failed.
      await settings
        .updateSettings({ lastDelimiter: delimiter })
        .catch(() => {});
    }
  };

  /** `describeFiles(scope, format)` returns the `suffixes` and `writeFiles`. */
  const runExport = async (kind, request, options, describeFiles) => {
    let format;
    const result = await saveOutputFiles(
      storage,
      options,
      async transaction => {
        const { scope, ...defaults } = await loadDefaults(request);
        for (const table of scope.tables) {
          await rememberTableColumns(storage, transaction, table);
        }
        const name = request.name ?? defaults.name;
        format = {
          delimiter: request.delimiter ?? defaults.delimiter,
          decimalMark: request.decimalMark ?? defaults.decimalMark,
        };
        return {
          directory: scope.report.directory,
          name,
          record: {
            reportId: scope.report.id,
            kind,
            defaultName: scope.isWholeReport ? name : null,
          },
          ...describeFiles(scope, format),
        };
      },
    );
    await rememberDelimiter(format.delimiter);
    return result;
  };

  return {
    /**
     * Resolves the `scope` of `request`, its default `name`, `delimiter` and
     * `decimalMark`, and its `rowCount`, `photoCount` and `photoBytes`.
     */
    describeExport: async request => {
      const defaults = await loadDefaults(request);
      const { tables, path } = defaults.scope;
      const counts = { rowCount: 0, photoCount: 0, photoBytes: 0 };
      for (const table of tables) {
        const photos = await storage.measurePhotos(table, path);
        counts.rowCount += (await storage.loadTotals(table, path)).rowCount;
        counts.photoCount += photos.photoCount;
        counts.photoBytes += photos.byteCount;
      }
      return { ...defaults, ...counts };
    },

    /** Resolves `{ directory, files, rowCount, guardedCellCount }`. */
    exportCsv: (request, options = {}) =>
      runExport('csv', request, options, (scope, format) => ({
        suffixes: getCsvSuffixes(scope.tables),
        writeFiles: async ({ tempPaths }) => {
          const plan = await planTableFiles(context, scope, format);
          await storage.requireFreeSpace(plan.estimatedBytes);
          return plan.writeFiles(tempPaths, options);
        },
      })),

    /** Resolves as `exportCsv` does, with `photoCount` and `missingPhotoCount`. */
    exportZip: (request, options = {}) =>
      runExport('zip', request, options, (scope, format) => ({
        suffixes: ZIP_SUFFIXES,
        writeFiles: ({ tempPaths: [zipPath], tempDirectory }) =>
          writeReportZip(
            context,
            { scope, format, zipPath, tempDirectory },
            options,
          ),
      })),
  };
};
