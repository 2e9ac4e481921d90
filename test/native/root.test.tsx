import { act, render, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import 'react-native-get-random-values';
import App from '../../App';
import {
  createRuntime,
  loadStoredState,
  requestAuthentication,
  settingsChanged,
} from '../../src/redux';
import { ScanDetailScreen, WelcomeScreen } from '../../src/screens';
import { createTestPhone } from '../support/test-phone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let controls;
let runtime;

beforeEach(() => {
  const testPhone = createTestPhone();
  controls = testPhone.controls;
  runtime = createRuntime({ phone: testPhone.phone });
});

afterEach(() => {
  runtime.stop();
  controls.dispose();
});

function dispatchAction(action) {
  return act(async () => runtime.store.dispatch(action));
}

async function mountRoot() {
  render(<App runtime={runtime} />);
  await dispatchAction(loadStoredState());
}

test('the status bar follows the theme', async () => {
  await mountRoot();

  await dispatchAction(settingsChanged({ theme: 'light' }));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content',
  );
});

test('a root mounted again in the same process is locked', async () => {
  await mountRoot();
  await dispatchAction(requestAuthentication('enableLock'));
  controls.biometrics.setDefaultResult('cancelled');

  screen.unmount();
  await mountRoot();

  expect(screen.getByText('Lanward is locked')).toBeOnTheScreen();
});

test('navigating to the current route with another id remounts its screen', async () => {
  await mountRoot();
  const { navigation } = screen.UNSAFE_getByType(WelcomeScreen).props;
  await act(async () => navigation.navigate('ScanDetail', { scanId: 'a' }));
  const firstInstance = screen.UNSAFE_getByType(ScanDetailScreen);

  await act(async () => navigation.navigate('ScanDetail', { scanId: 'b' }));

  expect(screen.UNSAFE_getByType(ScanDetailScreen) === firstInstance).toBe(
    false,
  );
});
