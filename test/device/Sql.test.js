import { createPhone } from './fakes/phone';

test('the iOS database directory is excluded from backups', async () => {
  const { device, disk, sqliteModule } = createPhone('ios');

  await device.sql.open();

  expect([...disk.backupExclusions]).toEqual([sqliteModule.openDirectory]);
});

test('the Android database has a directory of its own', async () => {
  const { device, disk, sqliteModule } = createPhone('android');

  await device.sql.open();

  expect(sqliteModule.openDirectory).toBe(
    `${disk.documentsDirectory}/Database`,
  );
});

test('open selects exclusive locking, whose reads need no free space', async () => {
  const { sql } = createPhone('android').device;

  await sql.open();

  expect(await sql.query('PRAGMA locking_mode')).toEqual([
    { locking_mode: 'exclusive' },
  ]);
});

test('open replaces a native handle left by a JavaScript reload', async () => {
  const phone = createPhone('android');
  await phone.device.sql.open();
  const { sql } = phone.reload();

  await sql.open();

  expect(await sql.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('open succeeds after a failed attempt', async () => {
  const { device, sqliteModule } = createPhone('android');
  await device.sql.open();
  jest.spyOn(sqliteModule, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(device.sql.open()).rejects.toThrow('unable to open');

  await device.sql.open();

  expect(await device.sql.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test("a batch on a full disk rejects with SQLite's original text", async () => {
  const { sql } = createPhone('ios').device;
  await sql.open();
  await sql.query('CREATE TABLE item (value)');
  await sql.query('PRAGMA max_page_count = 2');

  const insertion = sql.batch([
    { sql: 'INSERT INTO item VALUES (?)', params: ['a'.repeat(100000)] },
  ]);

  await expect(insertion).rejects.toThrow('database or disk is full');
});

test('an empty batch resolves, although the library rejects one', async () => {
  const { sql } = createPhone('ios').device;
  await sql.open();

  await expect(sql.batch([])).resolves.toBeUndefined();
});
