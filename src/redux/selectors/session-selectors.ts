import type { OneTimePrompt } from '../reducers/settings-slice';
import type { StoreState } from '../store/store-types';

export const selectIsReady = (state: StoreState) =>
  state.session.startup === 'ready';

export const selectIsForeground = (state: StoreState) =>
  state.session.lifecycle !== 'background';

/** Also true until the stored App Lock setting is known. */
export const selectIsLocked = (state: StoreState) =>
  !selectIsReady(state) ||
  (state.settings.appLock && !state.session.isAuthenticated);

/** True from entering the background until the app is active, when it may turn out to be locked. */
export const selectIsConcealed = (state: StoreState) =>
  state.settings.appLock && state.session.backgroundedAtElapsedMs !== null;

/** Whether the app is locked, or has been at any time since `lockCount` was read. */
export const selectHasLockedSince = (state: StoreState, lockCount: number) =>
  selectIsLocked(state) || state.session.lockCount !== lockCount;

/** Wall time, updated every few seconds in the foreground and at each refresh. */
export const selectNowMs = (state: StoreState) => state.session.clock.nowMs;

/** Null until it has been read once. */
export const selectNetworkSnapshot = (state: StoreState) =>
  state.session.network;

export const selectIsPromptAnswered = (
  state: StoreState,
  prompt: OneTimePrompt,
) => state.settings.answeredPrompts.includes(prompt);
