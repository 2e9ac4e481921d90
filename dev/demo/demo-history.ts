import {
  buildIncident,
  buildMessage,
  formatAllClear,
  formatDownAlert,
  formatRecoveryAlert,
  HOUR_MS,
  MINUTE_MS,
  toIsoTime,
  type WireMessage,
  type WireTimelineEntry,
} from '../../test/desktop';
import {
  getFirmNodes,
  type Firm,
  type FirmNode,
  type PastOutage,
} from './firms/firm';

const HISTORY_DAY_COUNT = 8;
const ALL_CLEAR_HOUR = 8;
/** How long the problems that the demo starts with have existed. */
export const CONDITION_AGE_MS = 3 * HOUR_MS;

function getLocalTime(
  now: number,
  daysAgo: number,
  hour: number,
  minute = 0,
): number {
  const date = new Date(now);
  date.setDate(date.getDate() - daysAgo);
  return date.setHours(hour, minute, 0, 0);
}

export function getNextAllClearTime(now: number): number {
  const todayAt = getLocalTime(now, 0, ALL_CLEAR_HOUR);
  return todayAt > now ? todayAt : getLocalTime(now, -1, ALL_CLEAR_HOUR);
}

function buildAllClears(nodeCount: number, now: number): WireMessage[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) =>
    getLocalTime(now, daysAgo, ALL_CLEAR_HOUR),
  )
    .filter(sentAt => sentAt < now - CONDITION_AGE_MS)
    .map(sentAt =>
      buildMessage({
        id: `all-clear-${sentAt}`,
        kind: 'allClear',
        text: formatAllClear(nodeCount),
        sentAt: toIsoTime(sentAt),
      }),
    );
}

function buildOutageRecords(
  { daysAgo, startTime, durationMinutes, response }: PastOutage,
  node: FirmNode,
  now: number,
) {
  const startedAt = getLocalTime(now, daysAgo, ...startTime);
  const getTimeAfter = (minutes: number) =>
    toIsoTime(startedAt + minutes * MINUTE_MS);
  const id = `incident-${node.name}-${startedAt}`;
  const title = `${node.name} unreachable`;
  const description = `${node.name} at ${node.site.name}`;
  const recoveryText = formatRecoveryAlert(description);
  const openedAt = getTimeAfter(0);
  const ackAt = getTimeAfter(3);
  const resolvedAt = getTimeAfter(durationMinutes);

  const timeline: WireTimelineEntry[] = [
    { at: openedAt, kind: 'opened', text: title, by: null },
    {
      at: getTimeAfter(1),
      kind: 'escalated',
      text: 'Called the on-call phone',
      by: null,
    },
  ];
  if (response) {
    timeline.push(
      {
        at: ackAt,
        kind: 'acknowledged',
        text: 'Calls stopped',
        by: response.by,
      },
      {
        at: getTimeAfter(durationMinutes - 1),
        kind: 'note',
        text: response.note,
        by: response.by,
      },
    );
  }
  timeline.push({
    at: resolvedAt,
    kind: 'resolved',
    text: recoveryText,
    by: null,
  });

  return {
    incident: buildIncident({
      id,
      nodeId: node.name,
      title,
      state: 'resolved',
      openedAt,
      resolvedAt,
      ...(response && { ackAt, ackBy: response.by }),
    }),
    timeline,
    messages: [
      buildMessage({
        id: `${id}-down`,
        incidentId: id,
        text: formatDownAlert(description, node.lanAddress),
        sentAt: openedAt,
      }),
      buildMessage({
        id: `${id}-up`,
        incidentId: id,
        text: recoveryText,
        sentAt: resolvedAt,
      }),
    ],
  };
}

/** A week of resolved incidents and their messages, in no particular order. */
export function buildHistory(firm: Firm, now: number) {
  const nodes = getFirmNodes(firm);
  const outages = nodes.flatMap(node =>
    firm.pastOutages
      .filter(outage => outage.nodeId === node.name)
      .map(outage => buildOutageRecords(outage, node, now)),
  );
  return {
    incidents: outages.map(outage => outage.incident),
    messages: [
      ...outages.flatMap(outage => outage.messages),
      ...buildAllClears(nodes.length, now),
    ],
    timelinesByIncidentId: Object.fromEntries(
      outages.map(outage => [outage.incident.id, outage.timeline]),
    ),
  };
}
