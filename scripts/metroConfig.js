const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

/** A Metro configuration whose bundles get `settings` from '@env'. */
module.exports = function metroConfig(settings, overrides = {}) {
  Object.assign(process.env, settings);
  return mergeConfig(getDefaultConfig(join(__dirname, '..')), overrides, {
    // The values are inlined, so a cached file could hold old ones.
    cacheVersion: JSON.stringify(settings),
  });
};
