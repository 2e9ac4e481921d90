import type { LocalNotification } from './phone-system';
import type { Unsubscribe } from './subscription';

/** Identifies an alert. Its text always comes from the desktop, over the pinned connection. */
export interface PushMessage {
  hostId: string;
  messageId: string;
}

/** An optional delivery path for alerts, which an entry point may supply. */
export interface PushChannel {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  showLocal(alert: LocalNotification): Promise<void>;
}
