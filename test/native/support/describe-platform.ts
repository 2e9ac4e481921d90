import { Platform } from 'react-native';

/** Declares tests of behaviour that exists on one platform only. */
export function describePlatform(platform: 'ios' | 'android', declareTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
}
