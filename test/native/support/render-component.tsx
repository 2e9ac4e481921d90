import 'react-native-gesture-handler/jestSetup';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../src/i18n';

// Each library's published Jest mock. Import this file before any component.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const i18n = createI18n('en');

function Providers({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
