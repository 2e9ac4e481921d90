import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { ConfigEnv, Plugin, UserConfig } from 'vite';

const PROJECT_ROOT = path.resolve(__dirname, '..');

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.jsx', '.js'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_SOURCE_PATTERN =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))['"]/;

/** Runs only the worklets Babel plugin; the whole React Native preset is five times slower. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.cache\// },
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          cwd: PROJECT_ROOT,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default function createViteConfig({ mode }: ConfigEnv): UserConfig {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: __dirname,
    cacheDir: path.join(PROJECT_ROOT, '.cache/vite'),
    appType: 'mpa',
    publicDir: false,
    logLevel: 'warn',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [
          path.join(__dirname, 'index.html'),
          path.join(__dirname, 'app.html'),
        ],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
