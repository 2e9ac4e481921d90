import { MAX_BAR_FONT_SCALE } from '../../themes';

/** Text in a header or the tab bar stays on one line. */
export const BAR_TEXT_PROPS = {
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  numberOfLines: 1,
};
