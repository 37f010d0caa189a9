import { isNumber } from '../Cells';
import { isBlank } from '../Text';

// Each function takes non-blank records, as
// `{ fields, filledCount, usedWidth, followsBlankLine }`.

const NOTE_LABEL = /^#|:\s*$/;
const MAX_WIDTH_BELOW_ONE_WORD_HEADER = 3;

const getFieldKind = field => {
  if (isNumber(field)) {
    return 'number';
  }
  return /\d/.test(field) ? 'code' : 'text';
};

const hasSameFieldKinds = (record, other) =>
  record.fields.every(
    (field, index) =>
      getFieldKind(field) === getFieldKind(other.fields[index] ?? ''),
  );

const resemblesDataRow = (record, nextRecord = record) =>
  record.fields.every(field => isBlank(field) || isNumber(field)) ||
  (!record.followsBlankLine &&
    record.fields.some(field => getFieldKind(field) !== 'text') &&
    hasSameFieldKinds(record, nextRecord));

const isNoteAbove = (record, header) =>
  record.filledCount < header.filledCount &&
  record.usedWidth < header.usedWidth &&
  (record.filledCount === 1 ||
    record.usedWidth * 2 <= header.filledCount ||
    record.filledCount * 3 <= header.filledCount ||
    header.followsBlankLine ||
    NOTE_LABEL.test(record.fields[0]));

/**
 * Whether the one word in `first` may name a column of the uniform rows below
 * it: beside unnamed columns, or above prose that contains the delimiter.
 */
const mayBeOneWordHeader = (first, second, third) =>
  third !== undefined &&
  !second.followsBlankLine &&
  second.usedWidth <= MAX_WIDTH_BELOW_ONE_WORD_HEADER &&
  /^\S+$/.test(first.fields.join(' ').trim()) &&
  (first.fields.length >= second.usedWidth || second.fields[1][0] === ' ') &&
  hasSameFieldKinds(second, third);

const isHeaderBelowNotes = (records, index) => {
  const header = records[index];
  const notes = records.slice(0, index);
  const rows = records.slice(index + 1);
  if (
    !notes.every(note => isNoteAbove(note, header)) ||
    resemblesDataRow(header, rows[0]) ||
    (index === 1 && mayBeOneWordHeader(notes[0], header, rows[0]))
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
