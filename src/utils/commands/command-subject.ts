import type { Command, DesktopCache } from '../../types';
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
