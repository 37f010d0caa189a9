import { throwIfCancelled } from '../../Core/AppError';
import { INCOMING, LOCAL } from '../../Core/Merge/Histories';
import { alignIncomingRow } from '../../Core/Merge/RowAlignment';
import {
  canBeKeyColumn,
  createMatchRecords,
  selectKeyColumns,
  suggestKeyColumnIds,
} from '../../Core/Merge/RowKeys';
import { getHistoryPageSize } from '../../Storage/Stores/RowHistoryStore';
import { runSilentTransaction } from '../Shared/SilentTransaction';

const loadAddedRows = async (storage, table, afterId = '') => {
  const limit = getHistoryPageSize(table);
  const rowIds = await storage.listAddedRowIds(table, { afterId, limit });
  const rowsById = await storage.loadRowsWithHistory(table, rowIds);
  return rowIds.map(id => rowsById.get(id));
};

const stageLocalKeys = async (
  storage,
  { table, staging },
  keyColumns,
  { signal },
) => {
  let rows = await loadAddedRows(storage, table);
  while (rows.length > 0) {
    throwIfCancelled(signal);
    const records = rows.flatMap(row => createMatchRecords(keyColumns, row));
    await runSilentTransaction(storage, transaction =>
      transaction.stageRowKeys(staging, LOCAL, records),
    );
    rows = await loadAddedRows(storage, table, rows[rows.length - 1].id);
  }
};

const stageIncomingKeys = ({ storage, handOver }, plan, keyColumns, task) =>
  handOver.forEachRowPage(plan, task, rows =>
    runSilentTransaction(storage, async transaction => {
      const records = rows
        .filter(row => row.changes.length > 0)
        .flatMap(row =>
          createMatchRecords(keyColumns, alignIncomingRow(plan, row)),
        );
      await transaction.stageRowKeys(plan.staging, INCOMING, records);
      await transaction.unstageSharedRows(
        plan.staging,
        rows.map(row => row.id),
      );
    }),
  );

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
  const { storage } = context;
  const { table, staging } = plan;
  const addedRows = await loadAddedRows(storage, table);
  if (addedRows.length === 0) {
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
      await storage.loadRows(table),
    ]);

  const keyColumns = selectKeyColumns(columns, keyColumnIds);
  await stageLocalKeys(storage, plan, keyColumns, task);
  await stageIncomingKeys(context, plan, keyColumns, task);
  await runSilentTransaction(storage, transaction =>
    transaction.saveIdentityMatches(staging),
  );
  const rowCount = await storage.countKeyMatches(staging);
  if (isApplied) {
    await runSilentTransaction(storage, transaction =>
      transaction.saveKeyMatches(staging),
    );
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
