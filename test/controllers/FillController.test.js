import { buildPath } from '../../src/Core/Hierarchy';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

const NORTH_PATH = buildPath(['North']);
const INITIAL_LOSSES = ['', '0.2', '\u00a0', 'abc', ''];

let app;
let table;

beforeEach(async () => {
  app = await launchTestApp();
  ({ table } = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Loss', type: 'number' },
      { name: 'Design', isLocked: true },
      { name: 'Photo', type: 'photo' },
    ],
    rows: INITIAL_LOSSES.map((loss, index) => [
      index < 4 ? 'North' : 'South',
      loss,
    ]),
  }));
});

const fillNorth = (request, task) =>
  app.controllers.fills.fillColumn(
    {
      tableId: table.id,
      path: NORTH_PATH,
      columnId: table.columns[1].id,
      value: '0,05',
      ...request,
    },
    task,
  );

const readColumn = async index =>
  (await readTableValues(app, table.id)).map(values => values[index]);

test('fills only the blank cells under the node', async () => {
  await fillNorth();
  expect(await readColumn(1)).toEqual(['0.05', '0.2', '0.05', 'abc', '']);
});

test('replaces existing values when asked to', async () => {
  await fillNorth({ overwrites: true });
  expect(await readColumn(1)).toEqual(['0.05', '0.05', '0.05', '0.05', '']);
});

test('the count shown first is the count that is filled', async () => {
  const counts = await app.controllers.fills.countBlankCells(table, {
    path: NORTH_PATH,
    column: table.columns[1],
  });
  const { filledCount } = await fillNorth();
  expect({ ...counts, filledCount }).toEqual({
    rowCount: 4,
    blankCount: 2,
    filledCount: 2,
  });
});

test('replacing a hierarchy value renames the node', async () => {
  await fillNorth({
    columnId: table.columns[0].id,
    value: 'East',
    overwrites: true,
  });
  const nodes = await app.storage.loadNodes(table);
  expect(nodes.map(node => node.value)).toEqual(['East', 'South']);
});

test.each([
  ['an invalid value', 1, 'high', 'fillValueInvalid'],
  ['a blank value', 1, ' ', 'fillValueRequired'],
  ['a locked column', 2, 'x', 'columnLocked'],
  ['a photo column', 3, 'x.jpg', 'fillPhotoColumn'],
])('refuses %s', async (_, columnIndex, value, kind) => {
  await expect(
    fillNorth({ columnId: table.columns[columnIndex].id, value }),
  ).rejects.toMatchObject({ kind });
});

test('a cancelled fill changes nothing', async () => {
  const controller = new AbortController();
  await expect(
    fillNorth(
      {},
      { signal: controller.signal, onProgress: () => controller.abort() },
    ),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await readColumn(1)).toEqual(INITIAL_LOSSES);
});
