import {
  findNewChoices,
  moveColumn,
  removeColumn,
  setColumnType,
  setHierarchyLevel,
} from '../../src/Core/ColumnDrafts';
import { createColumn } from '../../src/Core/Columns';
import { requireValidColumns } from '../../src/Core/ColumnValidation';

const COLUMNS = [
  { id: 'a', name: 'Area', hierarchyLevel: 0 },
  { id: 'b', name: 'Cabinet', hierarchyLevel: 1 },
  { id: 'c', name: 'Cable', sourceIndex: 2 },
].map(createColumn);

const getLevels = columns => columns.map(column => column.hierarchyLevel);

describe('edits', () => {
  test('inserting a hierarchy level shifts the levels below it', () => {
    expect(getLevels(setHierarchyLevel(COLUMNS, 'c', 1))).toEqual([0, 2, 1]);
  });

  test('removing a hierarchy column leaves no gap', () => {
    expect(getLevels(removeColumn(COLUMNS, 'a'))).toEqual([0, null]);
  });

  test('a column that becomes a photo column leaves the hierarchy', () => {
    expect(getLevels(setColumnType(COLUMNS, 'a', 'photo'))).toEqual([
      null,
      0,
      null,
    ]);
  });

  test('moving a column keeps its hierarchy level', () => {
    expect(moveColumn(COLUMNS, 'a', 2)).toEqual([
      COLUMNS[1],
      COLUMNS[2],
      COLUMNS[0],
    ]);
  });

  test('a draft keeps its extra keys through editing and validation', () => {
    const columns = requireValidColumns(setColumnType(COLUMNS, 'c', 'date'));
    expect(columns[2].sourceIndex).toBe(2);
  });

  test('choices are offered once, without blanks or existing ones', () => {
    expect(findNewChoices(['Done'], ['done', ' Open ', 'OPEN', ' '])).toEqual([
      'Open',
    ]);
  });
});

describe('validation', () => {
  const validateDefinitions = definitions =>
    requireValidColumns(definitions.map(createColumn));

  test.each([
    ['columnsRequired', []],
    [
      'columnLimitReached',
      Array.from({ length: 501 }, (_, index) => ({ name: `C${index}` })),
    ],
    ['columnNameRequired', [{ name: ' ' }]],
    ['columnNameTaken', [{ name: 'Loss dB' }, { name: ' loss  DB' }]],
    ['choicesRequired', [{ name: 'Status', type: 'choice' }]],
    ['rangeInvalid', [{ name: 'Loss', type: 'number', rangeMax: NaN }]],
    [
      'rangeReversed',
      [{ name: 'Light', type: 'number', rangeMin: -8, rangeMax: -27 }],
    ],
  ])('throws %s', (kind, definitions) => {
    expect(() => validateDefinitions(definitions)).toThrow(kind);
  });

  test('drops the settings of other types', () => {
    const [column] = validateDefinitions([
      { name: 'Note', choices: ['A'], unit: 'dB', rangeMin: NaN },
    ]);
    expect(column).toMatchObject({ choices: [], unit: '', rangeMin: null });
  });

  test('accepts names that are members of Object.prototype', () => {
    expect(
      validateDefinitions([{ name: '__proto__' }, { name: 'constructor' }]),
    ).toHaveLength(2);
  });
});
