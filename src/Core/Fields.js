import { findColumn, getHierarchyColumns } from './Columns';
import { createRow, getCellValue, setCellValue } from './Rows';
import { createTimestamp } from './Timestamps';

// A field is a part of a row that has a change history, read and written as a
// string. Its name is a column id or one of these constants.

/** FLAG_SET while the row exists; '' before it is added and once deleted. */
export const EXISTS_FIELD = '@exists';
/** '', or `approved:<note>`, or `redo:<note>`. */
export const REVIEW_FIELD = '@review';
/** FLAG_SET while the row is absent from the latest revised design. */
export const GONE_FROM_DESIGN_FIELD = '@goneFromDesign';
export const ROW_FIELDS = [EXISTS_FIELD, REVIEW_FIELD, GONE_FROM_DESIGN_FIELD];
export const FLAG_SET = 'yes';

export const isCellField = field => !field.startsWith('@');

export const serializeReview = review =>
  review === null ? '' : `${review.status}:${review.note}`;

export const parseReview = value => {
  if (value === '') {
    return null;
  }
  const separatorIndex = value.indexOf(':');
  return {
    status: value.slice(0, separatorIndex),
    note: value.slice(separatorIndex + 1),
  };
};

export const getFieldValue = (table, row, field) => {
  switch (field) {
    case EXISTS_FIELD:
      return row.isDeleted ? '' : FLAG_SET;
    case REVIEW_FIELD:
      return serializeReview(row.review);
    case GONE_FROM_DESIGN_FIELD:
      return row.isGoneFromDesign ? FLAG_SET : '';
    default:
      return getCellValue(row, findColumn(table, field));
  }
};

export const setFieldValue = (table, row, field, value) => {
  switch (field) {
    case EXISTS_FIELD:
      return { ...row, isDeleted: value !== FLAG_SET };
    case REVIEW_FIELD:
      return { ...row, review: parseReview(value) };
    case GONE_FROM_DESIGN_FIELD:
      return { ...row, isGoneFromDesign: value === FLAG_SET };
    default:
      return setCellValue(row, findColumn(table, field), value);
  }
};

/**
 * Applies `valuesByField` to `row`. Returns the new row, and a
 * `{ rowId, field, oldValue, newValue }` for each field that differs. A changed
 * cell clears the row's approval, unless `valuesByField` sets the review too.
 */
export const applyFieldValues = (table, row, valuesByField) => {
  let editedRow = row;
  const changes = [];
  const applyValue = (field, newValue) => {
    const oldValue = getFieldValue(table, editedRow, field);
    if (oldValue !== newValue) {
      editedRow = setFieldValue(table, editedRow, field, newValue);
      changes.push({ rowId: row.id, field, oldValue, newValue });
    }
  };

  Object.keys(valuesByField).forEach(field =>
    applyValue(field, valuesByField[field]),
  );
  const clearsApproval =
    row.review?.status === 'approved' &&
    !(REVIEW_FIELD in valuesByField) &&
    changes.some(change => isCellField(change.field));
  if (clearsApproval) {
    applyValue(REVIEW_FIELD, '');
  }
  return { row: editedRow, changes };
};

/**
 * Returns the `{ row, valuesByField }` edit that adds a row under the node that
 * `hierarchyValues` names. The row starts as deleted, so that its addition is a
 * change like any other.
 */
export const createRowAddition = (
  table,
  { id, order, hierarchyValues, values = [] },
) => {
  const row = getHierarchyColumns(table)
    .slice(0, hierarchyValues.length)
    .reduce(
      (prefilledRow, column, level) =>
        setCellValue(prefilledRow, column, hierarchyValues[level]),
      createRow({ id, order, values, createdAt: createTimestamp() }),
    );
  return {
    row: { ...row, isDeleted: true },
    valuesByField: { [EXISTS_FIELD]: FLAG_SET },
  };
};
