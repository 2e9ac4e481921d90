import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';
import { dependencies } from '../package.json';

const WORKLET_SOURCE_PATTERN =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))['"]/;

const BABEL_OPTIONS = {
  cwd: path.resolve(__dirname, '..'),
  babelrc: false,
  configFile: false,
  sourceMaps: true,
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

function compileWorklets(source: string, filename: string) {
  const result = transformSync(source, {
    ...BABEL_OPTIONS,
    filename,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
  });
  return { code: result?.code ?? source, map: result?.map };
}

/**
 * Runs only the worklets Babel plugin, since the whole React Native preset is five times slower.
 * Babel still dominates a build, so its output is cached in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.cache\/vite\// },
        code: WORKLET_SOURCE_PATTERN,
      },
      handler(source, filename) {
        const inputs = [
          dependencies['react-native-worklets'],
          BABEL_OPTIONS,
          filename,
          source,
        ];
        const cacheKey = createHash('sha256')
          .update(JSON.stringify(inputs))
          .digest('hex');
        const cachePath = path.join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          // The rename keeps an interrupted run from leaving a partial entry.
          const temporaryPath = `${cachePath}.${process.pid}`;
          writeFileSync(
            temporaryPath,
            JSON.stringify(compileWorklets(source, filename)),
          );
          renameSync(temporaryPath, cachePath);
        }
        return JSON.parse(readFileSync(cachePath, 'utf8'));
      },
    },
  };
}
