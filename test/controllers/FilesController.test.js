import { findPhotoOwner } from '../../src/Core/FileEntries';
import {
  readStoredFile,
  readZipTexts,
  seedPhotoReport,
} from '../support/Exports';
import { hashFiles } from '../support/Snapshot';
import { launchTestApp } from '../support/TestApp';

const directory = 'Reports/Job';

let app;
let files;

beforeEach(async () => {
  app = await launchTestApp();
  files = app.controllers.files;
  await seedPhotoReport(app);
  await app.storage.writeFile(`${directory}/Job.csv`, 'a,b');
});

const listNames = async path =>
  (await files.listDirectory(path)).map(entry => entry.name);

describe('listing', () => {
  test('puts directories first, and numbers in numeric order', async () => {
    await app.storage.writeFile(`${directory}/day10.zip`, '');
    await app.storage.writeFile(`${directory}/Day2.zip`, '');
    expect(await listNames(directory)).toEqual([
      'photos',
      'Day2.zip',
      'day10.zip',
      'Job.csv',
    ]);
  });

  test('measures a directory at any depth', async () => {
    expect(await files.measureDirectory(directory)).toBe(
      ['a,b', 'jpeg North', 'jpeg South'].join('').length,
    );
  });

  test.each(['Trash', 'Reports/..'])('refuses the directory %s', async path => {
    await expect(files.listDirectory(path)).rejects.toThrow('must be');
  });
});

describe('Create ZIP', () => {
  const request = { directory, names: ['Job.csv', 'photos'], name: 'day1' };

  test('keeps the directories of the selection', async () => {
    await files.createZip(request);
    const archive = readStoredFile(app, `${directory}/day1.zip`);
    expect(await readZipTexts(archive)).toEqual({
      'Job.csv': 'a,b',
      'photos/': '',
      'photos/north.jpg': 'jpeg North',
      'photos/south.jpg': 'jpeg South',
    });
  });

  test('uses the recorded checksum of a photo', async () => {
    const read = jest.spyOn(app.device.files, 'read');
    await files.createZip(request);
    expect(
      read.mock.calls.filter(([path]) => path.endsWith('north.jpg')),
    ).toHaveLength(1);
  });

  test('writes an archive of live photos outside photos/', async () => {
    const output = await files.createZip({
      directory: `${directory}/photos`,
      names: ['north.jpg'],
      name: 'day1',
    });
    expect(output.files[0].path).toBe(`${directory}/day1.zip`);
  });

  test('refuses a selection with a file that is gone', async () => {
    await app.storage.removePath(`${directory}/Job.csv`);
    await expect(files.createZip(request)).rejects.toMatchObject({
      kind: 'fileMissing',
    });
  });
});

describe('deletion', () => {
  test('removes an export', async () => {
    await files.deleteEntries({ directory, names: ['Job.csv'] });
    expect(await listNames(directory)).toEqual(['photos']);
  });

  test('removes a directory that no report owns', async () => {
    await app.storage.makeDirectory('Reports/Job 2/photos');
    await files.deleteEntries({ directory: 'Reports', names: ['Job 2'] });
    expect(await listNames('Reports')).toEqual(['Job']);
  });

  test.each([
    [`${directory}/photos`, ['north.jpg'], 'photosInUse'],
    [directory, ['Job.csv', 'photos'], 'photosInUse'],
    ['Reports', ['Job'], 'directoryInUse'],
  ])('in %s refuses %j and deletes nothing', async (path, names, kind) => {
    const expectedHashes = hashFiles(app.device);
    await expect(
      files.deleteEntries({ directory: path, names }),
    ).rejects.toMatchObject({ kind, details: { reportName: 'Job' } });
    expect(hashFiles(app.device)).toEqual(expectedHashes);
  });

  test('recognizes live photos whose path is listed in NFD', () => {
    const report = { directory: 'Reports/Réseau' };
    const path = 'Reports/Réseau/photos'.normalize('NFD');
    expect(findPhotoOwner([report], path)).toBe(report);
  });
});

describe('sharing', () => {
  test('passes each file of the selection with its MIME type', async () => {
    await files.shareEntries({ directory, names: ['Job.csv', 'photos'] });
    const root = `/documents/${directory}`;
    expect(app.device.sharedFiles).toEqual([
      { path: `${root}/photos/north.jpg`, mimeType: 'image/jpeg' },
      { path: `${root}/photos/south.jpg`, mimeType: 'image/jpeg' },
      { path: `${root}/Job.csv`, mimeType: 'text/csv' },
    ]);
  });

  test.each([
    [0, 'nothingToShare'],
    [101, 'tooManySharedFiles'],
  ])('refuses a directory of %i files', async (fileCount, kind) => {
    await app.storage.makeDirectory('Reports/Old');
    for (let index = 0; index < fileCount; index++) {
      await app.storage.writeFile(`Reports/Old/${index}.csv`, '');
    }
    await expect(
      files.shareEntries({ directory: 'Reports', names: ['Old'] }),
    ).rejects.toMatchObject({ kind });
  });
});
