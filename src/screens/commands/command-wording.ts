import type { TFunction } from 'i18next';
import type { Command, Failure } from '../../types';

function getWordingKey(command: Command) {
  switch (command.kind) {
    case 'acknowledge':
      return command.incidentIds.length > 1 ? 'acknowledgeAll' : 'acknowledge';
    case 'mute':
      return command.until === null ? 'unmute' : 'mute';
    case 'switchPower':
      return command.action;
    case 'decideApproval':
      return command.approve ? 'approve' : 'deny';
    case 'decideAssistantStep':
      return command.approve ? 'approveStep' : 'rejectStep';
    default:
      return command.kind;
  }
}

export function isSameAction(left: Command, right: Command): boolean {
  return getWordingKey(left) === getWordingKey(right);
}

/** "Reboot". */
export function getCommandVerb(t: TFunction, command: Command): string {
  return t(`commands.${getWordingKey(command)}.verb`);
}

/** "Reboot mill-nas". */
export function describeCommand(
  t: TFunction,
  { command, subjectName }: { command: Command; subjectName: string },
): string {
  return t(`commands.${getWordingKey(command)}.action`, {
    name: subjectName,
    total: command.kind === 'acknowledge' ? command.incidentIds.length : 1,
  });
}

/** The failure and what to do about it, as two sentences. */
export function describeFailure(t: TFunction, failure: Failure): string {
  return `${t(`failure.${failure}.title`)}. ${t(`failure.${failure}.advice`)}`;
}
