const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro inlines the settings, and would otherwise keep serving the old ones from its cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);
// A module runs when it is first used, so launching pays for no screen but the first.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// On phones its resolvers ask for the CommonJS build, which would ship beside ours.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/]\d+[\\/]/].flat();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
