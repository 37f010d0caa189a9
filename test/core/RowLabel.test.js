import { createColumn } from '../../src/Core/Columns';
import {
  getLabelColumns,
  getNodeLabels,
  getRowLabel,
} from '../../src/Core/Labels';

const createTable = columns => ({
  columns: columns.map((fields, slot) => ({ ...createColumn(fields), slot })),
});

const TABLE = createTable([
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Cabinet', hierarchyLevel: 1 },
  { name: 'Photo', type: 'photo' },
  { name: 'Note' },
]);

test.each([
  [['North', 'C7', 'a.jpg', 'sealed'], 'sealed'],
  [['North', 'C7', 'a.jpg', ''], 'Row in C7'],
  [['North', ' ', '', ''], 'Row in North'],
  [['', '', 'a.jpg', ''], 'a.jpg'],
  [[], 'New row'],
])('the row %j is labeled "%s"', (values, expectedLabel) => {
  expect(getRowLabel(TABLE, { values })).toBe(expectedLabel);
});

describe('a splice sheet', () => {
  const table = createTable([
    { name: 'Cable', hierarchyLevel: 0 },
    { name: 'Tube', hierarchyLevel: 1 },
    { name: 'Fiber' },
    { name: 'Fiber colour' },
    { name: 'Tube colour' },
    { name: 'Loss' },
  ]);

  test('a row label omits the tube color', () => {
    const values = ['Feeder', '2', '13', 'Blue', 'Orange', '0.02'];
    expect(getRowLabel(table, { values })).toBe('13 · Blue');
  });

  test('the label columns omit the excluded column', () => {
    const values = ['Feeder', '2', '13', 'Blue', 'Orange', '0.02'];
    const columns = getLabelColumns(table, { values }, table.columns[3].id);
    expect(columns.map(column => column.name)).toEqual(['Fiber', 'Loss']);
  });

  test('an empty row is labeled with its tube', () => {
    expect(getRowLabel(table, { values: ['Feeder', '2'] })).toBe(
      'Row in Tube 2',
    );
  });

  test.each([
    [
      ['Feeder', '2'],
      ['Feeder', 'Tube 2'],
    ],
    [
      ['', 'T2'],
      ['(blank)', 'T2'],
    ],
  ])('the node %j has the path %j', (hierarchyValues, expectedLabels) => {
    expect(getNodeLabels(table, hierarchyValues)).toEqual(expectedLabels);
  });
});
