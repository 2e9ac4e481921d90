const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process(source, filename) {
    return transformSync(source, {
      loader: LOADERS[path.extname(filename)] ?? 'js',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      sourcefile: filename,
      sourcemap: 'both',
    });
  },
};
