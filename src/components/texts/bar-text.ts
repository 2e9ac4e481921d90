import { MAX_BAR_FONT_SCALE } from '../../themes';

/** Limits the size and, by default, the line count of text in a header or the tab bar. */
export const BAR_TEXT_PROPS = {
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  numberOfLines: 1,
};
