const { serverUrl } = require('./server-url');

process.env.SERVER_URL = serverUrl();

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['SERVER_URL'] }],
    // React Native's preset lacks `export * as`, which TypeBox uses.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
