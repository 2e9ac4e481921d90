import { MINUTE_MS } from '../../constants';
import type {
  AlertLedger,
  AlertLedgerRow,
  DesktopCache,
  NotificationChannel,
} from '../../types';
import { groupByKey } from '../arrays';
import {
  CHANNEL_RANK,
  classifyAlert,
  type ClassifiedAlert,
} from './alert-classification';
import {
  createLedgerRow,
  getMessageKey,
  listMessagesSinceCutoff,
  listUnannouncedMessages,
} from './alert-ledger';

// A monitor may report a router a few rounds of checks after the nodes behind it.
const CORRELATION_WINDOW_MS = 2 * MINUTE_MS;
// Android drops an app's notification updates beyond five a second.
const MAX_NOTIFICATIONS_PER_BATCH = 5;

/** The alerts that share one notification. */
export interface AlertGroup {
  /** The key of its first message, so that a retry produces the same notification id. */
  key: string;
  channel: NotificationChannel;
  announcedAlerts: ClassifiedAlert[];
  newAlerts: ClassifiedAlert[];
}

interface AnnouncementPlan {
  groupsToShow: AlertGroup[];
  /** Displayed groups that a summary in `groupsToShow` includes. */
  groupsToCancel: AlertGroup[];
}

/** Keeps the order within each channel, and takes linear time. */
function sortByChannel(alerts: readonly ClassifiedAlert[]): ClassifiedAlert[] {
  return Array.from(groupByKey(alerts, alert => CHANNEL_RANK[alert.channel]))
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .flatMap(([, channelAlerts]) => channelAlerts);
}

function createGroup({ message, channel }: ClassifiedAlert): AlertGroup {
  return {
    key: getMessageKey(message),
    channel,
    announcedAlerts: [],
    newAlerts: [],
  };
}

/** Finds the group of an alert's outage, or else of a nearby node that changed at about the same time. */
function createGroupIndex() {
  const groupByOutageRootId = new Map<string | null, AlertGroup>();
  const latestByTopologyKey = new Map<
    string,
    { group: AlertGroup; startMs: number }
  >();
  // Keeps failures and recoveries apart.
  const getTopologyKey = (alert: ClassifiedAlert) =>
    `${alert.channel === 'silent'}:${alert.topNodeId ?? ''}`;

  return {
    addAlert(alert: ClassifiedAlert, group: AlertGroup) {
      if (alert.outageRootId !== null) {
        groupByOutageRootId.set(alert.outageRootId, group);
      }
      const isResolvedSinceAnnouncement =
        alert.channel === 'silent' && group.channel !== 'silent';
      const topologyKey = getTopologyKey(alert);
      if (
        alert.topNodeId !== null &&
        !isResolvedSinceAnnouncement &&
        latestByTopologyKey.get(topologyKey)?.group !== group
      ) {
        latestByTopologyKey.set(topologyKey, {
          group,
          startMs: alert.sentAtMs,
        });
      }
    },
    findGroup(alert: ClassifiedAlert): AlertGroup | undefined {
      const latest = latestByTopologyKey.get(getTopologyKey(alert));
      const isCorrelated =
        latest &&
        Math.abs(alert.sentAtMs - latest.startMs) <= CORRELATION_WINDOW_MS;
      const group =
        groupByOutageRootId.get(alert.outageRootId) ??
        (isCorrelated ? latest.group : undefined);
      // An alert that is more severe than its group must sound.
      return group && CHANNEL_RANK[alert.channel] >= CHANNEL_RANK[group.channel]
        ? group
        : undefined;
    },
  };
}

/** Restores the groups in `ledger` and adds each new message to one. Empty if nothing is new. */
export function groupAlerts(
  ledger: AlertLedger,
  cache: DesktopCache,
): AlertGroup[] {
  const newMessages = listUnannouncedMessages(ledger, cache.messages.rows);
  if (ledger.historyEndMs !== null || newMessages.length === 0) {
    return [];
  }

  const rowByKey = new Map(ledger.rows.map(row => [row.messageKey, row]));
  const alertGroupByKey = new Map<string, AlertGroup>();
  const index = createGroupIndex();
  for (const message of listMessagesSinceCutoff(ledger, cache.messages.rows)) {
    const storedGroup = rowByKey.get(getMessageKey(message))?.group;
    if (storedGroup) {
      const alert = classifyAlert(message, cache);
      const group = alertGroupByKey.get(storedGroup.key) ?? {
        ...createGroup(alert),
        key: storedGroup.key,
        channel: storedGroup.channel,
      };
      group.announcedAlerts.push(alert);
      alertGroupByKey.set(group.key, group);
      // The stored root, because a router that fails days after a node behind it is a new outage.
      const outageRootId = alert.outageRootId && storedGroup.outageRootId;
      index.addAlert({ ...alert, outageRootId }, group);
    }
  }
  const newAlerts = sortByChannel(
    newMessages.map(message => classifyAlert(message, cache)),
  );
  for (const alert of newAlerts) {
    const group = index.findGroup(alert) ?? createGroup(alert);
    group.newAlerts.push(alert);
    alertGroupByKey.set(group.key, group);
    index.addAlert(alert, group);
  }
  return Array.from(alertGroupByKey.values());
}

/** The rows that record `group` as announced. */
export function listGroupLedgerRows({
  key,
  channel,
  announcedAlerts,
  newAlerts,
}: AlertGroup): AlertLedgerRow[] {
  return [...announcedAlerts, ...newAlerts].map(({ message, outageRootId }) =>
    createLedgerRow(message, { key, channel, outageRootId }),
  );
}

/** Whether the group began with an alert that is not yet announced, and so may sound. */
export function isNewAlertGroup(group: AlertGroup): boolean {
  return group.newAlerts.some(
    ({ message }) => getMessageKey(message) === group.key,
  );
}

/** The summary takes the place of the most urgent new group, so it sounds as that would have. */
function mergeGroups(groups: readonly AlertGroup[]): AlertGroup {
  const { key, channel } = groups.find(isNewAlertGroup) ?? groups[0]!;
  return {
    key,
    channel,
    announcedAlerts: groups.flatMap(group => group.announcedAlerts),
    newAlerts: groups.flatMap(group => group.newAlerts),
  };
}

/** Shows each changed group, or one summary if they are too many or would exceed `freeSlotCount`. */
export function planAnnouncements(
  groups: readonly AlertGroup[],
  isDisplayed: (group: AlertGroup) => boolean,
  freeSlotCount: number,
): AnnouncementPlan {
  const changedGroups = groups.filter(group => group.newAlerts.length > 0);
  const isFlood = changedGroups.length > MAX_NOTIFICATIONS_PER_BATCH;
  const requiredSlotCount = isFlood
    ? 1
    : changedGroups.filter(group => !isDisplayed(group)).length;
  const isOverLimit = requiredSlotCount > Math.max(0, freeSlotCount);
  if (!isFlood && !isOverLimit) {
    return { groupsToShow: changedGroups, groupsToCancel: [] };
  }
  const mergedGroups = groups.filter(
    group => group.newAlerts.length > 0 || (isOverLimit && isDisplayed(group)),
  );
  const summary = mergeGroups(mergedGroups);
  return {
    groupsToShow: [summary],
    groupsToCancel: mergedGroups.filter(
      group => isDisplayed(group) && group.key !== summary.key,
    ),
  };
}
