import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  darkTheme,
  lightTheme,
  staleDarkTheme,
  staleLightTheme,
  type Theme,
} from './palettes';

interface ThemeProviderProps {
  preference: 'dark' | 'light' | 'system';
  children: ReactNode;
}

export const ThemeContext = createContext(darkTheme);

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function getThemeVariant({ isDark }: Theme, isStale: boolean): Theme {
  if (isStale) {
    return isDark ? staleDarkTheme : staleLightTheme;
  }
  return isDark ? darkTheme : lightTheme;
}
