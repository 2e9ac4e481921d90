import { Platform } from 'react-native';
import { nativeModules } from './fake-native-modules';
import { emitNativeEvent } from './native-events';

/** The requests that reached the native networking module, in one shape for both platforms. */
export function listHttpRequests() {
  const { calls, results } = nativeModules.Networking.sendRequest.mock;
  return calls.map((args, index) => {
    if (Platform.OS === 'ios') {
      return { ...args[0], id: results[index].value };
    }
    const [method, url, id, headerPairs, data] = args;
    return {
      id,
      method,
      url,
      headers: Object.fromEntries(headerPairs),
      data,
      incrementalUpdates: args[6],
      timeout: args[7],
      withCredentials: args[8],
    };
  });
}

export function emitResponseHeaders({ id, url }, status) {
  emitNativeEvent('didReceiveNetworkResponse', [id, status, {}, url]);
}

/** Android reads its byte counter once, before the first chunk, so it always sends 0. */
export function emitResponseChunk({ id }, text, loadedByteCount) {
  emitNativeEvent('didReceiveNetworkIncrementalData', [
    id,
    text,
    Platform.OS === 'ios' ? loadedByteCount : 0,
    -1,
  ]);
}

export function emitCompletion({ id }, errorText = null) {
  emitNativeEvent('didCompleteNetworkResponse', [id, errorText, false]);
}

export function emitResponse(request, status, body) {
  emitResponseHeaders(request, status);
  emitResponseChunk(request, body, Buffer.byteLength(body));
  emitCompletion(request);
}
