import { matchFiberColumns } from '../../src/Core/Fibers';
import { expectTotalsToMatchCells } from '../support/Snapshot';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

const CABLE_COLUMN = { name: 'Cable', hierarchyLevel: 0 };
const SPLICE_COLUMNS = [
  CABLE_COLUMN,
  { name: 'Tube', hierarchyLevel: 1 },
  { name: 'Tube colour' },
  { name: 'Fiber', isLocked: true },
  { name: 'Fiber colour' },
];

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const addFibers = (table, cable, columnIdsByRole) =>
  app.controllers.fibers.addFibers({
    tableId: table.id,
    cable: { fiberCount: 2, fibersPerTube: 12, schemeId: 'tia598', ...cable },
    columnIdsByRole: {
      ...matchFiberColumns(table, 'tia598'),
      ...columnIdsByRole,
    },
    locationValues: { [table.columns[0].id]: ' A ' },
  });

test('adds a row for each fiber, with its location, tube and colors', async () => {
  const { table } = await seedReport(app, { columns: SPLICE_COLUMNS });
  await addFibers(table, { fiberCount: 288 });
  const valueLists = await readTableValues(app, table.id);
  expect([valueLists.length, valueLists[14], valueLists[287]]).toEqual([
    288,
    ['A', '2', 'Orange', '15', 'Green'],
    ['A', '24', 'Aqua', '288', 'Aqua'],
  ]);
});

test('new rows follow the last row of their node in the file', async () => {
  const { table } = await seedReport(app, {
    columns: SPLICE_COLUMNS,
    rows: [['A'], ['B']],
  });
  await addFibers(table);
  const valueLists = await readTableValues(app, table.id);
  expect(valueLists.map(values => values[0] + values[3])).toEqual([
    'A',
    'A1',
    'A2',
    'B',
  ]);
});

test('adds the missing columns under free names', async () => {
  const { table } = await seedReport(app, {
    columns: [
      CABLE_COLUMN,
      { name: 'Fibre no.' },
      { name: 'Tube', type: 'photo' },
    ],
  });
  await addFibers(table);
  const { columns } = await app.storage.loadTable(table.id);
  expect(columns.slice(3).map(column => column.name)).toEqual([
    'Tube_2',
    'Tube colour',
    'Fiber colour',
  ]);
});

test('added columns leave the completion of earlier rows correct', async () => {
  const { table } = await seedReport(app, {
    columns: [CABLE_COLUMN],
    rows: [['B']],
  });
  await addFibers(table);
  await expectTotalsToMatchCells(app);
});

test.each([
  { fiberCount: 0 },
  { fiberCount: 6913 },
  { fiberCount: NaN },
  { fibersPerTube: 1.5 },
])('refuses the cable %p', async cable => {
  const { table } = await seedReport(app, { columns: SPLICE_COLUMNS });
  await expect(addFibers(table, cable)).rejects.toMatchObject({
    kind: 'fiberCountInvalid',
  });
});

test('refuses one column for two values', async () => {
  const { table } = await seedReport(app, { columns: SPLICE_COLUMNS });
  await expect(
    addFibers(table, {}, { fiber: table.columns[1].id }),
  ).rejects.toMatchObject({
    kind: 'fiberColumnUnsuitable',
  });
});
