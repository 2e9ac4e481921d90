import type { LocalNotification } from '../../../src/types';
import { MINUTE_MS } from '../../desktop/time';
import type { World } from '../world/create-world';
import {
  getMessageKey,
  type SimulatedDesktop,
} from '../world/simulated-desktop';
import type { StorageAccess } from '../world/simulated-device';

const LEDGER_STORAGE_KEY = 'alerts';
// A summary stands for at least this many new alerts, and also counts those it takes the place of.
const MIN_SUMMARY_ALERT_COUNT = 6;
// Without its ledger, the app treats messages as history up to its last contact plus the skew
// limit, by a clock that may itself be a minute fast.
const HISTORY_MARGIN_MS = 2 * MINUTE_MS;

/** One notification, through all of its updates. */
interface Announcement {
  desktop: SimulatedDesktop;
  /** The key of the message that began it, which ends the notification's id. */
  messageKey: string;
  /** The highest number of alerts that its text has stated. */
  statedCount: number;
  /** A lower bound of the alerts that it has presented as new. */
  alertCount: number;
  /** How many of its alerts the phone has had the opportunity to store as announced. */
  storableCount: number;
  hasSounded: boolean;
}

/** Reads the count as a user does, so it also works on a redacted notification. */
function parseAlertCount({ title, body }: LocalNotification): number {
  const totalCount = /^(\d+) (alerts|updates)/.exec(title)?.[1];
  const furtherCount = /(\d+) more alerts? in this outage/.exec(body)?.[1];
  return totalCount ? Number(totalCount) : 1 + Number(furtherCount ?? 0);
}

/** Compares what the desktops sent with what the phone displayed. It never reads the app's ledger. */
export function startAlertOracle({ context, desktops, device }: World) {
  const announcements: Announcement[] = [];
  /** Shown since the last instant at which the ledger could be written. */
  const shownAtMsByAnnouncement = new Map<Announcement, number>();
  let isLedgerWriteFailing = false;
  let ledgerLostAtMs = -Infinity;

  function markStorableAnnouncements() {
    for (const [announcement, shownAtMs] of shownAtMsByAnnouncement) {
      if (shownAtMs < Date.now() && !isLedgerWriteFailing) {
        announcement.storableCount = announcement.alertCount;
        shownAtMsByAnnouncement.delete(announcement);
      }
    }
  }

  function allowRepeat(announcement: Announcement) {
    announcement.alertCount = announcement.storableCount;
    announcement.hasSounded &&= announcement.storableCount > 0;
  }

  /**
   * Exemption: showing and storing cannot be atomic. A notification may be repeated if the app was
   * killed in the instant of showing it, or while it could not write its ledger.
   */
  function handleKill() {
    markStorableAnnouncements();
    for (const announcement of shownAtMsByAnnouncement.keys()) {
      context.incrementCount('alerts: exempt, killed before it was stored');
      allowRepeat(announcement);
    }
    shownAtMsByAnnouncement.clear();
    isLedgerWriteFailing = false;
  }

  /** Exemption: an unreadable ledger is dropped, so earlier alerts may be missed or repeated. */
  function handleLedgerLoss() {
    context.incrementCount('alerts: exempt, ledger unreadable');
    ledgerLostAtMs = Date.now();
    for (const announcement of announcements) {
      announcement.storableCount = 0;
      allowRepeat(announcement);
    }
  }

  function handleStorageAccess({ operation, key, hasFailed }: StorageAccess) {
    if (!key.startsWith(LEDGER_STORAGE_KEY)) {
      return;
    }
    markStorableAnnouncements();
    if (operation === 'storage read') {
      if (hasFailed) {
        handleLedgerLoss();
      }
    } else if (hasFailed || key === LEDGER_STORAGE_KEY) {
      isLedgerWriteFailing = hasFailed;
    }
  }

  function recordNotification(notification: LocalNotification) {
    const [, keyId, , messageKey = ''] = notification.id.split('/');
    const desktop = desktops.find(({ ownsKey }) => ownsKey(keyId))!;
    const isAudible =
      notification.channel !== 'silent' &&
      !device.state.displayedNotifications.some(
        ({ id }) => id === notification.id,
      );
    context.writeTrace(
      `  notification ${desktop.id}/${messageKey} audible=${isAudible}: ${notification.title} ${JSON.stringify(notification.body)}`,
    );
    markStorableAnnouncements();
    let announcement = announcements.find(
      known => known.desktop === desktop && known.messageKey === messageKey,
    );
    if (!announcement) {
      const counts = { statedCount: 0, alertCount: 0, storableCount: 0 };
      announcement = { desktop, messageKey, ...counts, hasSounded: false };
      announcements.push(announcement);
    }
    if (isAudible && announcement.hasSounded) {
      context.reportViolation('alerts', `Alert ${messageKey} sounded twice`);
    }
    announcement.hasSounded ||= isAudible;
    // An update brings at least one alert, even when a restore has removed earlier ones from its text.
    const addedCount = Math.max(
      1,
      parseAlertCount(notification) - announcement.statedCount,
    );
    announcement.statedCount += addedCount;
    announcement.alertCount += Math.min(addedCount, MIN_SUMMARY_ALERT_COUNT);
    shownAtMsByAnnouncement.set(announcement, Date.now());
    context.incrementCount('alerts: notification shown');
    checkRepeats(desktop);
  }

  function checkRepeats(desktop: SimulatedDesktop) {
    const announcedCount = announcements
      .filter(announcement => announcement.desktop === desktop)
      .reduce((total, { alertCount }) => total + alertCount, 0);
    if (announcedCount > desktop.sentMessageKeys.size) {
      context.reportViolation(
        'alerts',
        `${desktop.id} sent ${desktop.sentMessageKeys.size} alerts, but the phone announced ${announcedCount}`,
      );
    }
  }

  /** Exemption: a message that the desktop has pruned or rolled back may never have been readable. */
  function describeLoss(desktop: SimulatedDesktop) {
    const ownAnnouncements = announcements.filter(
      announcement => announcement.desktop === desktop,
    );
    // A message that began no notification must have joined another's.
    const joinedCount = ownAnnouncements.reduce(
      (total, { statedCount }) => total + statedCount - 1,
      0,
    );
    const remainingKeys = desktop
      .listNewMessages()
      .filter(
        ({ sentAt }) => Date.parse(sentAt) > ledgerLostAtMs + HISTORY_MARGIN_MS,
      )
      .map(getMessageKey)
      .filter(key => !ownAnnouncements.some(own => own.messageKey === key));
    return remainingKeys.length > joinedCount
      ? `Only ${joinedCount} of these alerts of ${desktop.id} were announced: ${remainingKeys.join(', ')}`
      : null;
  }

  device.kills.subscribe(handleKill);
  device.storageAccesses.subscribe(handleStorageAccess);
  device.notifications.subscribe(recordNotification);
  return { findLoss: () => desktops.map(describeLoss).find(Boolean) ?? null };
}
