import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '../../themes';

/** Animates towards `target`. Under the reduced-motion setting, Reanimated jumps to it. */
export function useEasedValue(
  target: number,
  initialValue = target,
): SharedValue<number> {
  const easedValue = useSharedValue(initialValue);
  useEffect(() => {
    easedValue.set(withTiming(target, { duration: motion.durationMs }));
  }, [easedValue, target]);
  return easedValue;
}
