import fs from 'fs';
import { dependencies } from '../../package.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const RESIZER = '@bam.tech/react-native-image-resizer';
const ANDROID_FS_MODULE =
  'react-native-fs/android/src/main/java/com/rnfs/RNFSManager.java';

const readInstalledFile = path => readProjectFile(`node_modules/${path}`);

test.each(fs.readdirSync(getProjectPath('patches')))(
  '%s is for the pinned version',
  fileName => {
    const [, packageName, version] = fileName.match(/^(.+?)\+(\d+\.\d+\.\d+)/);

    expect(dependencies[packageName.replace('+', '/')]).toBe(version);
  },
);

describe('react-native-fs', () => {
  test('iOS read takes its range by value', () => {
    expect(readInstalledFile('react-native-fs/RNFSManager.m')).toMatch(
      /length: \(NSInteger\)length\s+position: \(NSInteger\)position/,
    );
  });

  test('Android read closes its stream', () => {
    expect(readInstalledFile(ANDROID_FS_MODULE)).toMatch(
      /read\(buffer, 0, length\);\s+inputStream\.close\(\);/,
    );
  });

  test.each([
    [
      'writeFile',
      'try (OutputStream outputStream = getOutputStream(filepath, false))',
    ],
    [
      'appendFile',
      'try (OutputStream outputStream = getOutputStream(filepath, true))',
    ],
    ['copyFile', 'OutputStream out = getOutputStream(destPath, false)) {'],
  ])('Android %s closes its stream after a failure', (_, expectedSource) => {
    expect(readInstalledFile(ANDROID_FS_MODULE)).toContain(expectedSource);
  });

  test('Android free space excludes reserved blocks', () => {
    expect(readInstalledFile(ANDROID_FS_MODULE)).toContain(
      'freeSpace = stat.getAvailableBytes();',
    );
  });
});

describe('image resizer', () => {
  test('the podspec leaves its dependencies to React Native', () => {
    const podspec = readInstalledFile(
      `${RESIZER}/react-native-image-resizer.podspec`,
    );

    expect(podspec).toContain('install_modules_dependencies(s)');
    expect(podspec).not.toMatch(/s\.dependency|AssetsLibrary/);
  });

  test('iOS does not use AssetsLibrary', () => {
    expect(readInstalledFile(`${RESIZER}/ios/ImageResizer.mm`)).not.toMatch(
      /AssetsLibrary|ALAsset/,
    );
  });

  test('iOS catches the exception of a failed save', () => {
    expect(readInstalledFile(`${RESIZER}/ios/ImageResizer.mm`)).toMatch(
      /@try \{\s+NSDictionary \* response = +transformImage/,
    );
  });
});

test('the date picker registers its component and no module provider', () => {
  const { codegenConfig } = JSON.parse(
    readInstalledFile('react-native-date-picker/package.json'),
  );

  expect(Object.keys(codegenConfig.ios)).toEqual(['componentProvider']);
});

test('the Android image picker makes no second copy for the original path', () => {
  expect(
    readInstalledFile(
      'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    ),
  ).toMatch(/originPath = getFilePathFromContent\(uri, context\);\s+\} else/);
});
