import { createTableDraft, TEMPLATES } from '../../src/Core/Templates';
import {
  readStoredFile,
  readZipTexts,
  seedPhotoReport,
  seedTable,
} from '../support/Exports';
import {
  expectNoLeftovers,
  hashFiles,
  takeSnapshot,
} from '../support/Snapshot';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

const [SPLICE_SHEET] = TEMPLATES;

let app;
let reports;
let tables;

beforeEach(async () => {
  app = await launchTestApp();
  ({ reports, tables } = app.controllers);
});

const createDrafts = count =>
  Array.from({ length: count }, () => createTableDraft(SPLICE_SHEET));

describe('new report', () => {
  test('every template with columns can be saved unedited', async () => {
    const drafts = TEMPLATES.filter(({ columns }) => columns.length > 0).map(
      template => createTableDraft(template),
    );
    const { id } = await reports.createReport({ name: 'Job', tables: drafts });
    expect(await app.storage.loadReport(id)).toMatchObject({
      source: 'new',
      tables: [{ name: 'Splices' }, { name: 'Drops' }, { name: 'Cabinets' }],
    });
  });

  test('a splice sheet passes a negative loss and N/A, and flags one above 0.3 dB', async () => {
    const { table } = await seedReport(app, {
      columns: SPLICE_SHEET.columns.filter(({ name }) => name === 'Loss'),
      rows: [['-0.02'], ['0.3'], ['N/A'], ['0.31']],
    });
    expect(await app.storage.loadTotals(table)).toMatchObject({
      filledCount: 4,
      outOfRangeCount: 1,
    });
  });

  test('a twenty-first table is refused', async () => {
    const { id } = await reports.createReport({
      name: 'Job',
      tables: createDrafts(20),
    });
    await expect(
      reports.addTables({ reportId: id, tables: createDrafts(1) }),
    ).rejects.toThrow('tooManyTables');
  });
});

describe('rename', () => {
  let fixture;

  const exportZip = async () => {
    const { files } = await app.controllers.exports.exportZip(
      { reportId: fixture.report.id },
      { conflictResolution: 'replace' },
    );
    return readZipTexts(readStoredFile(app, files[0].path));
  };

  const renameEverything = async () => {
    const { report, table } = fixture;
    await reports.renameReport({ reportId: report.id, name: 'Phase 2' });
    await tables.renameTable({ tableId: table.id, name: 'Joints' });
    await tables.changeColumns({
      tableId: table.id,
      columns: table.columns.map(column => ({
        ...column,
        name: `${column.name} 2`,
      })),
    });
  };

  beforeEach(async () => {
    fixture = await seedPhotoReport(app);
  });

  test('the next export holds every value and photo', async () => {
    await renameEverything();
    expect(await exportZip()).toMatchObject({
      'Joints.csv':
        '\ufeffArea 2,Photo 2\r\nNorth,north.jpg\r\nSouth,south.jpg\r\n',
      'photos/north.jpg': 'jpeg North',
      'photos/south.jpg': 'jpeg South',
    });
  });

  test('photo files and earlier exports are untouched', async () => {
    await exportZip();
    const expected = hashFiles(app.device);
    await renameEverything();
    expect(hashFiles(app.device)).toEqual(expected);
  });
});

describe('deletion', () => {
  let report;
  let table;

  beforeEach(async () => {
    const fixture = await seedPhotoReport(app);
    ({ report, table } = fixture);
    // Moves one of the two photos to the trash.
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: fixture.rows[0].id,
    });
  });

  test('a report without exports leaves no record, file or directory', async () => {
    await reports.deleteReport(report.id);
    expect(await takeSnapshot(app)).toEqual(
      await takeSnapshot(await launchTestApp()),
    );
  });

  test.each([
    ['report', () => reports.deleteReport(report.id)],
    ['table', () => tables.deleteTable(table.id)],
  ])('a %s leaves no quick keys', async (_name, deleteOwner) => {
    const { runs } = app.controllers;
    const [column] = table.columns;
    await runs.saveQuickKeys(table, column, { keys: [{ value: '0.02' }] });
    await deleteOwner();
    expect((await runs.loadQuickKeys(table, column)).keys).toEqual([]);
  });

  test('a report leaves its exports', async () => {
    const { files } = await app.controllers.exports.exportCsv(
      { reportId: report.id },
      {},
    );
    await reports.deleteReport(report.id);
    expect(app.device.files.listFiles()).toEqual([files[0].path]);
  });

  test('a large report is deleted, and frees space, when nothing can grow', async () => {
    await seedTable(app, report.id, {
      name: 'Large',
      columns: [{ name: 'Note' }],
      rows: Array(1200).fill(['x'.repeat(400)]),
    });
    const fullSize = await app.storage.getDatabaseSize();
    // SQLite raises this limit to the current page count.
    await app.device.sql.query('PRAGMA max_page_count = 1');
    app.device.files.setFreeSpace(0);

    await reports.deleteReport(report.id);
    await expectNoLeftovers(app);
    expect(await app.storage.getDatabaseSize()).toBeLessThan(fullSize / 4);
  });

  test('the preview of a table counts its live values and photos', async () => {
    expect(await tables.previewTableDeletion(table.id)).toEqual({
      valueCount: 2,
      photoCount: 1,
    });
  });

  test('a table takes its attached and removed photos with it', async () => {
    await tables.deleteTable(table.id);
    expect(app.device.files.listFiles()).toEqual([]);
  });

  test('a table leaves the rows and photos of other tables', async () => {
    const otherTable = await seedTable(app, report.id, {
      name: 'Other',
      columns: [{ name: 'Note' }],
      rows: [['a']],
    });
    const expected = hashFiles(app.device);
    await tables.deleteTable(otherTable.id);
    expect(hashFiles(app.device)).toEqual(expected);
    expect(await readTableValues(app, table.id)).toEqual([
      ['South', 'south.jpg'],
    ]);
  });
});

test('storage usage adds up the database, photos, trash and exports', async () => {
  const { table, rows } = await seedPhotoReport(app);
  await app.controllers.edits.deleteRow({
    tableId: table.id,
    rowId: rows[0].id,
  });
  await app.storage.writeFile('Reports/Job/day1.zip', 'zip');
  const databaseBytes = await app.storage.getDatabaseSize();

  expect(databaseBytes).toBeGreaterThan(0);
  expect(await app.controllers.usage.loadStorageUsage()).toEqual({
    databaseBytes,
    photoBytes: 10,
    trashBytes: 10,
    exportBytes: 3,
    totalBytes: databaseBytes + 23,
  });
});
