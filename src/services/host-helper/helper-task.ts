import type {
  HelperProblem,
  HelperResult,
  ShellConnection,
  ShellExecResult,
  ShellFailure,
} from '../../types';
import { truncateText } from '../../utils';
import { getShellFailure } from '../shell/shell-error';
import {
  buildHelperScript,
  EXIT_STATUSES,
  HELPER_COMMAND,
  OUTPUT_MARKER,
  type HelperTask,
} from './helper-script';

interface TaskOutput {
  isMacOs: boolean;
  text: string;
  stderr: string;
}

/** Room for the few lines in which a tool explains a failure. */
const MAX_DETAIL_LENGTH = 400;
/** A shell reports a command that a signal ended as 128 plus the signal's number. */
const MIN_SIGNAL_EXIT_STATUS = 129;

const MARKER_LINE = new RegExp(`^${OUTPUT_MARKER}(.*)\n`, 'm');
const PERMISSION_MESSAGE =
  /permission denied|access denied|not permitted|not privileged|insufficient permissions|authentication (is )?required|password is required|must be (root|superuser)|not super-user/i;

const PROBLEM_KIND_BY_FAILURE: Partial<
  Record<ShellFailure['kind'], HelperProblem['kind']>
> = { timeout: 'timeout', requestRefused: 'noShell' };

export function createProblem(kind: HelperProblem['kind'], detail = '') {
  return {
    problem: { kind, detail: truncateText(detail.trim(), MAX_DETAIL_LENGTH) },
  };
}

function removeLoginOutput(output: string): string {
  const marker = MARKER_LINE.exec(output);
  return marker ? output.slice(marker.index + marker[0].length) : output;
}

function interpretExecResult(
  result: ShellExecResult,
): HelperResult<TaskOutput> {
  const { exitStatus } = result;
  if (result.isTruncated) {
    return createProblem('unreadable');
  }
  if (exitStatus === null) {
    return createProblem('interrupted');
  }
  const system = MARKER_LINE.exec(result.stdout)?.[1];
  const text = removeLoginOutput(result.stdout);
  const stderr = removeLoginOutput(result.stderr);
  const message = stderr || text;
  if (system === undefined) {
    return createProblem('noShell', message);
  }
  if (exitStatus === 0) {
    return { value: { isMacOs: system === 'Darwin', text, stderr } };
  }
  if (exitStatus === EXIT_STATUSES.unsupportedSystem) {
    return createProblem('unsupportedSystem', text);
  }
  if (exitStatus === EXIT_STATUSES.toolMissing) {
    return createProblem('toolMissing', text);
  }
  if (PERMISSION_MESSAGE.test(message)) {
    return createProblem('notPermitted', message);
  }
  return createProblem(
    exitStatus >= MIN_SIGNAL_EXIT_STATUS ? 'interrupted' : 'failed',
    message,
  );
}

/** Runs `task` once, with no retry. Never rejects. */
export function runHelperTask(
  connection: Pick<ShellConnection, 'exec'>,
  timeoutMs: number,
  task: HelperTask,
  argument?: string,
): Promise<HelperResult<TaskOutput>> {
  const stdin = buildHelperScript(task, argument);
  return connection
    .exec({ command: HELPER_COMMAND, stdin, timeoutMs })
    .then(interpretExecResult, error =>
      createProblem(
        PROBLEM_KIND_BY_FAILURE[getShellFailure(error).kind] ?? 'interrupted',
      ),
    );
}
