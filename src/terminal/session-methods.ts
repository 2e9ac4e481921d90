import type { SshClientSession } from '@microsoft/dev-tunnels-ssh';
import type { Terminal } from '@xterm/xterm';
import { Buffer } from 'buffer';
import type {
  PageFailureKind,
  TerminalPageCommands,
  TerminalPageMessage,
  TerminalPageRequests,
} from '../types';
import { PageError } from './page-error';
import { createClientSession, exchangeKeys } from './ssh/client-session';
import { classifyError } from './ssh/error-classification';
import { execCommand } from './ssh/exec-channel';
import { startLogin, type Login } from './ssh/login';
import { RelayStream } from './ssh/relay-stream';
import { openShell } from './ssh/shell-channel';
import { openTunnel } from './ssh/tunnel-channel';

function getOpenEntry<T>(entries: Map<number, T>, sessionId: number): T {
  const entry = entries.get(sessionId);
  if (!entry) {
    throw new PageError('dropped');
  }
  return entry;
}

/** The page's SSH methods. The app numbers the sessions, one for each hop. */
export function createSessionMethods(
  terminal: Terminal,
  postToApp: (message: TerminalPageMessage) => void,
) {
  const streams = new Map<number, RelayStream>();
  const sessions = new Map<number, SshClientSession>();
  const logins = new Map<number, Login>();

  function reportClosed(sessionId: number, kind: PageFailureKind): void {
    postToApp({ type: 'sessionClosed', sessionId, kind });
  }

  return {
    createSocketSession(sessionId) {
      const stream = new RelayStream(async data => {
        const base64Data = data.toString('base64');
        postToApp({ type: 'socketWrite', sessionId, base64Data });
      });
      streams.set(sessionId, stream);
    },
    receiveSocketData(sessionId, base64Data) {
      streams.get(sessionId)?.receiveData(Buffer.from(base64Data, 'base64'));
    },
    receiveSocketEnd(sessionId) {
      streams.get(sessionId)?.receiveEnd();
    },
    async createTunnelSession(sessionId, jumpSessionId, address, port) {
      const jumpSession = getOpenEntry(sessions, jumpSessionId);
      const { stream, opened } = openTunnel(jumpSession, address, port);
      streams.set(sessionId, stream);
      await opened;
    },
    async exchangeKeys(sessionId, preferredHostKeyType) {
      const stream = getOpenEntry(streams, sessionId);
      const session = createClientSession(preferredHostKeyType);
      sessions.set(sessionId, session);
      const hostKeyBlob = await exchangeKeys(session, stream);
      session.onClosed(({ error }) =>
        reportClosed(sessionId, classifyError(error)),
      );
      return hostKeyBlob.toString('base64');
    },
    startLogin(sessionId, username, secret) {
      const login = startLogin(
        getOpenEntry(sessions, sessionId),
        username,
        secret,
      );
      logins.set(sessionId, login);
      return login.firstStep;
    },
    continueLogin(sessionId, answers) {
      return getOpenEntry(logins, sessionId).submitAnswers(answers);
    },
    openShell(sessionId) {
      return openShell(getOpenEntry(sessions, sessionId), terminal, () =>
        reportClosed(sessionId, 'exited'),
      );
    },
    execCommand(sessionId, request) {
      return execCommand(getOpenEntry(sessions, sessionId), request);
    },
    closeSession(sessionId) {
      sessions.get(sessionId)?.dispose();
      streams.get(sessionId)?.dispose();
      sessions.delete(sessionId);
      streams.delete(sessionId);
      logins.delete(sessionId);
    },
  } satisfies Partial<TerminalPageCommands & TerminalPageRequests>;
}
