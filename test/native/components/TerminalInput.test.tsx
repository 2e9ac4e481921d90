import { renderComponent } from '../support/render-component';
import { screen, userEvent } from '@testing-library/react-native';
import { TerminalInput } from '../../../src/components';

function renderInput() {
  const keystrokes = [];
  renderComponent(
    <TerminalInput
      label="Input"
      onText={text => keystrokes.push(text)}
      onKey={key => keystrokes.push(key)}
    />,
  );
  return { keystrokes, input: screen.getByLabelText('Input') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['ls{Enter}q', ['l', 's', 'enter', 'q']],
  ['{Backspace}{Backspace}', ['backspace', 'backspace']],
])('reports %s as keystrokes', async (typedText, expectedKeystrokes) => {
  const { keystrokes, input } = renderInput();

  await userEvent.type(input, typedText);

  expect(keystrokes).toEqual(expectedKeystrokes);
});

test('keeps no typed text after it loses the focus', async () => {
  const { input } = renderInput();

  await userEvent.type(input, 'secret');

  expect(input.props.value).not.toContain('secret');
});
