// A spreadsheet runs a cell that starts with one of these characters, unless an
// apostrophe precedes it.
export const FORMULA_START = /^'*[=+\-@\t\r]/;
const GUARDED_START = /^'+[=+\-@\t\r]/;
const NUMBER_OR_DASHES = /^(-+|[+-](\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d+)?) *$/;

/** Prefixes an apostrophe to a `value` that a spreadsheet would run. */
export const guardValue = value =>
  FORMULA_START.test(value) && !NUMBER_OR_DASHES.test(value)
    ? `'${value}`
    : value;

/** The inverse of `guardValue`. */
export const unguardValue = value =>
  GUARDED_START.test(value) ? value.slice(1) : value;
