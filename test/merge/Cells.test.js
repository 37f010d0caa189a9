import {
  exportHandOver,
  JOB_COLUMNS,
  launchPhone,
  mergeFrom,
  mergeZip,
  restoreZip,
  startJob,
} from '../support/HandOvers';
import {
  changeColumn,
  loadRow,
  readColumn,
  typeValue,
  undoLastAction,
} from '../support/JobActions';

const LOCKED_FIBER_COLUMNS = JOB_COLUMNS.map(column => ({
  ...column,
  isLocked: column.name === 'Fiber',
}));

const startFromTemplate = () =>
  startJob(['A'], { content: 'template', columns: LOCKED_FIBER_COLUMNS });

const startConflict = async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(office, 1, 'Loss', '0.1');
  await typeValue(crew, 1, 'Loss', '0.2');
  return [office, crew];
};

test('edits to different cells of a row are both kept', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(office, 1, 'Note', 'checked');
  await typeValue(crew, 1, 'Loss', '0.2');
  const { counts } = await mergeFrom(office, crew);
  expect((await loadRow(office, 1)).cells).toMatchObject({
    Loss: '0.2',
    Note: 'checked',
  });
  expect(counts).toMatchObject({
    changedRows: 1,
    changedCells: 1,
    conflicts: 0,
  });
});

test('a merged change keeps its crew, time and kind', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(crew, 1, 'Loss', '0.2');
  await mergeFrom(office, crew);
  const [{ createdAt }] = (await loadRow(crew, 1)).changes;
  expect((await loadRow(office, 1)).changes).toMatchObject([
    { crew: 'A', kind: 'typed', createdAt, isMerged: 1 },
  ]);
});

test('an older hand-over does not take back a correction', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(crew, 1, 'Loss', '0.2');
  await mergeFrom(office, crew);
  await typeValue(office, 1, 'Loss', '0.02');
  expect(await mergeFrom(office, crew)).toMatchObject({
    isEmpty: true,
    actionId: null,
  });
});

test('a cleared imported value is cleared on the other phone', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(crew, 2, 'Note', '');
  await mergeFrom(office, crew);
  expect(await readColumn(office, 'Note')).toEqual(['', '', '']);
});

test('an undo reaches a phone that had merged the edit', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(crew, 1, 'Loss', '0.2');
  await mergeFrom(office, crew);
  await undoLastAction(crew);
  await mergeFrom(office, crew);
  expect(await readColumn(office, 'Loss')).toEqual(['', '', '']);
});

describe('a conflict', () => {
  test('shows both values with crew and time', async () => {
    const [office, crew] = await startConflict();
    const { items } = await mergeFrom(office, crew, { choice: 'local' });
    const createdAt = expect.any(String);
    expect(items.conflict).toMatchObject([
      {
        type: 'cell',
        nodeLabels: ['North'],
        columnName: 'Loss',
        local: { value: '0.1', crew: 'Office', createdAt },
        incoming: { value: '0.2', crew: 'A', createdAt },
      },
    ]);
  });

  test.each([
    ['local', '0.1'],
    ['incoming', '0.2'],
  ])(
    'settled as %s leaves both values in the history',
    async (choice, value) => {
      const [office, crew] = await startConflict();
      await mergeFrom(office, crew, { choice });
      const { cells, changes } = await loadRow(office, 1);
      expect(cells.Loss).toBe(value);
      expect(changes.map(change => change.newValue)).toEqual([
        '0.1',
        '0.2',
        value,
      ]);
    },
  );
});

describe('no conflict arises from', () => {
  test('the same value typed on two phones', async () => {
    const [office, crew] = await startConflict();
    await typeValue(crew, 1, 'Loss', '0.1');
    expect((await mergeFrom(office, crew)).isEmpty).toBe(true);
  });

  test.each([
    ['Loss', '0.10', '0,1'],
    ['Loss', '-19.4', '\u221219.40'],
    ['Note', 'sealed', 'sealed '],
  ])('%s typed as "%s" and as "%s"', async (name, officeValue, crewValue) => {
    const [office, crew] = await startJob(['A']);
    await typeValue(office, 1, name, officeValue);
    await typeValue(crew, 1, name, crewValue);
    await mergeFrom(office, crew);
    expect((await loadRow(office, 1)).cells[name]).toBe(officeValue);
  });

  test('a value typed in the wrong row and cleared again', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(office, 1, 'Loss', '0.3');
    await typeValue(office, 1, 'Loss', '');
    await typeValue(crew, 1, 'Loss', '0.1');
    const officeZip = await exportHandOver(office);
    await mergeFrom(office, crew);
    await mergeZip(crew, officeZip);
    expect((await loadRow(office, 1)).cells.Loss).toBe('0.1');
    expect((await loadRow(crew, 1)).cells.Loss).toBe('0.1');
  });

  test('an edit that was undone', async () => {
    const [office, crew] = await startConflict();
    await undoLastAction(crew);
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Loss')).toEqual(['0.1', '', '']);
  });

  test('a conversion to numbers', async () => {
    const [office, crew] = await startJob(['A'], {
      rows: [['North', '1', '', '1,5']],
    });
    await changeColumn(office, 'Note', { type: 'number' });
    await typeValue(crew, 1, 'Note', '2,5');
    await mergeFrom(office, crew);
    expect(await readColumn(office, 'Note')).toEqual(['2.5']);
  });

  test('a conversion of dates', async () => {
    const [office, crew] = await startJob(['A'], {
      rows: [
        ['North', '1', '', '3/4/2026'],
        ['North', '2', '', '5/4/2026'],
      ],
    });
    await changeColumn(office, 'Note', { type: 'date', dateOrder: 'dayFirst' });
    await typeValue(crew, 1, 'Note', '2026-04-09');
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Note')).toEqual([
      '2026-04-09',
      '2026-04-05',
    ]);
  });

  test('correcting a value that a template carried without its history', async () => {
    const [office] = await startJob([], { columns: LOCKED_FIBER_COLUMNS });
    await typeValue(office, 1, 'Area', 'Eest');
    const crew = await restoreZip(
      await launchPhone('A'),
      await exportHandOver(office, { content: 'template' }),
    );
    await typeValue(crew, 1, 'Area', 'East');
    await mergeFrom(office, crew);
    expect((await loadRow(office, 1)).cells.Area).toBe('East');
  });
});

describe('a value that a template omitted', () => {
  test('is not erased by the crew’s empty cell', async () => {
    const [office, crew] = await startFromTemplate();
    expect((await mergeFrom(office, crew)).isEmpty).toBe(true);
  });

  test('reaches the crew with a whole hand-over', async () => {
    const [office, crew] = await startFromTemplate();
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Note')).toEqual(['', 'planned', '']);
  });

  describe('that the crew typed over and cleared', () => {
    const mergeClearedCell = async () => {
      const [office, crew] = await startFromTemplate();
      await typeValue(crew, 2, 'Note', 'wrong row');
      await typeValue(crew, 2, 'Note', '');
      await mergeFrom(office, crew);
      return [office, crew];
    };

    test('survives every merge without a conflict', async () => {
      const [office, crew] = await mergeClearedCell();
      await mergeFrom(office, crew);
      expect(await readColumn(office, 'Note')).toEqual(['', 'planned', '']);
    });

    test('is in the history once a later value replaces it', async () => {
      const [office, crew] = await mergeClearedCell();
      await typeValue(crew, 2, 'Note', 'done');
      await mergeFrom(office, crew);
      expect((await loadRow(office, 2)).changes.pop()).toMatchObject({
        oldValue: 'planned',
        newValue: 'done',
      });
    });
  });

  test('is in the history once the crew’s value replaces it', async () => {
    const [office, crew] = await startFromTemplate();
    await typeValue(crew, 2, 'Note', 'done');
    await mergeFrom(office, crew);
    expect((await loadRow(office, 2)).changes).toMatchObject([
      { oldValue: 'planned', newValue: 'done' },
    ]);
  });

  test('returns when the crew undoes the value that replaced it', async () => {
    const [office, crew] = await startFromTemplate();
    await typeValue(crew, 2, 'Note', 'done');
    await mergeFrom(office, crew);
    await undoLastAction(crew);
    await mergeFrom(office, crew);
    expect(await readColumn(office, 'Note')).toEqual(['', 'planned', '']);
  });
});
