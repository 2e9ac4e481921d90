import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStoreSelector } from '../../hooks';
import { getTerminalColors, useTheme } from '../../themes';
import type { TerminalControls } from '../../types';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

export function useTerminalAppearance(terminal: TerminalControls): void {
  const theme = useTheme();
  const fontSize = useStoreSelector(state => state.settings.terminalFontSize);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useEffect(() => {
    const colors = getTerminalColors(theme);
    terminal.setAppearance({ fontSize, colors, isScreenReaderEnabled });
  }, [fontSize, isScreenReaderEnabled, terminal, theme]);
}
