import { toStoredValue } from './Cells';
import { findColumn, getPhotoColumns } from './Columns';
import {
  applyFieldValues,
  EXISTS_FIELD,
  FLAG_SET,
  getFieldValue,
  isCellField,
  REVIEW_FIELD,
} from './Fields';
import { listCellPhotos, reconcilePhotos } from './Photos';

const isRowAddition = ({ field, newValue }) =>
  field === EXISTS_FIELD && newValue === FLAG_SET;

/** The field's column may have become a number since `value` was recorded. */
const toCurrentForm = (table, field, value) =>
  isCellField(field) ? toStoredValue(findColumn(table, field), value) : value;

const canRevertChange = (table, row, change) => {
  if (isCellField(change.field) && !findColumn(table, change.field)) {
    return false;
  }
  if (isRowAddition(change) && change.isRowChangedSince) {
    return false;
  }
  return (
    getFieldValue(table, row, change.field) ===
    toCurrentForm(table, change.field, change.newValue)
  );
};

/**
 * Returns the `{ row, valuesByField }` edit that reverts one action's `changes`
 * to `row`. A field that has changed since keeps its value, and the review is
 * then kept too, since the earlier one described other values.
 */
const createInverseEdit = (table, row, changes) => {
  const revertible = changes.filter(change =>
    canRevertChange(table, row, change),
  );
  const isPartial = revertible.length < changes.length;
  const entries = revertible
    .filter(change => !(isPartial && change.field === REVIEW_FIELD))
    .map(({ field, oldValue }) => [
      field,
      toCurrentForm(table, field, oldValue),
    ]);
  // Repeating the review keeps an approval, as the conversion itself did.
  if (changes.every(change => change.kind === 'converted')) {
    entries.push([REVIEW_FIELD, getFieldValue(table, row, REVIEW_FIELD)]);
  }
  return { row, valuesByField: Object.fromEntries(entries) };
};

/** `changes` holds all of one action's changes to `rows`. */
export const createInverseEdits = (table, rows, changes) => {
  const changesByRowId = new Map(rows.map(row => [row.id, []]));
  changes.forEach(change => changesByRowId.get(change.rowId).push(change));
  return rows.map(row =>
    createInverseEdit(table, row, changesByRowId.get(row.id)),
  );
};

const listNamesWithoutPhoto = (table, row) =>
  row.isDeleted
    ? []
    : getPhotoColumns(table)
        .flatMap(column => listCellPhotos(row, column))
        .filter(photo => photo.uri === null)
        .map(photo => photo.fileName);

/** The number of names that reverting `change` brings back without a photo. */
export const countUnrestorablePhotos = (table, row, change) => {
  const { valuesByField } = createInverseEdit(table, row, [change]);
  const revertedRow = reconcilePhotos(
    table,
    applyFieldValues(table, row, valuesByField).row,
  );
  const currentNames = listNamesWithoutPhoto(table, row);
  return listNamesWithoutPhoto(table, revertedRow).filter(
    name => !currentNames.includes(name),
  ).length;
};
