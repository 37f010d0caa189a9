import { requiresIndexRebuild } from '../../Core/ColumnChanges';
import { REVIEW_FIELD } from '../../Core/Fields';
import { indexColumns } from '../../Core/Merge/ColumnMerge';
import {
  isRevisedSince,
  revertColumns,
  revertMergedRow,
  revertRowColumns,
} from '../../Core/Merge/MergeUndo';
import { forEachPage } from '../../Core/Paging';
import { getHistoryPageSize } from '../../Storage/Stores/RowHistoryStore';
import {
  createProgressTracker,
  splitProgress,
} from '../Shared/ProgressTracker';

const forEachMergedRowPage = async ({ storage, merge }, table, onPage) => {
  const query = { actionId: merge.actionId, limit: getHistoryPageSize(table) };
  await forEachPage(
    after =>
      storage.listMergedRows(table, { ...query, afterKey: after?.key ?? 0 }),
    async records => {
      const rowsById = await storage.loadRowsWithHistory(
        table,
        records.map(record => record.rowId),
      );
      await onPage([...rowsById.values()]);
    },
  );
};

const listRemovedPhotoUris = ({ storedRow, row }) =>
  storedRow.photos
    .filter(photo => !row?.photos.includes(photo))
    .map(photo => photo.uri);

const revertRows = async (context, plan, storedRows) => {
  const { storage, transaction, recorder, merge, counts } = context;
  const { table } = plan;
  const previousStates = await storage.loadPreviousRowStates(
    table,
    merge.actionId,
    storedRows.map(row => row.id),
  );
  const results = storedRows.map(storedRow => {
    const row = revertRowColumns(plan, storedRow);
    return previousStates.has(row.id)
      ? {
          storedRow,
          ...revertMergedRow(
            { ...plan, merge },
            row,
            previousStates.get(row.id),
          ),
        }
      : { storedRow, row, removedChanges: [] };
  });

  await transaction.deletePhotos(results.flatMap(listRemovedPhotoUris));
  await transaction.deleteChanges(
    results.flatMap(result => result.removedChanges),
  );
  await transaction.eraseRows(
    table,
    results.filter(({ row }) => row === null).map(({ storedRow }) => storedRow),
  );
  await transaction.saveRows(
    table,
    results
      .filter(({ row, hasStaleApproval }) => row && !hasStaleApproval)
      .map(({ row }) => row),
  );
  await recorder.editRows(
    table,
    results
      .filter(result => result.hasStaleApproval)
      .map(({ row }) => ({ row, valuesByField: { [REVIEW_FIELD]: '' } })),
  );
  const keptRowCount = results.filter(result => result.isRetained).length;
  counts.keptRowCount += keptRowCount;
  counts.revertedRowCount += previousStates.size - keptRowCount;
};

const revertTable = async (context, storedTable, record, task) => {
  const { storage, transaction, merge } = context;
  const editedFields = await storage.listFieldsEditedSince(
    storedTable,
    merge.actionId,
  );
  const plan = {
    ...revertColumns(storedTable, record, editedFields),
    previousTable: record.previous,
  };
  await transaction.saveTable(plan.table);

  const allRows = { includeDeleted: true };
  const visitsAllRows = requiresIndexRebuild(storedTable, plan.table);
  const addProgress = createProgressTracker(
    task,
    visitsAllRows
      ? await storage.countRows(storedTable, allRows)
      : record.rowCount,
  );
  const revertPage = async rows => {
    await revertRows(context, plan, rows);
    addProgress(rows.length);
  };
  await (visitsAllRows
    ? storage.forEachRowHistoryPage(storedTable, allRows, revertPage)
    : forEachMergedRowPage(context, storedTable, revertPage));

  const remainingColumns = indexColumns(plan.table);
  await transaction.deleteFieldChanges(
    storedTable,
    [...indexColumns(storedTable).keys()].filter(
      id => !remainingColumns.has(id),
    ),
  );
};

/** A table that the merge added stays whole once someone has worked in it. */
const removeAddedTable = async (
  { storage, transaction, merge, counts },
  table,
  record,
) => {
  const editedFields = await storage.listFieldsEditedSince(
    table,
    merge.actionId,
  );
  const columns = [...indexColumns(table).values()];
  const revisionCounts = new Map(record.revisionCounts);
  if (
    editedFields.length > 0 ||
    columns.some(column => isRevisedSince(column, revisionCounts))
  ) {
    counts.keptRowCount += record.rowCount;
    return;
  }
  const photos = await storage.listPhotoFiles(table);
  await transaction.deletePhotos(photos.map(photo => photo.uri));
  transaction.deleteTable(table.id);
  counts.revertedRowCount += record.rowCount;
};

/** Adds the undo of the report's newest merge to `transaction`. */
export const revertLastMerge = async (
  { storage, transaction, recorder, reportId },
  task,
) => {
  const merge = await storage.loadLastMerge(reportId);
  const report = await storage.loadReport(reportId);
  const counts = { revertedRowCount: 0, keptRowCount: 0 };
  const context = { storage, transaction, recorder, merge, counts };
  const tasks = splitProgress(task, merge.tables.length);

  for (const [index, record] of merge.tables.entries()) {
    const table = report.tables.find(({ id }) => id === record.id);
    if (table && record.previous === null) {
      await removeAddedTable(context, table, record);
    } else if (table) {
      await revertTable(context, table, record, tasks[index]);
    }
  }
  transaction.deleteMerge(merge.actionId);
  transaction.markReportUpdated(reportId);
  return counts;
};
