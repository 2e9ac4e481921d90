import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { RECOVERY_RETENTION_MS } from '../../constants';
import type { Recovery, RecoveryProgress } from '../../types';
import type { SliceStorage } from '../store/slice-storage';
import { commandSettled } from './commands-slice';
import { isHostDataReset } from './pairings-slice';
import { clockTicked } from './session-slice';

interface RecoveriesState {
  /** Newest first. */
  entries: Recovery[];
}

export const recoveriesStorage: SliceStorage<RecoveriesState> = {
  key: 'recoveries',
  version: 1,
  isDisposable: true,
  schema: v.object({
    entries: v.array(
      v.object({
        commandId: v.string(),
        hostId: v.string(),
        nodeId: v.string(),
        action: v.picklist(['reboot', 'powerCycle', 'cycle']),
        subjectName: v.string(),
        sentAtMs: v.number(),
        baselineMs: v.number(),
        hasRun: v.boolean(),
        wasDown: v.boolean(),
        downAtMs: v.nullable(v.number()),
        backAtMs: v.nullable(v.number()),
        isBackTimeExact: v.boolean(),
        observedAtMs: v.number(),
      }),
    ),
  }),
};

const initialState: RecoveriesState = { entries: [] };

/** Leaves `state` unchanged when nothing matches, which avoids a storage write. */
function removeEntries(
  state: RecoveriesState,
  shouldRemove: (entry: Recovery) => boolean,
) {
  if (state.entries.some(shouldRemove)) {
    state.entries = state.entries.filter(entry => !shouldRemove(entry));
  }
}

export const recoveriesSlice = createSlice({
  name: 'recoveries',
  initialState,
  reducers: {
    recoveriesStarted(state, action: PayloadAction<Recovery[]>) {
      state.entries = [...action.payload, ...state.entries];
    },
    recoveryAdvanced(
      state,
      action: PayloadAction<{
        commandId: string;
        nodeId: string;
        progress: RecoveryProgress;
      }>,
    ) {
      const { commandId, nodeId, progress } = action.payload;
      const recovery = state.entries.find(
        entry => entry.commandId === commandId && entry.nodeId === nodeId,
      );
      if (recovery) {
        Object.assign(recovery, progress);
      }
    },
    recoveryDismissed(
      state,
      action: PayloadAction<{ hostId: string; nodeId: string }>,
    ) {
      const { hostId, nodeId } = action.payload;
      removeEntries(
        state,
        entry => entry.hostId === hostId && entry.nodeId === nodeId,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(commandSettled, (state, { payload: { id, outcome } }) => {
        const isOfCommand = (entry: Recovery) => entry.commandId === id;
        if (outcome.failure !== null) {
          removeEntries(state, isOfCommand);
        }
        for (const entry of state.entries.filter(isOfCommand)) {
          entry.hasRun = outcome.status === 'done';
        }
      })
      .addCase(clockTicked, (state, { payload: { nowMs } }) =>
        removeEntries(
          state,
          entry => nowMs - entry.sentAtMs >= RECOVERY_RETENTION_MS,
        ),
      )
      .addMatcher(isHostDataReset, (state, { payload: { hostId } }) =>
        removeEntries(state, entry => entry.hostId === hostId),
      ),
});

export const { recoveriesStarted, recoveryAdvanced, recoveryDismissed } =
  recoveriesSlice.actions;
