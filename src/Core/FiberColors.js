import { foldForSearch, toComparisonKey } from './Text';

const toColorNames = names => names.split(' ');

export const COLOR_SCHEMES = [
  {
    id: 'tia598',
    name: 'TIA-598',
    colorNames: toColorNames(
      'Blue Orange Green Brown Slate White Red Black Yellow Violet Rose Aqua',
    ),
  },
  {
    id: 'iec60304',
    name: 'DIN / IEC 60304',
    colorNames: toColorNames(
      'Red Green Blue Yellow White Grey Brown Violet Turquoise Black Orange Pink',
    ),
  },
  {
    id: 'orangeFrance',
    name: 'Orange (France)',
    colorNames: toColorNames(
      'Red Blue Green Yellow Violet White Orange Grey Brown Black Turquoise Pink',
    ),
  },
];

const HEX_BY_COLOR_KEY = new Map([
  ['aqua', '#2FD5E0'],
  ['black', '#000000'],
  ['blue', '#1560E0'],
  ['brown', '#84502A'],
  ['gray', '#8E9194'],
  ['green', '#14A03C'],
  ['grey', '#8E9194'],
  ['orange', '#FF8210'],
  ['pink', '#FF9CC4'],
  ['red', '#E01E26'],
  ['rose', '#FF9CC4'],
  ['slate', '#76869A'],
  ['turquoise', '#22CDBA'],
  ['violet', '#8A3CD6'],
  ['white', '#FFFFFF'],
  ['yellow', '#FFDD14'],
]);

// "Orange" in an Operator column and "Brown" in a Surname column are not colors.
const COLOR_COLUMN_NAME = /colou?r|couleur|farbe|kleur|tube|buffer|fib(er|re)/;

export const getColorHex = colorName =>
  HEX_BY_COLOR_KEY.get(toComparisonKey(colorName));

/** Undefined unless `value` names a fiber color in a column that holds colors. */
export const getCellColorHex = (column, value) =>
  COLOR_COLUMN_NAME.test(foldForSearch(column.name))
    ? getColorHex(value)
    : undefined;
