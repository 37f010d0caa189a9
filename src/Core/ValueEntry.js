import moment from 'moment';
import { isDate, isNotApplicable, isNumber } from './Cells';

const DATE_FORMAT = 'YYYY-MM-DD';
const LEADING_MINUS = /^\s*[-\u2212]/;
const LEADING_PLUS = /^\s*\+?/;

/** Whether one more digit makes `text` a number, as after `-` or `1e`. */
export const isNumberPrefix = text => isNumber(`${text}0`);

export const toggleSign = (column, text) => {
  if (isNotApplicable(column, text)) {
    return '-';
  }
  return LEADING_MINUS.test(text)
    ? text.replace(LEADING_MINUS, '')
    : text.replace(LEADING_PLUS, '-');
};

/** The cell value for the local date parts of `date`. */
export const toDateValue = date => moment(date).format(DATE_FORMAT);

export const getTodayValue = () => toDateValue(new Date());

/** Local noon on the date in `value`, or today when `value` is not a date. */
export const toLocalDate = value =>
  moment(isDate(value) ? value.trim() : getTodayValue(), DATE_FORMAT)
    .hour(12)
    .toDate();
