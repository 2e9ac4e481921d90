import { ROUTE_TIMEOUT_MS } from '../../constants';
import type {
  DesktopEndpoint,
  Phone,
  Route,
  SocketHandlers,
  Unsubscribe,
} from '../../types';
import {
  DesktopError,
  getDesktopHostName,
  PinMismatchError,
  type HttpReply,
} from '../../utils';
import {
  createSignatureHeaders,
  type DeviceKey,
  type UnsignedRequest,
} from './device-key-service';
import type { SendHttp } from './http-exchange';
import type { PinLeases } from './pin-leases';
import { requestByFirstRoute } from './route-chooser';

const LIVE_FEED_PATH = '/live';

export interface RoutedReply extends HttpReply {
  route: Route;
  /** The request's timestamp. Unless the status is 401, it is within the skew limit of the desktop's clock. */
  signedAtMs: number;
}

/** Each request resolves for any HTTP status, and otherwise rejects with a `DesktopError`. */
export interface DesktopClient {
  /** Tries every route, so the request must be idempotent. Only a GET uses both at once. */
  request(request: UnsignedRequest, firstRoute?: Route): Promise<RoutedReply>;
  /** Sends once, on `route` alone. `beforeSend` runs last, and cancels the request by throwing. */
  requestOnce(
    request: UnsignedRequest,
    route: Route,
    beforeSend: () => void,
  ): Promise<RoutedReply>;
  /** Opens the live socket on the route that last answered. */
  openSocket(handlers: SocketHandlers): Unsubscribe;
  /** Makes the next read try both routes, since the LAN may be out of reach now. */
  noteNetworkChange(): void;
  /** Aborts the idempotent requests under way. */
  abortRequests(): void;
}

interface DesktopClientOptions {
  phone: Phone;
  pinLeases: PinLeases;
  sendHttp: SendHttp;
  endpoint: DesktopEndpoint;
  loadKey(): Promise<DeviceKey>;
  isPairedPin(pin: string): boolean;
}

export function createDesktopClient(
  options: DesktopClientOptions,
): DesktopClient {
  const { phone, endpoint } = options;
  const pin = endpoint.certPinSha256;
  let key: DeviceKey | undefined;
  let lastRoute: Route = 'lan';
  // False at first: the phone may have changed network while the app was not running.
  let isLanExpected = false;
  let controller = new AbortController();

  function getBaseUrl(route: Route): string {
    return route === 'mesh' && endpoint.meshUrl
      ? endpoint.meshUrl
      : endpoint.lanUrl;
  }

  function listRoutes(firstRoute: Route): Route[] {
    if (!endpoint.meshUrl) {
      return ['lan'];
    }
    return firstRoute === 'lan' ? ['lan', 'mesh'] : ['mesh', 'lan'];
  }

  async function getKey(): Promise<DeviceKey> {
    key ??= await options.loadKey();
    return key;
  }

  async function sendOnRoute(
    request: UnsignedRequest,
    route: Route,
    { signal, beforeSend }: { signal?: AbortSignal; beforeSend?: () => void },
  ): Promise<RoutedReply> {
    const deviceKey = await getKey();
    let signedAtMs = 0;
    const createHeaders = () => {
      beforeSend?.();
      signedAtMs = phone.clock.getWallTimeMs();
      return createSignatureHeaders(deviceKey, request, signedAtMs);
    };
    try {
      const reply = await options.sendHttp({
        ...request,
        baseUrl: getBaseUrl(route),
        pin,
        signal,
        createHeaders,
      });
      return { ...reply, route, signedAtMs };
    } catch (error) {
      if (error instanceof PinMismatchError) {
        // Another paired desktop at this address only means that ours is not on this LAN.
        throw new DesktopError(
          options.isPairedPin(error.presentedPin)
            ? 'unreachable'
            : 'pinMismatch',
        );
      }
      throw error;
    }
  }

  async function requestByAnyRoute(
    request: UnsignedRequest,
    firstRoute?: Route,
  ): Promise<RoutedReply> {
    try {
      const reply = await requestByFirstRoute({
        routes: listRoutes(firstRoute ?? 'lan'),
        isHedged: request.method === 'GET' && !firstRoute && !isLanExpected,
        signal: controller.signal,
        attemptRoute: (route, signal) =>
          sendOnRoute(request, route, { signal }),
      });
      lastRoute = reply.route;
      isLanExpected = reply.route === 'lan';
      return reply;
    } catch (error) {
      isLanExpected = false;
      throw error;
    }
  }

  function openSocket(handlers: SocketHandlers): Unsubscribe {
    const baseUrl = getBaseUrl(lastRoute);
    // The pin is only needed for the handshake, so its lease ends when the socket opens.
    const handshake = new AbortController();
    let handshakeTimer: ReturnType<typeof setTimeout> | undefined;
    let closeSocket: Unsubscribe | undefined;
    let isClosed = false;

    function endHandshake() {
      clearTimeout(handshakeTimer);
      handshake.abort();
    }

    function close() {
      isClosed = true;
      closeSocket?.();
      endHandshake();
    }

    function closeAndNotify() {
      if (!isClosed) {
        close();
        handlers.onClose();
      }
    }

    async function connect() {
      const deviceKey = await getKey();
      await options.pinLeases.acquire(
        getDesktopHostName(baseUrl),
        pin,
        handshake.signal,
      );
      if (isClosed) {
        return;
      }
      const request = { method: 'GET', path: LIVE_FEED_PATH } as const;
      handshakeTimer = setTimeout(closeAndNotify, ROUTE_TIMEOUT_MS);
      closeSocket = phone.transport.openSocket(
        baseUrl.replace('https:', 'wss:') + LIVE_FEED_PATH,
        createSignatureHeaders(deviceKey, request, phone.clock.getWallTimeMs()),
        {
          onOpen() {
            endHandshake();
            handlers.onOpen();
          },
          onMessage: handlers.onMessage,
          onClose: closeAndNotify,
        },
      );
    }

    connect().catch(closeAndNotify);
    return close;
  }

  return {
    request: requestByAnyRoute,
    requestOnce: (request, route, beforeSend) =>
      sendOnRoute(request, route, { beforeSend }),
    openSocket,
    noteNetworkChange() {
      isLanExpected = false;
    },
    abortRequests() {
      controller.abort();
      controller = new AbortController();
    },
  };
}
