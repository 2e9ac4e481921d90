import { Platform } from 'react-native';
import { biometricsAdapter } from '../../src/services/native/biometrics-adapter';
import { nativeModules } from './support/fake-native-modules';

const { isSensorAvailable, simplePrompt } = nativeModules.ReactNativeBiometrics;
const IOS_ERROR = 'Error Domain=com.apple.LocalAuthentication';

test('prompts with the passcode as a fallback', async () => {
  expect(await biometricsAdapter.authenticate('Unlock')).toBe('succeeded');
  expect(simplePrompt.mock.calls).toMatchObject([
    [{ promptMessage: 'Unlock', allowDeviceCredentials: true }],
  ]);
});

test('reports a prompt that the user cancelled', async () => {
  simplePrompt.mockResolvedValueOnce({
    success: false,
    error: 'User cancellation',
  });

  expect(await biometricsAdapter.authenticate('Unlock')).toBe('cancelled');
});

test.each(
  Platform.select({
    ios: [
      [`${IOS_ERROR} Code=-1 "Application retry limit exceeded."`, 'failed'],
      [`${IOS_ERROR} Code=-4 "Caller moved to background."`, 'cancelled'],
    ],
    android: [['Too many attempts. Try again later.', 'failed']],
  }),
)('resolves the rejection %s as %s', async (message, expected) => {
  simplePrompt.mockRejectedValueOnce(new Error(message));

  expect(await biometricsAdapter.authenticate('Unlock')).toBe(expected);
});

test.each(
  Platform.select({
    ios: [
      [`${IOS_ERROR} Code=-5 "Passcode not set."`, 'unavailable'],
      [`${IOS_ERROR} Code=-1004 "User interaction required."`, 'failed'],
    ],
    android: [
      ['BIOMETRIC_ERROR_NONE_ENROLLED', 'unavailable'],
      ['BIOMETRIC_ERROR_NO_HARDWARE', 'unavailable'],
      ['BIOMETRIC_ERROR_HW_UNAVAILABLE', 'failed'],
      [undefined, 'failed'],
    ],
  }),
)('resolves the sensor error %s as %s', async (error, expected) => {
  isSensorAvailable.mockResolvedValueOnce({ available: false, error });

  expect(await biometricsAdapter.authenticate('Unlock')).toBe(expected);
});
