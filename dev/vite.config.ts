import path from 'node:path';
import type { ConfigEnv, UserConfig } from 'vite';
import { createWorkletsPlugin } from './worklets-plugin';

const CACHE_DIRECTORY = path.resolve(__dirname, '../.cache');

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.jsx', '.js'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default function createViteConfig({ mode }: ConfigEnv): UserConfig {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  const workletsPlugin = createWorkletsPlugin(
    path.join(CACHE_DIRECTORY, 'worklets', mode),
  );
  return {
    root: __dirname,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    appType: 'mpa',
    publicDir: false,
    logLevel: 'warn',
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      // Keeps function names in the stack trace of a failed test.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        checks: { bundlerTimings: false, moduleLevelDirective: false },
        input: [
          path.join(__dirname, 'index.html'),
          path.join(__dirname, 'app.html'),
        ],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
