import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SavedShellHost, ShellHostKey } from '../../types';
import type { SliceStorage } from '../store/slice-storage';

interface ShellHostsState {
  hosts: SavedShellHost[];
}

export const shellHostsStorage: SliceStorage<ShellHostsState> = {
  key: 'shellHosts',
  version: 1,
  isDisposable: false,
  schema: v.object({
    hosts: v.array(
      v.object({
        id: v.string(),
        label: v.string(),
        address: v.string(),
        port: v.number(),
        username: v.string(),
        authType: v.picklist(['password', 'key']),
        secretRef: v.string(),
        meshAddress: v.nullable(v.string()),
        jumpHostId: v.nullable(v.string()),
        trustedHostKey: v.nullable(
          v.object({ type: v.string(), fingerprint: v.string() }),
        ),
      }),
    ),
  }),
};

const initialState: ShellHostsState = { hosts: [] };

export const shellHostsSlice = createSlice({
  name: 'shellHosts',
  initialState,
  reducers: {
    shellHostSaved(state, { payload: host }: PayloadAction<SavedShellHost>) {
      const index = state.hosts.findIndex(({ id }) => id === host.id);
      state.hosts[index === -1 ? state.hosts.length : index] = host;
    },
    shellHostRemoved(state, action: PayloadAction<{ shellHostId: string }>) {
      state.hosts = state.hosts.filter(
        ({ id }) => id !== action.payload.shellHostId,
      );
    },
    shellHostKeyTrusted(
      state,
      action: PayloadAction<{ shellHostId: string; hostKey: ShellHostKey }>,
    ) {
      const { shellHostId, hostKey } = action.payload;
      const host = state.hosts.find(({ id }) => id === shellHostId);
      if (host) {
        host.trustedHostKey = hostKey;
      }
    },
  },
});

export const { shellHostSaved, shellHostRemoved, shellHostKeyTrusted } =
  shellHostsSlice.actions;
