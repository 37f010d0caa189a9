import { getCellStatus, hasRange } from '../Core/Cells';
import { getPathDepth, getRowPath, truncatePath } from '../Core/Hierarchy';
import { forEachPage } from '../Core/Paging';
import { EMPTY_QUICK_KEYS } from '../Core/QuickKeys';
import { getQuickKeysSettingKey } from './Shared/StoredQuickKeys';

const CELLS_PER_PAGE = 1000;

/** What a column run needs besides the route, edit and undo controllers. */
export const createRunController = ({ device, storage }) => ({
  /**
   * Resolves `{ row, rowIndex }`, where `rowIndex` is in route order under
   * `path`, or null when the row is deleted or outside `path`.
   */
  locateRow: async (table, { path, rowId }) => {
    const [row] = await storage.loadRowsById(table, [rowId]);
    const rowPath = row && !row.isDeleted ? getRowPath(table, row) : '';
    if (!rowPath.startsWith(path)) {
      return null;
    }
    let rowIndex = await storage.countRows(table, {
      path: rowPath,
      before: row,
    });
    for (
      let depth = getPathDepth(rowPath);
      depth > getPathDepth(path);
      depth--
    ) {
      rowIndex += await storage.countPrecedingRows(table, {
        parentPath: truncatePath(rowPath, depth - 1),
        path: truncatePath(rowPath, depth),
      });
    }
    return { row, rowIndex };
  },

  /** The rows under `path` whose `column` is out of range, in file order. */
  loadOutOfRangeRowIds: async (table, { path, column }) => {
    if (!hasRange(column)) {
      return [];
    }
    const rowIds = [];
    await forEachPage(
      after =>
        storage.loadOutOfRangeRowCells(table, {
          path,
          column,
          after,
          limit: CELLS_PER_PAGE,
        }),
      cells => {
        for (const { id, value } of cells) {
          if (getCellStatus(column, value, []) === 'outOfRange') {
            rowIds.push(id);
          }
        }
      },
    );
    return rowIds;
  },

  loadQuickKeys: async (table, column) =>
    JSON.parse(
      await device.settings.getItem(getQuickKeysSettingKey(table, column)),
    ) ?? EMPTY_QUICK_KEYS,

  saveQuickKeys: (table, column, quickKeys) =>
    device.settings.setItem(
      getQuickKeysSettingKey(table, column),
      JSON.stringify(quickKeys),
    ),
});
