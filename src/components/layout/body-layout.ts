import { createContext, useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { sizes, spacing } from '../../themes';

/** The height that the home bar or the tab bar covers at the bottom of a screen's body. */
export const BottomInsetContext = createContext(0);

export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: sizes.gutter,
  width: '100%',
} as const;

/** Taps reach controls while the keyboard is open, and a hardware keyboard can scroll. */
export const SCROLL_VIEW_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} as const;

/** Sizes a scroll view to its content. By default it grows, and stretches a dialog or sheet with it. */
export const FIT_CONTENT_PROPS = {
  alwaysBounceVertical: false,
  style: { flexGrow: 0 },
} as const;

export function useBodyStyle(centered = false): ViewStyle {
  const bottomInset = useContext(BottomInsetContext);
  return useMemo(
    () => ({
      ...CONTENT_COLUMN_STYLE,
      flexGrow: 1,
      paddingBottom: bottomInset + spacing.lg,
      paddingTop: spacing.md,
      ...(centered && {
        justifyContent: 'center',
        paddingHorizontal: sizes.formGutter,
      }),
    }),
    [bottomInset, centered],
  );
}
