export interface ByteUsage {
  usedBytes: number;
  totalBytes: number;
}

export interface HostOverview {
  /** As `uname -sr` prints it. */
  system: string;
  uptimeMs: number;
  /** Over 1, 5 and 15 minutes. */
  loadAverages: [number, number, number];
  cpuCount: number;
  memory: ByteUsage;
  swap: ByteUsage;
}

/** As in `df`'s percentage, `totalBytes` leaves out the blocks reserved for root. */
export interface HostDisk extends ByteUsage {
  mountPoint: string;
}

export interface HostProcess {
  pid: number;
  name: string;
  /** 100 is one whole core. */
  cpuPercent: number;
  memoryBytes: number;
}

/** A service or a container. */
export interface HostWorkload {
  kind: 'service' | 'container';
  name: string;
  state: 'failed' | 'restarting' | 'unhealthy' | 'stopped' | 'running';
  /** In the host's own words. */
  detail: string;
}

export interface HostSections {
  overview: HostOverview;
  /** Only those that failed or wait for an automatic restart. */
  services: HostWorkload[];
  containers: HostWorkload[];
  /** `isPartial`: some file systems could not be read. */
  disks: { rows: HostDisk[]; isPartial: boolean };
  /** `isPartial`: the host hides other accounts' processes. */
  processes: { rows: HostProcess[]; isPartial: boolean };
}

/**
 * - `noShell`: the host refused the script or has no POSIX shell, so nothing ran.
 * - `timeout`, `interrupted`: the task may or may not have run.
 */
export interface HelperProblem {
  kind:
    | 'noShell'
    | 'unsupportedSystem'
    | 'toolMissing'
    | 'notPermitted'
    | 'failed'
    | 'unreadable'
    | 'timeout'
    | 'interrupted';
  /** The tool for `toolMissing`, otherwise what the host printed. May be empty. */
  detail: string;
}

export type HelperResult<Value> =
  | { value: Value; problem?: undefined }
  | { value?: undefined; problem: HelperProblem };

/** A section is absent until it has been checked. */
export type HostReport = {
  [Name in keyof HostSections]?: HelperResult<HostSections[Name]>;
};

export type HostAction =
  { kind: 'restart'; workload: HostWorkload } | { kind: 'reboot' };

export type HostActionRefusal =
  'locked' | 'forbidden' | 'nameMismatch' | 'alreadySent';

/** `accepted`: the command exited with status 0. `unknown`: it may or may not have run. */
export type HostActionOutcome =
  | { status: 'accepted' | 'unknown' }
  | { status: 'failed'; problem: HelperProblem }
  | { status: 'refused'; refusal: HostActionRefusal };

/** The helper script on one connection. No method rejects. */
export interface HostHelper {
  readSection<Name extends keyof HostSections>(
    name: Name,
  ): Promise<HelperResult<HostSections[Name]>>;
  readLog(workload: HostWorkload): Promise<HelperResult<string>>;
  /** Refuses while another action runs. Unless a reboot fails, it closes the connection. */
  runAction(action: HostAction): Promise<HostActionOutcome>;
}
