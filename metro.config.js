const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// A debug build reaches `npm run dev` here, through `adb reverse` on Android.
process.env.LAMPEJO_API_URL ||= 'http://localhost:3000';
const apiUrl = process.env.LAMPEJO_API_URL;
const isHttps = apiUrl.startsWith('https://') && URL.canParse(apiUrl);

// Anchored at the root, because packages keep their code in folders named build too.
function rootFolder(name) {
  const literal = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${literal}($|\\${path.sep})`);
}

// Each has an ES and a CommonJS build. We import one, and Metro would give their add-ons the other.
const ALWAYS_AS_ES_MODULE = ['@reduxjs/toolkit', 'react-hook-form', 'reselect'];

function resolveRequest(context, name, platform) {
  const isESMImport = context.isESMImport || ALWAYS_AS_ES_MODULE.includes(name);
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
}

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Babel inlines the address, so another address needs another cache.
  cacheVersion: apiUrl,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev && !isHttps) {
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
    resolveRequest,
    blockList: ['android', 'build', 'ios', 'vendor']
      .map(rootFolder)
      .concat(defaults.resolver.blockList),
    assetExts: defaults.resolver.assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
});
