import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';
import { fonts } from './typography';

// Each weight is its own family; a numeric fontWeight would make Android synthesize bold.
const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
  bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
      fonts: NAVIGATION_FONTS,
    }),
    [isDark, colors],
  );
}
