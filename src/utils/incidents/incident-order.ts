import type { Incident, IsoTime, Severity } from '../../types';

/** What an incident's badge shows. `calling` is an open incident that the desktop is escalating. */
export type IncidentStatus = Incident['state'] | 'calling';

const STATUS_RANK: Record<IncidentStatus, number> = {
  calling: 0,
  open: 1,
  acknowledged: 2,
  resolved: 3,
};

const SEVERITY_RANK: Record<Severity, number> = {
  critical: 0,
  warning: 1,
  info: 2,
};

export function getIncidentStatus({
  state,
  escalating,
}: Incident): IncidentStatus {
  return state === 'open' && escalating ? 'calling' : state;
}

export function getWorstSeverity(incidents: readonly Incident[]): Severity {
  return incidents.reduce<Severity>(
    (worst, { severity }) =>
      SEVERITY_RANK[severity] < SEVERITY_RANK[worst] ? severity : worst,
    'info',
  );
}

/** Incidents for which `getTime` returns null come last. */
export function sortIncidentsByRecency(
  incidents: readonly Incident[],
  getTime: (incident: Incident) => IsoTime | null,
): Incident[] {
  return incidents
    .map(incident => {
      const time = getTime(incident);
      return { incident, timeMs: time === null ? 0 : Date.parse(time) };
    })
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ incident }) => incident);
}

/** Calling, open, then acknowledged; ties break by severity, then newest first. */
export function sortByUrgency(incidents: readonly Incident[]): Incident[] {
  return incidents
    .map(incident => ({
      incident,
      statusRank: STATUS_RANK[getIncidentStatus(incident)],
      severityRank: SEVERITY_RANK[incident.severity],
      openedAtMs:
        incident.openedAt === null ? 0 : Date.parse(incident.openedAt),
    }))
    .sort(
      (left, right) =>
        left.statusRank - right.statusRank ||
        left.severityRank - right.severityRank ||
        right.openedAtMs - left.openedAtMs,
    )
    .map(({ incident }) => incident);
}
