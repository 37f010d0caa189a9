import { requireValidColumns } from '../Core/ColumnValidation';
import { MAX_REPORT_NAME_LENGTH } from '../Core/Limits';
import { getPhotosDirectory, getTrashDirectory } from '../Core/Paths';
import { createTable, requireName } from '../Core/Reports';
import { createTimestamp } from '../Core/Timestamps';
import { listEntries } from './Shared/Directories';
import { duplicateReport } from './Reports/Duplication';
import { prepareReport, saveReportWithTables } from './Shared/ReportCreation';
import { deleteQuickKeys } from './Shared/StoredQuickKeys';

const createTables = tableDrafts =>
  tableDrafts.map(({ name, columns }) =>
    createTable({ name, columns: requireValidColumns(columns) }),
  );

export const createReportController = ({ device, storage }) => {
  const hasExportedFiles = async ({ directory }) => {
    const entries = await listEntries(storage, directory);
    return entries.some(({ path }) => path !== getPhotosDirectory(directory));
  };

  /** Deletes all but the report's tables, and resolves the report. */
  const detachReport = reportId =>
    storage.runTransaction(async transaction => {
      const report = await storage.loadReport(reportId);
      report.tables.forEach(table => transaction.detachTable(table.id));
      transaction.deleteReport(reportId);
      transaction.deletePath(getTrashDirectory(reportId));
      transaction.deletePath(
        (await hasExportedFiles(report))
          ? getPhotosDirectory(report.directory)
          : report.directory,
      );
      return report;
    });

  return {
    /** `tables` are drafts, each `{ name, columns }`. Resolves the report. */
    createReport: ({ name, tables }) =>
      storage.runTransaction(async transaction =>
        saveReportWithTables(
          transaction,
          await prepareReport(storage, { name }),
          createTables(tables),
        ),
      ),

    addTables: ({ reportId, tables }) =>
      storage.runTransaction(async transaction =>
        saveReportWithTables(
          transaction,
          await storage.loadReport(reportId),
          createTables(tables),
        ),
      ),

    /** The report's directory keeps its name. */
    renameReport: ({ reportId, name }) =>
      storage.runTransaction(async transaction => {
        transaction.saveReport({
          ...(await storage.loadReport(reportId)),
          name: requireName(name, MAX_REPORT_NAME_LENGTH),
          updatedAt: createTimestamp(),
        });
      }),

    duplicateReport: (reportId, task = {}) =>
      duplicateReport(storage, reportId, task),

    countPhotos: storage.countReportPhotos,

    /** Keeps the report's directory when it holds exported files. */
    deleteReport: async reportId => {
      const { tables } = await storage.runWithReserve(() =>
        detachReport(reportId),
      );
      await deleteQuickKeys(device, tables);
      await storage.purgeTables(tables.map(table => table.id));
    },
  };
};
