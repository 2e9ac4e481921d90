import { renderComponent } from './support/render-component';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { IconButton } from '../../src/components';
import { useTabSearch } from '../../src/screens/desktop/useTabSearch';
import { describePlatform } from './support/describe-platform';

function SearchButton() {
  return <IconButton {...useTabSearch().headerAction} />;
}

beforeEach(() => {
  renderComponent(
    <NavigationContainer>
      <SearchButton />
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
});

test('the header button closes an open search', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close search' }));

  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

describePlatform('android', () => {
  test('Back closes an open search', () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });
});
