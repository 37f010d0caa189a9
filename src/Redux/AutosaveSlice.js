import { createSlice } from '@reduxjs/toolkit';
import { AppError } from '../Core/AppError';
import { getCellValue } from '../Core/Rows';

const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;
// The edit's cell no longer accepts values, so a retry could never succeed.
const PERMANENT_ERROR_KINDS = ['recordMissing', 'columnLocked'];

const getCellKey = ({ tableId, rowId, columnId }) =>
  `${tableId}/${rowId}/${columnId}`;

/**
 * The queue of unsaved edits, each `{ tableId, rowId, columnId, value, visitId }`.
 * It holds only the newest edit of a cell, so a retry cannot restore an older one.
 */
const slice = createSlice({
  name: 'autosave',
  initialState: { editsByCell: {}, error: null, savedCount: 0 },
  reducers: {
    editQueued: (state, { payload: edit }) => {
      state.editsByCell[getCellKey(edit)] = edit;
    },
    editSettled: (state, { payload: { edit, isSaved } }) => {
      const cellKey = getCellKey(edit);
      if (state.editsByCell[cellKey].value === edit.value) {
        delete state.editsByCell[cellKey];
      }
      state.savedCount += isSaved ? 1 : 0;
      state.error = null;
    },
    saveFailed: (state, { payload: error }) => {
      state.error = error;
    },
  },
});

const { editSettled, saveFailed } = slice.actions;
export const { editQueued } = slice.actions;
export const selectAutosaveError = state => state.autosave.error;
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

const selectOldestEdit = state => Object.values(state.autosave.editsByCell)[0];

/** Saves the queue now. Resolves whether it is empty; never rejects. */
export const flushEdits =
  () =>
  (dispatch, getState, { controllers, autosaveMutex }) =>
    autosaveMutex.runExclusive(async () => {
      while (selectOldestEdit(getState()) !== undefined) {
        const edit = selectOldestEdit(getState());
        try {
          await controllers.edits.saveCell(edit);
          dispatch(editSettled({ edit, isSaved: true }));
        } catch ({ kind, details, message }) {
          if (!PERMANENT_ERROR_KINDS.includes(kind)) {
            dispatch(saveFailed({ kind, details, message }));
            return false;
          }
          dispatch(editSettled({ edit, isSaved: false }));
        }
      }
      return true;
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
