import { createEmitter } from '../../test/support/simulated/emitter';
import {
  BRIDGE_PATH,
  decodeDataFrame,
  encodeDataFrame,
  type ChannelClosure,
  type ChannelEvent,
  type ChannelRequest,
  type ClientMessage,
  type NetworkView,
  type ServerMessage,
} from './protocol';

interface ChannelHandlers {
  onOpen?(): void;
  onText?(text: string): void;
  onData?(bytes: Uint8Array): void;
  onClose(closure: ChannelClosure): void;
}

const DISCONNECTED_EVENT: ChannelEvent = {
  type: 'closed',
  closure: {
    failure: 'other',
    errorMessage: 'The preview bridge is disconnected',
  },
};

export async function connectBridge(token: string) {
  const socket = new WebSocket(
    `ws://${location.host}${BRIDGE_PATH}?token=${token}`,
  );
  const channels = new Map<number, ChannelHandlers>();
  const networkChanges = createEmitter<NetworkView>();
  let nextChannelId = 1;

  function sendFrame(frame: string | Uint8Array) {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(frame);
    }
  }

  function sendMessage(message: ClientMessage) {
    sendFrame(JSON.stringify(message));
  }

  function dispatchEvent(channelId: number, event: ChannelEvent) {
    const handlers = channels.get(channelId);
    if (event.type === 'opened') {
      handlers?.onOpen?.();
    } else if (event.type === 'text') {
      handlers?.onText?.(event.text);
    } else {
      channels.delete(channelId);
      handlers?.onClose(event.closure);
    }
  }

  function failChannels() {
    [...channels.keys()].forEach(channelId =>
      dispatchEvent(channelId, DISCONNECTED_EVENT),
    );
  }

  function openChannel(request: ChannelRequest, handlers: ChannelHandlers) {
    const channelId = nextChannelId++;
    channels.set(channelId, handlers);
    sendMessage({ type: 'openChannel', channelId, request });
    if (socket.readyState !== WebSocket.OPEN) {
      setTimeout(failChannels, 0);
    }
    return {
      write: (bytes: Uint8Array) =>
        sendFrame(encodeDataFrame(channelId, bytes)),
      close() {
        channels.delete(channelId);
        sendMessage({ type: 'closeChannel', channelId });
      },
    };
  }

  socket.binaryType = 'arraybuffer';
  socket.onclose = failChannels;
  socket.onmessage = ({ data }) => {
    if (typeof data !== 'string') {
      const { channelId, bytes } = decodeDataFrame(new Uint8Array(data));
      channels.get(channelId)?.onData?.(bytes);
      return;
    }
    const message: ServerMessage = JSON.parse(data);
    if (message.type === 'network') {
      networkChanges.emit(message.view);
    } else {
      dispatchEvent(message.channelId, message.event);
    }
  };

  let networkView = await new Promise<NetworkView>((resolve, reject) => {
    networkChanges.subscribe(resolve);
    socket.onerror = () =>
      reject(new Error('Cannot connect to the preview bridge'));
  });

  networkChanges.subscribe(view => {
    networkView = view;
  });

  return {
    getNetworkView: () => networkView,
    subscribeToNetwork: networkChanges.subscribe,
    sendMessage,
    openChannel,
  };
}

export type BridgeClient = Awaited<ReturnType<typeof connectBridge>>;
