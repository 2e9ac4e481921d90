import {
  POLL_INTERVAL_MS,
  SECOND_MS,
  SOCKET_SILENCE_TIMEOUT_MS,
} from '../../constants';
import type { DeviceAdapter, Envelope, Unsubscribe } from '../../types';
import { parseEnvelope } from '../../utils';
import type { DesktopClient } from './desktop-client';

const FIRST_RETRY_DELAY_MS = SECOND_MS;

interface LiveFeedHandlers {
  onConnect(): void;
  onEnvelope(envelope: Envelope): void;
  /** Called only for a socket that had connected. */
  onDisconnect(): void;
}

/** Doubles up to the poll interval; the upper half is random, so phones do not reconnect in step. */
function getRetryDelayMs(failureCount: number, device: DeviceAdapter): number {
  const ceilingMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    POLL_INTERVAL_MS,
  );
  const [randomByte = 0] = device.getRandomBytes(1);
  return (ceilingMs / 2) * (1 + randomByte / 255);
}

/** Keeps one socket open until the returned function is called. */
export function startLiveFeed(
  client: DesktopClient,
  device: DeviceAdapter,
  handlers: LiveFeedHandlers,
): Unsubscribe {
  let closeSocket: Unsubscribe | undefined;
  // The silence timeout while connected, and the retry delay while not.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let frameCount = 0;
  let isConnected = false;

  function stop() {
    clearTimeout(timer);
    closeSocket?.();
  }

  function scheduleReconnect() {
    stop();
    timer = setTimeout(connect, getRetryDelayMs(failureCount, device));
    failureCount += 1;
    if (isConnected) {
      isConnected = false;
      handlers.onDisconnect();
    }
  }

  function restartSilenceTimer() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SOCKET_SILENCE_TIMEOUT_MS);
  }

  function handleFrame(text: string) {
    let envelope: Envelope;
    try {
      envelope = parseEnvelope(text);
    } catch {
      // The frame may have held a change; the reconnect catches up on it.
      scheduleReconnect();
      return;
    }
    frameCount += 1;
    // A desktop that sends one frame and closes must not reset the backoff.
    if (frameCount > 1) {
      failureCount = 0;
    }
    restartSilenceTimer();
    handlers.onEnvelope(envelope);
  }

  function connect() {
    frameCount = 0;
    closeSocket = client.openSocket({
      onOpen() {
        isConnected = true;
        restartSilenceTimer();
        handlers.onConnect();
      },
      onMessage: handleFrame,
      onClose: scheduleReconnect,
    });
  }

  connect();
  return stop;
}
