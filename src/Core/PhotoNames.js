import { encodeUtf8 } from './Bytes';
import { truncateToBytes } from './FileNames';
import { getHierarchyValues } from './Hierarchy';
import { removeAccents, toComparisonKey, truncateText } from './Text';

// A photo's name is `<stem>_<sequence>.jpg`.

export const MAX_PHOTO_NAME_BYTES = 200;
const MAX_STEM_BYTES = MAX_PHOTO_NAME_BYTES - '_999999.jpg'.length;
const MAX_PART_LENGTH = 30;
const BLANK_PART = 'blank';
const LATIN_LETTER = /(\p{Script=Latin})\p{M}*/gu;
// A letter keeps its combining marks, which are vowels in many scripts.
const ALPHANUMERIC_OR_OTHER = /(\p{L}\p{M}*|\p{Nd})|[^]/gu;

const sanitizePart = text =>
  text
    .normalize('NFC')
    .replace(LATIN_LETTER, (_match, letter) => removeAccents(letter))
    .replace(
      ALPHANUMERIC_OR_OTHER,
      (_match, alphanumeric) => alphanumeric ?? '-',
    ) || BLANK_PART;

const joinParts = (parts, maxPartLength) =>
  parts.map(part => truncateText(part, maxPartLength)).join('_');

/** `<table>_<hierarchy values>_<column>`. Long parts shrink until it fits. */
export const buildPhotoNameStem = (table, row, column) => {
  const parts = [
    table.name,
    ...getHierarchyValues(table, row),
    column.name,
  ].map(sanitizePart);
  for (let partLength = MAX_PART_LENGTH; partLength > 1; partLength--) {
    const stem = joinParts(parts, partLength);
    if (encodeUtf8(stem).length <= MAX_STEM_BYTES) {
      return stem;
    }
  }
  return truncateToBytes(joinParts(parts, 1), MAX_STEM_BYTES);
};

/**
 * The first `count` names for `stem`, from `firstSequence`, that are not in
 * `takenNames`. Names are compared without case.
 */
export const findFreePhotoNames = (
  stem,
  takenNames,
  { count = 1, firstSequence = 1 } = {},
) => {
  const takenKeys = new Set(takenNames.map(toComparisonKey));
  const names = [];
  for (let sequence = firstSequence; names.length < count; sequence++) {
    const name = `${stem}_${String(sequence).padStart(2, '0')}.jpg`;
    if (!takenKeys.has(toComparisonKey(name))) {
      names.push(name);
    }
  }
  return names;
};
