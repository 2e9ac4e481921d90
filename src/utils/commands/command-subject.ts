import type { Command, DesktopCache } from '../../types';
import { getPowerTargetPlaceId } from '../operations/power-targets';
import { findRow } from '../row-index';

/** What the user is told that `command` acts on. */
export function getCommandSubjectName(
  command: Command,
  cache: DesktopCache,
): string {
  const getNodeName = (id: string) => findRow(cache.nodes.rows, id)?.name ?? id;
  const getIncidentTitle = (id: string) =>
    findRow(cache.incidents.rows, id)?.title ?? id;
  switch (command.kind) {
    case 'acknowledge':
      return getIncidentTitle(command.incidentIds[0] ?? '');
    case 'addNote':
      return getIncidentTitle(command.incidentId);
    case 'mute':
      return (
        findRow(cache.places.rows, command.placeId)?.name ??
        getNodeName(command.nodeIds[0] ?? '')
      );
    case 'checkNode':
    case 'reboot':
    case 'powerCycle':
      return getNodeName(command.nodeId);
    case 'switchPower':
      return (
        findRow(cache.power.rows, command.targetId)?.name ?? command.targetId
      );
    case 'decideApproval':
      return (
        findRow(cache.attention.rows, command.itemId)?.label ?? command.itemId
      );
    case 'askAssistant':
    case 'decideAssistantStep':
      return '';
  }
}

function listPlaceIds(command: Command, cache: DesktopCache) {
  const getNodePlaceId = (nodeId: string | null = null) =>
    findRow(cache.nodes.rows, nodeId)?.placeId ?? null;
  switch (command.kind) {
    case 'acknowledge':
      return command.incidentIds.map(id =>
        getNodePlaceId(findRow(cache.incidents.rows, id)?.nodeId),
      );
    case 'mute':
      // A muted place is already the command's subject.
      return command.placeId === null
        ? command.nodeIds.map(getNodePlaceId)
        : [];
    case 'reboot':
    case 'powerCycle':
      return [getNodePlaceId(command.nodeId)];
    case 'switchPower': {
      const target = findRow(cache.power.rows, command.targetId);
      return target ? [getPowerTargetPlaceId(target, cache.nodes.rows)] : [];
    }
    case 'decideApproval':
      return [
        getNodePlaceId(findRow(cache.attention.rows, command.itemId)?.nodeId),
      ];
    default:
      return [];
  }
}

/** The place where `command` takes effect, unless it has none or several. */
export function getCommandPlaceName(
  command: Command,
  cache: DesktopCache,
): string | undefined {
  const [placeId = null, ...otherPlaceIds] = listPlaceIds(command, cache);
  return otherPlaceIds.every(otherId => otherId === placeId)
    ? findRow(cache.places.rows, placeId)?.name
    : undefined;
}
