module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro compiles `import()` itself, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
