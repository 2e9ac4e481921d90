import { runSchedule } from './run-schedule';

export interface WorkerTask {
  seed: number;
  /** A schedule with a violation always returns its trace. */
  includesTrace: boolean;
}

process.on('message', async ({ seed, includesTrace }: WorkerTask) => {
  // Fake timers and aborts capture a stack each, which dominates a run that prints none.
  Error.stackTraceLimit = includesTrace ? 20 : 0;
  const result = await runSchedule(seed);
  const traceLines = includesTrace || result.violation ? result.traceLines : [];
  process.send?.({ ...result, traceLines });
});
