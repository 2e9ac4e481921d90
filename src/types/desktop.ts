import type {
  AiMessage,
  AlertMessage,
  AttentionItem,
  FleetNode,
  Health,
  Incident,
  IsoTime,
  Place,
  PowerTarget,
} from './records';

/** What the app shows for a node. `monitorStopped` counts as `unknown`. */
export type NodeStatus = Health | 'monitorStopped';

export interface TableRows {
  nodes: FleetNode;
  places: Place;
  incidents: Incident;
  attention: AttentionItem;
  power: PowerTarget;
  aiMessages: AiMessage;
}

export type TableName = keyof TableRows;

export type EnvelopeList = TableName | 'messages' | 'checks' | 'timeline';

/** A reply or live frame. Its rows are validated later, by the merge. */
export interface Envelope extends Partial<Record<EnvelopeList, unknown[]>> {
  licenceActive: boolean;
  permissions: string[];
  revision: number;
  epoch: string;
  partial: boolean;
  removed: Partial<Record<TableName | 'messages', string[]>>;
  more: boolean;
  checkedAt: IsoTime | null;
  provider: string | null;
  host?: unknown;
}

export interface Table<Row> {
  rows: readonly Row[];
  /** The revision of the last applied read; null before the first. */
  revision: number | null;
  /** Ids that a frame or command reply wrote or removed after `revision`, with its revision. */
  newerRevisions: ReadonlyArray<readonly [id: string, revision: number]>;
}

export type Tables = { [Name in TableName]: Table<TableRows[Name]> };

export interface MessageLog {
  /** Newest first. */
  rows: readonly AlertMessage[];
  /** The revision at which the log last had every newer message. */
  revision: number | null;
  afterId: string | null;
  /** `sentAt` of the message at `afterId`; 0 for an empty log, null before the first read. */
  syncedThroughMs: number | null;
  /** The cursor of the next older page; null when the desktop has none. */
  beforeId: string | null;
}

/** Everything held for one desktop. */
export interface DesktopCache extends Tables {
  epoch: string | null;
  /** The highest revision seen in `epoch`. */
  revision: number | null;
  checkedAt: IsoTime | null;
  aiProvider: string | null;
  messages: MessageLog;
  /** Wall time at which the last complete refresh began. */
  syncedAtMs: number | null;
}

/** A `read` covers a whole list up to its revision; a `change` is a frame or command reply. */
export type EnvelopeSource = 'fleetRead' | 'read' | 'change';

export interface DesktopEndpoint {
  lanUrl: string;
  meshUrl: string | null;
  certPinSha256: string;
}

export interface PairingOffer extends DesktopEndpoint {
  code: string;
}
