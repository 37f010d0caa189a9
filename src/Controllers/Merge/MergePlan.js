import { getPhotoColumns } from '../../Core/Columns';
import { mergeColumns } from '../../Core/Merge/ColumnMerge';
import { createPhotoRegistry } from '../../Core/Merge/PhotoRegistry';
import { COLUMNS_ROW_ID } from '../../Core/Merge/PreviewItems';
import { splitPhotoNames } from '../../Core/Photos';
import { appendTables } from '../../Core/Reports';
import { requireFreeTableIds } from '../HandOver/HandOverReader';

export const loadPhotoRegistry = async (storage, report) => {
  const registry = createPhotoRegistry();
  for (const table of report.tables) {
    await storage.forEachPhotoName(table, registry.registerPhoto);
    for (const column of getPhotoColumns(table)) {
      await storage.forEachColumnPage(
        table,
        { column, unattachedNamesOnly: true },
        values =>
          values
            .flatMap(value => splitPhotoNames(column, value))
            .forEach(registry.reserveName),
      );
    }
  }
  return registry;
};

/**
 * Resolves a plan for each table of `handOver`: the result of `mergeColumns`,
 * with `tableIndex`, `staging`, and the stored `localTable` or null.
 */
export const planTables = async (storage, { report, handOver, previewId }) => {
  const findTable = ({ tables }, tableId) =>
    tables.find(({ id }) => id === tableId) ?? null;
  const newTables = handOver.tables
    .filter(({ id }) => findTable(report, id) === null)
    .map(table => ({ ...table, columns: [], deletedColumns: [] }));
  await requireFreeTableIds(storage, newTables);
  const mergedReport = appendTables(report, newTables);

  const plans = [];
  for (const [tableIndex, table] of handOver.tables.entries()) {
    const choices = await storage.loadConflictChoices(previewId, table, [
      COLUMNS_ROW_ID,
    ]);
    plans.push({
      ...mergeColumns(
        findTable(mergedReport, table.id),
        table,
        choices.get(COLUMNS_ROW_ID) ?? new Map(),
      ),
      tableIndex,
      localTable: findTable(report, table.id),
      staging: { previewId, tableId: table.id },
    });
  }
  return plans;
};

/**
 * Awaits `onPage(pairs)` for the hand-over's rows of the table of `plan`. A pair
 * is `{ handOverRow, storedRow }`, without `storedRow` for a new row.
 */
export const forEachPairPage = async (
  { storage, handOver },
  plan,
  task,
  onPage,
) => {
  const hasMatches = await storage.hasRowMatches(plan.staging);
  await handOver.forEachRowPage(plan, task, async rows => {
    const incomingIds = rows.map(row => row.id);
    const localIds = hasMatches
      ? await storage.loadMatchedRowIds(plan.staging, incomingIds)
      : incomingIds;
    const storedRows = await storage.loadRowsWithHistory(plan.table, localIds);
    await onPage(
      rows.map((handOverRow, index) => ({
        handOverRow,
        storedRow: storedRows.get(localIds[index]),
      })),
    );
  });
};
