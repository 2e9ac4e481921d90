import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundAdapter } from '../../types';

// The shortest period that either system accepts.
const FETCH_INTERVAL_MINUTES = 15;

function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const backgroundAdapter: BackgroundAdapter = {
  async register(task) {
    async function runTask(taskId: string) {
      await Promise.allSettled([task()]);
      BackgroundFetch.finish(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );

    // On Android `configure` reschedules the job, which would end the run that started this process.
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      await waitUntilActive();
    }

    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
          // Any other type waits for internet access, which a LAN may lack.
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects while Background App Refresh is switched off, which is the user's choice.
      const status = await BackgroundFetch.status();
      if (status === BackgroundFetch.STATUS_AVAILABLE) {
        throw error;
      }
    }
  },
};
