import { readStoredFile, seedPhotoReport } from '../support/Exports';
import { hashFiles } from '../support/Snapshot';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

let app;
let reportId;

beforeEach(async () => {
  app = await launchTestApp();
  reportId = (await seedPhotoReport(app)).report.id;
});

const listOutputNames = () =>
  app.device.files
    .listFiles('/documents/Reports/Job')
    .filter(path => !path.startsWith('photos/'));

const exportCsv = (name, options) =>
  app.controllers.exports.exportCsv({ reportId, name }, options);

const exportZip = (name, options) =>
  app.controllers.exports.exportZip({ reportId, name }, options);

const createZip = (name, options) =>
  app.controllers.files.createZip(
    { directory: 'Reports/Job', names: ['photos'], name },
    options,
  );

describe.each([
  ['Export CSV', exportCsv, 'csv'],
  ['Export ZIP', exportZip, 'zip'],
  ['Create ZIP', createZip, 'zip'],
])('%s', (_, writeOutput, extension) => {
  test('asks about a name that is taken, ignoring case', async () => {
    await writeOutput('Day1');
    await expect(writeOutput('day1')).rejects.toMatchObject({
      kind: 'outputNameTaken',
      details: { fileNames: [`Day1.${extension}`] },
    });
  });

  test('Replace leaves only the new spelling', async () => {
    await writeOutput('Day1');
    await writeOutput('day1', { conflictResolution: 'replace' });
    expect(listOutputNames()).toEqual([`day1.${extension}`]);
  });

  test('Keep both numbers the new file', async () => {
    await writeOutput('day1');
    await writeOutput('day1', { conflictResolution: 'keepBoth' });
    expect(listOutputNames()).toEqual([
      `day1.${extension}`,
      `day1_2.${extension}`,
    ]);
  });

  test('two simultaneous calls write once', async () => {
    const outcomes = await Promise.allSettled([
      writeOutput('day1'),
      writeOutput('day1'),
    ]);
    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { reason: { kind: 'outputNameTaken' } },
    ]);
  });

  test('progress rises to 1', async () => {
    const fractions = [];
    await writeOutput('day1', { onProgress: value => fractions.push(value) });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  test('cancelling keeps the previous file and leaves no partial one', async () => {
    await app.storage.writeFile(`Reports/Job/day1.${extension}`, 'previous');
    const expectedHashes = hashFiles(app.device);
    const abortController = new AbortController();
    await expect(
      writeOutput('day1', {
        conflictResolution: 'replace',
        signal: abortController.signal,
        onProgress: () => abortController.abort(),
      }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(hashFiles(app.device)).toEqual(expectedHashes);
  });

  test('too little free space is refused before anything is written', async () => {
    app.device.files.setFreeSpace(10);
    const write = jest.spyOn(app.device.files, 'write');
    await expect(writeOutput('day1')).rejects.toMatchObject({
      kind: 'storageFull',
    });
    expect(write).not.toHaveBeenCalled();
  });
});

test('an export is recorded with its kind, path and size', async () => {
  await exportZip('day1');
  const path = 'Reports/Job/day1.zip';
  expect(await app.storage.listExportRecords(reportId)).toMatchObject([
    {
      reportId,
      kind: 'zip',
      path,
      sizeBytes: readStoredFile(app, path).length,
    },
  ]);
});

describe('an edit to the last row during an export', () => {
  let table;
  let exportedText;

  beforeEach(async () => {
    const seed = await seedReport(app, {
      columns: [{ name: 'Note' }],
      rows: Array(3000).fill(['before']),
    });
    table = seed.table;
    reportId = seed.report.id;
    let pendingEdit;
    const { files } = await exportCsv('day1', {
      onProgress: () => {
        pendingEdit ??= app.controllers.edits.saveCell({
          tableId: table.id,
          rowId: seed.rows.at(-1).id,
          columnId: table.columns[0].id,
          value: 'edited',
        });
      },
    });
    await pendingEdit;
    exportedText = readStoredFile(app, files[0].path).toString();
  });

  test('does not enter the file', () => {
    expect(exportedText).toBe(`\ufeffNote\r\n${'before\r\n'.repeat(3000)}`);
  });

  test('is saved', async () => {
    expect((await readTableValues(app, table.id)).at(-1)).toEqual(['edited']);
  });
});
