import { writeZip } from '../../src/Controllers/Output/ZipWriter';
import { measureArchive } from '../../src/Core/Zip/ZipLimits';
import { readStoredFile, readZipTexts } from '../support/Exports';
import { launchTestApp } from '../support/TestApp';

const ZIP_PATH = 'Temp/archive';
const TEXTS_BY_NAME = {
  'large.csv': '0123456'.repeat(400000),
  'empty.csv': '',
  'photos/': '',
  'photos/Шкаф_光纤_01.jpg': 'jpeg',
};

let entries;
let archive;
let readLengths;

beforeAll(async () => {
  const app = await launchTestApp();
  entries = Object.entries(TEXTS_BY_NAME).map(([name, text], index) => ({
    name,
    path: `Temp/${index}`,
    size: text.length,
    modifiedAt: Date.now(),
  }));
  for (const { name, path } of entries) {
    await app.storage.writeFile(path, TEXTS_BY_NAME[name]);
  }
  const read = jest.spyOn(app.device.files, 'read');
  await writeZip(app.storage, ZIP_PATH, entries);
  archive = readStoredFile(app, ZIP_PATH);
  readLengths = read.mock.calls.map(([, , length]) => length);
});

test('each entry keeps its UTF-8 name and its content', async () => {
  expect(await readZipTexts(archive)).toEqual(TEXTS_BY_NAME);
});

test('the archive has the size that was measured beforehand', () => {
  expect(archive.length).toBe(measureArchive(entries));
});

test('a large file is never read whole', () => {
  expect(Math.max(...readLengths)).toBeLessThanOrEqual(1024 * 1024);
});
