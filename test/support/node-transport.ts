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

export interface NodeTransport extends PinnedTransport {
  /** Resolves when the response headers arrive, for a caller that streams the body. */
  openResponse(
    request: HttpRequest,
    signal: AbortSignal,
  ): Promise<IncomingMessage>;
  /** Fails every request and socket and empties the pool, as losing the network does. */
  dropConnections(): void;
}

export function createNodeTransport(
  routing: RoutingOptions = {},
): NodeTransport {
  const activeOperations = new Set<AbortController>();
  let agent = new PinnedAgent({}, routing);

  function openResponse(request: HttpRequest, signal: AbortSignal) {
    return new Promise<IncomingMessage>((resolve, reject) => {
      const operation = new AbortController();
      const abortOperation = () => operation.abort();
      const options: PinnedRequestOptions = {
        agent,
        method: request.method,
        headers: request.headers,
        signal: operation.signal,
        handshakeSignal: operation.signal,
      };
      createHttpsRequest(request.url, options, resolve)
        .on('error', reject)
        .on('close', () => {
          activeOperations.delete(operation);
          signal.removeEventListener('abort', abortOperation);
        })
        .end(request.body ?? undefined);
      activeOperations.add(operation);
      signal.addEventListener('abort', abortOperation);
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
    const operation = new AbortController();
    const options = { agent, headers, handshakeSignal: operation.signal };
    const socket = new WebSocket(url, options);
    let isClosedByCaller = false;

    activeOperations.add(operation);
    operation.signal.addEventListener('abort', () => socket.terminate());
    socket.on('open', () => handlers.onOpen());
    socket.on('message', data => {
      if (!isClosedByCaller) {
        handlers.onMessage(data.toString());
      }
    });
    // A `close` event follows every error.
    socket.on('error', () => {});
    socket.on('close', () => {
      activeOperations.delete(operation);
      if (!isClosedByCaller) {
        handlers.onClose();
      }
    });

    return () => {
      isClosedByCaller = true;
      operation.abort();
    };
  };

  return {
    async setPins(pins) {
      agent.closeIdleSockets();
      agent = new PinnedAgent(pins, routing);
    },
    httpAdapter: createHttpAdapter(sendRequest),
    openResponse,
    openSocket,
    dropConnections() {
      activeOperations.forEach(operation => operation.abort());
      agent.destroy();
    },
  };
}
