import type { AuthenticationResult } from '../../types';
import { userAuthenticated } from '../reducers/session-slice';
import { promptAnswered, settingsChanged } from '../reducers/settings-slice';
import type { Thunk } from '../store/store-types';

export type AuthenticationPurpose = 'unlock' | 'enableLock' | 'disableLock';

/** Shows the system prompt, and carries out `purpose` only if it succeeds. */
export function requestAuthentication(
  purpose: AuthenticationPurpose,
): Thunk<Promise<AuthenticationResult>> {
  return async (dispatch, _getState, { phone, i18n, persistence }) => {
    const result = await phone.biometrics.authenticate(
      i18n.t(`lock.prompt.${purpose}`),
    );
    if (result !== 'succeeded') {
      return result;
    }
    dispatch(userAuthenticated());
    if (purpose !== 'unlock') {
      dispatch(settingsChanged({ appLock: purpose === 'enableLock' }));
      dispatch(promptAnswered('appLock'));
      await persistence.flush();
    }
    return result;
  };
}
