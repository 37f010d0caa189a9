import { getHierarchyColumns } from '../../Core/Columns';
import {
  ALTERNATIVE_KEY_KINDS,
  buildAlternativeKeys,
  buildRowKey,
} from '../../Core/Merge/RowKeys';
import { addNodeSpelling } from '../../Core/Merge/Spellings';
import { getCellValue } from '../../Core/Rows';
import { createProgressTracker } from '../Shared/ProgressTracker';
import { runSilentTransaction } from '../Shared/SilentTransaction';

/** Stages the table's keys. Resolves the `nodeSpellings` of each hierarchy column. */
export const stageTable = async (design, task) => {
  const { storage, staging, table, keyColumns } = design;
  const allRows = { includeDeleted: true };
  const addProgress = createProgressTracker(
    task,
    await storage.countRows(table, allRows),
  );
  const hierarchyColumns = getHierarchyColumns(table);
  const spellingsById = new Map(
    hierarchyColumns.map(column => [column.id, new Map()]),
  );

  const stagePage = async (transaction, storedRows) => {
    const editedRows = await storage.loadRowsWithHistory(
      table,
      await storage.listRowIdsWithChanges(
        table,
        storedRows.map(row => row.id),
        keyColumns.map(column => column.id),
      ),
    );
    const rows = storedRows.map(row => editedRows.get(row.id) ?? row);
    const keysByRow = rows.map(row => ({
      local: buildRowKey(keyColumns, row),
      ...buildAlternativeKeys(keyColumns, row),
    }));
    for (const side of ['local', ...ALTERNATIVE_KEY_KINDS]) {
      const records = rows.map(({ id, isDeleted }, index) => ({
        key: keysByRow[index][side],
        rowId: id,
        isDeleted,
      }));
      await transaction.stageRowKeys(
        staging,
        side,
        records.filter(record => record.key !== null),
      );
    }
  };

  await storage.forEachRowPage(table, allRows, async rows => {
    for (const column of hierarchyColumns) {
      new Set(rows.map(row => getCellValue(row, column))).forEach(value =>
        addNodeSpelling(spellingsById.get(column.id), value),
      );
    }
    await runSilentTransaction(storage, transaction =>
      stagePage(transaction, rows),
    );
    addProgress(rows.length);
  });
  return spellingsById;
};
