import { PDFHexString } from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
// Run `npm install` to write this file. See scripts/writePdfFonts.js.
import fontFiles from './Fonts.generated.json';

// The last entry of a TrueType character map, which has no glyph.
const SENTINEL_CODE_POINT = 0xffff;

// Characters are encoded one at a time and cached, because shaping each string
// is slow on Hermes, and pdf-lib writes no width or Unicode value for a ligature.
const embedFont = async (pdfDocument, base64) => {
  // `subset: true` throws with this version of fontkit.
  const font = await pdfDocument.embedFont(base64);
  const codePoints = new Set(font.getCharacterSet());
  codePoints.delete(SENTINEL_CODE_POINT);
  const glyphsByCharacter = new Map();

  const getGlyph = character => {
    if (!glyphsByCharacter.has(character)) {
      glyphsByCharacter.set(character, {
        code: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
      });
    }
    return glyphsByCharacter.get(character);
  };

  return {
    ref: font.ref,
    hasCharacter: character => codePoints.has(character.codePointAt(0)),
    /** In ems. */
    measureCharacter: character => getGlyph(character).width,
    encodeText: text =>
      PDFHexString.of(
        Array.from(text, character => getGlyph(character).code).join(''),
      ),
  };
};

/** Resolves a font for each `weight` of a text style. */
export const embedFonts = async pdfDocument => {
  pdfDocument.registerFontkit(fontkit);
  return {
    regular: await embedFont(pdfDocument, fontFiles.regular),
    bold: await embedFont(pdfDocument, fontFiles.bold),
  };
};
