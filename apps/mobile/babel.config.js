const { serverUrl } = require('./server-url');

process.env.SERVER_URL = serverUrl();

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['SERVER_URL'] }],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
