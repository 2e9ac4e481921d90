import type {
  AuthenticationResult,
  BiometricsAdapter,
} from '../../../src/types';
import type { LifecycleControls } from './lifecycle';
import type { SimulationContext } from './phone-state';

/** A `pending` prompt stays open until `answerPrompt` is called. */
type PromptOutcome = AuthenticationResult | 'pending';

export function simulateBiometrics(
  { state, updateState, notifyChange }: SimulationContext,
  lifecycle: LifecycleControls,
) {
  const promptMessages: string[] = [];
  const openPrompts: ((result: AuthenticationResult) => void)[] = [];

  const adapter: BiometricsAdapter = {
    async authenticate(promptMessage) {
      const outcome =
        state.queuedAuthenticationResults.shift() ??
        state.defaultAuthenticationResult;
      const answer =
        outcome === 'pending'
          ? new Promise<AuthenticationResult>(resolve =>
              openPrompts.push(resolve),
            )
          : outcome;
      promptMessages.push(promptMessage);
      notifyChange();

      // The iOS prompt makes the app inactive, after `authenticate` has returned its promise.
      await Promise.resolve();
      const deactivatesApp =
        state.platform === 'ios' &&
        outcome !== 'unavailable' &&
        lifecycle.getState() === 'active';
      if (deactivatesApp) {
        lifecycle.setState('inactive');
      }
      const result = await answer;
      if (deactivatesApp && lifecycle.getState() === 'inactive') {
        lifecycle.setState('active');
      }
      return result;
    },
  };

  const controls = {
    /** Queued outcomes apply to one prompt each, before the default does. */
    queueResult(outcome: PromptOutcome) {
      state.queuedAuthenticationResults.push(outcome);
      notifyChange();
    },
    clearQueuedResults: () => updateState({ queuedAuthenticationResults: [] }),
    setDefaultResult: (defaultAuthenticationResult: PromptOutcome) =>
      updateState({ defaultAuthenticationResult }),
    answerPrompt(result: AuthenticationResult) {
      const resolvePrompt = openPrompts.shift();
      if (!resolvePrompt) {
        throw new Error('No authentication prompt is open');
      }
      resolvePrompt(result);
    },
    isPromptOpen: () => openPrompts.length > 0,
    listPrompts: () => [...promptMessages],
  };

  return { adapter, controls };
}
