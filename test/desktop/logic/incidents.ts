import { generateId } from '../random';
import { MINUTE_MS } from '../time';
import type { WireIncident, WireTimelineEntry } from '../wire-types';
import { sendMessage } from './messages';
import { describeNode } from './places';
import { getIsoNow, writeLog, type DesktopState } from './state';

// The alert gets a minute to be seen before the first call.
const FIRST_CALL_DELAY_MS = MINUTE_MS;
const REPEAT_CALL_DELAY_MS = 5 * MINUTE_MS;

export interface NewIncident extends Pick<
  WireIncident,
  'nodeId' | 'title' | 'severity'
> {
  alertText: string;
}

/** The entries that an incident's own fields imply, for a row that was inserted directly. */
function deriveTimeline(incident: WireIncident): WireTimelineEntry[] {
  const timeline: WireTimelineEntry[] = [
    { at: incident.openedAt, kind: 'opened', text: incident.title, by: null },
  ];
  if (incident.ackAt) {
    timeline.push({
      at: incident.ackAt,
      kind: 'acknowledged',
      text: 'Calls stopped',
      by: incident.ackBy,
    });
  }
  if (incident.resolvedAt) {
    timeline.push({
      at: incident.resolvedAt,
      kind: 'resolved',
      text: 'Back to normal',
      by: null,
    });
  }
  return timeline;
}

export function getTimeline(
  state: DesktopState,
  incident: WireIncident,
): WireTimelineEntry[] {
  return (
    state.timelinesByIncidentId.get(incident.id) ?? deriveTimeline(incident)
  );
}

export function appendTimelineEntry(
  state: DesktopState,
  incident: WireIncident,
  entry: Omit<WireTimelineEntry, 'at'>,
): void {
  state.timelinesByIncidentId.set(incident.id, [
    ...getTimeline(state, incident),
    { at: getIsoNow(state), ...entry },
  ]);
  // Frames carry no timeline, so the row is republished to signal the change.
  state.store.updateRow('incidents', incident.id, {});
}

export function startEscalation(
  state: DesktopState,
  incident: WireIncident,
): void {
  if (incident.severity === 'critical' && !incident.escalating) {
    state.store.updateRow('incidents', incident.id, { escalating: true });
    state.nextCallTimesByIncidentId.set(
      incident.id,
      state.now() + FIRST_CALL_DELAY_MS,
    );
  }
}

export function stopEscalation(
  state: DesktopState,
  incident: WireIncident,
  reason: string,
): void {
  if (incident.escalating) {
    state.store.updateRow('incidents', incident.id, { escalating: false });
    writeLog(
      state,
      `Escalation stopped for ${describeNode(state.store, incident.nodeId)}: ${reason}`,
    );
  }
}

export function makeDueCalls(state: DesktopState): void {
  for (const [incidentId, callAt] of state.nextCallTimesByIncidentId) {
    const incident = state.store.getRow('incidents', incidentId);
    if (!incident?.escalating) {
      state.nextCallTimesByIncidentId.delete(incidentId);
    } else if (state.now() >= callAt) {
      state.nextCallTimesByIncidentId.set(
        incidentId,
        state.now() + REPEAT_CALL_DELAY_MS,
      );
      appendTimelineEntry(state, incident, {
        kind: 'escalated',
        text: 'Called the on-call phone',
        by: null,
      });
      writeLog(
        state,
        `Calling the on-call phone about ${describeNode(state.store, incident.nodeId)}`,
      );
    }
  }
}

export function openIncident(
  state: DesktopState,
  { alertText, ...fields }: NewIncident,
): string {
  const incident: WireIncident = {
    id: generateId(state.random, 'inc'),
    ...fields,
    state: 'open',
    escalating: false,
    openedAt: getIsoNow(state),
    ackAt: null,
    ackBy: null,
    resolvedAt: null,
  };
  state.store.runTransaction(() => {
    state.store.putRow('incidents', incident);
    if (state.mutedNodeIds.has(incident.nodeId)) {
      state.suppressedAlertsByIncidentId.set(incident.id, alertText);
    } else {
      sendMessage(state, {
        incidentId: incident.id,
        kind: 'alert',
        text: alertText,
      });
      startEscalation(state, incident);
    }
  });
  writeLog(
    state,
    `Incident opened for ${describeNode(state.store, incident.nodeId)}: ${incident.title}`,
  );
  return incident.id;
}

/** Changes only the incidents that are open. */
export function acknowledgeIncidents(
  state: DesktopState,
  incidentIds: readonly string[],
  by: string,
): void {
  state.store.runTransaction(() => {
    for (const id of incidentIds) {
      const incident = state.store.getRow('incidents', id);
      if (incident?.state === 'open') {
        appendTimelineEntry(state, incident, {
          kind: 'acknowledged',
          text: 'Calls stopped',
          by,
        });
        stopEscalation(state, incident, `acknowledged by ${by}`);
        state.store.updateRow('incidents', id, {
          state: 'acknowledged',
          ackAt: getIsoNow(state),
          ackBy: by,
        });
      }
    }
  });
}

export function resolveIncident(
  state: DesktopState,
  incidentId: string,
  text: string,
): void {
  const incident = state.store.getRow('incidents', incidentId);
  if (!incident || incident.state === 'resolved') {
    return;
  }
  state.store.runTransaction(() => {
    appendTimelineEntry(state, incident, { kind: 'resolved', text, by: null });
    stopEscalation(state, incident, 'resolved');
    state.store.updateRow('incidents', incidentId, {
      state: 'resolved',
      resolvedAt: getIsoNow(state),
    });
    state.suppressedAlertsByIncidentId.delete(incidentId);
    if (!state.mutedNodeIds.has(incident.nodeId)) {
      sendMessage(state, { incidentId, kind: 'alert', text });
    }
  });
  writeLog(
    state,
    `Incident resolved for ${describeNode(state.store, incident.nodeId)}`,
  );
}
