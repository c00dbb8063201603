const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const USED_EVERYWHERE = [
  'react',
  'react-native',
  'react/jsx-runtime',
  'react-native-css-interop/jsx-runtime',
  'tailwind-merge',
  '@/i18n',
];

const config = getDefaultConfig(__dirname);

// Metro inlines the settings, and would otherwise keep serving the old ones from its cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);
// A module runs when it is first used, so launching pays for no screen but the first.
// Babel rewrites the imports, as Expo's own way makes 0.3 MB more bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: false,
    inlineRequires: true,
    nonInlinedRequires: USED_EVERYWHERE,
  },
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
