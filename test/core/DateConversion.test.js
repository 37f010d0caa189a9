import {
  convertDate,
  convertValue,
  findConvertibleDates,
  previewDateOrder,
} from '../../src/Core/DateConversion';

test.each([
  ['03/04/2026', '2026-04-03', '2026-03-04'],
  ['3.4.26', '2026-04-03', '2026-03-04'],
  [' 3-4-99 ', '1999-04-03', '1999-03-04'],
  ['3. 4. 2026.', '2026-04-03', '2026-03-04'],
  ['03/04/2026 00:00:00', '2026-04-03', '2026-03-04'],
  ['3/4/2026 12:00:00 AM', '2026-04-03', '2026-03-04'],
  ['25/04/2026', '2026-04-25', '25/04/2026'],
])('%j is %j day first and %j month first', (value, dayFirst, monthFirst) => {
  expect(convertDate(value, 'dayFirst')).toBe(dayFirst);
  expect(convertDate(value, 'monthFirst')).toBe(monthFirst);
});

test.each([
  '2026-09-03',
  '2026/9/3',
  '20260903',
  '2026-09-03T00:00:00Z',
  '3 Sep 2026',
  '03-SEP-26',
  'September 3, 2026',
  'Sept. 3, 2026',
])('%j does not depend on the order', value => {
  expect(convertDate(value, 'dayFirst')).toBe('2026-09-03');
  expect(convertDate(value, 'monthFirst')).toBe('2026-09-03');
});

test.each([
  ['a date that does not exist', '30/02/2026'],
  ['a date with a time of day', '03/04/2026 14:30'],
  ['a date at ten o’clock', '03/04/2026 10:00'],
  ['an unknown month', '3 Foo 2026'],
  ['text', 'next week'],
  ['an empty value', ''],
])('keeps %s as it is', (description, value) => {
  expect(convertDate(value, 'dayFirst')).toBe(value);
});

test.each([
  [{ type: 'date', dateOrder: 'dayFirst' }, '3/4/2026', '2026-04-03'],
  [{ type: 'date' }, '3/4/2026', '3/4/2026'],
  [{ type: 'text', dateOrder: 'dayFirst' }, '3/4/2026', '3/4/2026'],
  [{ type: 'number' }, '0,10', '0.10'],
])('the draft %j stores %j as %j', (draft, value, expected) => {
  expect(convertValue(draft, value)).toBe(expected);
});

test('offers to convert only dates in other spellings', () => {
  expect(findConvertibleDates(['2026-04-03', 'soon', '4/25/26'])).toEqual([
    '4/25/26',
  ]);
});

test('the preview of an order tells when some dates do not fit it', () => {
  expect(previewDateOrder(['25/04/2026', '03/04/2026'], 'monthFirst')).toEqual({
    value: '03/04/2026',
    date: '2026-03-04',
    convertsAll: false,
  });
});
