const { version } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // With no version, newer helpers are copied into every module that uses one.
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
