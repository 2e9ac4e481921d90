import { Axios } from 'axios';
import {
  MAX_REPLY_BYTES,
  REPLY_TIMEOUT_MS,
  ROUTE_TIMEOUT_MS,
} from '../../constants';
import type { PinnedTransport } from '../../types';
import {
  DesktopError,
  getDesktopHostName,
  PinMismatchError,
  subscribeToAbort,
  type HttpReply,
} from '../../utils';
import type { UnsignedRequest } from './device-key-service';
import type { PinLeases } from './pin-leases';

export interface HttpExchange extends UnsignedRequest {
  baseUrl: string;
  pin: string;
  /** Called synchronously before the request is dispatched. A throw cancels the request. */
  createHeaders(): Record<string, string>;
  signal?: AbortSignal;
}

/** Rejects with `PinMismatchError`, or with a `DesktopError`. */
export type SendHttp = (exchange: HttpExchange) => Promise<HttpReply>;

export function createHttpSender(
  transport: PinnedTransport,
  pinLeases: PinLeases,
): SendHttp {
  // A bare instance has no default transforms, so the signed body is sent byte for byte.
  const axios = new Axios({
    adapter: transport.httpAdapter,
    responseType: 'text',
  });

  return async ({
    baseUrl,
    pin,
    method,
    path,
    body,
    createHeaders,
    signal,
  }) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const unsubscribe = subscribeToAbort(signal, abort);
    let isTooLarge = false;
    // axios's own `timeout` does not bound a reply that arrives slowly.
    let firstByteTimer: ReturnType<typeof setTimeout> | undefined;
    let replyTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      await pinLeases.acquire(
        getDesktopHostName(baseUrl),
        pin,
        controller.signal,
      );
      firstByteTimer = setTimeout(abort, ROUTE_TIMEOUT_MS);
      replyTimer = setTimeout(abort, REPLY_TIMEOUT_MS);
      const response = await axios.request<string>({
        url: baseUrl + path,
        method,
        data: body,
        headers: {
          ...createHeaders(),
          ...(body && { 'Content-Type': 'application/json' }),
        },
        signal: controller.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => {
          clearTimeout(firstByteTimer);
          if (Math.max(loaded, total) > MAX_REPLY_BYTES) {
            isTooLarge = true;
            abort();
          }
        },
      });
      return { status: response.status, body: response.data };
    } catch (error) {
      if (error instanceof PinMismatchError || error instanceof DesktopError) {
        throw error;
      }
      throw new DesktopError(isTooLarge ? 'replyTooLarge' : 'unreachable');
    } finally {
      clearTimeout(firstByteTimer);
      clearTimeout(replyTimer);
      unsubscribe();
      // Releases the pin lease.
      abort();
    }
  };
}
