import pMap from 'p-map';
import type { Recovery } from '../../types';
import { envelopeReceived } from '../reducers/cache-slice';
import { commandRecorded } from '../reducers/commands-slice';
import { refreshSucceeded } from '../reducers/connections-slice';
import { selectRow } from '../selectors/desktop-selectors';
import { selectIsForeground } from '../selectors/session-selectors';
import type { StartListener } from '../store/store-types';
import { startRecoveries, updateRecovery } from '../thunks/recovery-thunks';

// Leaves connections free for a command when one outlet feeds many nodes.
const MAX_CONCURRENT_READS = 2;

/** Follows each restarted node: after every refresh, and whenever its row changes. */
export const startRecoveryListener: StartListener = ({
  startListening,
  dispatch,
  getState,
}) => {
  function listRecoveries(hostId: string) {
    return selectIsForeground(getState())
      ? getState().recoveries.entries.filter(entry => entry.hostId === hostId)
      : [];
  }

  async function updateRecoveries(recoveries: Recovery[]) {
    await pMap(
      recoveries,
      ({ hostId, nodeId }) => dispatch(updateRecovery(hostId, nodeId)),
      { concurrency: MAX_CONCURRENT_READS },
    );
  }

  return [
    startListening({
      actionCreator: commandRecorded,
      effect: ({ payload }) => dispatch(startRecoveries(payload)),
    }),
    startListening({
      actionCreator: refreshSucceeded,
      effect: ({ payload }) => updateRecoveries(listRecoveries(payload.hostId)),
    }),
    startListening({
      actionCreator: envelopeReceived,
      effect: ({ payload: { hostId } }, { getOriginalState }) =>
        updateRecoveries(
          listRecoveries(hostId).filter(
            ({ nodeId }) =>
              selectRow(getState(), hostId, 'nodes', nodeId) !==
              selectRow(getOriginalState(), hostId, 'nodes', nodeId),
          ),
        ),
    }),
  ];
};
