import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { PairedHost, PairingLoss } from '../../types';
import { hasSameItems } from '../../utils';
import type { SliceStorage } from '../store/slice-storage';

interface PairingsState {
  hosts: PairedHost[];
}

export const pairingsStorage: SliceStorage<PairingsState> = {
  key: 'pairings',
  version: 1,
  isDisposable: false,
  schema: v.object({
    hosts: v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        lanUrl: v.string(),
        meshUrl: v.nullable(v.string()),
        certPinSha256: v.string(),
        deviceKeyId: v.string(),
        licenceActive: v.boolean(),
        permissions: v.array(v.string()),
        pairedAt: v.string(),
        lastSeenAt: v.nullable(v.string()),
        pairingLoss: v.nullable(v.picklist(['revoked', 'keyMissing'])),
      }),
    ),
  }),
};

const initialState: PairingsState = { hosts: [] };

function findHost(state: PairingsState, hostId: string) {
  return state.hosts.find(host => host.id === hostId);
}

export const pairingsSlice = createSlice({
  name: 'pairings',
  initialState,
  reducers: {
    hostPaired(
      state,
      action: PayloadAction<{ hostId: string; host: PairedHost }>,
    ) {
      const index = state.hosts.findIndex(
        host => host.id === action.payload.hostId,
      );
      state.hosts[index === -1 ? state.hosts.length : index] =
        action.payload.host;
    },
    hostUnpaired(state, action: PayloadAction<{ hostId: string }>) {
      state.hosts = state.hosts.filter(
        host => host.id !== action.payload.hostId,
      );
    },
    pairingLost(
      state,
      action: PayloadAction<{ hostId: string; loss: PairingLoss }>,
    ) {
      const host = findHost(state, action.payload.hostId);
      if (host) {
        host.pairingLoss = action.payload.loss;
        host.permissions = [];
      }
    },
    hostAccessReported(
      state,
      action: PayloadAction<{
        hostId: string;
        licenceActive: boolean;
        permissions: string[];
      }>,
    ) {
      const { hostId, licenceActive, permissions } = action.payload;
      const host = findHost(state, hostId);
      if (host) {
        host.licenceActive = licenceActive;
        if (!hasSameItems(host.permissions, permissions)) {
          host.permissions = permissions;
        }
      }
    },
    hostSeen(state, action: PayloadAction<{ hostId: string; nowMs: number }>) {
      const host = findHost(state, action.payload.hostId);
      if (host) {
        host.lastSeenAt = new Date(action.payload.nowMs).toISOString();
      }
    },
  },
});

export const {
  hostPaired,
  hostUnpaired,
  pairingLost,
  hostAccessReported,
  hostSeen,
} = pairingsSlice.actions;

/** Matches each action after which nothing received from `payload.hostId` may remain. */
export const isHostDataReset = isAnyOf(hostPaired, hostUnpaired, pairingLost);
