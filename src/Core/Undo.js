import { findColumn } from './Columns';
import {
  EXISTS_FIELD,
  FLAG_SET,
  getFieldValue,
  isCellField,
  REVIEW_FIELD,
} from './Fields';

const isRowAddition = ({ field, newValue }) =>
  field === EXISTS_FIELD && newValue === FLAG_SET;

const canRevertChange = (table, row, change) => {
  if (isCellField(change.field) && !findColumn(table, change.field)) {
    return false;
  }
  if (isRowAddition(change) && change.isRowChangedSince) {
    return false;
  }
  return getFieldValue(table, row, change.field) === change.newValue;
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
    .map(change => [change.field, change.oldValue]);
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
