import {
  pairDesktop,
  readPresentedPin,
  selectDesktopBlock,
  selectHosts,
  unpairDesktop,
} from '../../../src/redux';
import { formatFingerprint } from '../../../src/utils';
import { buildNode } from '../../desktop';
import {
  readPairingOffer,
  startPairedApp,
  startTestApp,
  startTestDesktop,
  stopTestApps,
} from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const data = { nodes: [buildNode({ id: 'harbour-gw' })] };

function listDeviceKeyNames(app) {
  return Object.keys(app.controls.secrets.getItems()).filter(name =>
    name.startsWith('device-key.'),
  );
}

describe('pairing', () => {
  test('stores the host and loads its fleet', async () => {
    const app = await startPairedApp({ data });

    expect(selectHosts(app.getState())).toMatchObject([
      { name: 'Studio Mac', certPinSha256: app.server.pin },
    ]);
    expect(app.getCache().nodes.rows).toMatchObject([{ id: 'harbour-gw' }]);
  });

  test('keeps the private key in the keychain and out of storage', async () => {
    const app = await startPairedApp();
    await app.restart();

    const key = app.controls.secrets.getItems()[listDeviceKeyNames(app)[0]];
    expect(key.accessibility).toBe('afterFirstUnlock');
    expect(JSON.stringify(app.controls.storage.getEntries())).not.toContain(
      key.value,
    );
  });

  test.each([
    ['licenceInactive', { licenceLapsed: true }],
    ['pinMismatch', { otherCertificate: true }],
    ['unreachable', { offline: true }],
    ['clockSkew', { clockSkew: true }],
    ['invalidReply', { htmlPage: true }],
  ])('fails with %s and stores nothing', async (expectedFailure, faults) => {
    const server = await startTestDesktop({ faults });
    const app = await startTestApp();

    expect(await app.dispatch(pairDesktop(readPairingOffer(server)))).toBe(
      expectedFailure,
    );
    expect(selectHosts(app.getState())).toEqual([]);
    expect(listDeviceKeyNames(app)).toEqual([]);
  });

  test('fails with a wrong code', async () => {
    const offer = readPairingOffer(await startTestDesktop());
    const app = await startTestApp();
    const code = offer.code === '00000000' ? '00000001' : '00000000';

    expect(await app.dispatch(pairDesktop({ ...offer, code }))).toBe(
      'codeNotAccepted',
    );
  });

  test('sends nothing to a peer with another certificate', async () => {
    const server = await startTestDesktop({
      faults: { otherCertificate: true },
    });
    const app = await startTestApp();

    await app.dispatch(pairDesktop(readPairingOffer(server)));

    expect(server.desktop.requests).toEqual([]);
  });

  test('refuses a host record that names another pin', async () => {
    const server = await startTestDesktop();
    const app = await startTestApp();
    const offer = readPairingOffer(server);
    server.desktop.host.certPinSha256 = server.otherPin;

    expect(await app.dispatch(pairDesktop(offer))).toBe('pinMismatch');
  });

  test('can be retried with the same code after a lost reply', async () => {
    const server = await startTestDesktop({ advertisedMeshAddress: null });
    const app = await startTestApp();
    const offer = readPairingOffer(server);
    server.loseNextReply('/pair');

    expect(await app.dispatch(pairDesktop(offer))).toBe('unreachable');
    expect(await app.dispatch(pairDesktop(offer))).toBeNull();
  });

  test('learns the fingerprint for manual pairing without sending a request', async () => {
    const server = await startTestDesktop();
    const app = await startTestApp();

    const pin = await app.dispatch(readPresentedPin(server.lanUrl));

    expect(formatFingerprint(pin)).toBe(server.fingerprint);
    expect(server.desktop.requests).toEqual([]);
  });

  test('replaces the key when a known desktop is paired again', async () => {
    const app = await startPairedApp();
    const [oldKeyName] = listDeviceKeyNames(app);

    await app.pairWith(app.server);

    expect(selectHosts(app.getState())).toHaveLength(1);
    expect(listDeviceKeyNames(app)).toEqual([
      expect.not.stringMatching(oldKeyName),
    ]);
  });
});

describe('unpairing', () => {
  test('makes the desktop forget the phone', async () => {
    const app = await startPairedApp();

    await app.dispatch(unpairDesktop(app.hostId));
    await waitUntil(() => app.desktop.getDevices().length === 0);

    expect(app.desktop.requests.at(-1)).toMatchObject({
      method: 'DELETE',
      path: '/pair',
      status: 200,
    });
  });

  test('removes the key and the data while the desktop is unreachable', async () => {
    const app = await startPairedApp({ data });
    app.server.setFaults({ offline: true });

    await app.dispatch(unpairDesktop(app.hostId));

    expect(listDeviceKeyNames(app)).toEqual([]);
    expect(JSON.stringify(app.controls.storage.getEntries())).not.toMatch(
      /harbour-gw|studio-mac/,
    );
  });

  test('drops a reply that arrives afterwards', async () => {
    const app = await startPairedApp({ data });
    const reply = app.server.holdNextReply();
    const outcome = app.runCommand({
      kind: 'checkNode',
      hostId: app.hostId,
      nodeId: 'harbour-gw',
    });
    await reply.held;

    await app.dispatch(unpairDesktop(app.hostId));
    reply.release();
    await outcome;

    expect(JSON.stringify(app.getState())).not.toMatch(/harbour-gw|studio-mac/);
  });
});

describe('a lost pairing', () => {
  test('erases the data of a desktop that revoked the phone', async () => {
    const app = await startPairedApp({ data });

    app.desktop.revokeDevice();
    await app.refresh();
    await app.restart();

    expect(selectDesktopBlock(app.getState(), app.hostId)).toBe('revoked');
    expect(JSON.stringify(app.controls.storage.getEntries())).not.toContain(
      'harbour-gw',
    );
  });

  test('shows no data when the device key is gone at launch', async () => {
    const app = await startPairedApp({ data });

    app.controls.secrets.removeItem(listDeviceKeyNames(app)[0]);
    await app.restart();

    expect(selectDesktopBlock(app.getState(), app.hostId)).toBe('keyMissing');
    expect(app.getCache().nodes.rows).toEqual([]);
  });
});
