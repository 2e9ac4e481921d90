import type { KeyObject } from 'node:crypto';
import type { Random } from '../random';
import { toIsoTime } from '../time';
import type {
  DesktopReply,
  DesktopRequest,
  Permission,
  PowerAction,
  Route,
  WireCheck,
  WireHost,
  WireTimelineEntry,
} from '../wire-types';
import type { DesktopFaults, DesktopOptions } from './options';
import type { RecordStore } from './record-store';

// Bounds the memory of a stand-in that runs for days.
const MAX_HISTORY_LENGTH = 10_000;

export interface Device {
  keyId: string;
  name: string;
  publicKey: KeyObject;
  /** Overrides the desktop's default. */
  permissions?: readonly Permission[];
}

export interface PairingCode {
  code: string;
  expiresAt: number;
  wrongTryCount: number;
  usedByKeyId: string | null;
}

export interface FrameHandlers {
  onFrame(text: string, kind: 'change' | 'heartbeat'): void;
  /** The desktop ended the subscription. */
  onClose?(): void;
}

export interface Subscriber extends FrameHandlers {
  keyId: string;
  heartbeatTimer: ReturnType<typeof setInterval>;
}

export interface LogEntry {
  at: string;
  text: string;
}

export interface ReceivedRequest extends DesktopRequest {
  path: string;
  /** Null until the reply is ready. */
  status: number | null;
  replyByteCount: number;
}

export interface ExecutedCommand {
  commandId: string;
  path: string;
  body: Record<string, unknown>;
  keyId: string;
}

export interface PowerEvent {
  action: PowerAction | 'reboot';
  /** A node id or a power target id, whichever the command named. */
  targetId: string;
}

export interface ProposedStep {
  action: 'reboot' | 'cycle';
  nodeId: string;
}

export interface LedgerEntry {
  receivedAt: number;
  /** Null while the command runs. */
  reply: DesktopReply | null;
  completion: Promise<DesktopReply>;
}

export interface DesktopState {
  readonly options: DesktopOptions;
  readonly host: WireHost;
  readonly now: () => number;
  readonly random: Random;
  readonly store: RecordStore;
  readonly faults: DesktopFaults;
  epoch: string;
  isStopped: boolean;
  readonly timers: Set<ReturnType<typeof setTimeout>>;

  permissions: readonly Permission[];
  pairingCode: PairingCode | null;
  /** Lets a device repeat its request after the desktop has moved on to a new code. */
  readonly redeemedCodesByKeyId: Map<string, PairingCode>;
  readonly devices: Map<string, Device>;
  readonly subscribers: Set<Subscriber>;

  /** Keyed by device key id and command id, in order of arrival. */
  readonly ledger: Map<string, LedgerEntry>;
  /** Recorded commands wait for this before they run. */
  commandGate: Promise<void> | null;

  /** End of the last round of checks; null before the first. */
  checkedAt: number | null;
  readonly checksByNodeId: Map<string, WireCheck[]>;
  readonly failureCountsByNodeId: Map<string, number>;
  readonly stoppedProbeNodeIds: Set<string>;
  readonly answeringRoutesByNodeId: Map<string, readonly Route[]>;
  readonly mutedNodeIds: Set<string>;

  readonly timelinesByIncidentId: Map<string, WireTimelineEntry[]>;
  readonly nextCallTimesByIncidentId: Map<string, number>;
  /** Alerts that a mute suppressed, sent when it ends if the incident is still open. */
  readonly suppressedAlertsByIncidentId: Map<string, string>;
  nextAllClearAt: number;

  /** Lets a later switch of an outlet cancel the second half of a cycle. */
  readonly switchCountsByTargetId: Map<string, number>;

  aiProvider: string;
  readonly proposedStepsByMessageId: Map<string, ProposedStep>;

  readonly log: LogEntry[];
  readonly logListeners: Set<(entry: LogEntry) => void>;
  readonly requests: ReceivedRequest[];
  readonly executedCommands: ExecutedCommand[];
  readonly powerEvents: PowerEvent[];
}

export function getIsoNow(state: DesktopState): string {
  return toIsoTime(state.now());
}

export function appendHistory<Entry>(history: Entry[], entry: Entry): void {
  if (history.push(entry) > MAX_HISTORY_LENGTH) {
    history.shift();
  }
}

export function writeLog(state: DesktopState, text: string): void {
  // A device name is client input, and the log is printed to a terminal.
  const entry = { at: getIsoNow(state), text: text.replace(/\p{Cc}/gu, ' ') };
  appendHistory(state.log, entry);
  state.logListeners.forEach(listener => listener(entry));
}

/** Runs `task` once after `delayMs`, unless the desktop is stopped first. */
export function scheduleTask(
  state: DesktopState,
  delayMs: number,
  task: () => unknown,
): void {
  if (state.isStopped) {
    return;
  }
  const timer = setTimeout(() => {
    state.timers.delete(timer);
    task();
  }, delayMs);
  state.timers.add(timer);
}
