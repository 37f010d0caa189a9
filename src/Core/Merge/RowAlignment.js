import { getFieldValue, ROW_FIELDS } from '../Fields';
import { getCellValue, setCellValue } from '../Rows';
import { convertCellValue } from './ColumnMerge';

// A `plan` is the result of `mergeColumns`. These functions run for each cell
// of a table on an interpreter, so they use indexed loops.

/** Returns the stored `row` under the merged columns; itself when unchanged. */
export const alignLocalRow = ({ mappings }, row) => {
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
export const alignIncomingRow = ({ mappings }, row) => {
  const values = [];
  for (let index = 0; index < mappings.length; index++) {
    const { incoming, merged } = mappings[index];
    if (incoming && merged) {
      while (values.length < merged.slot) {
        values.push('');
      }
      const value = getCellValue(row, incoming);
      values[merged.slot] = convertCellValue(value, incoming, merged);
    }
  }
  return { ...row, values };
};

/** `[field, value]` of `previousRow` for each field that differs in `row`. */
export const getReplacedValues = ({ table, mappings }, previousRow, row) => {
  const entries = [];
  for (let index = 0; index < mappings.length; index++) {
    const column = mappings[index].merged ?? mappings[index].local;
    if (
      column &&
      getCellValue(previousRow, column) !== getCellValue(row, column)
    ) {
      entries.push([column.id, getCellValue(previousRow, column)]);
    }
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
