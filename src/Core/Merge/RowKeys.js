import { toStoredValue } from '../Cells';
import { EXISTS_FIELD } from '../Fields';
import { getCellValue } from '../Rows';
import { sumBy } from '../Sums';
import { isBlank, toComparisonKey } from '../Text';

const MAX_CANDIDATE_COLUMNS = 12;

const isHierarchyColumn = column => column.hierarchyLevel !== null;

export const canBeKeyColumn = column => column.type !== 'photo';

/** Sorted by id, so that a row has the same key on every phone. */
export const selectKeyColumns = (columns, keyColumnIds) =>
  columns
    .filter(column => keyColumnIds.includes(column.id))
    .sort((first, second) => (first.id < second.id ? -1 : 1));

/** `getValue(column)` reads one cell of the row. */
export const buildKey = (keyColumns, getValue) =>
  JSON.stringify(
    keyColumns.map(column =>
      toComparisonKey(toStoredValue(column, getValue(column))),
    ),
  );

export const buildRowKey = (keyColumns, row) =>
  buildKey(keyColumns, column => getCellValue(row, column));

/** Rows without values of their own resemble each other only by their node. */
const hasKeyValues = (keyColumns, row) => {
  const ownColumns = keyColumns.filter(column => !isHierarchyColumn(column));
  return (ownColumns.length > 0 ? ownColumns : keyColumns).some(
    column => !isBlank(getCellValue(row, column)),
  );
};

/**
 * The records by which an added `row` can match another. Matched rows share
 * their history, so the id of an addition identifies them from then on.
 */
export const createMatchRecords = (keyColumns, row) => {
  const records = row.changes
    .filter(change => change.field === EXISTS_FIELD)
    .map(change => ({ rowId: row.id, key: change.id, isIdentity: true }));
  return records.length > 0 && !row.isDeleted && hasKeyValues(keyColumns, row)
    ? [...records, { rowId: row.id, key: buildRowKey(keyColumns, row) }]
    : records;
};

const countMatchedKeys = ([incomingKeys, storedKeys]) => {
  const incomingKeySet = new Set(incomingKeys);
  return storedKeys.filter(key => incomingKeySet.has(key)).length;
};

/**
 * Whether one more column separates stored rows, already unique, from their
 * incoming versions. Such a column holds readings, and would hide duplicates.
 */
const breaksMatches = (keyLists, extendedLists) => {
  const [, storedKeys] = keyLists;
  return (
    new Set(storedKeys).size === storedKeys.length &&
    countMatchedKeys(extendedLists) < countMatchedKeys(keyLists)
  );
};

/**
 * Suggests the hierarchy columns, and as many more of `columns` as distinguish
 * the rows within each of `samples`, which is `[incomingRows, storedRows]`.
 * Returns their ids.
 */
export const suggestKeyColumnIds = (columns, samples) => {
  const rows = samples.flat();
  const isMostlyFilled = column =>
    2 * rows.filter(row => !isBlank(getCellValue(row, column))).length >=
    rows.length;
  const extendKeys = (keyLists, column) =>
    keyLists.map((keys, sampleIndex) =>
      keys.map(
        (key, index) =>
          `${key}\n${getCellValue(samples[sampleIndex][index], column)}`,
      ),
    );
  const countDistinct = keyLists => sumBy(keyLists, keys => new Set(keys).size);

  const otherColumns = columns.filter(column => !isHierarchyColumn(column));
  const candidates = [
    ...otherColumns.filter(column => column.isLocked),
    ...otherColumns.filter(column => !column.isLocked),
  ].slice(0, MAX_CANDIDATE_COLUMNS);
  const keyColumns = columns.filter(isHierarchyColumn);
  let keyLists = keyColumns.reduce(
    extendKeys,
    samples.map(sample => sample.map(() => '')),
  );
  for (const column of candidates.filter(isMostlyFilled)) {
    const extendedLists = extendKeys(keyLists, column);
    if (
      keyColumns.length === 0 ||
      (countDistinct(extendedLists) > countDistinct(keyLists) &&
        !breaksMatches(keyLists, extendedLists))
    ) {
      keyColumns.push(column);
      keyLists = extendedLists;
    }
  }
  return keyColumns.map(column => column.id);
};
