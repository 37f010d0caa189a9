import { applyFieldValues } from '../../Core/Fields';
import { createIdSequence } from '../../Core/Ids';
import { createTimestamp } from '../../Core/Timestamps';

/**
 * Records row edits in `transaction` as one undoable action. Every edit to a
 * stored row goes through here, so that its history is complete.
 *
 * `kind` names the action (edit, fill, addRows, deleteRow, …). `changeKind`
 * labels its changes in the history (typed, filled, merged, …).
 */
export const createActionRecorder = (
  transaction,
  { reportId, kind, changeKind, crew, visitId },
) => {
  const createNextId = createIdSequence();
  const actionId = createNextId();
  const createdAt = createTimestamp();
  let isActionSaved = false;

  const saveActionOnce = () => {
    if (!isActionSaved) {
      isActionSaved = true;
      transaction.saveAction({
        id: actionId,
        reportId,
        kind,
        visitId,
        createdAt,
      });
      transaction.markReportUpdated(reportId);
    }
  };

  const toChangeRecord = ({ rowId, field, oldValue, newValue }) => ({
    id: createNextId(),
    rowId,
    field,
    oldValue,
    newValue,
    kind: changeKind,
    crew,
    createdAt,
    actionId,
  });

  /**
   * Applies one page of `edits`, each `{ row, valuesByField }`, and resolves
   * the rows that changed. Pass a row at most once in a transaction.
   */
  const editRows = async (table, edits) => {
    const results = edits
      .map(({ row, valuesByField }) =>
        applyFieldValues(table, row, valuesByField),
      )
      .filter(result => result.changes.length > 0);
    const rows = results.map(({ row }) => ({ ...row, updatedAt: createdAt }));
    if (rows.length > 0) {
      saveActionOnce();
      await transaction.saveRows(table, rows);
      await transaction.saveChanges(
        table,
        results.flatMap(result => result.changes).map(toChangeRecord),
      );
    }
    return rows;
  };

  return { actionId, editRows };
};
