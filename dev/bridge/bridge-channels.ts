import type { DiscoveryAdapter, TcpAdapter } from '../../src/types';
import { PinMismatchError } from '../../src/utils/pin-mismatch-error';
import type { HttpRequest } from '../../test/support/http-exchange';
import type { NodeTransport } from '../../test/support/node-transport';
import type { ChannelClosure, ChannelEvent, ChannelRequest } from './protocol';

export interface ServerChannel {
  write?(bytes: Uint8Array): void;
  close(): void;
}

export interface ChannelOutput {
  sendEvent(event: ChannelEvent): void;
  sendData(bytes: Uint8Array): void;
}

interface ChannelAdapters {
  transport: NodeTransport;
  tcp: TcpAdapter;
  discovery: DiscoveryAdapter;
}

function describeFailure(error: Error): ChannelClosure {
  return {
    failure: 'other',
    errorMessage: error.message,
    presentedPin:
      error instanceof PinMismatchError ? error.presentedPin : undefined,
  };
}

function openHttpChannel(
  request: HttpRequest,
  transport: NodeTransport,
  output: ChannelOutput,
): ServerChannel {
  const controller = new AbortController();

  async function streamResponse(): Promise<ChannelClosure> {
    const response = await transport.openResponse(request, controller.signal);
    const head = { status: response.statusCode, headers: response.headers };
    output.sendEvent({ type: 'text', text: JSON.stringify(head) });
    for await (const chunk of response) {
      output.sendData(chunk);
    }
    return { failure: null };
  }

  void streamResponse()
    .catch(describeFailure)
    .then(closure => output.sendEvent({ type: 'closed', closure }));
  return { close: () => controller.abort() };
}

export function openServerChannel(
  request: ChannelRequest,
  { transport, tcp, discovery }: ChannelAdapters,
  output: ChannelOutput,
): ServerChannel {
  const sendOpened = () => output.sendEvent({ type: 'opened' });
  const sendText = (text: string) => output.sendEvent({ type: 'text', text });
  const sendClosed = (failure: ChannelClosure['failure']) =>
    output.sendEvent({ type: 'closed', closure: { failure } });

  switch (request.type) {
    case 'http':
      return openHttpChannel(request.request, transport, output);
    case 'socket':
      return {
        close: transport.openSocket(request.url, request.headers, {
          onOpen: sendOpened,
          onMessage: sendText,
          onClose: () => sendClosed(null),
        }),
      };
    case 'tcp':
      return tcp.connect(request.target, {
        onConnect: sendOpened,
        onData: output.sendData,
        onClose: sendClosed,
      });
    case 'browse':
      return {
        close: discovery.browse(request.serviceType, {
          onService: service => sendText(JSON.stringify(service)),
          onError: () => sendClosed('other'),
        }),
      };
    default:
      throw new Error(`Unknown channel request: ${JSON.stringify(request)}`);
  }
}
