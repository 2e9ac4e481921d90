import { MINUTE_MS } from '../../constants';
import type {
  FleetNode,
  Incident,
  IsoTime,
  PowerTarget,
  Severity,
} from '../../types';
import type { HealthCounts } from '../node-status';
import {
  findOutageRoot,
  isNodeReportedDown,
  type Outage,
} from '../outage-grouping';
import { findRow } from '../row-index';
import { listDescendants } from '../topology';
import { getWorstSeverity, sortIncidentsByRecency } from './incident-order';

export type OutageCause =
  | {
      kind: 'power';
      upsName: string;
      onBatterySince: IsoTime;
      failedAt: IsoTime;
    }
  | { kind: 'root'; dependentCount: number };

interface OutageSummary {
  /** The incident that marks the root's failure. */
  leadIncident: Incident;
  severity: Severity;
  /** Null without evidence. */
  cause: OutageCause | null;
}

// Nodes are checked in turn, so one can be found down a few rounds before its parent.
const CHECK_ORDER_TOLERANCE_MS = 5 * MINUTE_MS;

/** The root's latest incident of `severity`, or else the outage's earliest. */
function findLeadIncident(
  { root, incidents }: Outage,
  severity: Severity,
): Incident {
  const newestFirst = sortIncidentsByRecency(
    incidents.filter(incident => incident.severity === severity),
    incident => incident.openedAt,
  );
  return (
    newestFirst.find(({ nodeId }) => nodeId === root.id) ?? newestFirst.at(-1)!
  );
}

function findPowerCause(
  root: FleetNode,
  failedAt: IsoTime | null,
  powerTargets: readonly PowerTarget[],
): OutageCause | null {
  for (const { kind, name, onBatterySince, protectsNodeIds } of powerTargets) {
    if (
      kind === 'ups' &&
      onBatterySince !== null &&
      failedAt !== null &&
      Date.parse(onBatterySince) <= Date.parse(failedAt) &&
      protectsNodeIds.includes(root.id)
    ) {
      return { kind: 'power', upsName: name, onBatterySince, failedAt };
    }
  }
  return null;
}

function isOpenedBefore(
  { openedAt }: Incident,
  failedAt: IsoTime | null,
): boolean {
  return (
    openedAt !== null &&
    failedAt !== null &&
    Date.parse(openedAt) < Date.parse(failedAt) - CHECK_ORDER_TOLERANCE_MS
  );
}

/** The root explains the rest when they failed with it and nothing behind it answers on the LAN. */
function findRootCause(
  { root, incidents }: Outage,
  failedAt: IsoTime | null,
  nodes: readonly FleetNode[],
): OutageCause | null {
  const parent = findRow(nodes, root.parentId);
  const isRootInCycle = parent && findOutageRoot(nodes, parent) !== null;
  const dependentIncidents = incidents.filter(
    ({ nodeId }) => nodeId !== root.id,
  );
  if (isRootInCycle || dependentIncidents.length === 0) {
    return null;
  }
  const didAllFailWithRoot = dependentIncidents.every(incident => {
    const node = findRow(nodes, incident.nodeId);
    return (
      node &&
      (isNodeReportedDown(node) || node.reachability === 'viaMesh') &&
      !isOpenedBefore(incident, failedAt)
    );
  });
  if (
    !didAllFailWithRoot ||
    listDescendants(nodes, [root.id]).some(node => node.reachability === 'up')
  ) {
    return null;
  }
  const dependentNodeIds = new Set(
    dependentIncidents.map(({ nodeId }) => nodeId),
  );
  return { kind: 'root', dependentCount: dependentNodeIds.size };
}

export function summarizeOutage(
  outage: Outage,
  nodes: readonly FleetNode[],
  powerTargets: readonly PowerTarget[],
): OutageSummary {
  const severity = getWorstSeverity(outage.incidents);
  const leadIncident = findLeadIncident(outage, severity);
  const cause =
    findPowerCause(outage.root, leadIncident.openedAt, powerTargets) ??
    findRootCause(outage, leadIncident.openedAt, nodes);
  return { leadIncident, severity, cause };
}

/** A place is called down only when every one of its nodes is. */
export function isEveryNodeDown({
  down,
  warning,
  unknown,
  ok,
}: HealthCounts): boolean {
  return down > 0 && warning + unknown + ok === 0;
}

/** The incidents that can still be acknowledged. */
export function listOpenIncidentIds(incidents: readonly Incident[]): string[] {
  return incidents.filter(({ state }) => state === 'open').map(({ id }) => id);
}
