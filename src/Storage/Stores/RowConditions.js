import { getCountedColumns } from '../../Core/Columns';
import { TABLE_KEY } from './SqlFragments';

// The characters that String.prototype.trim removes.
const WHITE_SPACE =
  ' \t\n\v\f\r\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u2028\u2029\u202f\u205f\u3000\ufeff';

/** The SQL form of `isBlank`, for the SQL `expression`. */
export const buildBlankTest = expression =>
  `(trim(${expression}, '${WHITE_SPACE}') = '')`;

export const buildBlankCellCondition = column => ({
  sql: buildBlankTest("coalesce(cells ->> ?, '')"),
  params: [`$[${column.slot}]`],
});

/** Matches each row whose `column` is unfilled, and rows with other invalid cells. */
const buildMissingCellCondition = (table, column) => {
  if (column.type === 'photo') {
    return {
      sql: `id NOT IN (
        SELECT row_id FROM photos
        WHERE table_key = ${TABLE_KEY} AND column_id = ? AND removed_at IS NULL)`,
      params: [table.id, column.id],
    };
  }
  const { sql, params } = buildBlankCellCondition(column);
  return { sql: `(invalid_count > 0 OR ${sql})`, params };
};

/**
 * Matches every row or, with `incompleteOnly`, those with an unfilled counted
 * cell. With `ignoresLockedCells`, a blank locked cell is not a match.
 * `missingColumn` instead narrows the rows to those that may lack that cell.
 */
export const buildCompletionCondition = (
  table,
  { incompleteOnly, ignoresLockedCells, missingColumn },
) => {
  if (missingColumn) {
    return buildMissingCellCondition(table, missingColumn);
  }
  if (!incompleteOnly) {
    return { sql: 'true', params: [] };
  }
  const countedColumns = getCountedColumns(table);
  const ignoredCells = countedColumns
    .filter(column => ignoresLockedCells && column.isLocked)
    .map(buildBlankCellCondition);
  const terms = ['filled_count', ...ignoredCells.map(({ sql }) => sql)];
  return {
    sql: `${terms.join(' + ')} < ?`,
    params: [
      ...ignoredCells.flatMap(({ params }) => params),
      countedColumns.length,
    ],
  };
};
