import { generateId } from '../random';
import type { WireAiMessage } from '../wire-types';
import { ApiError, requireFound } from './api-error';
import { composeAnswer, type Answer } from './assistant-answers';
import { describeNode } from './places';
import { powerCycleNode, rebootNode } from './power';
import {
  getIsoNow,
  scheduleTask,
  type DesktopState,
  type ProposedStep,
} from './state';

const ANSWER_CHUNK_COUNT = 5;
const ANSWER_CHUNK_INTERVAL_MS = 200;

const STEP_RULES = {
  reboot: { verb: 'Reboot', run: rebootNode },
  cycle: { verb: 'Power cycle', run: powerCycleNode },
} as const;

function addAiMessage(
  state: DesktopState,
  fields: Pick<WireAiMessage, 'role' | 'markdown' | 'growing'>,
): string {
  const id = generateId(state.random, 'ai');
  state.store.putRow('aiMessages', {
    id,
    at: getIsoNow(state),
    approvalState: fields.role === 'approval' ? 'pending' : null,
    ...fields,
  });
  return id;
}

function proposeStep(state: DesktopState, step: ProposedStep): void {
  const markdown = `**${STEP_RULES[step.action].verb} ${describeNode(state.store, step.nodeId)}.** It and anything behind it will be offline until it has started again.`;
  state.proposedStepsByMessageId.set(
    addAiMessage(state, { role: 'approval', markdown }),
    step,
  );
}

/** Publishes the answer up to chunk `chunkNumber` (from 1), then schedules the next chunk. */
function streamAnswer(
  state: DesktopState,
  answer: Answer,
  chunkNumber = 1,
  existingId?: string,
): void {
  scheduleTask(
    state,
    state.options.answerChunkIntervalMs ?? ANSWER_CHUNK_INTERVAL_MS,
    () => {
      const length = Math.ceil(
        (answer.markdown.length * chunkNumber) / ANSWER_CHUNK_COUNT,
      );
      const fields = {
        markdown: answer.markdown.slice(0, length),
        growing: chunkNumber < ANSWER_CHUNK_COUNT,
      };
      state.store.runTransaction(() => {
        const id =
          existingId ?? addAiMessage(state, { role: 'assistant', ...fields });
        if (!state.store.getRow('aiMessages', id)) {
          return;
        }
        state.store.updateRow('aiMessages', id, fields);
        if (fields.growing) {
          streamAnswer(state, answer, chunkNumber + 1, id);
        } else if (answer.step) {
          proposeStep(state, answer.step);
        }
      });
    },
  );
}

export function askAssistant(
  state: DesktopState,
  question: string,
  provider: string,
): void {
  if (provider !== state.aiProvider) {
    throw new ApiError('conflict');
  }
  addAiMessage(state, { role: 'user', markdown: question });
  streamAnswer(state, composeAnswer(state, question));
}

export function decideStep(
  state: DesktopState,
  messageId: string,
  isApproved: boolean,
): void {
  if (
    requireFound(state.store.getRow('aiMessages', messageId)).approvalState !==
    'pending'
  ) {
    throw new ApiError('conflict');
  }
  const step = state.proposedStepsByMessageId.get(messageId);
  if (step && isApproved) {
    const node = requireFound(state.store.getRow('nodes', step.nodeId));
    STEP_RULES[step.action].run(state, node);
    streamAnswer(state, {
      markdown: `**${node.name}** is restarting. Its checks will show when it is back.`,
    });
  } else if (step) {
    streamAnswer(state, { markdown: 'Understood. I have changed nothing.' });
  }
  state.proposedStepsByMessageId.delete(messageId);
  state.store.updateRow('aiMessages', messageId, {
    approvalState: isApproved ? 'approved' : 'rejected',
  });
}
