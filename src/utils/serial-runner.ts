export type SerialRunner = (
  key: string,
  task: () => Promise<void>,
) => Promise<void>;

/**
 * Runs at most one task per key at a time. Calls made during a run share one further run, so
 * each caller's promise covers work that began after its call.
 */
export function createSerialRunner(): SerialRunner {
  const runningByKey = new Map<string, Promise<void>>();
  const queuedByKey = new Map<string, Promise<void>>();

  function startTask(key: string, task: () => Promise<void>): Promise<void> {
    queuedByKey.delete(key);
    // Deferred, so that a call from inside `task` already sees this run.
    const run = Promise.resolve()
      .then(task)
      .finally(() => runningByKey.delete(key));
    runningByKey.set(key, run);
    return run;
  }

  return (key, task) => {
    const queued = queuedByKey.get(key);
    if (queued) {
      return queued;
    }
    const running = runningByKey.get(key);
    if (!running) {
      return startTask(key, task);
    }
    const startNext = () => startTask(key, task);
    const next = running.then(startNext, startNext);
    queuedByKey.set(key, next);
    return next;
  };
}
