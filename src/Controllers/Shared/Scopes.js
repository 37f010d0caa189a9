import { AppError } from '../../Core/AppError';
import { buildPath } from '../../Core/Hierarchy';

/**
 * Resolves the `{ report, tables, path }` that a target names: a whole report,
 * its table `tableId`, or that table's node `hierarchyValues`.
 */
export const loadScope = async (
  storage,
  { reportId, tableId, hierarchyValues = [] },
) => {
  const report = await storage.loadReport(reportId);
  const tables = report.tables.filter(({ id }) => !tableId || id === tableId);
  if (tableId && tables.length === 0) {
    throw new AppError('recordMissing', { tableId });
  }
  return { report, tables, path: buildPath(hierarchyValues) };
};

export const loadTableAndRow = async (storage, { tableId, rowId }) => {
  const table = await storage.loadTable(tableId);
  return { table, row: await storage.loadRow(table, rowId) };
};
