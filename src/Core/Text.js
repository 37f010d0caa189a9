const NON_ASCII = /[\u0080-\uffff]/;
// The BMP without ASCII and the unaccented basic Cyrillic letters, which need
// only `toLowerCase`. On Hermes, a match for each letter takes seconds a table.
const FOLDABLE_CHARACTERS = /[\u0080-\u040fЙй\u0450-\ud7ff\ue000-\uffff]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const MAX_BMP_CODE_POINT = 0xffff;

/** Text of this length takes a few milliseconds to process, whatever it holds. */
export const SLICE_LENGTH = 16 * 1024;

// Latin letters that Unicode does not decompose into a letter and an accent.
const BASE_LETTERS = {
  Ø: 'O',
  ø: 'o',
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  Ħ: 'H',
  ħ: 'h',
  ı: 'i',
};
const SEARCH_EQUIVALENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', '\u2212': '-' };

export const isBlank = text => text.trim() === '';

/** The form in which names, choices and hierarchy values are compared. */
export const toComparisonKey = text => {
  const key = text.trim().toLowerCase();
  return NON_ASCII.test(key) ? key.normalize('NFC') : key;
};

export const removeAccents = character =>
  BASE_LETTERS[character] ??
  character.normalize('NFD').replace(COMBINING_ACCENTS, '');

const foldedCharacters = new Map();

const foldCharacter = character => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const letter = removeAccents(character).toLowerCase().replace(/\s/, ' ');
    folded = SEARCH_EQUIVALENTS[letter] ?? letter;
    foldedCharacters.set(character, folded);
  }
  return folded;
};

/** Removes case and accents from `text`. */
export const foldForSearch = text =>
  text.replace(FOLDABLE_CHARACTERS, foldCharacter).toLowerCase();

export const hasLineBreak = text => /[\r\n]/.test(text);

/** Cuts `text` about every `SLICE_LENGTH`, but never inside a surrogate pair. */
export const splitIntoSlices = text => {
  const slices = [];
  let start = 0;
  while (start < text.length) {
    const lastIndex = start + SLICE_LENGTH - 1;
    const end =
      lastIndex + (text.codePointAt(lastIndex) > MAX_BMP_CODE_POINT ? 2 : 1);
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
};

/** Truncates `text` to `maxLength` code points. */
export const truncateText = (text, maxLength) =>
  text.length <= maxLength
    ? text
    : Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('');

/** Trims `name`, collapses white space and truncates it to `maxLength`. */
export const normalizeName = (name, maxLength) => {
  // The first word may be empty. No word after these can fit `maxLength`.
  const words = name.split(/[\s\0]+/, maxLength + 1);
  return truncateText(words.join(' ').trim(), maxLength).trim();
};

/** Returns a `findUniqueName` that also reserves each name that it returns. */
export const createNameAllocator = (takenNames, maxLength = Infinity) => {
  const takenKeys = new Set(takenNames.map(toComparisonKey));
  const nextNumbersByName = new Map();
  return name => {
    let candidate = name;
    let number = nextNumbersByName.get(name) ?? 2;
    while (takenKeys.has(toComparisonKey(candidate))) {
      const suffix = `_${number++}`;
      candidate = truncateText(name, maxLength - suffix.length) + suffix;
    }
    nextNumbersByName.set(name, number);
    takenKeys.add(toComparisonKey(candidate));
    return candidate;
  };
};

/**
 * Returns `name`, or `name` with the first free suffix from `_2`, truncated so
 * that the result fits `maxLength`. `takenNames` is compared without case.
 */
export const findUniqueName = (name, takenNames, maxLength) =>
  createNameAllocator(takenNames, maxLength)(name);
