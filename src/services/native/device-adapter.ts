import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import LanwardNative from 'lanward-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceAdapter } from '../../types';

export const deviceAdapter: DeviceAdapter = {
  getName: () => LanwardNative.getDeviceName(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  getRandomBytes: randomBytes,
};
