import type { OfflinePageProps } from './phone-views';
import type {
  KeyImportResult,
  SavedShellHost,
  ShellHostKey,
} from './shell-host';
import type { TerminalControls } from './terminal-view';

/** Which of a host's two addresses was used. */
export type ShellRoute = 'direct' | 'mesh';

/**
 * Failures that the terminal page detects.
 * - `notSsh`: the port answered without an SSH greeting.
 * - `forwardingRefused`: the jump host does not allow forwarding.
 * - `requestRefused`: the server denied a terminal, a shell or a command.
 * - `exited`: the remote shell ended.
 */
export type PageFailureKind =
  | 'unreachable'
  | 'notSsh'
  | 'noSharedAlgorithm'
  | 'authenticationFailed'
  | 'forwardingRefused'
  | 'requestRefused'
  | 'protocolError'
  | 'timeout'
  | 'dropped'
  | 'exited';

/**
 * - `invalidJumpHost`: a jump host is deleted, or the jump hosts form a cycle.
 * - `secretMissing`: the keychain has no usable item, as after a restored backup.
 * - `secretUnavailable`: the keychain could not be read; the item may still exist.
 * - `cancelled`: the caller closed, aborted, or declined a host key or a challenge.
 */
export type ShellFailureKind =
  | PageFailureKind
  | 'unknownHost'
  | 'refused'
  | 'invalidJumpHost'
  | 'secretMissing'
  | 'secretUnavailable'
  | 'pageDied'
  | 'cancelled';

export type ShellFailure =
  | {
      kind: ShellFailureKind;
      /** The host being connected to when it failed, which may be a jump host. */
      hostId?: string;
    }
  | {
      kind: 'hostKeyChanged';
      hostId: string;
      trustedHostKey: ShellHostKey;
      presentedHostKey: ShellHostKey;
      /** Whether connecting with `useMeshAddress` would avoid the address that answered. */
      canUseMeshAddress: boolean;
    };

/** A keyboard-interactive request. All of its text comes from the server. */
export interface ShellChallenge {
  name: string;
  instruction: string;
  prompts: { text: string; isSecret: boolean }[];
}

export interface ShellConnectRequest {
  host: SavedShellHost;
  /** Where jump hosts are looked up. */
  savedHosts: readonly SavedShellHost[];
  /** Skips the usual address of the first hop, if that hop has a mesh address. */
  useMeshAddress?: boolean;
  /** Cancels the attempt, or closes the connection that it made. */
  signal?: AbortSignal;
  /** Called for each hop without a trusted key. On true, the caller saves `hostKey` on `host`. */
  confirmHostKey(
    host: SavedShellHost,
    hostKey: ShellHostKey,
    address: string,
  ): Promise<boolean>;
  /** Resolves with one answer for each prompt, or null to cancel. Answers are not stored. */
  answerChallenge(
    host: SavedShellHost,
    challenge: ShellChallenge,
  ): Promise<string[] | null>;
}

export interface ShellExecRequest {
  /** Parsed by the user's login shell on the host. */
  command: string;
  stdin?: string;
  /** The limit for stdout and stderr together. */
  maxOutputBytes?: number;
  timeoutMs?: number;
}

export interface ShellExecResult {
  stdout: string;
  stderr: string;
  /** Null when a signal or the output limit ended the command. */
  exitStatus: number | null;
  isTruncated: boolean;
}

/** Pass a rejection of any method to `getShellFailure`. */
export interface ShellConnection {
  /** The route from the phone to the first hop. */
  route: ShellRoute;
  /** Resolves once, with the reason, when the connection ends. Never rejects. */
  closed: Promise<ShellFailure>;
  /** Starts a shell in the terminal, below any earlier output. Its exit closes the connection. */
  openShell(): Promise<void>;
  /** After a `timeout` or `dropped` rejection, the command may or may not have run. */
  exec(request: ShellExecRequest): Promise<ShellExecResult>;
  close(): void;
}

/** The SSH client and terminal of one mounted `OfflinePage`. */
export interface ShellEngine {
  /** Spread onto the `OfflinePage` that shows `TERMINAL_PAGE_HTML`. Remount it after `pageDied`. */
  pageProps: Pick<
    OfflinePageProps,
    'ref' | 'onMessage' | 'onProcessTerminated'
  >;
  terminal: TerminalControls;
  /** Resolves after login on every hop. Pass a rejection to `getShellFailure`. */
  connect(request: ShellConnectRequest): Promise<ShellConnection>;
  /** Validates and decrypts pasted text. Rejects only when the page fails. */
  importKey(text: string, passphrase: string): Promise<KeyImportResult>;
}
