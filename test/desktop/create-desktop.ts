import { createDataControls, createEventControls } from './logic/controls';
import { createState } from './logic/create-state';
import { applyDeadlines } from './logic/deadlines';
import { closeSubscriptions, subscribeToFrames } from './logic/live-feed';
import { runCheckRound } from './logic/monitor';
import type { DesktopOptions } from './logic/options';
import { getPairingOffer, issuePairingCode } from './logic/pairing';
import { handleRequest } from './logic/router';
import {
  scheduleTask,
  writeLog,
  type DesktopState,
  type FrameHandlers,
  type LogEntry,
} from './logic/state';
import type { DesktopRequest } from './wire-types';

// The longest that a frame lags behind an expiry. Requests apply deadlines on arrival.
const DEADLINE_INTERVAL_MS = 1_000;

export type Desktop = ReturnType<typeof createDesktop>;

function repeatTask(
  state: DesktopState,
  intervalMs: number,
  task: () => unknown,
): void {
  scheduleTask(state, intervalMs, async () => {
    await task();
    repeatTask(state, intervalMs, task);
  });
}

/** The desktop's logic without a transport. It owns timers: call `stop()` when done. */
export function createDesktop(options: DesktopOptions = {}) {
  const state = createState(options);
  repeatTask(state, DEADLINE_INTERVAL_MS, () => applyDeadlines(state));
  if (options.checkIntervalMs !== undefined) {
    repeatTask(state, options.checkIntervalMs, () => runCheckRound(state));
  }

  return {
    host: state.host,
    handleRequest: (request: DesktopRequest) => handleRequest(state, request),
    /** `request` is a signed `GET /live`. */
    subscribeToFrames: (request: DesktopRequest, handlers: FrameHandlers) =>
      subscribeToFrames(state, request, handlers),
    issuePairingCode: () => issuePairingCode(state),
    /** The current code, renewed if it is used, expired or locked by wrong tries. */
    getPairingOffer: () => getPairingOffer(state),
    /** Runs one round of checks. */
    runChecks: () => runCheckRound(state),
    ...createDataControls(state),
    ...createEventControls(state),

    requests: state.requests,
    /** Commands that ran. Repeats and refusals appear only in `requests`. */
    executedCommands: state.executedCommands,
    /** Power actions that ran, approved assistant steps included. */
    powerEvents: state.powerEvents,
    log: state.log,
    writeLog: (text: string) => writeLog(state, text),
    subscribeToLog(listener: (entry: LogEntry) => void): () => void {
      state.logListeners.add(listener);
      return () => state.logListeners.delete(listener);
    },
    getRevision: () => state.store.revision,
    getEpoch: () => state.epoch,
    getPermissions: () => state.permissions,
    getAiProvider: () => state.aiProvider,
    getDevices: () =>
      [...state.devices.values()].map(({ keyId, name }) => ({ keyId, name })),
    getSubscriberCount: () => state.subscribers.size,

    /** Runs `task` once after `delayMs`, unless the desktop is stopped first. */
    scheduleTask: (delayMs: number, task: () => unknown) =>
      scheduleTask(state, delayMs, task),
    repeatTask: (intervalMs: number, task: () => unknown) =>
      repeatTask(state, intervalMs, task),
    stop(): void {
      state.isStopped = true;
      state.timers.forEach(timer => clearTimeout(timer));
      closeSubscriptions(state);
    },
  };
}
