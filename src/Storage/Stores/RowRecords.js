/**
 * The select list that `toRow` reads, from a row source aliased `r`. It is one
 * JSON text, because the driver converts each result column on the JS thread.
 */
export const ROW_COLUMNS = `format('[%s,%s,%s]',
  json_array(r.id, r.position, r.review_status, r.review_note, r.is_deleted,
    r.is_gone_from_design, r.created_at, r.updated_at),
  r.cells,
  (SELECT json_group_array(json_object(
     'id', p.id, 'rowId', p.row_id, 'columnId', p.column_id,
     'fileName', p.file_name, 'uri', p.uri, 'source', p.source,
     'takenAt', p.taken_at, 'widthPx', p.width_px, 'heightPx', p.height_px,
     'sizeBytes', p.size_bytes, 'crc32', p.crc32, 'removedAt', p.removed_at))
   FROM photos p INDEXED BY photos_by_row
   WHERE p.table_key = r.table_key AND p.row_id = r.id)) AS rowJson`;

export const toRow = record => {
  const [fields, values, photos] = JSON.parse(record.rowJson);
  return {
    id: fields[0],
    order: fields[1],
    values,
    photos,
    review: fields[2] === null ? null : { status: fields[2], note: fields[3] },
    isDeleted: fields[4] === 1,
    isGoneFromDesign: fields[5] === 1,
    createdAt: fields[6],
    updatedAt: fields[7],
  };
};

/**
 * Parses the result of `cells -> slot`. Unlike the plain text that `->>` gives,
 * JSON is not truncated at a NUL by the driver.
 */
export const parseCell = json =>
  json === null ? '' : (JSON.parse(json) ?? '');
