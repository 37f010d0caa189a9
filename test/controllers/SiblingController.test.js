import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let table;
let rows;
let siblingGroup;

beforeEach(async () => {
  app = await launchTestApp();
  siblingGroup = null;
  ({ table, rows } = await seedReport(app, {
    columns: [{ name: 'Cabinet', hierarchyLevel: 0 }],
    rows: [['C1'], ['C2'], ['c1 '], ['C1']],
  }));
});

/** Opens a row as the editor does, and resolves its neighbors as row indexes. */
const openRow = async index => {
  const result = await app.controllers.siblings.loadRowWithSiblings(
    table,
    rows[index].id,
    siblingGroup,
  );
  ({ siblingGroup } = result);
  return {
    position: `${result.rowIndex + 1} of ${result.siblingCount}`,
    previous: rows.findIndex(row => row.id === result.previousRow?.id),
    next: rows.findIndex(row => row.id === result.nextRowId),
  };
};

const moveRow = (index, value) =>
  app.controllers.edits.saveCell({
    tableId: table.id,
    rowId: rows[index].id,
    columnId: table.columns[0].id,
    value,
  });

test('siblings are the rows of the same node, in file order', async () => {
  expect(await openRow(2)).toEqual({
    position: '2 of 3',
    previous: 0,
    next: 3,
  });
});

test('a row of another node has its own siblings', async () => {
  await openRow(0);
  expect(await openRow(1)).toEqual({
    position: '1 of 1',
    previous: -1,
    next: -1,
  });
});

test('a row keeps its siblings when its hierarchy value is edited', async () => {
  const before = await openRow(2);
  await moveRow(2, 'C2');
  expect(await openRow(2)).toEqual(before);
});

test('a moved row stays a sibling of the rows that it left', async () => {
  await openRow(2);
  await moveRow(2, 'C2');
  expect(await openRow(3)).toMatchObject({ position: '3 of 3', previous: 2 });
});

test('a deleted row is skipped', async () => {
  await openRow(2);
  await app.controllers.edits.deleteRow({
    tableId: table.id,
    rowId: rows[2].id,
  });
  expect(await openRow(0)).toMatchObject({ position: '1 of 2', next: 3 });
});
