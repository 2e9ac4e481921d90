import { EventType } from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';
import { listenForPresses } from '../../src/services/native/notification-presses';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent, flushPromises } from './support/native-events';

const EVENT_NAME = 'app.notifee.notification-event';
const INCIDENT_URL = 'lanward://incident/1';

function createEvent(type = EventType.PRESS, postedAt = '1') {
  return {
    type,
    detail: {
      notification: { id: 'outage-1', data: { url: INCIDENT_URL, postedAt } },
    },
  };
}

function emitBackgroundEvent(event) {
  if (Platform.OS === 'ios') {
    emitNativeEvent(`${EVENT_NAME}-background`, event);
  } else {
    AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
  }
}

function collectUrls(subscribeToPress) {
  const urls = [];
  const unsubscribe = subscribeToPress(url => urls.push(url));
  return { urls, unsubscribe };
}

test('reports a tap and no other event', () => {
  const { urls } = collectUrls(listenForPresses());

  emitNativeEvent(EVENT_NAME, createEvent(EventType.DELIVERED, '1'));
  emitNativeEvent(EVENT_NAME, createEvent(EventType.DISMISSED, '2'));
  emitNativeEvent(EVENT_NAME, createEvent(EventType.PRESS, '3'));

  expect(urls).toEqual([INCIDENT_URL]);
});

test('holds a background tap for the first subscriber only', () => {
  const subscribeToPress = listenForPresses();

  emitBackgroundEvent(createEvent());

  expect(collectUrls(subscribeToPress).urls).toEqual([INCIDENT_URL]);
  expect(collectUrls(subscribeToPress).urls).toEqual([]);
});

test('reports a tap on a later notification with the same id', () => {
  const { urls } = collectUrls(listenForPresses());

  emitNativeEvent(EVENT_NAME, createEvent(EventType.PRESS, '1'));
  emitNativeEvent(EVENT_NAME, createEvent(EventType.PRESS, '2'));

  expect(urls).toEqual([INCIDENT_URL, INCIDENT_URL]);
});

test('reports nothing after unsubscribing', () => {
  const { urls, unsubscribe } = collectUrls(listenForPresses());

  unsubscribe();
  emitNativeEvent(EVENT_NAME, createEvent());

  expect(urls).toEqual([]);
});

describePlatform('android', () => {
  beforeEach(() => {
    nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(
      createEvent().detail,
    );
  });

  test('reports the tap that launched the app', async () => {
    const subscribeToPress = listenForPresses();
    await flushPromises();

    expect(collectUrls(subscribeToPress).urls).toEqual([INCIDENT_URL]);
  });

  test('reports a launching tap once when it also arrives as an event', async () => {
    const { urls } = collectUrls(listenForPresses());

    emitBackgroundEvent(createEvent());
    await flushPromises();

    expect(urls).toEqual([INCIDENT_URL]);
  });
});
