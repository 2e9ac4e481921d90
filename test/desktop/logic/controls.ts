import type {
  DesktopData,
  ListName,
  Permission,
  Route,
  RowByList,
  WireMessage,
} from '../wire-types';
import { loadData } from './create-state';
import {
  acknowledgeIncidents,
  openIncident,
  resolveIncident,
  type NewIncident,
} from './incidents';
import { publishChanges } from './live-feed';
import { checkNodes, markStoppedProbes, runCheckRound } from './monitor';
import type { DesktopFaults } from './options';
import { removeDevice } from './pairing';
import { writeLog, type DesktopState } from './state';

/** Direct access to rows. Each write is one revision and one frame. */
export function createDataControls({ store }: DesktopState) {
  function putRows<List extends ListName>(
    list: List,
    rows: readonly RowByList[List][],
  ): void {
    store.runTransaction(() => rows.forEach(row => store.putRow(list, row)));
  }

  return {
    getRow: store.getRow.bind(store),
    getRows: store.getRows.bind(store),
    putRows,
    updateRow: store.updateRow.bind(store),
    /** Serves `row`, which may be any JSON value, as the row with `id`. */
    putMalformedRow: store.putMalformedRow.bind(store),
    removeRows(list: ListName, ids: readonly string[]): void {
      store.runTransaction(() => ids.forEach(id => store.removeRow(list, id)));
    },
    /** Appends `messages`, which are ordered oldest first. */
    addMessages: (messages: readonly WireMessage[]) =>
      putRows('messages', messages),
    pruneMessages: store.pruneMessages.bind(store),
    /** Publishes all writes made by `write` as one revision and one frame. */
    batchChanges(write: () => void): void {
      store.runTransaction(write);
    },
  };
}

/** Events on the desktop's side that no phone can cause. */
export function createEventControls(state: DesktopState) {
  const { store } = state;
  return {
    getFaults: (): DesktopFaults => ({ ...state.faults }),
    setFaults(faults: Partial<DesktopFaults>): void {
      const previousFaults = { ...state.faults };
      Object.assign(state.faults, faults);
      if (state.faults.licenceLapsed !== previousFaults.licenceLapsed) {
        store.commitRevision();
      }
      if (state.faults.allProbesStopped && !previousFaults.allProbesStopped) {
        markStoppedProbes(state, store.getRows('nodes'));
      }
      if (!state.faults.allProbesStopped && previousFaults.allProbesStopped) {
        void runCheckRound(state);
      }
    },
    setProbeStopped(nodeId: string, isStopped: boolean): void {
      const node = store.getRow('nodes', nodeId);
      if (!node) {
        throw new Error(`No node has id "${nodeId}"`);
      }
      if (isStopped) {
        state.stoppedProbeNodeIds.add(nodeId);
        markStoppedProbes(state, [node]);
      } else {
        state.stoppedProbeNodeIds.delete(nodeId);
        void checkNodes(state, [node]);
      }
    },
    /** Sets the routes on which the default probe finds the node in later checks. */
    setAnsweringRoutes(nodeId: string, routes: readonly Route[]): void {
      state.answeringRoutesByNodeId.set(nodeId, routes);
    },
    /** Applies to the device with `keyId`, or to every current and future device. */
    setPermissions(permissions: readonly Permission[], keyId?: string): void {
      if (keyId === undefined) {
        state.permissions = permissions;
      }
      for (const device of state.devices.values()) {
        if (keyId === undefined || device.keyId === keyId) {
          device.permissions = permissions;
        }
      }
      store.commitRevision();
    },
    /** Revokes the device with `keyId`, or every device. */
    revokeDevice(keyId?: string): void {
      const keyIds = keyId === undefined ? [...state.devices.keys()] : [keyId];
      keyIds.forEach(id => removeDevice(state, id));
    },
    /** As after a restore: revisions start over, and the lists that `data` has are replaced. */
    startNewEpoch(data: DesktopData = {}): void {
      loadData(state, data);
      writeLog(state, 'Restored from a backup');
      publishChanges(state, new Map());
    },
    /** As after a restore from a backup that is older than every command. */
    forgetCommands: () => state.ledger.clear(),
    setAiProvider(provider: string): void {
      state.aiProvider = provider;
      store.commitRevision();
    },
    /** Opens an incident with its alert and escalation, and returns its id. */
    openIncident: (incident: NewIncident) => openIncident(state, incident),
    resolveIncident: (incidentId: string, alertText = 'Back to normal.') =>
      resolveIncident(state, incidentId, alertText),
    acknowledgeAsColleague: (
      incidentIds: readonly string[],
      name = 'Priya Nair',
    ) => acknowledgeIncidents(state, incidentIds, name),
    /** Commands are recorded but do not run (202) until the returned function is called. */
    holdCommands(): () => void {
      let release = () => {};
      state.commandGate = new Promise(resolve => {
        release = resolve;
      });
      return release;
    },
  };
}
