import { removeByteOrderMark } from './Decoding';

export const LINE_BREAKS = /\r\n?|\n/g;
const QUOTE = '"';

const countLineBreaks = text =>
  text.split(text.includes('\r') ? LINE_BREAKS : '\n').length - 1;

/**
 * Returns a memoized `indexOf` for non-decreasing start indexes. It returns
 * `text.length` when there is no further `character`.
 */
const createFinder = (text, character) => {
  let foundIndex = -1;
  return startIndex => {
    if (foundIndex < startIndex) {
      const index = text.indexOf(character, startIndex);
      foundIndex = index === -1 ? text.length : index;
    }
    return foundIndex;
  };
};

/**
 * Returns a function that finds the end of each consecutive record in `buffer`.
 * `openField`, if not null, is the `{ start, end }` of a quoted field's part
 * that is known to hold no closing quote.
 */
const createRecordScanner = (buffer, delimiter, openField) => {
  const findQuote = createFinder(buffer, QUOTE);
  const findLineFeed = createFinder(buffer, '\n');
  const findCarriageReturn = createFinder(buffer, '\r');
  const findLineEnd = index =>
    Math.min(findLineFeed(index), findCarriageReturn(index));

  return (start, isQuotingEnabled) => {
    let end = findLineEnd(start);
    let isMultiline = false;
    let errorKind = null;
    let index = isQuotingEnabled ? findQuote(start) : end;

    while (index < end) {
      const opensField = index === start || buffer[index - 1] === delimiter;
      if (opensField) {
        const fieldStart = index;
        if (fieldStart === openField?.start) {
          index = openField.end - 1;
        }
        do {
          index = buffer.indexOf(QUOTE, index + 1) + 1;
        } while (index > 0 && buffer[index] === QUOTE);
        if (index === 0) {
          return {
            end: buffer.length,
            errorKind: 'csvUnclosedQuote',
            fieldStart,
          };
        }
        if (index > end) {
          end = findLineEnd(index);
          isMultiline = true;
        }
        while (buffer[index] === ' ') {
          index++;
        }
        if (index < end && buffer[index] !== delimiter) {
          errorKind = 'csvTextAfterQuote';
        }
      }
      index = buffer[index + 1] === QUOTE ? index + 1 : findQuote(index + 1);
    }
    return { end, isMultiline, errorKind };
  };
};

/**
 * Splits chunks of bytes into records, which end at CR, LF or CRLF outside
 * quotes. These are ASCII in both encodings, so no character is ever cut.
 * Above `headerLine`, each physical line is one record.
 */
export const createRecordSplitter = ({
  delimiter,
  headerLine = 1,
  maxRecordBytes = Infinity,
}) => {
  let buffer = '';
  let position = 0;
  let nextLine = 1;
  let hasLastChunk = false;
  let scanRecord;
  let openField = null;
  const emptyLines = new RegExp(`[${delimiter}\r\n]*(\n|\r(?=[^\n]))`, 'y');

  // A spreadsheet can append a million lines that hold only delimiters.
  const skipEmptyLines = () => {
    emptyLines.lastIndex = position;
    const match = emptyLines.exec(buffer);
    if (match !== null) {
      position = emptyLines.lastIndex;
      nextLine += countLineBreaks(match[0]);
    }
    return match !== null;
  };

  return {
    appendChunk: (binary, isLastChunk) => {
      buffer = buffer.slice(position) + binary;
      if (nextLine === 1) {
        buffer = removeByteOrderMark(buffer);
      }
      position = 0;
      hasLastChunk = isLastChunk;
      scanRecord = createRecordScanner(buffer, delimiter, openField);
      openField = null;
    },

    /**
     * Returns `{ binary, line, errorKind }`, where `line` is the physical line
     * on which the record starts. A run of empty lines is one empty record.
     * After null, call `appendChunk` first.
     */
    readRecord: () => {
      if (position >= buffer.length) {
        return null;
      }
      const line = nextLine;
      if (skipEmptyLines()) {
        return { binary: '', line, errorKind: null };
      }
      const { end, isMultiline, errorKind, fieldStart } = scanRecord(
        position,
        line >= headerLine,
      );
      const isTooLong = end - position > maxRecordBytes;
      // The buffer's last byte may be the first half of a CRLF.
      if (end >= buffer.length - 1 && !hasLastChunk && !isTooLong) {
        if (errorKind === 'csvUnclosedQuote') {
          openField = { start: fieldStart - position, end: end - position };
        }
        return null;
      }
      const binary = buffer.slice(position, end);
      position = end + (buffer.startsWith('\r\n', end) ? 2 : 1);
      nextLine += isMultiline ? countLineBreaks(binary) + 1 : 1;
      return {
        binary,
        line,
        errorKind: isTooLong ? 'csvRecordTooLong' : errorKind,
      };
    },
  };
};
