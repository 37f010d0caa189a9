import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship their own browser implementations as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };
const WORKLET_SYNTAX =
  /['"]worklet['"]|\buse(Animated\w+|DerivedValue|\w+Gesture)\(|\bGesture\.\w+\(/;

const compileWorklets = () => ({
  name: 'compile-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      // The web builds of these two packages run without the Babel plugin.
      id: { include: /\.js$/, exclude: /react-native-(reanimated|worklets)\// },
      code: WORKLET_SYNTAX,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  },
});

const compileJsx = () => ({
  name: 'compile-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (source, filename) =>
      transformWithOxc(source, filename, { lang: 'jsx' }),
  },
});

const printGuideUrl = () => ({
  name: 'print-guide-url',
  configureServer(server) {
    const { printUrls } = server;
    server.printUrls = () => {
      printUrls();
      server.config.logger.info(
        `  ➜  Sample CSV and what to try: ${server.resolvedUrls.local[0]}?view=guide`,
      );
    };
  },
});

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };

  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    define,
    plugins: [compileWorklets(), compileJsx(), printGuideUrl()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: ['index.html', 'Device/Workers/*Worker.js'],
      // The scanner runs before compileJsx adds this import.
      include: ['react/jsx-runtime'],
      // Prebundling would separate the module from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: { ...MODULE_TYPES, '.ttf': 'dataurl' },
        plugins: [compileWorklets()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    worker: { format: 'es' },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // One bundle, as Metro builds, so that `import()` works offline.
        output: { codeSplitting: false },
      },
    },
    server: { host: 'localhost' },
    preview: { host: 'localhost' },
  };
});
