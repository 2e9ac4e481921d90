import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { createHostHelper } from '../../src/services/host-helper/host-helper-service';
import type { ShellExecRequest } from '../../src/types';

/** The only real programs that the helper script can reach in a test. All of them only read. */
const READ_ONLY_TOOLS =
  'awk cat df getconf grep id sed sleep tail uname uniq'.split(' ');

const NOBODY_ID = 65534;
const UNPRIVILEGED_IDS =
  userInfo().uid === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : {};
/** No argument can hold a NUL, and no test uses this word. */
const CALL_TERMINATOR = '\0END-OF-CALL\0';

const directories: string[] = [];

export function findExecutable(name: string): string {
  return execFileSync('which', [name]).toString().trim();
}

/** Call it from `afterEach`. */
export function removeHelperHosts(): void {
  directories
    .splice(0)
    .forEach(directory => fs.rmSync(directory, { recursive: true }));
}

/** The body of a fake tool that prints `lines`. */
export function printLines(...lines: string[]): string {
  return ["cat <<'END'", ...lines, 'END'].join('\n');
}

/**
 * Runs the helper script in a real, unprivileged `sh`. Its PATH is one directory, which holds
 * `READ_ONLY_TOOLS` and `fakeTools` (script bodies by name). The request's command, which would
 * extend PATH, is not used, so no real service manager, container tool or reboot is in reach.
 */
export function createHelperHost(
  fakeTools: Record<string, string> = {},
  resolveRealTool = findExecutable,
) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'lanward-helper-'));
  directories.push(directory);
  fs.chmodSync(directory, 0o777);
  const callLog = path.join(directory, 'calls.log');
  const getToolPath = (name: string) => path.join(directory, name);

  for (const name of ['sh', ...READ_ONLY_TOOLS]) {
    if (!(name in fakeTools)) {
      fs.symlinkSync(resolveRealTool(name), getToolPath(name));
    }
  }
  for (const [name, body] of Object.entries(fakeTools)) {
    const logCall = `printf '%s\\0' ${name} "$@" END-OF-CALL >> ${callLog}`;
    fs.writeFileSync(getToolPath(name), `#!/bin/sh\n${logCall}\n${body}\n`, {
      mode: 0o755,
    });
  }

  async function exec({ stdin }: Pick<ShellExecRequest, 'stdin'>) {
    const { stdout, stderr, status } = spawnSync(getToolPath('sh'), ['-s'], {
      ...UNPRIVILEGED_IDS,
      cwd: directory,
      env: { PATH: directory },
      input: stdin,
      encoding: 'utf8',
    });
    return { stdout, stderr, exitStatus: status, isTruncated: false };
  }

  /** The argument lists that fake tool `name` has received. */
  function listCalls(name: string): string[][] {
    const log = fs.existsSync(callLog) ? fs.readFileSync(callLog, 'utf8') : '';
    return log
      .split(CALL_TERMINATOR)
      .map(call => call.split('\0'))
      .filter(([toolName]) => toolName === name)
      .map(([, ...args]) => args);
  }

  return {
    directory,
    exec,
    listCalls,
    helper: createHostHelper({ exec, close() {} }),
  };
}
