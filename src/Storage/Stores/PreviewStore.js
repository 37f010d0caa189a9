import { BULK_ITEMS } from './SqlFragments';

// A preview's lists can be as long as its tables, so they are stored until it
// is released. One record holds consecutive items of one row, and ends at the
// list index `last_index`. A conflict has a record of its own.

const PREVIEW_TABLES = ['preview_items', 'preview_rows', 'preview_matches'];

export const DELETE_PREVIEWS = PREVIEW_TABLES.map(sqlTable => ({
  sql: `DELETE FROM ${sqlTable}`,
}));

const IS_CONFLICT = "preview_id = ? AND list = 'conflict'";

// A merge can list every cell of a table, so items are stored without member names.
const encodeState = state =>
  state && [state.value, state.crew, state.createdAt];

const decodeState = encoded =>
  encoded && { value: encoded[0], crew: encoded[1], createdAt: encoded[2] };

const encodeRecord = ({ list, lastIndex, rowId, location, items }) => [
  list,
  lastIndex,
  rowId,
  items[0].field,
  [
    location,
    items.map(({ type, columnName, local, incoming }) => [
      type,
      columnName,
      encodeState(local),
      encodeState(incoming),
    ]),
  ],
];

const toItems = ({ list, lastIndex, details, choice }) => {
  const [location, items] = JSON.parse(details);
  const firstIndex = lastIndex - items.length + 1;
  return items.map(([type, columnName, local, incoming], index) => ({
    id: firstIndex + index,
    list,
    type,
    ...location,
    columnName,
    local: decodeState(local),
    incoming: decodeState(incoming),
    choice,
  }));
};

export const createReader = database => ({
  loadPreviewItems: async ({ previewId, list, offset, limit }) => {
    const records = await database.query(
      `SELECT list, last_index AS lastIndex, details, choice FROM preview_items
       WHERE preview_id = ? AND list = ? AND last_index >= ?
       ORDER BY last_index LIMIT ?`,
      [previewId, list, offset, limit],
    );
    const endIndex = offset + limit;
    return records
      .filter(
        (_, index) => index === 0 || records[index - 1].lastIndex < endIndex,
      )
      .flatMap(toItems)
      .filter(({ id }) => id >= offset && id < endIndex);
  },

  countUnresolvedConflicts: async previewId => {
    const [{ count }] = await database.query(
      `SELECT count(*) AS count FROM preview_items INDEXED BY preview_conflicts
       WHERE ${IS_CONFLICT} AND choice IS NULL`,
      [previewId],
    );
    return count;
  },

  /** Maps each of `rowIds` that has conflicts to a map of field to chosen side. */
  loadConflictChoices: async (previewId, table, rowIds) => {
    const records = await database.query(
      `SELECT row_id AS rowId, json_group_array(json_array(field, choice)) AS choices
       FROM preview_items INDEXED BY preview_conflicts
       WHERE ${IS_CONFLICT} AND table_id = ? AND row_id IN (SELECT value FROM json_each(?))
       GROUP BY row_id`,
      [previewId, table.id, JSON.stringify(rowIds)],
    );
    return new Map(
      records.map(({ rowId, choices }) => [
        rowId,
        new Map(JSON.parse(choices)),
      ]),
    );
  },
});

export const createWriter = batch => ({
  savePreviewItems: (previewId, table, records) =>
    batch.addBulkStatement(
      `INSERT INTO preview_items (preview_id, table_id, list, last_index, row_id,
         field, details)
       SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4
       FROM ${BULK_ITEMS}`,
      [previewId, table.id],
      records.map(encodeRecord),
    ),

  saveConflictChoice: ({ previewId, itemId, choice }) => {
    batch.addStatement(
      `UPDATE preview_items SET choice = ? WHERE ${IS_CONFLICT} AND last_index = ?`,
      [choice, previewId, itemId],
    );
  },

  saveAllConflictChoices: ({ previewId, choice, keepsEarlierChoices }) => {
    batch.addStatement(
      `UPDATE preview_items SET choice = ? WHERE ${IS_CONFLICT}
         AND ${keepsEarlierChoices ? 'choice IS NULL' : 'true'}`,
      [choice, previewId],
    );
  },

  deletePreview: previewId => {
    for (const sqlTable of PREVIEW_TABLES) {
      batch.addStatement(`DELETE FROM ${sqlTable} WHERE preview_id = ?`, [
        previewId,
      ]);
    }
  },
});
