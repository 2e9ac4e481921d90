import type { Phone, ScanState, ScanStatus } from '../../types';
import { getNetworkIdentity } from '../../utils';

// Results look live at ten renders a second, however fast they arrive.
const UPDATE_INTERVAL_MS = 100;

export interface ScanTask<Result> {
  /** Never rejects, and ignores every answer that arrives after `signal` aborts. */
  run(signal: AbortSignal, onProgress: () => void): Promise<void>;
  /** A copy of the results so far. */
  getResult(): Result;
}

/**
 * Runs `task` until it completes, the network changes, the app enters the background or the
 * returned function stops it. The last call of `onUpdate` has a status other than `running`.
 */
export function runScan<Result>(
  { clock, lifecycle, network }: Pick<Phone, 'clock' | 'lifecycle' | 'network'>,
  task: ScanTask<Result>,
  onUpdate: (state: ScanState<Result>) => void,
): () => void {
  const controller = new AbortController();
  const startedAtMs = clock.getWallTimeMs();
  let updateTimer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    network.subscribe(() => finishScan('networkChanged')),
    // The system suspends sockets in the background, which would turn answers into timeouts.
    lifecycle.subscribe(
      state => state === 'background' && finishScan('background'),
    ),
  ];

  function publishState(status: ScanStatus) {
    clearTimeout(updateTimer);
    updateTimer = undefined;
    onUpdate({ status, startedAtMs, result: task.getResult() });
  }

  function scheduleUpdate() {
    if (!controller.signal.aborted) {
      updateTimer ??= setTimeout(
        () => publishState('running'),
        UPDATE_INTERVAL_MS,
      );
    }
  }

  function finishScan(status: ScanStatus) {
    if (!controller.signal.aborted) {
      controller.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
      publishState(status);
    }
  }

  function readNetworkIdentity() {
    return network
      .readSnapshot()
      .then(getNetworkIdentity)
      .catch(() => null);
  }

  async function runTask() {
    const [initialIdentity] = await Promise.all([
      readNetworkIdentity(),
      task.run(controller.signal, scheduleUpdate),
    ]);
    // Losing the network fails all remaining probes at once, before the system reports the change.
    const isSameNetwork = initialIdentity === (await readNetworkIdentity());
    finishScan(isSameNetwork ? 'complete' : 'networkChanged');
  }

  void runTask();
  return () => finishScan('stopped');
}
