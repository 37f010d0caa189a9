import { REMOVED_PHOTO_RETENTION_DAYS } from '../../Core/Limits';
import { formatInteger } from '../Format';

export default {
  reviewNoteRequired: () => ({
    title: 'A note is needed',
    message: 'Tell the crew what to redo.',
  }),
  reviewNoteTooLong: ({ limit }) => ({
    title: 'The note is too long',
    message: `Keep it to ${formatInteger(limit)} characters.`,
  }),
  restoreUnsupported: () => ({
    title: 'This can’t be restored',
    message: 'Only values and deleted rows can be restored.',
  }),
  restoreColumnDeleted: () => ({
    title: 'This column was deleted',
    message: 'Its values can’t be restored.',
  }),
  restoreRowDeleted: () => ({
    title: 'This row was deleted',
    message: 'Find “Row deleted” in the history and restore the row first.',
  }),
  restorePhotoMissing: ({ fileName }) => ({
    title: 'That photo is not on this phone',
    message: `${fileName} can’t be restored. A removed photo is kept for ${REMOVED_PHOTO_RETENTION_DAYS} days, on the phone that removed it.`,
  }),
};
