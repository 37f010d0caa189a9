import { getCountedColumns } from '../../Core/Columns';
import { getPathRange } from '../../Core/Hierarchy';
import { ROW_COLUMNS, toRow } from './RowRecords';
import { buildRowFilter, getPageSize } from './RowStore';
import { ATTACHED_PHOTOS_UNDER_NODE, IS_UNDER_NODE } from './SqlFragments';

/** Binds the number of counted columns. */
const MISSING_COUNT = '? - filled_count - rejected_count';

const CONDITION_BUILDERS_BY_KIND = {
  redo: () => ({ sql: "review_status = 'redo'", params: [] }),
  missing: table => ({
    sql: `${MISSING_COUNT} > 0`,
    params: [getCountedColumns(table).length],
  }),
  invalid: () => ({ sql: 'invalid_count > 0', params: [] }),
  outOfRange: () => ({ sql: 'out_of_range_count > 0', params: [] }),
  missingPhoto: (_table, { lostPhotos }) => ({
    sql: 'unattached_name_count > 0 OR id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(lostPhotos.map(photo => photo.rowId))],
  }),
};

export const createReader = database => ({
  /** The count of each problem kind under `path`, without the lost photos. */
  countIndexedProblems: async (table, path) => {
    const [counts] = await database.query(
      `SELECT count(*) FILTER (WHERE review_status = 'redo') AS redo,
         total(${MISSING_COUNT}) AS missing, total(invalid_count) AS invalid,
         total(out_of_range_count) AS outOfRange,
         total(unattached_name_count) AS missingPhoto
       FROM live_rows WHERE ${IS_UNDER_NODE}`,
      [getCountedColumns(table).length, table.id, ...getPathRange(path)],
    );
    return counts;
  },

  /** The attached photos under `path` whose name is not among `fileNameKeys`. */
  loadLostPhotos: (table, { path, fileNameKeys }) =>
    database.query(
      `SELECT p.id, p.row_id AS rowId FROM ${ATTACHED_PHOTOS_UNDER_NODE}
         AND p.name_key NOT IN (SELECT value FROM json_each(?))`,
      [table.id, ...getPathRange(path), JSON.stringify(fileNameKeys)],
    ),

  /**
   * One page of `{ id, order, value }`: the cell of `options.column` in each row
   * that has any value out of range. `options.after` takes one as its cursor.
   */
  loadOutOfRangeRowCells: (table, options) => {
    const filter = buildRowFilter(table, options);
    return database.query(
      `SELECT id, position AS "order", coalesce(cells ->> ?, '') AS value
       FROM ${filter.sql} AND out_of_range_count > 0
       ORDER BY position, id LIMIT ?`,
      [`$[${options.column.slot}]`, ...filter.params, options.limit],
    );
  },

  /** As `loadRows`, for the rows that have a problem of `options.kind`. */
  loadProblemRows: async (table, options) => {
    const filter = buildRowFilter(table, options);
    const condition = CONDITION_BUILDERS_BY_KIND[options.kind](table, options);
    const records = await database.query(
      `SELECT ${ROW_COLUMNS} FROM table_rows r WHERE row_key IN (
         SELECT row_key FROM ${filter.sql} AND (${condition.sql})
         ORDER BY position, id LIMIT ?)
       ORDER BY position, id`,
      [
        ...filter.params,
        ...condition.params,
        Math.min(options.limit, getPageSize(table)),
      ],
    );
    return records.map(toRow);
  },
});
