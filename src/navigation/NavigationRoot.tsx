import { useEffect, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';
import { usePhone, useStoreSelector } from '../hooks';
import { FormatterProvider } from '../i18n';
import { ThemeProvider, useTheme } from '../themes';
import { LockGate } from './LockGate';

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

export function NavigationRoot() {
  const { device, lifecycle, screen } = usePhone();
  const theme = useStoreSelector(state => state.settings.theme);
  const isAppLockOn = useStoreSelector(state => state.settings.appLock);
  const isLoading = useStoreSelector(
    state => state.session.startup === 'loading',
  );
  // The user can change the clock format only while the app is away.
  const uses24HourClock = useSyncExternalStore(
    lifecycle.subscribe,
    device.uses24HourClock,
  );

  useEffect(() => {
    screen.setSwitcherCoverEnabled(isAppLockOn);
  }, [isAppLockOn, screen]);

  useEffect(() => {
    if (!isLoading) {
      screen.hideSplash();
    }
  }, [isLoading, screen]);

  return (
    <ThemeProvider preference={theme}>
      <FormatterProvider uses24HourClock={uses24HourClock}>
        <ThemedStatusBar />
        <LockGate />
      </FormatterProvider>
    </ThemeProvider>
  );
}
