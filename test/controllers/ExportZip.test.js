import {
  readStoredFile,
  readZipTexts,
  seedPhotoReport,
  seedTable,
} from '../support/Exports';
import { launchTestApp } from '../support/TestApp';

const NORTH_PHOTO_PATH = 'Reports/Job/photos/north.jpg';

let app;
let seed;

const launchWithPhotos = async valueLists => {
  app = await launchTestApp();
  seed = await seedPhotoReport(app, valueLists);
};

const exportZip = (request, options) =>
  app.controllers.exports.exportZip(
    { reportId: seed.report.id, ...request },
    options,
  );

const exportTexts = async (request, options) => {
  const { files } = await exportZip(request, options);
  return readZipTexts(readStoredFile(app, files[0].path));
};

const exportEntryNames = async (request, options) =>
  Object.keys(await exportTexts(request, options)).sort();

beforeEach(() => launchWithPhotos());

test('holds exactly the CSV with one BOM and photos/, under relative names', async () => {
  expect(await exportTexts()).toEqual({
    'Splices.csv': '\ufeffArea,Photo\r\nNorth,north.jpg\r\nSouth,south.jpg\r\n',
    'photos/': '',
    'photos/north.jpg': 'jpeg North',
    'photos/south.jpg': 'jpeg South',
  });
});

test('renamed columns keep their values and photos', async () => {
  await app.controllers.tables.changeColumns({
    tableId: seed.table.id,
    columns: seed.table.columns.map(column => ({
      ...column,
      name: `Site ${column.name}`,
    })),
  });

  expect(await exportTexts()).toMatchObject({
    'Splices.csv':
      '\ufeffSite Area,Site Photo\r\nNorth,north.jpg\r\nSouth,south.jpg\r\n',
    'photos/north.jpg': 'jpeg North',
    'photos/south.jpg': 'jpeg South',
  });
});

test('a node carries only its own photos', async () => {
  expect(
    await exportEntryNames({
      tableId: seed.table.id,
      hierarchyValues: ['South'],
    }),
  ).toEqual(['Splices.csv', 'photos/', 'photos/south.jpg']);
});

test('omits the photo of a deleted row', async () => {
  await app.controllers.edits.deleteRow({
    tableId: seed.table.id,
    rowId: seed.rows[0].id,
  });
  expect(await exportEntryNames()).not.toContain('photos/north.jpg');
});

test('includes every photo when they span several pages', async () => {
  await launchWithPhotos(
    Array.from({ length: 501 }, (_, index) => ['North', `${index}.jpg`]),
  );
  expect(await exportZip()).toMatchObject({ photoCount: 501 });
});

test('reads a photo once when its recorded checksum applies', async () => {
  const read = jest.spyOn(app.device.files, 'read');
  await exportZip();
  expect(
    read.mock.calls.filter(([path]) => path.endsWith(NORTH_PHOTO_PATH)),
  ).toHaveLength(1);
});

test('recomputes the checksum of a photo whose size has changed', async () => {
  await app.storage.writeFile(NORTH_PHOTO_PATH, 'cut');
  expect((await exportTexts())['photos/north.jpg']).toBe('cut');
});

describe('missing photos', () => {
  test('a lost file is named before anything is written', async () => {
    await app.storage.removePath(NORTH_PHOTO_PATH);
    const write = jest.spyOn(app.device.files, 'write');
    await expect(exportZip()).rejects.toMatchObject({
      kind: 'photosMissing',
      details: { fileNames: ['north.jpg'] },
    });
    expect(write).not.toHaveBeenCalled();
  });

  test('names that came from a CSV without their files are named', async () => {
    await seedTable(app, seed.report.id, {
      name: 'Imported',
      columns: [{ name: 'Photo', type: 'photo', allowsNotApplicable: true }],
      rows: [['a.jpg|b.jpg'], ['N/A'], [''], []],
    });
    await expect(exportZip()).rejects.toMatchObject({
      details: { fileNames: ['a.jpg', 'b.jpg'], missingPhotoCount: 2 },
    });
  });

  test('once allowed, the other photos are exported', async () => {
    await app.storage.removePath(NORTH_PHOTO_PATH);
    expect(await exportEntryNames({}, { allowsMissingPhotos: true })).toEqual([
      'Splices.csv',
      'photos/',
      'photos/south.jpg',
    ]);
  });
});

test('photos past 4 GB are refused before anything is written', async () => {
  const { files } = app.device;
  const { listDirectory } = files;
  files.listDirectory = async path =>
    (await listDirectory(path)).map(entry => ({ ...entry, size: 2 ** 31 }));
  const write = jest.spyOn(files, 'write');
  await expect(exportZip()).rejects.toMatchObject({ kind: 'archiveTooLarge' });
  expect(write).not.toHaveBeenCalled();
});
