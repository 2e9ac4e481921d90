import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../themes';

// A deliberate drag or a flick, in points and points per second.
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
// Smaller movements remain taps on the close button.
const ACTIVATION_DISTANCE = 8;

export function useSheetDrag(onDismiss: () => void) {
  const dragOffset = useSharedValue(0);
  const { durationMs } = motion;
  const dragGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      const isDismissal =
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY;
      if (isDismissal && !event.canceled) {
        scheduleOnRN(onDismiss);
      }
      // Always reset: the owner may keep the sheet open to ask about unsaved text.
      dragOffset.set(withTiming(0, { duration: durationMs }));
    },
  });
  return { dragGesture, dragOffset };
}
