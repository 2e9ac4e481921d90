import type {
  DevicePermission,
  PermissionsAdapter,
  PermissionStatus,
} from '../../../src/types';
import type { SimulationContext } from './phone-state';

export function simulatePermissions({
  state,
  updateState,
  notifyChange,
}: SimulationContext) {
  const requests: (DevicePermission | 'localNetwork')[] = [];
  let settingsOpenCount = 0;

  function setStatus(permission: DevicePermission, status: PermissionStatus) {
    state.permissions[permission] = status;
    notifyChange();
  }

  const adapter: PermissionsAdapter = {
    async check(permission) {
      const status = state.permissions[permission];
      // Android reveals a block only to a request.
      return state.platform === 'android' && status === 'blocked'
        ? 'requestable'
        : status;
    },
    async request(permission) {
      requests.push(permission);
      if (state.permissions[permission] === 'requestable') {
        setStatus(permission, state.permissionAnswers[permission]);
      }
      return state.permissions[permission];
    },
    async requestLocalNetwork() {
      requests.push('localNetwork');
      return state.isLocalNetworkAllowed ? 'granted' : 'denied';
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
      notifyChange();
    },
  };

  const controls = {
    setStatus,
    /** The status that a `requestable` permission takes when the app requests it. */
    setPromptAnswer(permission: DevicePermission, status: PermissionStatus) {
      state.permissionAnswers[permission] = status;
      notifyChange();
    },
    setLocalNetworkAllowed: (isLocalNetworkAllowed: boolean) =>
      updateState({ isLocalNetworkAllowed }),
    listRequests: () => [...requests],
    getSettingsOpenCount: () => settingsOpenCount,
  };

  return { adapter, controls };
}
