import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, sizes } from '../../themes';

interface TouchableProps extends Pick<
  PressableProps,
  | 'accessibilityHint'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-selected'
  | 'onLongPress'
  | 'onPressOut'
> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  // iOS has no tab trait, so VoiceOver would read a tab as static text.
  const platformRole =
    role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <Pressable
      {...pressableProps}
      role={platformRole}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: motion.pressedOpacity },
});
