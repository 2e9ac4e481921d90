import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Command, CommandOutcome, CommandRecord } from '../../types';
import type { SliceStorage } from '../store/slice-storage';
import { isHostDataReset } from './pairings-slice';
import { startupChanged } from './session-slice';

// More than one night on call produces.
const MAX_COMMAND_RECORDS = 50;

interface CommandsState {
  /** Newest first. A record is only ever used to ask about a command, never to send it. */
  records: CommandRecord[];
}

function hasStringField(value: unknown, name: string): boolean {
  return v.is(v.object({ [name]: v.string() }), value);
}

export const commandsStorage: SliceStorage<CommandsState> = {
  key: 'commands',
  version: 1,
  isDisposable: true,
  schema: v.object({
    records: v.array(
      v.object({
        id: v.string(),
        command: v.custom<Command>(value => hasStringField(value, 'kind')),
        subjectName: v.string(),
        confirmedAtMs: v.number(),
        epoch: v.nullable(v.string()),
        outcome: v.nullable(
          v.custom<CommandOutcome>(value => hasStringField(value, 'status')),
        ),
        hasNotice: v.boolean(),
      }),
    ),
  }),
};

const initialState: CommandsState = { records: [] };

function findRecord(state: CommandsState, id: string) {
  return state.records.find(record => record.id === id);
}

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandRecorded(state, action: PayloadAction<CommandRecord>) {
      state.records = [action.payload, ...state.records].slice(
        0,
        MAX_COMMAND_RECORDS,
      );
    },
    commandSettled(
      state,
      action: PayloadAction<{ id: string; outcome: CommandOutcome }>,
    ) {
      const record = findRecord(state, action.payload.id);
      if (record) {
        const { outcome } = action.payload;
        // Success needs a notice only when it follows "Outcome unknown".
        record.hasNotice = outcome.status !== 'done' || record.outcome !== null;
        record.outcome = outcome;
      }
    },
    commandNoticeDismissed(state, action: PayloadAction<{ id: string }>) {
      const record = findRecord(state, action.payload.id);
      if (record) {
        record.hasNotice = false;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startupChanged, state => {
        // A delivery that the previous process did not finish.
        for (const record of state.records) {
          if (record.outcome === null) {
            record.outcome = { status: 'unknown', failure: null };
            record.hasNotice = true;
          }
        }
      })
      .addMatcher(isHostDataReset, (state, action) => {
        state.records = state.records.filter(
          record => record.command.hostId !== action.payload.hostId,
        );
      }),
});

export const { commandRecorded, commandSettled, commandNoticeDismissed } =
  commandsSlice.actions;
