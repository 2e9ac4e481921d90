import { createSelector } from '@reduxjs/toolkit';
import { COMMAND_RETENTION_MS } from '../../constants';
import type { Command, Failure } from '../../types';
import { getCommandRule, getCommandTerms } from '../../utils';
import type { CommandRequest } from '../reducers/confirmation-slice';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectDesktopBlock,
  selectHasPermission,
  selectHost,
} from './desktop-selectors';
import {
  selectHasLockedSince,
  selectIsLocked,
  selectNowMs,
} from './session-selectors';

export const selectCommandRecords = (state: StoreState) =>
  state.commands.records;

export const selectCommandRule = (state: StoreState, command: Command) =>
  getCommandRule(
    command,
    selectCache(state, command.hostId),
    selectNowMs(state),
  );

/** The request in the confirmation dialog. A lock discards it. */
export function selectPendingRequest(state: StoreState) {
  const { pending } = state.confirmation;
  return pending && !selectHasLockedSince(state, pending.lockCount)
    ? pending
    : null;
}

export const selectHasAiConsent = (
  state: StoreState,
  hostId: string,
  provider: string | null,
) =>
  state.settings.aiConsentGiven.some(
    consent => consent.hostId === hostId && consent.provider === provider,
  );

/** Why `command` may not be sent now. A control is hidden unless this is null. */
export function selectCommandRefusal(
  state: StoreState,
  command: Command,
): Failure | null {
  const { hostId } = command;
  const rule = selectCommandRule(state, command);
  const block = selectHost(state, hostId)
    ? selectDesktopBlock(state, hostId)
    : 'revoked';
  if (selectIsLocked(state)) {
    return 'locked';
  }
  if (block) {
    return block;
  }
  if (rule.permission && !selectHasPermission(state, hostId, rule.permission)) {
    return 'forbidden';
  }
  if (
    command.kind === 'askAssistant' &&
    !selectHasAiConsent(state, hostId, command.provider)
  ) {
    return 'consentRequired';
  }
  return rule.refusal ?? null;
}

// Memoized, because the terms of a power command list every node behind its target.
const selectCommandTerms = createSelector(
  [
    (_state: StoreState, command: Command) => command,
    (state: StoreState, command: Command) => selectCache(state, command.hostId),
  ],
  getCommandTerms,
);

/** As `selectCommandRefusal`, and also refuses a request whose terms have changed since it was made. */
export function selectRequestRefusal(
  state: StoreState,
  { command, terms }: CommandRequest,
): Failure | null {
  return (
    selectCommandRefusal(state, command) ??
    (selectCommandTerms(state, command) === terms ? null : 'termsChanged')
  );
}

/** Whether both commands act on the same equipment or record. */
function selectAreRelated(state: StoreState, left: Command, right: Command) {
  const leftKeys = new Set(selectCommandRule(state, left).exclusionKeys);
  return (
    left.hostId === right.hostId &&
    selectCommandRule(state, right).exclusionKeys.some(key => leftKeys.has(key))
  );
}

/** The command under way that excludes `command`, such as a cycle of the same node's outlet. */
export const selectRunningRecord = (state: StoreState, command: Command) =>
  selectCommandRecords(state).find(
    record =>
      record.outcome === null &&
      selectAreRelated(state, record.command, command),
  );

export const selectIsCommandRunning = (state: StoreState, command: Command) =>
  selectRunningRecord(state, command) !== undefined;

/** An earlier command on the same equipment that the desktop may or may not have run. */
export const selectUnknownOutcomeRecord = (
  state: StoreState,
  command: Command,
) =>
  selectCommandRecords(state).find(
    record =>
      record.outcome?.status === 'unknown' &&
      selectNowMs(state) - record.confirmedAtMs < COMMAND_RETENTION_MS &&
      selectAreRelated(state, record.command, command),
  );
