import type { IncomingMessage } from 'node:http';
import { request as createHttpsRequest } from 'node:https';
import { WebSocket } from 'ws';
import type { PinnedTransport } from '../../src/types';
import {
  createHttpAdapter,
  type HttpRequest,
  type SendHttpRequest,
} from './http-exchange';
import { PinnedAgent, type PinnedRequestOptions } from './pinned-agent';
import type { RoutingOptions } from './routing';
import {
  createSocketRegistry,
  type ConnectionControls,
} from './socket-registry';

export interface NodeTransport extends PinnedTransport, ConnectionControls {
  /** Resolves when the response headers arrive, for a caller that streams the body. */
  openResponse(
    request: HttpRequest,
    signal: AbortSignal,
  ): Promise<IncomingMessage>;
}

export function createNodeTransport(
  routing: RoutingOptions = {},
): NodeTransport {
  const registry = createSocketRegistry(routing);
  let agent = new PinnedAgent({}, registry);

  function openResponse(request: HttpRequest, signal: AbortSignal) {
    return new Promise<IncomingMessage>((resolve, reject) => {
      const options: PinnedRequestOptions = {
        agent,
        method: request.method,
        headers: request.headers,
        signal,
        handshakeSignal: signal,
      };
      createHttpsRequest(request.url, options, resolve)
        .on('error', reject)
        .end(request.body ?? undefined);
    });
  }

  const sendRequest: SendHttpRequest = async (request, signal, onChunk) => {
    const response = await openResponse(request, signal);
    const chunks: Buffer[] = [];
    for await (const chunk of response) {
      chunks.push(chunk);
      onChunk(chunk.length);
    }
    return {
      status: Number(response.statusCode),
      headers: response.headers as Record<string, string>,
      body: Buffer.concat(chunks).toString(),
    };
  };

  const openSocket: PinnedTransport['openSocket'] = (
    url,
    headers,
    handlers,
  ) => {
    const handshake = new AbortController();
    const options = { agent, headers, handshakeSignal: handshake.signal };
    const socket = new WebSocket(url, options);
    let isClosedByCaller = false;

    socket.on('open', () => handlers.onOpen());
    socket.on('message', data => {
      if (!isClosedByCaller) {
        handlers.onMessage(data.toString());
      }
    });
    // A `close` event follows every error.
    socket.on('error', () => {});
    socket.on('close', () => {
      if (!isClosedByCaller) {
        handlers.onClose();
      }
    });

    return () => {
      isClosedByCaller = true;
      handshake.abort();
      socket.terminate();
    };
  };

  return {
    async setPins(pins) {
      agent.closeIdleSockets();
      agent = new PinnedAgent(pins, registry);
    },
    httpAdapter: createHttpAdapter(sendRequest),
    openResponse,
    openSocket,
    ...registry.controls,
  };
}
