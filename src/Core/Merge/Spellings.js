import { isDate, isNumber, parseNumber, toStoredValue } from '../Cells';
import { convertDate, DATE_ORDERS } from '../DateConversion';
import { toComparisonKey } from '../Text';

// A spreadsheet respells whatever looks like a number or a date, in any column.
// A file column's `dateOrders` are the orders that the file's dates can have.

const PLAIN_NUMBER = /^([+\-\u2212]?)0*(\d*)([.,]\d*)?$/;
const TRAILING_ZEROS = /[.,]?0*$/;
const MAX_NUMBER_LENGTH = 40;
const FULL_YEAR = /\d{4}/;

// Excel's General format saves `485754431234` as `4.85754E+11`, and
// `51.1234567891` as `51.12345679`.
const MIN_SCIENTIFIC_NUMBER = 1e11;
const SCIENTIFIC_DIGIT_COUNT = 6;
const DECIMAL_DIGIT_COUNT = 10;

/** A number without its plus sign and outer zeros; any other `value` as it is. */
export const respellNumber = value => {
  const match =
    value.length <= MAX_NUMBER_LENGTH &&
    isNumber(value) &&
    PLAIN_NUMBER.exec(value.trim());
  if (!match) {
    return value;
  }
  const [, sign, integer, fraction = ''] = match;
  const minus = sign === '' || sign === '+' ? '' : '-';
  return minus + (integer || '0') + fraction.replace(TRAILING_ZEROS, '');
};

export const isSameNumber = (first, second) =>
  isNumber(first) &&
  respellNumber(first).replace(',', '.') ===
    respellNumber(second).replace(',', '.');

const normalizeWhitespace = text => text.trim().replace(/\r\n?/g, '\n');

/** Ignores what a screen cannot show: outer spaces and the kind of line break. */
export const isSameText = (first, second) =>
  normalizeWhitespace(first) === normalizeWhitespace(second);

const isRoundedNumber = (storedValue, fileValue) => {
  const number = parseNumber(storedValue);
  const fileNumber = parseNumber(fileValue);
  if (Math.abs(number) >= MIN_SCIENTIFIC_NUMBER) {
    return (
      /e/i.test(fileValue) &&
      fileNumber === Number(number.toPrecision(SCIENTIFIC_DIGIT_COUNT))
    );
  }
  const integerLength = String(Math.trunc(Math.abs(number))).length;
  const decimalCount = Math.max(0, DECIMAL_DIGIT_COUNT - integerLength);
  return (
    storedValue.length > DECIMAL_DIGIT_COUNT &&
    fileNumber !== number &&
    fileNumber === Number(number.toFixed(decimalCount))
  );
};

/** Outside a number column, a zero that the file adds is a deliberate change. */
const isRespelledNumber = (column, storedValue, fileValue) =>
  isNumber(storedValue) &&
  isNumber(fileValue) &&
  (isRoundedNumber(storedValue, fileValue) ||
    (isSameNumber(storedValue, fileValue) &&
      (column.type === 'number' || fileValue === respellNumber(fileValue))));

/** The distinct dates that `text` can mean. */
const listDateReadings = (text, dateOrders) => [
  ...new Set(dateOrders.map(order => convertDate(text, order)).filter(isDate)),
];

const isRespelledDate = (column, storedValue, fileValue) =>
  (column.type === 'date' || FULL_YEAR.test(fileValue)) &&
  DATE_ORDERS.some(
    order => convertDate(storedValue, order) === convertDate(fileValue, order),
  );

/** Whether `fileValue` is only `storedValue` as a spreadsheet saved it. */
export const isRespelling = (column, storedValue, fileValue) =>
  isSameText(storedValue, fileValue) ||
  isRespelledNumber(column, storedValue, fileValue) ||
  isRespelledDate(column, storedValue, fileValue) ||
  (column.type === 'choice' &&
    toComparisonKey(storedValue) === toComparisonKey(fileValue));

/**
 * The orders in which all of `texts` that are dates can be read, or null while
 * none of them settles it. ISO dates settle that the file has no order.
 */
export const findDateOrders = texts => {
  const requiredOrders = new Set(
    texts
      .map(text =>
        DATE_ORDERS.filter(order => isDate(convertDate(text, order))),
      )
      .filter(orders => orders.length === 1)
      .flat(),
  );
  if (requiredOrders.size > 0) {
    return [...requiredOrders];
  }
  return texts.some(isDate) ? DATE_ORDERS : null;
};

/**
 * The value of the file `column` in a record's `fields`. A date is converted
 * when it has one reading, and a node takes its spelling from `nodeSpellings`.
 */
export const readFileValue = (column, fields) => {
  const text = fields[column.sourceIndex] ?? '';
  if (column.type === 'date' && text !== '' && !isDate(text)) {
    const dates = listDateReadings(text, column.dateOrders ?? DATE_ORDERS);
    return dates.length === 1 ? dates[0] : text;
  }
  return column.nodeSpellings?.get(text) ?? toStoredValue(column, text);
};

/**
 * Adds a stored node's `value` to `nodeSpellings`, so that a new row in cabinet
 * `7` joins `007`. A spelling that several nodes share maps to itself.
 */
export const addNodeSpelling = (nodeSpellings, value) => {
  if (isNumber(value)) {
    const spelling = respellNumber(value);
    const isShared = (nodeSpellings.get(spelling) ?? value) !== value;
    nodeSpellings.set(spelling, isShared ? spelling : value);
  }
};

/** A file that has a node's stored spelling as its `text` was not respelled. */
export const removeNodeSpelling = (nodeSpellings, text) => {
  if (
    nodeSpellings.size > 0 &&
    nodeSpellings.get(respellNumber(text)) === text
  ) {
    nodeSpellings.delete(respellNumber(text));
  }
};
