import { AppError } from './AppError';
import { MAX_REVIEW_NOTE_LENGTH } from './Limits';
import { isBlank } from './Text';

// A review is `{ status: 'approved' | 'redo', note }`, or null for no mark.

/** Returns the AppError that refuses `review`, or null. */
export const findReviewError = review => {
  if (review?.status === 'redo' && isBlank(review.note)) {
    return new AppError('reviewNoteRequired');
  }
  if (review?.note.length > MAX_REVIEW_NOTE_LENGTH) {
    return new AppError('reviewNoteTooLong', { limit: MAX_REVIEW_NOTE_LENGTH });
  }
  return null;
};

/** Returns a Redo whose note is that of an open Redo in `review`, then `line`. */
export const appendRedoNote = (review, line) => {
  const note = review?.status === 'redo' ? review.note : '';
  return {
    status: 'redo',
    note: note.includes(line) ? note : `${note}\n${line}`.trim(),
  };
};
