import { toStoredValue } from '../Core/Cells';
import { requireEditableColumn } from '../Core/Columns';
import { findFillError } from '../Core/Fill';
import { ROOT_PATH } from '../Core/Hierarchy';
import { getCellValue } from '../Core/Rows';
import { isBlank } from '../Core/Text';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';

export const createFillController = ({ storage, settings }) => ({
  /** `(table, { path, column })` resolves `{ rowCount, blankCount }`. */
  countBlankCells: storage.countBlankCells,

  /**
   * Writes `value` to the column's blank cells under `path`, or to all of them
   * with `overwrites`, as one action. Resolves `{ actionId, filledCount }`.
   */
  fillColumn: (
    { tableId, path = ROOT_PATH, columnId, value, overwrites = false },
    task = {},
  ) =>
    storage.runTransaction(async transaction => {
      const table = await storage.loadTable(tableId);
      const column = requireEditableColumn(table, columnId);
      const error = findFillError(column, value);
      if (error !== null) {
        throw error;
      }
      const recorder = createActionRecorder(transaction, {
        reportId: table.reportId,
        kind: 'fill',
        changeKind: 'filled',
        crew: settings.getSettings().crewName,
      });
      const valuesByField = { [columnId]: toStoredValue(column, value) };
      const { rowCount } = await storage.loadTotals(table, path);
      const addProgress = createProgressTracker(task, rowCount);
      let filledCount = 0;

      await storage.forEachRowPage(table, { path }, async rows => {
        const edits = rows
          .filter(row => overwrites || isBlank(getCellValue(row, column)))
          .map(row => ({ row, valuesByField }));
        filledCount += (await recorder.editRows(table, edits)).length;
        addProgress(rows.length);
      });
      return { actionId: recorder.actionId, filledCount };
    }),
});
