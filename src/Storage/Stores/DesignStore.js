import { ALTERNATIVE_KEY_KINDS } from '../../Core/Merge/RowKeys';
import { IS_STAGED } from './RowMatchStore';
import { TABLE_KEY } from './SqlFragments';

// Compares a revised design with a table, through the sides of
// `preview_rows`: 'file' holds the design's records in file order, 'local' the
// table's keys, and 'exported' the records that a hand-over wrote to that file.
// Each of ALTERNATIVE_KEY_KINDS is a side with further keys of the table's rows.
// A file record's `row_id` is the row that it matches.

const MAX_NAMED_KEYS = 10;

/** The records of `side`, aliased `o`, whose `sqlColumn` equals that of `s`. */
const joinSide = (side, sqlColumn) => `
  preview_rows o WHERE o.preview_id = s.preview_id AND o.table_id = s.table_id
    AND o.${sqlColumn} = s.${sqlColumn} AND o.side = '${side}'`;

/** Binds a preview id, a table id and an exclusive position. */
const FILE_RECORDS_AFTER = `
  preview_rows s NOT INDEXED WHERE ${IS_STAGED} AND side = 'file' AND position > ?`;

/** The fields that a hand-over wrote for the file record `s`, or NULL. */
const EXPORTED_FIELDS = `json(coalesce(
  (SELECT o.fields FROM ${joinSide('exported', 'match_key')}),
  (SELECT o.fields FROM ${joinSide('exported', 'row_id')})))`;

export const createReader = database => ({
  /**
   * The file's keys that more than one live record of `side` has: their
   * `keyCount`, and the file's `fieldLists` for the first few.
   */
  findDuplicateKeys: async ({ previewId, tableId }, side) => {
    const records = await database.query(
      `SELECT fields, count(*) OVER () AS keyCount FROM (
         SELECT min(position) AS position,
           (SELECT o.fields FROM ${joinSide('file', 'match_key')}) AS fields
         FROM preview_rows s WHERE ${IS_STAGED} AND side = ? AND NOT is_deleted
         GROUP BY match_key HAVING count(*) > 1)
       WHERE fields IS NOT NULL ORDER BY position LIMIT ?`,
      [previewId, tableId, side, MAX_NAMED_KEYS],
    );
    return {
      keyCount: records[0]?.keyCount ?? 0,
      fieldLists: records.map(record => JSON.parse(record.fields)),
    };
  },

  /** The ascending positions of the file's records. */
  listFilePositions: async ({ previewId, tableId }) => {
    const [{ positions }] = await database.query(
      `SELECT json_group_array(position ORDER BY position) AS positions
       FROM ${FILE_RECORDS_AFTER}`,
      [previewId, tableId, 0],
    );
    return JSON.parse(positions);
  },

  /** `{ position, key, rowId, fields, exportedFields }` for each of `positions`. */
  loadFileRecords: async (positions, { hasExportedRows }) => {
    const records = await database.query(
      `SELECT json_object('position', position, 'key', match_key, 'rowId', row_id,
         'fields', json(fields),
         'exportedFields', ${hasExportedRows ? EXPORTED_FIELDS : 'NULL'}) AS recordJson
       FROM preview_rows s WHERE position IN (SELECT value FROM json_each(?))
       ORDER BY position`,
      [JSON.stringify(positions)],
    );
    return records.map(record => JSON.parse(record.recordJson));
  },

  /**
   * One page of `{ position, rowId }` for the live rows that match no record.
   * With `exportedOnly`, a row that the hand-over left out is not one of them.
   */
  listUnmatchedRows: (
    { previewId, tableId },
    { afterPosition, limit, exportedOnly },
  ) =>
    database.query(
      `SELECT position, row_id AS rowId FROM preview_rows s NOT INDEXED
       WHERE ${IS_STAGED} AND side = 'local' AND position > ? AND NOT is_deleted
         AND NOT EXISTS (SELECT 1 FROM ${joinSide('file', 'row_id')})
         AND (NOT ? OR EXISTS (SELECT 1 FROM ${joinSide('exported', 'row_id')}))
       ORDER BY position LIMIT ?`,
      [previewId, tableId, afterPosition, Number(exportedOnly), limit],
    ),

  /**
   * For the run of new records that starts at `position`: its `recordCount`, and
   * the `nextOrder` that a stored row has after `previousOrder`.
   */
  measureInsertion: async (
    { previewId, tableId },
    { position, previousOrder },
  ) => {
    const fileParams = [previewId, tableId, position - 1];
    const [insertion] = await database.query(
      `SELECT
         (SELECT min(position) FROM table_rows
          WHERE table_key = ${TABLE_KEY} AND position > ?) AS nextOrder,
         coalesce(
           (SELECT position FROM ${FILE_RECORDS_AFTER} AND row_id IS NOT NULL ORDER BY position),
           (SELECT position + 1 FROM ${FILE_RECORDS_AFTER} ORDER BY position DESC)
         ) - ? AS recordCount`,
      [tableId, previousOrder, ...fileParams, ...fileParams, position],
    );
    return insertion;
  },
});

export const createWriter = batch => ({
  /**
   * A record matches the row that it was exported from, or else one by key, or
   * else the only row that has its key as an alternative.
   */
  matchFileRecords: ({ previewId, tableId }, { hasExportedRows }) => {
    const isRowOnSide = side => `EXISTS (
      SELECT 1 FROM preview_rows other
      WHERE other.preview_id = o.preview_id AND other.table_id = o.table_id
        AND other.row_id = o.row_id AND other.side = '${side}')`;
    const matchRecords = selectRowId =>
      batch.addStatement(
        `UPDATE preview_rows AS s SET row_id = (${selectRowId})
         WHERE ${IS_STAGED} AND side = 'file' AND row_id IS NULL`,
        [previewId, tableId],
      );
    const joinUnmatched = side =>
      `${joinSide(side, 'match_key')} AND NOT ${isRowOnSide('file')}`;

    if (hasExportedRows) {
      matchRecords(
        `SELECT o.row_id FROM ${joinSide('exported', 'match_key')} AND ${isRowOnSide('local')}`,
      );
    }
    matchRecords(
      `SELECT o.row_id FROM ${joinUnmatched('local')} ORDER BY o.is_deleted`,
    );
    for (const side of ALTERNATIVE_KEY_KINDS) {
      matchRecords(
        `SELECT iif(count(*) = 1, o.row_id, NULL) FROM ${joinUnmatched(side)}`,
      );
    }
  },
});
