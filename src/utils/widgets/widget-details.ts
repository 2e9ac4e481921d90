import type {
  FleetNode,
  UnavailableWidgetDesktop,
  WidgetDesktop,
} from '../../types';
import { getNodeStatus, getStatusHealth, HEALTH_RANK } from '../node-status';
import { wereChecksExpired } from './widget-cards';
import { formatWidgetName, type WidgetText } from './widget-text';

/** The largest widget draws three lines. */
export const MAX_WIDGET_DETAILS = 3;

export function describeUnavailableReason(
  { unavailableReason }: UnavailableWidgetDesktop,
  { t }: WidgetText,
): string {
  return unavailableReason === 'neverRead'
    ? t('widgets.headline.neverRead')
    : t(`failure.${unavailableReason}.title`);
}

/** One line if the desktop's data is missing or out of date, otherwise none. */
export function listDesktopProblems(
  desktop: WidgetDesktop,
  { t, formatDateTime }: WidgetText,
): string[] {
  const name = formatWidgetName(desktop.name);
  if (desktop.unavailableReason) {
    return [t(`widgets.problem.${desktop.unavailableReason}`, { name })];
  }
  if (desktop.hasRefreshFailed) {
    return [t('widgets.problem.noContact', { name })];
  }
  if (desktop.checkedAt && wereChecksExpired(desktop)) {
    const time = formatDateTime(
      Date.parse(desktop.checkedAt),
      desktop.syncedAtMs,
    );
    return [t('widgets.problem.lastCheck', { time })];
  }
  return [];
}

/** The nodes that are not OK: worst first, and a router before the nodes behind it. */
export function listNodeProblems(
  nodes: readonly FleetNode[],
  maxLineCount: number,
  text: WidgetText,
): string[] {
  const problemNodes = nodes.filter(
    node => getNodeStatus(node, false) !== 'ok',
  );
  const problemIds = new Set<string | null>(problemNodes.map(node => node.id));
  const getRank = (node: FleetNode) =>
    HEALTH_RANK[getStatusHealth(getNodeStatus(node, false))];
  problemNodes.sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      Number(problemIds.has(left.parentId)) -
        Number(problemIds.has(right.parentId)),
  );
  const describeNode = (node: FleetNode) =>
    `${formatWidgetName(node.name)} · ${text.formatStatus(getNodeStatus(node, false))}`;

  if (problemNodes.length <= maxLineCount) {
    return problemNodes.map(describeNode);
  }
  const lines = problemNodes.slice(0, maxLineCount - 1).map(describeNode);
  return [
    ...lines,
    text.formatCount('more', problemNodes.length - lines.length),
  ];
}
