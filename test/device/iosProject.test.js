import fs from 'fs';
import plist from 'plist';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const APP_DIRECTORY = 'ios/Splicebook';
const ASSETS_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const parsePlist = name =>
  plist.parse(readProjectFile(`${APP_DIRECTORY}/${name}`));
const listDirectory = path => fs.readdirSync(getProjectPath(path));

const info = parsePlist('Info.plist');
const project = readProjectFile('ios/Splicebook.xcodeproj/project.pbxproj');

const getBuildSettingValues = name => [
  ...new Set(project.match(new RegExp(`(?<=${name} = ).+(?=;)`, 'g'))),
];

test('the usage descriptions cover the camera and photos, and not location', () => {
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const sentence = expect.stringMatching(/^Splicebook .+\.$/);

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: sentence,
    NSMicrophoneUsageDescription: sentence,
    NSPhotoLibraryAddUsageDescription: sentence,
    NSPhotoLibraryUsageDescription: sentence,
  });
});

test('the database is in Application Support', () => {
  expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('the Files app cannot change the documents directory', () => {
  expect(info).not.toHaveProperty('UIFileSharingEnabled');
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the app opens CSV, text and ZIP files', () => {
  expect(
    info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
  ).toEqual([
    'public.comma-separated-values-text',
    'public.plain-text',
    'public.zip-archive',
  ]);
});

test('the icon font is registered', () => {
  expect(info.UIAppFonts).toEqual(
    listDirectory(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  );
});

test('the scene delegate starts the registered component', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').at(-1);

  expect(readProjectFile(`${APP_DIRECTORY}/${className}.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

test.each(listDirectory(APP_DIRECTORY).filter(name => name.endsWith('.swift')))(
  '%s is in the Sources build phase',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Sources */,`);
  },
);

test('the deployment target is the one that the ZIP library requires', () => {
  const podspec = readProjectFile(
    'node_modules/react-native-zip-archive/RNZipArchive.podspec',
  );
  const [, requiredVersion] = podspec.match(/:ios, '(.+)'/);

  expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
    requiredVersion,
  ]);
  expect(readProjectFile('ios/Podfile')).toContain(
    `platform :ios, '${requiredVersion}'`,
  );
});

test('the version is that of package.json', () => {
  expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});

test('the privacy manifest declares no collection and no tracking', () => {
  expect(parsePlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])(
  '%s holds the images that it lists',
  name => {
    const directory = `${ASSETS_DIRECTORY}/${name}`;
    const { images } = JSON.parse(
      readProjectFile(`${directory}/Contents.json`),
    );

    expect(
      listDirectory(directory).filter(fileName => fileName.endsWith('.png')),
    ).toEqual(images.map(image => image.filename));
  },
);

test('the App Store icon has no alpha channel', () => {
  const icon = fs.readFileSync(
    getProjectPath(`${ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`),
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
