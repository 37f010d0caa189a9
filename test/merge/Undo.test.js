import { seedTable } from '../support/Exports';
import {
  exportHandOver,
  launchPhone,
  mergeFrom,
  mergeZip,
  startJob,
} from '../support/HandOvers';
import {
  addColumn,
  addPhoto,
  addRow,
  deleteColumn,
  deleteRow,
  dumpReport,
  loadRow,
  loadRows,
  readColumn,
  readPhotoContents,
  reviewRow,
  typeValue,
  undoAction,
  undoLastAction,
} from '../support/JobActions';
import {
  expectNoLeftovers,
  expectTotalsToMatchCells,
} from '../support/Snapshot';

/** The office merges a crew's changes to cells, rows, photos, columns and tables. */
const mergeCrewWork = async () => {
  const [office, crew] = await startJob(['A']);
  await addPhoto(office, 3, 'old');
  await mergeFrom(crew, office);
  await typeValue(office, 1, 'Loss', '0.1');
  await typeValue(crew, 1, 'Loss', '0.2');
  await addPhoto(crew, 1, 'tray');
  await addRow(crew, 'North', 4);
  await addPhoto(crew, 4, 'new row');
  await deleteRow(crew, 3);
  await deleteColumn(crew, 'Note');
  await addColumn(crew, { name: 'Tray', required: true });
  await typeValue(crew, 1, 'Tray', 'T1');
  await seedTable(crew, crew.reportId, {
    name: 'Poles',
    columns: [{ name: 'Fiber' }],
    rows: [['7']],
  });
  const before = await dumpReport(office);
  const zipBytes = await exportHandOver(crew);
  const { actionId, tableIds } = await mergeZip(office, zipBytes, {
    choice: 'incoming',
  });
  return { office, crew, before, zipBytes, actionId, tableIds };
};

test('undo after a restart restores rows, columns, tables, photos and history', async () => {
  const { office, before } = await mergeCrewWork();
  const restarted = {
    ...office,
    ...(await launchPhone('Office', office.device)),
  };
  await undoLastAction(restarted);
  expect(await dumpReport(restarted)).toEqual(before);
  await expectNoLeftovers(restarted);
});

test('the action before a merge can be undone after it', async () => {
  const { office } = await mergeCrewWork();
  await undoLastAction(office);
  await undoLastAction(office);
  expect(await readColumn(office, 'Loss')).toEqual(['', '', '']);
});

test('the same ZIP can be merged again', async () => {
  const { office, zipBytes } = await mergeCrewWork();
  const readCells = async () => (await loadRows(office)).map(row => row.cells);
  const expectedCells = await readCells();
  await undoLastAction(office);
  await mergeZip(office, zipBytes, { choice: 'incoming' });
  expect(await readCells()).toEqual(expectedCells);
  await expectNoLeftovers(office);
});

test('an undone merge erases nothing on the crew’s phone', async () => {
  const { office, crew } = await mergeCrewWork();
  await undoLastAction(office);
  const preview = await mergeFrom(crew, office, { choice: 'local' });
  expect(preview).toMatchObject({
    itemCounts: { added: 0, changed: 0, conflict: 1 },
    changedColumns: [],
  });
});

describe('edits made since', () => {
  test('keep their cell, while the rest of the row is reverted', async () => {
    const { office, actionId } = await mergeCrewWork();
    await typeValue(office, 1, 'Loss', '0.3');
    expect((await undoAction(office, actionId)).keptRowCount).toBe(1);
    expect((await loadRow(office, 1)).cells).toMatchObject({
      Loss: '0.3',
      Photo: '',
    });
  });

  test('keep a row that the merge added', async () => {
    const { office, actionId } = await mergeCrewWork();
    await typeValue(office, 4, 'Loss', '0.4');
    await undoAction(office, actionId);
    expect(await readPhotoContents(office, 4)).toEqual(['new row']);
  });

  test('keep a column that the merge added, without the merged values', async () => {
    const { office, actionId } = await mergeCrewWork();
    await typeValue(office, 2, 'Tray', 'T2');
    await undoAction(office, actionId);
    expect(await readColumn(office, 'Tray')).toEqual(['', 'T2', '']);
    await expectTotalsToMatchCells(office);
  });

  test('keep a table that the merge added', async () => {
    const { office, actionId, tableIds } = await mergeCrewWork();
    const poles = { ...office, tableId: tableIds[1] };
    await typeValue(poles, 7, 'Fiber', '8');
    await undoAction(office, actionId);
    expect(await readColumn(poles, 'Fiber')).toEqual(['8']);
  });

  test('do not keep an approval of values that are taken out', async () => {
    const { office, actionId } = await mergeCrewWork();
    await reviewRow(office, 1, 'approved');
    await undoAction(office, actionId);
    expect(await loadRow(office, 1)).toMatchObject({
      review: null,
      cells: { Loss: '0.1' },
    });
  });

  test('that were undone keep nothing', async () => {
    const { office, before } = await mergeCrewWork();
    await typeValue(office, 1, 'Tray', 'T2');
    await undoLastAction(office);
    await undoLastAction(office);
    expect(await dumpReport(office)).toEqual(before);
  });
});
