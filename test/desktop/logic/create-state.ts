import { generateId, getSecureRandom } from '../random';
import { DAY_MS } from '../time';
import type { DesktopData } from '../wire-types';
import { publishChanges } from './live-feed';
import { indexMutedNodes } from './mutes';
import {
  ALL_PERMISSIONS,
  DEFAULT_HOST,
  NO_DESKTOP_FAULTS,
  type DesktopOptions,
} from './options';
import { updateDirtyPlaces } from './places';
import { RecordStore } from './record-store';
import type { DesktopState } from './state';

/** Replaces the parts that `data` has, and starts a new epoch. */
export function loadData(state: DesktopState, data: DesktopData): void {
  state.epoch = generateId(state.random, 'epoch');
  state.store.load(data);
  for (const [nodeId, checks] of Object.entries(data.checksByNodeId ?? {})) {
    state.checksByNodeId.set(nodeId, checks);
  }
  if (data.incidents) {
    state.timelinesByIncidentId.clear();
  }
  for (const [incidentId, timeline] of Object.entries(
    data.timelinesByIncidentId ?? {},
  )) {
    state.timelinesByIncidentId.set(incidentId, timeline);
  }
  if (data.nodes) {
    state.stoppedProbeNodeIds.clear();
    data.nodes
      .filter(node => node.reachability === 'monitorStopped')
      .forEach(node => state.stoppedProbeNodeIds.add(node.id));
    indexMutedNodes(
      state,
      data.nodes.map(node => node.id),
    );
  }
}

export function createState(options: DesktopOptions): DesktopState {
  const now = options.now ?? (() => Date.now());
  const state: DesktopState = {
    options,
    host: { ...DEFAULT_HOST, ...options.host },
    now,
    random: options.random ?? getSecureRandom,
    store: new RecordStore({
      beforeCommit: () => updateDirtyPlaces(state.store),
      afterCommit(changes) {
        indexMutedNodes(state, changes.get('nodes') ?? []);
        publishChanges(state, changes);
      },
    }),
    faults: { ...NO_DESKTOP_FAULTS },
    epoch: '',
    isStopped: false,
    timers: new Set(),
    permissions: options.permissions ?? ALL_PERMISSIONS,
    pairingCode: null,
    redeemedCodesByKeyId: new Map(),
    devices: new Map(),
    subscribers: new Set(),
    ledger: new Map(),
    commandGate: null,
    checkedAt: null,
    checksByNodeId: new Map(),
    failureCountsByNodeId: new Map(),
    stoppedProbeNodeIds: new Set(),
    answeringRoutesByNodeId: new Map(),
    mutedNodeIds: new Set(),
    timelinesByIncidentId: new Map(),
    nextCallTimesByIncidentId: new Map(),
    suppressedAlertsByIncidentId: new Map(),
    nextAllClearAt: options.firstAllClearAt ?? now() + DAY_MS,
    switchCountsByTargetId: new Map(),
    aiProvider: options.aiProvider ?? 'Northlight AI',
    proposedStepsByMessageId: new Map(),
    log: [],
    logListeners: new Set(),
    requests: [],
    executedCommands: [],
    powerEvents: [],
  };
  loadData(state, options.data ?? {});
  return state;
}
