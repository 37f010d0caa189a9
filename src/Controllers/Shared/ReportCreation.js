import { getBaseName, REPORTS_DIRECTORY } from '../../Core/Paths';
import { appendTables, createReport } from '../../Core/Reports';
import { createTimestamp } from '../../Core/Timestamps';

/** Returns an unsaved report whose directory name is free. */
export const prepareReport = async (storage, fields) => {
  const reports = await storage.listReports();
  const entries = await storage.listDir(REPORTS_DIRECTORY);
  return createReport(fields, [
    ...reports.map(report => getBaseName(report.directory)),
    ...entries.map(entry => entry.name),
  ]);
};

/**
 * Saves `report` with the unfinished `tables` appended, which reveals them.
 * Resolves the saved report.
 */
export const saveReportWithTables = async (transaction, report, tables) => {
  const savedReport = {
    ...appendTables(report, tables),
    updatedAt: createTimestamp(),
  };
  transaction.saveReport(savedReport);
  for (const table of savedReport.tables.slice(report.tables.length)) {
    await transaction.saveTable(table);
  }
  return savedReport;
};
