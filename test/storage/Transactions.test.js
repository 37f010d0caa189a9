import {
  createRows,
  launchTestApp,
  readTableValues,
  seedReport,
} from '../support/TestApp';

const LARGE_VALUE = 'x'.repeat(400 * 1024);
const EXPORT_PATH = 'Reports/Job/day1.csv';

let app;
let table;

beforeEach(async () => {
  app = await launchTestApp();
  ({ table } = await seedReport(app, { columns: [{ name: 'Note' }] }));
});

const saveLargeRows = async transaction => {
  for (const row of createRows(Array(6).fill([LARGE_VALUE]))) {
    await transaction.saveRows(table, [row]);
  }
};

const countStagedPayloads = async () =>
  (await app.device.sql.query('SELECT 1 FROM staged_payloads')).length;

const replaceExport = (content, addWrites = () => {}) =>
  app.storage.withTempDirectory(async directory => {
    await app.storage.writeFile(`${directory}/export`, content);
    await app.storage.runTransaction(transaction => {
      transaction.moveFile(`${directory}/export`, EXPORT_PATH);
      addWrites(transaction);
    });
  });

test('a transaction too large for memory is staged and commits whole', async () => {
  await app.storage.runTransaction(async transaction => {
    await saveLargeRows(transaction);
    expect(await countStagedPayloads()).toBeGreaterThan(0);
  });
  expect(await readTableValues(app, table.id)).toEqual(
    Array(6).fill([LARGE_VALUE]),
  );
  expect(await countStagedPayloads()).toBe(0);
});

test('a staged transaction that throws leaves nothing', async () => {
  await expect(
    app.storage.runTransaction(async transaction => {
      await saveLargeRows(transaction);
      throw new Error('interrupted');
    }),
  ).rejects.toThrow('interrupted');
  expect(await readTableValues(app, table.id)).toEqual([]);
  expect(await countStagedPayloads()).toBe(0);
});

test('a move replaces the previous file', async () => {
  await replaceExport('old');
  await replaceExport('new');
  expect(await app.storage.readFile(EXPORT_PATH)).toBe('new');
  expect(app.device.files.listFiles()).toEqual([EXPORT_PATH]);
});

test('a failed commit restores the previous file', async () => {
  await replaceExport('old');
  const saveInvalidAction = transaction =>
    transaction.saveAction({
      id: 'a',
      reportId: 'unknown',
      kind: 'edit',
      createdAt: '',
    });
  await expect(replaceExport('new', saveInvalidAction)).rejects.toThrow(
    /NOT NULL/,
  );
  expect(await app.storage.readFile(EXPORT_PATH)).toBe('old');
  expect(app.device.files.listFiles()).toEqual([EXPORT_PATH]);
});

test('the app launches after an interrupted rollback whose source directory was removed', async () => {
  const { sql, files } = app.device;
  await app.storage.makeDirectory('Temp/archive');
  await app.storage.writeFile('Temp/archive/day1.csv', 'new');
  jest.spyOn(sql, 'batch').mockImplementationOnce(async () => {
    jest.spyOn(files, 'move').mockRejectedValueOnce(new Error('move failed'));
    throw new Error('commit failed');
  });
  await expect(
    app.storage.runTransaction(transaction =>
      transaction.moveFile('Temp/archive/day1.csv', EXPORT_PATH),
    ),
  ).rejects.toThrow('commit failed');
  await app.storage.removePath('Temp/archive');

  await launchTestApp(app.device);
  expect(files.listFiles()).toEqual([]);
});

test('a path cannot leave the documents directory', () => {
  expect(() => app.storage.getAbsolutePath('Reports/../../x')).toThrow(
    /relative and normalized/,
  );
});
