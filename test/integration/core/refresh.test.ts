import { DAY_MS, MINUTE_MS } from '../../../src/constants';
import {
  selectDesktopBlock,
  selectHealthCounts,
  selectHosts,
  selectIsFresh,
} from '../../../src/redux';
import { buildIncident, buildNode, generateFleet } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const data = {
  nodes: [buildNode({ id: 'gateway' }), buildNode({ id: 'nas' })],
  incidents: [buildIncident({ id: 'i1', nodeId: 'nas' })],
};

const startPollingApp = () =>
  startPairedApp({ data, faults: { noSocket: true } });

describe('a failed refresh', () => {
  test.each([
    ['unreachable', { offline: true }],
    ['clockSkew', { clockSkew: true }],
    ['forbidden', { forbidReads: true }],
    ['invalidReply', { truncatedJson: true }],
    ['invalidReply', { htmlPage: true }],
  ])(
    'reports %s for %j and keeps the data as stale',
    async (expectedFailure, faults) => {
      const app = await startPollingApp();

      app.server.setFaults(faults);
      await app.refresh();

      expect(app.getConnection().failure).toBe(expectedFailure);
      expect(selectIsFresh(app.getState(), app.hostId)).toBe(false);
      expect(selectDesktopBlock(app.getState(), app.hostId)).toBeNull();
      expect(app.getCache().nodes.rows).toHaveLength(2);
    },
  );

  test('does not move the time of the last update', async () => {
    const app = await startPollingApp();
    const { syncedAtMs } = app.getCache();

    app.server.setFaults({ offline: true });
    await app.refresh();

    expect(app.getCache().syncedAtMs).toBe(syncedAtMs);
  });

  test('reports skew when the phone clock is two minutes ahead', async () => {
    const app = await startPollingApp();

    app.controls.clock.shiftWallClock(2 * MINUTE_MS);
    await app.refresh();

    expect(app.getConnection().failure).toBe('clockSkew');
  });
});

describe('a pin mismatch', () => {
  test('blocks the call without falling back to the mesh', async () => {
    const app = await startPollingApp();
    app.server.setFaults({ otherCertificateOnLan: true });
    app.controls.dropConnections();
    const requestCount = app.desktop.requests.length;

    await app.refresh();

    expect(selectDesktopBlock(app.getState(), app.hostId)).toBe('pinMismatch');
    expect(app.desktop.requests).toHaveLength(requestCount);
  });

  test('keeps the pairing and clears when the pin matches again', async () => {
    const app = await startPollingApp();
    app.server.setFaults({ otherCertificate: true });
    await app.refresh();

    app.server.setFaults({ otherCertificate: false });
    await app.refresh();

    expect(selectHosts(app.getState())).toHaveLength(1);
    expect(selectDesktopBlock(app.getState(), app.hostId)).toBeNull();
  });
});

describe('the licence', () => {
  test('blocks the desktop when it lapses', async () => {
    const app = await startPollingApp();

    app.server.setFaults({ licenceLapsed: true });
    await app.refresh();

    expect(selectDesktopBlock(app.getState(), app.hostId)).toBe(
      'licenceInactive',
    );
  });

  test('catches up on changes when a frame reports its renewal', async () => {
    const app = await startPairedApp({ data });
    app.server.setFaults({ licenceLapsed: true });
    app.desktop.removeRows('nodes', ['nas']);
    await app.refresh();

    app.server.setFaults({ licenceLapsed: false });
    await waitUntil(() => selectIsFresh(app.getState(), app.hostId));

    expect(app.getCache().nodes.rows).toMatchObject([{ id: 'gateway' }]);
  });
});

describe('a successful refresh', () => {
  test('asks only for a fleet delta when nothing changed', async () => {
    const app = await startPollingApp();
    app.controls.traffic.clearLog();

    await app.refresh();

    expect(app.controls.traffic.listRequests()).toMatchObject([
      { url: expect.stringContaining('/fleet?since=') },
    ]);
  });

  test('keeps the object of each unchanged row when the desktop sends whole lists', async () => {
    const app = await startPairedApp({
      data,
      faults: { minimal: true, noSocket: true },
    });
    const [gateway] = app.getCache().nodes.rows;

    app.desktop.updateRow('nodes', 'nas', { health: 'warning' });
    await app.refresh();

    expect(app.getCache().nodes.rows[0]).toBe(gateway);
    expect(app.getCache().nodes.rows[1].health).toBe('warning');
  });

  test('counts every node as unknown when the last check is 14 days old', async () => {
    const app = await startPairedApp({
      data,
      faults: { checkedAtAgeMs: 14 * DAY_MS },
    });

    expect(selectHealthCounts(app.getState(), app.hostId)).toEqual({
      down: 0,
      warning: 0,
      unknown: 2,
      ok: 0,
    });
  });

  test('falls back only on the unknown field of one row among 5,000', async () => {
    const app = await startPairedApp({
      data: generateFleet({ nodeCount: 5000 }),
      faults: { minimal: true, noSocket: true },
    });
    const [firstNode, ...otherNodes] = app.getCache().nodes.rows;

    app.desktop.putMalformedRow('nodes', firstNode.id, {
      ...firstNode,
      kind: 'satellite',
      health: 'down',
    });
    await app.refresh();

    const { rows } = app.getCache().nodes;
    expect(rows[0]).toEqual({ ...firstNode, kind: 'device', health: 'down' });
    expect(otherNodes.every((node, index) => node === rows[index + 1])).toBe(
      true,
    );
  });

  test('does not undo an acknowledgement that a later frame brought', async () => {
    const app = await startPairedApp({ data });
    app.desktop.updateRow('nodes', 'nas', { health: 'warning' });
    const reply = app.server.holdNextReply('/incidents');
    const refresh = app.refresh();
    await reply.held;

    app.desktop.acknowledgeAsColleague(['i1']);
    await waitUntil(
      () => app.getCache().incidents.rows[0].state === 'acknowledged',
    );
    reply.release();
    await refresh;

    expect(app.getCache().incidents.rows[0].state).toBe('acknowledged');
  });

  test('replaces every list after the desktop is restored', async () => {
    const app = await startPollingApp();

    app.desktop.startNewEpoch({
      nodes: [buildNode({ id: 'restored' })],
      incidents: [],
    });
    await app.refresh();

    expect(app.getCache()).toMatchObject({
      nodes: { rows: [{ id: 'restored' }] },
      incidents: { rows: [] },
    });
  });
});

describe('freshness', () => {
  test('is lost on returning from a long stay in the background', async () => {
    const app = await startPollingApp();

    app.controls.lifecycle.suspendFor(2 * MINUTE_MS);

    expect(selectIsFresh(app.getState(), app.hostId)).toBe(false);
  });

  test('does not survive a restart, although the data does', async () => {
    const app = await startPollingApp();
    app.server.setFaults({ silentLan: true, silentMesh: true });

    await app.restart();

    expect(app.getCache().nodes.rows).toHaveLength(2);
    expect(selectIsFresh(app.getState(), app.hostId)).toBe(false);
  });
});

test('a clock that is corrected during a refresh does not date the data in the future', async () => {
  const app = await startPollingApp();
  app.server.setFaults({ silentLan: true });
  app.controls.clock.shiftWallClock(DAY_MS);
  const refresh = app.refresh();
  await waitUntil(() => app.getConnection().isRefreshing);

  app.controls.clock.resetWallClock();
  await refresh;

  expect(app.getConnection().route).toBe('mesh');
  expect(app.getCache().syncedAtMs).toBeLessThanOrEqual(Date.now());
});
