import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { fonts, typeScale, useTheme, type TextVariant } from '../../themes';
import { getToneColor, type TextTone } from './text-tone';

export interface TextProps extends Pick<
  NativeTextProps,
  | 'aria-label'
  | 'aria-live'
  | 'ellipsizeMode'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'selectable'
> {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the variant's font. */
  font?: keyof typeof fonts;
  align?: 'center' | 'right';
  role?: 'heading' | 'alert' | 'status';
  children?: ReactNode;
}

export function Text({
  variant = 'default',
  tone = 'primary',
  font,
  align,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const variantStyle = typeScale[variant];
  const style = {
    ...variantStyle,
    color: getToneColor(theme, tone),
    fontFamily: font ? fonts[font] : variantStyle.fontFamily,
    textAlign: align,
  };
  return <NativeText {...textProps} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  // Wraps inside a row, even without spaces, as in an IPv6 address.
  text: { flexShrink: 1, minWidth: 0 },
});
