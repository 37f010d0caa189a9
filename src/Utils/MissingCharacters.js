import { formatCount, formatPartialList } from './Format';

/** Drawn in place of each character that the PDF's font lacks. */
export const SUBSTITUTE_CHARACTER = '\ufffd';

const MAX_LISTED_CHARACTERS = 30;
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Co}\p{Cs}]/u;

const formatCharacter = character =>
  UNPRINTABLE_CHARACTER.test(character)
    ? `U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`
    : character;

/** Returns the `title` and `message` that tell the user about `characters`. */
export const describeMissingCharacters = characters => {
  const labels = characters
    .slice(0, MAX_LISTED_CHARACTERS)
    .map(formatCharacter);
  const list = formatPartialList(labels, characters.length, ' ');
  return {
    title: `${formatCount(characters.length, 'character')} shown as ${SUBSTITUTE_CHARACTER}`,
    message: `The PDF’s font lacks ${list}. Your data and other exports keep every character.`,
  };
};
