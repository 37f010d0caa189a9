import {
  editColumns,
  importCsv,
  importSource,
  previewCsv,
} from '../support/CsvImport';
import { takeSnapshot } from '../support/Snapshot';
import { launchTestApp } from '../support/TestApp';

const LONG_CSV = `Id,Note\n${`A,${'x'.repeat(500)}\n`.repeat(1000)}`;

let app;
let imports;
beforeEach(async () => {
  app = await launchTestApp();
  ({ imports } = app.controllers);
});

test('several files become the tables of one report, each with its own source', async () => {
  const sources = [
    await previewCsv(app, 'a;b\n', { fileName: 'North.csv' }),
    await previewCsv(app, 'a\tb\n', {
      fileName: 'north.txt',
      encoding: 'latin1',
    }),
  ];
  const { id } = await imports.importFiles({ reportName: 'Week 2', sources });
  expect(await app.storage.loadReport(id)).toMatchObject({
    name: 'Week 2',
    source: 'imported',
    tables: [
      {
        name: 'North',
        sourceFileName: 'North.csv',
        delimiter: ';',
        encoding: 'utf8',
      },
      {
        name: 'north_2',
        sourceFileName: 'north.txt',
        delimiter: '\t',
        encoding: 'latin1',
      },
    ],
  });
});

test('an existing report takes files up to its 20th table', async () => {
  const { report } = await importCsv(app, 'a,b\n');
  const source = await previewCsv(app, 'c,d\n');
  const addTables = count =>
    imports.importFiles({
      reportId: report.id,
      sources: Array(count).fill(source),
    });

  expect((await addTables(19)).tables).toHaveLength(20);
  await expect(addTables(1)).rejects.toMatchObject({ kind: 'tooManyTables' });
});

test('reordered columns keep their values', async () => {
  const source = await previewCsv(app, 'Id;Loss;Note\nA;0,35\n');
  const { rows } = await importSource(app, {
    ...source,
    columns: [...source.columns].reverse(),
  });
  expect(rows).toEqual([['', '0.35', 'A']]);
});

test('dates are converted in the order that the user chose', async () => {
  const source = editColumns(
    await previewCsv(app, 'Id,Visited\nA,03/04/2026\nB,soon\n'),
    {
      Visited: { type: 'date', dateOrder: 'dayFirst' },
    },
  );
  const { rows } = await importSource(app, source);
  expect(rows.map(values => values[1])).toEqual(['2026-04-03', 'soon']);
});

test('an error late in the second file names that file and leaves nothing', async () => {
  const sources = [
    await previewCsv(app, LONG_CSV),
    await previewCsv(app, `${LONG_CSV}B,x,y\n`),
  ];
  const before = await takeSnapshot(app);
  await expect(
    imports.importFiles({ reportName: 'Job', sources }),
  ).rejects.toMatchObject({
    kind: 'csvTooManyFields',
    details: { line: 1002, tableIndex: 1 },
  });
  expect(await takeSnapshot(app)).toEqual(before);
});

test.each([0.5, 1])(
  'cancelling at progress %d leaves nothing',
  async cancelFraction => {
    const sources = [await previewCsv(app, LONG_CSV)];
    const before = await takeSnapshot(app);
    const abortController = new AbortController();
    const task = {
      signal: abortController.signal,
      onProgress: fraction =>
        fraction >= cancelFraction && abortController.abort(),
    };
    await expect(
      imports.importFiles({ reportName: 'Job', sources }, task),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await takeSnapshot(app)).toEqual(before);
  },
);

test('listeners are notified of one commit for a whole import', async () => {
  const listener = jest.fn();
  app.controllers.subscribeToCommits(listener);
  await importCsv(app, LONG_CSV);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a file that the picker reports as oversize is refused without a copy', async () => {
  const copySpy = jest.spyOn(app.device.documents, 'copyFile');
  await expect(
    imports.stageFile({ uri: 'picked', name: 'a.csv', size: 25 * 1024 ** 2 }),
  ).rejects.toMatchObject({ kind: 'csvTooLarge' });
  expect(copySpy).not.toHaveBeenCalled();
});

test('a refused file loses the temporary copy that the picker made', async () => {
  const file = await app.device.createExternalFile('a.csv', 'a,b');

  await expect(
    imports.stageFile({ ...file, size: 25 * 1024 ** 2 }),
  ).rejects.toThrow();

  expect(await app.device.files.stat(file.path)).toBeNull();
});

test.each([
  ['deletes a temporary', true, []],
  ['keeps a permanent', false, ['Reports/a.csv']],
])('discarding %s stored file', async (_, isTemporary, expectedPaths) => {
  await app.storage.writeFile('Reports/a.csv', 'a,b');

  await imports.discardFiles([{ storedPath: 'Reports/a.csv', isTemporary }]);

  expect(app.device.files.listFiles()).toEqual(expectedPaths);
});

test('releasing a picked file deletes its copy', async () => {
  const { file } = await previewCsv(app, 'a,b\n');
  await imports.releaseFile(file);
  expect(app.device.files.listFiles()).toEqual([]);
});

test('releasing a stored file keeps it', async () => {
  await app.storage.writeFile('Reports/a.csv', 'a,b\n');
  await imports.releaseFile(
    await imports.stageFile({ storedPath: 'Reports/a.csv', name: 'a.csv' }),
  );
  expect(app.device.files.listFiles()).toEqual(['Reports/a.csv']);
});
