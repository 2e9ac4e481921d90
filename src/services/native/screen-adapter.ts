import LanwardNative from 'lanward-native';
import BootSplash from 'react-native-bootsplash';
import type { ScreenAdapter } from '../../types';

export const screenAdapter: ScreenAdapter = {
  hideSplash() {
    void BootSplash.hide({ fade: true });
  },
  setSwitcherCoverEnabled: isEnabled =>
    LanwardNative.setSwitcherCoverEnabled(isEnabled),
};
