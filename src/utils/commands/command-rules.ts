import type {
  Command,
  DesktopCache,
  DesktopPermission,
  Failure,
  PowerAction,
  PowerTarget,
} from '../../types';
import { normalizeTypedText } from '../host-input';
import { findRow } from '../row-index';
import { encodeUrlComponent } from '../url-encoding';

export interface CommandRule {
  permission: DesktopPermission | null;
  needsConfirmation: boolean;
  /** The name that the user must type to confirm. */
  requiredName?: string;
  /** Why the target, as cached, cannot take the command. */
  refusal?: Failure;
  /** Two commands with the same key are never delivered at the same time. */
  exclusionKey: string;
  path: string;
  body?: Record<string, unknown>;
}

export function getPowerActions(target: PowerTarget): readonly PowerAction[] {
  const isSwitchable = target.kind === 'plug' || target.kind === 'outlet';
  return target.actions ?? (isSwitchable ? ['on', 'off', 'cycle'] : []);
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
        exclusionKey: `acknowledge:${command.incidentIds[0]}`,
        path: '/incidents/acknowledge',
        body: { incidentIds: command.incidentIds },
      };
    case 'addNote':
      return {
        permission: 'incidents',
        needsConfirmation: false,
        exclusionKey: `note:${command.incidentId}`,
        path: `/incidents/${encodeUrlComponent(command.incidentId)}/notes`,
        body: { text: command.text },
      };
    case 'mute':
      return {
        permission: 'incidents',
        needsConfirmation: command.until !== null,
        exclusionKey: `mute:${command.placeId ?? command.nodeIds[0]}`,
        path: '/fleet/mute',
        body: { nodeIds: command.nodeIds, until: command.until },
      };
    case 'checkNode':
      return {
        permission: null,
        needsConfirmation: false,
        exclusionKey: `check:${command.nodeId}`,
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
        exclusionKey: `nodePower:${command.nodeId}`,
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
        exclusionKey: `outletPower:${command.targetId}`,
        path: `/power/${encodeUrlComponent(command.targetId)}/${command.action}`,
      };
    }
    case 'decideApproval': {
      const item = findRow(cache.attention.rows, command.itemId);
      const isPending =
        item?.kind === 'approval' &&
        (!item.expiresAt || Date.parse(item.expiresAt) > nowMs);
      return {
        permission: 'approvals',
        needsConfirmation: true,
        refusal: isPending ? undefined : 'conflict',
        exclusionKey: `approval:${command.itemId}`,
        path: `/attention/${encodeUrlComponent(command.itemId)}/decision`,
        body: { approve: command.approve },
      };
    }
    case 'askAssistant':
      return {
        permission: 'ai',
        needsConfirmation: false,
        exclusionKey: 'assistantQuestion',
        path: '/ai',
        body: { question: command.question, provider: command.provider },
      };
    case 'decideAssistantStep': {
      const step = findRow(cache.aiMessages.rows, command.messageId);
      return {
        permission: 'ai',
        needsConfirmation: true,
        refusal: step?.approvalState === 'pending' ? undefined : 'conflict',
        exclusionKey: `assistantStep:${command.messageId}`,
        path: `/ai/${encodeUrlComponent(command.messageId)}/decision`,
        body: { approve: command.approve },
      };
    }
  }
}

/** Undoes what a phone keyboard does to a name: capitals, smart punctuation, extra spaces. */
function normalizeName(name: string): string {
  return normalizeTypedText(name)
    .toLowerCase()
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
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
