import { getPercentage } from '../../src/Core/Completion';
import {
  editQueued,
  flushEdits,
  requireSavedEdits,
  selectAutosaveError,
  selectDiscardedEdit,
} from '../../src/Redux/AutosaveSlice';
import { loadReport, selectReport } from '../../src/Redux/ReportsSlice';
import { createStore } from '../../src/Redux/Store';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

let app;
let store;
let seed;

beforeEach(async () => {
  app = await launchTestApp();
  seed = await seedReport(app, {
    columns: [{ name: 'Note' }],
    rows: [[''], ['']],
  });
  store = createStore(app.controllers);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const typeValue = (rowIndex, value) =>
  store.dispatch(
    editQueued({
      tableId: seed.table.id,
      rowId: seed.rows[rowIndex].id,
      columnId: seed.table.columns[0].id,
      value,
      visitId: `visit-${rowIndex}`,
    }),
  );

const readNotes = async () =>
  (await readTableValues(app, seed.table.id)).flat();

const failWrites = () =>
  jest
    .spyOn(app.device.sql, 'batch')
    .mockRejectedValue(new Error('database or disk is full'));

test('an edit is saved 500 ms after the last keystroke', async () => {
  typeValue(0, 'a');
  await jest.advanceTimersByTimeAsync(400);
  typeValue(0, 'ab');
  await jest.advanceTimersByTimeAsync(499);
  expect(await readNotes()).toEqual(['', '']);
  await jest.advanceTimersByTimeAsync(1);
  expect(await readNotes()).toEqual(['ab', '']);
});

test('a late save reaches the row in which it was typed', async () => {
  typeValue(0, 'first');
  typeValue(1, 'second');
  await store.dispatch(flushEdits());
  expect(await readNotes()).toEqual(['first', 'second']);
});

test('a keystroke during a save is not lost', async () => {
  const { batch } = app.device.sql;
  jest.spyOn(app.device.sql, 'batch').mockImplementationOnce(statements => {
    typeValue(0, 'ab');
    return batch(statements);
  });
  typeValue(0, 'a');
  await store.dispatch(flushEdits());
  expect(await readNotes()).toEqual(['ab', '']);
});

test('a failed save is retried every 5 s until it succeeds', async () => {
  const batch = failWrites();
  typeValue(0, 'a');
  await jest.advanceTimersByTimeAsync(500 + 2 * 5000);
  expect(batch).toHaveBeenCalledTimes(3);
  expect(selectAutosaveError(store.getState()).kind).toBe('storageFull');

  batch.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await readNotes()).toEqual(['a', '']);
  expect(selectAutosaveError(store.getState())).toBeNull();
});

test('a retry never overwrites a newer value', async () => {
  const batch = failWrites();
  typeValue(0, 'older');
  await jest.advanceTimersByTimeAsync(500);
  batch.mockRestore();
  typeValue(0, 'newer');
  await jest.advanceTimersByTimeAsync(10000);
  expect(await readNotes()).toEqual(['newer', '']);
});

describe('when one cell keeps failing', () => {
  beforeEach(async () => {
    const { edits } = app.controllers;
    const { saveCell } = edits;
    jest
      .spyOn(edits, 'saveCell')
      .mockImplementation(edit =>
        edit.value === 'first'
          ? Promise.reject(new Error('disk I/O error'))
          : saveCell(edit),
      );
    typeValue(0, 'first');
    typeValue(1, 'second');
    await store.dispatch(flushEdits());
  });

  test('later edits are saved', async () => {
    expect(await readNotes()).toEqual(['', 'second']);
  });

  test('the error stays', () => {
    expect(selectAutosaveError(store.getState()).message).toBe(
      'disk I/O error',
    );
  });
});

test('an edit whose column was locked meanwhile is reported with its value', async () => {
  typeValue(0, 'a');
  await app.controllers.tables.changeColumns({
    tableId: seed.table.id,
    columns: [{ ...seed.table.columns[0], isLocked: true }],
  });
  await store.dispatch(flushEdits());
  expect(selectDiscardedEdit(store.getState())).toEqual({
    value: 'a',
    errorKind: 'columnLocked',
  });
});

test('work that needs every edit saves the pending one without the delay', async () => {
  typeValue(0, 'a');
  await store.dispatch(requireSavedEdits());
  expect(await readNotes()).toEqual(['a', '']);
});

test('work that needs every edit is refused while a save is failing', async () => {
  failWrites();
  typeValue(0, 'a');
  await expect(store.dispatch(requireSavedEdits())).rejects.toMatchObject({
    kind: 'unsavedEdits',
  });
});

test('a save updates the completion of the open report', async () => {
  await store.dispatch(loadReport(seed.report.id));
  typeValue(0, 'a');
  await store.dispatch(flushEdits());
  const { totals } = selectReport(store.getState(), seed.report.id);
  expect(getPercentage(totals)).toBe(50);
});
