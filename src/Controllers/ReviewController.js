import { AppError } from '../Core/AppError';
import { REVIEW_FIELD, serializeReview } from '../Core/Fields';
import { ROOT_PATH } from '../Core/Hierarchy';
import { findReviewError } from '../Core/Reviews';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';

/**
 * A null `review` clears the mark. Each call is one action, and resolves
 * `{ actionId, changedRowCount }`.
 */
export const createReviewController = ({ storage, settings }) => {
  /** `visitRows(table, markRows)` awaits `markRows(rows)` for each page. */
  const saveReview = ({ tableId, review }, visitRows) =>
    storage.runTransaction(async transaction => {
      const error = findReviewError(review);
      if (error !== null) {
        throw error;
      }
      const table = await storage.loadTable(tableId);
      const recorder = createActionRecorder(transaction, {
        reportId: table.reportId,
        kind: 'review',
        changeKind: 'typed',
        crew: settings.getSettings().crewName,
      });
      const valuesByField = {
        [REVIEW_FIELD]: serializeReview(
          review && { ...review, note: review.note.trim() },
        ),
      };
      let changedRowCount = 0;
      await visitRows(table, async rows => {
        const edits = rows.map(row => ({ row, valuesByField }));
        changedRowCount += (await recorder.editRows(table, edits)).length;
      });
      return { actionId: recorder.actionId, changedRowCount };
    });

  return {
    reviewRow: ({ rowId, ...request }) =>
      saveReview(request, async (table, markRows) => {
        const row = await storage.loadRow(table, rowId);
        if (row.isDeleted) {
          throw new AppError('recordMissing', { rowId });
        }
        await markRows([row]);
      }),

    /** Marks the rows under `path`. `keepsRedoMarks` skips those marked Redo. */
    reviewNode: (
      { path = ROOT_PATH, keepsRedoMarks = false, ...request },
      task = {},
    ) =>
      saveReview(request, async (table, markRows) => {
        const { rowCount } = await storage.loadTotals(table, path);
        const addProgress = createProgressTracker(task, rowCount);
        await storage.forEachRowPage(table, { path }, async rows => {
          await markRows(
            rows.filter(
              row => !keepsRedoMarks || row.review?.status !== 'redo',
            ),
          );
          addProgress(rows.length);
        });
      }),
  };
};
