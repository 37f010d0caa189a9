import { createColumn } from '../../src/Core/Columns';
import { getRowLabel } from '../../src/Core/Hierarchy';

const TABLE = {
  columns: [
    { name: 'Area', hierarchyLevel: 0 },
    { name: 'Cabinet', hierarchyLevel: 1 },
    { name: 'Photo', type: 'photo' },
    { name: 'Note' },
  ].map((fields, slot) => ({ ...createColumn(fields), slot })),
};

test.each([
  [['North', 'C7', 'a.jpg', 'sealed'], 'sealed'],
  [['North', 'C7', 'a.jpg', ''], 'Row in C7'],
  [['North', ' ', '', ''], 'Row in North'],
  [['', '', 'a.jpg', ''], 'a.jpg'],
  [[], 'New row'],
])('the row %j is labeled "%s"', (values, expectedLabel) => {
  expect(getRowLabel(TABLE, { values })).toBe(expectedLabel);
});
