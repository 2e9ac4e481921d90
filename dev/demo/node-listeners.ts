import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import type { NodeDefinition } from './firms/firm';

const LOOPBACK_HOST = '127.0.0.1';

export type NodeState = 'running' | 'hung' | 'off' | 'booting';

/** One loopback listener per node, open while the node and all of its ancestors are running. */
export async function startNodeListeners(nodes: readonly NodeDefinition[]) {
  const parentIds = new Map(nodes.map(node => [node.name, node.parent]));
  const states = new Map<string, NodeState>(
    nodes.map(node => [node.name, 'running']),
  );
  const servers = new Map<string, Server>();

  function getState(nodeId: string): NodeState {
    const state = states.get(nodeId);
    if (!state) {
      throw new Error(`The demo has no node with id "${nodeId}"`);
    }
    return state;
  }

  function isReachable(nodeId: string): boolean {
    const parentId = parentIds.get(nodeId);
    return (
      getState(nodeId) === 'running' &&
      (parentId === undefined || isReachable(parentId))
    );
  }

  function reconcileListeners(): void {
    for (const nodeId of states.keys()) {
      if (!isReachable(nodeId)) {
        servers.get(nodeId)?.close();
        servers.delete(nodeId);
      } else if (!servers.has(nodeId)) {
        servers.set(
          nodeId,
          createServer(socket => socket.destroy()).listen(0, LOOPBACK_HOST),
        );
      }
    }
  }

  /** Null while the listener is closed. The port changes each time that it reopens. */
  function getPort(nodeId: string): number | null {
    const server = servers.get(nodeId);
    return server?.listening ? (server.address() as AddressInfo).port : null;
  }

  reconcileListeners();
  await Promise.all(
    [...servers.values()].map(server => once(server, 'listening')),
  );

  return {
    getPort,
    getState,
    setState(nodeId: string, state: NodeState): void {
      if (getState(nodeId) !== state) {
        states.set(nodeId, state);
        reconcileListeners();
      }
    },
    /** Milliseconds to open a TCP connection to the node's listener, or null on failure. */
    async measureConnectTime(nodeId: string): Promise<number | null> {
      const port = getPort(nodeId);
      // The port of a closed listener is never dialled, since another process may own it by now.
      if (port === null) {
        return null;
      }
      const startedAt = performance.now();
      const socket = connect(port, LOOPBACK_HOST);
      try {
        await once(socket, 'connect');
        return performance.now() - startedAt;
      } catch {
        return null;
      } finally {
        socket.destroy();
      }
    },
    close(): void {
      servers.forEach(server => server.close());
    },
  };
}
