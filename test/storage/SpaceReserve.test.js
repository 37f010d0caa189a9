import { AppError, ignoreStorageFull } from '../../src/Core/AppError';
import { RESERVE_FILE_PATH } from '../../src/Core/Paths';
import { seedPhotoReport } from '../support/Exports';
import { expectNoLeftovers } from '../support/Snapshot';
import { launchTestApp } from '../support/TestApp';

let app;
let fixture;

beforeEach(async () => {
  app = await launchTestApp();
  fixture = await seedPhotoReport(app);
});

/** Until a file is removed, every commit fails as well. */
const fillDisk = () => {
  const { sql, files } = app.device;
  const { batch } = sql;
  files.setFreeSpace(0);
  jest.spyOn(sql, 'batch').mockImplementation(async statements => {
    if ((await files.getFreeSpace()) === 0) {
      throw new AppError('storageFull');
    }
    return batch(statements);
  });
};

test('a report is deleted on a disk without any free space', async () => {
  await app.controllers.runMaintenance();
  fillDisk();
  await app.controllers.reports.deleteReport(fixture.report.id);
  expect(await app.storage.listReports()).toEqual([]);
  await expectNoLeftovers(app);
});

test('a table is deleted on a disk without any free space', async () => {
  await app.controllers.runMaintenance();
  fillDisk();
  await app.controllers.tables.deleteTable(fixture.table.id);
  expect((await app.storage.loadReport(fixture.report.id)).tables).toEqual([]);
  await expectNoLeftovers(app);
});

test('the reserve is not written on a nearly full disk', async () => {
  app.device.files.setFreeSpace(10 * 1024 * 1024);
  await app.controllers.runMaintenance();
  expect(await app.storage.statFile(RESERVE_FILE_PATH)).toBeNull();
});

test('a deletion that frees enough space writes the reserve again', async () => {
  await app.controllers.runMaintenance();
  const expectedSize = await app.storage.getFileSize(RESERVE_FILE_PATH);
  await app.storage.writeFile(
    fixture.rows[0].photos[0].uri,
    'x'.repeat(20 * 1024 * 1024),
  );
  fillDisk();
  await app.controllers.reports.deleteReport(fixture.report.id);
  expect(await app.storage.getFileSize(RESERVE_FILE_PATH)).toBe(expectedSize);
});

describe('after a commit that filled the disk', () => {
  beforeEach(async () => {
    await app.controllers.runMaintenance();
    await app.storage.writeFile('Reports/Job/day1.csv', 'old');
    const saveExport = async directory => {
      await app.storage.writeFile(`${directory}/export`, 'new');
      fillDisk();
      await app.storage.runTransaction(transaction =>
        transaction.moveFile(`${directory}/export`, 'Reports/Job/day2.csv'),
      );
    };
    await app.storage.withTempDirectory(saveExport).catch(ignoreStorageFull);
  });

  test('an export can be deleted', async () => {
    await app.controllers.files.deleteEntries({
      directory: 'Reports/Job',
      names: ['day1.csv'],
    });
    expect(await app.storage.statFile('Reports/Job/day1.csv')).toBeNull();
  });

  test('the next launch removes its temporary files', async () => {
    await expectNoLeftovers(await launchTestApp(app.device));
  });
});
