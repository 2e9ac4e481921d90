import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../themes';
import { useEasedValue } from '../graphics/useEasedValue';

/** Hidden from screen readers, which would otherwise hear about every poll. */
export function SyncIndicator({ isSyncing }: { isSyncing: boolean }) {
  const { colors } = useTheme();
  const opacity = useEasedValue(isSyncing ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <RefreshCw size={12} color={colors.textSecondary} />
    </Animated.View>
  );
}
