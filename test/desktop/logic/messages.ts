import { generateId } from '../random';
import { DAY_MS } from '../time';
import type { WireMessage } from '../wire-types';
import { getEffectiveHealth } from './places';
import { getIsoNow, writeLog, type DesktopState } from './state';

export function sendMessage(
  state: DesktopState,
  fields: Pick<WireMessage, 'incidentId' | 'kind' | 'text'>,
): void {
  state.store.putRow('messages', {
    id: generateId(state.random, 'msg'),
    sentAt: getIsoNow(state),
    ...fields,
  });
}

export function formatAllClear(nodeCount: number): string {
  return `All clear. All ${nodeCount} nodes are answering and no incident is open.`;
}

/** A day on which something is wrong at the due time has no all-clear. */
export function sendDueAllClear(state: DesktopState): void {
  const overdueMs = state.now() - state.nextAllClearAt;
  if (overdueMs < 0) {
    return;
  }
  state.nextAllClearAt += (Math.floor(overdueMs / DAY_MS) + 1) * DAY_MS;
  const nodes = state.store.getRows('nodes');
  const isAllClear =
    nodes.every(node => getEffectiveHealth(node) === 'ok') &&
    state.store
      .getRows('incidents')
      .every(incident => incident.state === 'resolved');
  if (isAllClear) {
    sendMessage(state, {
      incidentId: null,
      kind: 'allClear',
      text: formatAllClear(nodes.length),
    });
    writeLog(state, 'Sent the daily all-clear');
  }
}
