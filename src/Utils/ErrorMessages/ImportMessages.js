import { formatBytes, formatCount, formatInteger } from '../Format';

const DELIMITER_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab' };

export default {
  csvEmpty: () => ({
    title: 'The file is empty',
    message: 'It has no header and no rows. Choose another file.',
  }),
  csvHeaderMissing: ({ line }) => ({
    title: 'No header found',
    message: `The file is empty from line ${line} on. Choose an earlier header line.`,
  }),
  csvNotText: () => ({
    title: 'This file is not CSV text',
    message:
      'It may be a workbook, a PDF, a web page or Unicode text. Open it in a spreadsheet and save it as CSV UTF-8.',
  }),
  csvUnsupportedDelimiter: () => ({
    title: 'This delimiter isn’t supported',
    message:
      'Line 1 names a delimiter other than a comma, a semicolon or a tab. Open the file in a spreadsheet and save it as CSV UTF-8.',
  }),
  csvNotUtf8: ({ line }) => ({
    title: 'This file isn’t UTF-8',
    message: `Line ${line} has a character from another encoding. Read the file as Latin-1, or save it as CSV UTF-8.`,
  }),
  csvTooManyFields: ({ line, delimiter, fieldCount, columnCount }) => ({
    title: `Line ${line} has too many values`,
    message: `It has ${formatInteger(fieldCount)}, but the header has ${formatCount(columnCount, 'column')}. Check the delimiter and the header line. A value that holds a ${DELIMITER_NAMES[delimiter]} needs double quotes around it, with no space before them.`,
  }),
  csvUnclosedQuote: ({ line }) => ({
    title: `Line ${line} has a quote that is never closed`,
    message: 'Add the closing " in the file, or remove the opening one.',
  }),
  csvTextAfterQuote: ({ line }) => ({
    title: `Line ${line} has a misplaced quote`,
    message:
      'A value that starts with " must end with ", and a quote inside it is written twice. Check the delimiter, or correct the file.',
  }),
  csvRecordTooLong: ({ line, limit }) => ({
    title: `The row on line ${line} is too long`,
    message: `A row holds up to ${formatBytes(limit)}. Check that line for a quote that is never closed.`,
  }),
  csvTooManyColumns: ({ line, limit }) => ({
    title: 'Too many columns',
    message: `A table holds up to ${limit} columns, and line ${line} has more. Remove some from the file.`,
  }),
  csvTooManyRows: ({ limit }) => ({
    title: 'Too many rows',
    message: `A file can have up to ${formatInteger(limit)} rows. Split it into smaller files, and import them together.`,
  }),
  csvTooLarge: ({ limit }) => ({
    title: 'The file is too large',
    message: `A file can be up to ${formatBytes(limit)}. Split it into smaller files, and import them together.`,
  }),
};
