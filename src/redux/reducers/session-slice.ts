import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../constants';
import type { LifecycleState, NetworkSnapshot } from '../../types';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ClockReading {
  nowMs: number;
  elapsedMs: number;
}

interface SessionState {
  /** Nothing is written to storage, and no screen is mounted, before `ready`. */
  startup: 'loading' | 'failed' | 'ready';
  /** Whether the last failed startup found a store without its encryption key. */
  isStorageKeyMissing: boolean;
  hasUnsavedChanges: boolean;
  lifecycle: LifecycleState;
  /** Set until the app is active again, so that a moment of `inactive` does not restart the timeout. */
  backgroundedAtElapsedMs: number | null;
  /** The app is locked while App Lock is on and this is false. */
  isAuthenticated: boolean;
  /** Rises as each lock ends, so a command can detect a lock in between. */
  lockCount: number;
  clock: ClockReading;
  network: NetworkSnapshot | null;
}

const initialState: SessionState = {
  startup: 'loading',
  isStorageKeyMissing: false,
  hasUnsavedChanges: false,
  lifecycle: 'background',
  backgroundedAtElapsedMs: null,
  isAuthenticated: false,
  lockCount: 0,
  clock: { nowMs: 0, elapsedMs: 0 },
  network: null,
};

function expireAuthentication(state: SessionState) {
  state.isAuthenticated = false;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startupChanged(state, action: PayloadAction<SessionState['startup']>) {
      state.startup = action.payload;
    },
    startupFailed(
      state,
      action: PayloadAction<{ isStorageKeyMissing: boolean }>,
    ) {
      state.startup = 'failed';
      state.isStorageKeyMissing = action.payload.isStorageKeyMissing;
    },
    unsavedChangesReported(state, action: PayloadAction<boolean>) {
      state.hasUnsavedChanges = action.payload;
    },
    /** Carries the time, so that no render sees the foreground with an outdated lock or clock. */
    lifecycleChanged(
      state,
      action: PayloadAction<{ lifecycle: LifecycleState; clock: ClockReading }>,
    ) {
      const { lifecycle, clock } = action.payload;
      const backgroundedAt = state.backgroundedAtElapsedMs;
      if (
        backgroundedAt !== null &&
        clock.elapsedMs - backgroundedAt >= LOCK_TIMEOUT_MS
      ) {
        expireAuthentication(state);
      }
      if (lifecycle === 'background') {
        state.backgroundedAtElapsedMs ??= clock.elapsedMs;
      } else if (lifecycle === 'active') {
        state.backgroundedAtElapsedMs = null;
      }
      state.lifecycle = lifecycle;
      state.clock = clock;
    },
    /** Android can keep the process after the user closes the app. Reopening it is still a launch. */
    rootUnmounted: expireAuthentication,
    userAuthenticated(state) {
      state.isAuthenticated = true;
      state.lockCount += 1;
    },
    clockTicked(state, action: PayloadAction<ClockReading>) {
      state.clock = action.payload;
    },
    networkRead(state, action: PayloadAction<NetworkSnapshot>) {
      state.network = action.payload;
    },
  },
});

export const {
  startupChanged,
  startupFailed,
  unsavedChangesReported,
  lifecycleChanged,
  rootUnmounted,
  userAuthenticated,
  clockTicked,
  networkRead,
} = sessionSlice.actions;
