import { quoteValue } from './ActionDescriptions';
import { formatCount, formatRange } from './Format';

export const PROBLEM_LABELS = {
  redo: 'Rows sent back',
  missing: 'Missing fields',
  invalid: 'Invalid values',
  outOfRange: 'Out of range',
  missingPhoto: 'Missing photo files',
};

const EXPECTED_VALUES_BY_TYPE = {
  number: 'a number',
  date: 'a date',
  choice: 'one of the choices',
};

const DESCRIBERS_BY_KIND = {
  redo: ({ value }) => value,
  missing: ({ column }) => {
    const detail = column.type === 'photo' ? 'No photo' : 'Not filled in';
    return column.isLocked ? `${detail}, and the column is locked` : detail;
  },
  invalid: ({ column, value }) =>
    `${quoteValue(value)} is not ${EXPECTED_VALUES_BY_TYPE[column.type]}`,
  outOfRange: ({ column, value }) =>
    `${`${value.trim()} ${column.unit}`.trim()}, should be ${formatRange(column)}`,
  missingPhoto: ({ value }) => `${value} is not on this phone`,
};

/** What is wrong with the problem's cell, or its Redo note. */
export const describeProblem = problem =>
  DESCRIBERS_BY_KIND[problem.kind](problem);

/** "Still open: 3 fields to fill, 1 value out of range.", or '' for none. */
export const describeOpenProblems = ({
  countedCount,
  filledCount,
  invalidCount,
  outOfRangeCount,
}) => {
  const unfilledCount = countedCount - filledCount;
  const parts = [
    unfilledCount > 0 && `${formatCount(unfilledCount, 'field')} to fill`,
    invalidCount > 0 && formatCount(invalidCount, 'invalid value'),
    outOfRangeCount > 0 &&
      `${formatCount(outOfRangeCount, 'value')} out of range`,
  ].filter(Boolean);
  return parts.length === 0 ? '' : `Still open: ${parts.join(', ')}.`;
};
