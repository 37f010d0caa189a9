import { throwIfCancelled } from '../../Core/AppError';
import { getRowPath } from '../../Core/Hierarchy';
import { INCOMING, LOCAL } from '../../Core/Merge/Histories';
import { suggestKeyColumnIds } from '../../Core/Merge/KeySuggestion';
import { alignIncomingRow } from '../../Core/Merge/RowAlignment';
import {
  canBeKeyColumn,
  createMatchRecords,
  isAddedRow,
  selectKeyColumns,
} from '../../Core/Merge/RowKeys';
import { forEachPage } from '../../Core/Paging';
import { getHistoryPageSize } from '../../Storage/Stores/RowHistoryStore';

const loadAddedRows = async (storage, table, afterId = '') => {
  const limit = getHistoryPageSize(table);
  const rowIds = await storage.listAddedRowIds(table, { afterId, limit });
  const rowsById = await storage.loadRowsWithHistory(table, rowIds);
  return rowIds.map(id => rowsById.get(id));
};

// A `matching` is `{ storage, writer, handOver, plan, keyColumns }`.

const stageLocalRows = ({ writer, plan, keyColumns }, rows) =>
  writer.stageRowKeys(
    plan.staging,
    LOCAL,
    rows.flatMap(row => createMatchRecords(keyColumns, row)),
  );

const stageAddedRows = async (matching, { signal }) => {
  const { storage, plan } = matching;
  await forEachPage(
    after => loadAddedRows(storage, plan.table, after?.id),
    rows => {
      throwIfCancelled(signal);
      return stageLocalRows(matching, rows);
    },
  );
};

/** A crew that holds only a part can add a row that was imported here. */
const stageImportedRows = async (matching, paths, { signal }) => {
  const { storage, plan } = matching;
  for (const path of paths) {
    await storage.forEachRowHistoryPage(plan.localTable, { path }, rows => {
      throwIfCancelled(signal);
      return stageLocalRows(
        matching,
        rows.filter(row => !isAddedRow(row)),
      );
    });
  }
};

/** Resolves the number of rows that are new here, and the paths of the added ones. */
const stageIncomingRows = async (matching, task) => {
  const { storage, writer, handOver, plan, keyColumns } = matching;
  const addedPaths = new Set();
  let newRowCount = 0;
  await handOver.forEachRowPage(plan, task, async rows => {
    const sharedIds = await storage.findStoredRowIds(
      plan.table,
      rows.map(row => row.id),
    );
    const newRows = rows
      .filter(row => !sharedIds.has(row.id))
      .map(row => alignIncomingRow(plan, row));
    newRowCount += newRows.length;
    newRows
      .filter(isAddedRow)
      .forEach(row => addedPaths.add(getRowPath(plan.localTable, row)));
    await writer.stageRowKeys(
      plan.staging,
      INCOMING,
      newRows.flatMap(row => createMatchRecords(keyColumns, row)),
    );
    await writer.stageRowKeys(
      plan.staging,
      'shared',
      [...sharedIds].map(rowId => ({ rowId, key: '' })),
    );
  });
  return { newRowCount, addedPaths };
};

/**
 * Saves the matches between rows that only one side has: those that an earlier
 * merge matched and, given `acceptedColumnIds`, those with the same key.
 * Resolves the offer to match by key, or null when there is none to make.
 */
export const matchAddedRows = async (
  context,
  plan,
  acceptedColumnIds,
  task,
) => {
  const { storage, handOver } = context;
  const { table, staging } = plan;
  const addedRows = await loadAddedRows(storage, table);
  const firstRows = await storage.loadRows(table);
  const { addedRowCount } = handOver.manifest.tables[plan.tableIndex];
  const canMatch =
    addedRows.length > 0 || (addedRowCount > 0 && firstRows.length > 0);
  if (!canMatch) {
    return null;
  }
  const columns = plan.mappings
    .filter(({ local, incoming, merged }) => local && incoming && merged)
    .map(mapping => mapping.merged)
    .filter(canBeKeyColumn);
  const isApplied = acceptedColumnIds !== undefined;
  const keyColumnIds =
    acceptedColumnIds ??
    suggestKeyColumnIds(columns, [
      addedRows.filter(row => !row.isDeleted),
      firstRows,
    ]);

  const keyColumns = selectKeyColumns(columns, keyColumnIds);
  const writer = storage.createPreviewWriter();
  const matching = { storage, writer, handOver, plan, keyColumns };
  const { newRowCount, addedPaths } = await stageIncomingRows(matching, task);
  if (newRowCount === 0) {
    return null;
  }
  await stageAddedRows(matching, task);
  await stageImportedRows(matching, addedPaths, task);
  writer.unstageSharedRows(staging);
  writer.saveIdentityMatches(staging);
  await writer.flushWrites();
  const rowCount = await storage.countKeyMatches(staging);
  if (isApplied) {
    writer.saveKeyMatches(staging);
    await writer.flushWrites();
  } else if (rowCount === 0) {
    return null;
  }
  return {
    tableId: table.id,
    tableName: table.name,
    rowCount,
    keyColumnIds,
    columns: columns.map(({ id, name }) => ({ id, name })),
    isApplied,
  };
};
