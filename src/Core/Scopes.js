import { AppError } from './AppError';
import { buildPath } from './Hierarchy';

/**
 * Returns the `{ report, tables, path }` of a whole report, its table `tableId`,
 * or that table's node `hierarchyValues`.
 */
export const getScope = (report, { tableId, hierarchyValues = [] }) => {
  const tables = report.tables.filter(({ id }) => !tableId || id === tableId);
  if (tableId && tables.length === 0) {
    throw new AppError('recordMissing', { tableId });
  }
  return { report, tables, path: buildPath(hierarchyValues) };
};
