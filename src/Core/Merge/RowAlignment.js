import { getFieldValue, ROW_FIELDS, serializeReview } from '../Fields';
import { assignSlot, getCellValue, setCellValue } from '../Rows';
import { convertCellValue } from './ColumnMerge';

// A `plan` is the result of `mergeColumns`. These functions run for each cell
// of a table on an interpreter, so they use indexed loops.

/** Returns the stored `row` under the merged columns; itself when unchanged. */
export const alignLocalRow = ({ mappings, isAligned }, row) => {
  if (isAligned) {
    return row;
  }
  let alignedRow = row;
  for (let index = 0; index < mappings.length; index++) {
    const { local, merged } = mappings[index];
    if (local && local.type !== merged?.type) {
      const value = getCellValue(row, local);
      const alignedValue = merged ? convertCellValue(value, local, merged) : '';
      if (alignedValue !== value) {
        alignedRow = setCellValue(alignedRow, local, alignedValue);
      }
    }
  }
  return alignedRow;
};

/** Returns a hand-over's `row` with its values in the merged columns' slots. */
export const alignIncomingRow = ({ mappings, isAligned }, row) => {
  if (isAligned) {
    return row;
  }
  const values = [];
  for (let index = 0; index < mappings.length; index++) {
    const { incoming, merged } = mappings[index];
    if (incoming && merged) {
      const value = getCellValue(row, incoming);
      assignSlot(values, merged, convertCellValue(value, incoming, merged));
    }
  }
  return { ...row, values };
};

export const hasSameRowFields = (first, second) =>
  first.isDeleted === second.isDeleted &&
  first.isGoneFromDesign === second.isGoneFromDesign &&
  serializeReview(first.review) === serializeReview(second.review);

const hasHistory = (row, columnId) =>
  row.changes.some(({ field }) => field === columnId);

/**
 * The mappings of the cells that must be compared in two aligned rows. An empty
 * incoming cell that neither side changed is a value that a template omitted.
 */
export const findAffectedMappings = (
  { mappings },
  { localRow, incomingRow, unseenChanges },
) => {
  const affectedIds = new Set();
  unseenChanges.forEach(change => affectedIds.add(change.field));
  incomingRow.photos.forEach(photo => affectedIds.add(photo.columnId));
  const localValues = localRow.values;
  const incomingValues = incomingRow.values;
  const affectedMappings = [];
  for (let index = 0; index < mappings.length; index++) {
    const { id, merged } = mappings[index];
    if (!merged) {
      continue;
    }
    const value = incomingValues[merged.slot] ?? '';
    const differs =
      value !== (localValues[merged.slot] ?? '') &&
      (value !== '' || hasHistory(incomingRow, id) || hasHistory(localRow, id));
    if (differs || affectedIds.has(id)) {
      affectedMappings.push(mappings[index]);
    }
  }
  return affectedMappings;
};

/** `[field, value]` of `previousRow` for each field that differs in `row`. */
export const getReplacedValues = ({ table, mappings }, previousRow, row) => {
  const entries = [];
  for (let index = 0; index < mappings.length; index++) {
    const column = mappings[index].merged ?? mappings[index].local;
    if (!column) {
      continue;
    }
    const value = previousRow.values[column.slot] ?? '';
    if (value !== (row.values[column.slot] ?? '')) {
      entries.push([column.id, value]);
    }
  }
  if (hasSameRowFields(previousRow, row)) {
    return entries;
  }
  for (let index = 0; index < ROW_FIELDS.length; index++) {
    const field = ROW_FIELDS[index];
    const value = getFieldValue(table, previousRow, field);
    if (value !== getFieldValue(table, row, field)) {
      entries.push([field, value]);
    }
  }
  return entries;
};
