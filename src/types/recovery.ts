/** What the desktop's checks have shown of one node since it was told to restart. */
export interface RecoveryProgress {
  /** Whether the node was already down at the confirmation. */
  wasDown: boolean;
  downAtMs: number | null;
  backAtMs: number | null;
  /** False when the check before `backAtMs` is unknown, which makes that time an upper bound. */
  isBackTimeExact: boolean;
  /** When the checks were last read. */
  observedAtMs: number;
}

/** The follow-through of a reboot or a cycle, for one node. */
export interface Recovery extends RecoveryProgress {
  commandId: string;
  hostId: string;
  nodeId: string;
  action: 'reboot' | 'powerCycle' | 'cycle';
  /** The name of the node or outlet that the command addressed. */
  subjectName: string;
  sentAtMs: number;
  /** Checks up to this time, by the desktop's clock, preceded the command. */
  baselineMs: number;
  /** Whether the desktop has reported that it ran the command. */
  hasRun: boolean;
}
