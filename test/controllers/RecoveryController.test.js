import { createControllers } from '../../src/Controllers';
import {
  readStoredFile,
  readZipTexts,
  seedPhotoReport,
} from '../support/Exports';
import { hashFiles } from '../support/Snapshot';
import { launchTestApp, seedReport } from '../support/TestApp';

const ARCHIVE_PATH = 'Reports/Splicebook-recovered-files.zip';

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

/** The recovery controller of a launch in which every SQL call fails. */
const createRecovery = () => {
  const failSql = () => Promise.reject(new Error('file is not a database'));
  const sql = { open: failSql, query: failSql, batch: failSql };
  return createControllers({ ...app.device, sql }).recovery;
};

test('the archive holds every photo and export, and no earlier archive', async () => {
  await seedPhotoReport(app);
  await app.storage.writeFile('Reports/Job/Job.csv', 'a,b');
  const recovery = createRecovery();

  await recovery.createArchive();
  await recovery.createArchive();

  expect(await readZipTexts(readStoredFile(app, ARCHIVE_PATH))).toEqual({
    'Job/Job.csv': 'a,b',
    'Job/photos/north.jpg': 'jpeg North',
    'Job/photos/south.jpg': 'jpeg South',
  });
});

test('a cancelled archive leaves no file', async () => {
  await seedPhotoReport(app);
  const expectedHashes = hashFiles(app.device);

  await expect(
    createRecovery().createArchive({ signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ kind: 'cancelled' });

  expect(hashFiles(app.device)).toEqual(expectedHashes);
});

test('without files, no archive is created', async () => {
  await expect(createRecovery().createArchive()).rejects.toMatchObject({
    kind: 'nothingToRecover',
  });
});

test('the archive does not replace the directory of a report with its name', async () => {
  await app.storage.writeFile('Reports/day1.csv', 'a');
  const { report } = await seedReport(app, {
    name: 'Splicebook-recovered-files.zip',
    columns: [{ name: 'Note' }],
  });
  await app.storage.writeFile(`${report.directory}/day2.csv`, 'b');
  await app.controllers.recovery.createArchive();
  expect(await app.storage.readFile(`${report.directory}/day2.csv`)).toBe('b');
});
