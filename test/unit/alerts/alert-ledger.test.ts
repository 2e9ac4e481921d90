import fc from 'fast-check';
import type { AlertLedger, DesktopCache } from '../../../src/types';
import {
  createAlertLedger,
  EMPTY_DESKTOP_CACHE,
  groupAlerts,
  listGroupLedgerRows,
  MAX_ALERT_LEDGER_ROWS,
  mergeMessages,
  parseRows,
  planAnnouncements,
  putLedgerRows,
  TABLE_ROW_PARSERS,
  updateLedgerHistory,
} from '../../../src/utils';
import {
  buildIncident,
  buildMessage,
  buildNode,
  DAY_MS,
  MINUTE_MS,
  toIsoTime,
  type WireIncident,
  type WireMessage,
  type WireNode,
} from '../../desktop';

const PAIRED_AT_MS = Date.UTC(2027, 0, 5);
const NOW_MS = PAIRED_AT_MS + DAY_MS;

const buildMessageAt = (id: string, offsetMs: number) =>
  buildMessage({
    id,
    incidentId: id,
    sentAt: toIsoTime(PAIRED_AT_MS + offsetMs),
  });

/** Runs the rules as the announcing thunk does, with every notification shown and then dismissed. */
function createAnnouncer(
  nodes: WireNode[] = [],
  incidents: WireIncident[] = [],
) {
  const cache: DesktopCache = {
    ...EMPTY_DESKTOP_CACHE,
    nodes: {
      ...EMPTY_DESKTOP_CACHE.nodes,
      rows: parseRows(nodes, TABLE_ROW_PARSERS.nodes),
    },
    incidents: {
      ...EMPTY_DESKTOP_CACHE.incidents,
      rows: parseRows(incidents, TABLE_ROW_PARSERS.incidents),
    },
    messages: { ...EMPTY_DESKTOP_CACHE.messages, syncedThroughMs: 0 },
  };
  let ledger: AlertLedger = updateLedgerHistory(
    createAlertLedger(PAIRED_AT_MS),
    cache.messages,
    NOW_MS,
  );

  function deliverMessages(messages: WireMessage[], syncedThroughMs = 0) {
    cache.messages = {
      ...cache.messages,
      syncedThroughMs,
      rows: mergeMessages(cache.messages.rows, messages, []),
    };
    ledger = updateLedgerHistory(ledger, cache.messages, NOW_MS);
    const { groupsToShow } = planAnnouncements(
      groupAlerts(ledger, cache),
      () => false,
      20,
    );
    ledger = putLedgerRows(ledger, groupsToShow.flatMap(listGroupLedgerRows));
    return groupsToShow.flatMap(group =>
      group.newAlerts.map(({ message }) => message.id),
    );
  }

  return { deliverMessages, getLedger: () => ledger };
}

test('each message is announced once, in any order and with any repeats', () => {
  const batchesArbitrary = fc.array(fc.array(fc.nat(40), { maxLength: 12 }), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(batchesArbitrary, batches => {
      const { deliverMessages } = createAnnouncer();
      const announcedIds = batches.flatMap(batch =>
        deliverMessages(
          batch.map(index => buildMessageAt(`${index}`, index % 7)),
        ),
      );
      expect(announcedIds.sort()).toEqual(
        [...new Set(batches.flat().map(String))].sort(),
      );
    }),
    { seed: 7 },
  );
});

describe('past its row limit', () => {
  const messages = Array.from({ length: 1500 }, (_, index) =>
    buildMessageAt(`m${index}`, 1000 + index),
  );

  test('the ledger drops old rows without repeating their messages', () => {
    const { deliverMessages, getLedger } = createAnnouncer();
    deliverMessages(messages, NOW_MS);
    expect(deliverMessages(messages, NOW_MS)).toEqual([]);
    expect(getLedger().rows).toHaveLength(MAX_ALERT_LEDGER_ROWS);
  });

  test('the ledger still announces a message from a gap in the log', () => {
    const { deliverMessages } = createAnnouncer();
    deliverMessages(messages, PAIRED_AT_MS);
    deliverMessages([], PAIRED_AT_MS);
    expect(deliverMessages([buildMessageAt('missed', 500)], NOW_MS)).toEqual([
      'missed',
    ]);
  });
});

test.each([
  [
    'within a round of checks behind a healthy router',
    'ok',
    MINUTE_MS,
    'critical',
    1,
  ],
  [
    '10 minutes apart behind a healthy router',
    'ok',
    10 * MINUTE_MS,
    'critical',
    2,
  ],
  [
    '10 minutes apart behind a down router',
    'down',
    10 * MINUTE_MS,
    'critical',
    1,
  ],
  ['of rising severity behind a down router', 'down', MINUTE_MS, 'warning', 2],
] as const)(
  'two failures %s',
  (_name, routerHealth, gapMs, firstSeverity, expectedGroupCount) => {
    const { deliverMessages, getLedger } = createAnnouncer(
      [
        buildNode({ id: 'router', health: routerHealth }),
        ...['a', 'b'].map(id =>
          buildNode({ id, parentId: 'router', health: 'down' }),
        ),
      ],
      [
        buildIncident({
          id: 'a',
          openedAt: toIsoTime(PAIRED_AT_MS),
          nodeId: 'a',
          severity: firstSeverity,
        }),
        buildIncident({
          id: 'b',
          openedAt: toIsoTime(PAIRED_AT_MS),
          nodeId: 'b',
        }),
      ],
    );
    deliverMessages([buildMessageAt('a', 0)]);
    deliverMessages([buildMessageAt('b', gapMs)]);
    expect(new Set(getLedger().rows.map(row => row.group?.key)).size).toBe(
      expectedGroupCount,
    );
  },
);
