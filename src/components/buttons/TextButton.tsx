import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Text } from '../texts/Text';
import type { ButtonProps } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends Omit<
  ButtonProps,
  'busy' | 'compact' | 'variant'
> {
  tone?: 'accent' | 'danger' | 'primary' | 'secondary';
}

export function TextButton({
  label,
  onPress,
  icon,
  disabled,
  tone = 'accent',
  'aria-label': ariaLabel,
}: TextButtonProps) {
  const labelTone = disabled ? 'unknown' : tone;
  return (
    <Touchable
      label={ariaLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={styles.button}
    >
      {icon && <Icon icon={icon} size="small" tone={labelTone} />}
      <Text variant="body" font="medium" tone={labelTone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
  },
});
