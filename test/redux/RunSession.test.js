import fc from 'fast-check';
import { buildPath } from '../../src/Core/Hierarchy';
import { flushEdits } from '../../src/Redux/AutosaveSlice';
import { createStore } from '../../src/Redux/Store';
import { createRunSession } from '../../src/Screens/ColumnRun/Session/RunSession';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

const COLUMNS = [
  { name: 'Cable', hierarchyLevel: 0 },
  { name: 'Tube', hierarchyLevel: 1 },
  { name: 'Loss', type: 'number', rangeMax: 0.3 },
];

let app;
let seed;
let store;

beforeEach(() => jest.useFakeTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(1);

const seedRows = async rows => {
  app = await launchTestApp();
  seed = await seedReport(app, { columns: COLUMNS, rows });
  store = createStore(app.controllers);
};

const openSession = async ({ hierarchyValues = [], ...start } = {}) => {
  const { table } = seed;
  const session = createRunSession(
    {
      controllers: app.controllers,
      store,
      table,
      column: table.columns[2],
      path: buildPath(hierarchyValues),
    },
    {
      ...start,
      onError: error => {
        throw error;
      },
    },
  );
  session.loadRows();
  await runPendingWork();
  return session;
};

/** Opens a run on one row for each of `losses`, twelve to a tube. */
const openRun = async (losses, start) => {
  await seedRows(
    losses.map((loss, index) => ['A', String(Math.floor(index / 12)), loss]),
  );
  return openSession(start);
};

const readLosses = async () => {
  await runPendingWork();
  await store.dispatch(flushEdits());
  return (await readTableValues(app, seed.table.id)).map(values => values[2]);
};

const readSnapshot = async session => {
  await runPendingWork();
  return session.getSnapshot();
};

const createBlanks = count => Array(count).fill('');
const createNumbers = count =>
  Array.from({ length: count }, (_, index) => String(index));
const enterValues = (session, values) =>
  values.forEach(value => session.enterValue(value));
const failSqlCall = name =>
  jest
    .spyOn(app.device.sql, name)
    .mockRejectedValue(new Error('database or disk is full'));

describe('at full speed', () => {
  test('inputs that outrun the prefetch land on consecutive rows', async () => {
    const session = await openRun(createBlanks(130));
    enterValues(session, createNumbers(130));
    expect(await readLosses()).toEqual(createNumbers(130));
  });

  test('the run advances while a save has not returned', async () => {
    const session = await openRun(createBlanks(60));
    jest
      .spyOn(app.controllers.edits, 'saveCell')
      .mockReturnValue(new Promise(() => {}));
    enterValues(session, createNumbers(50));
    expect((await readSnapshot(session)).rowIndex).toBe(50);
  });

  test('entries made while saves fail are stored once they succeed', async () => {
    const session = await openRun(createBlanks(60));
    const batch = failSqlCall('batch');
    enterValues(session, createNumbers(60));
    await runPendingWork();
    batch.mockRestore();
    expect(await readLosses()).toEqual(createNumbers(60));
  });

  test('inputs behind a failed read wait for its retry', async () => {
    const session = await openRun(createBlanks(60));
    const query = failSqlCall('query');
    enterValues(session, createNumbers(60));
    expect((await readSnapshot(session)).loadError).not.toBeNull();
    query.mockRestore();
    session.retryLoad();
    expect(await readLosses()).toEqual(createNumbers(60));
  });

  test('inputs past the last row change nothing', async () => {
    const session = await openRun(createBlanks(2));
    enterValues(session, ['1', '2', '3']);
    expect(await readLosses()).toEqual(['1', '2']);
  });

  test('any sequence of entries, moves and undos gives the result of a plain list', async () => {
    const rowCount = 100;
    const step = fc.tuple(
      fc.constantFrom(
        'enterValue',
        'advanceRow',
        'moveToPreviousRow',
        'undoEntry',
      ),
      fc.integer({ min: 1, max: 45 }),
      fc.boolean(),
    );
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 8 }),
      async steps => {
        const expected = createBlanks(rowCount);
        const session = await openRun(expected);
        const entries = [];
        let rowIndex = 0;
        let inputCount = 0;
        const applyToList = (command, value) => {
          if (command === 'moveToPreviousRow') {
            rowIndex = Math.max(0, rowIndex - 1);
          } else if (command === 'advanceRow') {
            rowIndex = Math.min(rowCount, rowIndex + 1);
          } else if (command === 'enterValue' && rowIndex < rowCount) {
            entries.push({ rowIndex, oldValue: expected[rowIndex] });
            expected[rowIndex++] = value;
          } else if (command === 'undoEntry' && entries.length > 0) {
            const entry = entries.pop();
            rowIndex = entry.rowIndex;
            expected[rowIndex] = entry.oldValue;
          }
        };

        for (const [command, repeatCount, pauses] of steps) {
          for (let index = 0; index < repeatCount; index++) {
            const value = String(inputCount++);
            session[command](value);
            applyToList(command, value);
          }
          if (pauses) {
            await runPendingWork();
          }
        }
        expect(await readLosses()).toEqual(expected);
        expect(session.getSnapshot()).toMatchObject({
          rowIndex,
          blankCount: expected.filter(loss => loss === '').length,
        });
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 12 });
  });
});

describe('position', () => {
  test('a run opens at the first unfilled row', async () => {
    const session = await openRun([...createNumbers(70), 'abc', '']);
    expect(session.getSnapshot().rowIndex).toBe(70);
  });

  test('a remembered row has its index in route order', async () => {
    await seedRows([
      ['', '1'],
      ['B', '2'],
      ['A', '1'],
      ['B', '1'],
      ['B', '2'],
    ]);
    const rowIndexes = [];
    for (const row of seed.rows) {
      rowIndexes.push(
        (await openSession({ rowId: row.id })).getSnapshot().rowIndex,
      );
    }
    expect(rowIndexes).toEqual([4, 0, 3, 2, 1]);
  });

  test('a run stays under its node', async () => {
    await seedRows([
      ['A', '1'],
      ['B', '1'],
      ['A', '2'],
    ]);
    const session = await openSession({ hierarchyValues: ['A'] });
    enterValues(session, ['1', '2', '3']);
    expect(await readLosses()).toEqual(['1', '', '2']);
  });

  test('at a steady pace no move waits for storage', async () => {
    const session = await openRun(createBlanks(200));
    let hasWaited = false;
    session.subscribe(() => {
      hasWaited ||= session.getSnapshot().isLoading;
    });
    for (let index = 0; index < 200; index++) {
      session.advanceRow();
      await runPendingWork();
    }
    expect({ hasWaited, rowIndex: session.getSnapshot().rowIndex }).toEqual({
      hasWaited: false,
      rowIndex: 200,
    });
  });

  test('skipping passes filled rows beyond the loaded window', async () => {
    const filled = createNumbers(100);
    const session = await openRun(['', ...filled, '', ...filled], {
      skipsFilled: true,
    });
    enterValues(session, ['0.1', '0.2', '0.3']);
    expect(await readLosses()).toEqual(['0.1', ...filled, '0.2', ...filled]);
  });

  test('after a skip, Same as previous copies the row that was just entered', async () => {
    const session = await openRun(['', '0.2', ''], { skipsFilled: true });
    session.enterValue('0.1');
    session.copyPreviousValue();
    expect(await readLosses()).toEqual(['0.1', '0.2', '0.1']);
  });
});

describe('entries', () => {
  const readChanges = async () => {
    await readLosses();
    return app.device.sql.query(
      'SELECT kind, new_value AS newValue FROM changes ORDER BY change_key',
      [],
    );
  };

  test('Next on an untouched row records no change', async () => {
    const session = await openRun(['', '0.02']);
    session.advanceRow();
    session.advanceRow();
    expect(await readChanges()).toEqual([]);
  });

  test('a value is in the autosave queue before Next', async () => {
    const session = await openRun(['']);
    [...'.11'].forEach(key => session.pressKey(key));
    expect(await readLosses()).toEqual(['0.11']);
  });

  test('the keys of one visit are one change, even across saves', async () => {
    const session = await openRun(['']);
    session.pressKey('1');
    await readLosses();
    session.pressKey('2');
    expect(await readChanges()).toEqual([{ kind: 'typed', newValue: '12' }]);
  });

  test('an undone entry stays in the history', async () => {
    const session = await openRun(createBlanks(2));
    session.enterValue('2.0');
    session.undoEntry();
    expect(await readChanges()).toEqual([
      { kind: 'typed', newValue: '2.0' },
      { kind: 'undone', newValue: '' },
    ]);
  });

  test('undo works while saves fail', async () => {
    const session = await openRun(createBlanks(3));
    session.enterValue('1');
    await readLosses();
    const batch = failSqlCall('batch');
    session.enterValue('2');
    session.undoEntry();
    session.undoEntry();
    await runPendingWork();
    batch.mockRestore();
    expect(await readLosses()).toEqual(createBlanks(3));
  });

  test('correcting an out-of-range entry removes its flag', async () => {
    const session = await openRun(createBlanks(4));
    enterValues(session, ['3.0', '2.0', '0.01']);
    session.moveToOutOfRangeRow();
    session.enterValue('0.02');
    expect(await readLosses()).toEqual(['3.0', '0.02', '0.01', '']);
    expect(session.getSnapshot().outOfRangeCount).toBe(1);
  });

  test('the counter includes stored out-of-range values, across pages', async () => {
    const session = await openRun([...Array(1001).fill('2.0'), '0.01', '']);
    expect(session.getSnapshot().outOfRangeCount).toBe(1001);
  });

  test('the counter leads to a stored out-of-range value of its own node', async () => {
    await seedRows([
      ['A', '1', '2.0'],
      ['A', '1', ''],
      ['B', '1', '3.0'],
    ]);
    const session = await openSession({ hierarchyValues: ['A'] });
    session.moveToOutOfRangeRow();
    expect(await readSnapshot(session)).toMatchObject({
      outOfRangeCount: 1,
      rowIndex: 0,
    });
  });

  test('an invalid value takes no quick key', async () => {
    const session = await openRun(createBlanks(2));
    session.pressKey('-');
    session.advanceRow();
    expect((await readSnapshot(session)).quickKeyValues).toEqual([]);
  });
});
