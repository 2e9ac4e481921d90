import { BaseStream } from '@microsoft/dev-tunnels-ssh';
import type { Buffer } from 'buffer';

/** A session's transport, whose bytes are carried by the app's socket or by a jump host. */
export class RelayStream extends BaseStream {
  constructor(private readonly sendData: (data: Buffer) => Promise<void>) {
    super();
  }

  receiveData(data: Buffer): void {
    // BaseStream reads an empty buffer as the end of the stream.
    if (data.length > 0) {
      this.onData(data);
    }
  }

  receiveEnd(): void {
    this.onEnd();
  }

  write(data: Buffer): Promise<void> {
    return this.sendData(data);
  }

  async close(): Promise<void> {
    this.dispose();
  }
}
