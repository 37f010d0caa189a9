import fs from 'fs';
import JSZip from 'jszip';
import { getErrorKind } from './contract/helpers';
import { createNativeError } from './fakes/disk';
import { createPhone, PLATFORMS } from './fakes/phone';

const CONTENT = btoa('0123456789');

describe.each(PLATFORMS)('%s', platform => {
  let phone;
  let files;
  let path;

  beforeEach(async () => {
    phone = createPhone(platform);
    files = phone.device.files;
    path = `${files.documentsDirectory}/a`;
    await files.write(path, CONTENT);
  });

  test.each([
    ['write', () => files.write(`${path}2`, CONTENT)],
    ['append', () => files.append(path, CONTENT)],
    ['copy', () => files.copy(path, `${path}2`)],
    ['makeDirectory', () => files.makeDirectory(`${path}2`)],
  ])('%s throws storageFull on a full disk', async (_, operation) => {
    phone.disk.freeBytes = 0;

    expect(await getErrorKind(operation())).toBe('storageFull');
  });

  test('extractAll throws storageFull on a full disk', async () => {
    const zip = new JSZip().file('a.csv', 'a');
    await files.write(path, await zip.generateAsync({ type: 'base64' }));
    phone.disk.freeBytes = 0;

    const extraction = phone.device.archives.extractAll(path, `${path}2`);

    expect(await getErrorKind(extraction)).toBe('storageFull');
  });

  test('a settings read that fails on a full disk throws storageFull', async () => {
    phone.disk.freeBytes = 0;
    phone.nativeModules.RNAsyncStorage.legacy_multiGet = () =>
      Promise.reject(new Error('disk I/O error'));

    expect(await getErrorKind(phone.device.settings.getItem('key'))).toBe(
      'storageFull',
    );
  });

  test('a copy that fills the disk leaves no partial file', async () => {
    phone.disk.freeBytes = 4;

    await expect(files.copy(path, `${path}2`)).rejects.toThrow('storageFull');

    expect(fs.readdirSync(files.documentsDirectory)).toEqual(['a']);
  });

  test('an error with another cause passes through', async () => {
    const error = createNativeError('EUNSPECIFIED', 'I/O error');
    phone.nativeModules.RNFSManager.writeFile = () => Promise.reject(error);

    await expect(files.write(path, CONTENT)).rejects.toBe(error);
  });

  test('remove rejects when the path cannot be deleted', async () => {
    phone.disk.undeletablePaths.add(path);

    await expect(files.remove(path)).rejects.toThrow();
  });
});

test('a move that Android turns into a failing copy leaves only the source', async () => {
  const {
    device: { files },
    disk,
  } = createPhone('android');
  const path = `${files.documentsDirectory}/a`;
  await files.write(path, CONTENT);
  disk.freeBytes = 0;
  jest.spyOn(fs, 'renameSync').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(files.move(path, `${path}2`)).rejects.toThrow('storageFull');

  expect(fs.readdirSync(files.documentsDirectory)).toEqual(['a']);
});

test('makeDirectory excludes the directory from iCloud backups', async () => {
  const { device, disk } = createPhone('ios');
  const directory = `${disk.documentsDirectory}/Reports`;

  await device.files.makeDirectory(directory);

  expect([...disk.backupExclusions]).toEqual([directory]);
});
