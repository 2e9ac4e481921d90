import type {
  Command,
  DesktopCache,
  DesktopPermission,
  Failure,
  PowerAction,
  PowerTarget,
  TableName,
} from '../../types';
import { normalizeTypedText } from '../host-input';
import { isApprovalExpired } from '../operations/approval-state';
import { getPowerActions } from '../operations/power-targets';
import { findRow } from '../row-index';
import { straightenQuotes } from '../straight-quotes';
import { encodeUrlComponent } from '../url-encoding';
import { getPowerScope, type PowerCommand } from './power-preview';

const POWER_SOURCE = { path: '/power', list: 'power' } as const;

export interface CommandRule {
  permission: DesktopPermission | null;
  needsConfirmation: boolean;
  /** The name that the user must type to confirm. */
  requiredName?: string;
  /** Why the target, as cached, cannot take the command. */
  refusal?: Failure;
  /** Two commands that share a key are never delivered at the same time. */
  exclusionKeys: string[];
  /** The list that the dialog's text came from. It is read again before sending. */
  termsSource?: { path: string; list: TableName };
  path: string;
  body?: Record<string, unknown>;
}

/** A node's power cycle, a cycle of its outlet and a reboot of a node on it all share a key. */
function listEquipmentKeys(command: PowerCommand, cache: DesktopCache) {
  const { targets, nodeIds } = getPowerScope(command, cache);
  return [
    ...targets.map(target => `outletPower:${target.id}`),
    ...nodeIds.map(nodeId => `nodePower:${nodeId}`),
  ];
}

function getPowerTargetName(
  target: PowerTarget,
  action: PowerAction,
  cache: DesktopCache,
) {
  const [firstNodeId = null, ...otherNodeIds] = target.protectsNodeIds;
  if (action === 'on' || (action === 'off' && firstNodeId === null)) {
    return undefined;
  }
  const onlyNode =
    otherNodeIds.length === 0
      ? findRow(cache.nodes.rows, firstNodeId)
      : undefined;
  return onlyNode?.name ?? target.name;
}

/** The rule table: what each command needs, and what it sends. */
export function getCommandRule(
  command: Command,
  cache: DesktopCache,
  nowMs: number,
): CommandRule {
  switch (command.kind) {
    case 'acknowledge':
      return {
        permission: 'incidents',
        needsConfirmation: true,
        exclusionKeys: [`acknowledge:${command.incidentIds[0]}`],
        path: '/incidents/acknowledge',
        body: { incidentIds: command.incidentIds },
      };
    case 'addNote':
      return {
        permission: 'incidents',
        needsConfirmation: false,
        exclusionKeys: [`note:${command.incidentId}`],
        path: `/incidents/${encodeUrlComponent(command.incidentId)}/notes`,
        body: { text: command.text },
      };
    case 'mute':
      return {
        permission: 'incidents',
        needsConfirmation: command.until !== null,
        exclusionKeys: [`mute:${command.placeId ?? command.nodeIds[0]}`],
        path: '/fleet/mute',
        body: { nodeIds: command.nodeIds, until: command.until },
      };
    case 'checkNode':
      return {
        permission: null,
        needsConfirmation: false,
        exclusionKeys: [`check:${command.nodeId}`],
        path: `/fleet/${encodeUrlComponent(command.nodeId)}/check`,
      };
    case 'reboot':
    case 'powerCycle': {
      const node = findRow(cache.nodes.rows, command.nodeId);
      const isReboot = command.kind === 'reboot';
      const isSupported = isReboot
        ? node?.supportsReboot
        : node?.supportsPowerCycle;
      return {
        permission: 'power',
        needsConfirmation: true,
        requiredName: node?.name,
        refusal: isSupported ? undefined : 'unsupported',
        exclusionKeys: listEquipmentKeys(command, cache),
        termsSource: isReboot ? undefined : POWER_SOURCE,
        path: `/fleet/${encodeUrlComponent(command.nodeId)}/${isReboot ? 'reboot' : 'power-cycle'}`,
      };
    }
    case 'switchPower': {
      const target = findRow(cache.power.rows, command.targetId);
      const isSupported =
        target && getPowerActions(target).includes(command.action);
      return {
        permission: 'power',
        needsConfirmation: true,
        requiredName:
          target && getPowerTargetName(target, command.action, cache),
        refusal: isSupported ? undefined : 'unsupported',
        exclusionKeys: listEquipmentKeys(command, cache),
        termsSource: command.action === 'on' ? undefined : POWER_SOURCE,
        path: `/power/${encodeUrlComponent(command.targetId)}/${command.action}`,
      };
    }
    case 'decideApproval': {
      const item = findRow(cache.attention.rows, command.itemId);
      const isPending =
        item?.kind === 'approval' && !isApprovalExpired(item, nowMs);
      return {
        permission: 'approvals',
        needsConfirmation: true,
        refusal: isPending ? undefined : 'conflict',
        exclusionKeys: [`approval:${command.itemId}`],
        termsSource: { path: '/attention', list: 'attention' },
        path: `/attention/${encodeUrlComponent(command.itemId)}/decision`,
        body: { approve: command.approve },
      };
    }
    case 'askAssistant':
      return {
        permission: 'ai',
        needsConfirmation: false,
        exclusionKeys: ['assistantQuestion'],
        path: '/ai',
        body: { question: command.question, provider: command.provider },
      };
    case 'decideAssistantStep': {
      const step = findRow(cache.aiMessages.rows, command.messageId);
      // A step whose text is still growing cannot have been read in full.
      const isPending = step?.approvalState === 'pending' && !step.growing;
      return {
        permission: 'ai',
        needsConfirmation: true,
        refusal: isPending ? undefined : 'conflict',
        exclusionKeys: [`assistantStep:${command.messageId}`],
        termsSource: { path: '/ai', list: 'aiMessages' },
        path: `/ai/${encodeUrlComponent(command.messageId)}/decision`,
        body: { approve: command.approve },
      };
    }
  }
}

/** Undoes what a phone keyboard does to a name: capitals, smart punctuation, extra spaces. */
function normalizeName(name: string): string {
  return straightenQuotes(normalizeTypedText(name))
    .toLowerCase()
    .replace(/[-\u2010-\u2015]+/g, '-')
    .replace(/\s+/g, ' ');
}

export function matchesRequiredName(
  requiredName: string | undefined,
  typedName: string,
): boolean {
  return (
    requiredName === undefined ||
    normalizeName(typedName) === normalizeName(requiredName)
  );
}
