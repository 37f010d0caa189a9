import Papa from 'papaparse';
import { isNumber } from '../Cells';
import { FORMULA_START, guardValue } from './FormulaGuard';

const BOM = '\ufeff';
const LINE_ENDING = '\r\n';
const ALL_DELIMITERS = ',;\t';

/**
 * Formats one CSV file, a page of rows at a time. Each of `columns` is
 * `{ name, slot, type, decimalMark }`. A `decimalMark` of null selects each
 * column's own.
 */
export const createCsvFormatter = (
  columns,
  { delimiter, decimalMark = null },
) => {
  let guardedCellCount = 0;

  const quoteValue = value => Papa.unparse([[value]], { quotes: true });

  const createFieldFormatter = quotedDelimiters => {
    const needsQuotes = new RegExp(`["\r\n${quotedDelimiters}]`);
    const needsEscaping = new RegExp(
      `${FORMULA_START.source}|${needsQuotes.source}`,
    );
    return value => {
      if (!needsEscaping.test(value)) {
        return value;
      }
      const text = guardValue(value);
      if (text !== value) {
        guardedCellCount++;
      }
      return needsQuotes.test(text) ? quoteValue(text) : text;
    };
  };

  // A reader detects the delimiter outside quotes. The header, and every line
  // of a one-column file, must therefore show it no other candidate.
  const formatUnambiguousField = createFieldFormatter(ALL_DELIMITERS);
  const formatField =
    columns.length === 1
      ? formatUnambiguousField
      : createFieldFormatter(delimiter);

  const createNumberFormatter = mark => {
    const otherMark = mark === ',' ? '.' : ',';
    return value =>
      formatField(
        value.includes(otherMark) && isNumber(value)
          ? value.replace(otherMark, mark)
          : value,
      );
  };

  const slots = columns.map(column => column.slot);
  const formatters = columns.map(column =>
    column.type === 'number'
      ? createNumberFormatter(decimalMark ?? column.decimalMark)
      : formatField,
  );

  // The loop runs once for each cell on an interpreter, so it is indexed.
  const formatRow = values => {
    const fields = [];
    for (let index = 0; index < slots.length; index++) {
      const value = values[slots[index]];
      fields[index] = value ? formatters[index](value) : '';
    }
    // An empty line is not a record, so a lone empty field is quoted.
    return (fields.join(delimiter) || '""') + LINE_ENDING;
  };

  return {
    formatHeader: () =>
      BOM +
      columns.map(({ name }) => formatUnambiguousField(name)).join(delimiter) +
      LINE_ENDING,

    /** Each of `valueLists` is indexed by column slot. */
    formatRows: valueLists => valueLists.map(formatRow).join(''),

    getGuardedCellCount: () => guardedCellCount,
  };
};
