import { getDeclinedActionId } from './DesignUpdates';

/** The columns that the update added, and that nobody has changed or filled since. */
const findUnusedColumns = async (storage, table, actionId) => {
  const addedIds = await storage.loadAddedColumnIds(actionId);
  const unusedColumns = [];
  for (const column of table.columns) {
    if (
      addedIds.includes(column.id) &&
      column.revisionIds.length === 0 &&
      !(await storage.hasOtherColumnContent(table, column, actionId))
    ) {
      unusedColumns.push(column);
    }
  }
  return unusedColumns.length < table.columns.length ? unusedColumns : [];
};

/**
 * Adds the undo of an update to the request's transaction. Its columns are erased
 * rather than deleted, so no merge deletes them on a phone with the same design.
 */
export const revertUpdate = async (storage, request, revertRowChanges) => {
  const { action, transaction, recorder } = request;
  const [{ tableId }] = await storage.loadActionScopes(action.id);
  const table = await storage.loadTable(tableId);
  const erasedIds = (await findUnusedColumns(storage, table, action.id)).map(
    column => column.id,
  );

  // An added row keeps its values when it is deleted, and the slots are reused.
  const emptyCells = Object.fromEntries(erasedIds.map(id => [id, '']));
  const clearErasedCells = ({ row, valuesByField }) => ({
    row,
    valuesByField: { ...valuesByField, ...emptyCells },
  });
  const counts = await revertRowChanges({
    ...request,
    recorder: {
      editRows: (editedTable, edits) =>
        recorder.editRows(editedTable, edits.map(clearErasedCells)),
    },
  });

  await transaction.saveTable({
    ...table,
    columns: table.columns
      .filter(({ id }) => !erasedIds.includes(id))
      .map((column, order) => ({ ...column, order })),
  });
  await transaction.deleteFieldChanges(table, erasedIds);
  transaction.deleteAction(getDeclinedActionId(action.id));
  return counts;
};
