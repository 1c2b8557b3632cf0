// A debug build always requests /index.bundle. This server answers with dev/phone/index.js.
const {mergeConfig} = require('@react-native/metro-config');

const appConfig = require('../../metro.config');

module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^((?:\w+:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
