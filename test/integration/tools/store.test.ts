import {
  readNetwork,
  refreshDesktop,
  saveScanReport,
  selectNetworkReport,
  selectScanResults,
  selectSiteMatches,
  tickClock,
} from '../../../src/redux';
import { buildPlace } from '../../desktop';
import { buildWifiNetwork, listIntegers } from '../../support/scans';
import {
  startPairedApp,
  startTestApp,
  startTestDesktop,
  stopTestApps,
} from '../../support/test-app';

afterEach(stopTestApps);

describe('the history', () => {
  const listTargets = app =>
    selectScanResults(app.getState()).map(({ target }) => target);

  function savePortReport(app, host) {
    const payload = {
      host,
      portCount: 1,
      probes: [{ port: 22, outcome: 'open', latencyMs: 3.2 }],
    };
    app.dispatch(saveScanReport({ kind: 'ports', payload }));
  }

  async function saveNetworkReport(app) {
    await app.dispatch(readNetwork());
    app.dispatch(
      saveScanReport({
        kind: 'network',
        payload: selectNetworkReport(app.getState()),
      }),
    );
  }

  test('keeps the last 20 results across a restart', async () => {
    const app = await startTestApp();
    const hosts = listIntegers(1, 21).map(octet => `10.0.0.${octet}`);
    hosts.forEach(host => savePortReport(app, host));

    await app.restart();

    expect(listTargets(app)).toEqual(hosts.slice(1).reverse());
  });

  test('never saves <unknown ssid>', async () => {
    const app = await startTestApp({ phone: { platform: 'android' } });

    await saveNetworkReport(app);

    expect(selectScanResults(app.getState())).toMatchObject([
      { target: '192.168.1.0/24', payload: { wifiName: null } },
    ]);
  });

  test('keeps one result for repeated checks of one network', async () => {
    const app = await startTestApp();
    await saveNetworkReport(app);
    savePortReport(app, 'nas.local');
    app.controls.permissions.setStatus('location', 'granted');

    await saveNetworkReport(app);
    await saveNetworkReport(app);

    expect(listTargets(app)).toEqual(['Test Wi-Fi', 'nas.local']);
  });
});

describe('site matches', () => {
  const phone = {
    network: buildWifiNetwork('Staff', '10.2.0.9/24'),
    permissions: { location: 'granted' },
  };
  const data = { places: [buildPlace({ id: 'office', wifiNames: ['Staff'] })] };
  const listMatchedHostIds = app =>
    selectSiteMatches(app.getState()).map(({ hostId }) => hostId);

  test('cover every paired desktop', async () => {
    const app = await startPairedApp({ phone, data });

    await app.pairWith(await startTestDesktop({ id: 'second', data }));

    expect(listMatchedHostIds(app)).toEqual([app.hostId, 'second']);
  });

  test('leave out a desktop whose licence has lapsed', async () => {
    const app = await startPairedApp({ phone, data });

    app.server.setFaults({ licenceLapsed: true });
    await app.dispatch(refreshDesktop(app.hostId));

    expect(listMatchedHostIds(app)).toEqual([]);
  });

  test('are not recomputed by an unchanged poll or a clock tick', async () => {
    const app = await startPairedApp({ phone, data });
    const matches = selectSiteMatches(app.getState());

    await app.refresh();
    app.dispatch(tickClock());

    expect(selectSiteMatches(app.getState())).toBe(matches);
  });
});
