import { once } from 'node:events';
import { connect } from 'node:net';
import { startDemo } from '../../../dev/demo';
import { waitUntil } from '../../support/wait-until';
import { pairWithServer } from './server-fixture';

// Only compared, never dialled.
const SSH_SERVER_PORT = 1;

let demo;
let client;

beforeEach(async () => {
  demo = await startDemo({ delayFactor: 0.05, sshPort: SSH_SERVER_PORT });
  client = await pairWithServer(demo.server);
});

afterEach(() => demo.close());

function getDownNodeIds() {
  return demo.desktop
    .getRows('nodes')
    .filter(node => node.health === 'down')
    .map(node => node.id);
}

function waitForDownCount(expectedCount) {
  return waitUntil(() => getDownNodeIds().length === expectedCount);
}

describe('initial state', () => {
  test('real checks agree with the initial verdicts', async () => {
    const initialNodes = demo.desktop.getRows('nodes');
    await demo.desktop.runChecks();
    await demo.desktop.runChecks();
    expect(demo.desktop.getRows('nodes')).toEqual(initialNodes);
  });

  test('three nodes start with a problem', () => {
    const problems = demo.desktop
      .getRows('nodes')
      .filter(node => node.health !== 'ok');
    expect(
      problems.map(node => [node.id, node.health, node.reachability]),
    ).toEqual([
      ['build-mini', 'unknown', 'monitorStopped'],
      ['mill-nas', 'warning', 'up'],
      ['mill-backup', 'warning', 'viaMesh'],
    ]);
  });

  test('every referenced node exists', () => {
    const { getRows, getRow } = demo.desktop;
    const referencedIds = [
      ...getRows('nodes').map(node => node.parentId),
      ...getRows('power').flatMap(target => [
        target.controllerNodeId,
        ...target.protectsNodeIds,
      ]),
      ...[...getRows('incidents'), ...getRows('attention')].map(
        row => row.nodeId,
      ),
    ];
    expect(referencedIds.filter(id => id && !getRow('nodes', id))).toEqual([]);
  });

  test('the message history is newest first and in the past', async () => {
    const { messages } = (await client.get('/messages')).body;
    const times = [
      Date.now(),
      ...messages.map(message => Date.parse(message.sentAt)),
    ];
    expect(messages.length).toBeGreaterThan(15);
    expect(times).toEqual([...times].sort((first, second) => second - first));
  });
});

describe('addresses', () => {
  test.each(['192.168.10.20', '100.84.10.20', 'Studio-DB.local.'])(
    '%s resolves to a real listener',
    async host => {
      const socket = connect(demo.resolveAddress(host, 5432), '127.0.0.1');
      await expect(once(socket, 'connect')).resolves.toEqual([]);
      socket.destroy();
    },
  );

  test.each([
    ['a closed port', '192.168.10.20', 3306, undefined, 'refused'],
    ['a filtered port', '192.168.10.20', 3389, undefined, 'silent'],
    ['an unknown host', '10.0.0.5', 22, undefined, 'silent'],
    ['an SSH port', '192.168.10.20', 22, undefined, SSH_SERVER_PORT],
    [
      'the LAN address of the mesh-only node',
      '192.168.20.11',
      22,
      undefined,
      'silent',
    ],
    [
      'the LAN of another site',
      '192.168.40.1',
      22,
      { siteId: 'studio', isMeshOn: true },
      'silent',
    ],
    [
      'the mesh while it is off',
      '100.84.12.7',
      22,
      { siteId: 'harbour', isMeshOn: false },
      'silent',
    ],
  ])('resolves %s', (_, host, port, location, expected) => {
    expect(demo.resolveAddress(host, port, location)).toBe(expected);
  });

  test('the advertised desktop addresses resolve to its two routes', () => {
    const urls = [demo.desktop.host.lanUrl, demo.desktop.host.meshUrl].map(
      url => new URL(url),
    );
    expect(
      urls.map(url => demo.resolveAddress(url.hostname, Number(url.port))),
    ).toEqual([demo.server.lanPort, demo.server.meshPort]);
  });

  test('the site decides which desktop has the shared LAN address', async () => {
    const second = await demo.startSecondDesktop();
    const resolveAtSite = siteId =>
      demo.resolveAddress('192.168.10.5', 7443, { siteId, isMeshOn: true });
    expect(second.desktop.host.lanUrl).toBe(demo.desktop.host.lanUrl);
    expect(['studio', 'quay', null].map(resolveAtSite)).toEqual([
      demo.server.lanPort,
      second.lanPort,
      'silent',
    ]);
  });

  test('a site advertises only its own services', () => {
    expect(demo.getServices('harbour', '_ipp._tcp')).toMatchObject([
      {
        host: 'harbour-printer.local',
        port: 631,
        addresses: ['192.168.40.50'],
      },
    ]);
  });
});

describe('scenarios', () => {
  test('the outage takes down seven Harbour Dental nodes after its UPS goes on battery', async () => {
    demo.startOutage();
    await waitForDownCount(7);
    const { onBatterySince } = demo.desktop.getRow('power', 'harbour-ups');
    const incident = demo.desktop
      .getRows('incidents')
      .find(({ nodeId }) => nodeId === 'harbour-gw');
    expect(Date.parse(onBatterySince)).toBeLessThan(
      Date.parse(incident.openedAt),
    );
    expect(demo.desktop.getRow('places', 'harbour')).toMatchObject({
      worstHealth: 'down',
      attentionCount: 7,
    });
  });

  test.each([
    ['ending the outage', () => demo.endOutage()],
    [
      'power cycling the gateway',
      () => client.sendCommand('/fleet/harbour-gw/power-cycle'),
    ],
  ])('%s resolves its incidents', async (_, recover) => {
    demo.startOutage();
    await waitForDownCount(7);
    await recover();
    await waitForDownCount(0);
    expect(
      demo.desktop
        .getRows('incidents')
        .filter(incident => incident.state === 'open'),
    ).toEqual([]);
  });

  test.each([
    '/fleet/studio-nas/reboot',
    '/fleet/studio-nas/power-cycle',
    '/power/studio-outlet-3/cycle',
  ])('%s revives a hung node', async path => {
    demo.hangNode('studio-nas');
    await waitForDownCount(1);
    await client.sendCommand(path);
    await waitForDownCount(0);
    expect(demo.resolveAddress('studio-nas.local', 445)).toEqual(
      expect.any(Number),
    );
  });

  test('switching an outlet off stops the nodes on it and behind it', async () => {
    await client.sendCommand('/power/orchard-server-plug/off');
    await waitForDownCount(3);
    expect(getDownNodeIds()).toEqual([
      'orchard-server',
      'orchard-db',
      'orchard-booking',
    ]);
  });

  test('approving the restart clears the container that was over its limit', async () => {
    await client.sendCommand('/attention/approval-restart-reports/decision', {
      approve: true,
    });
    expect(demo.desktop.getRows('attention').map(item => item.label)).toEqual([
      'thumbnailer',
    ]);
  });

  test('two demos in one process are independent', async () => {
    const otherDemo = await startDemo();
    demo.hangNode('studio-db');
    const resolutions = [demo, otherDemo].map(({ resolveAddress }) =>
      resolveAddress('192.168.10.20', 5432),
    );
    await otherDemo.close();
    expect(resolutions).toEqual(['silent', expect.any(Number)]);
  });
});
