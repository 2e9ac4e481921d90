import { Buffer } from 'buffer';
import { SHELL_TIMEOUTS_MS } from '../../constants';
import type {
  SavedShellHost,
  ShellFailure,
  ShellFailureKind,
  ShellHostKey,
  ShellRoute,
  TcpAdapter,
  TcpFailure,
  TcpTarget,
} from '../../types';
import type { CancellationScope } from './cancellation-scope';
import type { PageBridge } from './page-bridge';
import { describePublicKey } from './public-key';
import { getShellFailure, ShellError } from './shell-error';

const FAILURE_KIND_BY_TCP_FAILURE: Record<TcpFailure, ShellFailureKind> = {
  refused: 'refused',
  unknownHost: 'unknownHost',
  noRoute: 'unreachable',
  timeout: 'unreachable',
  other: 'unreachable',
};

interface Endpoint {
  route: ShellRoute;
  address: string;
}

/** One hop of a connection. */
export interface Hop {
  host: SavedShellHost;
  /** The session that carries this hop, or null when the phone dials it. */
  jumpSessionId: number | null;
  useMeshAddress: boolean;
}

/** A session whose host key is known, but not yet trusted. */
export interface EncryptedSession extends Endpoint {
  sessionId: number;
  hostKey: ShellHostKey;
}

export interface TransportContext {
  tcp: TcpAdapter;
  bridge: PageBridge;
  scope: CancellationScope;
}

/** Opens a TCP socket and relays its bytes to and from the page until `scope` closes. */
function openSocketSession(
  { tcp, bridge, scope }: TransportContext,
  sessionId: number,
  target: TcpTarget,
): Promise<void> {
  return new Promise((resolve, reject) => {
    bridge.sendCommand('createSocketSession', sessionId);
    const socket = tcp.connect(target, {
      onConnect: resolve,
      onData(bytes) {
        const base64Data = Buffer.from(bytes).toString('base64');
        bridge.sendCommand('receiveSocketData', sessionId, base64Data);
      },
      onClose(failure) {
        // After a connect, the page reports the end once it has read the remaining bytes.
        bridge.sendCommand('receiveSocketEnd', sessionId);
        reject(
          new ShellError({
            kind: FAILURE_KIND_BY_TCP_FAILURE[failure ?? 'other'],
          }),
        );
        unsubscribe();
      },
    });
    const unsubscribe = bridge.subscribe(message => {
      if (message.type === 'socketWrite' && message.sessionId === sessionId) {
        socket.write(Buffer.from(message.base64Data, 'base64'));
      }
    });
    scope.onClose(() => {
      unsubscribe();
      socket.close();
    });
  });
}

async function connectEndpoint(
  context: TransportContext,
  { host, jumpSessionId }: Hop,
  endpoint: Endpoint,
  connectTimeoutMs: number,
): Promise<EncryptedSession> {
  const { bridge, scope } = context;
  const sessionId = bridge.allocateId();
  const unsubscribe = bridge.subscribe(message => {
    if (message.type === 'sessionClosed' && message.sessionId === sessionId) {
      scope.close({ kind: message.kind, hostId: host.id });
    }
  });
  scope.onClose(() => {
    unsubscribe();
    bridge.sendCommand('closeSession', sessionId);
  });

  if (jumpSessionId === null) {
    const target = {
      host: endpoint.address,
      port: host.port,
      connectTimeoutMs,
    };
    await scope.runOperation(() =>
      openSocketSession(context, sessionId, target),
    );
  } else {
    await bridge.sendRequest(
      'createTunnelSession',
      [sessionId, jumpSessionId, endpoint.address, host.port],
      connectTimeoutMs,
      scope,
    );
  }
  const hostKeyBlob = await bridge.sendRequest(
    'exchangeKeys',
    [sessionId, host.trustedHostKey?.type ?? null],
    SHELL_TIMEOUTS_MS.keyExchange,
    scope,
  );
  return { ...endpoint, sessionId, hostKey: describePublicKey(hostKeyBlob) };
}

function listEndpoints({ host, useMeshAddress }: Hop): Endpoint[] {
  const direct: Endpoint = { route: 'direct', address: host.address };
  if (!host.meshAddress) {
    return [direct];
  }
  const mesh: Endpoint = { route: 'mesh', address: host.meshAddress };
  return useMeshAddress ? [mesh] : [direct, mesh];
}

/** Exchanges keys at the first of the hop's addresses where an SSH server answers. */
export async function openEncryptedSession(
  context: TransportContext,
  hop: Hop,
): Promise<EncryptedSession> {
  const endpoints = listEndpoints(hop);
  let reportedFailure: ShellFailure = { kind: 'unknownHost' };
  for (const endpoint of endpoints) {
    context.scope.throwIfClosed();
    const scope = context.scope.createChild();
    const timeoutMs =
      endpoint === endpoints.at(-1)
        ? SHELL_TIMEOUTS_MS.connect
        : SHELL_TIMEOUTS_MS.connectWithFallback;
    try {
      const session = await connectEndpoint(
        { ...context, scope },
        hop,
        endpoint,
        timeoutMs,
      );
      scope.onClose(failure => context.scope.close(failure));
      return session;
    } catch (error) {
      const failure = getShellFailure(error);
      scope.close(failure);
      // A failure from an address that answered says more than silence from the other.
      if (['unknownHost', 'unreachable'].includes(reportedFailure.kind)) {
        reportedFailure = failure;
      }
    }
  }
  context.scope.throwIfClosed();
  throw new ShellError(reportedFailure);
}
