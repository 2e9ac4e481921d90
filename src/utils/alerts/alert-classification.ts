import { MINUTE_MS } from '../../constants';
import type {
  AlertMessage,
  DesktopCache,
  Incident,
  NotificationChannel,
} from '../../types';
import { findOutageRoot } from '../outage-grouping';
import { findRow } from '../row-index';
import { listAncestors } from '../topology';

/** A message, with what the cache says about it now. */
export interface ClassifiedAlert {
  message: AlertMessage;
  sentAtMs: number;
  incident: Incident | undefined;
  channel: NotificationChannel;
  /** The root node of the ongoing outage that the alert belongs to. */
  outageRootId: string | null;
  /** For an outage or a recovery, the top of the node's chain of parents. */
  topNodeId: string | null;
}

/** Sort keys, most urgent first. */
export const CHANNEL_RANK: Record<NotificationChannel, number> = {
  critical: 0,
  warning: 1,
  info: 2,
  silent: 3,
};

function getChannel(
  message: AlertMessage,
  incident: Incident | undefined,
): NotificationChannel {
  if (message.kind === 'allClear' || incident?.state === 'resolved') {
    return 'silent';
  }
  return incident?.severity ?? 'warning';
}

/** An incident opened well after `message` only shares its id, which a restored desktop has reused. */
function findIncident(
  message: AlertMessage,
  cache: DesktopCache,
): Incident | undefined {
  const incident = findRow(cache.incidents.rows, message.incidentId);
  const openedAtMs = Date.parse(incident?.openedAt ?? message.sentAt);
  return openedAtMs - Date.parse(message.sentAt) > MINUTE_MS
    ? undefined
    : incident;
}

export function classifyAlert(
  message: AlertMessage,
  cache: DesktopCache,
): ClassifiedAlert {
  const nodes = cache.nodes.rows;
  const incident = findIncident(message, cache);
  const node = incident && findRow(nodes, incident.nodeId);
  const isResolved = incident?.state === 'resolved';
  const root = node && !isResolved ? findOutageRoot(nodes, node) : null;
  const outageRootId = root?.id ?? null;
  return {
    message,
    sentAtMs: Date.parse(message.sentAt),
    incident,
    channel: getChannel(message, incident),
    outageRootId,
    topNodeId:
      node && (isResolved || outageRootId)
        ? (listAncestors(nodes, node).at(-1) ?? node).id
        : null,
  };
}
