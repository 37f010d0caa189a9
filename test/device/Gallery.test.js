import fs from 'fs';
import { pathToFileURL } from 'url';
import { getErrorKind } from './contract/helpers';
import { createPhone } from './fakes/phone';

let disk;
let pickImages;
let nativeLaunch;

const setResponse = response =>
  nativeLaunch.mockImplementation((options, callback) => callback(response));

const setPickedPaths = paths =>
  setResponse({
    assets: paths.map(path => ({ uri: pathToFileURL(path).href })),
  });

beforeEach(() => {
  const phone = createPhone('android');
  disk = phone.disk;
  pickImages = phone.device.gallery.pickImages;
  nativeLaunch = phone.nativeModules.ImagePicker.launchImageLibrary;
});

test('resolves plain paths', async () => {
  const path = disk.createCacheFile('été 1.jpg', 'jpeg');
  setPickedPaths([path]);

  expect(await pickImages({ limit: 3 })).toEqual([{ path }]);
});

test('requests photos up to the limit, without options that need a permission', async () => {
  setResponse({ didCancel: true });

  await pickImages({ limit: 3 });

  expect(nativeLaunch.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 3,
    includeExtra: false,
  });
});

test('resolves no images on cancel', async () => {
  setResponse({ didCancel: true });

  expect(await pickImages({ limit: 1 })).toEqual([]);
});

test('discards the surplus of a picker that ignores the limit', async () => {
  const paths = ['a.jpg', 'b.jpg'].map(name =>
    disk.createCacheFile(name, 'jpeg'),
  );
  setPickedPaths(paths);

  expect(await pickImages({ limit: 1 })).toEqual([{ path: paths[0] }]);
  expect(fs.readdirSync(disk.cacheDirectory)).toEqual(['a.jpg']);
});

test('throws storageFull and removes a copy that a full disk truncated', async () => {
  setPickedPaths([disk.createCacheFile('a.jpg', 'jp')]);
  disk.freeBytes = 0;

  expect(await getErrorKind(pickImages({ limit: 1 }))).toBe('storageFull');
  expect(fs.readdirSync(disk.cacheDirectory)).toEqual([]);
});

test('throws fileMissing for a zero-byte copy', async () => {
  setPickedPaths([disk.createCacheFile('a.jpg', '')]);

  expect(await getErrorKind(pickImages({ limit: 1 }))).toBe('fileMissing');
});

test('throws fileMissing for a copy that was never written', async () => {
  setPickedPaths([`${disk.cacheDirectory}/absent.jpg`]);

  expect(await getErrorKind(pickImages({ limit: 1 }))).toBe('fileMissing');
});

test('rejects when the library resolves an error code', async () => {
  setResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(pickImages({ limit: 1 })).rejects.toThrow(
    'Unsupported file type',
  );
});
