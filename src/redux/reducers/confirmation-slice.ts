import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Command } from '../../types';
import { isHostDataReset } from './pairings-slice';

export interface CommandRequest {
  command: Command;
  subjectName: string;
  /** The result of `getCommandTerms` at the request. */
  terms: string;
  /** An earlier command on the same equipment whose outcome was unknown at the request. */
  unknownRecordId: string | undefined;
  /** The session's `lockCount` at the request. */
  lockCount: number;
}

interface ConfirmationState {
  pending: CommandRequest | null;
}

const initialState: ConfirmationState = { pending: null };

export const confirmationSlice = createSlice({
  name: 'confirmation',
  initialState,
  reducers: {
    confirmationOpened(state, action: PayloadAction<CommandRequest>) {
      state.pending = action.payload;
    },
    confirmationClosed: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isHostDataReset, (state, action) => {
      if (state.pending?.command.hostId === action.payload.hostId) {
        state.pending = null;
      }
    }),
});

export const { confirmationOpened, confirmationClosed } =
  confirmationSlice.actions;
