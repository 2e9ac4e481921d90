import { useLayoutEffect, useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import {
  createThemedStyles,
  fonts,
  MAX_BAR_FONT_SCALE,
  radii,
  typeScale,
  useTheme,
} from '../../themes';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface CodeFieldProps extends FieldFrameProps {
  value: string;
  /** Receives digits only, so a pasted "1234 5678" arrives as "12345678". */
  onChangeText: (digits: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

const DIGIT_COUNT = 8;

export function CodeField({
  value,
  onChangeText,
  onBlur,
  onSubmitEditing,
  autoFocus = false,
  ...frameProps
}: CodeFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const { label, hint, error } = frameProps;

  // OtpInput has no `value` prop; it draws its cells from its own state.
  useLayoutEffect(() => {
    inputRef.current?.setValue(value);
  }, [value]);

  return (
    <FieldFrame {...frameProps}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={DIGIT_COUNT}
        autoFocus={autoFocus}
        focusColor={colors.accentText}
        hideStick
        onBlur={onBlur}
        textProps={{ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }}
        textInputProps={{
          'aria-label': label,
          accessibilityHint: error ?? hint,
          keyboardAppearance: isDark ? 'dark' : 'light',
          // The default limit would truncate a paste before its separators are removed.
          maxLength: undefined,
          onChangeText: text =>
            onChangeText(text.replace(/\D/g, '').slice(0, DIGIT_COUNT)),
          onSubmitEditing,
          value,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: error
            ? { ...styles.cell, borderColor: colors.dangerText }
            : styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: 5 },
  cell: {
    backgroundColor: colors.field,
    borderColor: colors.field,
    borderRadius: radii.tile,
    flex: 1,
    height: 56,
    width: 'auto',
  },
  digit: { ...typeScale.figure, color: colors.text, fontFamily: fonts.mono },
}));
