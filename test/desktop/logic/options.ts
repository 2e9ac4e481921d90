import type { Random } from '../random';
import type {
  DesktopData,
  Permission,
  Route,
  WireAttentionItem,
  WireHost,
  WireNode,
} from '../wire-types';

/** Returns the latency in milliseconds, or null when `node` does not answer on `route`. */
export type Probe = (
  node: WireNode,
  route: Route,
) => number | null | Promise<number | null>;

/** The physical side of commands. */
export interface Equipment {
  setNodePower?(nodeId: string, isOn: boolean): void;
  rebootNode?(nodeId: string): void;
  runApprovedAction?(approval: WireAttentionItem): void;
}

export interface DesktopOptions {
  host?: Partial<WireHost>;
  /** Loaded as given: a place's summary is recomputed only when one of its nodes changes. */
  data?: DesktopData;
  /** Default: all of them. */
  permissions?: Permission[];
  aiProvider?: string;
  /** Unix time in milliseconds. Delays use the global timers, which fake timers replace. */
  now?: () => number;
  random?: Random;
  /** Default: a node answers as its `reachability` says, or as set by `setAnsweringRoutes`. */
  probe?: Probe;
  equipment?: Equipment;
  /** Pause between rounds of checks. Default: a round runs only on `runChecks()`. */
  checkIntervalMs?: number;
  heartbeatIntervalMs?: number;
  /** How long a power cycle leaves the outlet off. */
  cycleOffMs?: number;
  /** Pause between the frames of a growing answer. */
  answerChunkIntervalMs?: number;
  /** When the first daily all-clear is due. Default: a day after creation. */
  firstAllClearAt?: number;
}

export interface DesktopFaults {
  /** Commands answer 403, although envelopes still list the permission. */
  forbidCommands: boolean;
  forbidReads: boolean;
  licenceLapsed: boolean;
  /** Every request answers 401 `clockSkew`. */
  clockSkew: boolean;
  allProbesStopped: boolean;
  /** Sends no optional field and ignores `since`. */
  minimal: boolean;
  /** When not null, `checkedAt` is reported as this old. */
  checkedAtAgeMs: number | null;
}

export const NO_DESKTOP_FAULTS: Readonly<DesktopFaults> = {
  forbidCommands: false,
  forbidReads: false,
  licenceLapsed: false,
  clockSkew: false,
  allProbesStopped: false,
  minimal: false,
  checkedAtAgeMs: null,
};

export const ALL_PERMISSIONS: readonly Permission[] = [
  'incidents',
  'power',
  'approvals',
  'ai',
  'shell',
];

export const DEFAULT_HOST: Readonly<WireHost> = {
  id: 'studio-mac',
  name: 'Studio Mac',
  lanUrl: 'https://192.168.10.5:7443',
  meshUrl: 'https://100.84.10.5:7443',
  certPinSha256: Buffer.alloc(32, 1).toString('base64'),
};
