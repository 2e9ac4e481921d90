import type { DesktopReply, DesktopRequest } from '../wire-types';
import { ApiError, toErrorReply } from './api-error';
import { authenticateRequest } from './authentication';
import { buildPartialPayload, serializeEnvelope } from './envelope';
import type { ChangeSet } from './record-store';
import { recordRequest } from './request-history';
import type { DesktopState, FrameHandlers, Subscriber } from './state';

const HEARTBEAT_INTERVAL_MS = 10_000;

/** `status` is 101 when the subscription was accepted. */
interface Subscription extends DesktopReply {
  unsubscribe(): void;
}

function removeSubscriber(state: DesktopState, subscriber: Subscriber): void {
  clearInterval(subscriber.heartbeatTimer);
  state.subscribers.delete(subscriber);
}

function addSubscriber(
  state: DesktopState,
  request: DesktopRequest,
  handlers: FrameHandlers,
): Subscription {
  const { keyId } = authenticateRequest(state, request);
  if (request.method !== 'GET' || request.pathWithQuery !== '/live') {
    throw new ApiError('notFound');
  }
  if (state.faults.forbidReads) {
    throw new ApiError('forbidden');
  }
  const heartbeatTimer = setInterval(
    () =>
      handlers.onFrame(
        serializeEnvelope(state, keyId, { partial: true }),
        'heartbeat',
      ),
    state.options.heartbeatIntervalMs ?? HEARTBEAT_INTERVAL_MS,
  );
  const subscriber = { ...handlers, keyId, heartbeatTimer };
  state.subscribers.add(subscriber);
  return {
    status: 101,
    body: '',
    unsubscribe: () => removeSubscriber(state, subscriber),
  };
}

export function subscribeToFrames(
  state: DesktopState,
  request: DesktopRequest,
  handlers: FrameHandlers,
): Subscription {
  const recordReply = recordRequest(state, request);
  let subscription: Subscription;
  try {
    subscription = addSubscriber(state, request, handlers);
  } catch (error) {
    subscription = { ...toErrorReply(error), unsubscribe: () => {} };
  }
  recordReply(subscription);
  return subscription;
}

export function publishChanges(state: DesktopState, changes: ChangeSet): void {
  if (state.subscribers.size === 0) {
    return;
  }
  const payload = buildPartialPayload(state, changes);
  for (const subscriber of state.subscribers) {
    subscriber.onFrame(
      serializeEnvelope(state, subscriber.keyId, payload),
      'change',
    );
  }
}

/** Ends the subscriptions of the device with `keyId`, or of every device. */
export function closeSubscriptions(state: DesktopState, keyId?: string): void {
  for (const subscriber of state.subscribers) {
    if (keyId === undefined || subscriber.keyId === keyId) {
      removeSubscriber(state, subscriber);
      subscriber.onClose?.();
    }
  }
}
