import { openZip } from '../support/ArchiveImport';
import { launchTestApp } from '../support/TestApp';
import {
  createOversizeZip,
  createZip,
  markEncrypted,
  renameEntries,
} from '../support/Zips';

const CSV = 'Cable,Loss\nC1,0.3\n';
const HAND_OVER_ENTRIES = {
  'Câbles.csv': CSV,
  'photos/a.jpg': 'jpeg',
  'splicebook/manifest.json': '{}',
};

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const createCsvZip = otherEntries =>
  createZip({ 'Job.csv': CSV, ...otherEntries });

test.each([
  [
    'a truncated ZIP',
    'archiveUnreadable',
    async () => (await createCsvZip()).subarray(0, 60),
  ],
  ['an empty file', 'archiveUnreadable', () => Buffer.alloc(0)],
  [
    'an encrypted ZIP',
    'archiveEncrypted',
    async () => markEncrypted(await createCsvZip()),
  ],
  [
    'a ZIP larger than the free space',
    'archiveExceedsFreeSpace',
    createOversizeZip,
  ],
  ...['../a.jpg', 'photos\\..\\..\\a.jpg', '/a.jpg', 'C:\\a.jpg'].map(name => [
    `the entry ${name}`,
    'archiveUnsafe',
    () => createCsvZip({ [name]: 'jpeg' }),
  ]),
  [
    'two entries with one name',
    'archiveHasDuplicateEntry',
    () => createCsvZip({ 'photos/a.jpg': '1', 'photos\\a.jpg': '2' }),
  ],
  [
    'an Excel workbook',
    'csvNotText',
    () => createZip({ '[Content_Types].xml': '', 'xl/workbook.xml': '' }),
  ],
  [
    'a ZIP whose only CSV is a resource fork',
    'archiveHasNoCsv',
    () => createZip({ '__MACOSX/._Job.csv': '', 'a.jpg': 'jpeg' }),
  ],
  [
    'a ZIP of two hand-overs',
    'archiveHasSeveralHandOvers',
    () =>
      createZip({
        'A/splicebook/manifest.json': '',
        'B/splicebook/manifest.json': '',
      }),
  ],
  [
    'a ZIP of 21 CSV files',
    'tooManyTables',
    () =>
      createZip(
        Object.fromEntries(
          Array.from({ length: 21 }, (_, index) => [`${index}.csv`, CSV]),
        ),
      ),
  ],
])('%s is refused as %s before extraction', async (_, kind, createContent) => {
  const extractAll = jest.spyOn(app.device.archives, 'extractAll');

  await expect(openZip(app, await createContent())).rejects.toMatchObject({
    kind,
  });
  expect(extractAll).not.toHaveBeenCalled();
  expect(app.device.files.listFiles()).toEqual([]);
});

test.each([
  ['as exported', name => name],
  ['in enclosing directories', name => `Mail/Week 2/${name}`],
  ['with backslashes', name => `Week 2/${name}`.replaceAll('/', '\\')],
  ['with NFD names', name => `Été/${name}`.normalize('NFD')],
  [
    'in another letter case',
    name => name.replace(/^photos|^splicebook.*/, part => part.toUpperCase()),
  ],
])(
  'a hand-over %s gives the same content directory',
  async (_, renameEntry) => {
    const { kind, contentDirectory } = await openZip(
      app,
      renameEntries(HAND_OVER_ENTRIES, renameEntry),
    );

    expect(kind).toBe('handOver');
    expect(
      app.device.files.listFiles(app.storage.getAbsolutePath(contentDirectory)),
    ).toEqual(Object.keys(HAND_OVER_ENTRIES));
  },
);

test('a cancelled extraction leaves no file', async () => {
  const abortController = new AbortController();
  const file = await app.device.createExternalFile(
    'Job.zip',
    await createCsvZip(),
  );

  await expect(
    app.controllers.archives.openArchive(file, {
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    }),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(app.device.files.listFiles()).toEqual([]);
});

test('a stored ZIP outlives its release', async () => {
  const { archives } = app.controllers;
  const storedPath = 'Reports/Job.zip';
  await app.storage.writeFile(
    storedPath,
    (await createCsvZip()).toString('latin1'),
  );

  await archives.releaseArchive(
    await archives.openArchive({ storedPath, name: 'Job.zip' }),
  );

  expect(app.device.files.listFiles()).toEqual([storedPath]);
});

describe('an incoming file', () => {
  const receiveFile = async (name, content) =>
    app.controllers.archives.receiveFile(
      await app.device.createExternalFile(name, content),
    );

  test.each([
    [null, 'zip', createCsvZip],
    ['Job.csv', 'zip', createCsvZip],
    [null, 'csv', () => 'PK,Cable\n1,C1\n'],
    [null, 'csv', () => ''],
    ['Job.zip', 'zip', () => '<html>Sign in</html>'],
  ])(
    'named %s has the format %s (case %#)',
    async (name, format, createContent) => {
      expect(await receiveFile(name, await createContent())).toMatchObject({
        format,
      });
    },
  );

  test('is deleted once its archive is released', async () => {
    const { archives } = app.controllers;
    const file = await receiveFile(null, await createCsvZip());
    await archives.releaseArchive(await archives.openArchive(file));
    expect(app.device.files.listFiles()).toEqual([]);
  });

  test('is deleted once the import releases it', async () => {
    const { imports } = app.controllers;
    await imports.releaseFile(
      await imports.stageFile(await receiveFile(null, CSV)),
    );
    expect(app.device.files.listFiles()).toEqual([]);
  });
});
