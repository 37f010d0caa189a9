import { createSlice } from '@reduxjs/toolkit';
import { AppError } from '../Core/AppError';
import { getCellValue } from '../Core/Rows';

const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;
// The edit's cell no longer accepts values, so a retry could never succeed.
const PERMANENT_ERROR_KINDS = ['recordMissing', 'columnLocked'];

const getCellKey = ({ tableId, rowId, columnId }) =>
  `${tableId}/${rowId}/${columnId}`;

/** Removes `edit` from the queue, unless its cell has a newer value. */
const removeEdit = (state, edit) => {
  const cellKey = getCellKey(edit);
  if (state.editsByCell[cellKey].value === edit.value) {
    delete state.editsByCell[cellKey];
  }
  if (Object.keys(state.editsByCell).length === 0) {
    state.error = null;
  }
};

/**
 * The queue of unsaved edits, each `{ tableId, rowId, columnId, value, visitId }`.
 * It holds only the newest edit of a cell, so a retry cannot restore an older one.
 */
const slice = createSlice({
  name: 'autosave',
  initialState: {
    editsByCell: {},
    error: null,
    savedCount: 0,
    discardedEdit: null,
  },
  reducers: {
    editQueued: (state, { payload: edit }) => {
      state.editsByCell[getCellKey(edit)] = edit;
    },
    editSaved: (state, { payload: edit }) => {
      removeEdit(state, edit);
      state.savedCount++;
    },
    editDiscarded: (state, { payload: { edit, errorKind } }) => {
      removeEdit(state, edit);
      state.discardedEdit = { value: edit.value, errorKind };
    },
    saveFailed: (state, { payload: error }) => {
      state.error = error;
    },
  },
});

const { editSaved, editDiscarded, saveFailed } = slice.actions;
export const { editQueued } = slice.actions;
export const selectAutosaveError = state => state.autosave.error;
/** The last `{ value, errorKind }` that could never be saved, or null. */
export const selectDiscardedEdit = state => state.autosave.discardedEdit;
export const selectSavedCount = state => state.autosave.savedCount;

/** The cell's queued value, or else its value in `row`. */
export const selectCellValue = (state, { table, row, column }) => {
  const cellKey = getCellKey({
    tableId: table.id,
    rowId: row.id,
    columnId: column.id,
  });
  return (
    state.autosave.editsByCell[cellKey]?.value ?? getCellValue(row, column)
  );
};

/** Resolves whether `edit` needs a retry. */
const saveEdit =
  edit =>
  async (dispatch, getState, { controllers }) => {
    try {
      await controllers.edits.saveCell(edit);
      dispatch(editSaved(edit));
      return false;
    } catch ({ kind, details, message }) {
      const needsRetry = !PERMANENT_ERROR_KINDS.includes(kind);
      dispatch(
        needsRetry
          ? saveFailed({ kind, details, message })
          : editDiscarded({ edit, errorKind: kind }),
      );
      return needsRetry;
    }
  };

/** Saves the queue now. Resolves whether it is empty; never rejects. */
export const flushEdits =
  () =>
  (dispatch, getState, { autosaveMutex }) =>
    autosaveMutex.runExclusive(async () => {
      // A cell that keeps failing must not block the others.
      const failedKeys = new Set();
      const findNextEdit = () =>
        Object.values(getState().autosave.editsByCell).find(
          edit => !failedKeys.has(getCellKey(edit)),
        );

      for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
        const needsRetry = await dispatch(saveEdit(edit));
        if (needsRetry) {
          failedKeys.add(getCellKey(edit));
        }
      }
      return failedKeys.size === 0;
    });

/** Precedes any work that must see every edit: export, fill, undo, merge. */
export const requireSavedEdits = () => async dispatch => {
  if (!(await dispatch(flushEdits()))) {
    throw new AppError('unsavedEdits');
  }
};

export const startAutosaveTimers = listenerMiddleware => {
  const flushAfter = (actionCreator, delayMs) =>
    listenerMiddleware.startListening({
      actionCreator,
      effect: async (action, listener) => {
        listener.cancelActiveListeners();
        await listener.delay(delayMs);
        await listener.dispatch(flushEdits());
      },
    });

  flushAfter(editQueued, AUTOSAVE_DELAY_MS);
  flushAfter(saveFailed, RETRY_DELAY_MS);
};

export default slice.reducer;
