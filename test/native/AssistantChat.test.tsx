import { renderComponent } from './support/render-component';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TEST_ID } from 'react-native-gifted-chat';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks';
import { FormatterProvider } from '../../src/i18n';
import { createRuntime, envelopeReceived } from '../../src/redux';
import AssistantChat from '../../src/screens/assistant/AssistantChat';
import FormattedMarkdown from '../../src/screens/assistant/FormattedMarkdown';
import { useQuestionForm } from '../../src/screens/assistant/useQuestionForm';
import { createNativePhone } from '../../src/services/native';

const hostId = 'studio-mac';
let runtime;

jest.useFakeTimers();

beforeAll(() => {
  runtime = createRuntime({ phone: createNativePhone() });
});

afterAll(() => runtime.stop());

function Chat() {
  return (
    <AssistantChat hostId={hostId} questionForm={useQuestionForm(hostId, '')} />
  );
}

function renderWithStore(element) {
  renderComponent(
    <GestureHandlerRootView>
      <Provider store={runtime.store}>
        <ServicesContext value={runtime.services}>
          <FormatterProvider uses24HourClock>{element}</FormatterProvider>
        </ServicesContext>
      </Provider>
    </GestureHandlerRootView>,
  );
}

function renderAnswer(markdown) {
  renderWithStore(<FormattedMarkdown markdown={markdown} />);
}

function renderChat(question) {
  const aiMessages = [{ id: 'question', role: 'user', markdown: question }];
  const envelope = { epoch: 'first', revision: 1, removed: {}, aiMessages };
  runtime.store.dispatch(
    envelopeReceived({ hostId, envelope, source: 'read' }),
  );
  renderWithStore(<Chat />);
  // The chat renders its messages only after its first layout.
  fireEvent(screen.getByTestId(TEST_ID.WRAPPER), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
}

/** React Native rejects such strings, whereas a browser shows them. */
function listStringsOutsideText({ type, children }) {
  if (type === 'Text') {
    return [];
  }
  return (children ?? []).flatMap(child =>
    typeof child === 'string' ? child : listStringsOutsideText(child),
  );
}

test.each([
  '# Heading\n\nend',
  'first  \nend',
  '**first  \nend**',
  '**[![chart](https://example.com/a.png)](https://example.com) end**',
  '3. first\n   - end',
  '> first\n\n---\n\n    end',
  '|a|b|\n|-|-|\n||end|',
])('%j renders all of its text inside Text components', markdown => {
  renderAnswer(markdown);

  expect(screen.getByText(/end/)).toBeOnTheScreen();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});

test('an image mounts no Image component', () => {
  renderAnswer('![chart](https://example.com/a.png)');

  expect(screen.getByText('[Image not loaded: chart]')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('an ordered list inside a bullet list keeps its numbers', () => {
  renderAnswer('- first\n\n  3. second');

  expect(screen.getByText('3.')).toBeOnTheScreen();
});

test('the composer is inside the view that avoids the keyboard', () => {
  renderChat('What is down?');

  const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(within(avoidingView).getByLabelText('Question')).toBeOnTheScreen();
});

test('a question is shown as typed, not as Markdown', () => {
  renderChat('Why did *.log grow to **9 GB**?');

  expect(screen.getByText('Why did *.log grow to **9 GB**?')).toBeOnTheScreen();
});
