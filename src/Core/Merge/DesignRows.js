import { EXISTS_FIELD, FLAG_SET, GONE_FROM_DESIGN_FIELD } from '../Fields';
import { assignSlot, getCellValue } from '../Rows';
import { isBlank } from '../Text';
import { groupChangesByField, INCOMING, removeUndonePairs } from './Histories';
import { ADDED_ROW_ITEM, createFieldItem } from './PreviewItems';
import { isRespelling, readFileValue } from './Spellings';

// An update is `{ row, valuesByField, declinedChanges, items }`: the edit that a
// revised design makes to a row, the values that the user declined, and the
// preview's items.

const AUTOMATIC_KINDS = ['design', 'converted'];

/** Returns `compareField({ field, column }, storedValue, fileValue)` for `row`. */
const createFieldComparer = row => {
  let changesByField = null;
  return ({ field, column }, storedValue, fileValue) => {
    changesByField ??= groupChangesByField(row.changes);
    return {
      field,
      column,
      local: { value: storedValue, changes: changesByField.get(field) ?? [] },
      incoming: { value: fileValue, changes: [] },
    };
  };
};

const compareFlag = (row, field, storedValue, fileValue) =>
  createFieldComparer(row)({ field }, storedValue, fileValue);

const isFieldWork = ({ local }) =>
  removeUndonePairs(local.changes).some(
    ({ kind }) => !AUTOMATIC_KINDS.includes(kind),
  );

const wasDeclined = ({ column, local, incoming }) =>
  local.changes.some(
    ({ kind, oldValue }) =>
      kind === 'kept' && isRespelling(column, oldValue, incoming.value),
  );

/** A file can name photos but not supply them, so it never replaces any. */
const holdsPhotos = (row, difference) =>
  row.photos.some(photo => photo.columnId === difference.field) ||
  (difference.column.type === 'photo' && isFieldWork(difference));

const findDifferences = (fileColumns, row, { fields, exportedFields }) => {
  const compareField = createFieldComparer(row);
  const differences = [];
  // The loop runs once for each cell on an interpreter, so it is indexed.
  for (let index = 0; index < fileColumns.length; index++) {
    const column = fileColumns[index];
    const storedValue = getCellValue(row, column);
    if (storedValue === fields[column.sourceIndex]) {
      continue;
    }
    const value = readFileValue(column, fields);
    const isUnchanged =
      value === storedValue ||
      isBlank(value) ||
      isRespelling(column, storedValue, value) ||
      (exportedFields !== null &&
        isRespelling(column, exportedFields[column.sourceIndex] ?? '', value));
    if (!isUnchanged) {
      differences.push(
        compareField({ field: column.id, column }, storedValue, value),
      );
    }
  }
  return differences.filter(
    difference => !wasDeclined(difference) && !holdsPhotos(row, difference),
  );
};

const createUpdate = (row, { accepted, declined = [], items }) => ({
  row,
  valuesByField: Object.fromEntries(
    accepted.map(({ field, incoming }) => [field, incoming.value]),
  ),
  declinedChanges: declined.map(({ field, local, incoming }) => ({
    rowId: row.id,
    field,
    oldValue: incoming.value,
    newValue: local.value,
  })),
  items,
});

const createItems = (list, differences) =>
  differences.map(difference => createFieldItem(list, difference));

/** A row that someone deleted returns only if the design changed it, by choice. */
const updateDeletedRow = (row, { accepted, declined, conflicts }, choices) => {
  const restoration = compareFlag(row, EXISTS_FIELD, '', FLAG_SET);
  const restoringChanges = { accepted: [restoration, ...accepted], declined };
  const wasAdditionUndone = !isFieldWork(restoration);
  if (wasAdditionUndone) {
    const items = [ADDED_ROW_ITEM, ...createItems('conflict', conflicts)];
    return createUpdate(row, { ...restoringChanges, items });
  }
  const differences = [...accepted, ...declined].filter(
    difference => !wasDeclined(difference),
  );
  const items =
    differences.length > 0
      ? createItems('conflict', [restoration, ...conflicts])
      : [];
  return choices?.get(EXISTS_FIELD) === INCOMING
    ? createUpdate(row, { ...restoringChanges, items })
    : createUpdate(row, { accepted: [], declined: differences, items });
};

/**
 * Updates `row` from the file's `record`, which is `{ fields, exportedFields }`.
 * `exportedFields` is the record as a hand-over wrote it, or null; a field that
 * still equals it is ignored. `choices` maps a conflicting field to a side.
 */
export const updateRow = (fileColumns, row, record, choices) => {
  const differences = findDifferences(fileColumns, row, record);
  if (differences.length === 0 && !row.isDeleted && !row.isGoneFromDesign) {
    return createUpdate(row, { accepted: [], items: [] });
  }
  const conflicts = differences.filter(isFieldWork);
  const changes = differences.filter(
    difference => !conflicts.includes(difference),
  );
  if (row.isGoneFromDesign && record.exportedFields === null) {
    changes.push(compareFlag(row, GONE_FROM_DESIGN_FIELD, FLAG_SET, ''));
  }
  const isChosen = ({ field }) => choices?.get(field) === INCOMING;
  const accepted = [...changes, ...conflicts.filter(isChosen)];
  const declined = conflicts.filter(conflict => !isChosen(conflict));
  if (row.isDeleted) {
    return updateDeletedRow(row, { accepted, declined, conflicts }, choices);
  }
  const items = [
    ...createItems('changed', changes),
    ...createItems('conflict', conflicts),
  ];
  return createUpdate(row, { accepted, declined, items });
};

/** The `values` of a row that has only the file's `fields`. */
export const toRowValues = (fileColumns, fields) => {
  const values = [];
  for (const column of fileColumns) {
    assignSlot(values, column, readFileValue(column, fields));
  }
  return values;
};

export const flagGoneRow = row => {
  const accepted = [compareFlag(row, GONE_FROM_DESIGN_FIELD, '', FLAG_SET)];
  return createUpdate(row, {
    accepted,
    items: createItems('changed', accepted),
  });
};
