import { removeByteOrderMark } from './Decoding';

export const LINE_BREAKS = /\r\n?|\n/g;
const QUOTE = '"';
const MAX_CHARACTER_BYTES = 4;

/** Starts the first field of each fragment after a record's first. */
export const PLACEHOLDER = 'x';
// Each prefix returns a parser to the state in which the last fragment ended.
const PREFIXES_BY_END_STATE = {
  unquoted: PLACEHOLDER,
  quoted: `"${PLACEHOLDER}`,
  afterQuote: `"${PLACEHOLDER}"`,
  afterQuoteAndSpace: `"${PLACEHOLDER}" `,
};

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

/** Returns a function that finds the end of each consecutive record in `buffer`. */
const createRecordScanner = (buffer, delimiter) => {
  const findQuote = createFinder(buffer, QUOTE);
  const findLineFeed = createFinder(buffer, '\n');
  const findCarriageReturn = createFinder(buffer, '\r');
  const findLineEnd = index =>
    Math.min(findLineFeed(index), findCarriageReturn(index));

  return (start, isQuotingEnabled) => {
    let end = findLineEnd(start);
    let endState = 'unquoted';
    let isMultiline = false;
    let hasTextAfterQuote = false;
    let index = isQuotingEnabled ? findQuote(start) : end;

    while (index < end) {
      const opensField = index === start || buffer[index - 1] === delimiter;
      if (opensField) {
        do {
          index = buffer.indexOf(QUOTE, index + 1) + 1;
        } while (index > 0 && buffer[index] === QUOTE);
        if (index === 0) {
          return {
            end: buffer.length,
            endState: 'quoted',
            isMultiline: end < buffer.length,
            hasTextAfterQuote,
          };
        }
        if (index > end) {
          end = findLineEnd(index);
          isMultiline = true;
        }
        while (buffer[index] === ' ') {
          index++;
        }
        if (index === end) {
          endState =
            buffer[end - 1] === QUOTE ? 'afterQuote' : 'afterQuoteAndSpace';
        } else if (buffer[index] !== delimiter) {
          hasTextAfterQuote = true;
        }
      }
      index = buffer[index + 1] === QUOTE ? index + 1 : findQuote(index + 1);
    }
    return { end, endState, isMultiline, hasTextAfterQuote };
  };
};

/**
 * Splits chunks of bytes into records, which end at CR, LF or CRLF outside
 * quotes. These are ASCII in both encodings, so no character is ever cut.
 * Above `headerLine`, each physical line is one record.
 *
 * When a chunk ends more than `maxPendingBytes` into a record, the record is cut
 * there, so that it is parsed over several JS blocks. Each such fragment is a
 * well-formed record, whose last field continues in the next fragment's first.
 */
export const createRecordSplitter = ({
  delimiter,
  headerLine = 1,
  maxRecordBytes = Infinity,
  maxPendingBytes = Infinity,
}) => {
  let buffer = '';
  let position = 0;
  let nextLine = 1;
  let hasLastChunk = false;
  let scanRecord;
  // `{ line, byteCount, hasTextAfterQuote }` of the record that was last cut.
  let cutRecord = null;
  const emptyLines = new RegExp(`[${delimiter}\r\n]*(\n|\r(?=[^\n]))`, 'y');
  // What the next byte may belong to: a new field, a CRLF or a UTF-8 sequence.
  const unfinishedTail = new RegExp(
    `([${delimiter}\r]|[\xc0-\xff][\x80-\xbf]*)?$`,
  );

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

  const takeFragment = (line, byteCount, scan) => {
    const [tail] = unfinishedTail.exec(buffer.slice(-MAX_CHARACTER_BYTES));
    const binary = buffer.slice(position, buffer.length - tail.length);
    const prefix = PREFIXES_BY_END_STATE[scan.endState];
    buffer = prefix + tail;
    position = 0;
    nextLine += countLineBreaks(binary);
    cutRecord = {
      line,
      byteCount: byteCount - buffer.length,
      hasTextAfterQuote: scan.hasTextAfterQuote || cutRecord?.hasTextAfterQuote,
    };
    return {
      binary: scan.endState === 'quoted' ? binary + QUOTE : binary,
      line,
      errorKind: cutRecord.hasTextAfterQuote ? 'csvTextAfterQuote' : null,
      isFragment: true,
      endsRecord: false,
    };
  };

  const getErrorKind = (byteCount, scan) => {
    if (byteCount > maxRecordBytes) {
      return 'csvRecordTooLong';
    }
    if (scan.endState === 'quoted') {
      return 'csvUnclosedQuote';
    }
    return scan.hasTextAfterQuote || cutRecord?.hasTextAfterQuote
      ? 'csvTextAfterQuote'
      : null;
  };

  const takeRecord = (line, byteCount, scan) => {
    const binary = buffer.slice(position, scan.end);
    const errorKind = getErrorKind(byteCount, scan);
    const isFragment = cutRecord !== null;
    position = scan.end + (buffer.startsWith('\r\n', scan.end) ? 2 : 1);
    nextLine += scan.isMultiline ? countLineBreaks(binary) + 1 : 1;
    cutRecord = null;
    return { binary, line, errorKind, isFragment, endsRecord: true };
  };

  return {
    appendChunk: (binary, isLastChunk) => {
      buffer = buffer.slice(position) + binary;
      if (nextLine === 1) {
        buffer = removeByteOrderMark(buffer);
      }
      position = 0;
      hasLastChunk = isLastChunk;
      scanRecord = createRecordScanner(buffer, delimiter);
    },

    /**
     * Returns `{ binary, line, errorKind, isFragment, endsRecord }`, where `line`
     * is the physical line on which the record starts. A run of empty lines is
     * one empty record. Unless the result ends a record, call `appendChunk` next.
     */
    readRecord: () => {
      if (position >= buffer.length) {
        return null;
      }
      const line = cutRecord?.line ?? nextLine;
      if (skipEmptyLines()) {
        return { binary: '', line, errorKind: null, endsRecord: true };
      }
      const scan = scanRecord(position, line >= headerLine);
      const byteCount = (cutRecord?.byteCount ?? 0) + scan.end - position;
      // The buffer's last byte may be the first half of a CRLF.
      const hasEnded = scan.end < buffer.length - 1 || hasLastChunk;
      if (hasEnded || byteCount > maxRecordBytes) {
        return takeRecord(line, byteCount, scan);
      }
      return scan.end === buffer.length && byteCount > maxPendingBytes
        ? takeFragment(line, byteCount, scan)
        : null;
    },
  };
};
