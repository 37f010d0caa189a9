import { chooseSearchProbe } from '../../src/Core/SearchProbe';

test('the probe starts at the character that the sample has least of', () => {
  expect(chooseSearchProbe('cab-7x', ['cab-1 cab-2 x', 'cab-3 x'])).toBe('7x');
});

test('a suffix that every sampled row contains is not chosen', () => {
  expect(chooseSearchProbe('abz', ['aaaa bb z', 'aaaa bb z'])).toBe('bz');
});

test('a probe never starts with a decimal mark', () => {
  expect(chooseSearchProbe('0,25', ['0.00 2 5 5'])).toBe('25');
});
