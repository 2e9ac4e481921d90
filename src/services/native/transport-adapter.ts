import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosProgressEvent,
} from 'axios';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import type { PinnedTransport } from '../../types';
import { PinMismatchError } from '../../utils';

// Unanchored, because Android's TLS stack may prefix the exception's class name.
const PIN_MISMATCH_PATTERN = /PIN_MISMATCH sha256\/([A-Za-z0-9+/]{43}=)/;

function findPresentedPin(error: unknown): string | undefined {
  if (!axios.isAxiosError(error) || error.code !== AxiosError.ERR_NETWORK) {
    return undefined;
  }
  // After a network error, React Native replaces the body with the native error text.
  const request: XMLHttpRequest = error.request;
  return PIN_MISMATCH_PATTERN.exec(request.responseText)?.[1];
}

/**
 * Android reports `loaded: 0` for every chunk of a text body. The length of the text received
 * so far is a lower bound of its size in bytes.
 */
function correctLoadedSize(progress: AxiosProgressEvent): AxiosProgressEvent {
  const request: XMLHttpRequest = progress.event.target;
  return {
    ...progress,
    loaded: Math.max(progress.loaded, request.responseText.length),
  };
}

const httpAdapter: AxiosAdapter = async config => {
  try {
    return await axios.getAdapter('xhr')({
      // A bare Axios instance sets no timeout, and Android's native call throws on `undefined`.
      timeout: 0,
      ...config,
      responseType: 'text',
      validateStatus: null,
      withCredentials: false,
      onDownloadProgress: progress =>
        config.onDownloadProgress?.(correctLoadedSize(progress)),
    });
  } catch (error) {
    const presentedPin = findPresentedPin(error);
    throw presentedPin ? new PinMismatchError(presentedPin) : error;
  }
};

export const transportAdapter: PinnedTransport = {
  httpAdapter,

  setPins(pins) {
    return initializeSslPinning(
      Object.fromEntries(
        Object.entries(pins).map(([host, pin]) => [
          host,
          { publicKeyHashes: [pin] },
        ]),
      ),
    );
  },

  openSocket(url, headers, handlers) {
    const socket = new WebSocket(url, null, { headers });
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = ({ data }) => {
      if (typeof data === 'string') {
        handlers.onMessage(data);
      }
    };
    socket.onclose = () => handlers.onClose();

    return () => {
      // Android ignores `close()` during the handshake, so it is repeated on opening.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
