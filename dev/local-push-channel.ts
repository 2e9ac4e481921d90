import { selectCache, selectHosts, type Runtime } from '../src/redux';
import type {
  Phone,
  PushChannel,
  PushMessage,
  Unsubscribe,
} from '../src/types';

interface LocalPushChannel extends PushChannel {
  /** Pushes each desktop's newest message, as the socket or a refresh brings it into `store`. */
  connectStore(store: Runtime['store']): Unsubscribe;
}

/** A `PushChannel` without a vendor. */
export function createLocalPushChannel(phone: Phone): LocalPushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  const pushedIdByHostId = new Map<string, string>();
  let isRegistered = false;

  function pushNewestMessages({ getState }: Runtime['store']) {
    for (const { id: hostId } of selectHosts(getState())) {
      const messageId = selectCache(getState(), hostId).messages.rows[0]?.id;
      if (
        isRegistered &&
        messageId &&
        messageId !== pushedIdByHostId.get(hostId)
      ) {
        pushedIdByHostId.set(hostId, messageId);
        handlers.forEach(handler => handler({ hostId, messageId }));
      }
    }
  }

  return {
    async register() {
      isRegistered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    showLocal: alert => phone.notifications.show(alert),
    connectStore: store => store.subscribe(() => pushNewestMessages(store)),
  };
}
