import type { Unsubscribe } from '../../types';
import { hasSameItems } from '../../utils';
import {
  selectIsForeground,
  selectIsReady,
} from '../selectors/session-selectors';
import type { ListenerContext, StoreState } from '../store/store-types';

interface BatchedEffect {
  /** How long changes are collected. In the background, where timers may stop, there is no delay. */
  delayMs: number;
  selectInputs(state: StoreState): readonly unknown[];
  /** While true, changes wait. The effect runs when it turns false. */
  selectIsPaused?(state: StoreState): boolean;
  runEffect(): void;
}

/** Runs an effect once storage is read, and after each change of its inputs or of the language. */
export function startBatchedEffect(
  { startListening, getState, services: { i18n } }: ListenerContext,
  { delayMs, selectInputs, selectIsPaused, runEffect }: BatchedEffect,
): Unsubscribe[] {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const selectIsEnabled = (state: StoreState) =>
    selectIsReady(state) && !selectIsPaused?.(state);

  function runNow() {
    clearTimeout(timer);
    timer = undefined;
    runEffect();
  }

  function requestRun() {
    if (!selectIsEnabled(getState())) {
      return;
    }
    if (selectIsForeground(getState())) {
      timer ??= setTimeout(runNow, delayMs);
    } else {
      runNow();
    }
  }

  i18n.on('languageChanged', requestRun);
  return [
    () => clearTimeout(timer),
    () => i18n.off('languageChanged', requestRun),
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsEnabled(state) !== selectIsEnabled(previousState) ||
        !hasSameItems(selectInputs(previousState), selectInputs(state)),
      effect: requestRun,
    }),
    startListening({
      predicate: (_action, state) =>
        timer !== undefined && !selectIsForeground(state),
      effect: runNow,
    }),
  ];
}
