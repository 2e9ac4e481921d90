import type {
  DesktopCache,
  Envelope,
  EnvelopeSource,
  Table,
  TableName,
  TableRows,
  Tables,
} from '../../types';
import { mergeMessages } from './message-merge';
import { TABLE_ROW_PARSERS } from './record-parsers';
import { mergeTable } from './table-merge';

function mapTables(
  getTable: <Name extends TableName>(name: Name) => Table<TableRows[Name]>,
): Tables {
  return {
    nodes: getTable('nodes'),
    places: getTable('places'),
    incidents: getTable('incidents'),
    attention: getTable('attention'),
    power: getTable('power'),
    aiMessages: getTable('aiMessages'),
  };
}

export const EMPTY_DESKTOP_CACHE: DesktopCache = {
  ...mapTables(() => ({ rows: [], revision: null, newerRevisions: [] })),
  epoch: null,
  revision: null,
  checkedAt: null,
  aiProvider: null,
  messages: {
    rows: [],
    revision: null,
    afterId: null,
    syncedThroughMs: null,
    beforeId: null,
  },
  syncedAtMs: null,
};

/** Resets every cursor and keeps the rows, which the next reads replace. */
function startEpoch(cache: DesktopCache, epoch: string): DesktopCache {
  const tables: Tables = cache;
  return {
    ...cache,
    ...mapTables(name => ({
      rows: tables[name].rows,
      revision: null,
      newerRevisions: [],
    })),
    epoch,
    revision: null,
    messages: {
      ...cache.messages,
      revision: null,
      afterId: null,
      beforeId: null,
    },
  };
}

/** Whether the licence and permissions in `envelope` supersede those already seen. */
export function isNewestEnvelope(
  cache: DesktopCache,
  envelope: Envelope,
): boolean {
  return (
    envelope.epoch !== cache.epoch ||
    envelope.revision >= (cache.revision ?? -Infinity)
  );
}

/** The one merge for polls, live frames and command replies. */
export function mergeEnvelope(
  heldCache: DesktopCache,
  envelope: Envelope,
  source: EnvelopeSource,
): DesktopCache {
  const cache =
    envelope.epoch === heldCache.epoch
      ? heldCache
      : startEpoch(heldCache, envelope.epoch);
  const heldTables: Tables = cache;
  const isNewest = isNewestEnvelope(cache, envelope);

  const tables = mapTables(name => {
    const inputs = envelope[name];
    const removedIds = envelope.removed[name];
    if (!inputs && !removedIds) {
      return heldTables[name];
    }
    const isPartial = envelope.partial || !inputs;
    // Only `/fleet` is asked for a delta, and only when the table has a revision to start from.
    const isDelta =
      source === 'fleetRead' && heldTables[name].revision !== null;
    const update = {
      inputs: inputs ?? [],
      removedIds: removedIds ?? [],
      revision: envelope.revision,
      isPartial,
      // Only a `/fleet` reply may move the `since` cursor, which is the revision of `nodes`.
      isRead:
        source === (name === 'nodes' ? 'fleetRead' : 'read') &&
        (!isPartial || isDelta),
    };
    return mergeTable(heldTables[name], update, TABLE_ROW_PARSERS[name]);
  });

  return {
    ...cache,
    ...tables,
    revision: isNewest ? envelope.revision : cache.revision,
    checkedAt:
      source === 'fleetRead' && envelope.nodes
        ? envelope.checkedAt
        : cache.checkedAt,
    aiProvider:
      tables.aiMessages === cache.aiMessages
        ? cache.aiProvider
        : (envelope.provider ?? cache.aiProvider),
    messages: {
      ...cache.messages,
      rows: mergeMessages(
        cache.messages.rows,
        envelope.messages ?? [],
        envelope.removed.messages ?? [],
      ),
    },
  };
}
