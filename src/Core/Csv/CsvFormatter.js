import Papa from 'papaparse';
import { isNumber } from '../Cells';
import { SLICE_LENGTH, splitIntoSlices } from '../Text';
import { GUARDABLE_START, guardValue } from './FormulaGuard';

const BOM = '\ufeff';
const LINE_ENDING = '\r\n';
// A reader detects the delimiter outside quotes, and skips an empty line. The
// header, and every line of a one-column file, must therefore show it no other
// candidate, and must not be empty.
const AMBIGUOUS_TEXT = /["\r\n,;\t]|^$/;

const quoteText = text => Papa.unparse([[text]], { quotes: true });

/**
 * Formats one CSV file, a page of rows at a time. Each of `columns` is
 * `{ name, slot, type, decimalMark }`. A `decimalMark` of null selects each
 * column's own.
 */
export const createCsvFormatter = (
  columns,
  { delimiter, decimalMark = null },
) => {
  const needsQuotes =
    columns.length === 1 ? AMBIGUOUS_TEXT : new RegExp(`["\r\n${delimiter}]`);
  let guardedCellCount = 0;

  const guardText = text => {
    const guardedText = guardValue(text);
    if (guardedText !== text) {
      guardedCellCount++;
    }
    return guardedText;
  };

  /** A value that `mayChange` does not match is written as it is. */
  const createFieldFormat = column => {
    const mark = decimalMark ?? column.decimalMark;
    const otherMark = mark === ',' ? '.' : ',';
    const pattern = `${GUARDABLE_START.source}|${needsQuotes.source}`;
    const formatNumber = value =>
      guardText(isNumber(value) ? value.replace(otherMark, mark) : value);
    const isNumeric = column.type === 'number';
    return {
      slot: column.slot,
      mayChange: new RegExp(isNumeric ? `${pattern}|[${otherMark}]` : pattern),
      toText: isNumeric ? formatNumber : guardText,
    };
  };
  const formats = columns.map(createFieldFormat);

  const quoteIfMatching = (text, pattern) =>
    pattern.test(text) ? quoteText(text) : text;
  const emptyField = quoteIfMatching('', needsQuotes);

  // The loop runs once for each cell on an interpreter, so it is indexed.
  const formatRow = values => {
    const fields = Array(formats.length).fill(emptyField);
    for (let index = 0; index < formats.length; index++) {
      const format = formats[index];
      const value = values[format.slot];
      if (value) {
        fields[index] = format.mayChange.test(value)
          ? quoteIfMatching(format.toText(value), needsQuotes)
          : value;
      }
    }
    return fields.join(delimiter) + LINE_ENDING;
  };

  function* formatRowInSlices(values) {
    for (const [index, { slot, toText }] of formats.entries()) {
      const text = toText(values[slot] ?? '');
      const quote = needsQuotes.test(text) ? '"' : '';
      yield quote;
      for (const slice of splitIntoSlices(text)) {
        yield quote ? quoteText(slice).slice(1, -1) : slice;
      }
      yield quote + (index < formats.length - 1 ? delimiter : LINE_ENDING);
    }
  }

  return {
    formatHeader: () =>
      BOM +
      columns
        .map(({ name }) => quoteIfMatching(guardText(name), AMBIGUOUS_TEXT))
        .join(delimiter) +
      LINE_ENDING,

    /**
     * Yields the text of `valueLists`, each indexed by column slot, in parts that
     * are quick to format. A long row has several parts.
     */
    *formatRows(valueLists) {
      for (const values of valueLists) {
        if (values.join('').length > SLICE_LENGTH) {
          yield* formatRowInSlices(values);
        } else {
          yield formatRow(values);
        }
      }
    },

    getGuardedCellCount: () => guardedCellCount,
  };
};
