/** The desktop's side of docs/desktop-api.openapi.yaml, independent of the app's types. */

export type Route = 'lan' | 'mesh';
export type Health = 'ok' | 'warning' | 'down' | 'unknown';
export type Reachability = 'up' | 'down' | 'monitorStopped' | 'viaMesh';
export type PowerAction = 'on' | 'off' | 'cycle';
export type Permission = 'incidents' | 'power' | 'approvals' | 'ai' | 'shell';

export interface WireNode {
  id: string;
  hostId: string;
  placeId: string | null;
  kind: 'mac' | 'server' | 'service' | 'device';
  name: string;
  health: Health;
  reachability: Reachability;
  lanAddress: string;
  meshAddress: string | null;
  supportsReboot: boolean;
  supportsPowerCycle: boolean;
  updatedAt: string;
  parentId?: string | null;
  probePorts?: number[];
  sshPort?: number | null;
  mutedUntil?: string | null;
  isDesktop?: boolean;
}

export interface WirePlace {
  id: string;
  name: string;
  kind: 'site' | 'client';
  worstHealth: Health;
  attentionCount: number;
  wifiNames: string[];
  subnets: string[];
}

export interface WireIncident {
  id: string;
  nodeId: string;
  title: string;
  severity: 'critical' | 'warning' | 'info';
  state: 'open' | 'acknowledged' | 'resolved';
  escalating: boolean;
  openedAt: string;
  ackAt: string | null;
  ackBy: string | null;
  resolvedAt?: string | null;
}

export interface WireMessage {
  id: string;
  incidentId: string | null;
  kind: 'alert' | 'allClear';
  text: string;
  sentAt: string;
}

export interface WireAttentionItem {
  id: string;
  kind: 'approval' | 'package' | 'container';
  label: string;
  reason: 'failing' | 'highCpu' | 'highMemory' | 'pending';
  cpuPct: number | null;
  memMb: number | null;
  nodeId?: string | null;
  detail?: string | null;
  expiresAt?: string | null;
}

export interface WirePowerTarget {
  id: string;
  kind: 'plug' | 'outlet' | 'ups';
  name: string;
  state: 'on' | 'off' | 'unknown';
  batteryPct: number | null;
  runtimeMin: number | null;
  protectsNodeIds: string[];
  placeId?: string | null;
  controllerNodeId?: string | null;
  actions?: PowerAction[];
  onBatterySince?: string | null;
  readAt?: string | null;
}

export interface WireAiMessage {
  id: string;
  role: 'user' | 'assistant' | 'approval';
  markdown: string;
  approvalState: 'pending' | 'approved' | 'rejected' | null;
  at: string;
  growing?: boolean;
}

export interface WireCheck {
  at: string;
  ok: boolean;
  latencyMs: number | null;
  route: Route;
}

export interface WireTimelineEntry {
  at: string;
  kind: 'opened' | 'escalated' | 'acknowledged' | 'note' | 'resolved';
  text: string;
  by: string | null;
}

export interface WireHost {
  id: string;
  name: string;
  lanUrl: string;
  meshUrl: string | null;
  certPinSha256: string;
}

export interface RowByList {
  nodes: WireNode;
  places: WirePlace;
  incidents: WireIncident;
  messages: WireMessage;
  attention: WireAttentionItem;
  power: WirePowerTarget;
  aiMessages: WireAiMessage;
}

export type ListName = keyof RowByList;

/** A desktop's content. Messages, checks and timelines are ordered oldest first. */
export type DesktopData = { [List in ListName]?: RowByList[List][] } & {
  checksByNodeId?: Record<string, WireCheck[]>;
  timelinesByIncidentId?: Record<string, WireTimelineEntry[]>;
};

export interface DesktopRequest {
  method: string;
  pathWithQuery: string;
  /** Header names may be in any case. */
  headers: Readonly<Record<string, string | string[] | undefined>>;
  body?: string;
  /** Only recorded; it does not affect the reply. */
  route?: Route;
}

export interface DesktopReply {
  status: number;
  /** JSON text. */
  body: string;
}
