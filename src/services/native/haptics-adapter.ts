import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsAdapter } from '../../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const hapticsAdapter: HapticsAdapter = {
  play: effect => HapticFeedback.trigger(FEEDBACK_TYPES[effect]),
};
