import { buildPath } from '../../src/Core/Hierarchy';
import { forEachPage } from '../../src/Core/Paging';
import { describeHistoryEntry } from '../../src/Utils/HistoryTexts';
import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let history;
let table;
let reportId;
let rows;

beforeEach(async () => {
  app = await launchTestApp();
  ({ table, rows } = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Cabinet', hierarchyLevel: 1 },
      { name: 'Note' },
    ],
    rows: [
      ['North', 'C1', ''],
      ['North', 'C2', ''],
      ['North', 'C1', ''],
      ['South', 'C3', 'imported'],
    ],
  }));
  history = app.controllers.history;
  reportId = table.reportId;
  // In memory, two actions can run within one millisecond.
  let time = Date.now();
  const { toISOString } = Date.prototype;
  jest
    .spyOn(Date.prototype, 'toISOString')
    .mockImplementation(() => toISOString.call(new Date(++time)));
});

afterEach(() => jest.restoreAllMocks());

const fillNotes = (value, hierarchyValues = []) =>
  app.controllers.fills.fillColumn({
    tableId: table.id,
    columnId: table.columns[2].id,
    path: buildPath(hierarchyValues),
    value,
    overwrites: true,
  });

const approveTable = () =>
  app.controllers.reviews.reviewNode({
    tableId: table.id,
    review: { status: 'approved', note: '' },
  });

const loadGroups = options =>
  history.loadGroups(reportId, { limit: 60, ...options });

const loadAllPages = async loadPage => {
  const items = [];
  await forEachPage(loadPage, page => {
    items.push(...page);
  });
  return items;
};

const summarizeGroup = group => [
  describeHistoryEntry(group).title,
  group.rowCount,
];

test('a fill is one entry, above an earlier edit', async () => {
  await app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[2].id,
    value: 'typed',
  });
  await fillNotes('done');
  expect(await loadGroups()).toMatchObject([
    { kind: 'filled', newValue: 'done', rowCount: 4 },
    { kind: 'typed', newValue: 'typed', rowCount: 1, rowId: rows[0].id },
  ]);
});

test('a group tells whether its old or new values differ', async () => {
  const { actionId } = await fillNotes('done');
  await app.controllers.undo.undoAction({ reportId, actionId });
  expect(await loadGroups()).toMatchObject([
    { kind: 'undone', hasMixedOldValues: 0, hasMixedNewValues: 1 },
    { kind: 'filled', hasMixedOldValues: 1, hasMixedNewValues: 0 },
  ]);
});

// North's first and last rows are both in C1, and a row between them is not.
test.each([[[]], [['North']], [['North', 'C1']]])(
  'a fill of the node %j has that location',
  async hierarchyValues => {
    await fillNotes('done', hierarchyValues);
    const [group] = await loadGroups();
    expect(group.nodeLabels).toEqual(hierarchyValues);
  },
);

test('the approvals that a fill clears are a separate group', async () => {
  await approveTable();
  await fillNotes('done', ['North']);
  expect((await loadGroups({ origin: 'filled' })).map(summarizeGroup)).toEqual([
    ['Review', 3],
    ['Note', 3],
  ]);
});

test('paging returns each group once, also within one timestamp', async () => {
  await approveTable();
  await fillNotes('done', ['North']);
  const groups = await loadAllPages(after => loadGroups({ after, limit: 1 }));
  expect(groups.map(summarizeGroup)).toEqual([
    ['Review', 3],
    ['Note', 3],
    ['Review', 4],
  ]);
});

test('a group excludes the changes of the report’s duplicate', async () => {
  await fillNotes('done');
  await app.controllers.reports.duplicateReport(reportId);
  expect((await loadGroups()).map(summarizeGroup)).toEqual([['Note', 4]]);
});

test('a group’s entries are its own changes, across pages', async () => {
  await approveTable();
  await fillNotes('done');
  const [, { changeKey: groupChangeKey }] = await loadGroups();
  await fillNotes('later');
  const entries = await loadAllPages(after =>
    history.loadEntries({ reportId, groupChangeKey }, { after, limit: 3 }),
  );
  expect(entries.map(entry => [entry.oldValue, entry.newValue])).toEqual([
    ['imported', 'done'],
    ['', 'done'],
    ['', 'done'],
    ['', 'done'],
  ]);
});
