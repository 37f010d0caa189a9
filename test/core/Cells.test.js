import { getCellStatus, toStoredValue } from '../../src/Core/Cells';
import { createColumn } from '../../src/Core/Columns';

const getStatus = (definition, value, photos = []) =>
  getCellStatus(createColumn(definition), value, photos);

describe('a number cell', () => {
  test.each(['12,5', '-19.4', '\u221221', '+1.5e-3', ' 007 ', '.5'])(
    '%j is filled',
    value => expect(getStatus({ type: 'number' }, value)).toBe('filled'),
  );

  test.each(['abc', '-', '1,2,3', '1.250,5', '0x10', '1 2', 'Infinity'])(
    '%j is invalid',
    value => expect(getStatus({ type: 'number' }, value)).toBe('invalid'),
  );

  test.each([
    ['12,5', '12.5'],
    ['007', '007'],
    ['0.10', '0.10'],
    ['a,b', 'a,b'],
  ])('%j is stored as %j', (value, expected) =>
    expect(toStoredValue(createColumn({ type: 'number' }), value)).toBe(
      expected,
    ),
  );

  test.each([
    ['-27', 'filled'],
    ['-8', 'filled'],
    ['\u221227.1', 'outOfRange'],
    ['0', 'outOfRange'],
  ])('%j in the range -27 to -8 is %s', (value, expected) =>
    expect(
      getStatus({ type: 'number', rangeMin: -27, rangeMax: -8 }, value),
    ).toBe(expected),
  );
});

test.each([
  ['2028-02-29', 'filled'],
  ['2026-12-31', 'filled'],
  ['2026-02-30', 'invalid'],
  ['2026-04-31', 'invalid'],
  ['03/04/2026', 'invalid'],
])('the date %j is %s', (value, expected) =>
  expect(getStatus({ type: 'date' }, value)).toBe(expected),
);

test('a choice matches trimmed, in NFC and without case', () => {
  const column = { type: 'choice', choices: ['Terminé'] };
  expect(getStatus(column, ' TERMINE\u0301 ')).toBe('filled');
  expect(getStatus(column, 'Termine')).toBe('invalid');
});

test('white space is empty', () => {
  expect(getStatus({ type: 'text' }, ' \t\n')).toBe('empty');
});

test('a photo name without an attached photo is not filled', () => {
  expect(getStatus({ type: 'photo' }, 'a.jpg')).toBe('empty');
});

test.each(['number', 'date', 'choice', 'photo'])(
  'N/A fills a %s cell only where it is allowed',
  type => {
    expect(getStatus({ type, allowsNotApplicable: true }, 'N/A')).toBe(
      'filled',
    );
    expect(getStatus({ type }, 'N/A')).not.toBe('filled');
  },
);
