import { toStoredValue } from '../Cells';
import { EXISTS_FIELD } from '../Fields';
import { getCellValue } from '../Rows';
import { isBlank, toComparisonKey } from '../Text';
import { getInitialValue } from './Histories';
import { respellNumber } from './Spellings';

/** In the order in which they are tried. See `buildAlternativeKeys`. */
export const ALTERNATIVE_KEY_KINDS = [
  'respelled',
  'original',
  'respelledOriginal',
];

export const isHierarchyColumn = column => column.hierarchyLevel !== null;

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

/** Whether `row`, with its `changes`, was ever added or deleted on a phone. */
export const isAddedRow = row =>
  row.changes.some(change => change.field === EXISTS_FIELD);

/**
 * The records by which `row` can match another. Matched rows share
 * their history, so the id of an addition identifies them from then on.
 */
export const createMatchRecords = (keyColumns, row) => {
  const records = row.changes
    .filter(change => change.field === EXISTS_FIELD)
    .map(change => ({ rowId: row.id, key: change.id, isIdentity: true }));
  return !row.isDeleted && hasKeyValues(keyColumns, row)
    ? [...records, { rowId: row.id, key: buildRowKey(keyColumns, row) }]
    : records;
};

/**
 * The other keys that a file can have for `row`, by kind: as a spreadsheet saves
 * it, and as it was before its `changes`, if they are loaded, moved or renamed it.
 */
export const buildAlternativeKeys = (keyColumns, row) => {
  const getValue = column => getCellValue(row, column);
  const getOriginalValue = column =>
    getInitialValue({
      value: '',
      changes: row.changes.filter(change => change.field === column.id),
    }) || getValue(column);
  const buildRespelledKey = readValue =>
    buildKey(keyColumns, column => respellNumber(readValue(column)));
  const canBeRespelled = column =>
    respellNumber(getValue(column)) !== getValue(column);
  return {
    respelled: keyColumns.some(canBeRespelled)
      ? buildRespelledKey(getValue)
      : null,
    original: row.changes ? buildKey(keyColumns, getOriginalValue) : null,
    respelledOriginal: row.changes ? buildRespelledKey(getOriginalValue) : null,
  };
};
