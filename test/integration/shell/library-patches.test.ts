import {
  closeSessions,
  connectLibraryServer,
  dialSsh2Server,
  waitForEvent,
} from './library-sessions';
import { once } from 'node:events';
import {
  ChannelOpenMessage,
  ChannelRequestMessage,
  SessionRequestMessage,
  SshAlgorithms,
  SshDataReader,
} from '@microsoft/dev-tunnels-ssh';
import { bundleTerminalPage } from '../../../scripts/bundle-terminal-page';
import { exchangeKeys } from '../../../src/terminal/ssh/client-session';
import { startLogin } from '../../../src/terminal/ssh/login';

const KIB = 1024;
/** An unencrypted SSH_MSG_IGNORE: length, padding length, type, an empty string and padding. */
const IGNORE_PACKET = Buffer.from('0000000c060200000000000000000000', 'hex');

afterEach(closeSessions);

async function connectSsh2Server(onAuthentication) {
  let serverConnection;
  const { session, stream } = await dialSsh2Server(connection => {
    serverConnection = connection.on('authentication', onAuthentication);
  });
  await exchangeKeys(session, stream);
  return { session, stream, serverConnection };
}

async function logInToSsh2Server() {
  const peers = await connectSsh2Server(context => context.accept());
  await peers.session.authenticateClient({ username: 'admin' });
  return peers;
}

async function getFirstChallenge(prompts) {
  const { session } = await connectSsh2Server(context =>
    context.method === 'keyboard-interactive'
      ? context.prompt(prompts, () => {})
      : context.reject(['keyboard-interactive']),
  );
  const login = startLogin(session, 'admin', {
    authType: 'password',
    password: 'secret',
  });
  return (await login.firstStep).challenge;
}

test('the browser fields let the page bundle without Node modules', async () => {
  expect(await bundleTerminalPage()).toContain('curve25519-sha256');
});

describe('key exchange', () => {
  test('verifies curve25519 exchanges whatever the high bits of the public values', async () => {
    // Each attempt has a high bit set with a probability of 3 in 4.
    for (let attempt = 0; attempt < 8; attempt++) {
      const { session, stream } = await dialSsh2Server();
      await exchangeKeys(session, stream);
      expect(session.isConnected).toBe(true);
    }
  });

  test('completes a re-key that the server starts', async () => {
    const { session, serverConnection } = await logInToSsh2Server();
    await Promise.race([
      new Promise(resolve => serverConnection.rekey(resolve)),
      waitForEvent(session.onClosed),
    ]);
    expect(session.isConnected).toBe(true);
  });

  test('closes when a re-key changes the host key', async () => {
    const { client, server } = await connectLibraryServer();
    await server.credentials.publicKeys[0].generate();
    const closed = waitForEvent(client.onClosed);
    client.config.keyRotationThreshold = 4 * KIB;

    await client.request(new SessionRequestMessage('x'.repeat(4 * KIB), false));

    expect((await closed).message).toBe('Host key changed during a re-key.');
  });

  test('rejects a packet inserted into the handshake', async () => {
    const { session, stream } = await dialSsh2Server();
    jest.spyOn(stream, 'receiveData').mockImplementationOnce(data => {
      const greetingEnd = data.indexOf('\n') + 1;
      stream.receiveData(
        Buffer.concat([
          data.subarray(0, greetingEnd),
          IGNORE_PACKET,
          data.subarray(greetingEnd),
        ]),
      );
    });
    await expect(exchangeKeys(session, stream)).rejects.toThrow(
      'strict key exchange',
    );
  });

  test('sends no part of a burst between its KEXINIT and its NEWKEYS', async () => {
    const { session, stream } = await dialSsh2Server(connection =>
      connection.on('authentication', context => context.accept()),
    );
    const sentTypes = [];
    session.trace = (_level, _eventId, text) => {
      const type = /^Sending #\d+ (\w+)/.exec(text)?.[1];
      if (type) {
        sentTypes.push(type);
      }
    };
    await exchangeKeys(session, stream);
    await session.authenticateClient({ username: 'admin' });
    session.config.keyRotationThreshold = 8 * KIB;

    await Promise.all(
      Array.from({ length: 50 }, () =>
        session.request(new SessionRequestMessage('x'.repeat(KIB), true)),
      ),
    );

    const exchanges = sentTypes
      .join(' ')
      .match(/KeyExchangeInitMessage.*?NewKeysMessage/g);
    expect(exchanges.length).toBeGreaterThan(3);
    expect(exchanges.join(' ')).not.toContain('SessionRequestMessage');
  });
});

test('closes on an empty packet', async () => {
  const { session, stream } = await logInToSsh2Server();
  const closed = waitForEvent(session.onClosed);
  stream.receiveData(Buffer.alloc(4));
  expect((await closed).message).toBe('Invalid packet length.');
});

describe('authentication', () => {
  test('sends a complete keyboard-interactive request', async () => {
    const { prompts } = await getFirstChallenge([
      { prompt: 'Code:', echo: false },
    ]);
    expect(prompts).toEqual([{ text: 'Code:', isSecret: true }]);
  });

  test('reads two prompts with their echo flags', async () => {
    const { prompts } = await getFirstChallenge([
      { prompt: 'Token:', echo: true },
      { prompt: 'PIN:', echo: false },
    ]);
    expect(prompts).toEqual([
      { text: 'Token:', isSecret: false },
      { text: 'PIN:', isSecret: true },
    ]);
  });

  test('labels an RSA key blob with its key type', async () => {
    let keyBlob;
    const { session } = await connectSsh2Server(context => {
      keyBlob = context.key.data;
      context.accept();
    });
    const key = await SshAlgorithms.publicKey.rsaWithSha256.generateKeyPair();

    await session.authenticateClient({ username: 'admin', publicKeys: [key] });

    expect(new SshDataReader(keyBlob).readString('ascii')).toBe('ssh-rsa');
  });
});

describe('channels', () => {
  async function openChannelPair(maxWindowSize?) {
    const { client, server } = await connectLibraryServer();
    const openMessage = Object.assign(new ChannelOpenMessage(), {
      channelType: 'session',
      maxWindowSize,
    });
    const [serverChannel, clientChannel] = await Promise.all([
      server.acceptChannel(),
      client.openChannel(openMessage),
    ]);
    return { serverChannel, clientChannel };
  }

  test('receives more than one 64 KiB window', async () => {
    const { serverChannel, clientChannel } = await openChannelPair(64 * KIB);
    clientChannel.onDataReceived(data =>
      clientChannel.adjustWindow(data.length),
    );
    const ended = waitForEvent(clientChannel.onEof);

    await serverChannel.send(Buffer.alloc(256 * KIB));
    await serverChannel.send(Buffer.alloc(0));
    await ended;

    expect(clientChannel.metrics.bytesReceived).toBe(256 * KIB);
  });

  test('answers a keep-alive while a send waits for the window', async () => {
    const { serverChannel, clientChannel } = await openChannelPair();
    // The server never adjusts its window, so this send ends only when the session closes.
    clientChannel
      .send(Buffer.alloc(2 * serverChannel.maxWindowSize))
      .catch(() => {});

    const reply = serverChannel.request(
      new ChannelRequestMessage('keepalive@openssh.com', true),
    );

    await expect(reply).resolves.toBe(false);
  });

  test("answers the server's channel close", async () => {
    const { session, serverConnection } = await logInToSsh2Server();
    const pendingChannel = session.openChannel('session');
    const [acceptSession] = await once(serverConnection, 'session');
    const serverSession = acceptSession().on('shell', acceptShell =>
      acceptShell().resume().close(),
    );
    const clientChannel = await pendingChannel;

    // ssh2 emits `close` only after the client's reply.
    await Promise.all([
      once(serverSession, 'close'),
      clientChannel.request(new ChannelRequestMessage('shell', true)),
    ]);

    expect(clientChannel.isClosed).toBe(true);
  });
});
