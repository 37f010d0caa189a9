import { getRemovedColumns, restoreDecimalMark } from '../Core/ColumnChanges';
import { findColumn } from '../Core/Columns';
import { requireValidColumns } from '../Core/ColumnValidation';
import { setTableName } from '../Core/Reports';
import { applyColumnChange } from './Reports/ColumnChange';
import { deleteQuickKeys } from './Shared/StoredQuickKeys';

const detachTable = (storage, tableId) =>
  storage.runTransaction(async transaction => {
    const table = await storage.loadTable(tableId);
    const photos = await storage.listPhotoFiles(table);
    await transaction.deletePhotos(photos.map(photo => photo.uri));
    transaction.detachTable(tableId);
    transaction.markReportUpdated(table.reportId);
    return table;
  });

export const createTableController = ({ device, storage, settings }) => ({
  /** Existing photos and exported files keep their names. */
  renameTable: ({ tableId, name }) =>
    storage.runTransaction(async transaction => {
      const table = await storage.loadTable(tableId);
      const { tables } = await storage.loadReport(table.reportId);
      const otherTables = tables.filter(other => other.id !== tableId);
      await transaction.saveTable(setTableName(table, name, otherTables));
      transaction.markReportUpdated(table.reportId);
    }),

  /** `{ valueCount, photoCount }` that deleting the table discards. */
  previewTableDeletion: async tableId => {
    const table = await storage.loadTable(tableId);
    return storage.countColumnContents(table, table.columns);
  },

  deleteTable: async tableId => {
    const table = await storage.runWithReserve(() =>
      detachTable(storage, tableId),
    );
    await deleteQuickKeys(device, [table]);
    await storage.purgeTables([tableId]);
  },

  /** The values as a non-number type would hold them. Empty for a new column. */
  loadDistinctValues: async ({ tableId, columnId }) => {
    const table = await storage.loadTable(tableId);
    const column = findColumn(table, columnId);
    if (column === undefined) {
      return [];
    }
    const values = await storage.loadDistinctValues(table, column);
    return values.map(value => restoreDecimalMark(column, value));
  },

  /**
   * Validates the draft `columns`, and resolves what saving them discards:
   * `{ removedColumns, valueCount, photoCount }`.
   */
  previewColumnChange: async ({ tableId, columns }) => {
    const table = await storage.loadTable(tableId);
    const removedColumns = getRemovedColumns(
      table,
      requireValidColumns(columns),
    );
    const counts =
      removedColumns.length === 0
        ? { valueCount: 0, photoCount: 0 }
        : await storage.countColumnContents(table, removedColumns);
    return { removedColumns, ...counts };
  },

  /** Replaces the table's columns with the drafts, and resolves the table. */
  changeColumns: ({ tableId, columns }, task = {}) =>
    storage.runTransaction(async transaction =>
      applyColumnChange(
        {
          storage,
          transaction,
          table: await storage.loadTable(tableId),
          drafts: requireValidColumns(columns),
          crew: settings.getSettings().crewName,
        },
        task,
      ),
    ),
});
