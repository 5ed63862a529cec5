const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const babelConfig = require('./babel.config');

const IGNORED_DIRECTORIES = [
  // Large, or rewritten while Metro runs, and never imported by the app.
  '.cache',
  'server',
  // Optional for react-native-calendars, whose agenda list alone uses it.
  'node_modules/moment',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's own cache key does not cover the Babel configuration.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
