import { readZipTexts, seedTable } from '../support/Exports';
import {
  exportHandOver,
  inspectZip,
  launchPhone,
  mergeFrom,
  mergeZip,
  restoreZip,
  seedJob,
  startJob,
} from '../support/HandOvers';
import {
  addColumn,
  addPhoto,
  changeColumn,
  deleteColumn,
  deleteRow,
  dumpReport,
  loadColumn,
  loadRow,
  loadRows,
  readColumn,
  readPhotoContents,
  removePhoto,
  reviewRow,
  typeValue,
  undoLastAction,
} from '../support/JobActions';
import { expectNoLeftovers } from '../support/Snapshot';

const listPhotoEntries = async zipBytes =>
  Object.keys(await readZipTexts(zipBytes)).filter(name =>
    name.endsWith('.jpg'),
  );

const seedWorkedJob = async () => {
  const [phone] = await startJob([]);
  await typeValue(phone, 1, 'Loss', '0,05');
  await typeValue(phone, 3, 'Note', '=secret\n"é" 😀');
  await addPhoto(phone, 1, 'north');
  await addPhoto(phone, 3, 'south');
  await reviewRow(phone, 3, 'redo', 'Dirty tray');
  await deleteRow(phone, 2);
  await changeColumn(phone, 'Fiber', { isLocked: true });
  return phone;
};

describe('a whole hand-over', () => {
  test('is the plain ZIP plus the metadata', async () => {
    const texts = await readZipTexts(
      await exportHandOver(await seedWorkedJob()),
    );
    expect(Object.keys(texts)).toEqual([
      'Splices.csv',
      'photos/',
      'photos/Splices_North_Photo_01.jpg',
      'photos/Splices_South_Photo_01.jpg',
      'splicebook/manifest.json',
      'splicebook/rows-1.jsonl',
    ]);
    expect(texts['Splices.csv']).toContain(
      '\r\nNorth,1,0.05,,Splices_North_Photo_01.jpg\r\nSouth,',
    );
  });

  test('gives the same report on another phone', async () => {
    const phone = await seedWorkedJob();
    await addColumn(phone, {
      name: '__proto__',
      type: 'choice',
      choices: ['A'],
    });
    await deleteColumn(phone, 'Loss');
    await seedTable(phone, phone.reportId, {
      name: 'Pôles',
      columns: [{ name: 'Id' }],
      rows: [[''], ['7']],
    });
    const receiver = await restoreZip(
      await launchPhone(''),
      await exportHandOver(phone),
    );
    expect(await dumpReport(receiver)).toEqual(await dumpReport(phone));
    await expectNoLeftovers(receiver);
  });

  test('restores a report that was deleted from the same phone', async () => {
    const phone = await seedWorkedJob();
    const expectedReport = await dumpReport(phone);
    const zipBytes = await exportHandOver(phone);
    await phone.controllers.reports.deleteReport(phone.reportId);
    expect(await dumpReport(await restoreZip(phone, zipBytes))).toEqual(
      expectedReport,
    );
  });

  test('restores a report past the import limits', async () => {
    const rows = Array.from({ length: 50001 }, () => ['x']);
    rows[0] = ['x'.repeat(1024 * 1024 + 1)];
    const [, receiver] = await startJob(['A'], {
      columns: [{ name: 'Note' }],
      rows,
    });
    const table = await receiver.storage.loadTable(receiver.tableId);
    const [firstRow] = await receiver.storage.loadRows(table, { limit: 1 });
    expect((await receiver.storage.loadTotals(table)).rowCount).toBe(50001);
    expect(firstRow.values[0]).toHaveLength(1024 * 1024 + 1);
  });

  test('kept as a copy becomes an unrelated job', async () => {
    const [office, crew] = await startJob(['A']);
    const copy = await restoreZip(crew, await exportHandOver(office), {
      asNewJob: true,
    });
    expect(await inspectZip(office, await exportHandOver(copy))).toMatchObject({
      reportName: 'Job (copy)',
      existingReport: null,
    });
  });

  test('cannot be restored over its own report', async () => {
    const [office] = await startJob([]);
    await expect(
      restoreZip(office, await exportHandOver(office)),
    ).rejects.toMatchObject({ kind: 'reportExists' });
  });

  test('names missing photos before it is written', async () => {
    const phone = await seedJob(await launchPhone(''), {
      rows: [['North', '1', '', '', 'lost.jpg']],
    });
    await expect(
      phone.controllers.handOvers.exportHandOver({ reportId: phone.reportId }),
    ).rejects.toMatchObject({
      kind: 'photosMissing',
      details: { fileNames: ['lost.jpg'] },
    });
  });

  test('seals a change, so that typing on in the same field is a new one', async () => {
    const [office, crew] = await startJob(['A']);
    const cell = {
      tableId: crew.tableId,
      rowId: (await loadRow(crew, 1)).id,
      columnId: (await loadColumn(crew, 'Note')).id,
      visitId: 'visit',
    };
    for (const value of ['tr', 'tray']) {
      await crew.controllers.edits.saveCell({ ...cell, value });
      await mergeFrom(office, crew);
    }
    expect((await loadRow(office, 1)).cells.Note).toBe('tray');
  });
});

describe('a template', () => {
  test('has only the hierarchy and locked values', async () => {
    const zipBytes = await exportHandOver(await seedWorkedJob(), {
      content: 'template',
    });
    const crew = await restoreZip(await launchPhone('A'), zipBytes);
    expect((await loadRows(crew)).map(row => Object.values(row.cells))).toEqual(
      [
        ['North', '1', '', '', ''],
        ['South', '3', '', '', ''],
      ],
    );
    expect(JSON.stringify(await readZipTexts(zipBytes))).not.toMatch(
      /secret|Dirty|planned|\.jpg/,
    );
  });

  test('without rows keeps the column settings', async () => {
    const zipBytes = await exportHandOver(await seedWorkedJob(), {
      content: 'emptyTemplate',
    });
    const crew = await restoreZip(await launchPhone('A'), zipBytes);
    expect(await loadRows(crew)).toEqual([]);
    expect((await loadColumn(crew, 'Fiber')).isLocked).toBe(true);
  });

  test('started as a new job never merges with the original', async () => {
    const [office] = await startJob([]);
    const zipBytes = await exportHandOver(office, { content: 'template' });
    const crew = await restoreZip(await launchPhone('A'), zipBytes, {
      asNewJob: true,
    });
    expect(
      (await inspectZip(office, await exportHandOver(crew))).existingReport,
    ).toBeNull();
  });
});

describe('a node', () => {
  const exportNorth = phone =>
    exportHandOver(phone, {
      tableId: phone.tableId,
      hierarchyValues: ['North'],
    });

  test('carries nothing of other rows', async () => {
    const texts = await readZipTexts(await exportNorth(await seedWorkedJob()));
    expect(JSON.stringify(texts)).not.toMatch(/secret|Dirty|South/);
  });

  test('does not delete the rows that it leaves out', async () => {
    const [office] = await startJob([]);
    const crew = await restoreZip(
      await launchPhone('A'),
      await exportNorth(office),
    );
    await typeValue(crew, 1, 'Loss', '0.1');
    await mergeFrom(office, crew);
    expect(await readColumn(office, 'Loss')).toEqual(['0.1', '', '']);
  });
});

describe('changes only', () => {
  const exportChanges = phone => exportHandOver(phone, { content: 'changes' });

  const workTwoDays = async () => {
    const [office, crew] = await startJob(['A']);
    await addPhoto(crew, 1, 'monday');
    await typeValue(crew, 3, 'Loss', '0.3');
    const monday = await exportChanges(crew);
    await addPhoto(crew, 1, 'friday');
    return { office, crew, monday, friday: await exportChanges(crew) };
  };

  test('omits unchanged rows and earlier photos', async () => {
    const { office, friday } = await workTwoDays();
    expect(await listPhotoEntries(friday)).toEqual([
      'photos/Splices_North_Photo_02.jpg',
    ]);
    expect((await inspectZip(office, friday)).rowCount).toBe(1);
  });

  test('is described before it is written', async () => {
    const { crew } = await workTwoDays();
    await addPhoto(crew, 2, 'saturday');
    expect(
      await crew.controllers.handOvers.describeHandOver({
        reportId: crew.reportId,
      }),
    ).toMatchObject({
      changedRowCount: 1,
      changedPhotoCount: 1,
      namesByContent: { everything: 'Job_hand-over', changes: 'Job_changes-4' },
    });
  });

  test('names an earlier part until that has been merged', async () => {
    const { office, monday, friday } = await workTwoDays();
    expect((await inspectZip(office, friday)).missingParts).toMatchObject([
      { name: 'Job_changes-2', crew: 'A' },
    ]);
    await mergeZip(office, monday);
    expect((await inspectZip(office, friday)).missingParts).toEqual([]);
  });

  test('names an earlier part again once its merge is undone', async () => {
    const { office, monday, friday } = await workTwoDays();
    await mergeZip(office, monday);
    await undoLastAction(office);
    expect((await inspectZip(office, friday)).missingParts).toHaveLength(1);
  });

  test('does not name a part that came through a third phone', async () => {
    const [office, crew, relay] = await startJob(['A', 'B']);
    const request = { content: 'changes' };
    await typeValue(crew, 1, 'Loss', '0.1');
    await mergeZip(relay, await exportHandOver(crew, request));
    await mergeZip(office, await exportHandOver(relay, request));
    const { missingParts } = await inspectZip(
      office,
      await exportHandOver(crew, request),
    );
    expect(missingParts).toEqual([]);
  });

  test('names a part that a third phone passed on in a part that is missing', async () => {
    const [office, crew, relay] = await startJob(['A', 'B']);
    const request = { content: 'changes' };
    await typeValue(crew, 1, 'Loss', '0.1');
    await mergeZip(relay, await exportHandOver(crew, request));
    await exportHandOver(relay, request);
    await mergeZip(office, await exportHandOver(relay, request));
    const { missingParts } = await inspectZip(
      office,
      await exportHandOver(crew, request),
    );
    expect(missingParts).toMatchObject([{ crew: 'A' }]);
  });

  test('misses nothing after a later whole hand-over', async () => {
    const { office, crew, friday } = await workTwoDays();
    await mergeFrom(office, crew);
    expect((await inspectZip(office, friday)).missingParts).toEqual([]);
  });

  test('merged out of order attaches each photo once', async () => {
    const { office, monday, friday } = await workTwoDays();
    await addPhoto(office, 1, 'office');
    await mergeZip(office, friday);
    await mergeZip(office, monday);
    expect(await readPhotoContents(office, 1)).toEqual([
      'friday',
      'monday',
      'office',
    ]);
  });

  test('carries a photo that was removed at the last hand-over and is back', async () => {
    const [, crew] = await startJob(['A']);
    await addPhoto(crew, 1, 'tray');
    await removePhoto(crew, 1, 'tray');
    await exportChanges(crew);
    await undoLastAction(crew);
    expect(await listPhotoEntries(await exportChanges(crew))).toHaveLength(1);
  });

  test('is not shortened by the hand-over of one node', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 3, 'Loss', '0.3');
    await exportHandOver(crew, {
      tableId: crew.tableId,
      hierarchyValues: ['North'],
    });
    await mergeZip(office, await exportChanges(crew));
    expect(await readColumn(office, 'Loss')).toEqual(['', '', '0.3']);
  });

  test('carries a table that was imported since', async () => {
    const [office, crew] = await startJob(['A']);
    await seedTable(crew, crew.reportId, {
      name: 'Poles',
      columns: [{ name: 'Id' }],
      rows: [['7']],
    });
    expect(
      (await inspectZip(office, await exportChanges(crew))).tables,
    ).toEqual([
      { name: 'Splices', rowCount: 0 },
      { name: 'Poles', rowCount: 1 },
    ]);
  });

  test('passes on work that was merged since', async () => {
    const { office, monday } = await workTwoDays();
    await mergeZip(office, monday);
    expect(await inspectZip(office, await exportChanges(office))).toMatchObject(
      { rowCount: 2, photoCount: 1 },
    );
  });
});

test('a part for a numbered node is labelled with its column', async () => {
  const [office, crew] = await startJob(['A'], { rows: [['2', '1']] });
  const zipBytes = await exportHandOver(office, {
    tableId: office.tableId,
    hierarchyValues: ['2'],
  });
  expect((await inspectZip(crew, zipBytes)).part).toEqual({
    tableName: 'Splices',
    nodeLabels: ['Area 2'],
  });
});
