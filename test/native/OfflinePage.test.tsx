import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { OfflinePage } from '../../src/services/native/OfflinePage';
import { nativeModules } from './support/fake-native-modules';

const mockDispatchCommand = jest.fn();

// A view's native methods are called through the renderer, not through a native module.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: (...args) => mockDispatchCommand(...args),
}));

const { LinkingManager, RNCWebViewModule } = nativeModules;
const HTML = '<p>Terminal</p>';

function renderPage() {
  const props = {
    ref: createRef(),
    onMessage: jest.fn(),
    onProcessTerminated: jest.fn(),
  };
  render(<OfflinePage html={HTML} accessibilityLabel="Terminal" {...props} />);
  return { ...props, nativeProps: screen.getByLabelText('Terminal').props };
}

function isNavigationAllowed(url, navigationType) {
  renderPage().nativeProps.onShouldStartLoadWithRequest({
    nativeEvent: { url, navigationType, lockIdentifier: 1 },
  });
  return RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('loads the document under a secure origin', () => {
  expect(renderPage().nativeProps.newSource).toEqual({
    html: HTML,
    baseUrl: 'https://localhost/',
  });
});

test('allows the base URL only where the platform asks about the first load', () => {
  expect(isNavigationAllowed('https://localhost/', 'other')).toBe(
    Platform.OS === 'ios',
  );
});

test.each([
  ['https://example.com/', 'other'],
  ['https://localhost/', 'click'],
  ['https://localhost/page', 'other'],
  ['tel:123', 'click'],
  ['lanward://pair', 'other'],
])(
  'neither loads %s (%s) nor hands it to the system',
  (url, navigationType) => {
    expect(isNavigationAllowed(url, navigationType)).toBe(false);
    expect(LinkingManager.canOpenURL).not.toHaveBeenCalled();
  },
);

test('reports a message from the page', () => {
  const { nativeProps, onMessage } = renderPage();

  nativeProps.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(nativeProps.messagingEnabled).toBe(true);
  expect(onMessage.mock.calls).toEqual([['{"type":"ready"}']]);
});

test('posts a message to the page', () => {
  renderPage().ref.current.postMessage('{"type":"resize"}');

  expect(mockDispatchCommand.mock.lastCall.slice(1)).toEqual([
    'postMessage',
    ['{"type":"resize"}'],
  ]);
});

test('reports the termination of the web process', () => {
  const { nativeProps, onProcessTerminated } = renderPage();
  const eventName = Platform.select({
    ios: 'onContentProcessDidTerminate',
    android: 'onRenderProcessGone',
  });

  nativeProps[eventName]({ nativeEvent: { didCrash: true } });

  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});
