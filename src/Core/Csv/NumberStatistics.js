import { isNumber } from '../Cells';
import { isBlank } from '../Text';

// A leading zero, or more digits than a spreadsheet keeps.
const CODE = /^\s*[+\-\u2212]?(0\d|\d{16})/;
const THOUSANDS_GROUP = /^\s*[+\-\u2212]?[1-9]\d{0,2}[.,]\d{3}\s*$/;

/** An accumulator for how one column's numbers are written. */
export const createNumberStatistics = () => ({
  invalidCount: 0,
  commaCount: 0,
  dotCount: 0,
  hasCode: false,
  hasCertainDecimalMark: false,
});

export const addNumberValue = (statistics, value) => {
  if (!isNumber(value)) {
    statistics.invalidCount += isBlank(value) ? 0 : 1;
    return;
  }
  statistics.hasCode ||= CODE.test(value);
  if (value.includes('.')) {
    statistics.dotCount++;
  } else if (value.includes(',')) {
    statistics.commaCount++;
  } else {
    return;
  }
  statistics.hasCertainDecimalMark ||= !THOUSANDS_GROUP.test(value);
};

export const getNumberStatistics = values => {
  const statistics = createNumberStatistics();
  values.forEach(value => addNumberValue(statistics, value));
  return statistics;
};

export const hasMixedMarks = ({ commaCount, dotCount }) =>
  commaCount > 0 && dotCount > 0;

/** Whether the values may be codes, or their marks may be thousands marks. */
export const hasAmbiguousNumbers = statistics =>
  statistics.hasCode ||
  (statistics.commaCount + statistics.dotCount > 0 &&
    !statistics.hasCertainDecimalMark);

/** The more frequent mark, or null when neither is. */
export const getDecimalMark = ({ commaCount, dotCount }) => {
  if (commaCount === dotCount) {
    return null;
  }
  return commaCount > dotCount ? ',' : '.';
};
