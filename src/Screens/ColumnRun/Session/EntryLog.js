import { getCellStatus } from '../../../Core/Cells';
import { createId } from '../../../Core/Ids';
import { reconcilePhotos } from '../../../Core/Photos';
import { getCellValue, setCellValue } from '../../../Core/Rows';
import { editQueued, flushEdits } from '../../../Redux/AutosaveSlice';

/**
 * Writes to the current row of `cursor` through the autosave queue, and keeps
 * the run's entries for undo. An entry is one visit to a cell:
 * `{ rowId, oldValue, newValue, visitId }`.
 */
export const createEntryLog = ({
  controllers,
  store,
  table,
  column,
  path,
  cursor,
  waitForLoad,
}) => {
  const { reportId } = table;
  const entries = [];
  let openEntry = null;
  let outOfRangeRowIds = [];

  const addEntry = (row, newValue) => {
    const entry = {
      rowId: row.id,
      oldValue: getCellValue(row, column),
      newValue,
      visitId: createId(),
    };
    entries.push(entry);
    return entry;
  };

  const showValue = value => {
    const row = cursor.getRow();
    cursor.replaceRow(
      row,
      reconcilePhotos(table, setCellValue(row, column, value)),
    );
    outOfRangeRowIds = outOfRangeRowIds.filter(rowId => rowId !== row.id);
    if (getCellStatus(column, value, row.photos) === 'outOfRange') {
      outOfRangeRowIds.push(row.id);
    }
  };

  const queueValue = ({ rowId, visitId }, value) =>
    store.dispatch(
      editQueued({
        tableId: table.id,
        rowId,
        columnId: column.id,
        value,
        visitId,
      }),
    );

  /** Resolves false unless `entry` is saved as the report's last action. */
  const undoSavedEntry = async ({ rowId, oldValue }) => {
    if (!(await store.dispatch(flushEdits()))) {
      return false;
    }
    const action = await controllers.undo.loadLastAction(reportId);
    const isLastAction =
      action?.change?.rowId === rowId &&
      action.change.field === column.id &&
      action.change.oldValue === oldValue;
    if (isLastAction) {
      await controllers.undo.undoAction({ reportId, actionId: action.id });
    }
    return isLastAction;
  };

  return {
    addEntry,
    getLastEntry: () => entries[entries.length - 1],
    hasOpenEntry: () => openEntry !== null,
    /** The stored out-of-range rows, then those entered since, oldest first. */
    getOutOfRangeRowIds: () => outOfRangeRowIds,

    loadOutOfRangeRowIds: async () => {
      outOfRangeRowIds = await waitForLoad(() =>
        controllers.runs.loadOutOfRangeRowIds(table, { path, column }),
      );
    },

    writeValue: value => {
      openEntry ??= addEntry(cursor.getRow(), value);
      openEntry.newValue = value;
      showValue(value);
      queueValue(openEntry, value);
    },

    closeEntry: () => {
      openEntry = null;
      store.dispatch(flushEdits());
    },

    /** Returns to the last entry's row and reverts it. */
    revertLastEntry: async () => {
      const entry = entries.pop();
      openEntry = null;
      await cursor.moveToRow(entry.rowId);
      const row = cursor.getRow();
      // A merge may have changed the cell, or deleted the row.
      const isChangedSince =
        !row || getCellValue(row, column) !== entry.newValue;
      if (isChangedSince || entry.newValue === entry.oldValue) {
        return;
      }
      showValue(entry.oldValue);
      const isUndone = await waitForLoad(() =>
        undoSavedEntry(entry).catch(() => false),
      );
      if (!isUndone) {
        // The autosave queue reports the failure, and retries.
        queueValue(entry, entry.oldValue);
      }
    },
  };
};
