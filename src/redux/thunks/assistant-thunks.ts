import type { CommandOutcome, Failure } from '../../types';
import { getFailure } from '../../utils';
import { selectAiProvider } from '../selectors/assistant-selectors';
import { selectHasAiConsent } from '../selectors/command-selectors';
import { selectHost } from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';
import { requestCommand } from './command-thunks';
import { readList } from './read-thunks';

type QuestionResult =
  | CommandOutcome
  | { status: 'needsConsent'; provider: string }
  | { status: 'providerUnknown' };

/** Reads the provider and the messages. Resolves the failure, or null. */
export function readConversation(
  hostId: string,
): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState) => {
    const host = selectHost(getState(), hostId);
    if (!host) {
      return 'revoked';
    }
    return dispatch(readList({ host, path: '/ai', list: 'aiMessages' })).then(
      () => null,
      getFailure,
    );
  };
}

/**
 * Sends `question` if the user has consented to the desktop's current provider.
 * Resolves null while another question is being delivered.
 */
export function askQuestion(
  hostId: string,
  question: string,
): Thunk<Promise<QuestionResult | null>> {
  return async (dispatch, getState) => {
    const getProvider = () => selectAiProvider(getState(), hostId);
    if (getProvider() === null) {
      const failure = await dispatch(readConversation(hostId));
      if (failure) {
        return { status: 'notSent', failure };
      }
    }
    const provider = getProvider();
    if (provider === null) {
      return { status: 'providerUnknown' };
    }
    if (!selectHasAiConsent(getState(), hostId, provider)) {
      return { status: 'needsConsent', provider };
    }

    const outcome = await dispatch(
      requestCommand({ kind: 'askAssistant', hostId, question, provider }),
    );
    if (outcome?.failure !== 'conflict') {
      return outcome;
    }
    await dispatch(readConversation(hostId));
    const newProvider = getProvider();
    return newProvider === null || newProvider === provider
      ? outcome
      : { status: 'needsConsent', provider: newProvider };
  };
}
