import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';

export function emitNativeEvent(name, payload) {
  DeviceEventEmitter.emit(name, payload);
}

export function flushPromises() {
  return setImmediate();
}
