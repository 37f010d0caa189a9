import { AppError } from './AppError';
import { findColumn } from './Columns';
import { EXISTS_FIELD, FLAG_SET, getFieldValue, isCellField } from './Fields';
import { getRowLocation } from './Labels';
import { splitPhotoNames } from './Photos';
import { getCellValue } from './Rows';

/** Returns `change` with its row's present location, and its column if any. */
export const createHistoryEntry = (table, row, change) => ({
  ...change,
  ...getRowLocation(table, row),
  column:
    findColumn(table, change.field) ??
    table.deletedColumns.find(column => column.id === change.field) ??
    null,
});

// An earlier review described other values, so it is not restorable.
const isRestorable = (field, value) =>
  isCellField(field) || (field === EXISTS_FIELD && value === FLAG_SET);

/** Returns the AppError that refuses any restore of `field` in `row`, or null. */
const findFieldError = (table, row, field) => {
  if (!isCellField(field)) {
    return null;
  }
  const column = findColumn(table, field);
  if (column === undefined) {
    return new AppError('restoreColumnDeleted');
  }
  if (column.isLocked) {
    return new AppError('columnLocked', { columnName: column.name });
  }
  return row.isDeleted ? new AppError('restoreRowDeleted') : null;
};

export const findRestoreError = (table, row, { field, value }) =>
  isRestorable(field, value)
    ? findFieldError(table, row, field)
    : new AppError('restoreUnsupported');

/**
 * Returns the `values` of `change` that a restore would bring back, and the
 * `error` that prevents it, or null.
 */
export const getRestoreOptions = (
  table,
  row,
  { field, oldValue, newValue },
) => {
  const error = findFieldError(table, row, field);
  const values = [...new Set([oldValue, newValue])].filter(
    value =>
      error === null &&
      isRestorable(field, value) &&
      value !== getFieldValue(table, row, field),
  );
  return { values, error };
};

/** The names in the photo cell `value` that the row's cell does not list now. */
export const listReturningPhotoNames = (row, column, value) => {
  const listedNames = splitPhotoNames(column, getCellValue(row, column));
  return splitPhotoNames(column, value).filter(
    name => !listedNames.includes(name),
  );
};
