import { getCountedColumns } from '../../Core/Columns';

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

/**
 * Matches every row or, with `incompleteOnly`, those with an unfilled counted
 * cell. With `ignoresLockedCells`, a blank locked cell is not a match.
 */
export const buildCompletionCondition = (
  table,
  { incompleteOnly, ignoresLockedCells },
) => {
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
