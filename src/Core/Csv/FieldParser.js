import Papa from 'papaparse';
import { isBlank } from '../Text';
import { unguardValue } from './FormulaGuard';

/** Removes the formula guard from the first `count` of `fields`, in place. */
export const unguardFields = (fields, count = fields.length) => {
  for (let index = 0; index < count; index++) {
    if (fields[index][0] === "'") {
      fields[index] = unguardValue(fields[index]);
    }
  }
};

/** As `parseFields`, but a field keeps its formula guard. */
export const parseGuardedFields = (text, delimiter) =>
  // papaparse strips a U+FEFF that starts its input, and rejects spaces after
  // a quote that ends it. The enclosing line feeds prevent both.
  Papa.parse(`\n${text}\n`, { delimiter, newline: '\n' }).data.slice(1, -1);

/** Returns the fields of each record in `text`: valid records joined by LF. */
export const parseFields = (text, delimiter) => {
  const fieldLists = parseGuardedFields(text, delimiter);
  if (text.includes("'")) {
    fieldLists.forEach(fields => unguardFields(fields));
  }
  return fieldLists;
};

/**
 * The number of `fields` up to the last one that is not blank. Those from index
 * `maxWidth` are known to be blank.
 */
export const getUsedWidth = (fields, maxWidth = fields.length) => {
  let width = maxWidth;
  while (width > 0 && isBlank(fields[width - 1])) {
    width--;
  }
  return width;
};
