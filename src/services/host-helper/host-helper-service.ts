import { HELPER_TIMEOUTS_MS, MAX_HELPER_LOG_LENGTH } from '../../constants';
import type {
  HelperProblem,
  HostAction,
  HostActionOutcome,
  HostHelper,
  HostSections,
  ShellConnection,
} from '../../types';
import { createProblem, runHelperTask } from './helper-task';
import { parseOverview } from './overview-parser';
import { parseDisks, parseProcesses } from './resource-parsers';
import { parseContainers, parseFailedServices } from './workload-parsers';

type HelperConnection = Pick<ShellConnection, 'exec' | 'close'>;

const SECTION_PARSERS: {
  [Name in keyof HostSections]: (
    text: string,
    isMacOs: boolean,
  ) => HostSections[Name] | null;
} = {
  overview: parseOverview,
  services: parseFailedServices,
  containers: parseContainers,
  disks: parseDisks,
  processes: parseProcesses,
};

/** After these, the command may or may not have run. */
const INCONCLUSIVE_PROBLEMS: readonly HelperProblem['kind'][] = [
  'timeout',
  'interrupted',
  'unreadable',
];

/** journalctl prints this and exits with status 0 when it hides the system's log. */
const HIDDEN_JOURNAL_HINT = 'not seeing messages from';

// eslint-disable-next-line no-control-regex
const TERMINAL_CONTROL = /\x1b\[[0-?]*[ -/]*[@-~]|[\x00-\x08\x0b-\x1f\x7f]/g;

async function sendAction(
  connection: HelperConnection,
  action: HostAction,
): Promise<HostActionOutcome> {
  const workload = action.kind === 'restart' ? action.workload : null;
  const { problem } = await runHelperTask(
    connection,
    HELPER_TIMEOUTS_MS.action,
    workload ? `restart_${workload.kind}` : 'reboot_host',
    workload?.name,
  );
  if (!problem) {
    return { status: 'accepted' };
  }
  return INCONCLUSIVE_PROBLEMS.includes(problem.kind)
    ? { status: 'unknown' }
    : { status: 'failed', problem };
}

export function createHostHelper(connection: HelperConnection): HostHelper {
  let canSendAction = true;

  return {
    async readSection(name) {
      const { value: output, problem } = await runHelperTask(
        connection,
        HELPER_TIMEOUTS_MS.read,
        `read_${name}`,
      );
      if (problem) {
        return { problem };
      }
      const value = SECTION_PARSERS[name](output.text, output.isMacOs);
      return value === null
        ? createProblem('unreadable', output.stderr)
        : { value };
    },

    async readLog({ kind, name }) {
      const { value: output, problem } = await runHelperTask(
        connection,
        HELPER_TIMEOUTS_MS.read,
        `read_${kind}_log`,
        name,
      );
      if (problem) {
        return { problem };
      }
      if (output.stderr.includes(HIDDEN_JOURNAL_HINT)) {
        return createProblem('notPermitted', output.stderr);
      }
      const text = output.text.replace(TERMINAL_CONTROL, '').trimEnd();
      return { value: text.slice(-MAX_HELPER_LOG_LENGTH) };
    },

    async runAction(action) {
      if (!canSendAction) {
        return { status: 'refused', refusal: 'alreadySent' };
      }
      canSendAction = false;
      const outcome = await sendAction(connection, action);
      if (action.kind === 'reboot' && outcome.status !== 'failed') {
        connection.close();
      } else {
        canSendAction = true;
      }
      return outcome;
    },
  };
}
