import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationsAdapter,
} from '../../types';
import { createPressData, listenForPresses } from './notification-presses';

const ANDROID_CHANNELS: ReadonlyArray<{
  id: NotificationChannel;
  importance: AndroidImportance;
  sound?: string;
  vibration?: boolean;
}> = [
  { id: 'critical', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'warning', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'info', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'silent', importance: AndroidImportance.LOW, vibration: false },
];

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');
}

/** Android parses the title and the body as HTML. */
function toAndroidNotification(notification: LocalNotification): Notification {
  const body = escapeHtml(notification.body);
  return {
    id: notification.id,
    title: escapeHtml(notification.title),
    body,
    data: createPressData(notification.url),
    android: {
      channelId: notification.channel,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
      // notifee rejects an expanded style without text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

function toIosNotification(notification: LocalNotification): Notification {
  const { id, channel, title, body, url } = notification;
  return {
    id,
    title,
    body,
    data: createPressData(url),
    ios: {
      interruptionLevel: channel === 'critical' ? 'timeSensitive' : 'active',
      ...(channel !== 'silent' && { sound: 'default' }),
    },
  };
}

const toNativeNotification =
  Platform.OS === 'ios' ? toIosNotification : toAndroidNotification;

async function listDisplayedIds(): Promise<string[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification }) => notification.id ?? []);
}

export function createNotificationsAdapter(): NotificationsAdapter {
  return {
    async configureChannels(names) {
      await notifee.createChannels(
        ANDROID_CHANNELS.map(channel => ({
          ...channel,
          name: names[channel.id],
          visibility: AndroidVisibility.PRIVATE,
        })),
      );
    },

    async show(notification) {
      // iOS has no `onlyAlertOnce`, so a replacement is posted without a sound.
      const isIosReplacement =
        Platform.OS === 'ios' &&
        (await listDisplayedIds()).includes(notification.id);
      await notifee.displayNotification(
        toNativeNotification(
          isIosReplacement
            ? { ...notification, channel: 'silent' }
            : notification,
        ),
      );
    },

    async schedule(notification, wallTimeMs) {
      await notifee.createTriggerNotification(
        toNativeNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp: wallTimeMs },
      );
    },

    async listIds() {
      const idLists = await Promise.all([
        listDisplayedIds(),
        notifee.getTriggerNotificationIds(),
      ]);
      return [...new Set(idLists.flat())];
    },

    cancel: id => notifee.cancelNotification(id),

    subscribeToPress: listenForPresses(),
  };
}
