import { seedTable } from '../support/Exports';
import {
  exportHandOver,
  mergeFrom,
  mergeZip,
  startJob,
} from '../support/HandOvers';
import {
  addColumn,
  addFibers,
  addPhoto,
  changeColumn,
  deleteColumn,
  loadColumn,
  loadRow,
  readColumn,
  readPhotoContents,
  typeValue,
} from '../support/JobActions';
import {
  expectNoLeftovers,
  expectTotalsToMatchCells,
} from '../support/Snapshot';

test('columns of the same name from two phones are both kept', async () => {
  const [office, crew] = await startJob(['A']);
  for (const [phone, value] of [
    [office, 'T1'],
    [crew, 'T2'],
  ]) {
    await addColumn(phone, { name: 'Tray' });
    await typeValue(phone, 1, 'Tray', value);
  }
  const { addedColumns } = await mergeFrom(office, crew);
  expect(addedColumns).toEqual([
    { tableName: 'Splices', columnName: 'Tray_2' },
  ]);
  expect((await loadRow(office, 1)).cells).toMatchObject({
    Tray: 'T1',
    Tray_2: 'T2',
  });
});

test('tables of the same name from two phones are both kept', async () => {
  const [office, crew] = await startJob(['A']);
  for (const phone of [office, crew]) {
    await seedTable(phone, phone.reportId, {
      name: 'Poles',
      columns: [{ name: 'Id' }],
      rows: [['7']],
    });
  }
  const { addedTables, tableIds } = await mergeFrom(office, crew);
  expect(addedTables).toEqual(['Poles_2']);
  expect(await readColumn({ ...office, tableId: tableIds[1] }, 'Id')).toEqual([
    '7',
  ]);
});

test('changed settings also apply to the rows that a part leaves out', async () => {
  const [office, crew] = await startJob(['A'], {
    rows: [
      ['North', '1', '', '1,5'],
      ['South', '2', '', '2,5'],
    ],
  });
  await changeColumn(crew, 'Note', { type: 'number', required: true });
  await mergeZip(
    office,
    await exportHandOver(crew, {
      tableId: crew.tableId,
      hierarchyValues: ['North'],
    }),
  );
  expect(await readColumn(office, 'Note')).toEqual(['1.5', '2.5']);
  await expectTotalsToMatchCells(office);
});

test('different settings from two phones conflict once', async () => {
  const [office, crew] = await startJob(['A']);
  await changeColumn(office, 'Loss', { rangeMax: 0.1 });
  await changeColumn(crew, 'Loss', { rangeMax: 0.3 });
  const { items } = await mergeFrom(office, crew, { choice: 'local' });
  await mergeFrom(crew, office);
  expect(items.conflict).toMatchObject([
    { type: 'column', incoming: { value: { rangeMax: 0.3 } } },
  ]);
  expect((await loadColumn(crew, 'Loss')).rangeMax).toBe(0.1);
});

describe('a deleted column', () => {
  test('is deleted on a phone that has no unseen edit in it', async () => {
    const [office, crew] = await startJob(['A']);
    await addPhoto(crew, 1, 'tray');
    await mergeFrom(office, crew);
    await deleteColumn(office, 'Photo');
    const { changedColumns } = await mergeFrom(crew, office);
    expect(changedColumns).toMatchObject([
      { columnName: 'Photo', newDefinition: null },
    ]);
    await expectTotalsToMatchCells(crew);
    await expectNoLeftovers(crew);
  });

  test('conflicts with an edit in a row that the part leaves out', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 3, 'Note', 'flooded');
    await deleteColumn(office, 'Note');
    const zipBytes = await exportHandOver(office, { content: 'changes' });
    const { items } = await mergeZip(crew, zipBytes, { choice: 'local' });
    expect(items.conflict).toMatchObject([
      { type: 'column', incoming: { value: null } },
    ]);
    expect(await readColumn(crew, 'Note')).toEqual(['', 'planned', 'flooded']);
  });

  test('conflicts with the values of rows that were added since', async () => {
    const [office, crew] = await startJob(['A']);
    await deleteColumn(office, 'Fiber');
    await addFibers(crew, 'West');
    const { items } = await mergeFrom(crew, office, { choice: 'local' });
    expect(items.conflict).toMatchObject([
      { type: 'column', columnName: 'Fiber' },
    ]);
  });

  test('takes its values from the other phone when it is restored', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 3, 'Note', 'flooded');
    await deleteColumn(office, 'Note');
    await mergeFrom(office, crew, { choice: 'incoming' });
    expect(await readColumn(office, 'Note')).toEqual([
      '',
      'planned',
      'flooded',
    ]);
  });

  test('takes its photos from the other phone when it is restored', async () => {
    const [office, crew] = await startJob(['A']);
    await addPhoto(crew, 1, 'first');
    await mergeFrom(office, crew);
    await deleteColumn(office, 'Photo');
    await addPhoto(crew, 1, 'second');
    await mergeFrom(office, crew, { choice: 'incoming' });
    expect(await readPhotoContents(office, 1)).toEqual(['first', 'second']);
  });

  test('restored by a part erases nothing in the other rows', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 3, 'Note', 'flooded');
    await mergeFrom(office, crew);
    await deleteColumn(office, 'Note');
    await typeValue(crew, 1, 'Note', 'dry');
    const zipBytes = await exportHandOver(crew, {
      tableId: crew.tableId,
      hierarchyValues: ['North'],
    });
    await mergeZip(office, zipBytes, { choice: 'incoming' });
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Note')).toEqual([
      'dry',
      'planned',
      'flooded',
    ]);
  });
});
