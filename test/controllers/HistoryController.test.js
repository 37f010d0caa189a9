import { removeColumn, updateColumn } from '../../src/Core/ColumnDrafts';
import { describeHistoryEntry } from '../../src/Utils/HistoryTexts';
import { readStoredFile } from '../support/Exports';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';
import { takePhoto } from '../support/TestPhotos';

// More than one page of the export.
const ROW_COUNT = 260;

let app;
let history;
let table;
let reportId;
let rowIds;

beforeEach(async () => {
  app = await launchTestApp();
  const fixture = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Note' },
      { name: 'Photo', type: 'photo' },
    ],
    rows: Array.from({ length: ROW_COUNT }, () => ['North', 'imported']),
  });
  history = app.controllers.history;
  table = fixture.table;
  reportId = table.reportId;
  rowIds = { tableId: table.id, rowId: fixture.rows[0].id };
  await app.controllers.settings.updateSettings({ crewName: 'Crew A' });
});

const saveNote = value =>
  app.controllers.edits.saveCell({
    ...rowIds,
    columnId: table.columns[1].id,
    value,
  });

const fillNotes = () =>
  app.controllers.fills.fillColumn({
    tableId: table.id,
    columnId: table.columns[1].id,
    value: 'done',
    overwrites: true,
  });

const changeColumns = columns =>
  app.controllers.tables.changeColumns({ tableId: table.id, columns });

const loadRowEntries = origin =>
  history.loadEntries({ reportId, ...rowIds }, { origin, limit: 60 });

const restoreOldValue = async (entryIndex = 0) => {
  const entry = (await loadRowEntries())[entryIndex];
  return history.restoreValue({ ...entry, value: entry.oldValue });
};

const loadNote = async () => (await readTableValues(app, table.id))[0][1];

const takeAndRemovePhoto = async () => {
  const cellIds = { ...rowIds, columnId: table.columns[2].id };
  const fileName = await takePhoto(app, cellIds);
  await app.controllers.photos.removePhoto(cellIds, fileName);
  return fileName;
};

const exportLines = async target => {
  const { files } = await history.exportHistory(target);
  return String(readStoredFile(app, files[0].path)).trim().split('\r\n');
};

describe('entries', () => {
  test('name the crew, both values and the method, newest first', async () => {
    await saveNote('typed');
    const { actionId } = await fillNotes();
    await app.controllers.undo.undoAction({ reportId, actionId });
    expect(await loadRowEntries()).toMatchObject([
      { crew: 'Crew A', oldValue: 'done', newValue: 'typed', kind: 'undone' },
      { crew: 'Crew A', oldValue: 'typed', newValue: 'done', kind: 'filled' },
      {
        crew: 'Crew A',
        oldValue: 'imported',
        newValue: 'typed',
        kind: 'typed',
      },
    ]);
  });

  test('tell a merged change from a local one', async () => {
    await saveNote('local');
    const [entry] = await loadRowEntries();
    await app.storage.runTransaction(transaction =>
      transaction.saveChanges(table, [
        { ...entry, id: 'remote', isMerged: true, actionId: null },
      ]),
    );
    expect(
      (await loadRowEntries('merged')).map(describeHistoryEntry),
    ).toMatchObject([{ method: 'Typed, merged' }]);
  });

  test('of a report exclude those of its duplicate', async () => {
    await saveNote('typed');
    await app.controllers.reports.duplicateReport(reportId);
    expect(await history.loadEntries({ reportId }, { limit: 60 })).toHaveLength(
      1,
    );
  });
});

describe('a restore', () => {
  test('is a new change', async () => {
    await saveNote('typed');
    await restoreOldValue();
    expect(await loadNote()).toBe('imported');
    expect(await loadRowEntries()).toMatchObject([
      { kind: 'restored' },
      { kind: 'typed' },
    ]);
  });

  test('can be undone', async () => {
    await saveNote('typed');
    await app.controllers.undo.undoAction({
      reportId,
      actionId: await restoreOldValue(),
    });
    expect(await loadNote()).toBe('typed');
  });

  test('offers each value of a change except the current one', async () => {
    await saveNote('first');
    await saveNote('second');
    const options = await Promise.all(
      (await loadRowEntries()).map(history.loadRestoreOptions),
    );
    expect(options.map(({ values }) => values)).toEqual([
      ['first'],
      ['imported', 'first'],
    ]);
  });

  test.each([
    [
      'columnLocked',
      (columns, id) => updateColumn(columns, id, { isLocked: true }),
    ],
    ['restoreColumnDeleted', removeColumn],
  ])('is refused with %s', async (kind, editColumns) => {
    await saveNote('typed');
    await changeColumns(editColumns(table.columns, table.columns[1].id));
    await expect(restoreOldValue()).rejects.toMatchObject({ kind });
  });

  test('is refused in a deleted row', async () => {
    await saveNote('typed');
    await app.controllers.edits.deleteRow(rowIds);
    await expect(restoreOldValue(1)).rejects.toMatchObject({
      kind: 'restoreRowDeleted',
    });
  });

  test('brings back a deleted row', async () => {
    await app.controllers.edits.deleteRow(rowIds);
    await restoreOldValue();
    expect(await readTableValues(app, table.id)).toHaveLength(ROW_COUNT);
  });

  test('brings back the file of a removed photo', async () => {
    const fileName = await takeAndRemovePhoto();
    await restoreOldValue();
    expect(app.device.files.listFiles()).toEqual([
      `Reports/Job/photos/${fileName}`,
    ]);
  });

  test('is refused when the removed photo has no file', async () => {
    const fileName = await takeAndRemovePhoto();
    await app.storage.removePath('Trash');
    await expect(restoreOldValue()).rejects.toMatchObject({
      kind: 'restorePhotoMissing',
      details: { fileName },
    });
  });
});

describe('the CSV export', () => {
  test('guards a value that a spreadsheet would run', async () => {
    await saveNote('=1+1');
    expect(await exportLines({ reportId })).toEqual([
      'Time,Crew,Table,Location,Row,Field,Old value,New value,How',
      expect.stringMatching(
        /^[\d-]+ [\d:+-]+,Crew A,Splices,North,'=1\+1,Note,imported,'=1\+1,Typed$/,
      ),
    ]);
  });

  test('has each change once, across pages of one timestamp', async () => {
    await saveNote('typed');
    await fillNotes();
    expect((await exportLines({ reportId })).slice(1)).toHaveLength(
      ROW_COUNT + 1,
    );
  });

  test('of a row has only its changes', async () => {
    await fillNotes();
    expect((await exportLines({ reportId, ...rowIds })).slice(1)).toHaveLength(
      1,
    );
  });
});
