import { reconcilePhotos } from '../../Core/Photos';
import {
  buildSearchTexts,
  createPathBuilder,
  createRowCounter,
} from '../../Core/RowIndex';
import { savePhotoRecords } from './PhotoStore';
import { BULK_ITEMS, TABLE_KEY } from './SqlFragments';

const UPSERT_ROWS = `
  INSERT INTO table_rows (table_key, id, position, is_deleted,
    is_gone_from_design, review_status, review_note, path, filled_count,
    invalid_count, out_of_range_count, rejected_count, unattached_name_count,
    created_at, updated_at, cells)
  SELECT ${TABLE_KEY}, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8,
    value ->> 9, value ->> 10, value ->> 11, value ->> 12, value ->> 13,
    value -> 14
  FROM ${BULK_ITEMS} WHERE true
  ON CONFLICT (table_key, id) DO UPDATE SET is_deleted = excluded.is_deleted,
    is_gone_from_design = excluded.is_gone_from_design,
    review_status = excluded.review_status, review_note = excluded.review_note,
    path = excluded.path, filled_count = excluded.filled_count,
    invalid_count = excluded.invalid_count,
    out_of_range_count = excluded.out_of_range_count,
    rejected_count = excluded.rejected_count,
    unattached_name_count = excluded.unattached_name_count,
    updated_at = excluded.updated_at, cells = excluded.cells`;

const UPSERT_SEARCH_TEXTS = `
  INSERT OR REPLACE INTO row_search (table_key, position, row_id, folded_text)
  SELECT ${TABLE_KEY}, value ->> 0, value ->> 1, value ->> 2 FROM ${BULK_ITEMS}`;

/** Returns a function from a row to its path and counts, in schema order. */
export const createIndexBuilder = table => {
  const buildRowPath = createPathBuilder(table);
  const countRow = createRowCounter(table);
  return row => {
    const totals = countRow(row);
    return [
      buildRowPath(row),
      totals.filledCount,
      totals.invalidCount,
      totals.outOfRangeCount,
      totals.rejectedCount,
      totals.unattachedNameCount,
    ];
  };
};

const toRowItems = (table, rows) => {
  const buildIndex = createIndexBuilder(table);
  return rows.map(row => [
    row.id,
    row.order,
    row.isDeleted,
    row.isGoneFromDesign,
    row.review?.status ?? null,
    row.review?.note ?? null,
    ...buildIndex(row),
    row.createdAt,
    row.updatedAt,
    row.values,
  ]);
};

export const createWriter = (batch, { yieldToEventLoop }) => {
  const movePhotoFiles = (table, row) => {
    const reconciledRow = reconcilePhotos(table, row);
    reconciledRow.photos.forEach((photo, index) => {
      if (photo.uri !== row.photos[index].uri) {
        batch.moveFile(row.photos[index].uri, photo.uri);
      }
    });
    return reconciledRow;
  };

  return {
    /**
     * Inserts or updates one page of `rows`, with their index and photos. A
     * stored row's `order` must not change. Each photo's file moves from its
     * `uri` (a temporary path for a new photo) to where `reconcilePhotos` puts it.
     */
    saveRows: async (table, rows) => {
      const reconciledRows = rows.map(row => movePhotoFiles(table, row));
      await batch.addBulkStatement(
        UPSERT_ROWS,
        [table.id],
        toRowItems(table, reconciledRows),
      );
      const searchTexts = await buildSearchTexts(rows, yieldToEventLoop);
      await batch.addBulkStatement(
        UPSERT_SEARCH_TEXTS,
        [table.id],
        rows.map((row, index) => [row.order, row.id, searchTexts[index]]),
      );
      const photos = reconciledRows.flatMap(row => row.photos);
      await savePhotoRecords(batch, table, photos);
    },
  };
};
