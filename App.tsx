import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components';
import { ServicesContext } from './src/hooks';
import { resolveLanguage } from './src/i18n';
import { NavigationRoot } from './src/navigation';
import type { Runtime } from './src/redux';

export default function App({
  runtime: { store, services },
}: {
  runtime: Runtime;
}) {
  return (
    <ErrorBoundary
      language={resolveLanguage('system', [services.i18n.language])}
      onError={error => services.eventLog.recordError('renderFailed', error)}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <Provider store={store}>
              <ServicesContext value={services}>
                <I18nextProvider i18n={services.i18n}>
                  <NavigationRoot />
                </I18nextProvider>
              </ServicesContext>
            </Provider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
