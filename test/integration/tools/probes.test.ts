import { createPortScan, createSiteScan } from '../../../src/services';
import { getHostFailure, listPortRows } from '../../../src/utils';
import { buildNode } from '../../desktop/data/row-builders';
import { startTcpEchoServer } from '../../support/echo-servers';
import { buildWifiNetwork, listIntegers, startScan } from '../../support/scans';
import { startSilentListener } from '../../support/silent-listener';
import { createTestPhone } from '../../support/test-phone';
import { waitUntil } from '../../support/wait-until';

const HOST = '10.0.0.5';
const FIFTY_PORTS = listIntegers(1, 50);

let openServer;
let silentListener;

beforeAll(async () => {
  openServer = await startTcpEchoServer();
  silentListener = await startSilentListener();
});

afterAll(async () => {
  openServer.stop();
  await silentListener.stop();
});

/** `getBehavior` returns `open`, `silent` or a TCP failure for each endpoint. */
function createRoutedPhone(getBehavior) {
  return createTestPhone({
    resolveRoute(endpoint) {
      const behavior = getBehavior(endpoint);
      const listener = { open: openServer, silent: silentListener }[behavior];
      return listener ? { host: '127.0.0.1', port: listener.port } : behavior;
    },
  });
}

function startPortScan(getBehavior, ports = FIFTY_PORTS, host = HOST) {
  const { phone, controls } = createRoutedPhone(getBehavior);
  return {
    phone,
    controls,
    ...startScan(phone, createPortScan(phone, host, ports)),
  };
}

describe('a port scan', () => {
  test('tells open, closed and silent ports apart', async () => {
    const behaviors = { 21: 'refused', 22: 'silent', 23: 'open' };

    const { result } = await startPortScan(
      ({ port }) => behaviors[port],
      [21, 22, 23],
    ).finalState;

    expect(listPortRows(result)).toMatchObject([
      { port: 23, state: 'open', latencyMs: expect.any(Number) },
      { port: 22, state: 'timeout', latencyMs: null },
      { port: 21, state: 'closed' },
    ]);
  });

  test('has ten connections of 2 s pending, and opens no more after Stop', async () => {
    const { controls, finalState, stopScan } = startPortScan(() => 'silent');
    await waitUntil(() => controls.traffic.listTcpTargets().length > 0);

    stopScan();

    expect(await finalState).toMatchObject({
      status: 'stopped',
      result: { probes: [] },
    });
    await new Promise(setImmediate);
    expect(controls.traffic.listTcpTargets()).toEqual(
      listIntegers(1, 10).map(port => ({
        host: HOST,
        port,
        connectTimeoutMs: 2000,
      })),
    );
  });

  test('streams the other 41 results while nine silent ports wait', async () => {
    const { finalState, updates } = startPortScan(({ port }) =>
      port <= 9 ? 'silent' : 'open',
    );

    await finalState;

    expect(updates.map(({ result }) => result.probes.length)).toContain(41);
  });

  test('stops dialling an unknown name', async () => {
    const { controls, finalState } = startPortScan(
      () => 'unknownHost',
      FIFTY_PORTS,
      'missing.local',
    );

    expect(getHostFailure((await finalState).result)).toBe('unknownHost');
    expect(controls.traffic.listTcpTargets()).toHaveLength(10);
  });

  test('detects an unknown name whose lookup outlasts the probe timeout', async () => {
    const getBehavior = ({ connectTimeoutMs }) =>
      connectTimeoutMs > 5000 ? 'unknownHost' : 'timeout';

    const { result } = await startPortScan(
      getBehavior,
      [22, 80],
      'missing.local',
    ).finalState;

    expect(getHostFailure(result)).toBe('unknownHost');
  });

  test('reports a missing route once, without rows', async () => {
    const { result } = await startPortScan(() => 'noRoute').finalState;

    expect(getHostFailure(result)).toBe('noRoute');
    expect(listPortRows(result)).toEqual([]);
  });
});

describe('an interrupted scan', () => {
  test.each([
    [
      'networkChanged',
      controls =>
        controls.network.setSnapshot(buildWifiNetwork('Other', '10.0.5.9/22')),
    ],
    ['background', controls => controls.lifecycle.suspendFor(1000)],
  ])(
    'ends as %s and drops late answers',
    async (expectedStatus, interruptScan) => {
      const { phone, controls } = createRoutedPhone(() => {
        queueMicrotask(() => interruptScan(controls));
        return 'open';
      });
      const task = createPortScan(phone, HOST, [22]);

      const { status } = await startScan(phone, task).finalState;
      // A later connection to the same server completes after the interrupted one would have.
      await startPortScan(() => 'open', [22]).finalState;

      expect(status).toBe(expectedStatus);
      expect(task.getResult().probes).toEqual([]);
    },
  );

  test('is not complete when the network changed without an event', async () => {
    const { phone, finalState } = startPortScan(() => 'noRoute');

    phone.network.readSnapshot = async () => ({
      transport: 'none',
      wifiName: null,
      interfaces: [],
    });

    expect((await finalState).status).toBe('networkChanged');
  });
});

describe('a site scan', () => {
  async function scanSite(nodes, getBehavior) {
    const { phone, controls } = createRoutedPhone(getBehavior);
    const { finalState, updates } = startScan(
      phone,
      createSiteScan(phone, nodes),
    );
    return { controls, updates, ...(await finalState).result };
  }

  const buildServers = count =>
    listIntegers(1, count).map(octet =>
      buildNode({ id: `node-${octet}`, lanAddress: `10.0.0.${octet}` }),
    );

  test('finds the open port of a service after a refusal', async () => {
    const node = buildNode({
      id: 'web',
      kind: 'service',
      probePorts: [443, 80],
    });

    const { probesByNodeId } = await scanSite([node], ({ port }) =>
      port === 80 ? 'open' : 'refused',
    );

    expect(probesByNodeId.get('web')).toMatchObject({
      port: 80,
      outcome: 'open',
    });
  });

  test('dials no further port of a device that has answered', async () => {
    const { controls } = await scanSite(buildServers(50), () => 'refused');

    const firstDeviceTargets = controls.traffic
      .listTcpTargets()
      .filter(({ host }) => host === '10.0.0.1');
    expect(firstDeviceTargets).toMatchObject([{ port: 22 }]);
  });

  test('does not dial a node without a LAN address', async () => {
    const node = buildNode({
      id: 'remote',
      lanAddress: null,
      meshAddress: '100.87.1.2',
    });

    const { controls, unaddressedNodeIds } = await scanSite(
      [node],
      () => 'open',
    );

    expect([...unaddressedNodeIds]).toEqual(['remote']);
    expect(controls.traffic.listTcpTargets()).toEqual([]);
  });

  test('batches 200 results into few updates', async () => {
    const { probesByNodeId, updates } = await scanSite(
      buildServers(200),
      () => 'open',
    );

    expect(probesByNodeId.size).toBe(200);
    expect(updates.length).toBeLessThan(25);
  });
});
