import { RECOVERY_TIMEOUT_MS } from '../../constants';
import type {
  NodeCheck,
  NodeStatus,
  Recovery,
  RecoveryProgress,
} from '../../types';
import { getStatusHealth } from '../node-status';

type RecoveryStage =
  | 'unconfirmed'
  | 'waitingForDown'
  | 'neverDown'
  | 'waitingForReturn'
  | 'notBack'
  | 'back'
  | 'downAgain'
  | 'unmonitored'
  | 'stale';

interface NodeObservation {
  status: NodeStatus;
  checks: readonly NodeCheck[];
  nowMs: number;
}

/** Oldest first. Where the desktop lists no checks, the node's status counts as one. */
function listSamples({ status, checks, nowMs }: NodeObservation) {
  if (checks.length === 0 && getStatusHealth(status) !== 'unknown') {
    return [{ atMs: nowMs, ok: status !== 'down' }];
  }
  return checks
    .map(({ at, ok }) => ({ atMs: Date.parse(at), ok }))
    .sort((left, right) => left.atMs - right.atMs);
}

function hasBeenDown({ wasDown, downAtMs }: Recovery): boolean {
  return wasDown || downAtMs !== null;
}

/** Measured to the last observation, so that time in which no check was read proves nothing. */
function hasTimedOut({ observedAtMs, sentAtMs }: Recovery): boolean {
  return observedAtMs - sentAtMs >= RECOVERY_TIMEOUT_MS;
}

/** Whether no later check can change `recovery`. */
export function isRecoveryFinished(recovery: Recovery): boolean {
  return (
    recovery.backAtMs !== null ||
    (!hasBeenDown(recovery) && hasTimedOut(recovery))
  );
}

export function advanceRecovery(
  recovery: Recovery,
  observation: NodeObservation,
): RecoveryProgress {
  const { wasDown, baselineMs } = recovery;
  const { status, nowMs } = observation;
  const samples = listSamples(observation);
  const failureTimes = samples
    .filter(({ ok, atMs }) => !ok && atMs > baselineMs)
    .map(({ atMs }) => atMs);

  const firstFailureMs = failureTimes[0] ?? (status === 'down' ? nowMs : null);
  // A first failure after the timeout is a new outage, not the restart.
  const isRestartFailure =
    firstFailureMs !== null &&
    firstFailureMs - baselineMs < RECOVERY_TIMEOUT_MS;
  const downAtMs =
    recovery.downAtMs ?? (isRestartFailure && !wasDown ? firstFailureMs : null);

  const lastDownMs = failureTimes.at(-1) ?? downAtMs ?? baselineMs;
  const isAnswering = status === 'ok' || status === 'warning';
  const backIndex =
    isAnswering && (wasDown || downAtMs !== null)
      ? samples.findIndex(({ ok, atMs }) => ok && atMs > lastDownMs)
      : -1;
  const previousSample = samples[backIndex - 1];

  return {
    wasDown,
    downAtMs,
    // A node can be down while it answers its checks, which then cannot date its return.
    backAtMs: previousSample?.ok ? nowMs : (samples[backIndex]?.atMs ?? null),
    isBackTimeExact: previousSample?.ok === false,
    observedAtMs: nowMs,
  };
}

/** `status` is null while the desktop's data is stale. */
export function getRecoveryStage(
  recovery: Recovery,
  status: NodeStatus | null,
): RecoveryStage {
  if (recovery.backAtMs !== null) {
    return status === 'down' ? 'downAgain' : 'back';
  }
  if (!recovery.hasRun && recovery.downAtMs === null) {
    return 'unconfirmed';
  }
  if (status === null) {
    return 'stale';
  }
  if (getStatusHealth(status) === 'unknown') {
    return 'unmonitored';
  }
  if (hasBeenDown(recovery)) {
    return hasTimedOut(recovery) ? 'notBack' : 'waitingForReturn';
  }
  return hasTimedOut(recovery) ? 'neverDown' : 'waitingForDown';
}
