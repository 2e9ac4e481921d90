import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  createThemedStyles,
  radii,
  useTheme,
  type StatusTone,
} from '../../themes';
import { useEasedValue } from './useEasedValue';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  tone?: StatusTone;
}

/** Shows progress, or a level such as battery charge or disk use. */
export function ProgressBar({
  label,
  fraction,
  tone = 'ok',
}: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().status[tone].fill;
  const percentage = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  const easedPercentage = useEasedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${easedPercentage.get()}%`,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.divider, borderRadius: radii.pill },
  fill: { borderRadius: radii.pill, height: 6 },
}));
