import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { nativeModules } from './support/fake-native-modules';

// Each view library's own Jest mock, as its documentation advises.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Loaded outside the test, because transforming the whole app can exceed a test's timeout.
require('../../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall;

test('index.js registers the component that the native projects start', () => {
  expect(appName).toBe('Lanward');
});

test('a new installation renders without an error and hides the splash', async () => {
  const logError = jest.spyOn(console, 'error');
  const Root = getRootComponent();

  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(logError).not.toHaveBeenCalled();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});
