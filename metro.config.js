const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Large, or rewritten while Metro runs, and never imported by the app. */
const IGNORED_DIRECTORIES = ['.cache', 'server'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
