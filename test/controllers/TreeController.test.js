import { launchTestApp, seedReport } from '../support/TestApp';

const COLUMNS = [
  { name: 'Cable', hierarchyLevel: 0 },
  { name: 'Tube', hierarchyLevel: 1 },
  { name: 'Fiber' },
  { name: 'Loss', required: true },
  { name: 'Tube colour' },
];
const ROWS = [
  ['B', '1', 'f1', '0.1', 'Blue'],
  ['A', '1', 'f2', '', 'Red'],
  ['B', '2', 'f3', '', 'Orange'],
  ['B', '1', 'f4', '0.1', 'blue'],
  ['B', '2', 'f5', '0.1', 'Green'],
];

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const loadWindow = async ({
  columns = COLUMNS,
  rows = ROWS,
  filter,
  ...request
}) => {
  const { table } = await seedReport(app, { columns, rows });
  return app.controllers.tree
    .createListReader(table, filter)
    .loadWindow({ limit: 20, ...request });
};

const getNames = ({ items }) =>
  items.map(({ node, row }) => (node ? node.value : row.values[2]));

test('an expanded node is followed by its children', async () => {
  const expandedNodes = [['B', '1'], ['B']];
  expect(getNames(await loadWindow({ expandedNodes }))).toEqual([
    'B',
    '1',
    'f1',
    'f4',
    '2',
    'A',
  ]);
});

test('an expanded node under a collapsed one stays hidden', async () => {
  expect(getNames(await loadWindow({ expandedNodes: [['B', '1']] }))).toEqual([
    'B',
    'A',
  ]);
});

test('a table without a hierarchy is a flat list in file order', async () => {
  const columns = COLUMNS.map(({ name }) => ({ name }));
  expect(getNames(await loadWindow({ columns }))).toEqual([
    'f1',
    'f2',
    'f3',
    'f4',
    'f5',
  ]);
});

test('incompleteOnly hides complete nodes and rows, expanded or not', async () => {
  const treeWindow = await loadWindow({
    filter: { incompleteOnly: true },
    expandedNodes: [['B'], ['B', '1'], ['B', '2']],
  });
  expect(getNames(treeWindow)).toEqual(['B', '2', 'f3', 'A']);
});

test('a search lists the matching rows under the node', async () => {
  const treeWindow = await loadWindow({
    filter: { hierarchyValues: ['B'], query: 'F' },
    startIndex: 1,
    limit: 2,
  });
  expect([treeWindow.itemCount, getNames(treeWindow)]).toEqual([
    4,
    ['f3', 'f4'],
  ]);
});

test('a window crosses the end of a long expanded node', async () => {
  const tubeRows = Array.from({ length: 500 }, (_, index) => [
    'A',
    `t${index}`,
  ]);
  const treeWindow = await loadWindow({
    rows: [...tubeRows, ['B']],
    expandedNodes: [['A']],
    startIndex: 499,
  });
  expect([treeWindow.itemCount, getNames(treeWindow)]).toEqual([
    502,
    ['t498', 't499', 'B'],
  ]);
});

test('a tube has a color only when its rows agree on one', async () => {
  const { items } = await loadWindow({ filter: { hierarchyValues: ['B'] } });
  expect(items.map(({ node }) => node.colorCell.value)).toEqual(['Blue', '']);
});
