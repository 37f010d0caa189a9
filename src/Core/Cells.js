import { isBlank, toComparisonKey } from './Text';

export const NOT_APPLICABLE = 'N/A';

// Without an end anchor, the pattern never backtracks through a long value.
const NUMBER_PREFIX =
  /[+\-\u2212]?(\d+([.,]\d*)?|[.,]\d+)(e[+\-\u2212]?\d+)?/iy;
const DATE = /^\s*(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\s*$/;

export const isNumber = value => {
  const text = value.trim();
  NUMBER_PREFIX.lastIndex = 0;
  return NUMBER_PREFIX.test(text) && NUMBER_PREFIX.lastIndex === text.length;
};

/** For range checks and statistics only: stored values stay strings. */
export const parseNumber = value =>
  Number(value.replace(',', '.').replace(/\u2212/g, '-'));

export const isDate = value => {
  const match = DATE.exec(value);
  if (match === null) {
    return false;
  }
  const day = Number(match[3]);
  return day <= 28 || day <= countDaysInMonth(match[1], match[2]);
};

const countDaysInMonth = (year, month) =>
  new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();

export const isNotApplicable = (column, value) =>
  column.allowsNotApplicable && value.trim().toUpperCase() === NOT_APPLICABLE;

/** Returns the entry of `column.choices` that `value` matches, if any. */
export const findChoice = (column, value) => {
  if (column.choices.includes(value)) {
    return value;
  }
  const key = toComparisonKey(value);
  return column.choices.find(choice => toComparisonKey(choice) === key);
};

/** A valid number is stored with a dot; every other value as it was typed. */
export const toStoredValue = (column, value) =>
  column.type === 'number' && value.includes(',') && isNumber(value)
    ? value.replace(',', '.')
    : value;

export const hasRange = column =>
  column.type === 'number' &&
  (column.rangeMin !== null || column.rangeMax !== null);

export const isOutOfRange = (column, value) => {
  const number = parseNumber(value);
  return (
    number < (column.rangeMin ?? -Infinity) ||
    number > (column.rangeMax ?? Infinity)
  );
};

const getNumberStatus = (column, value) => {
  if (!isNumber(value)) {
    return 'invalid';
  }
  return hasRange(column) && isOutOfRange(column, value)
    ? 'outOfRange'
    : 'filled';
};

export const getAttachedPhotos = (column, rowPhotos) =>
  rowPhotos.filter(
    photo => photo.columnId === column.id && photo.removedAt === null,
  );

/** Returns 'empty', 'invalid', 'filled' or 'outOfRange'. */
export const getCellStatus = (column, value, rowPhotos) => {
  if (isBlank(value)) {
    return 'empty';
  }
  if (column.type === 'text' || isNotApplicable(column, value)) {
    return 'filled';
  }
  switch (column.type) {
    case 'number':
      return getNumberStatus(column, value);
    case 'date':
      return isDate(value) ? 'filled' : 'invalid';
    case 'choice':
      return findChoice(column, value) === undefined ? 'invalid' : 'filled';
    default:
      return getAttachedPhotos(column, rowPhotos).length > 0
        ? 'filled'
        : 'empty';
  }
};

export const isFilledStatus = status =>
  status === 'filled' || status === 'outOfRange';
