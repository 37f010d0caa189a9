const NON_ASCII = /[\u0080-\uffff]/;
const NON_ASCII_BMP_CHARACTERS = /[\u0080-\ud7ff\ue000-\uffff]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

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
  text.replace(NON_ASCII_BMP_CHARACTERS, foldCharacter).toLowerCase();

export const hasLineBreak = text => /[\r\n]/.test(text);

/** Truncates `text` to `maxLength` code points. */
export const truncateText = (text, maxLength) =>
  text.length <= maxLength
    ? text
    : Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('');

/** Trims `name`, collapses white space and truncates it to `maxLength`. */
export const normalizeName = (name, maxLength) =>
  truncateText(name.replace(/[\s\0]+/g, ' ').trim(), maxLength).trim();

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
