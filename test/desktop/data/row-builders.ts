import { DEFAULT_HOST } from '../logic/options';
import { toIsoTime } from '../time';
import type {
  WireAiMessage,
  WireAttentionItem,
  WireIncident,
  WireMessage,
  WireNode,
  WirePlace,
  WirePowerTarget,
} from '../wire-types';

/** `name` defaults to `id`, and `reachability` to what `health` implies. */
export function buildNode(fields: Partial<WireNode> = {}): WireNode {
  const id = fields.id ?? fields.name ?? 'node-1';
  return {
    id,
    hostId: DEFAULT_HOST.id,
    placeId: null,
    kind: 'server',
    name: id,
    health: 'ok',
    reachability: fields.health === 'down' ? 'down' : 'up',
    lanAddress: '192.168.10.20',
    meshAddress: null,
    supportsReboot: true,
    supportsPowerCycle: true,
    updatedAt: toIsoTime(Date.now()),
    ...fields,
  };
}

export function buildPlace(fields: Partial<WirePlace> = {}): WirePlace {
  const id = fields.id ?? fields.name ?? 'place-1';
  return {
    id,
    name: id,
    kind: 'site',
    worstHealth: 'ok',
    attentionCount: 0,
    wifiNames: [],
    subnets: [],
    ...fields,
  };
}

/** Open, critical and escalating by default; the other fields default to what `state` implies. */
export function buildIncident(
  fields: Partial<WireIncident> = {},
): WireIncident {
  const { state = 'open', openedAt = toIsoTime(Date.now()) } = fields;
  return {
    id: 'incident-1',
    nodeId: 'node-1',
    title: 'Server unreachable',
    severity: 'critical',
    state,
    escalating: state === 'open',
    openedAt,
    ackAt: state === 'acknowledged' ? openedAt : null,
    ackBy: state === 'acknowledged' ? 'Priya Nair' : null,
    resolvedAt: state === 'resolved' ? openedAt : null,
    ...fields,
  };
}

export function buildMessage(fields: Partial<WireMessage> = {}): WireMessage {
  const id = fields.id ?? 'message-1';
  return {
    id,
    incidentId: null,
    kind: 'alert',
    text: `Alert ${id}`,
    sentAt: toIsoTime(Date.now()),
    ...fields,
  };
}

/** A pending approval that does not expire, by default. */
export function buildAttentionItem(
  fields: Partial<WireAttentionItem> = {},
): WireAttentionItem {
  return {
    id: 'attention-1',
    kind: 'approval',
    label: 'Restart the reports container',
    reason: 'pending',
    cpuPct: null,
    memMb: null,
    ...fields,
  };
}

export function buildPowerTarget(
  fields: Partial<WirePowerTarget> = {},
): WirePowerTarget {
  const id = fields.id ?? 'outlet-1';
  return {
    id,
    kind: 'outlet',
    name: id,
    state: 'on',
    batteryPct: null,
    runtimeMin: null,
    protectsNodeIds: [],
    ...fields,
  };
}

export function buildAiMessage(
  fields: Partial<WireAiMessage> = {},
): WireAiMessage {
  return {
    id: 'ai-1',
    role: 'assistant',
    markdown: 'Every node is answering.',
    approvalState: fields.role === 'approval' ? 'pending' : null,
    at: toIsoTime(Date.now()),
    ...fields,
  };
}
