import Papa from 'papaparse';
import { isBlank } from '../Text';
import { unguardValue } from './FormulaGuard';

const unguardFields = fields => {
  for (let index = 0; index < fields.length; index++) {
    if (fields[index][0] === "'") {
      fields[index] = unguardValue(fields[index]);
    }
  }
};

/** Returns the fields of each record in `text`: valid records joined by LF. */
export const parseFields = (text, delimiter) => {
  // papaparse strips a U+FEFF that starts its input, and rejects spaces after
  // a quote that ends it. The enclosing line feeds prevent both.
  const { data } = Papa.parse(`\n${text}\n`, { delimiter, newline: '\n' });
  const fieldLists = data.slice(1, -1);
  if (text.includes("'")) {
    fieldLists.forEach(unguardFields);
  }
  return fieldLists;
};

/** The number of `fields` up to the last one that is not blank. */
export const getUsedWidth = fields => {
  let width = fields.length;
  while (width > 0 && isBlank(fields[width - 1])) {
    width--;
  }
  return width;
};
