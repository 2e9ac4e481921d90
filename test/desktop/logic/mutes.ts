import { startEscalation, stopEscalation } from './incidents';
import { sendMessage } from './messages';
import type { DesktopState } from './state';

/** Keeps `mutedNodeIds` in step with the rows, so that expiry need not scan the fleet. */
export function indexMutedNodes(
  state: DesktopState,
  nodeIds: Iterable<string>,
): void {
  for (const id of nodeIds) {
    if (state.store.getRow('nodes', id)?.mutedUntil) {
      state.mutedNodeIds.add(id);
    } else {
      state.mutedNodeIds.delete(id);
    }
  }
}

/** A null `until` ends the mute, which resumes the alerts and calls of open incidents. */
export function muteNodes(
  state: DesktopState,
  nodeIds: readonly string[],
  until: string | null,
): void {
  const { store, suppressedAlertsByIncidentId } = state;
  const nodeIdSet = new Set(nodeIds);
  const openIncidents = store
    .getRows('incidents')
    .filter(
      incident => incident.state === 'open' && nodeIdSet.has(incident.nodeId),
    );
  nodeIdSet.forEach(id => store.updateRow('nodes', id, { mutedUntil: until }));
  for (const incident of openIncidents) {
    if (until !== null) {
      stopEscalation(state, incident, 'muted');
      continue;
    }
    startEscalation(state, incident);
    const text = suppressedAlertsByIncidentId.get(incident.id);
    if (text !== undefined) {
      suppressedAlertsByIncidentId.delete(incident.id);
      sendMessage(state, { incidentId: incident.id, kind: 'alert', text });
    }
  }
}

export function endExpiredMutes(state: DesktopState): void {
  const expiredIds = [...state.mutedNodeIds].filter(id => {
    const mutedUntil = state.store.getRow('nodes', id)?.mutedUntil;
    return mutedUntil && Date.parse(mutedUntil) <= state.now();
  });
  if (expiredIds.length > 0) {
    muteNodes(state, expiredIds, null);
  }
}
