import { TABLE_KEY } from './SqlFragments';

// NOT MATERIALIZED lets each subquery seek in the index of a large node.
const SELECT_SIBLING_POSITION = `
  WITH siblings AS NOT MATERIALIZED (
    SELECT position, id FROM table_rows INDEXED BY rows_by_path
    WHERE table_key = ${TABLE_KEY} AND is_deleted = 0 AND path = ?
    UNION ALL
    SELECT r.position, r.id FROM json_each(?) ids
    CROSS JOIN live_rows r ON r.table_key = ${TABLE_KEY} AND r.id = ids.value
    WHERE r.path <> ?
  )
  SELECT
    (SELECT count(*) FROM siblings) AS siblingCount,
    (SELECT count(*) FROM siblings WHERE (position, id) < (?, ?)) AS rowIndex,
    (SELECT id FROM (
      SELECT position, id FROM siblings WHERE (position, id) < (?, ?)
      ORDER BY position DESC, id DESC LIMIT 1)) AS previousRowId,
    (SELECT id FROM (
      SELECT position, id FROM siblings WHERE (position, id) > (?, ?)
      ORDER BY position, id LIMIT 1)) AS nextRowId`;

export const createReader = database => ({
  /**
   * `{ rowIndex, siblingCount, previousRowId, nextRowId }` for `row` among the
   * live rows that are at the leaf `path` or in `rowIds`, in file order.
   */
  loadSiblingPosition: async (table, row, { path, rowIds }) => {
    const cursor = [row.order, row.id];
    const [position] = await database.query(SELECT_SIBLING_POSITION, [
      table.id,
      path,
      JSON.stringify(rowIds),
      table.id,
      path,
      ...cursor,
      ...cursor,
      ...cursor,
    ]);
    return position;
  },
});
