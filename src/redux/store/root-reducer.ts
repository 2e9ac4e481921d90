import { combineReducers } from '@reduxjs/toolkit';
import { alertsSlice, alertsStorage } from '../reducers/alerts-slice';
import { cacheReducer, cacheStorage } from '../reducers/cache-slice';
import { commandsSlice, commandsStorage } from '../reducers/commands-slice';
import { confirmationSlice } from '../reducers/confirmation-slice';
import { connectionsSlice } from '../reducers/connections-slice';
import { pairingsSlice, pairingsStorage } from '../reducers/pairings-slice';
import {
  recoveriesSlice,
  recoveriesStorage,
} from '../reducers/recoveries-slice';
import {
  scanHistorySlice,
  scanHistoryStorage,
} from '../reducers/scan-history-slice';
import { sessionSlice } from '../reducers/session-slice';
import { settingsSlice, settingsStorage } from '../reducers/settings-slice';
import {
  shellHostsSlice,
  shellHostsStorage,
} from '../reducers/shell-hosts-slice';
import type { Persistence } from './persistence';

export function createRootReducer({ persistSlice }: Persistence) {
  return combineReducers({
    session: sessionSlice.reducer,
    connections: connectionsSlice.reducer,
    confirmation: confirmationSlice.reducer,
    pairings: persistSlice(pairingsStorage, pairingsSlice.reducer),
    settings: persistSlice(settingsStorage, settingsSlice.reducer),
    shellHosts: persistSlice(shellHostsStorage, shellHostsSlice.reducer),
    cache: persistSlice(cacheStorage, cacheReducer),
    commands: persistSlice(commandsStorage, commandsSlice.reducer),
    recoveries: persistSlice(recoveriesStorage, recoveriesSlice.reducer),
    alerts: persistSlice(alertsStorage, alertsSlice.reducer),
    scanHistory: persistSlice(scanHistoryStorage, scanHistorySlice.reducer),
  });
}
