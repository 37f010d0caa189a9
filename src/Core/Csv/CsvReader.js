import { AppError } from '../AppError';
import { decodeText } from './Decoding';
import { getUsedWidth, parseFields } from './FieldParser';
import { IMPORT_LIMITS } from './ImportLimits';
import { createRecordParser } from './RecordParser';
import { createRecordSplitter } from './RecordSplitter';

const CELLS_PER_BATCH = 4000;
const MAX_RECORDS_PER_BATCH = 250;
// PDF, rich text, HTML and XML have no NUL in their first line.
const OTHER_FORMAT_SIGNATURE = /^(%PDF-|\{\\rtf|<!doctype |<html[ >]|<\?xml )/i;

/**
 * A streaming reader: after each `appendChunk`, call `readRows` until it
 * returns null. It throws for the first faulty record, whatever the chunk size.
 */
export const createCsvReader = (options, limits = IMPORT_LIMITS) => {
  const { delimiter, encoding, headerLine } = options;
  const { maxRecordBytes, maxRowCount, maxColumnCount } = limits;
  const splitter = createRecordSplitter({ ...options, ...limits });
  const parseRecord = createRecordParser(options, maxRecordBytes);
  let headerFields = null;
  let columnCount = 0;
  let rowCount = 0;
  let hasLastChunk = false;
  let needsChunk = true;

  const readRecords = maxCount => {
    const records = [];
    while (!needsChunk && records.length < maxCount) {
      const record = splitter.readRecord();
      needsChunk = record === null || !record.endsRecord;
      if (record !== null && record.binary !== '') {
        records.push(record);
      }
    }
    return records;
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
      const header = parseRecord(record);
      if (header?.usedWidth > 0) {
        extendColumnCount(header.usedWidth, line);
        headerFields = header.fields;
      }
    }
  };

  /** Validates and counts a row by its used `width`. Returns false for a blank one. */
  const acceptRow = (width, line) => {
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

  const parseRowsSeparately = records =>
    records.flatMap(record => {
      const row = parseRecord(record);
      return row !== null && acceptRow(row.usedWidth, record.line)
        ? [row.fields]
        : [];
    });

  /** Whole and valid `records` share one papaparse call. */
  const parseRows = records => {
    const text = records.some(record => record.isFragment || record.errorKind)
      ? null
      : decodeText(records.map(record => record.binary).join('\n'), encoding);
    return text === null
      ? parseRowsSeparately(records)
      : parseFields(text, delimiter).filter((fields, index) =>
          acceptRow(getUsedWidth(fields), records[index].line),
        );
  };

  // A valid record can end with a million blank fields.
  const truncateRow = fields =>
    fields.length > maxColumnCount ? fields.slice(0, maxColumnCount) : fields;

  return {
    appendChunk: (binary, isLastChunk) => {
      splitter.appendChunk(binary, isLastChunk);
      hasLastChunk = isLastChunk;
      needsChunk = false;
    },

    /** Returns the next rows as arrays of fields, not fitted to the header. */
    readRows: () => {
      readHeader();
      if (headerFields === null && hasLastChunk) {
        const kind = headerLine === 1 ? 'csvEmpty' : 'csvHeaderMissing';
        throw new AppError(kind, { line: headerLine });
      }
      const records = readRecords(
        Math.min(
          MAX_RECORDS_PER_BATCH,
          Math.ceil(CELLS_PER_BATCH / columnCount),
        ),
      );
      return records.length > 0 ? parseRows(records).map(truncateRow) : null;
    },

    /** Omits the unnamed columns at the end that have held no value so far. */
    getHeaderFields: () => headerFields.slice(0, columnCount),
  };
};
