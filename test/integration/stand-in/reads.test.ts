import fc from 'fast-check';
import {
  ALL_PERMISSIONS,
  buildIncident,
  buildMessage,
  buildNode,
  createSeededRandom,
  DAY_MS,
  generateFleet,
  toIsoTime,
} from '../../desktop';
import {
  createPairedDesktop,
  installFakeClock,
  START_TIME,
} from './desktop-fixture';
import { buildErrorReply } from './signing-client';

installFakeClock();

describe('fleet', () => {
  const data = {
    nodes: [buildNode({ id: 'a', sshPort: 22 }), buildNode({ id: 'b' })],
  };

  test('a delta has only the nodes changed after since', async () => {
    const { desktop, client } = await createPairedDesktop({ data });
    desktop.updateRow('nodes', 'a', { name: 'earlier' });
    const { revision, epoch } = (await client.get('/fleet')).body;
    desktop.updateRow('nodes', 'b', { name: 'later' });
    expect(
      (await client.get(`/fleet?since=${revision}&epoch=${epoch}`)).body,
    ).toMatchObject({ partial: true, nodes: [{ name: 'later' }] });
  });

  test('a whole fleet plus a later delta equals the current fleet', async () => {
    const editList = fc.array(
      fc.record({
        id: fc.constantFrom('a', 'b', 'c'),
        name: fc.option(fc.string(), { freq: 2 }),
      }),
    );
    const property = fc.asyncProperty(
      editList,
      editList,
      async (earlierEdits, laterEdits) => {
        const { desktop, client } = await createPairedDesktop({ data });
        const applyEdit = ({ id, name }) =>
          name === null
            ? desktop.removeRows('nodes', [id])
            : desktop.putRows('nodes', [buildNode({ id, name })]);
        earlierEdits.forEach(applyEdit);
        const whole = (await client.get('/fleet')).body;
        laterEdits.forEach(applyEdit);
        const delta = (
          await client.get(
            `/fleet?since=${whole.revision}&epoch=${whole.epoch}`,
          )
        ).body;
        const merged = new Map(
          [...whole.nodes, ...delta.nodes].map(node => [node.id, node]),
        );
        delta.removed?.nodes.forEach(id => merged.delete(id));
        expect(merged).toEqual(
          new Map(desktop.getRows('nodes').map(node => [node.id, node])),
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test.each([
    ['a new epoch', desktop => desktop.startNewEpoch()],
    ['a minimal desktop', desktop => desktop.setFaults({ minimal: true })],
  ])('%s answers since with the whole fleet', async (_, prepare) => {
    const { desktop, client } = await createPairedDesktop({ data });
    const epoch = desktop.getEpoch();
    prepare(desktop);
    const { body } = await client.get(`/fleet?since=1&epoch=${epoch}`);
    expect([body.partial, body.nodes.length]).toEqual([undefined, 2]);
  });

  test('a minimal desktop sends no optional field', async () => {
    const { desktop, client } = await createPairedDesktop({ data });
    desktop.setFaults({ minimal: true });
    expect(JSON.stringify(await client.get('/fleet'))).not.toMatch(
      /sshPort|checkedAt/,
    );
  });

  test('checkedAt can be made old', async () => {
    const { desktop, client } = await createPairedDesktop({ data });
    desktop.setFaults({ checkedAtAgeMs: 14 * DAY_MS });
    expect((await client.get('/fleet')).body.checkedAt).toBe(
      toIsoTime(START_TIME - 14 * DAY_MS),
    );
  });

  test('a malformed row is served as given and skipped by checks', async () => {
    const { desktop, client } = await createPairedDesktop({ data });
    desktop.putMalformedRow('nodes', 'a', null);
    await desktop.runChecks();
    expect((await client.get('/fleet')).body.nodes).toEqual([
      null,
      data.nodes[1],
    ]);
  });

  test('a lapsed licence removes the lists from reads and frames', async () => {
    const { desktop, client, frames } = await createPairedDesktop({ data });
    desktop.setFaults({ licenceLapsed: true });
    desktop.updateRow('nodes', 'a', { name: 'hidden' });
    const expected = {
      licenceActive: false,
      permissions: ALL_PERMISSIONS,
      revision: 3,
      epoch: desktop.getEpoch(),
    };
    expect([(await client.get('/fleet')).body, frames.at(-1)]).toEqual([
      expected,
      expected,
    ]);
  });
});

describe('messages', () => {
  const data = {
    messages: ['1', '2', '3', '4', '5'].map(id => buildMessage({ id })),
  };

  test.each([
    ['limit=2', ['5', '4'], true],
    ['limit=5', ['5', '4', '3', '2', '1'], false],
    ['after=1&limit=2', ['3', '2'], true],
    ['after=3&limit=2', ['5', '4'], false],
    ['after=5', [], false],
    ['before=5&limit=2', ['4', '3'], true],
    ['before=3&limit=2', ['2', '1'], false],
  ])('?%s gives %j, more: %s', async (query, expectedIds, more) => {
    const { client } = await createPairedDesktop({ data });
    expect((await client.get(`/messages?${query}`)).body).toMatchObject({
      messages: expectedIds.map(id => ({ id })),
      more,
    });
  });

  test('a pruned cursor answers 404', async () => {
    const { desktop, client } = await createPairedDesktop({ data });
    desktop.pruneMessages(2);
    expect(await client.get('/messages?after=3')).toEqual(
      buildErrorReply(404, 'notFound'),
    );
  });
});

test('incidents are the unresolved ones and the 200 resolved last', async () => {
  const resolved = Array.from({ length: 201 }, (_, index) =>
    buildIncident({
      id: `resolved-${index}`,
      state: 'resolved',
      resolvedAt: toIsoTime(index),
    }),
  );
  const open = buildIncident();
  const { client } = await createPairedDesktop({
    data: { incidents: [open, ...resolved] },
  });
  expect((await client.get('/incidents')).body.incidents).toEqual([
    open,
    ...resolved.slice(1),
  ]);
});

test('an idle feed carries a heartbeat every 10 s', async () => {
  const { frames } = await createPairedDesktop();
  await jest.advanceTimersByTimeAsync(25_000);
  expect(frames.map(frame => frame.revision)).toEqual([1, 1]);
});

describe('generated data', () => {
  const options = {
    nodeCount: 103,
    placeCount: 7,
    messageCount: 300,
    openIncidentCount: 20,
    seed: 5,
  };

  test('a fleet has the requested number of distinct rows', () => {
    const { nodes, places, messages, incidents } = generateFleet(options);
    expect(
      [nodes, places, messages, incidents].map(
        rows => new Set(rows.map(row => row.id)).size,
      ),
    ).toEqual([103, 7, 300, 20]);
  });

  test('the same seeds give the same frames', async () => {
    async function recordFrames() {
      const { desktop, frames } = await createPairedDesktop({
        data: generateFleet(options),
        random: createSeededRandom(9),
        probe: () => null,
      });
      await desktop.runChecks();
      await desktop.runChecks();
      return frames;
    }
    const firstFrames = await recordFrames();
    expect(firstFrames).toHaveLength(1);
    expect(await recordFrames()).toEqual(firstFrames);
  });
});
