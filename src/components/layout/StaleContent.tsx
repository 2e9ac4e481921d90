import type { ReactNode } from 'react';
import { getThemeVariant, ThemeContext, useTheme } from '../../themes';

interface StaleContentProps {
  /** False restores full color inside a stale ancestor. */
  isStale: boolean;
  children: ReactNode;
}

/** Dims text and turns status colors gray, so that old data never looks green. Adds no view. */
export function StaleContent({ isStale, children }: StaleContentProps) {
  const theme = getThemeVariant(useTheme(), isStale);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
