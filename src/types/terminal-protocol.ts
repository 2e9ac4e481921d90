import type {
  PageFailureKind,
  ShellChallenge,
  ShellExecRequest,
  ShellExecResult,
} from './shell-connection';
import type { KeyImportFailure, ShellSecret } from './shell-host';
import type {
  TerminalAppearance,
  TerminalKey,
  TerminalModifiers,
  TerminalTextScope,
  TerminalViewEvent,
} from './terminal-view';

export type ShellLoginStep =
  | { status: 'authenticated' }
  | {
      status: 'challenged';
      challenge: ShellChallenge;
      /** Whether the server has already accepted the saved password or key. */
      isSecretAccepted: boolean;
    };

/** One-way calls from the app to the terminal page. */
export interface TerminalPageCommands {
  /** Creates a session whose bytes travel over the app's TCP socket. */
  createSocketSession(sessionId: number): void;
  receiveSocketData(sessionId: number, base64Data: string): void;
  receiveSocketEnd(sessionId: number): void;
  closeSession(sessionId: number): void;
  setAppearance(appearance: TerminalAppearance): void;
  typeText(text: string, modifiers: TerminalModifiers): void;
  pressKey(key: TerminalKey, modifiers: TerminalModifiers): void;
  pasteText(text: string): void;
  clearSelection(): void;
}

/** Calls from the app that the page answers with a `result` or a `failure` message. */
export interface TerminalPageRequests {
  /** Creates a session whose bytes travel over a direct-tcpip channel of `jumpSessionId`. */
  createTunnelSession(
    sessionId: number,
    jumpSessionId: number,
    address: string,
    port: number,
  ): Promise<void>;
  /** Resolves with the base64 host key blob. Sends nothing that identifies the user. */
  exchangeKeys(
    sessionId: number,
    preferredHostKeyType: string | null,
  ): Promise<string>;
  startLogin(
    sessionId: number,
    username: string,
    secret: ShellSecret,
  ): Promise<ShellLoginStep>;
  continueLogin(sessionId: number, answers: string[]): Promise<ShellLoginStep>;
  openShell(sessionId: number): Promise<void>;
  execCommand(
    sessionId: number,
    request: Required<ShellExecRequest>,
  ): Promise<ShellExecResult>;
  importKey(
    text: string,
    passphrase: string,
  ): Promise<
    | { privateKey: string; publicKeyBlob: string }
    | { failure: KeyImportFailure }
  >;
  readText(scope: TerminalTextScope): Promise<string>;
}

/** The JSON that the app posts to the page. Only a request has a `requestId`. */
export interface TerminalPageCall {
  method: keyof TerminalPageCommands | keyof TerminalPageRequests;
  args: unknown[];
  requestId?: number;
}

/** The JSON that the page posts to the app. */
export type TerminalPageMessage =
  | { type: 'ready' }
  | { type: 'result'; requestId: number; result?: unknown }
  | { type: 'failure'; requestId: number; kind: PageFailureKind }
  | { type: 'socketWrite'; sessionId: number; base64Data: string }
  | { type: 'sessionClosed'; sessionId: number; kind: PageFailureKind }
  | TerminalViewEvent;
