import * as v from 'valibot';
import { ANSWER_TIMEOUT_MS, MAX_QUESTION_LENGTH } from '../../constants';
import type { AiMessage } from '../../types';

type AnswerState = 'idle' | 'awaited' | 'growing' | 'overdue';

/** Newest first. A message without a time stays next to the one listed before it. */
export function sortConversation(messages: readonly AiMessage[]): AiMessage[] {
  let atMs = 0;
  return messages
    .map(message => {
      atMs = message.at === null ? atMs : Date.parse(message.at);
      return { message, atMs };
    })
    .sort((left, right) => left.atMs - right.atMs)
    .map(({ message }) => message)
    .reverse();
}

export function getAnswerState(
  newestMessage: AiMessage | undefined,
  nowMs: number,
): AnswerState {
  if (newestMessage?.role !== 'user') {
    return newestMessage?.growing ? 'growing' : 'idle';
  }
  const { at } = newestMessage;
  return at !== null && nowMs - Date.parse(at) >= ANSWER_TIMEOUT_MS
    ? 'overdue'
    : 'awaited';
}

/** An over-long question is refused, not truncated, so that pasted text is never lost. */
export function createQuestionSchema(tooLongMessage: string) {
  return v.object({
    question: v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAX_QUESTION_LENGTH, tooLongMessage),
    ),
  });
}
