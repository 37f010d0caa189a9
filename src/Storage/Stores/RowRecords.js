/** The select list that `toRow` reads, from a row source aliased `r`. */
export const ROW_COLUMNS = `
  r.id, r.position, r.cells, r.review_status,
  json_quote(r.review_note) AS review_note, r.is_deleted,
  r.is_gone_from_design, r.created_at, r.updated_at,
  (SELECT json_group_array(json_object(
     'id', p.id, 'rowId', p.row_id, 'columnId', p.column_id,
     'fileName', p.file_name, 'uri', p.uri, 'source', p.source,
     'takenAt', p.taken_at, 'widthPx', p.width_px, 'heightPx', p.height_px,
     'sizeBytes', p.size_bytes, 'crc32', p.crc32, 'removedAt', p.removed_at))
   FROM photos p INDEXED BY photos_by_row
   WHERE p.table_key = r.table_key AND p.row_id = r.id) AS photos`;

export const toRow = record => ({
  id: record.id,
  order: record.position,
  values: JSON.parse(record.cells),
  photos: JSON.parse(record.photos),
  review:
    record.review_status === null
      ? null
      : { status: record.review_status, note: JSON.parse(record.review_note) },
  isDeleted: record.is_deleted === 1,
  isGoneFromDesign: record.is_gone_from_design === 1,
  createdAt: record.created_at,
  updatedAt: record.updated_at,
});

/**
 * Parses the result of `cells -> slot`. Unlike the plain text that `->>` gives,
 * JSON is not truncated at a NUL by the driver.
 */
export const parseCell = json =>
  json === null ? '' : (JSON.parse(json) ?? '');
