import { getPhotosDirectory } from '../../Core/Paths';
import { TABLE_KEY } from './SqlFragments';

const ROWS_PER_RANGE = 2000;

const ROW_FIELDS = `id, position, is_deleted, is_gone_from_design,
  review_status, review_note, path, filled_count, invalid_count,
  out_of_range_count, rejected_count, unattached_name_count, created_at,
  updated_at, cells`;
const SEARCH_FIELDS = 'position, row_id, folded_text';
const PHOTO_FIELDS = `id, row_id, column_id, file_name, name_key, source,
  taken_at, width_px, height_px, size_bytes, crc32`;
// Without action_id: undo in one report must not reach the other's changes.
const CHANGE_FIELDS =
  'id, row_id, field, old_value, new_value, kind, crew, created_at, is_merged';

export const createReader = database => ({
  /** Splits the table's rows into ranges of `{ minOrder, maxOrder }`. */
  loadRowOrderRanges: table =>
    database.query(
      `SELECT min(position) AS minOrder, max(position) AS maxOrder FROM (
         SELECT position, dense_rank() OVER (ORDER BY position) AS ordinal
         FROM table_rows WHERE table_key = ${TABLE_KEY})
       GROUP BY ordinal / ${ROWS_PER_RANGE}`,
      [table.id],
    ),
});

export const createWriter = batch => ({
  copyRows: (source, target, { minOrder, maxOrder }) => {
    for (const [sqlTable, fields] of [
      ['table_rows', ROW_FIELDS],
      ['row_search', SEARCH_FIELDS],
    ]) {
      batch.addStatement(
        `INSERT INTO ${sqlTable} (table_key, ${fields})
         SELECT ${TABLE_KEY}, ${fields} FROM ${sqlTable}
         WHERE table_key = ${TABLE_KEY} AND position BETWEEN ? AND ?`,
        [target.id, source.id, minOrder, maxOrder],
      );
    }
  },

  /** Copies the records of attached photos. The caller copies their files. */
  copyPhotoRecords: (source, target) => {
    batch.addStatement(
      `INSERT INTO photos (table_key, uri, ${PHOTO_FIELDS})
       SELECT ${TABLE_KEY}, ? || '/' || file_name, ${PHOTO_FIELDS} FROM photos
       WHERE table_key = ${TABLE_KEY} AND removed_at IS NULL ORDER BY photo_key`,
      [target.id, getPhotosDirectory(target.reportDirectory), source.id],
    );
  },

  /** One statement for all tables keeps the report's history in order. */
  copyChanges: (sources, targets) => {
    const idPairs = sources.map(({ id }, index) => [id, targets[index].id]);
    batch.addStatement(
      `WITH pairs AS (
         SELECT source.table_key, target.table_key AS target_key
         FROM json_each(?) pair
         JOIN report_tables source ON source.id = pair.value ->> 0
         JOIN report_tables target ON target.id = pair.value ->> 1)
       INSERT INTO changes (table_key, ${CHANGE_FIELDS})
       SELECT target_key, ${CHANGE_FIELDS}
       FROM pairs JOIN changes USING (table_key) ORDER BY change_key`,
      [JSON.stringify(idPairs)],
    );
  },
});
