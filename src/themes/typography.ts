/** Each value is both a file's base name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
  mono: 'NotoSansMono-Regular',
} as const;

const LINE_HEIGHT_RATIO = 1.35;

/** Limits text scaling in the header and tab bars, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

function createTextStyle(fontSize: number, fontFamily: string) {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const typeScale = {
  display: createTextStyle(25, fonts.bold),
  figure: createTextStyle(23, fonts.regular),
  title: createTextStyle(18, fonts.medium),
  heading: createTextStyle(16, fonts.bold),
  row: createTextStyle(16, fonts.medium),
  body: createTextStyle(15, fonts.regular),
  default: createTextStyle(14, fonts.regular),
  caption: createTextStyle(13, fonts.regular),
  small: createTextStyle(12, fonts.regular),
};

export type TextVariant = keyof typeof typeScale;
