import { bytesToHex } from '@noble/hashes/utils.js';
import { deliverCommand, type CommandResult } from '../../services';
import type {
  Command,
  CommandOutcome,
  CommandRecord,
  Failure,
  PairedHost,
} from '../../types';
import {
  getCommandSubjectName,
  getCommandTerms,
  getFailure,
  matchesRequiredName,
} from '../../utils';
import { commandRecorded, commandSettled } from '../reducers/commands-slice';
import {
  confirmationClosed,
  confirmationOpened,
  type CommandRequest,
} from '../reducers/confirmation-slice';
import {
  selectCommandRule,
  selectIsCommandRunning,
  selectPendingRequest,
  selectRequestRefusal,
  selectUnknownOutcomeRecord,
} from '../selectors/command-selectors';
import {
  selectCache,
  selectHost,
  selectIsPairingActive,
} from '../selectors/desktop-selectors';
import {
  selectHasLockedSince,
  selectIsLocked,
} from '../selectors/session-selectors';
import type { Thunk } from '../store/store-types';
import { applyChange } from './change-thunks';
import { tickClock } from './phone-thunks';
import { readList } from './read-thunks';
import { refreshDesktop } from './refresh-thunks';

const COMMAND_ID_BYTES = 16;

/** Without a live socket, the text in the dialog may be a poll old. Resolves the failure, or null. */
function readCurrentTerms(
  host: PairedHost,
  command: Command,
): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState) => {
    const { termsSource } = selectCommandRule(getState(), command);
    return termsSource
      ? dispatch(readList({ host, ...termsSource })).then(
          () => null,
          getFailure,
        )
      : null;
  };
}

/** The only sender of commands. Not exported, so nothing can skip a confirmation. */
function sendCommand(
  request: CommandRequest,
  typedName: string,
): Thunk<Promise<CommandOutcome | null>> {
  return async (
    dispatch,
    getState,
    { phone, clients, persistence, eventLog },
  ) => {
    const { command, subjectName, lockCount } = request;
    const host = selectHost(getState(), command.hostId);
    if (!host || selectIsCommandRunning(getState(), command)) {
      return null;
    }
    const confirmedAt = dispatch(tickClock());
    const record: CommandRecord = {
      id: bytesToHex(phone.device.getRandomBytes(COMMAND_ID_BYTES)),
      command,
      subjectName,
      confirmedAtMs: confirmedAt.nowMs,
      epoch: selectCache(getState(), host.id).epoch,
      outcome: null,
      hasNotice: false,
    };

    const getRefusal = (): Failure | null => {
      const state = getState();
      if (!selectIsPairingActive(state, host)) {
        return 'revoked';
      }
      if (selectHasLockedSince(state, lockCount)) {
        return 'locked';
      }
      if (selectCache(state, host.id).epoch !== record.epoch) {
        return 'conflict';
      }
      const isNameConfirmed = matchesRequiredName(
        selectCommandRule(state, command).requiredName,
        typedName,
      );
      return (
        selectRequestRefusal(state, request) ??
        (isNameConfirmed ? null : 'nameMismatch')
      );
    };

    dispatch(commandRecorded(record));
    // Stored first, so that a restart can ask about the command.
    await persistence.flush();
    const refusal =
      getRefusal() ?? (await dispatch(readCurrentTerms(host, command)));
    const { outcome, envelope }: CommandResult = refusal
      ? { outcome: { status: 'notSent', failure: refusal } }
      : await deliverCommand({
          client: clients.getClient(host),
          clock: phone.clock,
          record,
          rule: selectCommandRule(getState(), command),
          confirmedAtElapsedMs: confirmedAt.elapsedMs,
          getRefusal,
        });

    if (envelope) {
      dispatch(applyChange(host, envelope));
    } else {
      eventLog.recordFailure('commandFailed', outcome.failure);
      phone.haptics.play('error');
      void dispatch(refreshDesktop(host.id));
    }
    dispatch(commandSettled({ id: record.id, outcome }));
    return outcome;
  };
}

/** Opens the dialog and resolves null, or sends a command that needs no confirmation. */
export function requestCommand(
  command: Command,
): Thunk<Promise<CommandOutcome | null>> {
  return async (dispatch, getState) => {
    const state = getState();
    const cache = selectCache(state, command.hostId);
    const request = {
      command,
      subjectName: getCommandSubjectName(command, cache),
      terms: getCommandTerms(command, cache),
      unknownRecordId: selectUnknownOutcomeRecord(state, command)?.id,
      lockCount: state.session.lockCount,
    };
    if (!selectCommandRule(state, command).needsConfirmation) {
      return dispatch(sendCommand(request, ''));
    }
    if (
      !selectIsLocked(state) &&
      !selectPendingRequest(state) &&
      !selectIsCommandRunning(state, command)
    ) {
      dispatch(confirmationOpened(request));
    }
    return null;
  };
}

/** Sends the command in the dialog. The dialog closes first, so a second tap finds nothing. */
export function confirmCommand(
  typedName = '',
): Thunk<Promise<CommandOutcome | null>> {
  return async (dispatch, getState, { phone }) => {
    const request = selectPendingRequest(getState());
    dispatch(confirmationClosed());
    if (!request) {
      return null;
    }
    phone.haptics.play('success');
    return dispatch(sendCommand(request, typedName));
  };
}
