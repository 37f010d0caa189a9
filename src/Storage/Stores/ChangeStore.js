import { BULK_ITEMS, REPORT_KEY, TABLE_KEY } from './SqlFragments';

/** The select list of a change, from `changes` aliased `c`. */
export const CHANGE_COLUMNS = `
  c.id, c.row_id AS rowId, c.field, json_quote(c.old_value) AS oldValue,
  json_quote(c.new_value) AS newValue, c.kind, c.crew,
  c.created_at AS createdAt, c.is_merged AS isMerged, c.action_id AS actionId`;

/** Runs `sql`, whose select list includes `CHANGE_COLUMNS`. */
export const selectChanges = async (database, sql, params) => {
  const records = await database.query(sql, params);
  return records.map(record => ({
    ...record,
    oldValue: JSON.parse(record.oldValue),
    newValue: JSON.parse(record.newValue),
  }));
};

export const createReader = database => ({
  /**
   * The changes that `visitId` has recorded on a row, provided that they can
   * still be replaced: they are the row's newest, and are not sealed.
   */
  loadReplaceableChanges: (table, rowId, visitId) =>
    selectChanges(
      database,
      `SELECT ${CHANGE_COLUMNS} FROM actions a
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
       SELECT ${TABLE_KEY}, value ->> 'id', value ->> 'rowId', value ->> 'field',
         value ->> 'oldValue', value ->> 'newValue', value ->> 'kind',
         value ->> 'crew', value ->> 'createdAt',
         coalesce(value ->> 'isMerged', 0), value ->> 'actionId'
       FROM ${BULK_ITEMS}`,
      [table.id],
      changes,
    ),
});
