import ReactNativeBiometrics from 'react-native-biometrics';
import type { AuthenticationResult, BiometricsAdapter } from '../../types';

/** `LAErrorPasscodeNotSet` on iOS. Any other reason may be temporary, so it is a failure. */
const NO_CREDENTIAL_PATTERN =
  /Code=-5\b|BIOMETRIC_ERROR_(NONE_ENROLLED|NO_HARDWARE)/;

/** `LAErrorSystemCancel`, as when another app comes to the front. */
const SYSTEM_CANCEL_PATTERN = /Code=-4\b/;

async function showPrompt(
  promptMessage: string,
): Promise<AuthenticationResult> {
  const biometrics = new ReactNativeBiometrics({
    allowDeviceCredentials: true,
  });
  const { available, error = '' } = await biometrics.isSensorAvailable();
  if (!available) {
    return NO_CREDENTIAL_PATTERN.test(error) ? 'unavailable' : 'failed';
  }
  const { success } = await biometrics.simplePrompt({ promptMessage });
  return success ? 'succeeded' : 'cancelled';
}

export const biometricsAdapter: BiometricsAdapter = {
  async authenticate(promptMessage) {
    try {
      return await showPrompt(promptMessage);
    } catch (error) {
      return SYSTEM_CANCEL_PATTERN.test(String(error)) ? 'cancelled' : 'failed';
    }
  },
};
