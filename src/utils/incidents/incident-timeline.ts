import type { Incident, TimelineEntry } from '../../types';

/**
 * `entries` oldest first, with any state change that they lack taken from the incident's own
 * times, so that a timeline shows while the desktop is unreachable.
 */
export function buildTimeline(
  incident: Incident,
  entries: readonly TimelineEntry[],
): TimelineEntry[] {
  const stateChanges = [
    { kind: 'opened', at: incident.openedAt, by: null },
    { kind: 'acknowledged', at: incident.ackAt, by: incident.ackBy },
    { kind: 'resolved', at: incident.resolvedAt, by: null },
  ] as const;
  const missingEntries = stateChanges.flatMap(({ kind, at, by }) =>
    at === null || entries.some(entry => entry.kind === kind)
      ? []
      : [{ kind, at, by, text: '' }],
  );
  return [...entries, ...missingEntries].sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
}
