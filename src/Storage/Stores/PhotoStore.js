import { getPhotoColumns } from '../../Core/Columns';
import { getPathRange } from '../../Core/Hierarchy';
import { splitPhotoNames } from '../../Core/Photos';
import { getCellValue } from '../../Core/Rows';
import { foldForSearch, toComparisonKey } from '../../Core/Text';
import {
  ATTACHED_PHOTOS_UNDER_NODE,
  TABLE_KEY,
  TABLE_KEYS_OF_REPORT,
} from './SqlFragments';

const MAX_CODE_POINT = '\u{10ffff}';

export const savePhotoRecords = (batch, table, photos) =>
  batch.addBulkStatement(
    `INSERT INTO photos (table_key, id, row_id, column_id, file_name, name_key,
       uri, source, taken_at, width_px, height_px, size_bytes, crc32, removed_at)
     SELECT ${TABLE_KEY}, value ->> 'id', value ->> 'rowId',
       value ->> 'columnId', value ->> 'fileName', value ->> 'nameKey',
       value ->> 'uri', value ->> 'source', value ->> 'takenAt',
       value ->> 'widthPx', value ->> 'heightPx', value ->> 'sizeBytes',
       value ->> 'crc32', value ->> 'removedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (table_key, id) DO UPDATE SET row_id = excluded.row_id,
       column_id = excluded.column_id, file_name = excluded.file_name,
       name_key = excluded.name_key, uri = excluded.uri,
       removed_at = excluded.removed_at`,
    [table.id],
    photos.map(photo => ({
      ...photo,
      nameKey: toComparisonKey(photo.fileName),
    })),
  );

export const createReader = database => ({
  /** Every photo of `table`, removed ones included. */
  listPhotoFiles: table =>
    database.query(
      `SELECT file_name AS fileName, uri, size_bytes AS sizeBytes,
         removed_at AS removedAt
       FROM photos WHERE table_key = ${TABLE_KEY} ORDER BY photo_key`,
      [table.id],
    ),

  /**
   * The attached photos under `path` that follow the photo `after`, in file
   * order. `groupValue` is the row's value in `groupColumn`, or '' without one.
   */
  loadPhotoPage: (table, { path, groupColumn, after, limit }) =>
    database.query(
      `SELECT p.id, ? AS tableId, p.row_id AS rowId, p.column_id AS columnId,
         p.file_name AS fileName, p.uri, p.source, p.taken_at AS takenAt,
         p.width_px AS widthPx, p.height_px AS heightPx,
         r.position AS rowOrder, r.review_status AS reviewStatus,
         coalesce(r.cells ->> ?, '') AS groupValue
       FROM ${ATTACHED_PHOTOS_UNDER_NODE}
         AND (r.position, r.id, p.file_name) > (?, ?, ?)
       ORDER BY r.position, r.id, p.file_name LIMIT ?`,
      [
        table.id,
        groupColumn ? `$[${groupColumn.slot}]` : null,
        table.id,
        ...getPathRange(path),
        after?.rowOrder ?? -1,
        after?.rowId ?? '',
        after?.fileName ?? '',
        limit,
      ],
    ),

  countReportPhotos: async reportId => {
    const [{ photoCount }] = await database.query(
      `SELECT count(*) AS photoCount FROM photos
       WHERE table_key IN ${TABLE_KEYS_OF_REPORT} AND removed_at IS NULL`,
      [reportId],
    );
    return photoCount;
  },

  /** The names of the report's photos, removed or not, that start with `prefix`. */
  loadStoredPhotoNames: async (reportId, prefix) => {
    const prefixKey = toComparisonKey(prefix);
    const [{ names }] = await database.query(
      `SELECT json_group_array(file_name) AS names FROM photos
       WHERE table_key IN ${TABLE_KEYS_OF_REPORT} AND name_key BETWEEN ? AND ?`,
      [reportId, prefixKey, prefixKey + MAX_CODE_POINT],
    );
    return JSON.parse(names);
  },

  /**
   * The names in the photo cells of the rows, deleted or not, that contain
   * `text` and list a name without an attached photo.
   */
  loadListedPhotoNames: async (table, text) => {
    const columns = getPhotoColumns(table);
    if (columns.length === 0) {
      return [];
    }
    const records = await database.query(
      `SELECT r.cells FROM row_search s
       CROSS JOIN table_rows r ON r.table_key = s.table_key AND r.id = s.row_id
       WHERE s.table_key = ${TABLE_KEY} AND instr(s.folded_text, ?) > 0
         AND s.position IN (
           SELECT position FROM table_rows INDEXED BY rows_by_path
           WHERE table_key = ${TABLE_KEY} AND unattached_name_count > 0)`,
      [table.id, foldForSearch(text), table.id],
    );
    return records.flatMap(record => {
      const row = { values: JSON.parse(record.cells) };
      return columns.flatMap(column =>
        splitPhotoNames(column, getCellValue(row, column)),
      );
    });
  },

  loadPhotoUrisRemovedBefore: async timestamp => {
    const records = await database.query(
      'SELECT uri FROM photos WHERE removed_at < ?',
      [timestamp],
    );
    return records.map(record => record.uri);
  },
});

export const createWriter = batch => ({
  /** Permanently deletes the records and files of the photos at `uris`. */
  deletePhotos: async uris => {
    uris.forEach(uri => batch.deletePath(uri));
    await batch.addBulkStatement(
      'DELETE FROM photos WHERE uri IN (SELECT value FROM json_each(?))',
      [],
      uris,
    );
  },
});
