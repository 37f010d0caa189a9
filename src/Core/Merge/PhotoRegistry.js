import { createId } from '../Ids';
import { toComparisonKey } from '../Text';

const NAME_PARTS = /^([^]*?)(?:_(\d{2,6}))?(\.[^.]*)?$/;

const incrementSequence = name => {
  const [, stem, sequence = '01', extension = ''] = NAME_PARTS.exec(name);
  const nextSequence = String(Number(sequence) + 1);
  return `${stem}_${nextSequence.padStart(sequence.length, '0')}${extension}`;
};

/** The photo names and ids that a report uses, which a merge adds to. */
export const createPhotoRegistry = () => {
  const takenKeys = new Set();
  const fileKeys = new Set();
  const photoIds = new Set();

  const reserveName = name => {
    takenKeys.add(toComparisonKey(name));
  };

  return {
    reserveName,

    /** Returns `photo`, with a new id when another row already has its id. */
    registerPhoto: photo => {
      const id = photoIds.has(photo.id) ? createId() : photo.id;
      photoIds.add(id);
      fileKeys.add(toComparisonKey(photo.fileName));
      reserveName(photo.fileName);
      return { ...photo, id };
    },

    hasFile: name => fileKeys.has(toComparisonKey(name)),

    /** `name` or its next number that is neither taken nor in `excludedNames`. */
    findFreeName: (name, excludedNames) => {
      let candidate = name;
      while (
        takenKeys.has(toComparisonKey(candidate)) ||
        excludedNames.has(candidate)
      ) {
        candidate = incrementSequence(candidate);
      }
      return candidate;
    },
  };
};
