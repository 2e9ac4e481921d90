import { MAX_STORED_MESSAGES } from '../../constants';
import type { AlertMessage } from '../../types';
import { findRow } from '../row-index';
import { parseAlertMessage } from './record-parsers';
import { parseRowsById } from './row-parser';

/** Binary search for the first message of a newest-first list that is not newer than `timeMs`. */
function findFirstIndexAtOrBefore(
  messages: readonly AlertMessage[],
  timeMs: number,
): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (Date.parse(messages[middle]!.sentAt) > timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Adds newest-first `inputs` to the newest-first `messages`, keeping the newest up to the limit. */
export function mergeMessages(
  messages: readonly AlertMessage[],
  inputs: readonly unknown[],
  removedIds: readonly string[],
): readonly AlertMessage[] {
  if (inputs.length === 0 && removedIds.length === 0) {
    return messages;
  }
  const changedMessages = Array.from(
    parseRowsById(
      inputs.slice(0, MAX_STORED_MESSAGES),
      parseAlertMessage,
      messages,
    ).values(),
  ).filter(message => message !== findRow(messages, message.id));
  if (changedMessages.length === 0 && removedIds.length === 0) {
    return messages;
  }
  const replacedIds = new Set([
    ...removedIds,
    ...changedMessages.map(message => message.id),
  ]);
  const merged = messages.filter(message => !replacedIds.has(message.id));
  // Oldest first, so that messages with equal `sentAt` keep the desktop's order.
  for (const message of changedMessages.reverse()) {
    merged.splice(
      findFirstIndexAtOrBefore(merged, Date.parse(message.sentAt)),
      0,
      message,
    );
  }
  return merged.slice(0, MAX_STORED_MESSAGES);
}
