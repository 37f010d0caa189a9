import { getHierarchyColumns } from '../../Core/Columns';
import {
  ALTERNATIVE_KEY_KINDS,
  buildAlternativeKeys,
  buildRowKey,
} from '../../Core/Merge/RowKeys';
import { addNodeSpelling } from '../../Core/Merge/Spellings';
import { getCellValue } from '../../Core/Rows';
import { createProgressTracker } from '../Shared/ProgressTracker';

/** Stages the table's keys. Resolves the `nodeSpellings` of each hierarchy column. */
export const stageTable = async (design, task) => {
  const { storage, writer, staging, table, keyColumns } = design;
  const allRows = { includeDeleted: true };
  const addProgress = createProgressTracker(
    task,
    await storage.countRows(table, allRows),
  );
  const hierarchyColumns = getHierarchyColumns(table);
  const spellingsById = new Map(
    hierarchyColumns.map(column => [column.id, new Map()]),
  );

  const stagePage = async storedRows => {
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
      const records = [];
      rows.forEach(({ id, isDeleted }, index) => {
        const key = keysByRow[index][side];
        if (key !== null) {
          records.push({ key, rowId: id, isDeleted });
        }
      });
      await writer.stageRowKeys(staging, side, records);
    }
  };

  await storage.forEachRowPage(table, allRows, async rows => {
    for (const column of hierarchyColumns) {
      new Set(rows.map(row => getCellValue(row, column))).forEach(value =>
        addNodeSpelling(spellingsById.get(column.id), value),
      );
    }
    await stagePage(rows);
    addProgress(rows.length);
  });
  return spellingsById;
};
