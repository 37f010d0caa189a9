import { createControllers } from '../../src/Controllers';
import { loadUnfinishedTable } from '../../src/Controllers/Shared/CsvLoading';
import { previewCsv } from '../support/CsvImport';
import { exportHandOver, restoreZip, seedJob } from '../support/HandOvers';
import { launchTestApp, readTableValues } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const storeUnfinishedTable = async () =>
  loadUnfinishedTable(app.storage, await previewCsv(app, 'Fiber\n1\n2\n'));

const relaunchWithoutMaintenance = async () => {
  const controllers = createControllers(app.device);
  await controllers.launchApp();
  return controllers;
};

const countStoredRows = async () =>
  (await app.device.sql.query('SELECT 1 FROM table_rows')).length;

test('launch does not wait for the purge of an interrupted import', async () => {
  await storeUnfinishedTable();
  await relaunchWithoutMaintenance();
  expect(await countStoredRows()).toBe(2);
});

test('maintenance purges an interrupted import', async () => {
  await storeUnfinishedTable();
  const controllers = await relaunchWithoutMaintenance();
  await controllers.runMaintenance();
  expect(await countStoredRows()).toBe(0);
});

test('maintenance keeps an import that started after launch', async () => {
  const controllers = await relaunchWithoutMaintenance();
  await storeUnfinishedTable();
  await controllers.runMaintenance();
  expect(await countStoredRows()).toBe(2);
});

test('a late purge keeps a deleted table that a hand-over has restored', async () => {
  const phone = await seedJob(app);
  const expected = await readTableValues(app, phone.tableId);
  const zipBytes = await exportHandOver(phone);
  await app.controllers.reports.deleteReport(phone.reportId);
  await restoreZip(app, zipBytes);
  await app.storage.purgeTables([phone.tableId]);
  expect(await readTableValues(app, phone.tableId)).toEqual(expected);
});
