import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {
  DesktopCache,
  Envelope,
  EnvelopeSource,
  MessageLog,
} from '../../types';
import { EMPTY_DESKTOP_CACHE, mergeEnvelope } from '../../utils';
import type { SliceStorage } from '../store/slice-storage';
import { refreshSucceeded } from './connections-slice';
import { isHostDataReset } from './pairings-slice';

interface CacheState {
  byHostId: Record<string, DesktopCache>;
}

const optionalNumber = v.nullable(v.number());
const optionalString = v.nullable(v.string());

// Rows were validated on arrival; validating them again would delay every launch.
const rowsSchema = v.custom<readonly never[]>(Array.isArray);

const tableSchema = v.object({
  rows: rowsSchema,
  revision: optionalNumber,
  newerRevisions: v.array(v.tuple([v.string(), v.number()])),
});

export const cacheStorage: SliceStorage<CacheState> = {
  key: 'cache',
  version: 1,
  isDisposable: true,
  schema: v.object({
    byHostId: v.record(
      v.string(),
      v.object({
        nodes: tableSchema,
        places: tableSchema,
        incidents: tableSchema,
        attention: tableSchema,
        power: tableSchema,
        aiMessages: tableSchema,
        epoch: optionalString,
        revision: optionalNumber,
        checkedAt: optionalString,
        aiProvider: optionalString,
        messages: v.object({
          rows: rowsSchema,
          revision: optionalNumber,
          afterId: optionalString,
          syncedThroughMs: optionalNumber,
          beforeId: optionalString,
        }),
        syncedAtMs: optionalNumber,
      }),
    ),
  }),
};

export const envelopeReceived = createAction<{
  hostId: string;
  envelope: Envelope;
  source: EnvelopeSource;
}>('cache/envelopeReceived');

export const messageCursorMoved = createAction<{
  hostId: string;
  cursor: Partial<Omit<MessageLog, 'rows'>>;
}>('cache/messageCursorMoved');

function updateCache(
  state: CacheState,
  hostId: string,
  update: (cache: DesktopCache) => DesktopCache,
): CacheState {
  return {
    byHostId: {
      ...state.byHostId,
      [hostId]: update(state.byHostId[hostId] ?? EMPTY_DESKTOP_CACHE),
    },
  };
}

/** A plain reducer: Immer would traverse and freeze every row of every reply. */
export function cacheReducer(
  state: CacheState = { byHostId: {} },
  action: UnknownAction,
): CacheState {
  if (envelopeReceived.match(action)) {
    const { hostId, envelope, source } = action.payload;
    return updateCache(state, hostId, cache =>
      mergeEnvelope(cache, envelope, source),
    );
  }
  if (messageCursorMoved.match(action)) {
    const { hostId, cursor } = action.payload;
    return updateCache(state, hostId, cache => ({
      ...cache,
      messages: { ...cache.messages, ...cursor },
    }));
  }
  if (refreshSucceeded.match(action)) {
    const { hostId, startedAt } = action.payload;
    return updateCache(state, hostId, cache => ({
      ...cache,
      syncedAtMs: startedAt.nowMs,
    }));
  }
  if (isHostDataReset(action)) {
    const byHostId = { ...state.byHostId };
    delete byHostId[action.payload.hostId];
    return { byHostId };
  }
  return state;
}
