const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.resolve(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];
// An export inlines this variable, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_PORT ?? config.cacheVersion;

module.exports = withNativeWind(config, {
  input: path.join(appRoot, 'global.css'),
  disableTypeScriptGeneration: true,
});
