import { BULK_ITEMS, REPORT_KEY, TABLE_KEY } from './SqlFragments';

/** The `json_object` arguments of a change, from `changes` aliased `c`. */
export const CHANGE_MEMBERS = `
  'id', c.id, 'rowId', c.row_id, 'field', c.field, 'oldValue', c.old_value,
  'newValue', c.new_value, 'kind', c.kind, 'crew', c.crew,
  'createdAt', c.created_at, 'isMerged', c.is_merged, 'actionId', c.action_id`;

/** Runs `sql`, which selects an object with `CHANGE_MEMBERS` as `changeJson`. */
export const selectChanges = async (database, sql, params) => {
  const records = await database.query(sql, params);
  return records.map(record => JSON.parse(record.changeJson));
};

const toChangeItem = change => [
  change.id,
  change.rowId,
  change.field,
  change.oldValue,
  change.newValue,
  change.kind,
  change.crew,
  change.createdAt,
  change.isMerged ? 1 : 0,
  change.actionId,
];

export const createReader = database => ({
  /**
   * The changes that `visitId` has recorded on a row, provided that they can
   * still be replaced: they are the row's newest, and are not sealed.
   */
  loadReplaceableChanges: (table, rowId, visitId) =>
    selectChanges(
      database,
      `SELECT json_object(${CHANGE_MEMBERS}) AS changeJson FROM actions a
       JOIN reports USING (report_key)
       JOIN changes c ON c.action_id = a.id
       WHERE a.visit_id = ? AND c.change_key > sealed_change_key AND a.id = (
         SELECT action_id FROM changes
         WHERE table_key = ${TABLE_KEY} AND row_id = ?
         ORDER BY change_key DESC LIMIT 1)`,
      [visitId, table.id, rowId],
    ),
});

export const createWriter = batch => ({
  saveAction: ({ id, reportId, kind, visitId = null, createdAt }) => {
    batch.addStatement(
      `INSERT INTO actions (id, report_key, kind, visit_id, created_at)
       VALUES (?, ${REPORT_KEY}, ?, ?, ?)`,
      [id, reportId, kind, visitId, createdAt],
    );
  },

  /** Deletes the action and its changes, without altering any row. */
  deleteAction: actionId => {
    batch.addStatement('DELETE FROM changes WHERE action_id = ?', [actionId]);
    batch.addStatement('DELETE FROM actions WHERE id = ?', [actionId]);
  },

  saveChanges: (table, changes) =>
    batch.addBulkStatement(
      `INSERT INTO changes (table_key, id, row_id, field, old_value, new_value,
         kind, crew, created_at, is_merged, action_id)
       SELECT ${TABLE_KEY}, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
         value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8,
         value ->> 9
       FROM ${BULK_ITEMS}`,
      [table.id],
      changes.map(toChangeItem),
    ),
});
