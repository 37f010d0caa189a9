import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let table;
let rows;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  app = await launchTestApp();
  ({ table, rows } = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Cabinet', hierarchyLevel: 1 },
      { name: 'Loss', type: 'number', required: true },
      { name: 'Notes' },
    ],
    rows: [
      ['North', 'C1', ''],
      ['North', 'C2', '0.1'],
      ['South', 'C1', '0.2'],
      ['South', 'C2', ''],
      ['', 'C1', ''],
    ],
  }));
});

afterEach(() => jest.useRealTimers());

describe('completion by node', () => {
  test('lists each top-level node', async () => {
    expect(
      await app.controllers.progress.loadNodeCompletion(table, { limit: 3 }),
    ).toMatchObject({
      levelName: 'Area',
      nodes: [
        { value: 'North', totals: { filledCount: 1, countedCount: 2 } },
        { value: 'South', totals: { filledCount: 1, countedCount: 2 } },
        { value: '', totals: { filledCount: 0, countedCount: 1 } },
      ],
      remainder: null,
    });
  });

  test('sums the nodes past the limit', async () => {
    const { remainder } = await app.controllers.progress.loadNodeCompletion(
      table,
      { limit: 1 },
    );
    expect(remainder).toMatchObject({
      nodeCount: 2,
      totals: { filledCount: 1, countedCount: 3 },
    });
  });
});

describe('fields filled per day', () => {
  const setLocalTime = (day, hour = 12, minute = 0) =>
    jest.setSystemTime(new Date(2027, 0, day, hour, minute));

  const saveLoss = (value, rowIndex = 0) =>
    app.controllers.edits.saveCell({
      tableId: table.id,
      rowId: rows[rowIndex].id,
      columnId: table.columns[2].id,
      value,
    });

  const fillLoss = () =>
    app.controllers.fills.fillColumn({
      tableId: table.id,
      columnId: table.columns[2].id,
      value: '0.1',
    });

  const undoLastAction = async () => {
    const { reportId } = table;
    const { id: actionId } =
      await app.controllers.undo.loadLastAction(reportId);
    await app.controllers.undo.undoAction({ reportId, actionId });
  };

  /** The counts of 1 and 2 January. */
  const loadCounts = async () => {
    const { days } = await app.controllers.progress.loadDailyFills(
      table.reportId,
      {
        lastDay: new Date(2027, 0, 2),
        dayCount: 2,
      },
    );
    return days.map(day => day.filledCount);
  };

  beforeEach(() => setLocalTime(1));

  test('days divide at local midnight', async () => {
    setLocalTime(1, 23, 59);
    await saveLoss('0.1');
    setLocalTime(2, 0, 0);
    await fillLoss();
    expect(await loadCounts()).toEqual([1, 2]);
  });

  test('a save after a count shows in the next count', async () => {
    await loadCounts();
    await saveLoss('0.1');
    expect(await loadCounts()).toEqual([1, 0]);
  });

  test('a fill that spans several queries counts each cell once', async () => {
    ({ table } = await seedReport(app, {
      columns: [{ name: 'Area' }, { name: 'Cabinet' }, { name: 'Loss' }],
      rows: Array(2001).fill(['North', 'C1', '']),
    }));
    await fillLoss();
    expect(await loadCounts()).toEqual([2001, 0]);
  });

  test('an invalid value counts only once it is corrected', async () => {
    await saveLoss('abc');
    expect(await loadCounts()).toEqual([0, 0]);
    await saveLoss('0.1');
    expect(await loadCounts()).toEqual([1, 0]);
  });

  test('a correction is not a fill', async () => {
    await saveLoss('0.3', 1);
    expect(await loadCounts()).toEqual([0, 0]);
  });

  test('a field that completion does not count is not a fill', async () => {
    await app.controllers.edits.saveCell({
      tableId: table.id,
      rowId: rows[0].id,
      columnId: table.columns[3].id,
      value: 'Sealed',
    });
    expect(await loadCounts()).toEqual([0, 0]);
  });

  test('an undone fill does not count', async () => {
    await fillLoss();
    setLocalTime(2);
    await undoLastAction();
    expect(await loadCounts()).toEqual([0, 0]);
  });

  test('a field that is cleared and filled again counts once, on the later day', async () => {
    await saveLoss('0.1');
    setLocalTime(2);
    await saveLoss('');
    await saveLoss('0.2');
    expect(await loadCounts()).toEqual([0, 1]);
  });

  test('undoing a clearing and a second fill returns the count to the first day', async () => {
    await saveLoss('0.1');
    setLocalTime(2);
    await saveLoss('');
    await saveLoss('0.2');
    await undoLastAction();
    await undoLastAction();
    expect(await loadCounts()).toEqual([1, 0]);
  });

  test('the fields of a deleted row do not count', async () => {
    await fillLoss();
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: rows[0].id,
    });
    expect(await loadCounts()).toEqual([2, 0]);
  });

  test('a review is not a fill', async () => {
    await app.controllers.reviews.reviewNode({
      tableId: table.id,
      review: { status: 'approved', note: '' },
    });
    expect(await loadCounts()).toEqual([0, 0]);
  });
});
