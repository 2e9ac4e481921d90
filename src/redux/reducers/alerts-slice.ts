import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { AlertLedger } from '../../types';
import type { SliceStorage } from '../store/slice-storage';
import { isHostDataReset } from './pairings-slice';

interface AlertsState {
  ledgerByHostId: Record<string, AlertLedger>;
}

const ledgerRowSchema = v.object({
  messageKey: v.string(),
  sentAtMs: v.number(),
  group: v.nullable(
    v.object({
      key: v.string(),
      channel: v.picklist(['critical', 'warning', 'info', 'silent']),
      outageRootId: v.nullable(v.string()),
    }),
  ),
});

export const alertsStorage: SliceStorage<AlertsState> = {
  key: 'alerts',
  version: 1,
  isDisposable: true,
  schema: v.object({
    ledgerByHostId: v.record(
      v.string(),
      v.object({
        cutoffMs: v.number(),
        historyEndMs: v.nullable(v.number()),
        rows: v.array(ledgerRowSchema),
      }),
    ),
  }),
};

const initialState: AlertsState = { ledgerByHostId: {} };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertLedgerChanged: (
      state,
      { payload }: PayloadAction<{ hostId: string; ledger: AlertLedger }>,
    ) => ({
      ledgerByHostId: {
        ...state.ledgerByHostId,
        [payload.hostId]: payload.ledger,
      },
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(isHostDataReset, (state, action) => {
      delete state.ledgerByHostId[action.payload.hostId];
    }),
});

export const { alertLedgerChanged } = alertsSlice.actions;
