import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_SCAN_RESULTS } from '../../constants';
import type { ScanResult } from '../../types';
import { hasSameItems } from '../../utils';
import type { SliceStorage } from '../store/slice-storage';

const stringsSchema = v.array(v.string());

const networkReportSchema = v.object({
  connection: v.picklist(['wifi', 'ethernet', 'cellular', 'other', 'none']),
  wifiName: v.nullable(v.string()),
  subnets: stringsSchema,
  ipv4Addresses: stringsSchema,
  ipv6Addresses: stringsSchema,
  meshStatus: v.picklist(['tailscale', 'mesh', 'vpn', 'off']),
  tunnelAddresses: stringsSchema,
});

const discoveryReportSchema = v.object({
  services: v.array(
    v.object({
      type: v.string(),
      name: v.string(),
      hostName: v.nullable(v.string()),
      addresses: stringsSchema,
      port: v.number(),
      txt: v.array(v.tuple([v.string(), v.string()])),
    }),
  ),
  searchedTypes: stringsSchema,
  failedTypes: stringsSchema,
  isTruncated: v.boolean(),
});

const portReportSchema = v.object({
  host: v.string(),
  portCount: v.number(),
  probes: v.array(
    v.object({
      port: v.number(),
      outcome: v.picklist([
        'open',
        'refused',
        'noRoute',
        'unknownHost',
        'timeout',
        'other',
      ]),
      latencyMs: v.nullable(v.number()),
    }),
  ),
});

const commonEntries = { id: v.string(), target: v.string(), at: v.string() };

const resultSchema = v.variant('kind', [
  v.object({
    ...commonEntries,
    kind: v.literal('network'),
    payload: networkReportSchema,
  }),
  v.object({
    ...commonEntries,
    kind: v.literal('discovery'),
    payload: discoveryReportSchema,
  }),
  v.object({
    ...commonEntries,
    kind: v.literal('ports'),
    payload: portReportSchema,
  }),
]);

interface ScanHistoryState {
  /** Newest first. */
  results: ScanResult[];
}

export const scanHistoryStorage: SliceStorage<ScanHistoryState> = {
  key: 'scanHistory',
  version: 1,
  isDisposable: false,
  schema: v.object({ results: v.array(resultSchema) }),
};

const initialState: ScanHistoryState = { results: [] };

/** Network Check saves on every visit, so its repeats would otherwise evict all other results. */
function isRepeatedNetworkCheck(older: ScanResult, newer: ScanResult): boolean {
  if (older.kind !== 'network' || newer.kind !== 'network') {
    return false;
  }
  const wifiName = older.payload.wifiName ?? newer.payload.wifiName;
  return (
    wifiName === newer.payload.wifiName &&
    hasSameItems(older.payload.subnets, newer.payload.subnets) &&
    hasSameItems(older.payload.ipv4Addresses, newer.payload.ipv4Addresses)
  );
}

export const scanHistorySlice = createSlice({
  name: 'scanHistory',
  initialState,
  reducers: {
    scanResultAdded(state, { payload: result }: PayloadAction<ScanResult>) {
      const olderResults = state.results.filter(
        older => !isRepeatedNetworkCheck(older, result),
      );
      state.results = [result, ...olderResults].slice(0, MAX_SCAN_RESULTS);
    },
    scanHistoryCleared(state) {
      state.results = [];
    },
  },
});

export const { scanResultAdded, scanHistoryCleared } = scanHistorySlice.actions;
