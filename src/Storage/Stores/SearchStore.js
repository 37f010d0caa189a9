import { getPathRange, ROOT_PATH } from '../../Core/Hierarchy';
import { chooseSearchProbe } from '../../Core/SearchProbe';
import { foldForSearch } from '../../Core/Text';
import { buildCompletionCondition } from './RowConditions';
import { ROW_COLUMNS, toRow } from './RowRecords';
import { TABLE_KEY } from './SqlFragments';

const SAMPLE_ROW_COUNT = 16;
const SAMPLE_TEXT_LENGTH = 1000;
const START_CURSOR = { order: -1, id: '' };

// Either decimal mark matches both, because numbers are stored with a dot.
const toGlobPattern = text =>
  `*${text.replace(/[*?[]/g, '[$&]').replace(/(\d)[.,]/g, '$1[.,]')}*`;

const buildJoinedFilter = (table, options, text) => {
  const completion = buildCompletionCondition(table, options);
  return {
    sql: `row_search s
      CROSS JOIN table_rows r ON r.table_key = s.table_key AND r.id = s.row_id
      WHERE ${text.sql} AND r.is_deleted = 0
        AND r.path >= ? AND r.path < ? AND ${completion.sql}`,
    params: [
      ...text.params,
      ...getPathRange(options.path ?? ROOT_PATH),
      ...completion.params,
    ],
  };
};

/** Reads the deleted rows once, where a join would read the row of each hit. */
const buildWholeTableFilter = (table, text) => ({
  sql: `row_search s WHERE ${text.sql} AND s.row_id NOT IN (
    SELECT id FROM table_rows INDEXED BY rows_by_path
    WHERE table_key = ${TABLE_KEY} AND is_deleted = 1)`,
  params: [...text.params, table.id],
});

export const createReader = database => {
  const loadSampleTexts = async table => {
    const records = await database.query(
      `SELECT substr(folded_text, 1, ?) AS text FROM row_search
       WHERE table_key = ${TABLE_KEY} LIMIT ?`,
      [SAMPLE_TEXT_LENGTH, table.id, SAMPLE_ROW_COUNT],
    );
    return records.map(record => record.text);
  };

  /** The condition on `row_search`, aliased `s`. */
  const buildTextCondition = async (table, options) => {
    const { after = START_CURSOR } = options;
    const query = foldForSearch(options.query.trim());
    const probe = chooseSearchProbe(query, await loadSampleTexts(table));
    const patterns = [...new Set([probe, query])].map(toGlobPattern);
    // The unary plus defers the cursor's test to the rows that match.
    return {
      sql: `s.table_key = ${TABLE_KEY} AND s.position >= ?
        ${'AND s.folded_text GLOB ? '.repeat(patterns.length)}
        AND (+s.position, s.row_id) > (?, ?)`,
      params: [table.id, after.order, ...patterns, after.order, after.id],
    };
  };

  return {
    /** One page of the rows under `path` that contain `query`, in file order. */
    searchRows: async (table, options) => {
      const text = await buildTextCondition(table, options);
      const filter = buildJoinedFilter(table, options, text);
      const records = await database.runScan(
        `SELECT ${ROW_COLUMNS} FROM ${filter.sql}
         ORDER BY s.position, s.row_id LIMIT ? OFFSET ?`,
        [...filter.params, options.limit, options.offset ?? 0],
      );
      return records.map(toRow);
    },

    countSearchHits: async (table, options) => {
      const { path = ROOT_PATH, incompleteOnly, missingColumn } = options;
      const text = await buildTextCondition(table, options);
      const filter =
        path !== ROOT_PATH || incompleteOnly || missingColumn
          ? buildJoinedFilter(table, options, text)
          : buildWholeTableFilter(table, text);
      const [{ count }] = await database.runScan(
        `SELECT count(*) AS count FROM ${filter.sql}`,
        filter.params,
      );
      return count;
    },
  };
};
