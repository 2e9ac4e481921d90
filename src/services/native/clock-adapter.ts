import LanwardNative from 'lanward-native';
import type { Clock } from '../../types';

export const clockAdapter: Clock = {
  getWallTimeMs: () => Date.now(),
  // `performance.now()` stops while the device sleeps.
  getElapsedMs: () => LanwardNative.getElapsedMs(),
};
