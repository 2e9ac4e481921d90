import fc from 'fast-check';
import { MAX_STORED_MESSAGES } from '../../../src/constants';
import {
  EMPTY_DESKTOP_CACHE,
  isNewestEnvelope,
  mergeEnvelope,
  mergeMessages,
} from '../../../src/utils';
import { buildMessage, buildNode } from '../../desktop';

fc.configureGlobal({ seed: 1, numRuns: 500 });

function buildEnvelope(fields) {
  return {
    epoch: 'a',
    partial: false,
    removed: {},
    checkedAt: null,
    provider: null,
    ...fields,
  };
}

const getNamesById = cache =>
  Object.fromEntries(cache.nodes.rows.map(node => [node.id, node.name]));

/** One frame per edit, and a whole read after each edit that has `isPolled`. */
function recordHistory(edits) {
  const nodeById = new Map();
  const deliveries = edits.flatMap(
    ({ id, isRemoval, isPolled, frameOrder, pollOrder }, index) => {
      const revision = index + 1;
      const node = buildNode({ id, name: `r${revision}` });
      if (isRemoval) {
        nodeById.delete(id);
      } else {
        nodeById.set(id, node);
      }
      const change = isRemoval
        ? { removed: { nodes: [id] } }
        : { nodes: [node] };
      const frame = {
        order: frameOrder,
        source: 'change',
        envelope: buildEnvelope({ revision, partial: true, ...change }),
      };
      const poll = {
        order: pollOrder,
        source: 'fleetRead',
        envelope: buildEnvelope({ revision, nodes: [...nodeById.values()] }),
      };
      return isPolled ? [frame, poll] : [frame];
    },
  );
  return { deliveries, finalNodes: [...nodeById.values()] };
}

test('frames and polls give the final state in any order of arrival', () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    isRemoval: fc.boolean(),
    isPolled: fc.boolean(),
    frameOrder: fc.nat(),
    pollOrder: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(edit), edits => {
      const { deliveries, finalNodes } = recordHistory(edits);

      const cache = deliveries
        .sort((left, right) => left.order - right.order)
        .reduce(
          (held, { envelope, source }) => mergeEnvelope(held, envelope, source),
          EMPTY_DESKTOP_CACHE,
        );

      expect(getNamesById(cache)).toEqual(
        getNamesById({ nodes: { rows: finalNodes } }),
      );
    }),
  );
});

describe('with a fleet read at revision 5', () => {
  const cache = mergeEnvelope(
    EMPTY_DESKTOP_CACHE,
    buildEnvelope({ revision: 5, nodes: [buildNode()] }),
    'fleetRead',
  );

  test('a frame does not move the since cursor', () => {
    const frame = buildEnvelope({
      revision: 9,
      partial: true,
      nodes: [buildNode({ id: 'new' })],
    });

    expect(mergeEnvelope(cache, frame, 'change').nodes.revision).toBe(5);
  });

  test('an identical whole list keeps the array', () => {
    const poll = buildEnvelope({
      revision: 6,
      nodes: structuredClone(cache.nodes.rows),
    });

    expect(mergeEnvelope(cache, poll, 'fleetRead').nodes.rows).toBe(
      cache.nodes.rows,
    );
  });

  test('an older envelope does not decide the licence or permissions', () => {
    expect(isNewestEnvelope(cache, buildEnvelope({ revision: 4 }))).toBe(false);
  });

  test('a delta in a new epoch does not count as a whole fleet', () => {
    const delta = buildEnvelope({
      epoch: 'b',
      revision: 1,
      partial: true,
      nodes: [],
    });

    expect(mergeEnvelope(cache, delta, 'fleetRead').nodes.revision).toBeNull();
  });
});

test('the message log evicts its oldest message at the limit', () => {
  const buildMessageAt = second =>
    buildMessage({
      id: `m${second}`,
      sentAt: new Date(second * 1000).toISOString(),
    });
  const inputs = Array.from({ length: MAX_STORED_MESSAGES }, (_, index) =>
    buildMessageAt(MAX_STORED_MESSAGES - index),
  );

  const messages = mergeMessages(
    mergeMessages([], inputs, []),
    [buildMessageAt(30_000)],
    [],
  );

  expect([messages.length, messages[0].id, messages.at(-1).id]).toEqual([
    MAX_STORED_MESSAGES,
    'm30000',
    'm2',
  ]);
});
