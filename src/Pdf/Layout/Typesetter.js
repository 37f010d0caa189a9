import { sumBy } from '../../Core/Sums';
import { truncateText } from '../../Core/Text';
import { SUBSTITUTE_CHARACTER } from '../../Utils/MissingCharacters';

const ELLIPSIS = '…';
// Keeps a table row shorter than a page.
const DEFAULT_MAX_LINES = 12;
const MAX_CHARACTERS_PER_LINE = 300;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const BREAK_CHARACTERS = new Set(' -_/');

/** Measures and wraps text in `fonts`, and records the characters they lack. */
export const createTypesetter = fonts => {
  const missingCharacters = new Set();

  const toPrintable = (character, style) =>
    fonts[style.weight].hasCharacter(character)
      ? character
      : SUBSTITUTE_CHARACTER;

  const measureCharacter = (character, style) =>
    fonts[style.weight].measureCharacter(toPrintable(character, style)) *
    style.size;

  /** At least 1, so that wrapping always advances. */
  const countFittingCharacters = (characters, style, maxWidth) => {
    let width = 0;
    const overflowIndex = characters.findIndex(character => {
      width += measureCharacter(character, style);
      return width > maxWidth && character !== ' ';
    });
    return overflowIndex < 0 ? characters.length : Math.max(1, overflowIndex);
  };

  /** Breaks after the last break character that fits, or else inside the word. */
  const findLineEnd = (characters, style, maxWidth) => {
    const count = countFittingCharacters(characters, style, maxWidth);
    const breakIndex = characters.slice(0, count).findLastIndex(
      (character, index) =>
        BREAK_CHARACTERS.has(character) &&
        // A word's leading hyphen is a minus sign.
        index > 0 &&
        characters[index - 1] !== ' ',
    );
    return count === characters.length || breakIndex < 0
      ? count
      : breakIndex + 1;
  };

  const ellipsizeLine = (characters, style, maxWidth) => {
    const width = maxWidth - measureCharacter(ELLIPSIS, style);
    const count = countFittingCharacters(characters, style, width);
    return [...characters.slice(0, count).join('').trimEnd(), ELLIPSIS];
  };

  const createLine = (characters, style) => {
    characters
      .filter(character => toPrintable(character, style) !== character)
      .forEach(character => missingCharacters.add(character));
    const text = characters
      .map(character => toPrintable(character, style))
      .join('')
      .trim();
    const width = sumBy([...text], character =>
      measureCharacter(character, style),
    );
    return { text, width };
  };

  return {
    /** Returns `[{ text, width }]`. Text past `maxLines` becomes an ellipsis. */
    wrapText: (text, style, maxWidth, maxLines = DEFAULT_MAX_LINES) => {
      const characters = [
        ...truncateText(text, maxLines * MAX_CHARACTERS_PER_LINE)
          .normalize('NFC')
          .replace(INVISIBLE_CHARACTERS, '')
          .replace(/\s+/g, ' ')
          .trim(),
      ];
      const lines = [];
      while (characters.length > 0 && lines.length < maxLines) {
        const end = findLineEnd(characters, style, maxWidth);
        const isTruncated =
          lines.length === maxLines - 1 && end < characters.length;
        lines.push(
          isTruncated
            ? ellipsizeLine(characters, style, maxWidth)
            : characters.splice(0, end),
        );
      }
      return lines.map(line => createLine(line, style));
    },

    listMissingCharacters: () => [...missingCharacters],
  };
};
