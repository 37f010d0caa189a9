import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let ids;

beforeEach(async () => {
  app = await launchTestApp();
  const { report, table, rows } = await seedReport(app, {
    columns: [{ name: 'Area', hierarchyLevel: 0 }],
    rows: [['North'], ['South']],
  });
  ids = {
    reportId: report.id,
    tableId: table.id,
    rowId: rows[0].id,
    columnId: table.columns[0].id,
  };
});

const saveLocation = (routeName, params) =>
  app.controllers.locations.saveLocation({
    routeName,
    params,
    label: 'Fiber 1',
  });

test('a row’s location survives a relaunch, with the row’s current node', async () => {
  await saveLocation('RowEditor', ids);
  await app.controllers.edits.saveCell({ ...ids, value: 'East' });
  const { controllers } = await launchTestApp(app.device);
  expect(await controllers.locations.loadLocation()).toEqual({
    routeName: 'RowEditor',
    params: ids,
    label: 'Fiber 1',
    nodeLabels: ['East'],
    hierarchyValues: ['East'],
  });
});

test('a run returns to the node that it covers, not to its current row’s', async () => {
  await saveLocation('ColumnRun', { ...ids, hierarchyValues: [] });
  expect(await app.controllers.locations.loadLocation()).toMatchObject({
    nodeLabels: ['North'],
    hierarchyValues: [],
  });
});

test.each([
  ['row', ({ edits }) => edits.deleteRow(ids)],
  ['table', ({ tables }) => tables.deleteTable(ids.tableId)],
  ['report', ({ reports }) => reports.deleteReport(ids.reportId)],
])(
  'there is no location once its %s is deleted',
  async (target, deleteTarget) => {
    await saveLocation('RowEditor', ids);
    await deleteTarget(app.controllers);
    expect(await app.controllers.locations.loadLocation()).toBeNull();
  },
);

test('there is no location once its node has no rows', async () => {
  const { reportId, tableId } = ids;
  await saveLocation('Hierarchy', {
    reportId,
    tableId,
    hierarchyValues: ['North'],
  });
  await app.controllers.edits.deleteRow(ids);
  expect(await app.controllers.locations.loadLocation()).toBeNull();
});
