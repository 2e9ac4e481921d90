import { SshDataWriter } from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';

/** A number is written as a uint32; text and bytes as a length-prefixed string (RFC 4251). */
export type WireField = number | string | Buffer;

/** The writer grows as needed. */
const INITIAL_CAPACITY = 64;

export function encodeFields(fields: WireField[]): Buffer {
  const writer = new SshDataWriter(Buffer.alloc(INITIAL_CAPACITY));
  for (const field of fields) {
    if (typeof field === 'number') {
      writer.writeUInt32(field);
    } else {
      writer.writeBinary(
        typeof field === 'string' ? Buffer.from(field) : field,
      );
    }
  }
  return writer.toBuffer();
}
