import { closeSessions, connectLibraryServer } from './library-sessions';
import { SshChannelOpenFailureReason } from '@microsoft/dev-tunnels-ssh';

afterEach(closeSessions);

test.each(['session', 'x11', 'forwarded-tcpip', 'auth-agent@openssh.com'])(
  'refuses a %s channel that the server opens',
  async channelType => {
    const { server } = await connectLibraryServer();
    await expect(server.openChannel(channelType)).rejects.toMatchObject({
      reason: SshChannelOpenFailureReason.administrativelyProhibited,
    });
  },
);
