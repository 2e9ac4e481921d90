import { HOUR_MS } from '../../constants';
import { createFormatter } from '../../i18n';
import type { PairedHost } from '../../types';
import {
  formatAppLink,
  formatNotificationId,
  formatReminderContent,
  isHostNotificationId,
  isObsoleteNotificationId,
} from '../../utils';
import { selectCache, selectHosts } from '../selectors/desktop-selectors';
import type { StoreState, Thunk } from '../store/store-types';
import { announceNewAlerts, showNotification } from './alert-thunks';

// A day, plus slack for a phone that reaches the desktop only once a day.
const CONTACT_REMINDER_DELAY_MS = 26 * HOUR_MS;
const TEST_ALERT_ID = 'test-alert';

function selectActiveHosts(state: StoreState): PairedHost[] {
  return selectHosts(state).filter(host => !host.pairingLoss);
}

function configureChannels(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { phone, i18n: { t } }) =>
    phone.notifications.configureChannels({
      critical: t('alerts.channel.critical.name'),
      warning: t('alerts.channel.warning.name'),
      info: t('alerts.channel.info.name'),
      silent: t('alerts.channel.silent.name'),
    });
}

function cancelObsoleteNotifications(): Thunk<Promise<void>> {
  return async (_dispatch, getState, { phone: { notifications } }) => {
    const ids = await notifications.listIds();
    const hosts = selectActiveHosts(getState());
    const obsoleteIds = ids.filter(id =>
      isObsoleteNotificationId(id, hosts, getState().settings.appLock),
    );
    await Promise.all(obsoleteIds.map(id => notifications.cancel(id)));
  };
}

/** Schedules the new reminder before it cancels the old one, so that one always exists. */
function postponeContactReminder(host: PairedHost): Thunk<Promise<void>> {
  return async (
    _dispatch,
    getState,
    { phone: { notifications, clock, device }, i18n },
  ) => {
    // A desktop with a lapsed licence is seen but sends no alerts, so only a sync counts.
    const contactTimeMs =
      selectCache(getState(), host.id).syncedAtMs ??
      Date.parse(host.lastSeenAt ?? host.pairedAt);
    const dueAtMs = contactTimeMs + CONTACT_REMINDER_DELAY_MS;
    if (dueAtMs <= clock.getWallTimeMs()) {
      return;
    }
    const existingIds = (await notifications.listIds()).filter(id =>
      isHostNotificationId(id, 'reminder', host),
    );
    const isRedacted = getState().settings.appLock;
    const currentId = formatNotificationId(
      'reminder',
      host,
      isRedacted,
      `${contactTimeMs}:${i18n.language}`,
    );
    if (!existingIds.includes(currentId)) {
      const time = createFormatter(
        i18n,
        device.uses24HourClock(),
      ).formatDateTime(contactTimeMs);
      const content = formatReminderContent(time, {
        t: i18n.t,
        host,
        isRedacted,
      });
      await notifications.schedule(
        { id: currentId, channel: 'warning', ...content },
        dueAtMs,
      );
    }
    await Promise.all(
      existingIds
        .filter(id => id !== currentId)
        .map(id => notifications.cancel(id)),
    );
  };
}

/** Brings the phone's notifications in line with the state. Never rejects; the next call retries a failed step. */
export function syncNotifications(): Thunk<Promise<void>> {
  return (dispatch, getState, { eventLog, runSerially }) =>
    runSerially('notifications', async () => {
      const runStep = (step: Thunk<Promise<void>>) =>
        dispatch(step).catch(error =>
          eventLog.recordError('notificationFailed', error),
        );

      await runStep(configureChannels());
      await runStep(cancelObsoleteNotifications());
      for (const host of selectActiveHosts(getState())) {
        await runStep(announceNewAlerts(host));
        await runStep(postponeContactReminder(host));
      }
    });
}

/** Resolves whether the phone accepted the notification. */
export function sendTestAlert(): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { phone, i18n, eventLog }) => {
    try {
      await dispatch(configureChannels());
      // Replacing the previous test alert would make no sound.
      await phone.notifications.cancel(TEST_ALERT_ID);
      await dispatch(
        showNotification({
          id: TEST_ALERT_ID,
          channel: 'critical',
          title: i18n.t('alerts.test.title'),
          body: i18n.t('alerts.test.body'),
          url: formatAppLink({ action: 'incidents', hostId: null }),
        }),
      );
      return true;
    } catch (error) {
      eventLog.recordError('notificationFailed', error);
      return false;
    }
  };
}
