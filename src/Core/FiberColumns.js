import { foldForSearch } from './Text';

const TUBE = /tube|buffer|bundel/;
const FIBER = /fib(er|re)|faser|strand|(^|[^a-z])(fo|core)([^a-z]|$)/;
const COLOR = /colou?r|couleur|farbe/;
// A name that is only the subject, with or without a word for "number".
const NUMBER_WORD = '(n|no|nr|num|number|numero)?';
const TUBE_NUMBER = new RegExp(
  `^${NUMBER_WORD}(tube|buffer|buffertube|bundel)${NUMBER_WORD}$`,
);
const FIBER_NUMBER = new RegExp(
  `^${NUMBER_WORD}(fiber|fibre|faser|strand|core)${NUMBER_WORD}$`,
);

const keepLetters = name => name.replace(/[^a-z]/g, '');

/** The values that each generated fiber has. `matchesName` takes a folded name. */
export const FIBER_ROLES = [
  {
    key: 'tube',
    name: 'Tube',
    matchesName: name => TUBE_NUMBER.test(keepLetters(name)),
  },
  {
    key: 'tubeColor',
    name: 'Tube colour',
    matchesName: name => COLOR.test(name) && TUBE.test(name),
  },
  {
    key: 'fiber',
    name: 'Fiber',
    matchesName: name => FIBER_NUMBER.test(keepLetters(name)),
  },
  {
    key: 'fiberColor',
    name: 'Fiber colour',
    matchesName: name =>
      COLOR.test(name) &&
      !TUBE.test(name) &&
      (FIBER.test(name) || name.replace(COLOR, '') === ''),
  },
];

const COLOR_ROLE_KEYS = { tube: 'tubeColor', fiber: 'fiberColor' };

/** The key of the role that the name of `column` suggests, if any. */
export const guessRoleKey = column =>
  FIBER_ROLES.find(role => role.matchesName(foldForSearch(column.name)))?.key;

/** For a tube or fiber number `column`, the column that holds its color, if any. */
export const findColorColumnOf = (table, column) => {
  const colorRoleKey = COLOR_ROLE_KEYS[guessRoleKey(column)];
  return (
    colorRoleKey &&
    table.columns.find(other => guessRoleKey(other) === colorRoleKey)
  );
};
