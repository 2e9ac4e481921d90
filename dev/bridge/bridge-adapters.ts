import type {
  DiscoveryAdapter,
  PinnedTransport,
  TcpAdapter,
} from '../../src/types';
import { PinMismatchError } from '../../src/utils';
import {
  createHttpAdapter,
  type HttpResponse,
  type SendHttpRequest,
} from '../../test/support/http-exchange';
import type { BridgeClient } from './bridge-client';

export function createBridgeTransport(bridge: BridgeClient): PinnedTransport {
  const sendRequest: SendHttpRequest = (request, signal, onChunk) =>
    new Promise((resolve, reject) => {
      const decoder = new TextDecoder();
      let head: Omit<HttpResponse, 'body'>;
      let body = '';

      function abortRequest() {
        channel.close();
        reject(signal.reason);
      }

      const channel = bridge.openChannel(
        { type: 'http', request },
        {
          onText(text) {
            head = JSON.parse(text);
          },
          onData(bytes) {
            body += decoder.decode(bytes, { stream: true });
            onChunk(bytes.length);
          },
          onClose({ failure, errorMessage, presentedPin }) {
            signal.removeEventListener('abort', abortRequest);
            if (failure === null) {
              resolve({ ...head, body: body + decoder.decode() });
            } else {
              reject(
                presentedPin
                  ? new PinMismatchError(presentedPin)
                  : new Error(errorMessage),
              );
            }
          },
        },
      );
      signal.addEventListener('abort', abortRequest);
    });

  return {
    // The bridge handles messages in order, so every later request uses these pins.
    setPins: async pins => bridge.sendMessage({ type: 'setPins', pins }),
    httpAdapter: createHttpAdapter(sendRequest),
    openSocket: (url, headers, handlers) =>
      bridge.openChannel(
        { type: 'socket', url, headers },
        {
          onOpen: () => handlers.onOpen(),
          onText: text => handlers.onMessage(text),
          onClose: () => handlers.onClose(),
        },
      ).close,
  };
}

export function createBridgeTcp(bridge: BridgeClient): TcpAdapter {
  return {
    connect: (target, handlers) =>
      bridge.openChannel(
        { type: 'tcp', target },
        {
          onOpen: () => handlers.onConnect(),
          onData: bytes => handlers.onData?.(bytes),
          onClose: ({ failure }) => handlers.onClose(failure),
        },
      ),
  };
}

export function createBridgeDiscovery(bridge: BridgeClient): DiscoveryAdapter {
  return {
    browse: (serviceType, handlers) =>
      bridge.openChannel(
        { type: 'browse', serviceType },
        {
          onText: text => handlers.onService(JSON.parse(text)),
          onClose: () => handlers.onError('failed'),
        },
      ).close,
  };
}
