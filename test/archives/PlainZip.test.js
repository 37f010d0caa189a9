import { getColumnDefinition } from '../../src/Core/Columns';
import { importZip, openZip, previewArchive } from '../support/ArchiveImport';
import { readStoredFile, seedPhotoReport, seedTable } from '../support/Exports';
import { exportHandOver, restoreZip } from '../support/HandOvers';
import {
  expectNoLeftovers,
  expectTotalsToMatchCells,
} from '../support/Snapshot';
import { launchTestApp, readTableValues } from '../support/TestApp';
import { createZip, readZip, renameEntries } from '../support/Zips';

const REPORT_DIRECTORY = 'Reports/Week 2';
const ENTRIES = {
  'Câbles.csv': 'Cable,Proof\nC1,été.jpg|b.jpg\nC2,\n',
  'photos/été.jpg': 'first',
  'photos/b.jpg': 'second',
};

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

/** The text of each file in the report's directory, by relative path. */
const readReportFiles = () =>
  Object.fromEntries(
    app.device.files
      .listFiles(app.storage.getAbsolutePath(REPORT_DIRECTORY))
      .map(path => [
        path,
        readStoredFile(app, `${REPORT_DIRECTORY}/${path}`).toString(),
      ]),
  );

/** Imports a table whose Proof column has `values`, beside `otherEntries`. */
const importProofs = async (values, otherEntries) => {
  const lines = values.map((value, index) => `C${index},"${value}"`);
  const { report, summary } = await importZip(app, {
    'Job.csv': ['Id,Proof', ...lines].join('\n'),
    ...otherEntries,
  });
  const [table] = report.tables;
  const rows = await readTableValues(app, table.id);
  await expectNoLeftovers(app);
  await expectTotalsToMatchCells(app);
  return {
    summary,
    type: table.columns[1].type,
    values: rows.map(row => row[1]),
  };
};

test.each([
  ['as exported', ENTRIES],
  ['in an enclosing directory', renameEntries(ENTRIES, name => `Job/${name}`)],
  [
    'with backslashes',
    {
      'photos\\': '',
      ...renameEntries(ENTRIES, name => name.replace('/', '\\')),
    },
  ],
  ['with NFD names', renameEntries(ENTRIES, name => name.normalize('NFD'))],
  [
    'with upper-case photo names',
    renameEntries(ENTRIES, name =>
      name.replace(/^photos.*|csv$/, part => part.toUpperCase()),
    ),
  ],
  [
    'with system files',
    {
      ...ENTRIES,
      '__MACOSX/._Câbles.csv': 'x',
      '.DS_Store': 'x',
      'photos/._b.jpg': 'x',
      'photos/Thumbs.db': 'x',
    },
  ],
])('a plain ZIP %s gives the same report', async (_, entries) => {
  const { report } = await importZip(app, entries);

  expect(report).toMatchObject({
    name: 'Week 2',
    tables: [{ name: 'Câbles' }],
  });
  expect(await readTableValues(app, report.tables[0].id)).toEqual([
    ['C1', 'été.jpg|b.jpg'],
    ['C2', ''],
  ]);
  expect(readReportFiles()).toEqual({
    'photos/été.jpg': 'first',
    'photos/b.jpg': 'second',
  });
  await expectNoLeftovers(app);
});

describe('a report’s own ZIP', () => {
  const exportZip = async ({ id }) => {
    const { files } = await app.controllers.exports.exportZip({ reportId: id });
    return readStoredFile(app, files[0].path);
  };

  const seedTwoTables = async () => {
    const { report } = await seedPhotoReport(app);
    await seedTable(app, report.id, {
      name: 'Cabinets',
      columns: [
        { name: 'State', type: 'choice', choices: ['Done'], required: true },
      ],
      rows: [['Done']],
    });
    return app.storage.loadReport(report.id);
  };

  test('exports the same files again on another phone', async () => {
    const zip = await exportZip(await seedTwoTables());
    app = await launchTestApp();

    const { report } = await importZip(app, zip);

    expect(await readZip(await exportZip(report))).toEqual(await readZip(zip));
  });

  test('gets its column settings back on the same phone', async () => {
    const listDefinitions = ({ tables }) =>
      tables.map(table => table.columns.map(getColumnDefinition));
    const original = await seedTwoTables();

    const { report } = await importZip(app, await exportZip(original));

    expect(listDefinitions(report)).toEqual(listDefinitions(original));
  });
});

describe('photo columns', () => {
  test('include one whose first photo comes after the preview’s rows', async () => {
    const { type } = await importProofs([...Array(15000).fill(''), 'a.jpg'], {
      'a.jpg': 'x',
    });
    expect(type).toBe('photo');
  });

  test('include one that mostly holds a placeholder', async () => {
    const { type } = await importProofs(['none', 'none', 'a.jpg'], {
      'a.jpg': 'x',
    });
    expect(type).toBe('photo');
  });

  test('exclude free text that names a photo once', async () => {
    const { type } = await importProofs(['Lid cracked', 'Resealed', 'a.jpg'], {
      'a.jpg': 'x',
    });
    expect(type).toBe('text');
  });
});

test('a named photo without a file is counted, and its name is kept', async () => {
  const { summary, values } = await importProofs(['a.jpg|lost.jpg'], {
    'a.jpg': 'x',
  });
  expect(summary).toMatchObject({
    attachedCount: 1,
    absentCount: 1,
    absentNames: ['lost.jpg'],
  });
  expect(values).toEqual(['a.jpg|lost.jpg']);
});

test('files that no cell names are counted and kept', async () => {
  const { summary } = await importProofs([''], {
    'day1/a.jpg': '1',
    'day2/A.jpg': '2',
    'trace #1.sor': '3',
  });
  expect(summary).toMatchObject({ unnamedCount: 2, otherFileCount: 1 });
  expect(readReportFiles()).toEqual({
    'Other files/a.jpg': '1',
    'Other files/A_2.jpg': '2',
    'Other files/trace -1.sor': '3',
  });
});

test('a photo that two cells name is copied under a free name', async () => {
  const { summary, values } = await importProofs(
    ['a.png', 'a.png', 'Job_Proof_01.png'],
    { 'a.png': 'x' },
  );
  expect(values).toEqual(['a.png', 'Job_Proof_02.png', 'Job_Proof_01.png']);
  expect(summary.renamedCount).toBe(1);
  expect(readReportFiles()).toEqual({
    'photos/a.png': 'x',
    'photos/Job_Proof_02.png': 'x',
  });
});

test('a photo with an illegal name is renamed', async () => {
  const { values } = await importProofs(['tray #1.jpg'], {
    'tray #1.jpg': 'x',
  });
  expect(values).toEqual(['Job_Proof_01.jpg']);
});

test('a cell may separate its photos with commas or semicolons', async () => {
  const { values } = await importProofs(['a.jpg, b.jpg;c.jpg'], {
    'a.jpg': '1',
    'b.jpg': '2',
    'c.jpg': '3',
  });
  expect(values).toEqual(['a.jpg|b.jpg|c.jpg']);
});

test('a path in a cell tells photos of one name apart', async () => {
  await importProofs(['day2\\a.jpg'], { 'day1/a.jpg': '1', 'day2/a.jpg': '2' });
  expect(readReportFiles()).toEqual({
    'photos/a.jpg': '2',
    'Other files/a.jpg': '1',
  });
});

test('an ambiguous name attaches neither photo', async () => {
  const { summary } = await importProofs(['a.jpg'], {
    'day1/a.jpg': '1',
    'day2/a.jpg': '2',
  });
  expect(summary).toMatchObject({
    attachedCount: 0,
    skippedCount: 2,
    absentCount: 0,
  });
});

test('each CSV takes the photo in its own directory', async () => {
  await importZip(app, {
    'A/North.csv': 'Proof\na.jpg\n',
    'B/South.csv': 'Proof\na.jpg\n',
    'B/photos/a.jpg': 'south',
    'A/photos/a.jpg': 'north',
  });
  expect(readReportFiles()).toEqual({
    'photos/a.jpg': 'north',
    'photos/South_Proof_01.jpg': 'south',
  });
});

test('a cell’s eleventh photo is counted and kept', async () => {
  const names = Array.from({ length: 11 }, (_, index) => `${index + 1}.jpg`);
  const { summary } = await importProofs(
    [names.join('|')],
    Object.fromEntries(names.map(name => [name, name])),
  );
  expect(summary).toMatchObject({ attachedCount: 10, skippedCount: 1 });
  expect(readReportFiles()['Other files/11.jpg']).toBe('11.jpg');
});

describe('a Latin-1 CSV', () => {
  const entries = {
    ...ENTRIES,
    'Câbles.csv': Buffer.from(ENTRIES['Câbles.csv'], 'latin1'),
  };

  test('is previewed with the encoding error', async () => {
    const [source] = await previewArchive(app, await openZip(app, entries));
    expect(source.error.kind).toBe('csvNotUtf8');
  });

  test('gets its photos once Latin-1 is chosen', async () => {
    const { summary } = await importZip(app, entries, {
      choices: { encoding: 'latin1' },
    });
    expect(summary.attachedCount).toBe(2);
  });
});

test('imported photos travel on in a hand-over, in any letter case', async () => {
  const { report } = await importZip(app, {
    'Job.csv': 'Proof\nTray 1.png\n',
    'Tray 1.png': 'x',
  });
  const entries = await readZip(
    await exportHandOver({ ...app, reportId: report.id }),
  );
  app = await launchTestApp();

  await restoreZip(
    app,
    await createZip(renameEntries(entries, name => name.toUpperCase())),
  );

  expect(readReportFiles()).toEqual({ 'photos/Tray 1.png': 'x' });
});

test('cancelling at the last photo leaves nothing', async () => {
  const abortController = new AbortController();
  const task = {
    signal: abortController.signal,
    onProgress: fraction => fraction > 0.9 && abortController.abort(),
  };

  await expect(importZip(app, ENTRIES, { task })).rejects.toMatchObject({
    kind: 'cancelled',
  });
  expect(await app.storage.listReports()).toEqual([]);
  await expectNoLeftovers(app);
});
