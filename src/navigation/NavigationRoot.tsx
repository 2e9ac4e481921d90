import { NavigationContainer } from '@react-navigation/native';
import { usePhone, useStoreSelector } from '../hooks';
import { FormatterProvider } from '../i18n';
import { selectIsLocked } from '../redux';
import { ConfirmationOverlay } from '../screens';
import { ThemeProvider, useNavigationTheme } from '../themes';
import { RootStack } from './RootStack';

function UnlockedContent() {
  const { screen } = usePhone();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={screen.hideSplash}
    >
      <RootStack />
      <ConfirmationOverlay />
    </NavigationContainer>
  );
}

export function NavigationRoot() {
  const { device } = usePhone();
  const theme = useStoreSelector(state => state.settings.theme);
  const isLocked = useStoreSelector(selectIsLocked);
  return (
    <ThemeProvider preference={theme}>
      <FormatterProvider uses24HourClock={device.uses24HourClock()}>
        {!isLocked && <UnlockedContent />}
      </FormatterProvider>
    </ThemeProvider>
  );
}
