import type { TFunction } from 'i18next';
import type { LocalNotification, PairedHost } from '../../types';
import { formatAppLink, type AppLink } from '../app-links';
import { truncateText } from '../text-truncation';
import { CHANNEL_RANK, type ClassifiedAlert } from './alert-classification';
import type { AlertGroup } from './alert-grouping';

// What an expanded notification has room for. The Message Log has the full text.
const MAX_TITLE_LENGTH = 120;
const MAX_LINE_LENGTH = 400;
const MAX_QUOTED_ALERTS = 3;

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;
type NotificationContent = NotificationText & Pick<LocalNotification, 'url'>;
type RankedAlerts = readonly [ClassifiedAlert, ...ClassifiedAlert[]];

interface ContentOptions {
  t: TFunction;
  host: PairedHost;
  hasSeveralHosts: boolean;
  isRedacted: boolean;
}

function isAboutOutageRoot({
  incident,
  outageRootId,
}: ClassifiedAlert): boolean {
  return outageRootId !== null && incident?.nodeId === outageRootId;
}

/** Most urgent first, then the root of an outage, then the newest. A group is never empty. */
function rankAlerts({ announcedAlerts, newAlerts }: AlertGroup): RankedAlerts {
  const [lead, ...others] = [...announcedAlerts, ...newAlerts]
    .reverse()
    .sort(
      (left, right) =>
        CHANNEL_RANK[left.channel] - CHANNEL_RANK[right.channel] ||
        Number(isAboutOutageRoot(right)) - Number(isAboutOutageRoot(left)) ||
        right.sentAtMs - left.sentAtMs,
    );
  return [lead!, ...others];
}

/** The incident whose screen covers all of `alerts`, if there is one. */
function findSharedIncident([lead, ...others]: RankedAlerts) {
  const isOneOutage = others.every(
    ({ outageRootId }) =>
      outageRootId !== null && outageRootId === lead.outageRootId,
  );
  return isOneOutage ? lead.incident : undefined;
}

function getLink(alerts: RankedAlerts, hostId: string): AppLink {
  const sharedIncident = findSharedIncident(alerts);
  if (sharedIncident) {
    return { action: 'incident', hostId, id: sharedIncident.id };
  }
  const hasUnresolvedIncident = alerts.some(
    ({ incident }) => incident && incident.state !== 'resolved',
  );
  return { action: hasUnresolvedIncident ? 'incidents' : 'messages', hostId };
}

/** Names nothing, so it is also the title under App Lock. */
function formatGenericTitle(alerts: RankedAlerts, t: TFunction): string {
  const [{ channel, message }] = alerts;
  const count = alerts.length;
  if (count > 1) {
    return t(
      channel === 'silent' ? 'alerts.title.updates' : 'alerts.title.alerts',
      { count },
    );
  }
  return t(
    `alerts.title.${message.kind === 'allClear' ? 'allClear' : channel}`,
  );
}

function formatNamedText(
  alerts: RankedAlerts,
  { t, host, hasSeveralHosts }: ContentOptions,
): NotificationText {
  const incident = findSharedIncident(alerts);
  const subject =
    incident && incident.state !== 'resolved'
      ? incident.title
      : formatGenericTitle(alerts, t);
  const lines = alerts
    .slice(0, incident ? 1 : MAX_QUOTED_ALERTS)
    .map(({ message }) => truncateText(message.text, MAX_LINE_LENGTH));
  const count = alerts.length - lines.length;
  if (count > 0) {
    lines.push(
      t(incident ? 'alerts.moreInOutage' : 'alerts.moreInLog', { count }),
    );
  }
  return {
    title: truncateText(
      hasSeveralHosts ? `${subject} · ${host.name}` : subject,
      MAX_TITLE_LENGTH,
    ),
    body: lines.join('\n'),
  };
}

export function formatAlertContent(
  group: AlertGroup,
  options: ContentOptions,
): NotificationContent {
  const { t, host, isRedacted } = options;
  const alerts = rankAlerts(group);
  const text = isRedacted
    ? { title: formatGenericTitle(alerts, t), body: t('alerts.redactedBody') }
    : formatNamedText(alerts, options);
  return { ...text, url: formatAppLink(getLink(alerts, host.id)) };
}

/** `time` is the formatted time of the last contact. */
export function formatReminderContent(
  time: string,
  { t, host, isRedacted }: Omit<ContentOptions, 'hasSeveralHosts'>,
): NotificationContent {
  const name = isRedacted
    ? t('alerts.reminder.redactedName')
    : truncateText(host.name, MAX_TITLE_LENGTH);
  return {
    title: t('alerts.reminder.title', { name, time }),
    body: t('alerts.reminder.body'),
    url: formatAppLink({ action: 'fleet', hostId: host.id }),
  };
}
