import { renderComponent } from '../support/render-component';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TerminalKeyRow } from '../../../src/components';

function holdKey(name) {
  const onPress = jest.fn();
  renderComponent(<TerminalKeyRow modifiers={{}} onPress={onPress} />);
  const key = screen.getByRole('button', { name });
  fireEvent(key, 'longPress');
  return { key, onPress };
}

const advanceOneSecond = () => act(() => jest.advanceTimersByTime(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['Left arrow', 'Page down'])('%s repeats while it is held', name => {
  const { onPress } = holdKey(name);

  advanceOneSecond();

  expect(onPress.mock.calls.length).toBeGreaterThan(10);
});

test('a key stops repeating when it is released', () => {
  const { key, onPress } = holdKey('Left arrow');

  fireEvent(key, 'pressOut');
  advanceOneSecond();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a key stops repeating when the row unmounts', () => {
  const { onPress } = holdKey('Left arrow');

  screen.unmount();
  advanceOneSecond();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Tab does not repeat', () => {
  const { onPress } = holdKey('Tab');

  advanceOneSecond();

  expect(onPress).not.toHaveBeenCalled();
});
