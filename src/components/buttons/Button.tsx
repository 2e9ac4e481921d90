import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Spinner } from '../graphics/Spinner';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  /** Replaces the label with a spinner, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Tells apart buttons that share a `label`, for screen readers. */
  'aria-label'?: string;
}

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onDanger',
  dangerOutline: 'danger',
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  'aria-label': ariaLabel,
}: ButtonProps) {
  const styles = useStyles();
  const tone = disabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <Touchable
      label={ariaLabel ?? label}
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        styles[variant],
        !compact && styles.fullHeight,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && (
          <Icon icon={icon} tone={tone} size={compact ? 'small' : 'medium'} />
        )}
        <Text
          variant={compact ? 'body' : 'title'}
          font="medium"
          tone={tone}
          align="center"
        >
          {label}
        </Text>
      </View>
      {busy && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <Spinner tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    borderRadius: radii.pill,
    borderWidth: 2,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fullHeight: { minHeight: sizes.button },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { borderColor: colors.accent },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  dangerOutline: { borderColor: colors.dangerText },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  hidden: { opacity: 0 },
}));
