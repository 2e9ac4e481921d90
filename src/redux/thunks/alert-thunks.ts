import type { AlertLedger, LocalNotification, PairedHost } from '../../types';
import {
  createAlertLedger,
  formatAlertContent,
  formatNotificationId,
  groupAlerts,
  isHostNotificationId,
  isNewAlertGroup,
  listGroupLedgerRows,
  planAnnouncements,
  putLedgerRows,
  updateLedgerHistory,
  type AlertGroup,
} from '../../utils';
import { alertLedgerChanged } from '../reducers/alerts-slice';
import {
  selectAlertLedger,
  selectIsReadingAlerts,
} from '../selectors/alert-selectors';
import {
  selectCache,
  selectHosts,
  selectIsPairingActive,
} from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';

// Android silently drops an app's notifications past 50, and on some phones past 24.
const MAX_NOTIFICATION_COUNT = 20;

export function showNotification(
  notification: LocalNotification,
): Thunk<Promise<void>> {
  return (_dispatch, _getState, { phone, pushChannel }) =>
    pushChannel
      ? pushChannel.showLocal(notification)
      : phone.notifications.show(notification);
}

/** Returns the updated ledger, or null if the pairing has ended. */
function updateLedger(
  host: PairedHost,
  update: (ledger: AlertLedger) => AlertLedger,
): Thunk<AlertLedger | null> {
  return (dispatch, getState) => {
    const storedLedger = selectAlertLedger(getState(), host.id);
    if (!storedLedger || !selectIsPairingActive(getState(), host)) {
      return null;
    }
    const ledger = update(storedLedger);
    if (ledger !== storedLedger) {
      dispatch(alertLedgerChanged({ hostId: host.id, ledger }));
    }
    return ledger;
  };
}

function recordLedgerHistory(host: PairedHost): Thunk<AlertLedger | null> {
  return (dispatch, getState, { phone }) => {
    const { messages } = selectCache(getState(), host.id);
    return dispatch(
      updateLedger(host, ledger =>
        updateLedgerHistory(ledger, messages, phone.clock.getWallTimeMs()),
      ),
    );
  };
}

/** After pairing, or if the stored ledgers were unreadable: news begins at the last contact. */
export function initializeAlertLedgers(): Thunk {
  return (dispatch, getState) => {
    for (const host of selectHosts(getState())) {
      if (!host.pairingLoss && !selectAlertLedger(getState(), host.id)) {
        const ledger = createAlertLedger(
          Date.parse(host.lastSeenAt ?? host.pairedAt),
        );
        dispatch(alertLedgerChanged({ hostId: host.id, ledger }));
      }
      if (selectAlertLedger(getState(), host.id)?.historyEndMs) {
        dispatch(recordLedgerHistory(host));
      }
    }
  };
}

/** Shows first and records second, so a failure or a kill leads to a retry and never to a loss. */
function announceGroup(
  host: PairedHost,
  group: AlertGroup,
  displayedIds: readonly string[],
): Thunk<Promise<void>> {
  return async (dispatch, getState, { i18n, persistence }) => {
    if (!selectIsPairingActive(getState(), host)) {
      return;
    }
    const { key, channel } = group;
    const alertCount = group.announcedAlerts.length + group.newAlerts.length;
    const isRedacted = getState().settings.appLock;
    const hasSeveralHosts = selectHosts(getState()).length > 1;
    const id = formatNotificationId('alert', host, isRedacted, key);
    const isDisplayed = displayedIds.includes(id);
    const wasShownButNotRecorded =
      isDisplayed && isNewAlertGroup(group) && alertCount === 1;
    if (!wasShownButNotRecorded) {
      await dispatch(
        showNotification({
          id,
          // Replacing a displayed notification makes no sound, but showing a dismissed one again would.
          channel: isDisplayed || isNewAlertGroup(group) ? channel : 'silent',
          ...formatAlertContent(group, {
            t: i18n.t,
            host,
            hasSeveralHosts,
            isRedacted,
          }),
        }),
      );
    }
    const rows = listGroupLedgerRows(group);
    dispatch(updateLedger(host, ledger => putLedgerRows(ledger, rows)));
    await persistence.flush();
  };
}

/** Announces the desktop's messages that its ledger lacks. Calls must not overlap. */
export function announceNewAlerts(host: PairedHost): Thunk<Promise<void>> {
  return async (dispatch, getState, { phone: { notifications } }) => {
    const displayedIds = await notifications.listIds();
    if (selectIsReadingAlerts(getState(), host.id)) {
      return;
    }
    const ledger = dispatch(recordLedgerHistory(host));
    const groups = ledger
      ? groupAlerts(ledger, selectCache(getState(), host.id))
      : [];
    if (groups.length === 0) {
      return;
    }

    const getId = ({ key }: AlertGroup) =>
      formatNotificationId('alert', host, getState().settings.appLock, key);
    const freeSlotCount = MAX_NOTIFICATION_COUNT - displayedIds.length;
    const plan = planAnnouncements(
      groups,
      group => displayedIds.includes(getId(group)),
      freeSlotCount,
    );
    const announcements = plan.groupsToShow.map(group =>
      dispatch(announceGroup(host, group, displayedIds)),
    );
    // One failure blocks no other announcement, and all of them end before a retry can begin.
    await Promise.allSettled(announcements);
    await Promise.all(announcements);

    // No summary can include a notification whose messages have left the ledger or the cache.
    const knownIds = new Set(groups.map(getId));
    const orphanedIds = displayedIds.filter(
      id => isHostNotificationId(id, 'alert', host) && !knownIds.has(id),
    );
    const idsToCancel = [
      ...plan.groupsToCancel.map(getId),
      ...(freeSlotCount > 0 ? [] : orphanedIds),
    ];
    await Promise.all(idsToCancel.map(id => notifications.cancel(id)));
  };
}
