import type {
  Clock,
  LocalNotification,
  NotificationChannel,
  NotificationsAdapter,
} from '../../../src/types';
import { createEmitter } from './emitter';
import type { SimulationContext } from './phone-state';

export function simulateNotifications(
  { state, updateState, notifyChange }: SimulationContext,
  clock: Clock,
) {
  const presses = createEmitter<string>();
  const history: LocalNotification[] = [];
  const audibleHistory: LocalNotification[] = [];
  let channelNames: Record<NotificationChannel, string> | null = null;

  function removeNotification(id: string) {
    updateState({
      displayedNotifications: state.displayedNotifications.filter(
        displayed => displayed.id !== id,
      ),
      scheduledNotifications: state.scheduledNotifications.filter(
        ({ notification }) => notification.id !== id,
      ),
    });
  }

  /** Without the permission, both platforms drop a notification silently. */
  function displayNotification(notification: LocalNotification) {
    const isReplacement = state.displayedNotifications.some(
      ({ id }) => id === notification.id,
    );
    removeNotification(notification.id);
    if (state.permissions.notifications === 'granted') {
      state.displayedNotifications.push(notification);
      history.push(notification);
      if (!isReplacement && notification.channel !== 'silent') {
        audibleHistory.push(notification);
      }
      notifyChange();
    }
  }

  /** Runs before every read, so that no timer is needed and clock offsets apply. */
  function displayDueNotifications() {
    state.scheduledNotifications
      .filter(({ wallTimeMs }) => wallTimeMs <= clock.getWallTimeMs())
      .forEach(({ notification }) => displayNotification(notification));
  }

  function listDisplayed() {
    displayDueNotifications();
    return [...state.displayedNotifications];
  }

  function listScheduled() {
    displayDueNotifications();
    return [...state.scheduledNotifications];
  }

  function deliverPresses() {
    if (presses.hasListeners()) {
      state.undeliveredPressUrls.splice(0).forEach(presses.emit);
    }
    notifyChange();
  }

  function recordPress(id: string) {
    const notification = listDisplayed().find(displayed => displayed.id === id);
    if (!notification) {
      throw new Error(`No displayed notification has id ${id}`);
    }
    state.undeliveredPressUrls.push(notification.url);
    removeNotification(id);
  }

  const adapter: NotificationsAdapter = {
    async configureChannels(names) {
      channelNames = { ...names };
    },
    show: async notification => displayNotification(notification),
    async schedule(notification, wallTimeMs) {
      const others = listScheduled().filter(
        scheduled => scheduled.notification.id !== notification.id,
      );
      updateState({
        scheduledNotifications: [...others, { notification, wallTimeMs }],
      });
    },
    listIds: async () => [
      ...listDisplayed().map(({ id }) => id),
      ...listScheduled().map(({ notification }) => notification.id),
    ],
    cancel: async id => removeNotification(id),
    subscribeToPress(onPress) {
      void Promise.resolve().then(deliverPresses);
      return presses.subscribe(onPress);
    },
  };

  const controls = {
    listDisplayed,
    listScheduled,
    /** Every notification displayed during this app process, replaced and cancelled ones included. */
    listHistory() {
      displayDueNotifications();
      return [...history];
    },
    /** The part of `listHistory` that made a sound, which a replacement never does. */
    listAudibleHistory() {
      displayDueNotifications();
      return [...audibleHistory];
    },
    getChannelNames: () => channelNames,
    press(id: string) {
      recordPress(id);
      deliverPresses();
    },
    /** Records a tap that only the next app process receives. */
    pressBeforeNextLaunch: recordPress,
    dismiss: removeNotification,
  };

  return { adapter, controls };
}
