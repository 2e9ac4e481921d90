import { Text, type TextStyle } from 'react-native';
import { fonts, useTheme } from '../../themes';
import { getToneColor, type TextTone } from '../texts/text-tone';

interface WidgetLineProps {
  variant: keyof typeof TEXT_STYLES;
  tone?: TextTone;
  numberOfLines?: number;
  children: string;
}

// The native widgets' own sizes.
const TEXT_STYLES = {
  title: { fontFamily: fonts.medium, fontSize: 13 },
  headline: { fontFamily: fonts.bold, fontSize: 16 },
  figure: { fontFamily: fonts.medium, fontSize: 22 },
  compactFigure: { fontFamily: fonts.medium, fontSize: 15 },
  detail: { fontFamily: fonts.regular, fontSize: 12 },
  caption: { fontFamily: fonts.regular, fontSize: 11 },
  compactCaption: { fontFamily: fonts.regular, fontSize: 10 },
} satisfies Record<string, TextStyle>;

/** Text in a widget preview. A widget has a fixed size, so its text shrinks to fit. */
export function WidgetLine({
  variant,
  tone = 'secondary',
  numberOfLines = 1,
  children,
}: WidgetLineProps) {
  const style = {
    ...TEXT_STYLES[variant],
    color: getToneColor(useTheme(), tone),
    flexShrink: 1,
  };
  return (
    <Text
      adjustsFontSizeToFit
      allowFontScaling={false}
      minimumFontScale={0.7}
      numberOfLines={numberOfLines}
      style={style}
    >
      {children}
    </Text>
  );
}
