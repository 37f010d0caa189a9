import { toStoredValue } from '../Core/Cells';
import { requireEditableColumn } from '../Core/Columns';
import { EMPTY_TOTALS, subtractTotals } from '../Core/Completion';
import { createRowAddition, EXISTS_FIELD, setFieldValue } from '../Core/Fields';
import { buildPath } from '../Core/Hierarchy';
import { createId } from '../Core/Ids';
import { reconcilePhotos } from '../Core/Photos';
import { getRowTotals } from '../Core/RowIndex';
import { allocateRowOrders } from '../Core/Rows';
import { createActionRecorder } from './Shared/ActionRecorder';

const getTotalsDelta = (table, previousRow, row) =>
  row.isDeleted
    ? EMPTY_TOTALS
    : subtractTotals(
        getRowTotals(table, row),
        getRowTotals(table, previousRow),
      );

export const createEditController = ({ storage, settings }) => {
  let cachedTable = null;
  storage.subscribeToCommits(event => {
    if (event.type !== 'cell') {
      cachedTable = null;
    }
  });

  /** Call it inside a transaction, so that no commit comes during the read. */
  const loadCachedTable = async tableId => {
    if (cachedTable?.id !== tableId) {
      cachedTable = await storage.loadTable(tableId);
    }
    return cachedTable;
  };

  const editRow = async (transaction, table, edit, action) => {
    const recorder = createActionRecorder(transaction, {
      reportId: table.reportId,
      changeKind: 'typed',
      crew: settings.getSettings().crewName,
      ...action,
    });
    const [editedRow = edit.row] = await recorder.editRows(table, [edit]);
    return { row: editedRow, actionId: recorder.actionId };
  };

  /** Withdraws what `visitId` has saved so far, and returns the earlier row. */
  const revertVisit = async (transaction, table, row, visitId) => {
    const changes = await storage.loadReplaceableChanges(
      table,
      row.id,
      visitId,
    );
    if (changes.length > 0) {
      transaction.deleteAction(changes[0].actionId);
    }
    return changes.reduce(
      (revertedRow, { field, oldValue }) =>
        setFieldValue(table, revertedRow, field, oldValue),
      row,
    );
  };

  return {
    loadRow: storage.loadRow,

    /**
     * Saves one cell and resolves its row. Consecutive saves with the same
     * `visitId` share one change record and one undo step.
     */
    saveCell: ({ tableId, rowId, columnId, value, visitId = createId() }) =>
      storage.runTransaction(async transaction => {
        const table = await loadCachedTable(tableId);
        const column = requireEditableColumn(table, columnId);
        const storedRow = await storage.loadRow(table, rowId);
        const baseRow = await revertVisit(
          transaction,
          table,
          storedRow,
          visitId,
        );
        const valuesByField = { [columnId]: toStoredValue(column, value) };
        const { row } = await editRow(
          transaction,
          table,
          { row: baseRow, valuesByField },
          { kind: 'edit', visitId },
        );
        const isBackAtOriginalValue = row === baseRow && row !== storedRow;
        if (isBackAtOriginalValue) {
          await transaction.saveRows(table, [row]);
        }
        const savedRow = reconcilePhotos(table, row);
        transaction.setCommitEvent({
          type: 'cell',
          reportId: table.reportId,
          tableId,
          row: savedRow,
          totalsDelta: getTotalsDelta(table, storedRow, savedRow),
        });
        return savedRow;
      }),

    /** Adds a row at the end of the node that `hierarchyValues` names. */
    addRow: ({ tableId, hierarchyValues = [] }) =>
      storage.runTransaction(async transaction => {
        const table = await storage.loadTable(tableId);
        const gap = await storage.loadInsertionGap(
          table,
          buildPath(hierarchyValues),
        );
        const [order] = allocateRowOrders(gap, 1);
        const edit = createRowAddition(table, {
          id: createId(),
          order,
          hierarchyValues,
        });
        const { row } = await editRow(transaction, table, edit, {
          kind: 'addRows',
        });
        return row;
      }),

    /** Marks the row as deleted, for undo and merge. Resolves the action's id. */
    deleteRow: ({ tableId, rowId }) =>
      storage.runTransaction(async transaction => {
        const table = await storage.loadTable(tableId);
        const row = await storage.loadRow(table, rowId);
        const edit = { row, valuesByField: { [EXISTS_FIELD]: '' } };
        const { actionId } = await editRow(transaction, table, edit, {
          kind: 'deleteRow',
        });
        return actionId;
      }),
  };
};
