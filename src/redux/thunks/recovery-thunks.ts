import { MAX_CLOCK_SKEW_MS } from '../../constants';
import type { CommandRecord, Recovery } from '../../types';
import {
  advanceRecovery,
  findRow,
  getFailure,
  getPowerCommandAction,
  getPowerScope,
  isPowerCommand,
  isRecoveryFinished,
} from '../../utils';
import {
  recoveriesStarted,
  recoveryAdvanced,
} from '../reducers/recoveries-slice';
import { selectCache } from '../selectors/desktop-selectors';
import {
  selectFreshNodeStatus,
  selectRecovery,
} from '../selectors/operations-selectors';
import type { Thunk } from '../store/store-types';
import { readNodeChecks } from './detail-thunks';

/** Starts following each node that the command in `record` restarts. */
export function startRecoveries(record: CommandRecord): Thunk {
  return (dispatch, getState) => {
    const { command, confirmedAtMs } = record;
    if (!isPowerCommand(command)) {
      return;
    }
    const action = getPowerCommandAction(command);
    if (action === 'on' || action === 'off') {
      return;
    }
    const { hostId } = command;
    const cache = selectCache(getState(), hostId);

    const createRecovery = (nodeId: string): Recovery => {
      // These exceed `confirmedAtMs` when the desktop's clock is ahead of the phone's.
      const desktopTimes = [
        cache.checkedAt,
        findRow(cache.nodes.rows, nodeId)?.updatedAt,
      ].map(time => (time ? Date.parse(time) : 0));
      return {
        commandId: record.id,
        hostId,
        nodeId,
        action,
        subjectName: record.subjectName,
        sentAtMs: confirmedAtMs,
        baselineMs: Math.min(
          Math.max(confirmedAtMs, ...desktopTimes),
          confirmedAtMs + MAX_CLOCK_SKEW_MS,
        ),
        hasRun: false,
        wasDown: selectFreshNodeStatus(getState(), hostId, nodeId) === 'down',
        downAtMs: null,
        backAtMs: null,
        isBackTimeExact: false,
        observedAtMs: confirmedAtMs,
      };
    };

    const { nodeIds } = getPowerScope(command, cache);
    dispatch(recoveriesStarted(nodeIds.map(createRecovery)));
  };
}

/** Reads the node's checks and advances its follow-through. A failed read changes nothing. */
export function updateRecovery(
  hostId: string,
  nodeId: string,
): Thunk<Promise<void>> {
  return (dispatch, getState, { phone, runSerially }) =>
    runSerially(`recovery:${hostId}:${nodeId}`, async () => {
      const recovery = selectRecovery(getState(), hostId, nodeId);
      const status = selectFreshNodeStatus(getState(), hostId, nodeId);
      if (!recovery || isRecoveryFinished(recovery) || status === null) {
        return;
      }
      const checks = await dispatch(readNodeChecks(hostId, nodeId)).catch(
        error => (getFailure(error) === 'notFound' ? [] : null),
      );
      if (checks) {
        const nowMs = phone.clock.getWallTimeMs();
        dispatch(
          recoveryAdvanced({
            commandId: recovery.commandId,
            nodeId,
            progress: advanceRecovery(recovery, { status, checks, nowMs }),
          }),
        );
      }
    });
}
