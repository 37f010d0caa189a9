import { createActionRecorder } from '../../src/Controllers/Shared/ActionRecorder';
import { setColumns } from '../../src/Core/Columns';
import { REVIEW_FIELD } from '../../src/Core/Fields';
import { buildPath } from '../../src/Core/Hierarchy';
import { describeUndo } from '../../src/Utils/ActionDescriptions';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';
import { takePhoto } from '../support/TestPhotos';

const COLUMNS = [
  { name: 'Area', hierarchyLevel: 0 },
  { name: 'Cabinet', hierarchyLevel: 1 },
  { name: 'Loss' },
];
const ROWS = [
  ['North', 'C1', '0.02'],
  ['North', 'C2', ''],
];

let app;
let report;
let table;
let rows;

const seedTable = async valueLists => {
  app = await launchTestApp();
  ({ report, table, rows } = await seedReport(app, {
    columns: COLUMNS,
    rows: valueLists,
  }));
};

beforeEach(() => seedTable(ROWS));

const saveCell = (row, value, columnIndex = 2) =>
  app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: row.id,
    columnId: table.columns[columnIndex].id,
    value,
  });

/** Saves a change that is no action of this phone, as one from another crew. */
const receiveChange = async (row, value) => {
  await saveCell(row, value);
  await app.device.sql.batch([
    {
      sql: 'DELETE FROM actions WHERE action_key = (SELECT max(action_key) FROM actions)',
    },
  ]);
};

const fillLoss = request =>
  app.controllers.fills.fillColumn({
    tableId: table.id,
    columnId: table.columns[2].id,
    value: '0.1',
    overwrites: true,
    ...request,
  });

const approveRows = approvedRows =>
  app.storage.runTransaction(transaction =>
    createActionRecorder(transaction, {
      reportId: report.id,
      kind: 'review',
      changeKind: 'typed',
      crew: '',
    }).editRows(
      table,
      approvedRows.map(row => ({
        row,
        valuesByField: { [REVIEW_FIELD]: 'approved:' },
      })),
    ),
  );

const loadLastAction = () => app.controllers.undo.loadLastAction(report.id);

const undoLastAction = async task =>
  app.controllers.undo.undoAction(
    { reportId: report.id, actionId: (await loadLastAction()).id },
    task,
  );

const readLosses = async () =>
  (await readTableValues(app, table.id)).map(values => values[2]);

test.each([
  ['an edit', () => saveCell(rows[0], '2.0')],
  ['a fill', () => fillLoss()],
  ['an added row', () => app.controllers.edits.addRow({ tableId: table.id })],
  [
    'a deleted row',
    () =>
      app.controllers.edits.deleteRow({ tableId: table.id, rowId: rows[0].id }),
  ],
])('reverts %s after a restart', async (_, act) => {
  await act();
  app = await launchTestApp(app.device);
  await undoLastAction();
  expect(await readTableValues(app, table.id)).toEqual(ROWS);
});

test('repeated undo reverts an edit, then the addition of its row', async () => {
  await saveCell(
    await app.controllers.edits.addRow({ tableId: table.id }),
    '0.3',
  );
  await undoLastAction();
  await undoLastAction();
  expect(await readTableValues(app, table.id)).toEqual(ROWS);
});

test('an undo is not itself undoable', async () => {
  await saveCell(rows[0], '2.0');
  await undoLastAction();
  expect(await app.controllers.undo.canUndo(report.id)).toBe(false);
});

test('keeps the original change and records its inverse', async () => {
  await saveCell(rows[0], '2.0');
  await undoLastAction();
  expect(
    await app.device.sql.query(
      'SELECT kind, new_value AS newValue FROM changes ORDER BY change_key',
    ),
  ).toEqual([
    { kind: 'typed', newValue: '2.0' },
    { kind: 'undone', newValue: '0.02' },
  ]);
});

test('keeps a value that has changed since', async () => {
  await fillLoss();
  await receiveChange(rows[1], '0.07');
  expect(await undoLastAction()).toEqual({
    revertedRowCount: 1,
    keptRowCount: 1,
  });
  expect(await readLosses()).toEqual(['0.02', '0.07']);
});

test('keeps an added row that has received a value since', async () => {
  await receiveChange(
    await app.controllers.edits.addRow({ tableId: table.id }),
    '0.07',
  );
  await undoLastAction();
  expect(await readLosses()).toContain('0.07');
});

test('does not restore an approval over a newer value', async () => {
  await approveRows([rows[0]]);
  await saveCell(rows[0], '2.0');
  await receiveChange(rows[0], '0.07');
  await undoLastAction();
  expect((await app.storage.loadRow(table, rows[0].id)).review).toBeNull();
});

test('restores values and approvals across pages', async () => {
  const valueLists = Array.from({ length: 600 }, (_, index) => [
    'North',
    'C1',
    String(index),
  ]);
  await seedTable(valueLists);
  // One row has one change and the rest have two, so a page ends inside a row.
  await approveRows(rows.slice(1));
  await fillLoss();
  await undoLastAction();
  expect(await readTableValues(app, table.id)).toEqual(valueLists);
  expect((await app.storage.loadTotals(table)).approvedCount).toBe(599);
});

test('skips an action whose column was deleted', async () => {
  await approveRows([rows[0]]);
  await saveCell(rows[1], 'C9', 1);
  await saveCell(rows[0], '2.0');
  await app.storage.runTransaction(transaction =>
    transaction.saveTable(setColumns(table, table.columns.slice(0, 2))),
  );
  expect((await loadLastAction()).column.name).toBe('Cabinet');
});

test('skips an action whose table was deleted', async () => {
  await saveCell(rows[0], '2.0');
  await app.storage.runTransaction(transaction =>
    transaction.deleteTable(table.id),
  );
  expect(await loadLastAction()).toBeNull();
});

test('refuses an action that is no longer the last', async () => {
  const { actionId } = await fillLoss();
  await saveCell(rows[0], '2.0');
  await expect(
    app.controllers.undo.undoAction({ reportId: report.id, actionId }),
  ).rejects.toMatchObject({
    kind: 'undoOutdated',
  });
});

test('a cancelled undo changes nothing', async () => {
  await fillLoss();
  await expect(
    undoLastAction({ signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await readLosses()).toEqual(['0.1', '0.1']);
});

test('the description of an edit has both values and its row', async () => {
  await saveCell(rows[0], '2.0');
  expect(describeUndo(await loadLastAction())).toEqual({
    name: 'edit of Loss',
    effect: 'Loss goes from “2.0” back to “0.02”.',
    location: 'Splices › North › C1 › 2.0',
  });
});

test('the description of a fill names the node that holds its rows', async () => {
  await fillLoss({ path: buildPath(['North']) });
  expect(describeUndo(await loadLastAction()).location).toBe('Splices › North');
});

describe('with a photo', () => {
  const listPhotoFiles = () =>
    app.device.files.listFiles().filter(path => path.startsWith('Reports/'));

  beforeEach(async () => {
    ({ report, table, rows } = await seedReport(app, {
      name: 'Survey',
      columns: [{ name: 'Photo', type: 'photo' }],
      rows: [[]],
    }));
    await takePhoto(app, {
      tableId: table.id,
      rowId: rows[0].id,
      columnId: table.columns[0].id,
    });
  });

  test('the description counts the photos', async () => {
    expect(describeUndo(await loadLastAction()).effect).toBe(
      'Photo goes from 1 photo back to 0.',
    );
  });

  test('undoing the capture takes the file out of the report', async () => {
    await undoLastAction();
    expect(listPhotoFiles()).toEqual([]);
  });

  describe.each([
    ['row', ({ edits }, cellIds) => edits.deleteRow(cellIds)],
    [
      'photo',
      ({ photos }, cellIds) =>
        photos.removePhoto(cellIds, 'Splices_Photo_01.jpg'),
    ],
  ])('after the removal of the %s', (_subject, removeSubject) => {
    beforeEach(() =>
      removeSubject(app.controllers, {
        tableId: table.id,
        rowId: rows[0].id,
        columnId: table.columns[0].id,
      }),
    );

    test('the description has no warning while the photo is in the trash', async () => {
      expect(describeUndo(await loadLastAction()).effect).not.toContain(
        'File missing',
      );
    });

    test('the description warns once the photo has expired', async () => {
      await app.device.sql.query("UPDATE photos SET removed_at = '2000-01-01'");
      app = await launchTestApp(app.device);
      expect(describeUndo(await loadLastAction()).effect).toContain(
        '1 photo is not on this phone, and will show “File missing”.',
      );
    });
  });

  test('undoing the deletion of its row brings the file back', async () => {
    await app.controllers.edits.deleteRow({
      tableId: table.id,
      rowId: rows[0].id,
    });
    await undoLastAction();
    expect(listPhotoFiles()).toEqual([
      'Reports/Survey/photos/Splices_Photo_01.jpg',
    ]);
  });
});
