import { getRequestPath } from '../logic/request-history';
import type { DesktopRequest, Route } from '../wire-types';

export interface TransportFaults {
  /** Both routes present a certificate with another key. Switching drops open connections. */
  otherCertificate: boolean;
  /** As `otherCertificate`, on the LAN route only. */
  otherCertificateOnLan: boolean;
  /** The route accepts TCP connections and then sends nothing. */
  silentLan: boolean;
  silentMesh: boolean;
  /** Both routes reset every connection. */
  offline: boolean;
  /** Each command runs, and its connection is dropped instead of answered. */
  loseReplies: boolean;
  /** Each command's connection is dropped before the desktop sees the command. */
  loseRequests: boolean;
  /** Delay between computing a reply and sending it. */
  replyDelayMs: number;
  /** Replies carry only the first half of their body. */
  truncatedJson: boolean;
  /** Requests get a web page with status 200, and do not reach the desktop. */
  htmlPage: boolean;
  /** `/live` answers 404. Switching it on closes open sockets. */
  noSocket: boolean;
  /** Sockets stay open and carry nothing. */
  silentSocket: boolean;
  /** Sockets carry heartbeats only. */
  dropFrames: boolean;
}

export const NO_TRANSPORT_FAULTS: Readonly<TransportFaults> = {
  otherCertificate: false,
  otherCertificateOnLan: false,
  silentLan: false,
  silentMesh: false,
  offline: false,
  loseReplies: false,
  loseRequests: false,
  replyDelayMs: 0,
  truncatedJson: false,
  htmlPage: false,
  noSocket: false,
  silentSocket: false,
  dropFrames: false,
};

export function isRouteSilent(faults: TransportFaults, route: Route): boolean {
  return route === 'lan' ? faults.silentLan : faults.silentMesh;
}

export function isCommand(request: DesktopRequest): boolean {
  return request.method === 'POST' && getRequestPath(request) !== '/pair';
}

/** A fault for one request: the next with `path` (no query), or by default the next command. */
export type OneShotFault = { path?: string } & (
  | { kind: 'loseRequest' | 'loseReply' | 'stallReply' }
  | { kind: 'holdReply'; waitForRelease(): Promise<void> }
);

interface HeldReply {
  /** Resolves once the desktop has computed the reply. */
  held: Promise<void>;
  release(): void;
}

export function createOneShotFaults() {
  const queue: OneShotFault[] = [];
  return {
    takeFault(request: DesktopRequest): OneShotFault | undefined {
      const index = queue.findIndex(({ path }) =>
        path === undefined
          ? isCommand(request)
          : path === getRequestPath(request),
      );
      return index === -1 ? undefined : queue.splice(index, 1)[0];
    },
    loseNextRequest(path?: string): void {
      queue.push({ kind: 'loseRequest', path });
    },
    loseNextReply(path?: string): void {
      queue.push({ kind: 'loseReply', path });
    },
    /** The reply begins, and never ends. */
    stallNextReply(path?: string): void {
      queue.push({ kind: 'stallReply', path });
    },
    holdNextReply(path?: string): HeldReply {
      let release = () => {};
      const released = new Promise<void>(resolve => {
        release = resolve;
      });
      const held = new Promise<void>(resolve => {
        queue.push({
          kind: 'holdReply',
          path,
          waitForRelease() {
            resolve();
            return released;
          },
        });
      });
      return { held, release };
    },
  };
}
