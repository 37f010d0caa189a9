import { ignoreStorageFull } from '../Core/AppError';
import { findColumn } from '../Core/Columns';
import { buildPath, getHierarchyValues } from '../Core/Hierarchy';
import { getNodeLabels } from '../Core/Labels';

const STORAGE_KEY = 'lastLocation';

/** A location is `{ routeName, params, label }`; `params` names a table. */
export const createLocationController = ({ device, storage }) => {
  let lastOpenedLocation = null;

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

  const resolveLocation = async location => {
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
  };

  const storeLocation = location =>
    device.settings.setItem(STORAGE_KEY, JSON.stringify(location));

  return {
    /** `isReturn` is true for a screen that was reached by going back. */
    saveLocation: (location, { isReturn = false } = {}) => {
      if (!isReturn) {
        lastOpenedLocation = location;
      }
      return storeLocation(location);
    },

    /** Discards the tree levels that were only passed on the way back to Home. */
    discardReturns: async () => {
      if (await resolveLocation(lastOpenedLocation)) {
        await storeLocation(lastOpenedLocation).catch(ignoreStorageFull);
      }
    },

    /**
     * The last location, or null when there is none or its target no longer
     * exists. `nodeLabels` describe the target, and `hierarchyValues` name the
     * tree level to return to: a run's own node, wherever its current row is.
     */
    loadLocation: async () =>
      resolveLocation(
        JSON.parse(
          await device.settings.getItem(STORAGE_KEY).catch(ignoreStorageFull),
        ),
      ),
  };
};
