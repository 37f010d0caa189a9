import { AppError } from '../AppError';
import { decodeText } from './Decoding';
import { getUsedWidth, parseFields } from './FieldParser';
import { IMPORT_LIMITS } from './ImportLimits';
import { createRecordSplitter } from './RecordSplitter';

const RECORDS_PER_BATCH = 250;
// PDF, rich text, HTML and XML have no NUL in their first line.
const OTHER_FORMAT_SIGNATURE = /^(%PDF-|\{\\rtf|<!doctype |<html[ >]|<\?xml )/i;

/**
 * A streaming reader: after each `appendChunk`, call `readRows` until it
 * returns null. It throws for the first faulty record, whatever the chunk size.
 */
export const createCsvReader = (
  { delimiter, encoding, headerLine },
  { maxRecordBytes, maxRowCount, maxColumnCount } = IMPORT_LIMITS,
) => {
  const splitter = createRecordSplitter({
    delimiter,
    headerLine,
    maxRecordBytes,
  });
  let headerFields = null;
  let columnCount = 0;
  let rowCount = 0;
  let hasLastChunk = false;
  let needsChunk = true;

  const readRecords = maxCount => {
    const records = [];
    while (!needsChunk && records.length < maxCount) {
      const record = splitter.readRecord();
      if (record === null) {
        needsChunk = true;
      } else if (record.binary !== '') {
        records.push(record);
      }
    }
    return records;
  };

  const decodeRecord = ({ binary, line, errorKind }) => {
    if (errorKind !== null) {
      throw new AppError(errorKind, { line, limit: maxRecordBytes });
    }
    const text = decodeText(binary, encoding);
    if (text === null) {
      throw new AppError('csvNotUtf8', { line });
    }
    return text;
  };

  const extendColumnCount = (width, line) => {
    if (width > maxColumnCount) {
      throw new AppError('csvTooManyColumns', { line, limit: maxColumnCount });
    }
    columnCount = width;
  };

  const readHeader = () => {
    while (headerFields === null) {
      const [record] = readRecords(1);
      if (record === undefined) {
        return;
      }
      const { binary, line } = record;
      if (binary.includes('\0') || OTHER_FORMAT_SIGNATURE.test(binary)) {
        throw new AppError('csvNotText');
      }
      const text = decodeRecord(record);
      const fields = line < headerLine ? [] : parseFields(text, delimiter)[0];
      extendColumnCount(getUsedWidth(fields), line);
      headerFields = columnCount > 0 ? fields : null;
    }
  };

  /** Validates and counts a row. Returns false for one without any value. */
  const acceptRow = (fields, line) => {
    const width = getUsedWidth(fields);
    if (width > headerFields.length) {
      throw new AppError('csvTooManyFields', {
        line,
        delimiter,
        fieldCount: width,
        columnCount: headerFields.length,
      });
    }
    if (width > columnCount) {
      extendColumnCount(width, line);
    }
    if (width > 0 && ++rowCount > maxRowCount) {
      throw new AppError('csvTooManyRows', { limit: maxRowCount });
    }
    return width > 0;
  };

  const parseRows = records => {
    const text = records.some(record => record.errorKind !== null)
      ? null
      : decodeText(records.map(record => record.binary).join('\n'), encoding);
    if (text === null) {
      // One of these calls throws, for the first faulty record.
      for (const record of records) {
        acceptRow(parseFields(decodeRecord(record), delimiter)[0], record.line);
      }
    }
    return parseFields(text, delimiter).filter((fields, index) =>
      acceptRow(fields, records[index].line),
    );
  };

  return {
    appendChunk: (binary, isLastChunk) => {
      splitter.appendChunk(binary, isLastChunk);
      hasLastChunk = isLastChunk;
      needsChunk = false;
    },

    /** Returns the next rows as arrays of fields, neither padded nor cut. */
    readRows: () => {
      readHeader();
      if (headerFields === null && hasLastChunk) {
        const kind = headerLine === 1 ? 'csvEmpty' : 'csvHeaderMissing';
        throw new AppError(kind, { line: headerLine });
      }
      const records = readRecords(RECORDS_PER_BATCH);
      return records.length > 0 ? parseRows(records) : null;
    },

    /** Omits the unnamed columns at the end that have held no value so far. */
    getHeaderFields: () => headerFields.slice(0, columnCount),
  };
};
