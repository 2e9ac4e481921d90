import type {
  NetworkSnapshot,
  PinsByHost,
  TcpFailure,
  TcpTarget,
} from '../../src/types';
import type { HttpRequest } from '../../test/support/http-exchange';
import type { PhoneState } from '../../test/support/simulated/phone-state';

// One WebSocket multiplexes every connection of an app process. Control messages are JSON text
// frames. TCP bytes and HTTP response bodies are binary frames, prefixed with their channel id.

export const BRIDGE_PATH = '/preview/bridge';

const CHANNEL_ID_BYTE_COUNT = 4;

/** What the phone sees of the network that it is attached to. */
export interface NetworkView {
  snapshots: Record<PhoneState['platform'], NetworkSnapshot>;
  services: PhoneState['services'];
}

export type ChannelRequest =
  | { type: 'http'; request: HttpRequest }
  | { type: 'socket'; url: string; headers: Readonly<Record<string, string>> }
  | { type: 'tcp'; target: TcpTarget }
  | { type: 'browse'; serviceType: string };

export type ClientMessage =
  | { type: 'openChannel'; channelId: number; request: ChannelRequest }
  | { type: 'closeChannel'; channelId: number }
  | { type: 'setPins'; pins: PinsByHost }
  | { type: 'setLocalNetworkAllowed'; isAllowed: boolean };

export interface ChannelClosure {
  failure: TcpFailure | null;
  errorMessage?: string;
  /** Set when the TLS peer's key is not the pinned one. */
  presentedPin?: string;
}

export type ChannelEvent =
  | { type: 'opened' }
  | { type: 'text'; text: string }
  | { type: 'closed'; closure: ChannelClosure };

export type ServerMessage =
  | { type: 'channelEvent'; channelId: number; event: ChannelEvent }
  | { type: 'network'; view: NetworkView };

export function encodeDataFrame(
  channelId: number,
  bytes: Uint8Array,
): Uint8Array {
  const frame = new Uint8Array(CHANNEL_ID_BYTE_COUNT + bytes.length);
  new DataView(frame.buffer).setUint32(0, channelId);
  frame.set(bytes, CHANNEL_ID_BYTE_COUNT);
  return frame;
}

export function decodeDataFrame(frame: Uint8Array) {
  return {
    channelId: new DataView(
      frame.buffer,
      frame.byteOffset,
      frame.length,
    ).getUint32(0),
    bytes: frame.subarray(CHANNEL_ID_BYTE_COUNT),
  };
}
