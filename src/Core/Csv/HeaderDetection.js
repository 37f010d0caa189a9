import {
  hasIdentifierSequence,
  hasSameFieldKinds,
  isProse,
  resemblesDataRow,
} from './RecordPatterns';

// Each function takes non-blank records, as
// `{ fields, filledCount, usedWidth, followsBlankLine }`.

const NOTE_LABEL = /^#|:\s*$/;
const MAX_WIDTH_BELOW_ONE_WORD_HEADER = 3;

const isNoteAbove = (record, header) =>
  record.filledCount < header.filledCount &&
  record.usedWidth < header.usedWidth &&
  (record.filledCount === 1 ||
    record.usedWidth * 2 <= header.filledCount ||
    record.filledCount * 3 <= header.filledCount ||
    header.followsBlankLine ||
    (isProse(record) && !isProse(header)) ||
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
    hasIdentifierSequence(notes) ||
    resemblesDataRow(header, rows[0]) ||
    (index === 1 && mayBeOneWordHeader(notes[0], header, rows[0]))
  ) {
    return false;
  }

  const noteWidth = Math.max(...notes.map(note => note.filledCount));
  if (rows.length === 0) {
    return noteWidth === 1 && (header.followsBlankLine || header.usedWidth > 2);
  }
  const hasSingleTitle = notes.length === 1 && noteWidth === 1;
  if (hasSingleTitle && header.followsBlankLine && !isProse(header)) {
    return true;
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
