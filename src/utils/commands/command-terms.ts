import type { Command, DesktopCache } from '../../types';
import { findRow } from '../row-index';
import { getPowerPreview } from './power-preview';

function listTerms(command: Command, cache: DesktopCache): unknown[] {
  switch (command.kind) {
    case 'decideApproval': {
      const item = findRow(cache.attention.rows, command.itemId);
      return [item?.label, item?.detail, item?.nodeId];
    }
    case 'decideAssistantStep':
      return [findRow(cache.aiMessages.rows, command.messageId)?.markdown];
    case 'reboot':
    case 'powerCycle':
    case 'switchPower': {
      const preview = getPowerPreview(command, cache);
      return [
        preview?.nodeIds.sort(),
        preview?.nodesBehind.map(node => node.id).sort(),
        preview?.controlLoss,
      ];
    }
    default:
      return [];
  }
}

/**
 * Serializes what the user agrees to by confirming `command`. The request carries only an id,
 * so a command is refused once its terms differ from those at the opening of its dialog.
 */
export function getCommandTerms(command: Command, cache: DesktopCache): string {
  return JSON.stringify(listTerms(command, cache));
}
