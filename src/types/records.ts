/** An ISO 8601 time with a zone, which `Date.parse` accepts. */
export type IsoTime = string;

export type Route = 'lan' | 'mesh';
export type Health = 'ok' | 'warning' | 'down' | 'unknown';
export type Severity = 'critical' | 'warning' | 'info';
export type NodeKind = 'mac' | 'server' | 'service' | 'device';
export type PowerAction = 'on' | 'off' | 'cycle';

export interface FleetNode {
  id: string;
  placeId: string | null;
  kind: NodeKind;
  name: string;
  /** As reported. Display `getNodeStatus` instead, which accounts for stopped monitoring. */
  health: Health;
  reachability: 'up' | 'down' | 'monitorStopped' | 'viaMesh' | 'unknown';
  lanAddress: string | null;
  meshAddress: string | null;
  supportsReboot: boolean;
  supportsPowerCycle: boolean;
  updatedAt: IsoTime | null;
  /** The node that this one is reached through. May be missing or form a cycle. */
  parentId: string | null;
  probePorts: number[] | null;
  sshPort: number | null;
  mutedUntil: IsoTime | null;
  isDesktop: boolean | null;
}

export interface Place {
  id: string;
  name: string;
  kind: 'site' | 'client';
  worstHealth: Health;
  attentionCount: number;
  wifiNames: string[];
  /** CIDR notation, not validated. */
  subnets: string[];
}

export interface Incident {
  id: string;
  nodeId: string | null;
  title: string;
  severity: Severity;
  state: 'open' | 'acknowledged' | 'resolved';
  escalating: boolean;
  openedAt: IsoTime | null;
  ackAt: IsoTime | null;
  ackBy: string | null;
  resolvedAt: IsoTime | null;
}

export interface AlertMessage {
  id: string;
  incidentId: string | null;
  kind: 'alert' | 'allClear';
  text: string;
  sentAt: IsoTime;
}

export interface AttentionItem {
  id: string;
  kind: 'approval' | 'package' | 'container' | 'unknown';
  label: string;
  reason: 'failing' | 'highCpu' | 'highMemory' | 'pending' | 'unknown';
  cpuPct: number | null;
  memMb: number | null;
  nodeId: string | null;
  /** The exact action that an approval allows. */
  detail: string | null;
  expiresAt: IsoTime | null;
}

export interface PowerTarget {
  id: string;
  kind: 'plug' | 'outlet' | 'ups' | 'unknown';
  name: string;
  state: 'on' | 'off' | 'unknown';
  /** Null when missing or outside 0 to 100. */
  batteryPct: number | null;
  /** Null when missing or impossible. */
  runtimeMin: number | null;
  protectsNodeIds: string[];
  placeId: string | null;
  controllerNodeId: string | null;
  /** Null means the default for `kind`; use `getPowerActions`. */
  actions: PowerAction[] | null;
  onBatterySince: IsoTime | null;
  readAt: IsoTime | null;
}

export interface AiMessage {
  id: string;
  role: 'user' | 'assistant' | 'approval';
  markdown: string;
  approvalState: 'pending' | 'approved' | 'rejected' | null;
  at: IsoTime | null;
  growing: boolean | null;
}

export interface NodeCheck {
  at: IsoTime;
  ok: boolean;
  latencyMs: number | null;
  route: Route | null;
}

export interface TimelineEntry {
  at: IsoTime;
  kind: 'opened' | 'escalated' | 'acknowledged' | 'note' | 'resolved';
  text: string;
  by: string | null;
}

export type DesktopPermission =
  'incidents' | 'power' | 'approvals' | 'ai' | 'shell';

/** `revoked`: the desktop forgot this phone. `keyMissing`: the keychain lost the device key. */
export type PairingLoss = 'revoked' | 'keyMissing';

export interface PairedHost {
  id: string;
  name: string;
  lanUrl: string;
  meshUrl: string | null;
  certPinSha256: string;
  deviceKeyId: string;
  licenceActive: boolean;
  permissions: string[];
  pairedAt: IsoTime;
  lastSeenAt: IsoTime | null;
  pairingLoss: PairingLoss | null;
}
