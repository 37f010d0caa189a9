import { readStoredFile, seedPhotoReport, seedTable } from '../support/Exports';
import { expectNoLeftovers, takeSnapshot } from '../support/Snapshot';
import { launchTestApp, readTableValues } from '../support/TestApp';

// These identify or locate a record, so they differ in a copy.
const LOCAL_FIELDS = [
  'table_key',
  'row_key',
  'photo_key',
  'change_key',
  'action_id',
  'uri',
];

let app;
let report;
let table;

beforeEach(async () => {
  app = await launchTestApp();
  const fixture = await seedPhotoReport(app);
  ({ report, table } = fixture);
  await app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: fixture.rows[0].id,
    columnId: table.columns[0].id,
    value: 'East',
  });
});

const duplicateReport = task =>
  app.controllers.reports.duplicateReport(report.id, task);

const readRecords = async (sqlTable, tableId) => {
  const records = await app.device.sql.query(
    `SELECT * FROM ${sqlTable}
     WHERE table_key = (SELECT table_key FROM report_tables WHERE id = ?)`,
    [tableId],
  );
  return records.map(record =>
    Object.entries(record).filter(([field]) => !LOCAL_FIELDS.includes(field)),
  );
};

test.each(['table_columns', 'table_rows', 'row_search', 'photos', 'changes'])(
  'copies every field of %s',
  async sqlTable => {
    const expected = await readRecords(sqlTable, table.id);
    const copy = await duplicateReport();
    expect(expected).not.toEqual([]);
    expect(await readRecords(sqlTable, copy.tables[0].id)).toEqual(expected);
  },
);

test('copies a table of several pages', async () => {
  const rows = Array.from({ length: 4100 }, (_, index) => [String(index)]);
  await seedTable(app, report.id, {
    name: 'Large',
    columns: [{ name: 'Fiber' }],
    rows,
  });
  const copy = await duplicateReport();
  expect(await readTableValues(app, copy.tables[1].id)).toEqual(rows);
});

test('gives each copy a name of its own', async () => {
  expect((await duplicateReport()).name).toBe('Job (copy)');
  expect((await duplicateReport()).name).toBe('Job (copy)_2');
});

test('the copy keeps its photos when the original is deleted', async () => {
  const copy = await duplicateReport();
  await app.controllers.reports.deleteReport(report.id);
  await expectNoLeftovers(app);
  expect(
    readStoredFile(app, `${copy.directory}/photos/north.jpg`).toString(),
  ).toBe('jpeg North');
});

test('undo in the original does not change the copy', async () => {
  const copy = await duplicateReport();
  const action = await app.controllers.undo.loadLastAction(report.id);
  await app.controllers.undo.undoAction({
    reportId: report.id,
    actionId: action.id,
  });
  expect((await readTableValues(app, copy.tables[0].id))[0][0]).toBe('East');
});

test('a missing photo file does not prevent a copy', async () => {
  await app.storage.removePath('Reports/Job/photos/north.jpg');
  const copy = await duplicateReport();
  expect(await app.storage.listDir(`${copy.directory}/photos`)).toMatchObject([
    { name: 'south.jpg' },
  ]);
});

test('a cancelled copy leaves nothing', async () => {
  const expected = await takeSnapshot(app);
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.5 && controller.abort(),
  };
  await expect(duplicateReport(task)).rejects.toThrow('cancelled');
  expect(await takeSnapshot(app)).toEqual(expected);
});

describe('with a concurrent write', () => {
  /** Starts `write` at the first progress report, and resolves the copy. */
  const duplicateDuring = async write => {
    let pendingWrite;
    const copy = await duplicateReport({
      onProgress: () => {
        pendingWrite ??= write();
      },
    });
    await pendingWrite;
    return copy;
  };

  test('the copy has its photos when the original is deleted', async () => {
    const copy = await duplicateDuring(() =>
      app.controllers.reports.deleteReport(report.id),
    );
    expect(await app.controllers.reports.countPhotos(copy.id)).toBe(2);
  });

  test('the copy has the values of a column that is deleted in the original', async () => {
    const expected = await readTableValues(app, table.id);
    const copy = await duplicateDuring(() =>
      app.controllers.tables.changeColumns({
        tableId: table.id,
        columns: table.columns.slice(0, 1),
      }),
    );
    expect(await readTableValues(app, copy.tables[0].id)).toEqual(expected);
  });
});
