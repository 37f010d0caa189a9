import fs from 'fs';
import { DOMParser } from '@xmldom/xmldom';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/com/splicebook`;

const parseXml = path =>
  new DOMParser().parseFromString(
    readProjectFile(`${SOURCE_DIRECTORY}/${path}`),
    'text/xml',
  );

const findElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));

const getAttributes = (parent, tagName, attributeName) =>
  findElements(parent, tagName).map(element =>
    element.getAttribute(attributeName),
  );

const manifest = parseXml('main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

describe('release permissions', () => {
  const removedPermissions = findElements(
    parseXml('release/AndroidManifest.xml'),
    'uses-permission',
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));

  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('%s is removed', permission => {
    expect(removedPermissions).toContain(`android.permission.${permission}`);
  });

  test('only CAMERA remains', () => {
    const permissions = getAttributes(
      manifest,
      'uses-permission',
      'android:name',
    );

    expect(
      permissions.filter(name => !removedPermissions.includes(name)),
    ).toEqual(['android.permission.CAMERA']);
  });
});

describe('backup', () => {
  test('is disabled in the manifest', () => {
    const [application] = findElements(manifest, 'application');

    expect(application.getAttribute('android:allowBackup')).toBe('false');
    expect(application.getAttribute('android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every domain',
    tagName => {
      const [rules] = findElements(
        parseXml('main/res/xml/data_extraction_rules.xml'),
        tagName,
      );

      expect(getAttributes(rules, 'exclude', 'domain')).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});

test('the share provider exposes Reports/ and nothing else', () => {
  const { documentElement } = parseXml('main/res/xml/share_download_paths.xml');

  expect(
    findElements(documentElement, '*').map(element => [
      element.tagName,
      element.getAttribute('path'),
    ]),
  ).toEqual([['files-path', 'Reports/']]);
});

test.each(['VIEW', 'SEND'])('action %s accepts CSV and ZIP files', action => {
  const filter = findElements(manifest, 'intent-filter').find(element =>
    getAttributes(element, 'action', 'android:name').includes(
      `android.intent.action.${action}`,
    ),
  );

  expect(getAttributes(filter, 'data', 'android:mimeType')).toEqual(
    expect.arrayContaining([
      'text/csv',
      'text/comma-separated-values',
      'application/zip',
    ]),
  );
});

test('every resource reference resolves', () => {
  const resourcePaths = fs
    .readdirSync(getProjectPath(`${SOURCE_DIRECTORY}/main/res`), {
      recursive: true,
    })
    .filter(path => path.includes('.'));
  const documents = resourcePaths
    .filter(path => path.endsWith('.xml'))
    .map(path => parseXml(`main/res/${path}`));
  const definitions = [
    ...resourcePaths.map(path =>
      path.replace(/^([a-z]+).*\W(\w+)\.\w+$/, '@$1/$2'),
    ),
    ...documents
      .flatMap(document => findElements(document, '*'))
      .map(element => `@${element.tagName}/${element.getAttribute('name')}`),
  ];
  const references = [manifest, ...documents].join('').match(/@[a-z]+\/\w+/g);

  // AppCompat defines the abc_ drawables.
  expect(
    references.filter(
      name => !definitions.includes(name) && !name.includes('/abc_'),
    ),
  ).toEqual([]);
});

test('only the debug build is signed with the debug key', () => {
  expect(
    buildScript.match(
      /\w+ \{\s+signingConfig signingConfigs\.debug|signingConfigs\.debug/g,
    ),
  ).toEqual([expect.stringMatching(/^debug \{/)]);
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the activity starts the registered component', () => {
  expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
