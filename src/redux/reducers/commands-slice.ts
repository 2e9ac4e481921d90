import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { COMMAND_RETENTION_MS } from '../../constants';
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

function canStillSettle(
  { outcome, confirmedAtMs }: CommandRecord,
  nowMs: number,
): boolean {
  return (
    (outcome === null || outcome.status === 'unknown') &&
    nowMs - confirmedAtMs < COMMAND_RETENTION_MS
  );
}

function needsNotice(record: CommandRecord, outcome: CommandOutcome): boolean {
  const followsUnknownOutcome = record.outcome !== null;
  // The composer reports on a question itself, beside the text that it keeps.
  return (
    followsUnknownOutcome ||
    (outcome.status !== 'done' && record.command.kind !== 'askAssistant')
  );
}

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandRecorded(state, action: PayloadAction<CommandRecord>) {
      const { command, confirmedAtMs } = action.payload;
      for (const record of state.records) {
        // A retry supersedes "Not sent", which would otherwise outlive the retry's success.
        if (
          record.hasNotice &&
          record.outcome?.failure &&
          JSON.stringify(record.command) === JSON.stringify(command)
        ) {
          record.hasNotice = false;
        }
      }
      state.records = [action.payload, ...state.records].filter(
        (record, index) =>
          index < MAX_COMMAND_RECORDS || canStillSettle(record, confirmedAtMs),
      );
    },
    commandSettled(
      state,
      action: PayloadAction<{ id: string; outcome: CommandOutcome }>,
    ) {
      const record = findRecord(state, action.payload.id);
      if (record) {
        const { outcome } = action.payload;
        record.hasNotice = needsNotice(record, outcome);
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
