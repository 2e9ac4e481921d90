import ipaddr from 'ipaddr.js';
import type { WebSocket } from 'ws';
import type { Unsubscribe } from '../../src/types';
import { createNodeDiscovery } from '../../test/support/node-discovery';
import { createNodeTcp } from '../../test/support/node-tcp';
import { createNodeTransport } from '../../test/support/node-transport';
import type { RouteResolver, RoutingOptions } from '../../test/support/routing';
import {
  openServerChannel,
  type ChannelOutput,
  type ServerChannel,
} from './bridge-channels';
import {
  decodeDataFrame,
  encodeDataFrame,
  type ClientMessage,
  type NetworkView,
  type ServerMessage,
} from './protocol';

const INVALID_PAYLOAD_CLOSE_CODE = 1007;

export interface BridgeNetwork {
  allowNonLoopback: boolean;
  resolveRoute: RouteResolver;
  getView(): NetworkView;
  subscribe(onChange: () => void): Unsubscribe;
}

function needsLocalNetworkPermission(host: string): boolean {
  return ipaddr.isValid(host)
    ? ['private', 'linkLocal'].includes(ipaddr.parse(host).range())
    : host.endsWith('.local');
}

/** Serves one app process. Its pins and connections end when `socket` closes. */
export function serveBridgeSession(
  socket: WebSocket,
  network: BridgeNetwork,
): void {
  const channels = new Map<number, ServerChannel>();
  let isLocalNetworkAllowed = true;
  const routing: RoutingOptions = {
    allowNonLoopback: network.allowNonLoopback,
    resolveRoute: endpoint =>
      isLocalNetworkAllowed || !needsLocalNetworkPermission(endpoint.host)
        ? network.resolveRoute(endpoint)
        : 'noRoute',
  };
  const adapters = {
    transport: createNodeTransport(routing),
    tcp: createNodeTcp(routing),
    discovery: createNodeDiscovery(routing),
  };

  function sendMessage(message: ServerMessage) {
    socket.send(JSON.stringify(message));
  }

  function createOutput(channelId: number): ChannelOutput {
    return {
      sendData: bytes => socket.send(encodeDataFrame(channelId, bytes)),
      sendEvent(event) {
        if (event.type === 'closed') {
          channels.delete(channelId);
        }
        sendMessage({ type: 'channelEvent', channelId, event });
      },
    };
  }

  function dropReroutedConnections() {
    adapters.transport.dropReroutedConnections();
    adapters.tcp.dropReroutedConnections();
  }

  function handleMessage(message: ClientMessage) {
    switch (message.type) {
      case 'openChannel':
        channels.set(
          message.channelId,
          openServerChannel(
            message.request,
            adapters,
            createOutput(message.channelId),
          ),
        );
        break;
      case 'closeChannel':
        channels.get(message.channelId)?.close();
        channels.delete(message.channelId);
        break;
      case 'setPins':
        void adapters.transport.setPins(message.pins);
        break;
      case 'setLocalNetworkAllowed':
        isLocalNetworkAllowed = message.isAllowed;
        dropReroutedConnections();
        break;
    }
  }

  const unsubscribe = network.subscribe(() => {
    sendMessage({ type: 'network', view: network.getView() });
    dropReroutedConnections();
  });

  socket.on('message', (data: Buffer, isBinary) => {
    try {
      if (isBinary) {
        const { channelId, bytes } = decodeDataFrame(data);
        channels.get(channelId)?.write?.(bytes);
      } else {
        handleMessage(JSON.parse(data.toString()));
      }
    } catch {
      socket.close(INVALID_PAYLOAD_CLOSE_CODE, 'Invalid bridge message');
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    unsubscribe();
    channels.forEach(channel => channel.close());
    adapters.transport.dropConnections();
  });
  sendMessage({ type: 'network', view: network.getView() });
}
