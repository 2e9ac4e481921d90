import { COMMAND_RETENTION_MS } from '../../constants';
import { queryCommand } from '../../services';
import type { PairedHost } from '../../types';
import { appendQuery, DesktopError, getFailure } from '../../utils';
import { commandSettled } from '../reducers/commands-slice';
import {
  refreshFailed,
  refreshStarted,
  refreshSucceeded,
} from '../reducers/connections-slice';
import { hostSeen, pairingLost } from '../reducers/pairings-slice';
import { selectCommandRecords } from '../selectors/command-selectors';
import {
  selectCache,
  selectHasPermission,
  selectHost,
  selectHosts,
  selectIsPairingActive,
} from '../selectors/desktop-selectors';
import { selectNowMs } from '../selectors/session-selectors';
import type { Thunk } from '../store/store-types';
import { syncMessages } from './message-sync-thunks';
import { tickClock } from './phone-thunks';
import { applyEnvelope, readList, type ListReply } from './read-thunks';

const WHOLE_LISTS = ['incidents', 'places', 'attention', 'power'] as const;

/** Reads `/fleet`, then only the lists that are behind its revision. Resolves the `/fleet` reply. */
function readChangedLists(host: PairedHost): Thunk<Promise<ListReply>> {
  return async (dispatch, getState) => {
    const { nodes, epoch } = selectCache(getState(), host.id);
    const since = nodes.revision;
    const path = appendQuery('/fleet', since === null ? {} : { since, epoch });
    const fleetReply = await dispatch(readList({ host, path, list: 'nodes' }));
    const { envelope, route } = fleetReply;

    const cache = selectCache(getState(), host.id);
    if (cache.nodes.revision !== envelope.revision) {
      // The revision fell within an epoch, so the merge kept rows that the reply does not confirm.
      throw new DesktopError('invalidReply');
    }
    const isBehind = ({ revision }: { revision: number | null }) =>
      revision === null || revision < envelope.revision;
    const reads: Promise<unknown>[] = WHOLE_LISTS.filter(list =>
      isBehind(cache[list]),
    ).map(list =>
      dispatch(readList({ host, path: `/${list}`, list, firstRoute: route })),
    );
    if (isBehind(cache.messages)) {
      reads.push(dispatch(syncMessages(host, route)));
    }
    if (
      isBehind(cache.aiMessages) &&
      selectHasPermission(getState(), host.id, 'ai')
    ) {
      // A desktop without a working assistant still has a fleet to show.
      reads.push(
        dispatch(
          readList({
            host,
            path: '/ai',
            list: 'aiMessages',
            firstRoute: route,
          }),
        ).catch(getFailure),
      );
    }
    // Every read ends before the refresh does, so two refreshes never overlap.
    await Promise.allSettled(reads);
    await Promise.all(reads);
    return fleetReply;
  };
}

function queryUnknownCommands(host: PairedHost): Thunk<Promise<void>> {
  return async (dispatch, getState, { clients }) => {
    const records = selectCommandRecords(getState()).filter(
      ({ command, outcome, confirmedAtMs }) =>
        command.hostId === host.id &&
        outcome?.status === 'unknown' &&
        selectNowMs(getState()) - confirmedAtMs < COMMAND_RETENTION_MS,
    );
    await Promise.all(
      records.map(async record => {
        const { outcome, envelope } = await queryCommand(
          clients.getClient(host),
          record,
        );
        if (envelope) {
          dispatch(applyEnvelope(host, envelope, 'change'));
        }
        if (outcome.status !== 'unknown') {
          dispatch(commandSettled({ id: record.id, outcome }));
        }
      }),
    );
  };
}

/** The one refresh, for polls, pull-to-refresh and the background task. Never rejects. */
export function refreshDesktop(hostId: string): Thunk<Promise<void>> {
  return (dispatch, getState, { eventLog, runSerially }) =>
    runSerially(`refresh:${hostId}`, async () => {
      const host = selectHost(getState(), hostId);
      if (!host || host.pairingLoss) {
        return;
      }
      const startedAt = dispatch(tickClock());
      dispatch(refreshStarted({ hostId }));
      const result = await dispatch(readChangedLists(host)).then(
        ({ route, signedAtMs }) => ({ route, signedAtMs, failure: null }),
        (error: unknown) => ({ failure: getFailure(error) }),
      );
      if (!selectIsPairingActive(getState(), host)) {
        return;
      }
      const endedAt = dispatch(tickClock());
      if (result.failure === null) {
        // The clock may have been wrong at the start, which would date the data in the future.
        const { route, signedAtMs: nowMs } = result;
        dispatch(hostSeen({ hostId, nowMs }));
        dispatch(
          refreshSucceeded({
            hostId,
            route,
            startedAt: { ...startedAt, nowMs },
          }),
        );
        await dispatch(queryUnknownCommands(host));
        return;
      }
      const { failure } = result;
      if (failure === 'licenceInactive') {
        const nowMs = Math.min(startedAt.nowMs, endedAt.nowMs);
        dispatch(hostSeen({ hostId, nowMs }));
      }
      eventLog.recordFailure('refreshFailed', failure);
      dispatch(
        failure === 'revoked' || failure === 'keyMissing'
          ? pairingLost({ hostId, loss: failure })
          : refreshFailed({ hostId, failure }),
      );
    });
}

export function refreshAllDesktops(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectHosts(getState()).map(host => dispatch(refreshDesktop(host.id))),
    );
  };
}
