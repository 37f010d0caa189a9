// A layer may import only the layers after it in this list.
const LAYERS = [
  ['Screens'],
  ['Controls', 'Hooks', 'Context'],
  ['Redux'],
  ['Controllers'],
  ['Storage'],
  ['Core'],
];
const HEADLESS_DIRECTORIES = ['Controllers', 'Storage', 'Core'];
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
          'Buffer',
          'TextDecoder',
          'document',
          'structuredClone',
          'window',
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
