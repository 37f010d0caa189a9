import {
  exportHandOver,
  mergeFrom,
  mergeZip,
  startJob,
} from '../support/HandOvers';
import {
  addPhoto,
  addRow,
  deleteRow,
  loadColumns,
  loadRow,
  readColumn,
  readPhotoContents,
  reviewRow,
  typeValue,
} from '../support/JobActions';

describe('a deletion', () => {
  const deleteAgainstEdit = async () => {
    const [office, crew] = await startJob(['A']);
    await deleteRow(office, 1);
    await addPhoto(crew, 1, 'tray');
    return [office, crew];
  };

  test('of an untouched row is merged', async () => {
    const [office, crew] = await startJob(['A']);
    await deleteRow(crew, 1);
    expect((await mergeFrom(office, crew)).counts.deletedRows).toBe(1);
    expect(await readColumn(office, 'Fiber')).toEqual(['2', '3']);
  });

  test('conflicts with an edit on the receiving phone', async () => {
    const [office, crew] = await deleteAgainstEdit();
    const { items } = await mergeFrom(crew, office, { choice: 'incoming' });
    expect(items.conflict).toMatchObject([
      {
        type: 'deletion',
        local: { value: 'kept', crew: 'A' },
        incoming: { value: 'deleted', crew: 'Office' },
      },
    ]);
    expect(await readColumn(crew, 'Fiber')).toEqual(['2', '3']);
  });

  test('that is overruled brings the row back with the edit', async () => {
    const [office, crew] = await deleteAgainstEdit();
    await mergeFrom(office, crew, { choice: 'incoming' });
    expect(await readPhotoContents(office, 1)).toEqual(['tray']);
  });

  test('that is overruled brings back the photos that only its author had', async () => {
    const [office, crew] = await startJob(['A']);
    await addPhoto(crew, 1, 'tray');
    await deleteRow(crew, 1);
    await typeValue(office, 1, 'Loss', '0.1');
    await mergeFrom(office, crew, { choice: 'local' });
    expect(await readPhotoContents(office, 1)).toEqual(['tray']);
  });

  test('does not conflict with an edit that it had seen', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 1, 'Loss', '0.2');
    await mergeFrom(office, crew);
    await deleteRow(office, 1);
    expect((await mergeFrom(crew, office)).counts.deletedRows).toBe(1);
  });
});

describe('a review', () => {
  test('travels to the crew', async () => {
    const [office, crew] = await startJob(['A']);
    await reviewRow(office, 1, 'approved');
    await mergeFrom(crew, office);
    expect((await loadRow(crew, 1)).review.status).toBe('approved');
  });

  test('is withdrawn on both phones by an edit that the approver had not seen', async () => {
    const [office, crew] = await startJob(['A']);
    await reviewRow(office, 1, 'approved');
    await typeValue(crew, 1, 'Loss', '0.9');
    const approval = await exportHandOver(office);
    await mergeFrom(office, crew);
    await mergeZip(crew, approval);
    expect((await loadRow(office, 1)).review).toBeNull();
    expect((await loadRow(crew, 1)).review).toBeNull();
  });

  test('of Redo prevails over an approval that an edit cleared', async () => {
    const [office, crew] = await startJob(['A']);
    await reviewRow(office, 1, 'approved');
    await mergeFrom(crew, office);
    await typeValue(crew, 1, 'Loss', '0.9');
    await reviewRow(office, 1, 'redo', 'No photo');
    await mergeFrom(crew, office);
    expect((await loadRow(crew, 1)).review).toEqual({
      status: 'redo',
      note: 'No photo',
    });
  });
});

describe('rows that two crews added', () => {
  const addSameRow = async () => {
    const [office, crewA, crewB] = await startJob(['A', 'B']);
    await addRow(crewA, 'South', 4);
    await typeValue(crewA, 4, 'Loss', '0.4');
    await addRow(crewB, 'south', 4);
    await addPhoto(crewB, 4, 'tray');
    await addRow(crewB, 'South', 5);
    await mergeFrom(office, crewA);
    return [office, crewB];
  };

  const matchByKey = async (office, crew) => {
    const keyColumnIds = (await loadColumns(office))
      .slice(0, 2)
      .map(({ id }) => id);
    return mergeFrom(office, crew, {
      keyColumnIdsByTableId: { [office.tableId]: keyColumnIds },
    });
  };

  test('are all kept, with an offer to match them by key', async () => {
    const [office, crew] = await addSameRow();
    const { matchOffers } = await mergeFrom(office, crew);
    const [area, fiber] = await loadColumns(office);
    expect(matchOffers).toMatchObject([
      { rowCount: 1, keyColumnIds: [area.id, fiber.id], isApplied: false },
    ]);
    expect((await readColumn(office, 'Fiber')).sort()).toEqual([
      '1',
      '2',
      '3',
      '4',
      '4',
      '5',
    ]);
  });

  test('become one row with both crews’ work when matched', async () => {
    const [office, crew] = await addSameRow();
    const { counts } = await matchByKey(office, crew);
    expect(counts).toMatchObject({ matchedRows: 1, addedRows: 1 });
    expect(await readColumn(office, 'Loss')).toEqual(['', '', '', '0.4', '']);
    expect(await readPhotoContents(office, 4)).toEqual(['tray']);
  });

  test('stay matched in later merges, in both directions', async () => {
    const [office, crew] = await addSameRow();
    await matchByKey(office, crew);
    await typeValue(crew, 4, 'Note', 'later');
    await mergeFrom(office, crew);
    await mergeFrom(crew, office);
    for (const phone of [office, crew]) {
      expect(await readColumn(phone, 'Fiber')).toEqual([
        '1',
        '2',
        '3',
        '4',
        '5',
      ]);
      expect((await loadRow(phone, 4)).cells).toMatchObject({
        Loss: '0.4',
        Note: 'later',
      });
    }
  });

  test('are not matched when one side has the key twice', async () => {
    const [office, crew] = await addSameRow();
    await addRow(crew, 'South', 4);
    expect((await mergeFrom(office, crew)).matchOffers).toEqual([]);
  });
});
