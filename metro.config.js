const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines TURNOUT_API_URL, so a transform cached for another address must not be reused.
  cacheVersion: `api:${process.env.TURNOUT_API_URL ?? ''}`,
});
