import { isDate, toStoredValue } from './Cells';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
// Two-digit years from this one belong to the 1900s, as in POSIX strptime.
const CENTURY_PIVOT = 69;

// Spreadsheets append midnight to a plain date. Any other time is information
// that a conversion would discard, so such a value is not converted.
const MIDNIGHT_SUFFIX = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)?\sam)$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_FIRST_DATE = /^(\d{4})[\s./-]+(\d\d?)[\s./-]+(\d\d?)\.?$/;
const YEAR_LAST_DATE =
  /^(\d\d?|[a-z]{3,9})[\s./-]+(\d\d?|[a-z]{3,9})[\s,./-]+(\d{4}|\d\d)\.?$/;

/** Returns 1 to 12, or 0 when `text` does not start an English month name. */
const parseMonthName = text =>
  MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;

const expandYear = year =>
  year.length === 4 ? year : `${Number(year) < CENTURY_PIVOT ? 20 : 19}${year}`;

/** Returns `[year, month, day]`, or null when `text` has no known format. */
const parseDateParts = (text, dateOrder) => {
  const yearFirstMatch = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (yearFirstMatch !== null) {
    return yearFirstMatch.slice(1);
  }
  const yearLastMatch = YEAR_LAST_DATE.exec(text);
  if (yearLastMatch === null) {
    return null;
  }
  const [, first, second] = yearLastMatch;
  const year = expandYear(yearLastMatch[3]);
  if (first.length > 2) {
    return [year, parseMonthName(first), second];
  }
  if (second.length > 2) {
    return [year, parseMonthName(second), first];
  }
  return dateOrder === 'dayFirst'
    ? [year, second, first]
    : [year, first, second];
};

/**
 * Returns `value` as YYYY-MM-DD, or unchanged when it is not an existing date
 * in `dateOrder`.
 */
export const convertDate = (value, dateOrder) => {
  const text = value.trim().toLowerCase().replace(MIDNIGHT_SUFFIX, '');
  const date = parseDateParts(text, dateOrder)
    ?.map(part => String(part).padStart(2, '0'))
    .join('-');
  return date !== undefined && isDate(date) ? date : value;
};

/** The stored form of `value` in a draft column, which may have `dateOrder`. */
export const convertValue = (draftColumn, value) =>
  draftColumn.type === 'date' && draftColumn.dateOrder
    ? convertDate(value, draftColumn.dateOrder)
    : toStoredValue(draftColumn, value);

/** The `values` that are dates in another spelling, in either order. */
export const findConvertibleDates = values =>
  values.filter(
    value =>
      !isDate(value) &&
      DATE_ORDERS.some(order => convertDate(value, order) !== value),
  );

export const dependsOnDateOrder = value =>
  convertDate(value, 'dayFirst') !== convertDate(value, 'monthFirst');

/**
 * Returns `{ value, date, convertsAll }` for the result of
 * `findConvertibleDates`, or null when `dateOrder` converts none. `value` is
 * preferably one whose `date` depends on the order.
 */
export const previewDateOrder = (convertibleValues, dateOrder) => {
  const values = convertibleValues.filter(
    value => convertDate(value, dateOrder) !== value,
  );
  if (values.length === 0) {
    return null;
  }
  const value = values.find(dependsOnDateOrder) ?? values[0];
  return {
    value,
    date: convertDate(value, dateOrder),
    convertsAll: values.length === convertibleValues.length,
  };
};
