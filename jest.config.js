const shared = {
  testEnvironment: '<rootDir>/test/support/SqliteEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
};

// The preset resolves modules as iOS, unless `haste` overrides it.
const reactNative = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rneui|@shopify|@bam.tech|@reduxjs|react-redux|immer))',
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(components|device)/'],
    },
    {
      ...reactNative,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/{components,device}/**/*.test.js'],
    },
    {
      ...reactNative,
      displayName: 'android',
      testMatch: ['<rootDir>/test/components/Routes.test.js'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
};
