import { getCellValue } from '../Rows';
import { sumBy } from '../Sums';
import { isBlank } from '../Text';
import { isHierarchyColumn } from './RowKeys';

const MAX_CANDIDATE_COLUMNS = 12;

const isMostlyFilled = (column, rows) =>
  2 * rows.filter(row => !isBlank(getCellValue(row, column))).length >=
  rows.length;

const holdsResults = (column, rows) =>
  column.type === 'date' ||
  column.type === 'choice' ||
  (column.type === 'number' &&
    rows.some(row => getCellValue(row, column).includes('.')));

/** Locked columns first, and last those that hold results, which differ by phone. */
const rankCandidates = (columns, rows) => {
  const unlockedColumns = columns.filter(column => !column.isLocked);
  return [
    ...columns.filter(column => column.isLocked),
    ...unlockedColumns.filter(column => !holdsResults(column, rows)),
    ...unlockedColumns.filter(column => holdsResults(column, rows)),
  ];
};

/**
 * Suggests the hierarchy columns, and the fewest more of `columns` that
 * distinguish the rows within each of `samples`. Returns their ids.
 */
export const suggestKeyColumnIds = (columns, samples) => {
  const rows = samples.flat();
  const hierarchyColumns = columns.filter(isHierarchyColumn);
  const countDistinctKeys = ownColumns => {
    const slots = [...hierarchyColumns, ...ownColumns].map(({ slot }) => slot);
    const getKey = row => slots.map(slot => row.values[slot]).join('\n');
    return sumBy(samples, sample => new Set(sample.map(getKey)).size);
  };
  const candidates = rankCandidates(
    columns.filter(
      column => !isHierarchyColumn(column) && isMostlyFilled(column, rows),
    ),
    rows,
  ).slice(0, MAX_CANDIDATE_COLUMNS);

  const keyCount = countDistinctKeys(candidates);
  const neededColumns = candidates.reduceRight((keptColumns, candidate) => {
    const otherColumns = keptColumns.filter(column => column !== candidate);
    return countDistinctKeys(otherColumns) === keyCount
      ? otherColumns
      : keptColumns;
  }, candidates);
  const keyColumns = [...hierarchyColumns, ...neededColumns];
  return (keyColumns.length > 0 ? keyColumns : candidates.slice(0, 1)).map(
    column => column.id,
  );
};

/**
 * The key for an update. The `storedRows` decide where they can, so that a
 * duplicate among the `fileRows` is named, not hidden by one more column.
 */
export const suggestUpdateKeyIds = (
  sharedColumns,
  { storedRows, fileRows },
) => {
  const columns = sharedColumns.filter(
    column => isHierarchyColumn(column) || isMostlyFilled(column, fileRows),
  );
  const storedKeyIds = suggestKeyColumnIds(columns, [storedRows]);
  const isDecided =
    storedRows.length > 1 &&
    storedKeyIds.length > columns.filter(isHierarchyColumn).length;
  return isDecided
    ? storedKeyIds
    : suggestKeyColumnIds(
        columns.filter(
          column =>
            isHierarchyColumn(column) || !holdsResults(column, fileRows),
        ),
        [storedRows, fileRows],
      );
};
