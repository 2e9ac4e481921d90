import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure, Route } from '../../types';
import { isHostDataReset } from './pairings-slice';
import type { ClockReading } from './session-slice';

interface Connection {
  /** The route of the last complete refresh; null after a failed one. */
  route: Route | null;
  /** Why the last refresh failed. */
  failure: Failure | null;
  isRefreshing: boolean;
  isLive: boolean;
  /** When the last complete refresh of this process began. */
  syncedAtElapsedMs: number | null;
}

interface ConnectionsState {
  byHostId: Record<string, Connection>;
}

export const INITIAL_CONNECTION: Connection = {
  route: null,
  failure: null,
  isRefreshing: false,
  isLive: false,
  syncedAtElapsedMs: null,
};

const initialState: ConnectionsState = { byHostId: {} };

function updateConnection(
  state: ConnectionsState,
  hostId: string,
  changes: Partial<Connection>,
) {
  state.byHostId[hostId] = {
    ...INITIAL_CONNECTION,
    ...state.byHostId[hostId],
    ...changes,
  };
}

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    refreshStarted(state, action: PayloadAction<{ hostId: string }>) {
      updateConnection(state, action.payload.hostId, { isRefreshing: true });
    },
    refreshSucceeded(
      state,
      action: PayloadAction<{
        hostId: string;
        route: Route;
        startedAt: ClockReading;
      }>,
    ) {
      const { hostId, route, startedAt } = action.payload;
      updateConnection(state, hostId, {
        isRefreshing: false,
        failure: null,
        route,
        syncedAtElapsedMs: startedAt.elapsedMs,
      });
    },
    refreshFailed(
      state,
      action: PayloadAction<{ hostId: string; failure: Failure }>,
    ) {
      const { hostId, failure } = action.payload;
      updateConnection(state, hostId, {
        isRefreshing: false,
        failure,
        route: null,
      });
    },
    liveStateChanged(
      state,
      action: PayloadAction<{ hostId: string; isLive: boolean }>,
    ) {
      const connection = state.byHostId[action.payload.hostId];
      if (connection) {
        connection.isLive = action.payload.isLive;
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isHostDataReset, (state, action) => {
      delete state.byHostId[action.payload.hostId];
    }),
});

export const {
  refreshStarted,
  refreshSucceeded,
  refreshFailed,
  liveStateChanged,
} = connectionsSlice.actions;
