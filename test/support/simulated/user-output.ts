import type {
  ClipboardAdapter,
  HapticEffect,
  HapticsAdapter,
  ScreenAdapter,
  SharingAdapter,
} from '../../../src/types';
import type { SimulationContext } from './phone-state';

export function simulateHaptics() {
  const effects: HapticEffect[] = [];
  const adapter: HapticsAdapter = {
    play(effect) {
      effects.push(effect);
    },
  };
  return { adapter, controls: { listEffects: () => [...effects] } };
}

export function simulateClipboard({ state, updateState }: SimulationContext) {
  const controls = {
    getText: () => state.clipboardText,
    setText: (clipboardText: string) => updateState({ clipboardText }),
  };
  const adapter: ClipboardAdapter = {
    readText: async () => controls.getText(),
    writeText: controls.setText,
  };
  return { adapter, controls };
}

export function simulateSharing({ notifyChange }: SimulationContext) {
  const sharedTexts: string[] = [];
  const adapter: SharingAdapter = {
    async shareText(text) {
      sharedTexts.push(text);
      notifyChange();
    },
  };
  return { adapter, controls: { listSharedTexts: () => [...sharedTexts] } };
}

export function simulateScreen({ notifyChange }: SimulationContext) {
  let isSplashVisible = true;
  let isSwitcherCoverEnabled = false;

  const adapter: ScreenAdapter = {
    hideSplash() {
      isSplashVisible = false;
      notifyChange();
    },
    setSwitcherCoverEnabled(isEnabled) {
      isSwitcherCoverEnabled = isEnabled;
      notifyChange();
    },
  };

  const controls = {
    isSplashVisible: () => isSplashVisible,
    isSwitcherCoverEnabled: () => isSwitcherCoverEnabled,
  };

  return { adapter, controls };
}
