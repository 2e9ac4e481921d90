import type { Failure } from './failure';
import type { IsoTime, PowerAction } from './records';

export type Command = { hostId: string } & (
  | { kind: 'acknowledge'; incidentIds: string[] }
  | { kind: 'addNote'; incidentId: string; text: string }
  /** `placeId` names the place when `nodeIds` are all of its nodes. A null `until` unmutes. */
  | {
      kind: 'mute';
      nodeIds: string[];
      placeId: string | null;
      until: IsoTime | null;
    }
  | { kind: 'checkNode'; nodeId: string }
  | { kind: 'reboot'; nodeId: string }
  | { kind: 'powerCycle'; nodeId: string }
  | { kind: 'switchPower'; targetId: string; action: PowerAction }
  | { kind: 'decideApproval'; itemId: string; approve: boolean }
  | { kind: 'askAssistant'; question: string; provider: string }
  | { kind: 'decideAssistantStep'; messageId: string; approve: boolean }
);

/**
 * `notSent` and `refused` guarantee that the desktop did not run the command and never will.
 * `unknown` means that it may have; the app keeps asking, and never resends.
 */
export type CommandOutcome =
  | { status: 'done' | 'unknown'; failure: null }
  | { status: 'notSent' | 'refused'; failure: Failure };

export interface CommandRecord {
  /** The `commandId` on the wire. */
  id: string;
  command: Command;
  /** The name of the node, incident or other target, which may have left the cache since. */
  subjectName: string;
  confirmedAtMs: number;
  /** The desktop's epoch at the confirmation. */
  epoch: string | null;
  /** Null while the command is being delivered. */
  outcome: CommandOutcome | null;
  /** Whether the outcome is still to be shown to the user. */
  hasNotice: boolean;
}
