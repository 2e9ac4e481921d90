import { renderComponent } from '../support/render-component';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  Button,
  CodeField,
  ErrorBoundary,
  HighlightedText,
  KeyValueRow,
  ProgressBar,
  StaleContent,
  StatusRow,
  Text,
  TextField,
} from '../../../src/components';
import { darkTheme } from '../../../src/themes';

test.each([
  [{}, 1],
  [{ busy: true }, 0],
  [{ disabled: true }, 0],
])('a button with %j reports %d presses', (props, expectedCount) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Reboot" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Reboot' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test.each(['1234 5678', '1234-5678', ' 12345678\n'])(
  'the code field reduces a pasted %j to its digits',
  text => {
    const onChangeText = jest.fn();
    renderComponent(
      <CodeField label="Code" value="" onChangeText={onChangeText} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(screen.getByLabelText('Code').props.maxLength).toBeUndefined();
    expect(onChangeText).toHaveBeenCalledWith('12345678');
  },
);

test('a secret field is masked until its eye is pressed', () => {
  renderComponent(
    <TextField secret label="Password" value="" onChangeText={jest.fn()} />,
  );
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a copyable row copies its value and says so', () => {
  const onCopy = jest.fn();
  renderComponent(<KeyValueRow label="LAN" value="10.0.0.5" onCopy={onCopy} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onCopy).toHaveBeenCalledWith('10.0.0.5');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a stale OK status is gray', () => {
  renderComponent(
    <StaleContent isStale>
      <StatusRow tone="ok" title="studio-db" status="OK" />
    </StaleContent>,
  );

  expect(screen.getByText('OK')).toHaveStyle({
    color: darkTheme.status.unknown.text,
  });
});

test('highlighting marks each range and keeps the whole text', () => {
  const ranges = [
    { start: 0, end: 3 },
    { start: 10, end: 13 },
  ];
  renderComponent(<HighlightedText text="UPS 1 and UPS 2" ranges={ranges} />);

  expect(screen.getAllByText('UPS')).toHaveLength(2);
  expect(screen.getByText('UPS 1 and UPS 2')).toBeOnTheScreen();
});

test.each([
  [0.9, 90],
  [-1, 0],
  [NaN, 0],
  [1.2, 100],
])('a progress fraction of %d reads as %d', (fraction, expected) => {
  renderComponent(<ProgressBar label="Battery" fraction={fraction} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: expected,
  });
});

describe('ErrorBoundary', () => {
  const error = new Error('Render failed');
  const onError = jest.fn();
  let isFailing;

  function Content() {
    if (isFailing) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    isFailing = true;
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(
      <ErrorBoundary language="es" onError={onError}>
        <Content />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
  });

  test('reports the error', () => {
    expect(onError).toHaveBeenCalledWith(error, expect.anything());
  });

  test('renders its children again on Retry', () => {
    isFailing = false;

    fireEvent.press(screen.getByRole('button', { name: 'Reintentar' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
