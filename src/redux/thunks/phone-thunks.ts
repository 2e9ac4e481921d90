import type { Clock } from '../../types';
import {
  clockTicked,
  networkRead,
  type ClockReading,
} from '../reducers/session-slice';
import { selectNetworkSnapshot } from '../selectors/session-selectors';
import type { Thunk } from '../store/store-types';

export function readClock(clock: Clock): ClockReading {
  return { nowMs: clock.getWallTimeMs(), elapsedMs: clock.getElapsedMs() };
}

export function tickClock(): Thunk<ClockReading> {
  return (dispatch, _getState, { phone }) =>
    dispatch(clockTicked(readClock(phone.clock))).payload;
}

/** Reads the network again. The stored snapshot keeps its identity unless it changed. */
export function readNetwork(): Thunk<Promise<void>> {
  return (dispatch, getState, { phone, eventLog, runSerially }) =>
    runSerially('network', async () => {
      try {
        const snapshot = await phone.network.readSnapshot();
        if (
          JSON.stringify(snapshot) !==
          JSON.stringify(selectNetworkSnapshot(getState()))
        ) {
          dispatch(networkRead(snapshot));
        }
      } catch (error) {
        eventLog.recordError('networkReadFailed', error);
      }
    });
}
