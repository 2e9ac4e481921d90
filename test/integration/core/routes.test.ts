import {
  refreshAllDesktops,
  selectConnection,
  selectDesktopBlock,
  selectNodes,
} from '../../../src/redux';
import { buildNode } from '../../desktop';
import {
  startPairedApp,
  startTestApp,
  startTestDesktop,
  stopTestApps,
} from '../../support/test-app';

afterEach(stopTestApps);

describe('one desktop', () => {
  test('uses the LAN and leaves the mesh alone', async () => {
    const app = await startPairedApp();

    expect(app.getConnection().route).toBe('lan');
    expect(app.controls.traffic.listSocketUrls()).toEqual([
      `${app.server.lanUrl.replace('https', 'wss')}/live`,
    ]);
  });

  test('uses the mesh when the LAN is silent', async () => {
    const app = await startPairedApp({ faults: { noSocket: true } });

    app.server.setFaults({ silentLan: true });
    await app.refresh();

    expect(app.getConnection()).toMatchObject({ route: 'mesh', failure: null });
  });
});

describe('two desktops with one LAN address', () => {
  async function pairWithBoth() {
    const advertisedLanAddress = '192.168.10.5:7443';
    const [studio, harbour] = await Promise.all(
      ['studio', 'harbour'].map(id =>
        startTestDesktop({
          id,
          advertisedLanAddress,
          data: { nodes: [buildNode({ id: `${id}-gw` })] },
        }),
      ),
    );
    let localDesktop = studio;
    const resolveRoute = endpoint =>
      endpoint.host === '192.168.10.5'
        ? { host: '127.0.0.1', port: localDesktop.lanPort }
        : endpoint;
    const app = await startTestApp({ phone: { resolveRoute } });
    await app.pairWith(studio);
    localDesktop = harbour;
    app.controls.dropConnections();
    await app.pairWith(harbour);
    return { app, studio, harbour };
  }

  test('reaches the absent one over the mesh, with no pin warning', async () => {
    const { app } = await pairWithBoth();

    await app.dispatch(refreshAllDesktops());

    expect(selectConnection(app.getState(), 'studio')).toMatchObject({
      route: 'mesh',
      failure: null,
    });
    expect(selectNodes(app.getState(), 'studio')).toMatchObject([
      { id: 'studio-gw' },
    ]);
    expect(selectNodes(app.getState(), 'harbour')).toMatchObject([
      { id: 'harbour-gw' },
    ]);
  });

  test("never sends one the other's requests", async () => {
    const { app, harbour } = await pairWithBoth();

    await app.dispatch(refreshAllDesktops());

    expect(
      harbour.desktop.requests.filter(request => request.status === 401),
    ).toEqual([]);
  });

  test('blocks only the one whose licence lapsed', async () => {
    const { app, studio } = await pairWithBoth();

    studio.setFaults({ licenceLapsed: true });
    await app.dispatch(refreshAllDesktops());

    expect(selectDesktopBlock(app.getState(), 'studio')).toBe(
      'licenceInactive',
    );
    expect(selectDesktopBlock(app.getState(), 'harbour')).toBeNull();
  });
});
