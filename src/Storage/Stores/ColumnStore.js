import { forEachPage } from '../../Core/Paging';
import {
  MAX_DISTINCT_VALUE_LENGTH,
  MAX_DISTINCT_VALUES,
} from '../../Core/Limits';
import { buildBlankTest } from './RowConditions';
import { parseCell } from './RowRecords';
import { buildRowFilter } from './RowStore';
import { createIndexBuilder } from './RowWriter';
import { TABLE_KEY } from './SqlFragments';

const VALUES_PER_PAGE = 500;

/**
 * Awaits `onPage(values)` for the non-empty values of `options.column`, in the
 * rows that `loadRows` gives for `options`.
 */
export const forEachColumnPage = async (database, table, options, onPage) => {
  const loadPage = after => {
    const filter = buildRowFilter(table, { ...options, after });
    return database.query(
      `SELECT position AS "order", id, cells -> ? AS cell
       FROM ${filter.sql} AND cell NOT IN ('""', 'null')
       ORDER BY position, id LIMIT ?`,
      [`$[${options.column.slot}]`, ...filter.params, VALUES_PER_PAGE],
    );
  };
  await forEachPage(loadPage, records =>
    onPage(records.map(record => parseCell(record.cell))),
  );
};

export const createReader = database => ({
  forEachColumnPage: (table, options, onPage) =>
    forEachColumnPage(database, table, options, onPage),

  /** The first distinct, short, non-empty values of `column`, in file order. */
  loadDistinctValues: async (table, column) => {
    const records = await database.query(
      `SELECT cells -> ? AS cell FROM live_rows
       WHERE table_key = ${TABLE_KEY} AND length(cell ->> '$') BETWEEN 1 AND ?
       GROUP BY cell ORDER BY min(position) LIMIT ?`,
      [
        `$[${column.slot}]`,
        table.id,
        MAX_DISTINCT_VALUE_LENGTH,
        MAX_DISTINCT_VALUES,
      ],
    );
    return records.map(record => parseCell(record.cell));
  },

  /** `{ valueCount, photoCount }` of `columns`, over the live rows. */
  countColumnContents: async (table, columns) => {
    const [counts] = await database.query(
      `SELECT
         (SELECT count(*) FROM live_rows, json_each(cells) cell
          WHERE table_key = ${TABLE_KEY} AND cell.key IN (SELECT value FROM json_each(?))
            AND NOT ${buildBlankTest('cell.value')}) AS valueCount,
         (SELECT count(*) FROM photos
          WHERE table_key = ${TABLE_KEY} AND removed_at IS NULL
            AND column_id IN (SELECT value FROM json_each(?))) AS photoCount`,
      [
        table.id,
        JSON.stringify(columns.map(column => column.slot)),
        table.id,
        JSON.stringify(columns.map(column => column.id)),
      ],
    );
    return counts;
  },
});

export const createWriter = batch => ({
  /** Rebuilds the path and counts of stored `rows` whose cells are unchanged. */
  saveRowIndexes: (table, rows) => {
    const buildIndex = createIndexBuilder(table);
    const items = rows.map(row => [row.id, ...buildIndex(row)]);
    // Without MATERIALIZED, SQLite scans the whole table for each page.
    return batch.addBulkStatement(
      `WITH items AS MATERIALIZED (
         SELECT value, (
           SELECT row_key FROM table_rows r
           WHERE table_key = ${TABLE_KEY} AND r.id = value ->> 0) AS item_key
         FROM json_each(?))
       UPDATE table_rows SET path = value ->> 1, filled_count = value ->> 2,
         invalid_count = value ->> 3, out_of_range_count = value ->> 4,
         rejected_count = value ->> 5, unattached_name_count = value ->> 6
       FROM items WHERE row_key = item_key`,
      [table.id],
      items,
    );
  },
});
