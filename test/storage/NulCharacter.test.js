import { exportCsvText } from '../support/CsvImport';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

// Instruments pad their values with NUL, and the phone's SQL driver reads plain
// text only up to that character.
const AREA = 'No\0rth';
const NOTE = 'tray\0two';

let app;
let report;
let table;
let rowIds;

beforeEach(async () => {
  app = await launchTestApp();
  const fixture = await seedReport(app, {
    columns: [{ name: 'Area', hierarchyLevel: 0 }, { name: 'Note' }],
    rows: [[AREA, NOTE]],
  });
  ({ report, table } = fixture);
  rowIds = { tableId: table.id, rowId: fixture.rows[0].id };
});

const saveNote = (value, visitId) =>
  app.controllers.edits.saveCell({
    ...rowIds,
    columnId: table.columns[1].id,
    value,
    visitId,
  });

const undoLastAction = async () => {
  const { id } = await app.storage.loadUndoableAction(report.id);
  await app.controllers.undo.undoAction({ reportId: report.id, actionId: id });
};

test('an export holds the whole value', async () => {
  expect(await exportCsvText(app, { reportId: report.id })).toContain(
    `${AREA},${NOTE}\r\n`,
  );
});

test('undo restores the whole value', async () => {
  await saveNote('first', 'visit');
  await saveNote('second', 'visit');

  await undoLastAction();

  expect(await readTableValues(app, table.id)).toEqual([[AREA, NOTE]]);
});

test('the history holds both values whole', async () => {
  await saveNote('\0edited');

  const changes = await app.storage.loadHistoryChanges(rowIds, { limit: 1 });

  expect(changes).toMatchObject([{ oldValue: NOTE, newValue: '\0edited' }]);
});

test('a node has the whole value', async () => {
  expect(await app.storage.loadNodes(table)).toMatchObject([{ value: AREA }]);
});

test('the distinct values of a column are whole', async () => {
  expect(await app.storage.loadDistinctValues(table, table.columns[1])).toEqual(
    [NOTE],
  );
});

test('a page of a column holds the whole value', async () => {
  const onPage = jest.fn();

  await app.storage.forEachColumnPage(
    table,
    { column: table.columns[1] },
    onPage,
  );

  expect(onPage.mock.calls).toEqual([[[NOTE]]]);
});

test('a review keeps its whole note', async () => {
  const review = { status: 'redo', note: NOTE };
  const [row] = await app.storage.loadRows(table, {});
  await app.storage.runTransaction(transaction =>
    transaction.saveRows(table, [{ ...row, review }]),
  );

  expect(await app.storage.loadRows(table, {})).toMatchObject([{ review }]);
});
