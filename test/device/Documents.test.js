import fs from 'fs';
import { pathToFileURL } from 'url';
import { getErrorKind } from './contract/helpers';
import { createNativeError } from './fakes/disk';
import { createPhone, PLATFORMS } from './fakes/phone';

const CONTENT_URI = 'content://provider/document/primary%3AC%C3%A2bles.csv';

const createPicker = platform => {
  const { device, nativeModules } = createPhone(platform);
  const nativePick = nativeModules.RNDocumentPicker.pick.mockResolvedValue([]);
  return { pickFiles: device.documents.pickFiles, nativePick };
};

/** Returns the URI that the picker of `platform` gives for a file. */
const createPickedFile = (platform, disk, content) => {
  if (platform === 'ios') {
    return pathToFileURL(disk.createCacheFile('Câbles #1 50%.csv', content))
      .href;
  }
  disk.contentByUri.set(CONTENT_URI, content);
  return CONTENT_URI;
};

describe('pickFiles', () => {
  test.each([
    ['csv', 'text/csv'],
    ['csv', 'text/comma-separated-values'],
    ['csv', 'text/plain'],
    ['csv', 'application/vnd.ms-excel'],
    ['csv', 'application/octet-stream'],
    ['zip', 'application/zip'],
    ['zip', 'application/x-zip-compressed'],
  ])('on Android, kind %s includes %s', async (kind, mimeType) => {
    const { pickFiles, nativePick } = createPicker('android');

    await pickFiles({ kind });

    expect(nativePick.mock.lastCall[0].type).toContain(mimeType);
  });

  test.each([
    ['csv', ['public.comma-separated-values-text', 'public.plain-text']],
    ['zip', ['public.zip-archive']],
  ])(
    'on iOS, kind %s imports a copy by type identifier',
    async (kind, type) => {
      const { pickFiles, nativePick } = createPicker('ios');

      await pickFiles({ kind });

      expect(nativePick.mock.lastCall[0]).toMatchObject({
        type,
        mode: 'import',
      });
    },
  );

  test.each([
    [true, true],
    [undefined, false],
  ])(
    'allowMultiple %s sets allowMultiSelection to %s',
    async (allowMultiple, expected) => {
      const { pickFiles, nativePick } = createPicker('ios');

      await pickFiles({ kind: 'csv', allowMultiple });

      expect(nativePick.mock.lastCall[0].allowMultiSelection).toBe(expected);
    },
  );

  test('resolves a file whose provider gives no name or size', async () => {
    const { pickFiles, nativePick } = createPicker('android');
    const file = { uri: CONTENT_URI, name: null, size: null };
    nativePick.mockResolvedValue([{ ...file, type: null, nativeType: null }]);

    expect(await pickFiles({ kind: 'csv' })).toEqual([file]);
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves no files on %s',
    async code => {
      const { pickFiles, nativePick } = createPicker('android');
      nativePick.mockRejectedValue(createNativeError(code, code));

      expect(await pickFiles({ kind: 'csv' })).toEqual([]);
    },
  );

  test('rejects on any other error', async () => {
    const { pickFiles, nativePick } = createPicker('android');
    const error = createNativeError('UNABLE_TO_OPEN_FILE_TYPE', 'No activity');
    nativePick.mockRejectedValue(error);

    await expect(pickFiles({ kind: 'csv' })).rejects.toBe(error);
  });
});

describe.each(PLATFORMS)('copyFile on %s', platform => {
  let disk;
  let copyFile;
  let destination;

  beforeEach(() => {
    const phone = createPhone(platform);
    disk = phone.disk;
    copyFile = phone.device.documents.copyFile;
    destination = `${disk.documentsDirectory}/import.csv`;
  });

  test.each(['a;b', ''])(
    'copies content %j from a percent-encoded URI',
    async content => {
      await copyFile(createPickedFile(platform, disk, content), destination);

      expect(fs.readFileSync(destination, 'utf8')).toBe(content);
    },
  );

  test('leaves no temporary file', async () => {
    await copyFile(createPickedFile(platform, disk, 'a;b'), destination);

    expect(fs.readdirSync(disk.cacheDirectory)).toEqual([]);
  });

  test('throws fileMissing when the source is gone', async () => {
    const uri = `${createPickedFile(platform, disk, 'a;b')}.absent`;

    expect(await getErrorKind(copyFile(uri, destination))).toBe('fileMissing');
  });
});

test("copyFile on Android keeps the user's original of a file URI", async () => {
  const { device, disk } = createPhone('android');
  const original = disk.createCacheFile('North 1.csv', 'a;b');

  await device.documents.copyFile(
    pathToFileURL(original).href,
    `${disk.documentsDirectory}/import.csv`,
  );

  expect(fs.readFileSync(original, 'utf8')).toBe('a;b');
});

test.each([
  ['ios', 'removes the temporary copy', []],
  ['android', "keeps the user's original", ['North 1.csv']],
])('discardFile on %s %s', async (platform, _, expectedNames) => {
  const { device, disk } = createPhone(platform);
  const path = disk.createCacheFile('North 1.csv', 'a;b');

  await device.documents.discardFile(pathToFileURL(path).href);

  expect(fs.readdirSync(disk.cacheDirectory)).toEqual(expectedNames);
});
