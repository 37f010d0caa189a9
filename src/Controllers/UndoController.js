import { AppError } from '../Core/AppError';
import { findColumn } from '../Core/Columns';
import { getCommonDepth, getHierarchyValues } from '../Core/Hierarchy';
import { getRowLocation } from '../Core/Labels';
import { forEachPage } from '../Core/Paging';
import { sumBy } from '../Core/Sums';
import { countUnrestorablePhotos, createInverseEdits } from '../Core/Undo';
import { revertLastMerge } from './Merge/MergeReverter';
import { revertUpdate } from './Merge/UpdateReverter';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';

const sumRowCounts = scopes => sumBy(scopes, scope => scope.rowCount);

export const createUndoController = ({ storage, settings }) => {
  const forEachChangePage = (table, actionId, onPage) =>
    forEachPage(
      after =>
        storage.loadActionChanges(table, {
          actionId,
          afterKey: after?.changeKey,
        }),
      onPage,
    );

  const revertRowChanges = async ({ action, recorder, task }) => {
    const scopes = await storage.loadActionScopes(action.id);
    const rowCount = sumRowCounts(scopes);
    const addProgress = createProgressTracker(task, rowCount);
    let revertedRowCount = 0;

    for (const { tableId } of scopes) {
      const table = await storage.loadTable(tableId);
      await forEachChangePage(table, action.id, async changes => {
        const rowIds = [...new Set(changes.map(change => change.rowId))];
        const rows = await storage.loadRowsById(table, rowIds);
        const edits = createInverseEdits(table, rows, changes);
        revertedRowCount += (await recorder.editRows(table, edits)).length;
        addProgress(rows.length);
      });
    }
    return { revertedRowCount, keptRowCount: rowCount - revertedRowCount };
  };

  // An action kind that changes more than rows needs a reverter of its own here.
  const revertersByKind = {
    merge: ({ task, ...request }) =>
      revertLastMerge({ ...request, storage }, task),
    update: request => revertUpdate(storage, request, revertRowChanges),
  };

  /** The report's newest merge as an action, or null. */
  const loadLastMerge = async reportId => {
    const merge = await storage.loadLastMerge(reportId);
    return (
      merge && {
        id: merge.actionId,
        kind: 'merge',
        createdAt: merge.createdAt,
        handOverName: merge.handOverName,
        crew: merge.crew,
        rowCount: sumRowCounts(merge.tables),
      }
    );
  };

  const requireUndoableAction = async (reportId, actionId) => {
    const action = [
      await storage.loadUndoableAction(reportId),
      await loadLastMerge(reportId),
    ].find(candidate => candidate !== null && candidate.id === actionId);
    if (action === undefined) {
      throw new AppError('undoOutdated', { actionId });
    }
    return action;
  };

  return {
    loadLastMerge,

    canUndo: async reportId =>
      (await storage.loadUndoableAction(reportId)) !== null,

    /**
     * Describes the action that undo would revert, or resolves null. `change`,
     * `column`, `rowLabel` and `unrestorablePhotoCount` are of its first row.
     * `hierarchyValues` and `nodeLabels` name the deepest node that holds all
     * its rows.
     */
    loadLastAction: async reportId => {
      const action = await storage.loadUndoableAction(reportId);
      if (action === null) {
        return null;
      }
      if (action.kind === 'merge') {
        return loadLastMerge(reportId);
      }
      const scopes = await storage.loadActionScopes(action.id);
      const [{ tableId, minPath, maxPath }] = scopes;
      const table = await storage.loadTable(tableId);
      const [change] = await storage.loadActionChanges(table, {
        actionId: action.id,
        limit: 1,
      });
      const row = await storage.loadRow(table, change.rowId);
      const location = getRowLocation(table, row);
      const depth = getCommonDepth(minPath, maxPath);
      return {
        ...action,
        tableId,
        ...location,
        hierarchyValues: getHierarchyValues(table, row).slice(0, depth),
        nodeLabels: location.nodeLabels.slice(0, depth),
        rowCount: sumRowCounts(scopes),
        column: findColumn(table, change.field),
        change,
        unrestorablePhotoCount: countUnrestorablePhotos(table, row, change),
      };
    },

    /**
     * Reverts `actionId`, which must still be the report's last action or its
     * last merge. Resolves `{ revertedRowCount, keptRowCount }`.
     */
    undoAction: ({ reportId, actionId }, task = {}) =>
      storage.runTransaction(async transaction => {
        const action = await requireUndoableAction(reportId, actionId);
        const recorder = createActionRecorder(transaction, {
          reportId,
          kind: 'undo',
          changeKind: 'undone',
          crew: settings.getSettings().crewName,
        });
        const revertAction = revertersByKind[action.kind] ?? revertRowChanges;
        transaction.markActionUndone(actionId);
        return revertAction({ reportId, action, transaction, recorder, task });
      }),
  };
};
