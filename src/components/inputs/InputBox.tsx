import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  typeScale,
  useTheme,
} from '../../themes';
import { Icon } from '../graphics/Icon';

export interface InputBoxProps extends Omit<
  TextInputProps,
  'style' | 'onBlur' | 'onFocus'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  icon?: LucideIcon;
  trailing?: ReactNode;
  mono?: boolean;
  shape?: 'field' | 'pill';
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The filled input of `TextField` and `SearchField`. Autocorrection is off, as most input is names and addresses. */
export function InputBox({
  label,
  onBlur,
  icon,
  trailing,
  mono,
  shape = 'field',
  isInvalid,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        styles[shape],
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        aria-label={label}
        aria-invalid={isInvalid}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.placeholder}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          mono && styles.mono,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: colors.field,
    borderWidth: 1,
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  field: { borderRadius: radii.card, minHeight: sizes.field },
  pill: { borderRadius: radii.pill },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  afterIcon: { paddingLeft: spacing.md },
  mono: { fontFamily: fonts.mono },
  multiline: {
    maxHeight: 180,
    minHeight: 110,
    paddingBottom: spacing.lg,
    paddingTop: spacing.lg,
    textAlignVertical: 'top',
  },
}));
