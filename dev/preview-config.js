import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { transform as svgToComponent } from '@svgr/core';
import { transformWithOxc } from 'vite';

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their own browser files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const compileJsx = (code, id) => transformWithOxc(code, id, { lang: 'jsx' });

async function compileWorklets(code, filename) {
  const compiled = await transformAsync(code, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return compiled.code;
}

/** What Metro does for a phone: JSX in .js files, worklets, and SVG files as components. */
const reactNativeSources = {
  name: 'react-native-sources',
  enforce: 'pre',
  load: {
    filter: { id: /\.svg$/ },
    async handler(id) {
      const svg = await readFile(id, 'utf8');
      return compileJsx(
        await svgToComponent(svg, {
          native: true,
          plugins: ['@svgr/plugin-jsx'],
        }),
        id,
      );
    },
  },
  transform: {
    filter: { id: /\.js$/ },
    async handler(code, id) {
      const animates =
        !id.includes('node_modules') &&
        code.includes('react-native-reanimated');
      return compileJsx(animates ? await compileWorklets(code, id) : code, id);
    },
  },
};

const relay = (prefix, target) => ({
  [`^${prefix}/`]: { target, rewrite: path => path.slice(prefix.length) },
});

/** Vite's settings for the browser preview: live, or `built` as a release would be. */
export function previewConfig({ stack, port = 0, built = false }) {
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: stack && {
      ...relay('/api', stack.url),
      ...relay('/stand-in', stack.provider.url),
    },
  };
  return {
    configFile: false,
    root: pathTo('preview'),
    cacheDir: pathTo('../node_modules/.vite'),
    appType: 'mpa',
    logLevel: 'error',
    plugins: [reactNativeSources],
    define: { global: 'globalThis', __DEV__: !built },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      // Compiled JSX imports it, which the first scan cannot see.
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    build: {
      outDir: pathTo('../build/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [pathTo('preview/index.html'), pathTo('preview/phone.html')],
      },
    },
    server,
    preview: server,
  };
}
