const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro inlines the settings, and would otherwise keep serving the old ones from its cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/]\d+[\\/]/].flat();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
