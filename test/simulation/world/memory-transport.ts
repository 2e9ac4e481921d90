import type { PinnedTransport, PinsByHost } from '../../../src/types';
import { PinMismatchError, waitForDelay } from '../../../src/utils';
import type { DesktopReply, DesktopRequest } from '../../desktop/wire-types';
import {
  createHttpAdapter,
  type SendHttpRequest,
} from '../../support/http-exchange';
import type { ScheduleContext } from '../schedule-context';
import type { SimulatedDesktop } from './simulated-desktop';
import { STRANGER_PIN, type SimulatedNetwork } from './simulated-network';

const DELIVERY_FAULTS = ['dropped', 'delayed', 'repeated', 'reset'] as const;
const REPLY_FAULTS = [
  'dropped',
  'delayed',
  'reset',
  'slowed',
  'truncated',
  'replaced by a 502',
] as const;

interface Connection {
  desktop: SimulatedDesktop;
  hasDesktopRestarted(): boolean;
  isRouted(): boolean;
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

function splitUrl(url: string) {
  const [, hostName = '', pathWithQuery = ''] =
    /^\w+:\/\/([^:]+):\d+(.*)$/.exec(url) ?? [];
  return { hostName, pathWithQuery };
}

/**
 * The transport of one app process. Like the native one, it holds one pin per host name, applies
 * a new set asynchronously, and checks the pin that is in force at the handshake.
 */
export function createMemoryTransport(
  context: ScheduleContext,
  network: SimulatedNetwork,
  isProcessAlive: () => boolean,
): PinnedTransport {
  let pins: PinsByHost = {};

  async function connect(
    hostName: string,
    request: DesktopRequest,
    isCancelled: () => boolean,
  ): Promise<Connection> {
    if (isProcessAlive()) {
      network.dispatches.emit(request);
    }
    await waitForDelay(network.pickLatencyMs());
    const peer = network.targetByHostName.get(hostName) ?? 'silent';
    if (peer === 'silent' || isCancelled() || !isProcessAlive()) {
      return waitForever();
    }
    if (peer === 'refused' || (peer !== 'stranger' && !peer.isUp())) {
      throw new Error(`Connection to ${hostName} refused`);
    }
    const presentedPin = peer === 'stranger' ? STRANGER_PIN : peer.pin;
    if (presentedPin !== pins[hostName]) {
      context.incrementCount('network: handshake refused for its pin');
      throw new PinMismatchError(presentedPin);
    }
    network.disclosures.emit({ peer, request });
    if (peer === 'stranger') {
      return waitForever();
    }
    const { bootCount } = peer;
    return {
      desktop: peer,
      hasDesktopRestarted: () => peer.bootCount !== bootCount,
      isRouted: () => network.targetByHostName.get(hostName) === peer,
    };
  }

  /** A request that has left the phone arrives even after an abort or a kill. */
  function deliverRequest(
    { desktop, hasDesktopRestarted }: Connection,
    request: DesktopRequest,
    label: string,
  ): Promise<DesktopReply> {
    function deliverCopy(delayMs: number) {
      return new Promise<DesktopReply>(resolve =>
        network.scheduleDelivery(delayMs, async () => {
          if (hasDesktopRestarted()) {
            return;
          }
          const reply = await desktop.handleRequest(request);
          context.incrementCount('network: request answered');
          context.writeTrace(`    ${desktop.id}: ${reply.status} ${label}`);
          if (!hasDesktopRestarted()) {
            resolve(reply);
          }
        }),
      );
    }

    switch (network.pickFault('request', label, DELIVERY_FAULTS)) {
      case 'dropped':
        return waitForever();
      case 'reset':
        return Promise.reject(new Error('Connection reset before the request'));
      case 'delayed':
        return deliverCopy(network.pickDelayMs());
      case 'repeated':
        return deliverCopy(network.pickLatencyMs()).then(reply => {
          // Exemption: a desktop keeps no record of a request that failed authentication, so only
          // TLS prevents a replay once its timestamp has become valid.
          if (reply.status !== 401) {
            void deliverCopy(network.pickDelayMs());
          }
          return reply;
        });
      case null:
        return deliverCopy(network.pickLatencyMs());
    }
  }

  const exchangeRequest: SendHttpRequest = async (
    { url, method, headers, body },
    signal,
    onChunk,
  ) => {
    const { hostName, pathWithQuery } = splitUrl(url);
    const request = { method, pathWithQuery, headers, body: body ?? undefined };
    const label = `${method} ${hostName}${pathWithQuery}`;
    const connection = await connect(hostName, request, () => signal.aborted);
    const reply = await deliverRequest(connection, request, label);
    const fault = network.pickFault('reply', label, REPLY_FAULTS);
    await waitForDelay(
      fault === 'delayed' ? network.pickDelayMs() : network.pickLatencyMs(),
    );
    if (fault === 'reset') {
      throw new Error('Connection reset before the reply');
    }
    if (fault === 'slowed') {
      onChunk(1);
      await waitForDelay(network.pickDelayMs());
    }
    const isCutOff = fault === 'slowed' && connection.hasDesktopRestarted();
    if (
      fault === 'dropped' ||
      isCutOff ||
      !connection.isRouted() ||
      !isProcessAlive()
    ) {
      return waitForever();
    }
    onChunk(reply.body.length);
    if (fault === 'replaced by a 502') {
      return { status: 502, headers: {}, body: '<h1>Bad Gateway</h1>' };
    }
    const text = fault === 'truncated' ? reply.body.slice(0, -2) : reply.body;
    return { status: reply.status, headers: {}, body: text };
  };

  const openSocket: PinnedTransport['openSocket'] = (
    url,
    headers,
    handlers,
  ) => {
    const { hostName, pathWithQuery } = splitUrl(url);
    const request = { method: 'GET', pathWithQuery, headers };
    let isClosed = false;
    let unsubscribe = () => {};
    const isListening = () => !isClosed && isProcessAlive();

    function closeSocket() {
      isClosed = true;
      unsubscribe();
    }

    function resetSocket() {
      if (isListening()) {
        closeSocket();
        handlers.onClose();
      }
    }

    function sendFrame(connection: Connection, text: string) {
      if (!isListening() || connection.hasDesktopRestarted()) {
        unsubscribe();
        return;
      }
      const deliverFrame = () =>
        isListening() && connection.isRouted() && handlers.onMessage(text);
      const fault = network.pickFault('frame', hostName, DELIVERY_FAULTS);
      if (fault === 'reset') {
        setTimeout(resetSocket, network.pickLatencyMs());
      }
      if (fault === null || fault === 'repeated') {
        setTimeout(deliverFrame, network.pickLatencyMs());
      }
      if (fault === 'delayed' || fault === 'repeated') {
        setTimeout(deliverFrame, network.pickDelayMs());
      }
    }

    function subscribe(connection: Connection) {
      const subscription = connection.desktop.hasSocket
        ? connection.desktop.logic.subscribeToFrames(request, {
            onFrame: text => sendFrame(connection, text),
          })
        : null;
      if (subscription?.status === 101) {
        unsubscribe = subscription.unsubscribe;
        handlers.onOpen();
      } else {
        resetSocket();
      }
    }

    connect(hostName, request, () => isClosed).then(subscribe, resetSocket);
    return closeSocket;
  };

  return {
    async setPins(nextPins) {
      await waitForDelay(context.pickInteger(0, 10));
      pins = nextPins;
    },
    httpAdapter: createHttpAdapter(
      (request, signal, onChunk) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', reject);
          exchangeRequest(request, signal, onChunk).then(resolve, reject);
        }),
    ),
    openSocket,
  };
}
