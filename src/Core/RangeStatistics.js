import { isNumber, isOutOfRange, parseNumber } from './Cells';
import { getCellValue } from './Rows';

/** Returns an accumulator for the values of a number column with a range. */
export const createRangeStatistics = column => {
  let valueCount = 0;
  let failureCount = 0;
  let sum = 0;
  let lowest = Infinity;
  let highest = -Infinity;

  return {
    /** Takes a row's `values`. Ignores an empty, N/A or invalid cell. */
    addRow: values => {
      const value = getCellValue({ values }, column);
      if (!isNumber(value)) {
        return;
      }
      const number = parseNumber(value);
      valueCount++;
      failureCount += isOutOfRange(column, value) ? 1 : 0;
      sum += number;
      lowest = Math.min(lowest, number);
      highest = Math.max(highest, number);
    },

    /** `lowest`, `mean` and `highest` are absent when `valueCount` is 0. */
    getResult: () => ({
      column,
      valueCount,
      failureCount,
      ...(valueCount > 0 && { lowest, mean: sum / valueCount, highest }),
    }),
  };
};
