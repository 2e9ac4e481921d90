import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationsAdapter } from '../../types';
import { createUrlRelay } from './url-relay';

/** The `data` of a notification. `postedAt` tells apart two notifications with one id. */
export function createPressData(url: string): Notification['data'] {
  return { url, postedAt: String(Date.now()) };
}

/** Starts collecting taps at once. */
export function listenForPresses(): NotificationsAdapter['subscribeToPress'] {
  const relay = createUrlRelay();
  let lastPressKey: string | null = null;

  function reportPress(notification: Notification | undefined) {
    const url = notification?.data?.url;
    const pressKey = `${notification?.id}@${notification?.data?.postedAt}`;
    if (typeof url !== 'string' || pressKey === lastPressKey) {
      return;
    }
    lastPressKey = pressKey;
    relay.publish(url);
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS queues the tap that launched the app as an event. Android may report it here as well.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
  }

  return relay.subscribe;
}
