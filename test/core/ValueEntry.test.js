import { createColumn } from '../../src/Core/Columns';
import {
  getTodayValue,
  isNumberPrefix,
  toDateValue,
  toggleSign,
  toLocalDate,
} from '../../src/Core/ValueEntry';

test.each([
  ['', '-'],
  ['-', ''],
  ['19,40', '-19,40'],
  ['-007', '007'],
  ['\u221219.4', '19.4'],
  ['+3', '-3'],
  ['1e-3', '-1e-3'],
  ['N/A', '-'],
])('the sign key turns %j into %j', (text, expected) => {
  const column = createColumn({ type: 'number', allowsNotApplicable: true });
  expect(toggleSign(column, text)).toBe(expected);
});

test.each(['-', '+', ',', '-.', '1e', '1e-'])('%j starts a number', text => {
  expect(isNumberPrefix(text)).toBe(true);
});

test.each(['abc', '--', '1.2.', '1 '])('%j does not start a number', text => {
  expect(isNumberPrefix(text)).toBe(false);
});

test('a date value becomes local noon on that date', () => {
  expect(toLocalDate('2027-03-28')).toEqual(new Date(2027, 2, 28, 12));
});

test('the picker starts on today for a value that is not a date', () => {
  expect(toDateValue(toLocalDate('2026-02-30'))).toBe(getTodayValue());
});
