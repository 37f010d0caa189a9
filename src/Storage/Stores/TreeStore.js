import { getCountedColumns, getHierarchyColumns } from '../../Core/Columns';
import {
  getPathDepth,
  getPathRange,
  getRowPath,
  isLeafPath,
  PATH_SEPARATOR,
  ROOT_PATH,
} from '../../Core/Hierarchy';
import {
  buildBlankCellCondition,
  buildCompletionCondition,
} from './RowConditions';
import { parseCell } from './RowRecords';
import { IS_UNDER_NODE, TABLE_KEY } from './SqlFragments';

const SEPARATOR = `char(${PATH_SEPARATOR.charCodeAt(0)})`;
const NODE_ORDER = `segment = ${SEPARATOR}, firstPosition, segment`;
const NO_LIMIT = -1;

const ROW_TOTALS = `
  count(*) AS rowCount, total(filled_count) AS filledCount,
  total(invalid_count) AS invalidCount,
  total(out_of_range_count) AS outOfRangeCount,
  count(*) FILTER (WHERE review_status = 'approved') AS approvedCount,
  count(*) FILTER (WHERE review_status = 'redo') AS redoCount`;

const selectFirstSegment = column =>
  `substr(${column}, 1, instr(${column}, ${SEPARATOR}))`;

// Grouping by the whole path follows the index, so only distinct paths are sorted.
const SELECT_NODES = `
  WITH leaves AS (
    SELECT path, substr(path, length(?) + 1) AS suffix,
      min(position) AS position, ${ROW_TOTALS}
    FROM live_rows WHERE ${IS_UNDER_NODE} GROUP BY path
  ), segments AS (
    SELECT *, ${selectFirstSegment('suffix')} AS segment,
      substr(suffix, instr(suffix, ${SEPARATOR}) + 1) AS remainder
    FROM leaves
  ), nodes AS (
    SELECT segment, min(position) AS firstPosition, path AS firstPath,
      count(DISTINCT ${selectFirstSegment('remainder')}) AS childNodeCount,
      sum(rowCount) AS rowCount, sum(filledCount) AS filledCount,
      sum(invalidCount) AS invalidCount, sum(outOfRangeCount) AS outOfRangeCount,
      sum(approvedCount) AS approvedCount, sum(redoCount) AS redoCount
    FROM segments GROUP BY segment
    HAVING NOT ? OR sum(filledCount) < sum(rowCount) * ?
    ORDER BY ${NODE_ORDER} LIMIT ? OFFSET ?
  )
  SELECT *, (
    SELECT cells -> ? FROM live_rows
    WHERE table_key = ${TABLE_KEY} AND path = firstPath AND position = firstPosition
  ) AS firstValue
  FROM nodes ORDER BY ${NODE_ORDER}`;

const toTotals = (record, countedColumnCount) => ({
  rowCount: record.rowCount,
  filledCount: record.filledCount,
  countedCount: record.rowCount * countedColumnCount,
  invalidCount: record.invalidCount,
  outOfRangeCount: record.outOfRangeCount,
  approvedCount: record.approvedCount,
  redoCount: record.redoCount,
});

export const createReader = database => ({
  /** The totals of the rows under `path`. */
  loadTotals: async (table, path = ROOT_PATH) => {
    const [record] = await database.query(
      `SELECT ${ROW_TOTALS} FROM live_rows WHERE ${IS_UNDER_NODE}`,
      [table.id, ...getPathRange(path)],
    );
    return toTotals(record, getCountedColumns(table).length);
  },

  countBlankCells: async (table, { path, column }) => {
    const blankCell = buildBlankCellCondition(column);
    const [counts] = await database.query(
      `SELECT count(*) AS rowCount,
         count(*) FILTER (WHERE ${blankCell.sql}) AS blankCount
       FROM live_rows WHERE ${IS_UNDER_NODE}`,
      [...blankCell.params, table.id, ...getPathRange(path)],
    );
    return counts;
  },

  /** The number of rows in the nodes before `path` among those of `parentPath`. */
  countPrecedingRows: async (table, { parentPath, path }) => {
    const [{ precedingCount }] = await database.query(
      `WITH leaves AS (
         SELECT substr(path, length(?) + 1) AS suffix,
           min(position) AS position, count(*) AS rowCount
         FROM live_rows WHERE ${IS_UNDER_NODE} GROUP BY path
       ), nodes AS (
         SELECT ${selectFirstSegment('suffix')} AS segment,
           min(position) AS firstPosition, sum(rowCount) AS rowCount
         FROM leaves GROUP BY segment
       ), offsets AS (
         SELECT segment,
           sum(rowCount) OVER (ORDER BY ${NODE_ORDER}) - rowCount AS precedingCount
         FROM nodes
       )
       SELECT precedingCount FROM offsets WHERE segment = ?`,
      [
        parentPath,
        table.id,
        ...getPathRange(parentPath),
        path.slice(parentPath.length),
      ],
    );
    return precedingCount;
  },

  /** For each of `paths`, the value of `column` if its rows agree, or ''. */
  loadSharedValues: async (table, { paths, column }) => {
    const records = await database.query(
      `SELECT (
         SELECT iif(count(DISTINCT lower(cell)) = 1, min(cell), '') FROM (
           SELECT nullif(trim(cells ->> ?), '') AS cell FROM live_rows r
           WHERE table_key = ${TABLE_KEY}
             AND r.path >= ranges.value ->> 0 AND r.path < ranges.value ->> 1)
       ) AS sharedValue
       FROM json_each(?) ranges ORDER BY ranges.key`,
      [`$[${column.slot}]`, table.id, JSON.stringify(paths.map(getPathRange))],
    );
    return records.map(record => record.sharedValue);
  },

  /**
   * The last path segment of each child node of `options.path`, in the order of
   * `loadNodes`. The node of the row `options.cursor` is always included.
   */
  loadChildSegments: async (table, options) => {
    const { path, cursor } = options;
    const completion = buildCompletionCondition(table, options);
    const [{ segments }] = await database.query(
      `WITH leaves AS (
         SELECT path, min(position) AS position, max(${completion.sql}) AS isMatch
         FROM live_rows WHERE ${IS_UNDER_NODE} GROUP BY path
         UNION ALL SELECT ?, ?, true
       ), nodes AS (
         SELECT ${selectFirstSegment('suffix')} AS segment,
           min(position) AS firstPosition
         FROM (SELECT *, substr(path, length(?) + 1) AS suffix FROM leaves)
         WHERE path IS NOT NULL GROUP BY segment HAVING max(isMatch)
       )
       SELECT json_group_array(segment ORDER BY ${NODE_ORDER}) AS segments
       FROM nodes`,
      [
        ...completion.params,
        table.id,
        ...getPathRange(path),
        cursor ? getRowPath(table, cursor) : null,
        cursor?.order ?? null,
        path,
      ],
    );
    return JSON.parse(segments);
  },

  /**
   * The child nodes of `path` as `{ path, value, childCount, totals }`, in file
   * order with the blank node last. Empty when `path` is a leaf.
   */
  loadNodes: async (
    table,
    { path = ROOT_PATH, incompleteOnly, offset = 0, limit = NO_LIMIT } = {},
  ) => {
    if (isLeafPath(table, path)) {
      return [];
    }
    const hierarchyColumns = getHierarchyColumns(table);
    const depth = getPathDepth(path);
    const hasChildRows = depth === hierarchyColumns.length - 1;
    const countedColumnCount = getCountedColumns(table).length;
    const records = await database.query(SELECT_NODES, [
      path,
      table.id,
      ...getPathRange(path),
      incompleteOnly ? 1 : 0,
      countedColumnCount,
      limit,
      offset,
      `$[${hierarchyColumns[depth].slot}]`,
      table.id,
    ]);
    return records.map(record => ({
      path: path + record.segment,
      value: parseCell(record.firstValue).trim(),
      childCount: hasChildRows ? record.rowCount : record.childNodeCount,
      totals: toTotals(record, countedColumnCount),
    }));
  },
});
