import { throwIfCancelled } from '../../Core/AppError';
import { createRowAddition } from '../../Core/Fields';
import { createId, createIdSequence, deriveId } from '../../Core/Ids';
import {
  flagGoneRow,
  toRowValues,
  updateRow,
} from '../../Core/Merge/DesignRows';
import { ADDED_ROW_ITEM } from '../../Core/Merge/PreviewItems';
import { forEachPage } from '../../Core/Paging';
import { getRowOrderStep } from '../../Core/Rows';
import { createTimestamp } from '../../Core/Timestamps';
import { getHistoryPageSize } from '../../Storage/Stores/RowHistoryStore';
import { createProgressTracker } from '../Shared/ProgressTracker';
import { createActionRecorder } from '../Shared/ActionRecorder';

// `design` is as in DesignStaging, staged, and with the file's new columns. Its
// `positions` select the file's records to compare, and `hasConflicts` tells
// whether the user has made choices.

/** Groups an update's declined values, which its undo deletes and never inverts. */
export const getDeclinedActionId = actionId => `${actionId}-declined`;

/**
 * Returns `compareRecords(records)`, to be called with each page in turn. A new
 * row follows the row before it in the file. Its id derives from its key, so
 * phones that apply the same design add the same rows.
 */
const createRecordComparer = design => {
  const { storage, staging, table, fileColumns, hasConflicts } = design;
  let previousOrder = 0;
  let orderStep = null;

  const addRow = async ({ position, fields }, id) => {
    if (orderStep === null) {
      const { nextOrder, recordCount } = await storage.measureInsertion(
        staging,
        { position, previousOrder },
      );
      orderStep = getRowOrderStep({ previousOrder, nextOrder }, recordCount);
    }
    previousOrder += orderStep;
    const values = toRowValues(fileColumns, fields);
    return {
      ...createRowAddition(table, {
        id,
        order: previousOrder,
        hierarchyValues: [],
        values,
      }),
      declinedChanges: [],
      items: [ADDED_ROW_ITEM],
    };
  };

  return async records => {
    const rowIds = records.map(record => record.rowId ?? deriveId(record.key));
    const rowsById = await storage.loadRowsWithHistory(table, rowIds);
    const choices = hasConflicts
      ? await storage.loadConflictChoices(staging.previewId, table, rowIds)
      : new Map();
    const updates = [];
    for (const [index, record] of records.entries()) {
      const row = rowsById.get(rowIds[index]);
      if (record.rowId === null) {
        updates.push(await addRow(record, row ? createId() : rowIds[index]));
      } else {
        previousOrder = row.order;
        orderStep = null;
        updates.push(updateRow(fileColumns, row, record, choices.get(row.id)));
      }
    }
    return updates;
  };
};

const compareFileRecords = async (design, task, onPage) => {
  const { storage, table, origin, positions } = design;
  const compareRecords = createRecordComparer(design);
  const addProgress = createProgressTracker(task, positions.length);
  const pageSize = getHistoryPageSize(table);
  const neededPositions = new Set();

  for (let start = 0; start < positions.length; start += pageSize) {
    const records = await storage.loadFileRecords(
      positions.slice(start, start + pageSize),
      { hasExportedRows: origin !== null },
    );
    const updates = await compareRecords(records);
    records.forEach(({ position, rowId }, index) => {
      // A new row's order follows from the record before it.
      if (rowId === null && start + index > 0) {
        neededPositions.add(positions[start + index - 1]);
      }
      if (updates[index].items.length > 0) {
        neededPositions.add(position);
      }
    });
    await onPage(updates);
    addProgress(records.length);
  }
  return [...neededPositions];
};

const flagUnmatchedRows = ({ storage, staging, table, origin }, task, onPage) =>
  forEachPage(
    after =>
      storage.listUnmatchedRows(staging, {
        afterPosition: after?.position ?? 0,
        limit: getHistoryPageSize(table),
        exportedOnly: origin !== null,
      }),
    async records => {
      const rowsById = await storage.loadRowsWithHistory(
        table,
        records.map(record => record.rowId),
      );
      await onPage(
        [...rowsById.values()]
          .filter(row => !row.isGoneFromDesign)
          .map(flagGoneRow),
      );
      throwIfCancelled(task.signal);
    },
  );

/**
 * Awaits `onPage(updates)` for the file's records, then for the absent rows.
 * Resolves the subset of `design.positions` that gives the same changes.
 */
export const forEachUpdatePage = async (design, task, onPage) => {
  const neededPositions = await compareFileRecords(design, task, onPage);
  await flagUnmatchedRows(design, task, onPage);
  return neededPositions;
};

/** Adds the update to `transaction`. Resolves its action's id, or null. */
export const writeUpdate = async (design, { transaction, crew }, task) => {
  const { table } = design;
  const { actionId, editRows } = createActionRecorder(transaction, {
    reportId: table.reportId,
    kind: 'update',
    changeKind: 'design',
    crew,
  });
  const createChangeId = createIdSequence();
  const declinedFields = {
    kind: 'kept',
    crew,
    createdAt: createTimestamp(),
    actionId: getDeclinedActionId(actionId),
  };
  let rowCount = 0;

  await transaction.saveTable(table);
  transaction.markReportUpdated(table.reportId);
  await forEachUpdatePage(design, task, async allUpdates => {
    const updates = allUpdates.filter(update => update.items.length > 0);
    rowCount += (await editRows(table, updates)).length;
    await transaction.saveChanges(
      table,
      updates
        .flatMap(update => update.declinedChanges)
        .map(change => ({
          ...change,
          ...declinedFields,
          id: createChangeId(),
        })),
    );
  });
  transaction.saveAddedColumnIds(actionId, design.addedColumnIds);
  return rowCount > 0 ? actionId : null;
};
