import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Command } from '../../types';
import { isHostDataReset } from './pairings-slice';

interface ConfirmationState {
  /** The command in the dialog, with the `lockCount` at which it opened. */
  pending: { command: Command; lockCount: number } | null;
}

const initialState: ConfirmationState = { pending: null };

export const confirmationSlice = createSlice({
  name: 'confirmation',
  initialState,
  reducers: {
    confirmationOpened(
      state,
      action: PayloadAction<NonNullable<ConfirmationState['pending']>>,
    ) {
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
