import { getPathRange } from '../../Core/Hierarchy';
import { LAST_CHANGE_KEY, REPORT_KEY, TABLE_KEY } from './SqlFragments';

export const createReader = database => ({
  /** Oldest first. See Core/HandOver/Parts. */
  listCheckpoints: async reportId => {
    const records = await database.query(
      `SELECT details FROM hand_over_checkpoints
       WHERE report_key = ${REPORT_KEY} ORDER BY checkpoint_key`,
      [reportId],
    );
    return records.map(record => JSON.parse(record.details));
  },

  /**
   * The hand-overs whose content the report has, its own included. With
   * `lastKeys`, only those that arrived after that checkpoint.
   */
  listReceivedHandOverIds: async (reportId, lastKeys) => {
    const records = await database.query(
      `SELECT hand_over_id AS id FROM hand_over_receipts
       WHERE report_key = ${REPORT_KEY} AND coalesce(merge_key, 0) > ?`,
      [reportId, lastKeys?.merge ?? -1],
    );
    return records.map(record => record.id);
  },

  /** `{ id, isAttached }` for each photo under `path` stored after `lastKeys`. */
  listNewPhotos: (table, path, lastKeys) =>
    database.query(
      `SELECT p.id, p.removed_at IS NULL AS isAttached FROM photos p
       CROSS JOIN table_rows r ON r.table_key = p.table_key AND r.id = p.row_id
       WHERE p.table_key = ${TABLE_KEY} AND p.photo_key > ?
         AND r.path >= ? AND r.path < ?`,
      [table.id, lastKeys?.photo ?? 0, ...getPathRange(path)],
    ),

  /** `{ id, isDetached }` for each of `tableIds` that is stored. */
  findStoredTables: tableIds =>
    database.query(
      `SELECT id, report_key IS NULL AS isDetached FROM report_tables
       WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(tableIds)],
    ),
});

export const createWriter = batch => ({
  sealChanges: reportId => {
    batch.addStatement(
      `UPDATE reports SET sealed_change_key = ${LAST_CHANGE_KEY} WHERE id = ?`,
      [reportId],
    );
  },

  /** Adds `lastKeys`: any later change, photo or merge has a greater key. */
  saveCheckpoint: (reportId, checkpoint) => {
    batch.addStatement(
      `INSERT INTO hand_over_checkpoints (report_key, details)
       VALUES (${REPORT_KEY}, json_set(?, '$.lastKeys', json_object(
         'change', ${LAST_CHANGE_KEY},
         'photo', (SELECT coalesce(max(photo_key), 0) FROM photos),
         'merge', (SELECT coalesce(max(merge_key), 0) FROM merges),
         'mergedRow', (SELECT coalesce(max(merged_row_key), 0) FROM merged_rows))))`,
      [reportId, JSON.stringify(checkpoint)],
    );
  },

  /** Ties each receipt to the newest merge, whose undo removes it again. */
  saveReceipts: (reportId, handOverIds) =>
    batch.addBulkStatement(
      `INSERT OR IGNORE INTO hand_over_receipts (report_key, merge_key, hand_over_id)
       SELECT ${REPORT_KEY},
         (SELECT max(merge_key) FROM merges WHERE report_key = ${REPORT_KEY}), value
       FROM json_each(?)`,
      [reportId, reportId],
      handOverIds,
    ),
});
