import {
  SshChannelError,
  SshChannelOpenFailureReason,
  type SshChannel,
  type SshClientSession,
} from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';
import { PageError } from '../page-error';
import { ChannelOpenWithFields } from './channel-messages';
import { RelayStream } from './relay-stream';

/** The originator's address and port are required, but no socket originates this channel. */
const ORIGINATOR_FIELDS = ['127.0.0.1', 0];

function attachStream(channel: SshChannel, stream: RelayStream): void {
  if (stream.isDisposed) {
    channel.dispose();
    return;
  }
  stream.closed(() => channel.dispose());
  channel.onDataReceived(data => {
    // The tunnelled session's own windows limit how much can queue here.
    stream.receiveData(Buffer.from(data));
    channel.adjustWindow(data.length);
  });
  channel.onEof(() => stream.receiveEnd());
  channel.onClosed(() => stream.receiveEnd());
}

function throwTunnelError(error: unknown): never {
  if (!(error instanceof SshChannelError)) {
    throw error;
  }
  throw new PageError(
    error.reason === SshChannelOpenFailureReason.connectFailed
      ? 'unreachable'
      : 'forwardingRefused',
  );
}

/** Opens a direct-tcpip channel. Disposing of `stream` closes it, also while it opens. */
export function openTunnel(
  jumpSession: SshClientSession,
  address: string,
  port: number,
): { stream: RelayStream; opened: Promise<void> } {
  const pendingChannel = jumpSession.openChannel(
    new ChannelOpenWithFields('direct-tcpip', [
      address,
      port,
      ...ORIGINATOR_FIELDS,
    ]),
  );
  const stream = new RelayStream(async data =>
    (await pendingChannel).send(data),
  );
  const opened = pendingChannel.then(
    channel => attachStream(channel, stream),
    throwTunnelError,
  );
  return { stream, opened };
}
