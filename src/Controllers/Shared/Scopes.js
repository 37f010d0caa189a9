import { getScope } from '../../Core/Scopes';

/** `target` is `{ reportId, tableId, hierarchyValues }`: see `getScope`. */
export const loadScope = async (storage, target) =>
  getScope(await storage.loadReport(target.reportId), target);

export const loadTableAndRow = async (storage, { tableId, rowId }) => {
  const table = await storage.loadTable(tableId);
  return { table, row: await storage.loadRow(table, rowId) };
};
