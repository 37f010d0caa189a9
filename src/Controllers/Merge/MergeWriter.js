import { throwIfCancelled } from '../../Core/AppError';
import { requiresIndexRebuild } from '../../Core/ColumnChanges';
import { fromChangeRecord } from '../../Core/HandOver/Format';
import { createIdSequence } from '../../Core/Ids';
import { indexColumns } from '../../Core/Merge/ColumnMerge';
import {
  alignLocalRow,
  getReplacedValues,
} from '../../Core/Merge/RowAlignment';
import { mergeRow } from '../../Core/Merge/RowMerge';
import { createTimestamp } from '../../Core/Timestamps';
import { splitProgress } from '../Shared/ProgressTracker';
import { forEachPairPage, loadPhotoRegistry, planTables } from './MergePlan';

const listRevisionCounts = table =>
  [...indexColumns(table)].map(([id, column]) => [
    id,
    column.revisionIds.length,
  ]);

const hasNewRevisions = ({ localTable, table }) =>
  localTable === null ||
  JSON.stringify(listRevisionCounts(localTable)) !==
    JSON.stringify(listRevisionCounts(table));

/** Stores merged rows, with what the merge's undo needs to revert each. */
const createRowSaver = (transaction, crew) => {
  const createNextId = createIdSequence();
  const actionId = createNextId();
  const createdAt = createTimestamp();

  const listChanges = ({ row, newChanges = [], decisions = [] }) => [
    ...newChanges.map(change =>
      fromChangeRecord(change, { rowId: row.id, isMerged: true, actionId }),
    ),
    ...decisions.map(({ field, oldValue, newValue }) => ({
      id: createNextId(),
      rowId: row.id,
      field,
      oldValue,
      newValue,
      kind: 'merged',
      crew,
      createdAt,
      actionId,
    })),
  ];

  const saveResults = async (plan, results) => {
    const { table } = plan;
    const toUndoRecord = ({ storedRow, row, newPhotos = [] }) => ({
      rowId: row.id,
      previous: storedRow && {
        values: getReplacedValues(plan, storedRow, row),
        addedPhotoIds: newPhotos.map(photo => photo.id),
      },
    });
    await transaction.saveRows(
      table,
      results.map(({ row }) => ({ ...row, updatedAt: createdAt })),
    );
    await transaction.saveChanges(table, results.flatMap(listChanges));
    await transaction.saveMergedRows(
      table,
      actionId,
      results.map(toUndoRecord),
    );
  };

  return { actionId, createdAt, saveResults };
};

/** Applies changed columns to every stored row, since a part omits some. */
const alignStoredRows = ({ storage, transaction, saver }, plan, { signal }) =>
  storage.forEachRowPage(
    plan.localTable,
    { includeDeleted: true },
    async rows => {
      throwIfCancelled(signal);
      const results = rows.map(storedRow => ({
        storedRow,
        row: alignLocalRow(plan, storedRow),
      }));
      await saver.saveResults(
        plan,
        results.filter(({ storedRow, row }) => row !== storedRow),
      );
      await transaction.saveRowIndexes(
        plan.table,
        rows.filter((row, index) => row === results[index].row),
      );
    },
  );

/** Resolves the number of the hand-over's rows that changed anything. */
const mergeTable = async (context, plan, task) => {
  const { storage, transaction, previewId, registry, saver } = context;
  const { table, localTable } = plan;
  if (hasNewRevisions(plan)) {
    await transaction.saveTable(table);
  }
  if (localTable !== null && requiresIndexRebuild(localTable, table)) {
    await alignStoredRows(context, plan, task);
  }

  const selection = context.selections[plan.tableIndex];
  let rowCount = 0;
  await forEachPairPage(context, { ...plan, selection }, task, async pairs => {
    const choices = context.hasConflicts
      ? await storage.loadConflictChoices(
          previewId,
          table,
          pairs.flatMap(pair => pair.storedRow?.id ?? []),
        )
      : new Map();
    const results = pairs
      .map(({ storedRow, handOverRow }) =>
        mergeRow(
          { plan, registry },
          storedRow,
          handOverRow,
          choices.get(storedRow?.id),
        ),
      )
      .filter(result => result !== null);
    rowCount += results.length;
    await saver.saveResults(plan, results);
  });
  return rowCount;
};

/**
 * Adds the merge of `handOver`, with the findings and choices of its preview, to
 * `transaction`. Resolves its action's id, or null when nothing changes.
 */
export const writeMerge = async (request, task) => {
  const { storage, transaction, handOver, previewId, crew } = request;
  const { manifest } = handOver;
  const report = await storage.loadReport(manifest.report.id);
  const plans = await planTables(storage, { report, handOver, previewId });
  const registry = await loadPhotoRegistry(storage, report);
  const saver = createRowSaver(transaction, crew);
  const tasks = splitProgress(task, plans.length);

  request.photoMoves.forEach(({ source, destination }) =>
    transaction.moveFile(source, destination),
  );
  const tables = [];
  for (const [index, plan] of plans.entries()) {
    const rowCount = await mergeTable(
      { ...request, registry, saver },
      plan,
      tasks[index],
    );
    if (rowCount > 0 || hasNewRevisions(plan)) {
      tables.push({
        id: plan.table.id,
        rowCount,
        previous: plan.localTable,
        revisionCounts: listRevisionCounts(plan.table),
      });
    }
  }

  const { actionId, createdAt } = saver;
  if (tables.length > 0) {
    transaction.saveAction({
      id: actionId,
      reportId: report.id,
      kind: 'merge',
      createdAt,
    });
    transaction.saveMerge(report.id, {
      actionId,
      createdAt,
      handOverName: manifest.name,
      crew: manifest.crew,
      lastChangeKey: await storage.loadLastChangeKey(),
      tables,
    });
    transaction.markReportUpdated(report.id);
  }
  await transaction.saveReceipts(report.id, [
    manifest.id,
    ...manifest.supersededIds,
  ]);
  return tables.length > 0 ? actionId : null;
};
