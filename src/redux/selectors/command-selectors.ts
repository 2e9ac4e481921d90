import type { Command, CommandRecord, Failure } from '../../types';
import { getCommandRule } from '../../utils';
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

/** The latest record of a command that excludes `command`, such as a reboot of the same node. */
export function selectLatestRelatedRecord(
  state: StoreState,
  command: Command,
): CommandRecord | undefined {
  const { exclusionKey } = selectCommandRule(state, command);
  return selectCommandRecords(state).find(
    record =>
      record.command.hostId === command.hostId &&
      selectCommandRule(state, record.command).exclusionKey === exclusionKey,
  );
}

export const selectIsCommandRunning = (state: StoreState, command: Command) =>
  selectLatestRelatedRecord(state, command)?.outcome === null;
