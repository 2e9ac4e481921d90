import {
  buildNode,
  buildPlace,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';
import {
  createPairedDesktop,
  installFakeClock,
  moveClock,
  START_TIME,
} from './desktop-fixture';

let desktop;
let client;

installFakeClock();

beforeEach(async () => {
  ({ desktop, client } = await createPairedDesktop({
    data: {
      places: [buildPlace({ id: 'Studio' })],
      nodes: [
        buildNode({
          id: 'nas',
          placeId: 'Studio',
          meshAddress: '100.84.10.21',
        }),
      ],
    },
  }));
});

/** Runs one round for each argument: the only route that answers, or 'none'. */
async function runRounds(...answeringRoutes) {
  for (const route of answeringRoutes) {
    desktop.setAnsweringRoutes('nas', route === 'none' ? [] : [route]);
    await desktop.runChecks();
  }
}

async function failNode() {
  await runRounds('none', 'none');
  return desktop.getRows('incidents')[0].id;
}

async function readMessages() {
  return (await client.get('/messages')).body.messages;
}

describe('verdicts', () => {
  test.each([
    [['none'], 'up', 'ok'],
    [['none', 'none'], 'down', 'down'],
    [['none', 'lan', 'none'], 'up', 'ok'],
    [['mesh'], 'viaMesh', 'warning'],
    [['none', 'none', 'lan'], 'up', 'ok'],
  ])('the rounds %j give %s and %s', async (rounds, reachability, health) => {
    await runRounds(...rounds);
    expect(desktop.getRow('nodes', 'nas')).toMatchObject({
      reachability,
      health,
    });
    expect(desktop.getRow('places', 'Studio').worstHealth).toBe(health);
  });

  describe.each([
    ['one probe', isStopped => desktop.setProbeStopped('nas', isStopped)],
    [
      'all probes',
      isStopped => desktop.setFaults({ allProbesStopped: isStopped }),
    ],
  ])('stopping %s', (_, setStopped) => {
    test('never calls the node down', async () => {
      setStopped(true);
      await runRounds('none', 'none');
      expect(desktop.getRow('nodes', 'nas').reachability).toBe(
        'monitorStopped',
      );
      expect(desktop.getRows('incidents')).toEqual([]);
    });

    test('and restarting checks the node at once', async () => {
      setStopped(true);
      setStopped(false);
      await jest.advanceTimersByTimeAsync(0);
      expect(desktop.getRow('nodes', 'nas').reachability).toBe('up');
    });
  });
});

describe('incidents', () => {
  test('a node that stays down has one escalating incident and one alert', async () => {
    const incidentId = await failNode();
    await runRounds('none', 'none');
    expect(desktop.getRows('incidents')).toMatchObject([
      { state: 'open', escalating: true },
    ]);
    expect(await readMessages()).toMatchObject([{ incidentId, kind: 'alert' }]);
  });

  test('acknowledging logs that escalation stopped', async () => {
    const reply = await client.sendCommand('/incidents/acknowledge', {
      incidentIds: [await failNode()],
    });
    expect(reply.body.incidents).toMatchObject([
      { state: 'acknowledged', escalating: false, ackBy: 'Test phone' },
    ]);
    expect(desktop.log.at(-1).text).toBe(
      'Escalation stopped for nas at Studio: acknowledged by Test phone',
    );
  });

  test('a colleague who acknowledged first is kept', async () => {
    const incidentIds = [await failNode()];
    desktop.acknowledgeAsColleague(incidentIds, 'Tom');
    expect(
      (await client.sendCommand('/incidents/acknowledge', { incidentIds })).body
        .incidents,
    ).toMatchObject([{ ackBy: 'Tom' }]);
  });

  test('the timeline has every event, and no call after the acknowledgement', async () => {
    const incidentId = await failNode();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await client.sendCommand('/incidents/acknowledge', {
      incidentIds: [incidentId],
    });
    moveClock(HOUR_MS);
    await client.sendCommand(`/incidents/${incidentId}/notes`, {
      text: 'On my way',
    });
    await runRounds('lan');
    const { timeline } = (await client.get(`/incidents/${incidentId}/timeline`))
      .body;
    expect(timeline.map(entry => entry.kind)).toEqual([
      'opened',
      'escalated',
      'acknowledged',
      'note',
      'resolved',
    ]);
  });
});

describe('mutes', () => {
  const muteForOneHour = () =>
    client.sendCommand('/fleet/mute', {
      nodeIds: ['nas'],
      until: toIsoTime(START_TIME + HOUR_MS),
    });

  test('a muted node goes down without an alert or a call', async () => {
    await muteForOneHour();
    const incidentId = await failNode();
    expect(desktop.getRow('nodes', 'nas').health).toBe('down');
    expect(desktop.getRow('incidents', incidentId).escalating).toBe(false);
    expect(await readMessages()).toEqual([]);
  });

  test('a mute stops an escalation under way', async () => {
    await failNode();
    expect((await muteForOneHour()).body.incidents).toMatchObject([
      { state: 'open', escalating: false },
    ]);
  });

  test('an expired mute releases the alert and the calls', async () => {
    await muteForOneHour();
    const incidentId = await failNode();
    moveClock(HOUR_MS);
    expect(await readMessages()).toMatchObject([{ incidentId }]);
    expect(desktop.getRow('nodes', 'nas').mutedUntil).toBeNull();
    expect(desktop.getRow('incidents', incidentId).escalating).toBe(true);
  });
});

test.each([
  ['lan', 1],
  ['mesh', 0],
])(
  'a day with the node answering over %s has %i all-clear',
  async (route, expectedCount) => {
    await runRounds(route);
    moveClock(DAY_MS);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(
      (await readMessages()).filter(message => message.kind === 'allClear'),
    ).toHaveLength(expectedCount);
  },
);
