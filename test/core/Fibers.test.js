import { getCellColorHex, getColorHex } from '../../src/Core/FiberColors';
import { guessRoleKey } from '../../src/Core/FiberColumns';
import { getColorNames, getFiber } from '../../src/Core/Fibers';

describe.each([
  [
    'tia598',
    'blue orange green brown slate white red black yellow violet rose aqua',
  ],
  [
    'iec60304',
    'red green blue yellow white grey brown violet turquoise black orange pink',
  ],
  [
    'orangeFrance',
    'red blue green yellow violet white orange grey brown black turquoise pink',
  ],
])('scheme %s', (schemeId, expected) => {
  test('has its colors in order', () => {
    expect(getColorNames({ schemeId }).join(' ').toLowerCase()).toBe(expected);
  });

  test('has a different swatch for each color', () => {
    const hexes = getColorNames({ schemeId }).map(getColorHex).filter(Boolean);
    expect(new Set(hexes).size).toBe(12);
  });
});

test('fiber colors restart in each tube, and numbers do not', () => {
  expect(getFiber({ fibersPerTube: 6, schemeId: 'orangeFrance' }, 6)).toEqual({
    tube: '2',
    tubeColor: 'Blue',
    fiber: '7',
    fiberColor: 'Red',
  });
});

test('colors repeat in a tube of more than twelve fibers', () => {
  expect(
    getFiber({ fibersPerTube: 24, schemeId: 'tia598' }, 13).fiberColor,
  ).toBe('Orange');
});

test.each([
  ['Tube', 'tube'],
  ['Buffer tube #', 'tube'],
  ['Couleur du tube', 'tubeColor'],
  ['N° fibre', 'fiber'],
  ['fiber_color', 'fiberColor'],
  ['Colour', 'fiberColor'],
  ['Fiber length', undefined],
  ['Cabinet colour', undefined],
])('the column %j suggests the role %j', (name, expected) => {
  expect(guessRoleKey({ name })).toBe(expected);
});

test('a color name outside a color column has no swatch', () => {
  expect(getCellColorHex({ name: 'Operator' }, 'Orange')).toBeUndefined();
});
