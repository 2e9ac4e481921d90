export { motion, radii, sizes, spacing, type SpacingStep } from './metrics';
export { useNavigationTheme } from './navigation-theme';
export { darkTheme, type StatusTone, type Theme } from './palettes';
export { getTerminalColors } from './terminal-colors';
export { createThemedStyles } from './themed-styles';
export {
  getThemeVariant,
  ThemeContext,
  ThemeProvider,
  useTheme,
} from './ThemeProvider';
export {
  fonts,
  MAX_BAR_FONT_SCALE,
  typeScale,
  type TextVariant,
} from './typography';
export { useIsLargeText } from './useIsLargeText';
