import { EXISTS_FIELD } from '../../Core/Fields';
import { BULK_ITEMS, ROWS_BY_ID, TABLE_KEY } from './SqlFragments';

// Matches a hand-over's added rows with this phone's. Each side's keys are
// staged in `preview_rows`. A `staging` is `{ previewId, tableId }`.

/** Binds a preview id and a table id, for the source aliased `s`. */
export const IS_STAGED = 's.preview_id = ? AND s.table_id = ?';

const SELECT_KEY_MATCHES = `
  SELECT preview_id, table_id,
    max(iif(side = 'incoming', row_id, '')), max(iif(side = 'local', row_id, ''))
  FROM preview_rows s WHERE ${IS_STAGED} AND NOT is_identity
    AND NOT EXISTS (SELECT 1 FROM preview_matches m
      WHERE (m.preview_id, m.table_id, m.incoming_id) = (s.preview_id, s.table_id, s.row_id))
    AND NOT EXISTS (SELECT 1 FROM preview_matches m
      WHERE (m.preview_id, m.table_id, m.local_id) = (s.preview_id, s.table_id, s.row_id))
  GROUP BY match_key HAVING count(*) = 2 AND min(side) <> max(side)`;

export const createReader = database => ({
  /** One page of the rows that were ever added or deleted, in id order. */
  listAddedRowIds: async (table, { afterId, limit }) => {
    const records = await database.query(
      `SELECT DISTINCT row_id AS id FROM changes INDEXED BY existence_changes
       WHERE table_key = ${TABLE_KEY} AND field = '${EXISTS_FIELD}' AND row_id > ?
       ORDER BY row_id LIMIT ?`,
      [table.id, afterId, limit],
    );
    return records.map(record => record.id);
  },

  /** Those of `rowIds` that `table` has, deleted or not, as a set. */
  findStoredRowIds: async (table, rowIds) => {
    const records = await database.query(`SELECT r.id FROM ${ROWS_BY_ID}`, [
      JSON.stringify(rowIds),
      table.id,
    ]);
    return new Set(records.map(record => record.id));
  },

  /** The number of keys that exactly one unmatched row has on each side. */
  countKeyMatches: async ({ previewId, tableId }) => {
    const [{ count }] = await database.query(
      `SELECT count(*) AS count FROM (${SELECT_KEY_MATCHES})`,
      [previewId, tableId],
    );
    return count;
  },

  hasRowMatches: async ({ previewId, tableId }) => {
    const records = await database.query(
      `SELECT 1 FROM preview_matches s WHERE ${IS_STAGED} LIMIT 1`,
      [previewId, tableId],
    );
    return records.length > 0;
  },

  /** `incomingIds`, with each matched id replaced by the local row's. */
  loadMatchedRowIds: async ({ previewId, tableId }, incomingIds) => {
    const records = await database.query(
      `SELECT incoming_id AS incomingId, local_id AS localId FROM preview_matches s
       WHERE ${IS_STAGED} AND incoming_id IN (SELECT value FROM json_each(?))`,
      [previewId, tableId, JSON.stringify(incomingIds)],
    );
    const localIds = new Map(
      records.map(record => [record.incomingId, record.localId]),
    );
    return incomingIds.map(id => localIds.get(id) ?? id);
  },
});

export const createWriter = batch => ({
  /** Each of `records` is `{ key, rowId, isIdentity, isDeleted, fields }`. */
  stageRowKeys: ({ previewId, tableId }, side, records) =>
    batch.addBulkStatement(
      `INSERT INTO preview_rows (preview_id, table_id, side, match_key, row_id,
         is_identity, is_deleted, fields)
       SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2 IS 1,
         value ->> 3 IS 1, value ->> 4
       FROM ${BULK_ITEMS}`,
      [previewId, tableId, side],
      records.map(record => [
        record.key,
        record.rowId,
        record.isIdentity,
        record.isDeleted,
        record.fields,
      ]),
    ),

  /** Unstages every record of the rows that are staged on the side 'shared'. */
  unstageSharedRows: ({ previewId, tableId }) => {
    batch.addStatement(
      `DELETE FROM preview_rows AS s WHERE ${IS_STAGED} AND row_id IN (
         SELECT row_id FROM preview_rows s WHERE ${IS_STAGED} AND side = 'shared')`,
      [previewId, tableId, previewId, tableId],
    );
  },

  saveIdentityMatches: ({ previewId, tableId }) => {
    batch.addStatement(
      `INSERT OR IGNORE INTO preview_matches
       SELECT preview_id, table_id, s.row_id, local.row_id FROM preview_rows s
       CROSS JOIN preview_rows local USING (preview_id, table_id, match_key)
       WHERE ${IS_STAGED} AND s.is_identity
         AND s.side = 'incoming' AND local.side = 'local'`,
      [previewId, tableId],
    );
  },

  saveKeyMatches: ({ previewId, tableId }) => {
    batch.addStatement(`INSERT INTO preview_matches ${SELECT_KEY_MATCHES}`, [
      previewId,
      tableId,
    ]);
  },
});
