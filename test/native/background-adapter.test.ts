import { AppRegistry, AppState, Platform } from 'react-native';
import { backgroundAdapter } from '../../src/services/native/background-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent, flushPromises } from './support/native-events';

const { configure, finish, status } = nativeModules.RNBackgroundFetch;
const TASK_ID = 'react-native-background-fetch';

const DELIVERIES = [
  ['event', payload => emitNativeEvent('fetch', payload)],
  ...(Platform.OS === 'android'
    ? [
        [
          'headless task',
          payload =>
            AppRegistry.startHeadlessTask(1, 'BackgroundFetch', payload),
        ],
      ]
    : []),
];

// React Native warns each time that a test registers the headless task again.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('asks for runs that survive termination and need no internet access', async () => {
  await backgroundAdapter.register(async () => {});

  expect(configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    requiredNetworkType: 0,
  });
});

describe.each(DELIVERIES)('a run delivered by %s', (_name, deliver) => {
  test('finishes only after the task resolves', async () => {
    let resolveTask;
    void backgroundAdapter.register(
      () => new Promise(resolve => (resolveTask = resolve)),
    );

    deliver({ taskId: TASK_ID, timeout: false });
    await flushPromises();
    expect(finish).not.toHaveBeenCalled();

    resolveTask();
    await flushPromises();
    expect(finish.mock.calls).toEqual([[TASK_ID]]);
  });

  test('finishes after the task rejects', async () => {
    await backgroundAdapter.register(() => Promise.reject(new Error('Failed')));

    deliver({ taskId: TASK_ID, timeout: false });
    await flushPromises();

    expect(finish.mock.calls).toEqual([[TASK_ID]]);
  });

  test("finishes at the system's timeout without running the task again", async () => {
    const task = jest.fn(() => new Promise(() => {}));
    await backgroundAdapter.register(task);

    deliver({ taskId: TASK_ID, timeout: false });
    deliver({ taskId: TASK_ID, timeout: true });

    expect(task).toHaveBeenCalledTimes(1);
    expect(finish.mock.calls).toEqual([[TASK_ID]]);
  });
});

describe('a launch in the background', () => {
  const emitAppState = state =>
    emitNativeEvent('appStateDidChange', { app_state: state });

  beforeEach(async () => {
    // AppState subscribes to native events when it is first read.
    expect(AppState.currentState).toBe('active');
    emitAppState('background');
    void backgroundAdapter.register(async () => {});
    await flushPromises();
  });

  afterEach(() => emitAppState('active'));

  describePlatform('ios', () => {
    test('configures at once, to receive the pending run', () => {
      expect(configure).toHaveBeenCalledTimes(1);
    });
  });

  describePlatform('android', () => {
    test('does not reschedule the running job', () => {
      expect(configure).not.toHaveBeenCalled();
    });

    test('configures once the user opens the app', async () => {
      emitAppState('active');
      await flushPromises();

      expect(configure).toHaveBeenCalledTimes(1);
    });
  });
});

describePlatform('ios', () => {
  test('resolves while Background App Refresh is switched off', async () => {
    configure.mockRejectedValueOnce(new Error('1'));
    status.mockResolvedValueOnce(1);

    await expect(
      backgroundAdapter.register(async () => {}),
    ).resolves.toBeUndefined();
  });
});
