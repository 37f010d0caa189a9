import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { isNumber } from '../../../Core/Cells';
import { applyKeypadKey } from '../../../Core/Keypad';
import { isCellMissing } from '../../../Core/MissingCells';
import { EMPTY_QUICK_KEYS, recordQuickKeyEntry } from '../../../Core/QuickKeys';
import { getCellValue } from '../../../Core/Rows';
import { flushEdits } from '../../../Redux/AutosaveSlice';
import { createCommandQueue } from './CommandQueue';
import { createEntryLog } from './EntryLog';
import { createRowCursor } from './RowCursor';
import { createRowSource } from './RowSource';

// The next entry writes all the quick keys again.
const ignoreWriteError = () => {};

/**
 * A column run, as an external store for React. Every input is a queued command
 * that reads the current row when it runs, so none depends on what is rendered.
 * `context` is `{ controllers, store, table, column, path }`.
 */
export const createRunSession = (
  context,
  { rowId: startRowId, skipsFilled = false, onError },
) => {
  const { controllers, store, table, column } = context;
  const listeners = new Set();
  let quickKeys = EMPTY_QUICK_KEYS;
  let isOpen = false;
  let isAdvancing = false;
  let snapshot = { isOpen, skipsFilled };

  const publishSnapshot = () => {
    snapshot = {
      ...queue.getStatus(),
      ...cursor.getPosition(),
      isOpen,
      isAdvancing,
      skipsFilled,
      // Few entries change the values, so the array mostly keeps its identity.
      quickKeyValues: copyWithStructuralSharing(
        snapshot.quickKeyValues,
        quickKeys.keys.map(key => key.value),
      ),
      isTyping: log.hasOpenEntry(),
      hasEntries: log.getLastEntry() !== undefined,
      outOfRangeCount: log.getOutOfRangeRowIds().length,
    };
    listeners.forEach(listener => listener());
  };

  const queue = createCommandQueue({ onChange: publishSnapshot, onError });
  const { wrapCommand, waitForLoad } = queue;
  const source = createRowSource(context);
  const cursor = createRowCursor({
    source,
    column,
    waitForLoad,
    onPrefetch: publishSnapshot,
  });
  const log = createEntryLog({ ...context, cursor, waitForLoad });

  const getValue = () => getCellValue(cursor.getRow(), column);

  const finishEntry = () => {
    if (!log.hasOpenEntry()) {
      return;
    }
    log.closeEntry();
    if (column.type === 'number' && isNumber(getValue())) {
      quickKeys = recordQuickKeyEntry(quickKeys, getValue());
      controllers.runs
        .saveQuickKeys(table, column, quickKeys)
        .catch(ignoreWriteError);
    }
  };

  const advanceRow = async () => {
    finishEntry();
    isAdvancing = true;
    await cursor.moveForward({ skipsFilled });
    isAdvancing = false;
  };

  const enterValue = value => {
    log.writeValue(value);
    return advanceRow();
  };

  const openRun = async () => {
    quickKeys = await waitForLoad(() =>
      controllers.runs.loadQuickKeys(table, column),
    );
    await cursor.loadCounts();
    await log.loadOutOfRangeRowIds();
    await (startRowId
      ? cursor.moveToRow(startRowId)
      : cursor.moveToFirstMissingRow());
    isOpen = true;
  };

  /** A command that does nothing at the end of the run. */
  const wrapRowCommand = command =>
    wrapCommand(argument => cursor.getRow() && command(argument));

  const wrapMoveCommand = command =>
    wrapCommand(argument => {
      finishEntry();
      return command(argument);
    });

  return {
    getSnapshot: () => snapshot,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    retryLoad: queue.retryLoad,
    /** Also true while a queued command may still add an entry. */
    canUndoEntry: () => !queue.isIdle() || log.getLastEntry() !== undefined,

    /** Opens the run, or reads it again after a change made elsewhere. */
    loadRows: wrapCommand(async () => {
      const isSaved = await waitForLoad(() => store.dispatch(flushEdits()));
      if (!isOpen) {
        await openRun();
      } else if (isSaved) {
        const rowId = cursor.getRow()?.id;
        await cursor.loadCounts();
        await log.loadOutOfRangeRowIds();
        await cursor.reloadWindow();
        if (cursor.getRow()?.id !== rowId) {
          log.closeEntry();
        }
      }
    }),

    pressKey: wrapRowCommand(key => {
      const input = { value: getValue(), isTyping: log.hasOpenEntry() };
      log.writeValue(applyKeypadKey(column, input, key));
    }),
    typeText: wrapRowCommand(text => {
      log.writeValue(text);
      // A controlled TextInput needs its value within the change event.
      publishSnapshot();
    }),
    enterValue: wrapRowCommand(enterValue),
    copyPreviousValue: wrapRowCommand(async () => {
      const previousRow = cursor.getPreviousRow();
      if (previousRow && !isCellMissing(previousRow, column)) {
        await enterValue(getCellValue(previousRow, column));
      }
    }),
    /** Follows the photo controller's write to the current row. */
    recordKeptPhotos: wrapRowCommand(async () => {
      const row = cursor.getRow();
      await advanceRow();
      const savedRow = await waitForLoad(() =>
        controllers.edits.loadRow(table, row.id),
      );
      cursor.replaceRow(row, savedRow);
      log.addEntry(row, getCellValue(savedRow, column));
    }),
    finishEntry: wrapCommand(finishEntry),
    undoEntry: wrapCommand(() => log.getLastEntry() && log.revertLastEntry()),

    advanceRow: wrapRowCommand(advanceRow),
    moveToRow: wrapMoveCommand(cursor.moveToRow),
    moveToPreviousRow: wrapMoveCommand(cursor.moveBack),
    moveToNextRow: wrapMoveCommand(() =>
      cursor.moveForward({ skipsFilled: false }),
    ),
    moveToFirstRow: wrapMoveCommand(cursor.moveToFirstRow),
    moveToFirstMissingRow: wrapMoveCommand(cursor.moveToFirstMissingRow),
    /** Cycles through the out-of-range entries, newest first. */
    moveToOutOfRangeRow: wrapMoveCommand(async () => {
      const rowIds = [...log.getOutOfRangeRowIds()].reverse();
      if (rowIds.length > 0) {
        const nextIndex = rowIds.indexOf(cursor.getRow()?.id) + 1;
        await cursor.moveToRow(rowIds[nextIndex % rowIds.length]);
      }
    }),
    toggleSkipFilled: wrapCommand(async () => {
      skipsFilled = !skipsFilled;
      const row = cursor.getRow();
      const isFilled = row && !isCellMissing(row, column);
      if (skipsFilled && isFilled && !log.hasOpenEntry()) {
        await advanceRow();
      }
    }),
  };
};
