import { EXISTS_FIELD, REVIEW_FIELD } from '../../Core/Fields';
import { CHANGE_MEMBERS, selectChanges } from './ChangeStore';
import { getPageSize } from './RowStore';
import { REPORT_KEY, TABLE_KEY } from './SqlFragments';

// A unary plus keeps SQLite from choosing the index on that column.

// Change `c` is not in a deleted column, and is not the withdrawn approval that
// accompanies a cell's change. A deleted table takes its changes with it.
const IS_REVERSIBLE = `
  NOT EXISTS (
    SELECT 1 FROM table_columns
    WHERE table_key = c.table_key AND id = c.field AND is_deleted)
  AND (c.field <> '${REVIEW_FIELD}' OR NOT EXISTS (
    SELECT 1 FROM changes
    WHERE table_key = c.table_key AND row_id = c.row_id
      AND +action_id = c.action_id AND field <> c.field))`;

// A change's action `a`, if it has one, is neither undone nor an undo.
const IS_IN_EFFECT = "(a.id IS NULL OR (NOT a.is_undone AND a.kind <> 'undo'))";

// The row of change `c` has a later change that has not been undone.
const HAS_LATER_CHANGE = `EXISTS (
  SELECT 1 FROM changes later LEFT JOIN actions a ON a.id = later.action_id
  WHERE later.table_key = c.table_key AND later.row_id = c.row_id
    AND +later.change_key > c.change_key AND later.action_id IS NOT c.action_id
    AND ${IS_IN_EFFECT})`;

export const createReader = database => ({
  /** The report's newest action that can be undone, or null. */
  loadUndoableAction: async reportId => {
    const [action = null] = await database.query(
      `SELECT id, kind, created_at AS createdAt FROM actions
       WHERE report_key = ${REPORT_KEY} AND NOT is_undone AND kind <> 'undo'
         AND (kind = 'merge' OR EXISTS (
           SELECT 1 FROM changes c
           WHERE c.action_id = actions.id AND ${IS_REVERSIBLE}))
       ORDER BY action_key DESC LIMIT 1`,
      [reportId],
    );
    return action;
  },

  loadAddedColumnIds: async actionId => {
    const [{ ids }] = await database.query(
      'SELECT added_column_ids AS ids FROM actions WHERE id = ?',
      [actionId],
    );
    return JSON.parse(ids) ?? [];
  },

  /** Whether `column` has a photo, a change or a value that is not the action's. */
  hasOtherColumnContent: async (table, column, actionId) => {
    const [{ hasContent }] = await database.query(
      `SELECT EXISTS (SELECT 1 FROM photos WHERE table_key = t.table_key AND column_id = ?)
         OR EXISTS (
           SELECT 1 FROM changes c LEFT JOIN actions a ON a.id = c.action_id
           WHERE c.table_key = t.table_key AND c.field = ? AND c.action_id IS NOT ?
             AND ${IS_IN_EFFECT})
         OR EXISTS (
           SELECT 1 FROM table_rows r WHERE r.table_key = t.table_key AND r.cells ->> ? <> ''
             AND NOT EXISTS (SELECT 1 FROM changes c
               WHERE c.table_key = r.table_key AND c.row_id = r.id AND +c.action_id = ?)
         ) AS hasContent
       FROM report_tables t WHERE t.id = ?`,
      [column.id, column.id, actionId, `$[${column.slot}]`, actionId, table.id],
    );
    return hasContent === 1;
  },

  /** `{ tableId, rowCount, minPath, maxPath }` for each table the action changed. */
  loadActionScopes: actionId =>
    database.query(
      `SELECT t.id AS tableId, count(*) AS rowCount,
         min(r.path) AS minPath, max(r.path) AS maxPath
       FROM (SELECT DISTINCT table_key, row_id FROM changes INDEXED BY changes_by_action
         WHERE action_id = ?) c
       CROSS JOIN table_rows r ON r.table_key = c.table_key AND r.id = c.row_id
       CROSS JOIN report_tables t ON t.table_key = c.table_key
       GROUP BY t.position, t.id`,
      [actionId],
    ),

  /**
   * The action's changes to one page of rows, oldest first. A row's changes are
   * consecutive, so the last `changeKey` is the next page's `afterKey`.
   */
  loadActionChanges: (
    table,
    { actionId, afterKey = 0, limit = getPageSize(table) },
  ) =>
    selectChanges(
      database,
      `SELECT json_object(${CHANGE_MEMBERS}, 'changeKey', c.change_key,
         'isRowChangedSince', iif(c.field = '${EXISTS_FIELD}', ${HAS_LATER_CHANGE}, 0)
       ) AS changeJson
       FROM changes c
       WHERE c.table_key = ${TABLE_KEY} AND +c.action_id = ? AND c.row_id IN (
         SELECT row_id FROM changes INDEXED BY changes_by_action
         WHERE table_key = ${TABLE_KEY} AND action_id = ? AND change_key > ?
         ORDER BY change_key LIMIT ?)
       ORDER BY +c.change_key`,
      [table.id, actionId, table.id, actionId, afterKey, limit],
    ),
});

export const createWriter = batch => ({
  saveAddedColumnIds: (actionId, columnIds) => {
    batch.addStatement('UPDATE actions SET added_column_ids = ? WHERE id = ?', [
      JSON.stringify(columnIds),
      actionId,
    ]);
  },

  markActionUndone: actionId => {
    batch.addStatement('UPDATE actions SET is_undone = 1 WHERE id = ?', [
      actionId,
    ]);
  },
});
