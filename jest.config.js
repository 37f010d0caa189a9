const shared = {
  testEnvironment: '<rootDir>/test/support/SqliteEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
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
      ...shared,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/{components,device}/**/*.test.js'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@rneui|@shopify|@bam.tech|@reduxjs|react-redux|immer))',
      ],
    },
  ],
};
