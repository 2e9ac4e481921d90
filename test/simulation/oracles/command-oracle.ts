import type { CommandOutcome } from '../../../src/types';
import { MINUTE_MS } from '../../desktop/time';
import type { DesktopRequest } from '../../desktop/wire-types';
import type { World } from '../world/create-world';
import type { SimulatedDesktop } from '../world/simulated-desktop';

/** What the user has agreed to. It covers one command id, for a minute, until a lock or a kill. */
interface Confirmation {
  desktop: SimulatedDesktop;
  path: string;
  expiresAtMs: number;
  /** The body of the first POST that used it. */
  body?: string;
}

export function startCommandOracle({
  context,
  desktops,
  network,
  device,
}: World) {
  const confirmations = new Set<Confirmation>();
  const statusesByCommandId = new Map<string, Set<CommandOutcome['status']>>();

  function checkDispatch(request: DesktopRequest) {
    const { method, pathWithQuery, headers, body } = request;
    if (method !== 'POST' || pathWithQuery === '/pair') {
      return;
    }
    const candidates = [...confirmations].filter(
      ({ desktop, path, expiresAtMs }) =>
        desktop.ownsKey(headers['X-Device-Key-Id']) &&
        path === pathWithQuery &&
        Date.now() <= expiresAtMs,
    );
    const confirmation =
      candidates.find(candidate => candidate.body === body) ??
      candidates.find(candidate => candidate.body === undefined);
    if (!confirmation) {
      context.reportViolation(
        'singleRun',
        `No confirmation covers POST ${pathWithQuery} ${body}`,
      );
    } else if (confirmation.body === undefined) {
      confirmation.body = body;
    } else {
      context.incrementCount('commands: POST repeated by the app');
    }
  }

  network.dispatches.subscribe(checkDispatch);
  device.kills.subscribe(() => confirmations.clear());

  return {
    /** Returns the function that ends the confirmation, for when the app has reported an outcome. */
    recordConfirmation(desktop: SimulatedDesktop, path: string) {
      const expiresAtMs = Date.now() + MINUTE_MS;
      const confirmation = { desktop, path, expiresAtMs };
      confirmations.add(confirmation);
      return () => confirmations.delete(confirmation);
    },
    recordLock: () => confirmations.clear(),
    /** Keeps every outcome that the app has shown, also one that it later replaces. */
    recordOutcomes() {
      const records = device.process?.getState().commands.records ?? [];
      for (const { id, outcome } of records) {
        const statuses = statusesByCommandId.get(id) ?? new Set();
        if (outcome && !statuses.has(outcome.status)) {
          statusesByCommandId.set(id, statuses.add(outcome.status));
          context.incrementCount(`commands: reported ${outcome.status}`);
          context.writeTrace(
            `  command ${id} is ${outcome.status} ${outcome.failure ?? ''}`,
          );
        }
      }
    },
    checkExecutions() {
      const executedIds = desktops.flatMap(({ logic }) =>
        logic.executedCommands.map(({ commandId }) => commandId),
      );
      context.incrementCount('commands: run', executedIds.length);
      executedIds
        .filter((id, index) => executedIds.indexOf(id) !== index)
        .forEach(id =>
          context.reportViolation('singleRun', `Command ${id} ran twice`),
        );
      for (const [id, statuses] of statusesByCommandId) {
        const hasRun = executedIds.includes(id);
        const isFalseReport = hasRun
          ? statuses.has('notSent') || statuses.has('refused')
          : statuses.has('done');
        if (isFalseReport) {
          context.reportViolation(
            'outcome',
            `Command ${id} ${hasRun ? 'ran' : 'never ran'}, but was reported as ${[...statuses].join(', ')}`,
          );
        }
      }
    },
  };
}
