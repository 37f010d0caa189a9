import { AppError } from '../Core/AppError';
import { toStoredValue } from '../Core/Cells';
import { findColumn } from '../Core/Columns';
import {
  getCommonDepth,
  getHierarchyValues,
  getRowPath,
} from '../Core/Hierarchy';
import { getRowLabel } from '../Core/Labels';
import {
  createHistoryEntry,
  findRestoreError,
  getRestoreOptions,
  listReturningPhotoNames,
} from '../Core/History';
import { forEachPage } from '../Core/Paging';
import { getPageSize } from '../Storage/Stores/RowStore';
import { createHistoryFile } from './Output/HistoryCsv';
import { saveOutputFiles } from './Output/OutputFiles';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';
import { loadTableAndRow } from './Shared/Scopes';

// A CSV record's approximate size without its two values.
const ESTIMATED_RECORD_BYTES = 200;
const MAX_ENTRIES_PER_PAGE = 100;

/**
 * A `target` is `{ reportId }`, with `tableId` and `rowId` for one row, or with
 * `groupChangeKey`, a group's `changeKey`, for the entries of that group.
 */
export const createHistoryController = ({ storage, settings }) => {
  const createEntries = async (report, changes) => {
    const entriesByKey = new Map();
    for (const tableId of new Set(changes.map(change => change.tableId))) {
      const table = report.tables.find(({ id }) => id === tableId);
      const tableChanges = changes.filter(change => change.tableId === tableId);
      const rowIds = [...new Set(tableChanges.map(change => change.rowId))];
      const rows = await storage.loadRowsById(table, rowIds);
      const rowsById = new Map(rows.map(row => [row.id, row]));
      for (const change of tableChanges) {
        const row = rowsById.get(change.rowId);
        entriesByKey.set(
          change.changeKey,
          createHistoryEntry(table, row, change),
        );
      }
    }
    return changes.map(change => entriesByKey.get(change.changeKey));
  };

  const loadEntryPage = async (report, target, options) =>
    createEntries(report, await storage.loadHistoryChanges(target, options));

  /** The depth of the deepest node that holds every row of `group`. */
  const loadGroupDepth = async (report, group) => {
    const table = report.tables.find(({ id }) => id === group.tableId);
    const rows = await storage.loadRowsById(table, [
      group.firstRowId,
      group.rowId,
    ]);
    // For a whole table's fill, its first and last row avoid reading the rest.
    if (getCommonDepth(...rows.map(row => getRowPath(table, row))) === 0) {
      return 0;
    }
    const range = await storage.loadGroupPathRange(group.changeKey);
    return getCommonDepth(range.minPath, range.maxPath);
  };

  const requirePhotoFiles = async (row, column, value) => {
    for (const fileName of listReturningPhotoNames(row, column, value)) {
      const photo = row.photos.find(
        candidate => candidate.fileName === fileName,
      );
      if (photo === undefined || (await storage.statFile(photo.uri)) === null) {
        throw new AppError('restorePhotoMissing', { fileName });
      }
    }
  };

  const loadExportName = async (report, target) => {
    if (!target.rowId) {
      return report.name;
    }
    const { table, row } = await loadTableAndRow(storage, target);
    return [
      table.name,
      ...getHierarchyValues(table, row),
      getRowLabel(table, row),
    ].join('_');
  };

  const writeHistory = async ({ report, target, path }, task) => {
    const { changeCount, valueBytes } = await storage.measureHistory(target);
    await storage.requireFreeSpace(
      valueBytes + changeCount * ESTIMATED_RECORD_BYTES,
    );
    const { lastDelimiter } = settings.getSettings();
    const file = await createHistoryFile(storage, path, lastDelimiter);
    const addProgress = createProgressTracker(task, changeCount);
    const limit = Math.min(
      MAX_ENTRIES_PER_PAGE,
      ...report.tables.map(getPageSize),
    );

    await forEachPage(
      after => loadEntryPage(report, target, { after, limit }),
      async entries => {
        await file.appendEntries(entries);
        addProgress(entries.length);
      },
    );
    return { changeCount, guardedCellCount: file.getGuardedCellCount() };
  };

  return {
    /**
     * One page of entries, newest first. `options` is `{ origin, after, limit }`,
     * where `origin` is 'all', 'typed', 'filled' or 'merged'.
     */
    loadEntries: async (target, options) =>
      loadEntryPage(await storage.loadReport(target.reportId), target, options),

    /**
     * As `loadEntries` for a report, with one entry for each group of
     * `storage.loadChangeGroups`. Its `nodeLabels` are those that its rows share.
     */
    loadGroups: async (reportId, options) => {
      const report = await storage.loadReport(reportId);
      const groups = await createEntries(
        report,
        await storage.loadChangeGroups(reportId, options),
      );
      for (const group of groups.filter(({ rowCount }) => rowCount > 1)) {
        const depth = await loadGroupDepth(report, group);
        group.nodeLabels = group.nodeLabels.slice(0, depth);
      }
      return groups;
    },

    /** Resolves the result of `getRestoreOptions`, with `isRowDeleted`. */
    loadRestoreOptions: async entry => {
      const { table, row } = await loadTableAndRow(storage, entry);
      return {
        ...getRestoreOptions(table, row, entry),
        isRowDeleted: row.isDeleted,
      };
    },

    /** Gives `field` its earlier `value` as a new action, and resolves its id. */
    restoreValue: ({ tableId, rowId, field, value }) =>
      storage.runTransaction(async transaction => {
        const { table, row } = await loadTableAndRow(storage, {
          tableId,
          rowId,
        });
        const error = findRestoreError(table, row, { field, value });
        if (error !== null) {
          throw error;
        }
        const column = findColumn(table, field);
        if (column?.type === 'photo') {
          await requirePhotoFiles(row, column, value);
        }
        const recorder = createActionRecorder(transaction, {
          reportId: table.reportId,
          kind: column ? 'restoreCell' : 'restoreRow',
          changeKind: 'restored',
          crew: settings.getSettings().crewName,
        });
        const valuesByField = {
          [field]: column ? toStoredValue(column, value) : value,
        };
        await recorder.editRows(table, [{ row, valuesByField }]);
        return recorder.actionId;
      }),

    /** Resolves `{ directory, files, changeCount, guardedCellCount }`. */
    exportHistory: (target, options = {}) =>
      saveOutputFiles(storage, options, async () => {
        const report = await storage.loadReport(target.reportId);
        return {
          directory: report.directory,
          name: await loadExportName(report, target),
          suffixes: ['_history.csv'],
          record: { reportId: report.id, kind: 'history' },
          writeFiles: ({ tempPaths: [path] }) =>
            writeHistory({ report, target, path }, options),
        };
      }),
  };
};
