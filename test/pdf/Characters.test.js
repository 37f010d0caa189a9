/** @jest-environment ./test/support/PdfEnvironment.js */
import { PDFDocument } from '@cantoo/pdf-lib';
import { embedFonts } from '../../src/Pdf/Fonts';
import { describeMissingCharacters } from '../../src/Utils/MissingCharacters';
import { exportSeededPdf } from '../support/ProgressReports';

test.each([
  ['Latin', 'Łódź Việt office', 'Łódź Việt office', []],
  ['Greek', 'Θεσσαλονίκη', 'Θεσσαλονίκη', []],
  ['Cyrillic', 'Шкаф №5 ґїє', 'Шкаф №5 ґїє', []],
  ['a decomposed accent', 'Re\u0301seau', 'Réseau', []],
  ['PDF syntax', ') Tj ET \\ <<', ') Tj ET \\ <<', []],
  ['an invisible character', 'A\u200bB', 'AB', []],
  ['CJK', 'A光纤光', 'A\ufffd\ufffd\ufffd', ['光', '纤']],
  ['emoji', 'A🧵❤\ufe0f', 'A\ufffd\ufffd', ['🧵', '❤']],
  ['Devanagari', 'Aहि', 'A\ufffd\ufffd', ['ह', 'ि']],
])(
  '%s is drawn or substituted in both weights',
  async (_, name, expectedText, expectedCharacters) => {
    const { lines, missingCharacters } = await exportSeededPdf({
      name,
      rows: [[name, '0']],
    });
    expect(lines[0]).toBe(expectedText);
    expect(lines).toContain(`${expectedText} 1 1 of 1 100%`);
    expect(missingCharacters).toEqual(expectedCharacters);
  },
);

test('a PDF with a substitute explains it', async () => {
  const { lines } = await exportSeededPdf({ name: '光' });
  expect(lines.at(-2)).toMatch(/^\ufffd stands for a character/);
});

test.each(['regular', 'bold'])(
  'each character of the %s font has a glyph',
  async weight => {
    const { [weight]: font } = await embedFonts(await PDFDocument.create());
    const codes = Array.from({ length: 0x10000 }, (_, code) =>
      String.fromCharCode(code),
    )
      .filter(font.hasCharacter)
      .map(character => font.encodeText(character).asString());
    expect(codes.length).toBeGreaterThan(800);
    expect(codes).not.toContain('0000');
  },
);

describe('describeMissingCharacters', () => {
  test('names an unprintable character by its code point', () => {
    expect(describeMissingCharacters(['🧵', '\u0001']).message).toContain(
      'lacks 🧵 U+0001.',
    );
  });

  test('counts the characters past the first 30', () => {
    const { message } = describeMissingCharacters(Array(35).fill('光'));
    expect(message).toContain('光 and 5 more.');
  });
});
