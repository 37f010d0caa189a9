import { forEachPage } from '../../Core/Paging';
import { LAST_CHANGE_KEY, REPORT_KEY, TABLE_KEY } from './SqlFragments';

const PHOTOS_PER_PAGE = 500;

export const createReader = database => ({
  loadLastChangeKey: async () => {
    const [{ key }] = await database.query(`SELECT ${LAST_CHANGE_KEY} AS key`);
    return key;
  },

  /** The report's newest merge that has not been undone, or null. */
  loadLastMerge: async reportId => {
    const [record] = await database.query(
      `SELECT details FROM merges WHERE report_key = ${REPORT_KEY}
       ORDER BY merge_key DESC LIMIT 1`,
      [reportId],
    );
    return record === undefined ? null : JSON.parse(record.details);
  },

  /** One page of `{ key, rowId }` for the rows that a merge wrote. */
  listMergedRows: (table, { actionId, afterKey, limit }) =>
    database.query(
      `SELECT merged_row_key AS key, row_id AS rowId FROM merged_rows
       WHERE +table_key = ${TABLE_KEY} AND action_id = ? AND merged_row_key > ?
       ORDER BY merged_row_key LIMIT ?`,
      [table.id, actionId, afterKey, limit],
    ),

  /** Maps each of `rowIds` that the merge wrote to the row's `previous` state. */
  loadPreviousRowStates: async (table, actionId, rowIds) => {
    const records = await database.query(
      `SELECT row_id AS rowId, previous FROM merged_rows
       WHERE table_key = ${TABLE_KEY} AND +action_id = ?
         AND row_id IN (SELECT value FROM json_each(?))`,
      [table.id, actionId, JSON.stringify(rowIds)],
    );
    return new Map(
      records.map(({ rowId, previous }) => [rowId, JSON.parse(previous)]),
    );
  },

  /** The fields of `table` with a change by a later action that still stands. */
  listFieldsEditedSince: async (table, actionId) => {
    const records = await database.query(
      `SELECT DISTINCT c.field FROM actions a
       CROSS JOIN changes c ON c.action_id = a.id
       WHERE a.action_key > (SELECT action_key FROM actions WHERE id = ?)
         AND NOT a.is_undone AND a.kind <> 'undo' AND +c.table_key = ${TABLE_KEY}`,
      [actionId, table.id],
    );
    return records.map(record => record.field);
  },

  /** Calls `onPhoto({ id, fileName })` for each photo, removed ones included. */
  forEachPhotoName: (table, onPhoto) =>
    forEachPage(
      after =>
        database.query(
          `SELECT id, file_name AS fileName FROM photos
           WHERE table_key = ${TABLE_KEY} AND id > ? ORDER BY id LIMIT ?`,
          [table.id, after?.id ?? '', PHOTOS_PER_PAGE],
        ),
      photos => photos.forEach(photo => onPhoto(photo)),
    ),
});

export const createWriter = batch => ({
  saveMerge: (reportId, merge) => {
    batch.addStatement(
      `INSERT INTO merges (report_key, action_id, details) VALUES (${REPORT_KEY}, ?, ?)`,
      [reportId, merge.actionId, JSON.stringify(merge)],
    );
  },

  /** Each of `records` is `{ rowId, previous }`. A row's last record counts. */
  saveMergedRows: (table, actionId, records) =>
    batch.addBulkStatement(
      `INSERT OR REPLACE INTO merged_rows (table_key, action_id, row_id, previous)
       SELECT ${TABLE_KEY}, ?, value ->> 'rowId', value -> 'previous' FROM json_each(?)`,
      [table.id, actionId],
      records,
    ),

  /** Any change of the merge that remains then belongs to no action. */
  deleteMerge: actionId => {
    batch.addStatement(
      'UPDATE changes SET action_id = NULL WHERE action_id = ?',
      [actionId],
    );
    batch.addStatement('DELETE FROM merged_rows WHERE action_id = ?', [
      actionId,
    ]);
    batch.addStatement('DELETE FROM merges WHERE action_id = ?', [actionId]);
  },

  deleteChanges: changes =>
    batch.addBulkStatement(
      'DELETE FROM changes WHERE change_key IN (SELECT value FROM json_each(?))',
      [],
      changes.map(change => change.sequence),
    ),

  deleteFieldChanges: (table, fields) =>
    batch.addBulkStatement(
      `DELETE FROM changes
       WHERE table_key = ${TABLE_KEY} AND field IN (SELECT value FROM json_each(?))`,
      [table.id],
      fields,
    ),

  /** Deletes `rows` and their history for good. The caller deletes the photos. */
  eraseRows: async (table, rows) => {
    await batch.addBulkStatement(
      `DELETE FROM row_search WHERE (table_key, position, row_id) IN (
         SELECT ${TABLE_KEY}, value ->> 0, value ->> 1 FROM json_each(?))`,
      [table.id],
      rows.map(row => [row.order, row.id]),
    );
    for (const [sqlTable, idColumn] of [
      ['changes', 'row_id'],
      ['table_rows', 'id'],
    ]) {
      await batch.addBulkStatement(
        `DELETE FROM ${sqlTable} WHERE table_key = ${TABLE_KEY}
           AND ${idColumn} IN (SELECT value FROM json_each(?))`,
        [table.id],
        rows.map(row => row.id),
      );
    }
  },
});
