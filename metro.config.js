const fs = require('fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's transform cache would otherwise outlive a change of Babel plugins.
  cacheVersion: fs.readFileSync(require.resolve('./babel.config'), 'utf8'),
});
