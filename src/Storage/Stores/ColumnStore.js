import { TABLE_KEY } from './SqlFragments';

const MAX_DISTINCT_VALUES = 1000;
const MAX_DISTINCT_VALUE_LENGTH = 120;
// Space, tab, LF, CR and no-break space.
const WHITE_SPACE = 'char(32, 9, 10, 13, 160)';

export const createReader = database => ({
  /** The first distinct, short, non-empty values of `column`, in file order. */
  loadDistinctValues: async (table, column) => {
    const records = await database.query(
      `SELECT cells ->> ? AS value FROM live_rows
       WHERE table_key = ${TABLE_KEY} AND length(value) BETWEEN 1 AND ?
       GROUP BY value ORDER BY min(position) LIMIT ?`,
      [
        `$[${column.slot}]`,
        table.id,
        MAX_DISTINCT_VALUE_LENGTH,
        MAX_DISTINCT_VALUES,
      ],
    );
    return records.map(record => record.value);
  },

  /** `{ valueCount, photoCount }` of `columns`, over the live rows. */
  countColumnContents: async (table, columns) => {
    const [counts] = await database.query(
      `SELECT
         (SELECT count(*) FROM live_rows, json_each(cells) cell
          WHERE table_key = ${TABLE_KEY} AND trim(cell.value, ${WHITE_SPACE}) <> ''
            AND cell.key IN (SELECT value FROM json_each(?))) AS valueCount,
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
