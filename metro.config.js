const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is inlined into the transformed source, so it must be part of the cache key.
  cacheVersion: `server=${process.env.INKLEAF_SERVER_URL}`,
  resolver: {blockList: /[\\/]\.data[\\/]/},
});
