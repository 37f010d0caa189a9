import { isNumber } from '../Cells';
import { isBlank } from '../Text';

// Each function takes non-blank records, as
// `{ fields, filledCount, usedWidth, followsBlankLine }`.

const NOTE_LABEL = /^#|:\s*$/;

const getDigitPattern = ({ fields, usedWidth }) =>
  fields
    .slice(0, usedWidth)
    .map(field => (/\d/.test(field) ? '1' : '0'))
    .join('');

const resemblesDataRow = (record, nextRecord) => {
  if (record.fields.every(field => isBlank(field) || isNumber(field))) {
    return true;
  }
  const pattern = getDigitPattern(record);
  return (
    !record.followsBlankLine &&
    pattern.includes('1') &&
    (nextRecord === undefined || pattern === getDigitPattern(nextRecord))
  );
};

const isNoteAbove = (record, header) =>
  record.filledCount < header.filledCount &&
  (record.filledCount === 1 ||
    record.usedWidth * 2 <= header.filledCount ||
    record.filledCount * 3 <= header.filledCount ||
    (header.followsBlankLine && record.usedWidth < header.usedWidth) ||
    (NOTE_LABEL.test(record.fields[0]) && record.usedWidth < header.usedWidth));

const isHeaderBelowNotes = (records, index) => {
  const header = records[index];
  const notes = records.slice(0, index);
  const rows = records.slice(index + 1);
  if (
    !notes.every(note => isNoteAbove(note, header)) ||
    resemblesDataRow(header, rows[0])
  ) {
    return false;
  }

  const noteWidth = Math.max(...notes.map(note => note.filledCount));
  if (rows.length === 0) {
    return noteWidth === 1 && (header.followsBlankLine || header.usedWidth > 2);
  }
  // A few overlong rows in a narrow table are an error, not a new header.
  const wideRowCount = rows.filter(row => row.fields.length > noteWidth).length;
  const tabularNoteCount = notes.filter(note => note.filledCount > 1).length;
  return (
    wideRowCount * 2 > rows.length &&
    (header.followsBlankLine || wideRowCount >= tabularNoteCount)
  );
};

/** 0, unless the first records are titles or notes above a wider header. */
export const findHeaderIndex = records => {
  let index = records.length - 1;
  while (index > 0 && !isHeaderBelowNotes(records, index)) {
    index--;
  }
  return index;
};
