const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function matchDirectory(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro neither watches nor bundles the server and the development tools.
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', 'dev', 'e2e'].map(matchDirectory),
    ].flat(),
  },
});
