import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { base32 } from '@scure/base';
import { buildIncident, buildNode, startDesktopServer } from '../../desktop';
import { waitUntil } from '../../support/wait-until';
import { openLiveSocket, pairWithServer, sendHttps } from './server-fixture';
import { buildErrorReply, createSigningClient } from './signing-client';

let server;
let client;

beforeEach(async () => {
  server = await startDesktopServer({
    data: { nodes: [buildNode()], incidents: [buildIncident()] },
    heartbeatIntervalMs: 30,
  });
  client = await pairWithServer(server);
});

afterEach(() => server.close());

function readFleet(options?) {
  return sendHttps(server, client.signRequest('GET', '/fleet'), options);
}

describe('identity', () => {
  test('the pin is the SHA-256 of the certificate’s public key info', () => {
    const publicKeyInfo = new X509Certificate(
      server.certificatePem,
    ).publicKey.export({ type: 'spki', format: 'der' });
    expect(server.pin).toBe(
      createHash('sha256').update(publicKeyInfo).digest('base64'),
    );
  });

  test('the fingerprint is the first 20 base32 characters of the pin, in groups of four', () => {
    const encodedPin = base32.encode(
      Uint8Array.from(Buffer.from(server.pin, 'base64')),
    );
    expect(server.fingerprint.split(' ')).toEqual(
      encodedPin.slice(0, 20).match(/.{4}/g),
    );
  });

  test('the pairing link and host record carry the advertised addresses', async () => {
    const second = await startDesktopServer({
      id: 'second',
      name: 'Second',
      advertisedLanAddress: '192.168.10.5:7443',
      advertisedMeshAddress: null,
    });
    const { code, link } = second.issuePairingCode();
    const reply = await createSigningClient(request =>
      sendHttps(second, request),
    ).pair(code);
    await second.close();
    expect(link).toBe(
      `lanward://pair?lan=192.168.10.5%3A7443&pin=${encodeURIComponent(second.pin)}&code=${code}`,
    );
    expect(reply.body.host).toEqual({
      id: 'second',
      name: 'Second',
      lanUrl: 'https://192.168.10.5:7443',
      meshUrl: null,
      certPinSha256: second.pin,
    });
  });
});

describe('routes', () => {
  test('a request is recorded with the route that it took', async () => {
    await readFleet({ url: server.meshUrl });
    expect(server.desktop.requests.at(-1)).toMatchObject({
      path: '/fleet',
      route: 'mesh',
      status: 200,
    });
  });

  test('a percent-encoded id is verified as sent', async () => {
    server.desktop.putRows('nodes', [buildNode({ id: 'a/b é' })]);
    expect((await client.get('/fleet/a%2Fb%20%C3%A9/checks')).status).toBe(200);
  });

  test.each([
    ['silentLan', 'lanUrl', 'meshUrl'],
    ['silentMesh', 'meshUrl', 'lanUrl'],
  ])('%s silences only that route', async (fault, silentUrl, answeringUrl) => {
    server.setFaults({ [fault]: true });
    await expect(
      readFleet({ url: server[silentUrl], timeoutMs: 200 }),
    ).rejects.toThrow('timeout');
    expect((await readFleet({ url: server[answeringUrl] })).status).toBe(200);
  });

  test('offline resets connections', async () => {
    server.setFaults({ offline: true });
    await expect(readFleet({ url: server.meshUrl })).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  test('another certificate fails the handshake, also for a client with a cached TLS session', async () => {
    const { socket } = await openLiveSocket(server, client);
    server.setFaults({ otherCertificate: true });
    await once(socket, 'close');
    await expect(readFleet()).rejects.toThrow(/certificate/);
  });

  test.each(['silentLan', 'offline', 'otherCertificate'])(
    'the route answers again after %s is cleared',
    async fault => {
      const { socket } = await openLiveSocket(server, client);
      server.setFaults({ [fault]: true });
      server.clearFaults();
      await once(socket, 'close');
      expect((await readFleet()).status).toBe(200);
    },
  );

  test('an unknown fault name is refused', () => {
    expect(() => server.setFaults({ silent: true })).toThrow(
      'Unknown fault "silent"',
    );
  });
});

describe('replies', () => {
  test.each([
    ['loseNextReply', () => server.loseNextReply()],
    ['loseReplies', () => server.setFaults({ loseReplies: true })],
  ])('%s runs the command and keeps its reply', async (_, applyFault) => {
    applyFault();
    await expect(
      client.sendCommand('/fleet/node-1/reboot', { commandId: 'c1' }),
    ).rejects.toThrow('socket hang up');
    expect((await client.get('/commands/c1')).status).toBe(200);
    expect(server.desktop.executedCommands).toHaveLength(1);
  });

  test.each([
    ['loseNextRequest', () => server.loseNextRequest()],
    ['loseRequests', () => server.setFaults({ loseRequests: true })],
  ])('%s drops the command before it is recorded', async (_, applyFault) => {
    applyFault();
    await expect(
      client.sendCommand('/fleet/node-1/reboot', { commandId: 'c1' }),
    ).rejects.toThrow('socket hang up');
    expect(await client.get('/commands/c1')).toEqual(
      buildErrorReply(404, 'unknownCommand'),
    );
  });

  test('a held reply carries the state from before the hold', async () => {
    const heldReply = server.holdNextReply('/incidents');
    const poll = client.get('/incidents');
    await heldReply.held;
    server.desktop.acknowledgeAsColleague(['incident-1']);
    heldReply.release();
    expect((await poll).body.incidents[0].state).toBe('open');
  });

  test('a delayed reply misses a shorter timeout', async () => {
    server.setFaults({ replyDelayMs: 5_000 });
    await expect(readFleet({ timeoutMs: 100 })).rejects.toThrow('timeout');
  });

  test.each([
    ['truncatedJson', /^\{.*[^}]$/],
    ['htmlPage', /^<!doctype html>/],
  ])(
    '%s answers 200 with a body that is not JSON',
    async (fault, expectedBody) => {
      server.setFaults({ [fault]: true });
      expect(await readFleet()).toEqual({
        status: 200,
        body: expect.stringMatching(expectedBody),
      });
    },
  );
});

describe('live socket', () => {
  test('a change arrives as a frame', async () => {
    const { frames } = await openLiveSocket(server, client);
    server.desktop.removeRows('nodes', ['node-1']);
    await waitUntil(() => frames.some(frame => frame.removed));
    expect(frames.find(frame => frame.removed)).toMatchObject({
      partial: true,
      removed: { nodes: ['node-1'] },
    });
  });

  test('an unpaired device is refused', async () => {
    await expect(
      openLiveSocket(server, createSigningClient(null)),
    ).rejects.toThrow('401');
  });

  test('noSocket refuses the upgrade', async () => {
    server.setFaults({ noSocket: true });
    await expect(openLiveSocket(server, client)).rejects.toThrow('404');
  });

  test('dropFrames passes heartbeats only', async () => {
    server.setFaults({ dropFrames: true });
    const { frames } = await openLiveSocket(server, client);
    server.desktop.updateRow('nodes', 'node-1', { name: 'renamed' });
    await waitUntil(
      () => frames.at(-1)?.revision === server.desktop.getRevision(),
    );
    expect(frames.filter(frame => frame.nodes)).toEqual([]);
  });

  test('silentSocket passes nothing', async () => {
    server.setFaults({ silentSocket: true });
    const { frames } = await openLiveSocket(server, client);
    await delay(150);
    expect(frames).toEqual([]);
  });

  test.each([
    ['revoking the device', () => server.desktop.revokeDevice()],
    ['dropping connections', () => server.dropConnections()],
    ['dropping sockets', () => server.dropSockets()],
  ])(
    '%s closes the socket and ends its subscription',
    async (_, disconnect) => {
      const { socket } = await openLiveSocket(server, client);
      disconnect();
      await once(socket, 'close');
      await waitUntil(() => server.desktop.getSubscriberCount() === 0);
      expect(socket.readyState).toBe(socket.CLOSED);
    },
  );
});
