const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Given the version, Babel imports its newer helpers instead of copying
    // them into each module of the release bundle.
    production: { presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]] },
  },
};
