import { createDatabase } from '../../src/Storage/Database';
import { MIGRATIONS } from '../../src/Storage/Migrations';
import { launchTestApp, seedReport } from '../support/TestApp';

const readVersion = async ({ sql }) =>
  (await sql.query('PRAGMA user_version'))[0].user_version;

let app;

beforeEach(async () => {
  app = await launchTestApp();
  await seedReport(app, { columns: [{ name: 'Note' }], rows: [['kept']] });
});

test('a later migration upgrades a stored database', async () => {
  const migration = ["ALTER TABLE reports ADD COLUMN extra DEFAULT 'added'"];
  await createDatabase(app.device.sql, [...MIGRATIONS, migration]).open();
  expect(await readVersion(app.device)).toBe(MIGRATIONS.length + 1);
  expect(await app.device.sql.query('SELECT name, extra FROM reports')).toEqual(
    [{ name: 'Job', extra: 'added' }],
  );
});

test('a failed migration changes nothing', async () => {
  const migration = ['DELETE FROM reports', 'NOT SQL'];
  await expect(
    createDatabase(app.device.sql, [...MIGRATIONS, migration]).open(),
  ).rejects.toThrow(/syntax error/);
  expect(await readVersion(app.device)).toBe(MIGRATIONS.length);
  expect(await app.storage.listReports()).toHaveLength(1);
});

test('a database from a newer app is refused and left untouched', async () => {
  const { sql, files } = app.device;
  await sql.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await app.storage.writeFile('Temp/unknown', 'x');
  const query = jest.spyOn(sql, 'query');
  const batch = jest.spyOn(sql, 'batch');

  await expect(launchTestApp(app.device)).rejects.toMatchObject({
    kind: 'databaseTooNew',
  });
  expect(query.mock.calls).toEqual([['PRAGMA user_version', []]]);
  expect(batch).not.toHaveBeenCalled();
  expect(files.listFiles()).toEqual(['Temp/unknown']);
});

test('SQLITE_FULL is reported as storageFull', async () => {
  await app.device.sql.query('PRAGMA max_page_count = 1');
  await expect(
    seedReport(app, { columns: [{ name: 'Note' }], rows: [['x'.repeat(1e5)]] }),
  ).rejects.toMatchObject({ kind: 'storageFull' });
});
