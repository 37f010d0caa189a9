// A spreadsheet runs a cell that starts with one of these characters, unless an
// apostrophe precedes it.
const FORMULA_CHARACTERS = '-=+@\t\r';
const NUMBER_OR_DASHES = /^(-+|[+-](\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d+)?) *$/;

/** Matches every value that `guardValue` changes. */
export const GUARDABLE_START = new RegExp(`^[${FORMULA_CHARACTERS}']`);

// Unlike a pattern with `'*`, this does not backtrack through the apostrophes.
const hasFormulaStart = value => {
  const character = value[value[0] === "'" ? value.search(/[^']/) : 0];
  return character !== undefined && FORMULA_CHARACTERS.includes(character);
};

/** Prefixes an apostrophe to a `value` that a spreadsheet would run. */
export const guardValue = value =>
  hasFormulaStart(value) && !NUMBER_OR_DASHES.test(value) ? `'${value}` : value;

/** The inverse of `guardValue`. */
export const unguardValue = value =>
  value[0] === "'" && hasFormulaStart(value) ? value.slice(1) : value;
