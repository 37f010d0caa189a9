import { buildPath } from '../../src/Core/Hierarchy';
import { launchTestApp, seedReport } from '../support/TestApp';

let storage;
let table;
let rows;

beforeAll(async () => {
  const app = await launchTestApp();
  storage = app.storage;
  ({ table, rows } = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Cabinet', hierarchyLevel: 1 },
      { name: 'Loss', type: 'number', required: true, rangeMax: 0.3 },
      { name: 'Note' },
    ],
    rows: [
      ['', 'C0', '0.1', 'a*b'],
      ['Süd', 'C9', '', 'Boîtier'],
      ['North', '007', '2.0', '[x]'],
      [' SÜD ', 'C1', 'abc', ''],
      ['su\u0308d', 'c9', '0.25', ''],
    ],
  }));
});

const searchRowIndexes = async query => {
  const hits = await storage.searchRows(table, { query, limit: 10 });
  return hits.map(hit => rows.findIndex(row => row.id === hit.id));
};

test('nodes keep file order and the first spelling, with the blank one last', async () => {
  const nodes = await storage.loadNodes(table);
  expect(nodes.map(node => [node.value, node.childCount])).toEqual([
    ['Süd', 2],
    ['North', 1],
    ['', 1],
  ]);
});

test('a node at the last level counts its rows', async () => {
  const nodes = await storage.loadNodes(table, { path: buildPath(['süd']) });
  expect(nodes.map(node => [node.value, node.childCount])).toEqual([
    ['C9', 2],
    ['C1', 1],
  ]);
});

test('a numeric node value stays text', async () => {
  const [node] = await storage.loadNodes(table, { path: buildPath(['North']) });
  expect(node.value).toBe('007');
});

test('totals count filled, invalid and out-of-range cells', async () => {
  expect(await storage.loadTotals(table)).toMatchObject({
    rowCount: 5,
    countedCount: 5,
    filledCount: 3,
    invalidCount: 1,
    outOfRangeCount: 1,
  });
});

test('incompleteOnly omits complete nodes', async () => {
  const nodes = await storage.loadNodes(table, { incompleteOnly: true });
  expect(nodes.map(node => node.value)).toEqual(['Süd']);
});

test('rows are paged by cursor in both directions', async () => {
  const path = buildPath(['Süd']);
  expect(await storage.loadRows(table, { path, after: rows[1] })).toEqual([
    rows[3],
    rows[4],
  ]);
  expect(
    await storage.loadRows(table, {
      path,
      before: rows[4],
      isReversed: true,
      limit: 1,
    }),
  ).toEqual([rows[3]]);
});

test.each([
  ['SUD', [1, 3, 4]],
  ['boitier', [1]],
  ['*', [0]],
  ['[x', [2]],
  ['?', []],
  ['0,25', [4]],
])('searching for %j finds rows %j', async (query, expected) => {
  expect(await searchRowIndexes(query)).toEqual(expected);
});
