import {
  ALL_PERMISSIONS,
  buildAttentionItem,
  buildNode,
  buildPowerTarget,
  DAY_MS,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';
import {
  createPairedDesktop,
  installFakeClock,
  moveClock,
  START_TIME,
} from './desktop-fixture';
import { buildErrorReply } from './signing-client';

const CONFLICT = buildErrorReply(409, 'conflict');

let desktop;
let client;
let frames;

installFakeClock();

beforeEach(async () => {
  ({ desktop, client, frames } = await createPairedDesktop({
    aiProvider: 'Test AI',
    data: {
      nodes: [
        buildNode({ id: 'nas', health: 'down', parentId: 'router' }),
        buildNode({ id: 'router', health: 'down' }),
      ],
      power: [
        buildPowerTarget({ id: 'outlet', protectsNodeIds: ['nas'] }),
        buildPowerTarget({ id: 'ups', kind: 'ups' }),
      ],
      attention: [
        buildAttentionItem({
          id: 'approval',
          expiresAt: toIsoTime(START_TIME + MINUTE_MS),
        }),
      ],
    },
  }));
});

describe('ledger', () => {
  const sendReboot = (fields = {}) =>
    client.sendCommand('/fleet/nas/reboot', { commandId: 'c1', ...fields });

  test('concurrent copies of a command run once and get the same reply', async () => {
    const [first, second] = await Promise.all([sendReboot(), sendReboot()]);
    expect(second).toEqual(first);
    expect(desktop.powerEvents).toEqual([
      { action: 'reboot', targetId: 'nas' },
    ]);
  });

  test('a new id past notAfter is refused without running', async () => {
    expect(await sendReboot({ notAfter: toIsoTime(START_TIME - 1) })).toEqual(
      CONFLICT,
    );
    expect(desktop.executedCommands).toEqual([]);
  });

  test('a known id past notAfter gets its stored reply', async () => {
    const notAfter = toIsoTime(START_TIME + MINUTE_MS);
    const reply = await sendReboot({ notAfter });
    moveClock(2 * MINUTE_MS);
    expect(await sendReboot({ notAfter })).toEqual(reply);
  });

  test('a running command answers 202, then its reply', async () => {
    const release = desktop.holdCommands();
    const pendingReply = sendReboot();
    expect((await client.get('/commands/c1')).status).toBe(202);
    release();
    expect(await pendingReply).toEqual(await client.get('/commands/c1'));
  });

  test.each([
    [DAY_MS, 200],
    [DAY_MS + 1, 404],
  ])('a reply that is %i ms old answers %i', async (ageMs, expectedStatus) => {
    await sendReboot();
    moveClock(ageMs);
    expect((await client.get('/commands/c1')).status).toBe(expectedStatus);
  });

  test('a stored reply is readable with a lapsed licence', async () => {
    const reply = await sendReboot();
    desktop.setFaults({ licenceLapsed: true });
    expect(await client.get('/commands/c1')).toEqual(reply);
  });
});

test.each([
  ['/incidents/acknowledge', 'incidents'],
  ['/incidents/any/notes', 'incidents'],
  ['/fleet/mute', 'incidents'],
  ['/fleet/nas/reboot', 'power'],
  ['/fleet/nas/power-cycle', 'power'],
  ['/power/outlet/on', 'power'],
  ['/power/outlet/off', 'power'],
  ['/power/outlet/cycle', 'power'],
  ['/attention/approval/decision', 'approvals'],
  ['/ai', 'ai'],
  ['/ai/any/decision', 'ai'],
])('%s needs the %s permission', async (path, permission) => {
  desktop.setPermissions(ALL_PERMISSIONS.filter(name => name !== permission));
  expect(await client.sendCommand(path)).toEqual(
    buildErrorReply(403, 'forbidden'),
  );
});

test('check now needs no permission', async () => {
  desktop.setPermissions([]);
  expect(
    (await client.sendCommand('/fleet/nas/check')).body.checks,
  ).toMatchObject([{ ok: false }]);
});

test.each([
  ['/fleet/nas/reboot', { commandId: undefined }, 400],
  ['/fleet/nas/reboot', { notAfter: 'soon' }, 400],
  ['/power/ups/off', {}, 400],
  ['/attention/approval/decision', { approve: 'yes' }, 400],
  ['/fleet/missing/reboot', {}, 404],
  ['/fleet/mute', { nodeIds: ['nas', 'missing'], until: null }, 404],
])(
  '%s with %j answers %i and changes nothing',
  async (path, fields, expectedStatus) => {
    expect((await client.sendCommand(path, fields)).status).toBe(
      expectedStatus,
    );
    expect([frames, desktop.powerEvents]).toEqual([[], []]);
  },
);

describe('power', () => {
  test.each(['/power/outlet/cycle', '/fleet/nas/power-cycle'])(
    '%s switches the outlet off, then on',
    async path => {
      await client.sendCommand(path);
      await jest.advanceTimersByTimeAsync(5_000);
      expect(frames.map(frame => frame.power[0].state)).toEqual(['off', 'on']);
    },
  );

  test('an outlet switched off during a cycle stays off', async () => {
    await client.sendCommand('/power/outlet/cycle');
    await client.sendCommand('/power/outlet/off');
    await jest.advanceTimersByTimeAsync(5_000);
    expect(desktop.getRow('power', 'outlet').state).toBe('off');
  });
});

describe('approvals', () => {
  const sendApproval = () =>
    client.sendCommand('/attention/approval/decision', { approve: true });

  test.each([
    ['already settled', sendApproval],
    ['expired', () => moveClock(MINUTE_MS)],
  ])('one that is %s answers 409', async (_, prepare) => {
    await prepare();
    expect(await sendApproval()).toEqual(CONFLICT);
  });
});

describe('assistant', () => {
  async function askQuestion(question) {
    await client.sendCommand('/ai', { question, provider: 'Test AI' });
    await jest.advanceTimersByTimeAsync(2_000);
    const [, answer, card] = desktop.getRows('aiMessages');
    return { answer, card };
  }

  test('a question for a replaced provider is refused', async () => {
    desktop.setAiProvider('Other AI');
    expect(
      await client.sendCommand('/ai', {
        question: 'Hello',
        provider: 'Test AI',
      }),
    ).toEqual(CONFLICT);
  });

  test('an answer grows over several frames, each with its whole text so far', async () => {
    const { answer } = await askQuestion('What is down?');
    const versions = frames
      .flatMap(frame => frame.aiMessages)
      .filter(({ id }) => id === answer.id);
    expect(versions.map(({ growing }) => growing)).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
    expect(
      versions.every(({ markdown }) => answer.markdown.startsWith(markdown)),
    ).toBe(true);
  });

  test.each([
    ['What is down?', '| nas | Down |'],
    ['Tell me about NAS', '```sh\nping -c 3 192.168.10.20\n```'],
    ['Is any UPS on battery?', '| ups | Mains |'],
    ['What needs attention?', 'Waiting for approval'],
    ['What happened overnight?', 'No incident'],
  ])('"%s" is answered from the fleet', async (question, expectedText) => {
    expect((await askQuestion(question)).answer.markdown).toContain(
      expectedText,
    );
  });

  test.each([
    [[], []],
    [[false, true], []],
    [[true, true], [{ action: 'cycle', targetId: 'router' }]],
  ])(
    'the decisions %j on a step for the root of an outage run %j',
    async (decisions, expectedEvents) => {
      const { card } = await askQuestion('What is down?');
      for (const approve of decisions) {
        await client.sendCommand(`/ai/${card.id}/decision`, { approve });
      }
      expect(desktop.powerEvents).toEqual(expectedEvents);
    },
  );
});
