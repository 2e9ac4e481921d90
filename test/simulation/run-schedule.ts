import { install, type Clock } from '@sinonjs/fake-timers';
import { loadStoredState, pairDesktop } from '../../src/redux';
import { listCommandEvents } from './events/command-events';
import { listDesktopEvents } from './events/desktop-events';
import {
  listFaultEvents,
  NETWORK_FAULT_RATES,
  stopFaults,
} from './events/fault-events';
import type { ScheduleEvent } from './events/schedule-event';
import { listSessionEvents } from './events/session-events';
import { createSimulatedUser } from './events/simulated-user';
import {
  findDifference,
  findWidgetDifference,
} from './oracles/convergence-oracle';
import { startOracles } from './oracles/start-oracles';
import {
  createScheduleContext,
  type Invariant,
  type ScheduleContext,
  type Violation,
} from './schedule-context';
import { createWorld } from './world/create-world';

const START_TIME_MS = Date.UTC(2027, 0, 4, 3);
const EVENT_COUNT = 25;
const OPTIONAL_WEIGHT_FACTORS = [0, 0, 1, 1, 5];
// Most events land inside the exchange that the previous one began; some leave room for a poll.
const MAX_PAUSES_MS = [
  20, 20, 100, 100, 100, 300, 300, 1000, 1000, 4000, 4000, 35_000,
];
// One 30 s poll, plus the 3 s timeout of each route for a request that a fault had already lost.
const CONVERGENCE_TIMEOUT_MS = 36_000;
// Enough for a launch, or for a pairing and its first refresh.
const SETUP_STEP_MS = 2000;
// Longer than the app collects changes for widgets and notifications.
const PUBLISH_DELAY_MS = 1500;
// About a hundred times that of a busy schedule. More means a request storm or a timer loop.
const MAX_STEP_COUNT = 100_000;

export interface ScheduleResult {
  seed: number;
  /** The first one, after which the schedule stops. */
  violation: Violation | null;
  counts: Record<string, number>;
  traceLines: string[];
}

function pickEvent(context: ScheduleContext, events: ScheduleEvent[]) {
  const candidates = events.filter(event => event.isPossible?.() ?? true);
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);
  let remainingWeight = context.pickInteger(1, totalWeight);
  return candidates.find(({ weight }) => {
    remainingWeight -= weight;
    return remainingWeight <= 0;
  })!;
}

async function runPhases(context: ScheduleContext, clock: Clock) {
  const world = createWorld(context);
  const { desktops, network } = world;
  const oracles = startOracles(world);
  const user = createSimulatedUser(world, oracles);
  const hasViolation = () => context.violations.length > 0;
  let stepCount = 0;

  function reportIfFound(invariant: Invariant, detail: string | null) {
    if (detail !== null) {
      context.reportViolation(invariant, detail);
    }
  }

  function checkInvariants() {
    desktops.forEach(desktop => desktop.recordSnapshot());
    oracles.commands.recordOutcomes();
    oracles.freshness.checkScreen();
    oracles.durability.checkStoredItems();
  }

  /** A step is one timer and every promise callback that follows from it. */
  async function runSteps(durationMs: number, isDone = () => false) {
    let hasTimedOut = false;
    setTimeout(() => (hasTimedOut = true), durationMs);
    while (!hasTimedOut && !hasViolation() && !isDone()) {
      await clock.nextAsync();
      if (++stepCount > MAX_STEP_COUNT) {
        context.reportViolation('convergence', `Over ${MAX_STEP_COUNT} steps`);
      }
      checkInvariants();
    }
  }

  async function pairDesktops() {
    user.openApp();
    const { dispatch } = user.getApp();
    await clock.tickAsync(SETUP_STEP_MS);
    for (const { logic } of desktops) {
      const { code } = logic.issuePairingCode();
      void dispatch(pairDesktop({ ...logic.host, code }));
      await clock.tickAsync(SETUP_STEP_MS);
    }
    checkInvariants();
  }

  async function runEvents() {
    const events = [
      ...listDesktopEvents(world),
      ...listFaultEvents(world),
      ...listCommandEvents(world, oracles, user),
      ...listSessionEvents(world, oracles, user, clock.jump),
    ];
    for (const event of events.filter(({ isEssential }) => !isEssential)) {
      event.weight *= context.pickItem(OPTIONAL_WEIGHT_FACTORS);
    }
    network.faultRate = context.pickItem(NETWORK_FAULT_RATES);
    for (let index = 0; index < EVENT_COUNT && !hasViolation(); index++) {
      const event = pickEvent(context, events);
      const lineIndex = context.traceLines.length;
      context.incrementCount(event.name);
      context.writeTrace(event.name);
      const details = event.run();
      context.traceLines[lineIndex] += details ? ` (${details.trim()})` : '';
      checkInvariants();
      const pauseMs = context.pickInteger(1, context.pickItem(MAX_PAUSES_MS));
      await runSteps(pauseMs);
    }
  }

  async function checkRecovery() {
    context.writeTrace('the faults stop, and the user opens the app');
    const deadlineMs = Date.now() + CONVERGENCE_TIMEOUT_MS;
    stopFaults(world);
    network.pendingDeliveries.forEach(deliverNow => deliverNow());
    user.openApp();
    const { dispatch, getState } = user.getApp();
    void dispatch(loadStoredState());
    // A desktop goes on changing by itself, so the app must equal it at some time within the limit.
    let differingDesktops = desktops;
    await runSteps(CONVERGENCE_TIMEOUT_MS, () => {
      differingDesktops = differingDesktops.filter(desktop =>
        findDifference(getState(), desktop),
      );
      return differingDesktops.length === 0;
    });
    for (const desktop of differingDesktops) {
      reportIfFound('convergence', findDifference(getState(), desktop));
    }
    await runSteps(
      deadlineMs + PUBLISH_DELAY_MS - Date.now(),
      () =>
        !findWidgetDifference(world) &&
        !oracles.alerts.findLoss() &&
        getState().commands.records.every(({ outcome }) => outcome),
    );
    await runSteps(PUBLISH_DELAY_MS);
    reportIfFound('convergence', findWidgetDifference(world));
    reportIfFound('alerts', oracles.alerts.findLoss());
    oracles.commands.checkExecutions();
  }

  await pairDesktops();
  await runEvents();
  if (!hasViolation()) {
    await checkRecovery();
  }
}

/** Replaces the global timers while it runs, so calls must not overlap. */
export async function runSchedule(seed: number): Promise<ScheduleResult> {
  const clock = install({
    now: START_TIME_MS,
    toFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'Date',
      'performance',
    ],
  });
  try {
    const context = createScheduleContext(seed);
    await runPhases(context, clock);
    const { violations, counts, traceLines } = context;
    return { seed, violation: violations[0] ?? null, counts, traceLines };
  } finally {
    // Pending promise callbacks run first, so that none of them can start a real timer.
    await new Promise(setImmediate);
    clock.uninstall();
  }
}
