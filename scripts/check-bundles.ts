import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.cache', 'bundles');
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]) {
  return promisify(execFile)(command, args, { cwd: PROJECT_ROOT });
}

/** Uses the options of a release build, which leaves minification to Hermes. */
async function buildBundle(platform: string, bundlePath: string) {
  await runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

async function compileBytecode(bundlePath: string, bytecodePath: string) {
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-max-diagnostic-width=80',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

async function listSourceFiles(sourceMapPath: string): Promise<string[]> {
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative(PROJECT_ROOT, source));
}

function isDevelopmentFile(file: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory =>
    file.startsWith(directory + path.sep),
  );
}

async function checkBundle(platform: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await buildBundle(platform, bundlePath);

  const sourceFiles = await listSourceFiles(`${bundlePath}.map`);
  // If Metro changed its path format, the next check would pass for any bundle.
  if (!sourceFiles.includes('index.js')) {
    throw new Error('the source map does not list index.js');
  }
  const developmentFiles = sourceFiles.filter(isDevelopmentFile);
  if (developmentFiles.length > 0) {
    throw new Error(
      `the release bundle contains ${developmentFiles.join(', ')}`,
    );
  }

  await compileBytecode(bundlePath, bytecodePath);
  const { size } = await stat(bytecodePath);
  console.log(
    `${platform}: ${sourceFiles.length} modules, ${(size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

for (const platform of PLATFORMS) {
  checkBundle(platform).catch((error: Error) => {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  });
}
