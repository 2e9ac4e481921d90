import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { useEasedValue } from '../graphics/useEasedValue';

export interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  /** The thumb moves only when `value` changes, so a refused change never shows as made. */
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Content before the track, which shares its touch target. */
  children?: ReactNode;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function Switch({
  label,
  hint,
  value,
  onChange,
  disabled,
  children,
}: SwitchProps) {
  const styles = useStyles();
  const thumbOffset = useEasedValue(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.get() }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.control}
    >
      {children}
      <View
        style={[
          styles.track,
          value && styles.checked,
          disabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  track: {
    backgroundColor: colors.switchTrack,
    borderRadius: radii.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  checked: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    backgroundColor: colors.switchThumb,
    borderRadius: radii.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
