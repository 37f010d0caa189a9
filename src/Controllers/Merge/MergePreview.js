import { throwIfCancelled } from '../../Core/AppError';
import { getColumnDefinition, hasSameDefinition } from '../../Core/Columns';
import { findMissingParts } from '../../Core/HandOver/Parts';
import { createColumnConflictItem } from '../../Core/Merge/PreviewItems';
import {
  hasUnseenCellEdit,
  listRowItems,
  mergeRow,
} from '../../Core/Merge/RowMerge';
import { sumBy } from '../../Core/Sums';
import { scaleProgress, splitProgress } from '../Shared/ProgressTracker';
import { findLostPhotoMoves } from './LostPhotos';
import { forEachPairPage, loadPhotoRegistry, planTables } from './MergePlan';
import { matchAddedRows } from './RowMatching';

// The share of a table's progress that matching its added rows takes.
const MATCHING_FRACTION = 0.25;

/** Finds the columns that one side deleted without having seen an edit in them. */
const createDeletionChecker = async (storage, plan, { signal }) => {
  const mappings = plan.mappings.filter(
    ({ local, incoming, merged }) => !merged && (local || incoming),
  );
  const editedRowCounts = mappings.map(() => 0);
  const addCounts = (items, countItem) =>
    mappings.forEach((mapping, index) => {
      editedRowCounts[index] += sumBy(items, item => countItem(item, mapping));
    });
  const countEdit = (row, otherRow, { local, incoming }) =>
    row && hasUnseenCellEdit(row, otherRow, local ?? incoming) ? 1 : 0;

  // A part may omit a row, so a local edit is unseen until its row shows otherwise.
  if (mappings.some(mapping => mapping.local)) {
    await storage.forEachRowHistoryPage(
      plan.localTable,
      { includeDeleted: true },
      rows => {
        throwIfCancelled(signal);
        addCounts(rows, (row, mapping) =>
          mapping.local ? countEdit(row, undefined, mapping) : 0,
        );
      },
    );
  }

  return {
    addPairs: pairs =>
      addCounts(pairs, ({ storedRow, handOverRow }, mapping) =>
        mapping.local
          ? countEdit(storedRow, handOverRow, mapping) -
            countEdit(storedRow, undefined, mapping)
          : countEdit(handOverRow, storedRow, mapping),
      ),
    getEditedIds: () =>
      mappings
        .filter((_, index) => editedRowCounts[index] > 0)
        .map(({ id }) => id),
  };
};

const countNewPhotos = (counts, results) => {
  const photos = results
    .filter(result => !result.row.isDeleted)
    .flatMap(result => result.newPhotos);
  counts.addedPhotos += photos.length;
  counts.renamedPhotos += photos.filter(
    photo => photo.fileName !== photo.incomingName,
  ).length;
};

/** Saves one table's items. Resolves its `selection`, and the unconflicted `mappings`. */
const compareTable = async (context, plan, task) => {
  const { storage, recorder, registry } = context;
  const selection = [];
  const checker = await createDeletionChecker(storage, plan, task);
  await forEachPairPage(context, plan, task, async pairs => {
    const allResults = pairs.map(pair =>
      mergeRow({ plan, registry }, pair.storedRow, pair.handOverRow),
    );
    const results = allResults.filter(result => result !== null);
    selection.push(...allResults.map(result => result !== null));
    context.photoMoves.push(...(await findLostPhotoMoves(storage, pairs)));
    checker.addPairs(pairs);
    countNewPhotos(recorder.counts, results);
    await recorder.saveItems(
      plan.table,
      results.map(result => ({ row: result.row, items: listRowItems(result) })),
    );
  });

  const conflictingIds = [...plan.conflictingIds, ...checker.getEditedIds()];
  const isConflicting = mapping => conflictingIds.includes(mapping.id);
  const items = plan.mappings
    .filter(isConflicting)
    .map(createColumnConflictItem);
  await recorder.saveItems(plan.table, [{ row: null, items }]);
  return {
    mappings: plan.mappings.filter(mapping => !isConflicting(mapping)),
    // The choice in a column's conflict can change any row.
    selection: items.length === 0 ? selection : null,
  };
};

const summarizeColumns = (summary, { name: tableName }, mappings) => {
  for (const { local, merged } of mappings) {
    if (merged && !local) {
      summary.addedColumns.push({ tableName, columnName: merged.name });
    } else if (local && !(merged && hasSameDefinition(local, merged))) {
      summary.changedColumns.push({
        tableName,
        columnName: local.name,
        newDefinition: merged ? getColumnDefinition(merged) : null,
      });
    }
  }
};

/**
 * Compares `handOver` with its report. Resolves the preview's `summary`,
 * `hasConflicts`, the `photoMoves` that restore lost files, and `selections`: for
 * each table, whether each row changes anything, or null.
 */
export const compareHandOver = async (
  { storage, handOver, recorder },
  keyColumnIdsByTableId,
  task,
) => {
  const { manifest } = handOver;
  const report = await storage.loadReport(manifest.report.id);
  const { previewId } = recorder;
  const plans = await planTables(storage, { report, handOver, previewId });
  const registry = await loadPhotoRegistry(storage, report);
  const selections = [];
  const photoMoves = [];
  const context = { storage, handOver, recorder, registry, photoMoves };
  const acceptedKeys = new Map(Object.entries(keyColumnIdsByTableId));
  const tasks = splitProgress(task, plans.length);
  const summary = {
    tableIds: plans.map(plan => plan.table.id),
    addedTables: [],
    addedColumns: [],
    changedColumns: [],
    matchOffers: [],
    missingParts: findMissingParts(
      manifest,
      await storage.listReceivedHandOverIds(report.id),
    ),
  };

  for (const [index, plan] of plans.entries()) {
    const offer = await matchAddedRows(
      context,
      plan,
      acceptedKeys.get(plan.table.id),
      scaleProgress(tasks[index], 0, MATCHING_FRACTION),
    );
    if (offer !== null) {
      summary.matchOffers.push(offer);
      recorder.counts.matchedRows += offer.isApplied ? offer.rowCount : 0;
    }
    const { mappings, selection } = await compareTable(
      context,
      plan,
      scaleProgress(tasks[index], MATCHING_FRACTION, 1),
    );
    selections.push(selection);
    if (plan.localTable === null) {
      summary.addedTables.push(plan.table.name);
    } else {
      summarizeColumns(summary, plan.table, mappings);
    }
  }
  recorder.counts.restoredPhotos = photoMoves.length;
  const hasConflicts = recorder.counts.conflicts > 0;
  return { summary, hasConflicts, selections, photoMoves };
};
