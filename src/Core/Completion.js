import { sumBy } from './Sums';

/** The figures of a row, a node, a table or a report. */
export const EMPTY_TOTALS = {
  rowCount: 0,
  filledCount: 0,
  countedCount: 0,
  invalidCount: 0,
  outOfRangeCount: 0,
  approvedCount: 0,
  redoCount: 0,
};

const mapTotals = getCount =>
  Object.fromEntries(
    Object.keys(EMPTY_TOTALS).map(key => [key, getCount(key)]),
  );

export const sumTotals = totalsList =>
  mapTotals(key => sumBy(totalsList, totals => totals[key]));

export const subtractTotals = (minuend, subtrahend) =>
  mapTotals(key => minuend[key] - subtrahend[key]);

/** Rounds down, so that 100 means complete. */
export const getPercentage = ({ filledCount, countedCount }) =>
  countedCount === 0 ? 0 : Math.floor((filledCount * 100) / countedCount);

/** Returns 'complete', 'partial' or 'empty'. */
export const getCompletionStatus = ({ filledCount, countedCount }) => {
  if (filledCount === 0) {
    return 'empty';
  }
  return filledCount === countedCount ? 'complete' : 'partial';
};
