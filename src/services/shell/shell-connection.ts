import { SHELL_EXEC_DEFAULTS, SHELL_TIMEOUTS_MS } from '../../constants';
import type {
  Phone,
  SavedShellHost,
  ShellConnection,
  ShellConnectRequest,
  ShellRoute,
} from '../../types';
import { connectHop, type LoginContext } from './hop-login';
import type { PageBridge } from './page-bridge';
import type { Hop } from './session-transport';
import { getShellFailure, ShellError } from './shell-error';

type HostChain = [first: SavedShellHost, ...rest: SavedShellHost[]];

/** Lists the hosts to log in to, from the one that the phone dials to the destination. */
function resolveHostChain({
  host,
  savedHosts,
}: ShellConnectRequest): HostChain {
  const chain: HostChain = [host];
  while (chain[0].jumpHostId !== null) {
    const { id: hostId, jumpHostId } = chain[0];
    const jumpHost = savedHosts.find(({ id }) => id === jumpHostId);
    if (!jumpHost || chain.some(({ id }) => id === jumpHostId)) {
      throw new ShellError({ kind: 'invalidJumpHost', hostId });
    }
    chain.unshift(jumpHost);
  }
  return chain;
}

function createConnection(
  { bridge, scope }: LoginContext,
  sessionId: number,
  route: ShellRoute,
): ShellConnection {
  return {
    route,
    closed: new Promise(resolve => scope.onClose(resolve)),
    openShell: () =>
      bridge.sendRequest(
        'openShell',
        [sessionId],
        SHELL_TIMEOUTS_MS.openShell,
        scope,
      ),
    exec: ({
      command,
      stdin = '',
      maxOutputBytes = SHELL_EXEC_DEFAULTS.maxOutputBytes,
      timeoutMs = SHELL_EXEC_DEFAULTS.timeoutMs,
    }) =>
      bridge.sendRequest(
        'execCommand',
        [sessionId, { command, stdin, maxOutputBytes, timeoutMs }],
        // The page enforces `timeoutMs`; this covers a page that stopped responding.
        timeoutMs + SHELL_TIMEOUTS_MS.pageResponse,
        scope,
      ),
    close: () => scope.close({ kind: 'cancelled' }),
  };
}

async function connectHostChain(
  context: LoginContext,
): Promise<ShellConnection> {
  const connectOrNameHost = (hop: Hop) =>
    connectHop(context, hop).catch(error => {
      throw new ShellError({ hostId: hop.host.id, ...getShellFailure(error) });
    });

  const [firstHost, ...laterHosts] = resolveHostChain(context.request);
  await context.bridge.waitUntilReady(context.scope);
  const firstSession = await connectOrNameHost({
    host: firstHost,
    jumpSessionId: null,
    useMeshAddress: context.request.useMeshAddress ?? false,
  });
  let session = firstSession;
  for (const host of laterHosts) {
    session = await connectOrNameHost({
      host,
      jumpSessionId: session.sessionId,
      useMeshAddress: false,
    });
  }
  return createConnection(context, session.sessionId, firstSession.route);
}

export async function openConnection(
  { tcp, secrets }: Pick<Phone, 'tcp' | 'secrets'>,
  bridge: PageBridge,
  request: ShellConnectRequest,
): Promise<ShellConnection> {
  const scope = bridge.createScope();
  const cancelScope = () => scope.close({ kind: 'cancelled' });
  request.signal?.addEventListener('abort', cancelScope);
  scope.onClose(() =>
    request.signal?.removeEventListener('abort', cancelScope),
  );
  if (request.signal?.aborted) {
    cancelScope();
  }
  try {
    return await connectHostChain({ tcp, secrets, bridge, scope, request });
  } catch (error) {
    scope.close(getShellFailure(error));
    throw error;
  }
}
