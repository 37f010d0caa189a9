import fc from 'fast-check';
import { createColumn } from '../../src/Core/Columns';
import {
  buildPhotoNameStem,
  findFreePhotoNames,
} from '../../src/Core/PhotoNames';
import { createTable } from '../../src/Core/Reports';

const buildStem = (values, tableName = 'T', columnName = 'Photo') => {
  const table = createTable({
    name: tableName,
    columns: values.map((_value, hierarchyLevel) =>
      createColumn({ hierarchyLevel }),
    ),
  });
  return buildPhotoNameStem(table, { values }, { name: columnName });
};

test('a name joins the table, the hierarchy values, the column and a sequence', () => {
  const stem = buildStem(['North 1', 'C7'], 'Splices');
  expect(findFreePhotoNames(stem, [], { count: 2 })).toEqual([
    'Splices_North-1_C7_Photo_01.jpg',
    'Splices_North-1_C7_Photo_02.jpg',
  ]);
});

test('a table without a hierarchy gives the table and the column', () => {
  expect(buildStem([])).toBe('T_Photo');
});

test.each([
  ['a pipe', 'a|b', 'a-b'],
  ['colons', '12:30:05', '12-30-05'],
  ['a path', '../a\\b', '---a-b'],
  ['an underscore', 'a_b', 'a-b'],
  ['Latin accents', 'Orléans Łódź', 'Orleans-Lodz'],
  ['decomposed accents', 'e\u0301x\u0301', 'ex'],
  ['Cyrillic', 'Новый', 'Новый'],
  ['Greek', 'Αθήνα', 'Αθήνα'],
  ['Devanagari vowel signs', 'दिल्ली', 'दिल्ली'],
  ['an emoji', 'a📷b', 'a-b'],
  ['only spaces', '  ', 'blank'],
  ['31 characters', 'x'.repeat(31), 'x'.repeat(30)],
])(
  'a hierarchy value with %s is sanitized',
  (_description, value, expected) => {
    expect(buildStem([value])).toBe(`T_${expected}_Photo`);
  },
);

test('a name that would pass 200 bytes keeps a part for each value', () => {
  const stem = buildStem(Array(4).fill('東'.repeat(30)));
  expect(stem).toMatch(/^T(_東{14}){4}_Photo$/);
});

test('a taken name is skipped whatever its case', () => {
  expect(findFreePhotoNames('Ab', ['AB_01.JPG'])).toEqual(['Ab_02.jpg']);
});

test('the sequence grows past 99', () => {
  expect(findFreePhotoNames('a', ['a_99.jpg'], { firstSequence: 99 })).toEqual([
    'a_100.jpg',
  ]);
});

test('photo names are always unique and legal', () => {
  const part = fc.oneof(
    fc.constantFrom('a', 'A', 'á', 'a b', 'a|b', '', 'con', 'Я', 'я', '\ud800'),
    fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
  );
  const cell = fc.tuple(fc.array(part, { maxLength: 8 }), part, part);

  fc.assert(
    fc.property(fc.array(cell, { minLength: 1 }), cells => {
      const names = [];
      for (const stemArguments of [...cells, ...cells]) {
        names.push(...findFreePhotoNames(buildStem(...stemArguments), names));
      }
      const keys = names.map(name => name.toLowerCase().normalize('NFC'));
      expect(new Set(keys).size).toBe(names.length);
      for (const name of names) {
        expect(name).toMatch(/^[\p{L}\p{M}\p{Nd}_-]+_\d{2,}\.jpg$/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
      }
    }),
    { seed: 20270108, numRuns: 100 },
  );
});
