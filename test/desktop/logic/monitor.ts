import type {
  Health,
  Reachability,
  Route,
  WireCheck,
  WireNode,
} from '../wire-types';
import { openIncident, resolveIncident } from './incidents';
import { describeNode } from './places';
import type { ChangeSet } from './record-store';
import { getIsoNow, type DesktopState } from './state';

const FAILURE_COUNT_FOR_DOWN = 2;
export const MAX_CHECK_COUNT = 60;
const SIMULATED_LATENCY_MS = 4;

const ROUTES_BY_REACHABILITY: Record<Reachability, readonly Route[]> = {
  up: ['lan', 'mesh'],
  monitorStopped: ['lan', 'mesh'],
  viaMesh: ['mesh'],
  down: [],
};

async function probeNode(
  state: DesktopState,
  node: WireNode,
  route: Route,
): Promise<number | null> {
  if (state.options.probe) {
    return state.options.probe(node, route);
  }
  const routes =
    state.answeringRoutesByNodeId.get(node.id) ??
    ROUTES_BY_REACHABILITY[node.reachability];
  return routes.includes(route) ? SIMULATED_LATENCY_MS : null;
}

async function checkNode(
  state: DesktopState,
  node: WireNode,
): Promise<WireCheck> {
  const routes: Route[] = node.meshAddress ? ['lan', 'mesh'] : ['lan'];
  for (const route of routes) {
    const latencyMs = await probeNode(state, node, route);
    if (latencyMs !== null) {
      return { at: getIsoNow(state), ok: true, latencyMs, route };
    }
  }
  return { at: getIsoNow(state), ok: false, latencyMs: null, route: 'lan' };
}

function isProbeStopped(state: DesktopState, nodeId: string): boolean {
  return state.faults.allProbesStopped || state.stoppedProbeNodeIds.has(nodeId);
}

function deriveHealth(
  state: DesktopState,
  nodeId: string,
  reachability: Reachability,
): Health {
  switch (reachability) {
    case 'down':
      return 'down';
    case 'monitorStopped':
      return 'unknown';
    case 'viaMesh':
      return 'warning';
    case 'up':
      return state.store
        .getUnresolvedIncidents(nodeId)
        .some(incident => incident.severity === 'warning')
        ? 'warning'
        : 'ok';
  }
}

export function formatDownAlert(
  nodeDescription: string,
  lanAddress: string,
): string {
  return `${nodeDescription} is down. It failed ${FAILURE_COUNT_FOR_DOWN} checks in a row at ${lanAddress}.`;
}

export function formatRecoveryAlert(nodeDescription: string): string {
  return `${nodeDescription} is answering again.`;
}

/** Going down opens a critical incident, and answering again resolves it. */
function setReachability(
  state: DesktopState,
  node: WireNode,
  reachability: Reachability,
): void {
  if (node.reachability === reachability) {
    return;
  }
  state.store.updateRow('nodes', node.id, {
    reachability,
    health: deriveHealth(state, node.id, reachability),
    updatedAt: getIsoNow(state),
  });
  if (reachability === 'monitorStopped') {
    return;
  }
  const description = describeNode(state.store, node.id);
  const criticalIncidents = state.store
    .getUnresolvedIncidents(node.id)
    .filter(incident => incident.severity === 'critical');
  if (reachability !== 'down') {
    criticalIncidents.forEach(({ id }) =>
      resolveIncident(state, id, formatRecoveryAlert(description)),
    );
  } else if (criticalIncidents.length === 0) {
    openIncident(state, {
      nodeId: node.id,
      title: `${node.name} unreachable`,
      severity: 'critical',
      alertText: formatDownAlert(description, node.lanAddress),
    });
  }
}

function recordCheck(
  state: DesktopState,
  nodeId: string,
  check: WireCheck,
): void {
  const node = state.store.getRow('nodes', nodeId);
  // The node can be removed, or its probe stopped, while a check is in flight.
  if (!node || isProbeStopped(state, nodeId)) {
    return;
  }
  const checks = [...(state.checksByNodeId.get(nodeId) ?? []), check];
  state.checksByNodeId.set(nodeId, checks.slice(-MAX_CHECK_COUNT));
  const failureCount = check.ok
    ? 0
    : (state.failureCountsByNodeId.get(nodeId) ?? 0) + 1;
  state.failureCountsByNodeId.set(nodeId, failureCount);
  if (check.ok) {
    setReachability(state, node, check.route === 'lan' ? 'up' : 'viaMesh');
  } else if (failureCount >= FAILURE_COUNT_FOR_DOWN) {
    setReachability(state, node, 'down');
  }
}

/** Probes `nodes` concurrently and applies all results as one revision. */
export async function checkNodes(
  state: DesktopState,
  nodes: readonly WireNode[],
): Promise<ChangeSet> {
  const results = await Promise.all(
    nodes
      .filter(node => !isProbeStopped(state, node.id))
      .map(async node => ({
        nodeId: node.id,
        check: await checkNode(state, node),
      })),
  );
  return state.store.runTransaction(() =>
    results.forEach(({ nodeId, check }) => recordCheck(state, nodeId, check)),
  );
}

export async function runCheckRound(state: DesktopState): Promise<void> {
  if (!state.faults.allProbesStopped) {
    await checkNodes(state, state.store.getRows('nodes'));
    state.checkedAt = state.now();
  }
}

/** A node whose probe restarts stays `monitorStopped` until its checks give a verdict. */
export function markStoppedProbes(
  state: DesktopState,
  nodes: readonly WireNode[],
): void {
  state.store.runTransaction(() => {
    for (const node of nodes.filter(({ id }) => isProbeStopped(state, id))) {
      state.failureCountsByNodeId.delete(node.id);
      setReachability(state, node, 'monitorStopped');
    }
  });
}
