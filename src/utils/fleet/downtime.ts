import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants';
import type { Incident, NodeCheck } from '../../types';

interface DowntimeStart {
  startMs: number;
  /** The node may have gone down before `startMs`. */
  isUpperBound: boolean;
}

/** `checks` are newest first. */
export function countLatestFailures(checks: readonly NodeCheck[]): number {
  const successIndex = checks.findIndex(check => check.ok);
  return successIndex === -1 ? checks.length : successIndex;
}

/** A lesser or older incident, such as a full disk, does not date the outage. */
function findOutageOpenedAtMs(incidents: readonly Incident[]): number | null {
  const openedTimesMs = incidents.flatMap(({ state, severity, openedAt }) =>
    state !== 'resolved' && severity === 'critical' && openedAt !== null
      ? [Date.parse(openedAt)]
      : [],
  );
  return openedTimesMs.length === 0 ? null : Math.max(...openedTimesMs);
}

/**
 * When a down node went down, or null without evidence. Its `checks` (newest first) decide if they
 * reach back to a success; otherwise its `incidents` do.
 */
export function findDowntimeStart(
  incidents: readonly Incident[],
  checks: readonly NodeCheck[],
): DowntimeStart | null {
  const failureCount = countLatestFailures(checks);
  const firstFailure = checks[failureCount - 1];
  const firstFailureMs = firstFailure ? Date.parse(firstFailure.at) : null;
  const hasSuccess = failureCount < checks.length;
  const openedAtMs = hasSuccess ? null : findOutageOpenedAtMs(incidents);
  if (openedAtMs !== null && openedAtMs <= (firstFailureMs ?? Infinity)) {
    return { startMs: openedAtMs, isUpperBound: false };
  }
  return firstFailureMs === null
    ? null
    : { startMs: firstFailureMs, isUpperBound: !hasSuccess };
}

/** Rounds down to whole days, hours or minutes, so that the value changes only when its label does. */
export function truncateDuration(durationMs: number): number {
  const unitMs = [DAY_MS, HOUR_MS, MINUTE_MS].find(
    candidateMs => durationMs >= candidateMs,
  );
  return unitMs === undefined ? 0 : durationMs - (durationMs % unitMs);
}
