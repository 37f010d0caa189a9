import { ignoreStorageFull } from '../Core/AppError';
import { findColumn } from '../Core/Columns';
import {
  buildPath,
  getHierarchyValues,
  getNodeLabels,
} from '../Core/Hierarchy';

const STORAGE_KEY = 'lastLocation';

/** A location is `{ routeName, params, label }`; `params` names a table. */
export const createLocationController = ({ device, storage }) => {
  /** The hierarchy values of the location's row or node, or null if it is gone. */
  const findHierarchyValues = async (table, params) => {
    const { rowId, columnId, hierarchyValues = [] } = params;
    if (columnId && findColumn(table, columnId) === undefined) {
      return null;
    }
    if (rowId) {
      const [row] = await storage.loadRowsById(table, [rowId]);
      return row && !row.isDeleted ? getHierarchyValues(table, row) : null;
    }
    if (hierarchyValues.length === 0) {
      return hierarchyValues;
    }
    const totals = await storage.loadTotals(table, buildPath(hierarchyValues));
    return totals.rowCount > 0 ? hierarchyValues : null;
  };

  const findTable = async ({ reportId, tableId }) => {
    const reports = await storage.listReports();
    if (!reports.some(report => report.id === reportId)) {
      return undefined;
    }
    const { tables } = await storage.loadReport(reportId);
    return tables.find(table => table.id === tableId);
  };

  return {
    saveLocation: location =>
      device.settings.setItem(STORAGE_KEY, JSON.stringify(location)),

    /**
     * The last location, or null when there is none or its target no longer
     * exists. `nodeLabels` describe the target, and `hierarchyValues` name the
     * tree level to return to: a run's own node, wherever its current row is.
     */
    loadLocation: async () => {
      const location = JSON.parse(
        await device.settings.getItem(STORAGE_KEY).catch(ignoreStorageFull),
      );
      const table = location && (await findTable(location.params));
      if (!table) {
        return null;
      }
      const hierarchyValues = await findHierarchyValues(table, location.params);
      return (
        hierarchyValues && {
          ...location,
          nodeLabels: getNodeLabels(table, hierarchyValues),
          hierarchyValues: location.params.hierarchyValues ?? hierarchyValues,
        }
      );
    },
  };
};
