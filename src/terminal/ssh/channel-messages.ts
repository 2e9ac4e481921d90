import {
  ChannelOpenMessage,
  ChannelRequestMessage,
  type SshChannel,
  type SshDataWriter,
} from '@microsoft/dev-tunnels-ssh';
import { PageError } from '../page-error';
import { encodeFields, type WireField } from './wire-fields';

export class ChannelOpenWithFields extends ChannelOpenMessage {
  constructor(
    channelType: string,
    private readonly fields: WireField[],
  ) {
    super();
    this.channelType = channelType;
  }

  protected onWrite(writer: SshDataWriter): void {
    super.onWrite(writer);
    writer.write(encodeFields(this.fields));
  }
}

export class ChannelRequestWithFields extends ChannelRequestMessage {
  constructor(
    requestType: string,
    private readonly fields: WireField[],
  ) {
    super(requestType);
  }

  protected onWrite(writer: SshDataWriter): void {
    super.onWrite(writer);
    writer.write(encodeFields(this.fields));
  }
}

/** Sends a request that the channel is useless without, and closes the channel on a refusal. */
export async function sendRequiredRequest(
  channel: SshChannel,
  requestType: string,
  fields: WireField[],
): Promise<void> {
  const request = new ChannelRequestWithFields(requestType, fields);
  request.wantReply = true;
  if (!(await channel.request(request))) {
    channel.dispose();
    throw new PageError(
      channel.session.isClosed ? 'dropped' : 'requestRefused',
    );
  }
}

/** A send rejects only on a closed channel, which the channel's `onClosed` event reports. */
export function ignoreClosedChannelError(): void {}
