import { toSafeFileName } from '../../src/Core/FileNames';
import { findUniqueName } from '../../src/Core/Text';

test.each([
  ['North: 50% #2?', 'North- 50- -2-'],
  ['../up', '-up'],
  ['report. ', 'report'],
  ['CON', '_CON'],
  ['nul.txt', '_nul.txt'],
  ['...', 'Untitled'],
  ['Київ', 'Київ'],
])('%j gives the file name %j', (name, expected) =>
  expect(toSafeFileName(name)).toBe(expected),
);

test('a long name is truncated between characters', () => {
  expect(toSafeFileName('😀'.repeat(80))).toBe('😀'.repeat(40));
});

test('a taken name gets the first free suffix, ignoring case', () => {
  expect(findUniqueName('Port', ['port', 'PORT_2'])).toBe('Port_3');
});
