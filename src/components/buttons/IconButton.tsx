import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Spinner } from '../graphics/Spinner';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: 'primary' | 'secondary' | 'accent' | 'danger';
  size?: 'medium' | 'large';
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'primary',
  size = 'large',
  busy,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, disabled && styles.disabled]}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon icon={icon} size={size} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
