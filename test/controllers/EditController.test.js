import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

let app;
let table;
let rows;

beforeEach(async () => {
  app = await launchTestApp();
  ({ table, rows } = await seedReport(app, {
    columns: [
      { name: 'Cabinet', hierarchyLevel: 0 },
      { name: 'Loss', type: 'number' },
      { name: 'Design', isLocked: true },
    ],
    rows: [
      ['C1', '0.5', 'a'],
      ['C2', '', 'b'],
    ],
  }));
});

const saveCell = (columnIndex, value, visitId) =>
  app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[columnIndex].id,
    value,
    visitId,
  });

const readHistory = async () => {
  const records = await app.device.sql.query(
    'SELECT old_value, new_value FROM changes ORDER BY change_key',
  );
  return records.map(record => [record.old_value, record.new_value]);
};

test('a number is stored with a dot', async () => {
  await saveCell(1, '12,5');
  expect((await readTableValues(app, table.id))[0][1]).toBe('12.5');
});

test('each visit to a field records one change', async () => {
  await saveCell(1, '1', 'first');
  await saveCell(1, '12', 'first');
  await saveCell(1, '13', 'second');
  expect(await readHistory()).toEqual([
    ['0.5', '12'],
    ['12', '13'],
  ]);
});

test('a visit that ends on the original value records nothing', async () => {
  await saveCell(1, '1', 'visit');
  await saveCell(1, '0.5', 'visit');
  expect(await readHistory()).toEqual([]);
  expect((await readTableValues(app, table.id))[0][1]).toBe('0.5');
});

test('a locked column refuses an edit', async () => {
  await expect(saveCell(2, 'x')).rejects.toMatchObject({
    kind: 'columnLocked',
  });
});

test('added rows follow the last row of their node', async () => {
  const location = { tableId: table.id, hierarchyValues: ['C1'] };
  await app.controllers.edits.addRow(location);
  await app.controllers.edits.addRow(location);
  expect(await readTableValues(app, table.id)).toEqual([
    ['C1', '0.5', 'a'],
    ['C1', '', ''],
    ['C1', '', ''],
    ['C2', '', 'b'],
  ]);
});

test('a deleted row leaves the table and its totals', async () => {
  await app.controllers.edits.deleteRow({
    tableId: table.id,
    rowId: rows[0].id,
  });
  expect(await readTableValues(app, table.id)).toEqual([['C2', '', 'b']]);
  expect((await app.storage.loadTotals(table)).rowCount).toBe(1);
});

test('a column that is locked between two saves refuses the second', async () => {
  await saveCell(1, '0.1');
  await app.controllers.tables.changeColumns({
    tableId: table.id,
    columns: table.columns.map(column => ({ ...column, isLocked: true })),
  });
  await expect(saveCell(1, '0.2')).rejects.toMatchObject({
    kind: 'columnLocked',
  });
});
