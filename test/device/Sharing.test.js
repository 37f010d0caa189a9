import { getErrorKind } from './contract/helpers';
import { createPhone } from './fakes/phone';

const createShareSheet = platform => {
  const { device, disk, nativeModules } = createPhone(platform);
  return {
    shareFiles: device.shareFiles,
    nativeOpen: nativeModules.RNShare.open,
    directoryUri: `file://${disk.cacheDirectory}`,
    csvFile: {
      path: disk.createCacheFile('Câbles 1.csv', 'a'),
      mimeType: 'text/csv',
    },
    zipFile: {
      path: disk.createCacheFile('day1.zip', 'a'),
      mimeType: 'application/zip',
    },
  };
};

test('Android shares one file as a single encoded URL', async () => {
  const { shareFiles, nativeOpen, directoryUri, csvFile } =
    createShareSheet('android');

  await shareFiles([csvFile]);

  expect(nativeOpen).toHaveBeenCalledWith({
    url: `${directoryUri}/C%C3%A2bles%201.csv`,
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('iOS receives one file in urls, the only key that it reads', async () => {
  const { shareFiles, nativeOpen, directoryUri, zipFile } =
    createShareSheet('ios');

  await shareFiles([zipFile]);

  expect(nativeOpen.mock.lastCall[0].urls).toEqual([
    `${directoryUri}/day1.zip`,
  ]);
});

test('files of different types are shared under the wildcard type', async () => {
  const { shareFiles, nativeOpen, directoryUri, csvFile, zipFile } =
    createShareSheet('android');

  await shareFiles([csvFile, zipFile]);

  expect(nativeOpen).toHaveBeenCalledWith({
    urls: [`${directoryUri}/C%C3%A2bles%201.csv`, `${directoryUri}/day1.zip`],
    type: '*/*',
    failOnCancel: false,
  });
});

test('cancelling is not an error', async () => {
  const { shareFiles, nativeOpen, zipFile } = createShareSheet('ios');
  nativeOpen.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(shareFiles([zipFile])).resolves.toBeUndefined();
});

test('a missing file throws fileMissing before the sheet opens', async () => {
  const { shareFiles, nativeOpen, zipFile } = createShareSheet('android');
  const missingFile = { ...zipFile, path: `${zipFile.path}.absent` };

  expect(await getErrorKind(shareFiles([missingFile]))).toBe('fileMissing');
  expect(nativeOpen).not.toHaveBeenCalled();
});
