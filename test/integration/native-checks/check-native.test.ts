import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { SYNTAX_FAULTS, WIRING_FAULTS, type Fault } from './faults';

const CHECKED_PATHS = [
  'android',
  'app.json',
  'assets',
  'ios',
  'modules',
  'package.json',
  'patches',
  'src',
];
const BUILD_OUTPUT = /\/(build|Pods|\.cxx|\.gradle)$/;
// One run starts React Native's CLI three times.
const RUN_TIMEOUT_MS = 120_000;

/** Runs the script on a copy of the project that has `faults`. */
function runChecks(faults: Fault[]) {
  const directory = mkdtempSync(join(tmpdir(), 'lanward-checks-'));
  try {
    for (const path of CHECKED_PATHS) {
      cpSync(path, join(directory, path), {
        recursive: true,
        filter: source => !BUILD_OUTPUT.test(source),
      });
    }
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    writeFileSync(
      join(directory, 'react-native.config.js'),
      'module.exports = {};',
    );
    for (const [, path, original, replacement] of faults) {
      const copyPath = join(directory, path);
      writeFileSync(
        copyPath,
        readFileSync(copyPath, 'utf8').replace(original, replacement),
      );
    }

    const { status, stdout } = spawnSync(
      process.execPath,
      ['--import', 'tsx', resolve('scripts/check-native.ts')],
      { cwd: directory, encoding: 'utf8' },
    );
    const lines = stdout.split('\n');
    return {
      exitCode: status,
      passes: lines.filter(line => line.startsWith('PASS')),
      failures: lines.filter(line => line.startsWith('FAIL')),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

describe('check:native', () => {
  let cleanRun;
  let syntaxRun;
  let wiringRun;

  beforeAll(() => {
    cleanRun = runChecks([]);
    syntaxRun = runChecks(SYNTAX_FAULTS);
    wiringRun = runChecks(WIRING_FAULTS);
  }, 3 * RUN_TIMEOUT_MS);

  it('accepts the unmodified project', () => {
    expect(cleanRun).toMatchObject({ exitCode: 0, failures: [] });
  });

  it('exits with 1 when a check fails', () => {
    expect(wiringRun.exitCode).toBe(1);
  });

  it.each(SYNTAX_FAULTS.map(([expected]) => expected))(
    'reports the syntax fault "%s"',
    expected => {
      expect(syntaxRun.failures).toContainEqual(
        expect.stringContaining(expected),
      );
    },
  );

  it.each(WIRING_FAULTS.map(([expected]) => expected))(
    'reports the wiring fault "%s"',
    expected => {
      expect(wiringRun.failures).toContainEqual(
        expect.stringContaining(expected),
      );
    },
  );

  it('has no check that passes under every fault', () => {
    expect(
      wiringRun.passes.filter(line => syntaxRun.passes.includes(line)),
    ).toEqual([]);
  });
});
