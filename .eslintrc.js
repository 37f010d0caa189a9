const { MISSING_MEMBERS } = require('./scripts/emptyContext/hermesBuiltIns');

// A layer may import only the layers after it in this list.
const LAYERS = [
  ['Screens'],
  ['Controls', 'Hooks', 'Context'],
  ['Redux'],
  ['Controllers'],
  ['Storage'],
  ['Pdf'],
  ['Core'],
];
const HEADLESS_DIRECTORIES = ['Controllers', 'Storage', 'Pdf', 'Core'];
const FEATURES = require('fs').readdirSync(`${__dirname}/src/Screens`);

const UNSHIPPED_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The app must build with dev/, test/ and bench/ deleted.',
};
const NATIVE_ADAPTERS = {
  group: ['**/Native/**'],
  caseSensitive: true,
  message: 'Only index.js imports Native/. Use the injected device.',
};
const UI_LIBRARIES = ['react', 'react-native', 'react-redux'];

const restrictImports = (files, patterns, paths = []) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

const restrictDirectories = (directories, message) =>
  directories.map(directory => ({
    group: [`**/${directory}/**`],
    caseSensitive: true,
    message,
  }));

const layerOverrides = LAYERS.flatMap((directories, layerIndex) =>
  directories.map(directory =>
    restrictImports(
      [`src/${directory}/**`],
      [
        UNSHIPPED_CODE,
        NATIVE_ADAPTERS,
        ...restrictDirectories(
          LAYERS.slice(0, layerIndex).flat(),
          `${directory}/ must not import a higher layer.`,
        ),
      ],
      HEADLESS_DIRECTORIES.includes(directory) ? UI_LIBRARIES : [],
    ),
  ),
);

const featureOverrides = FEATURES.map(feature =>
  restrictImports(
    [`src/Screens/${feature}/**`],
    [
      UNSHIPPED_CODE,
      NATIVE_ADAPTERS,
      ...restrictDirectories(['Storage'], 'Screens call controllers.'),
      ...FEATURES.filter(other => other !== feature).map(other => ({
        group: [
          `../${other}/**`,
          `../../${other}/**`,
          `**/Screens/${other}/**`,
        ],
        caseSensitive: true,
        message: 'A feature must not import another feature.',
      })),
    ],
  ),
);

const HERMES_MESSAGE = 'Hermes does not define this.';
const missingStaticMembers = Object.entries(MISSING_MEMBERS)
  .filter(([object]) => !object.endsWith('.prototype'))
  .flatMap(([object, names]) => names.map(property => ({ object, property })));
// Only these owners' method names identify them without type information.
const missingMethods = ['Array', 'Map', 'Uint8Array']
  .flatMap(owner => MISSING_MEMBERS[`${owner}.prototype`])
  .map(property => ({ property }));
const ITERATOR_HELPER_CALL =
  `MemberExpression[property.name=/^(${MISSING_MEMBERS['Iterator.prototype'].join('|')})$/]` +
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  '[object.callee.object.name!="Object"]';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { atob: 'readonly', btoa: 'readonly' },
  ignorePatterns: ['android', 'ios', 'dev/dist', 'test-results', '!.*.js'],
  overrides: [
    restrictImports(['App.js', 'src/**'], [UNSHIPPED_CODE, NATIVE_ADAPTERS]),
    restrictImports(['index.js', 'src/Native/**'], [UNSHIPPED_CODE]),
    ...layerOverrides,
    ...featureOverrides,
    {
      files: ['App.js', 'index.js', 'src/**'],
      rules: {
        // Hermes does not define these.
        'no-restricted-globals': [
          'error',
          'Atomics',
          'Buffer',
          'FinalizationRegistry',
          'SharedArrayBuffer',
          'TextDecoder',
          'document',
          'structuredClone',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...[...missingStaticMembers, ...missingMethods].map(member => ({
            ...member,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['bench/**', 'dev/**', 'scripts/**', 'test/**', '.*.js'],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
