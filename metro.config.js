const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// A debug build reaches `npm run dev` here, through `adb reverse` on Android.
process.env.LAMPEJO_API_URL ??= 'http://localhost:3000';
const apiUrl = process.env.LAMPEJO_API_URL;

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Babel inlines the address, so another address needs another cache.
  cacheVersion: apiUrl,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev && !apiUrl.startsWith('https://')) {
        throw new Error(
          'A release bundle needs LAMPEJO_API_URL set to an https address.',
        );
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
});
