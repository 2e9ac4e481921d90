import { createSeededRandom, pickItem } from '../desktop/random';

export const INVARIANTS = {
  singleRun: 'No command runs twice, or without its confirmation',
  outcome: 'A command reported as not sent or refused never ran',
  pin: 'Nothing is sent to a peer with the wrong pin',
  freshness: 'Nothing stale is shown as fresh, in the app or in a widget',
  alerts: 'No alert is lost, or announced twice',
  durability: 'Pairings, saved hosts and App Lock survive',
  convergence: 'Once the faults stop, the app equals the desktop in one poll',
} as const;

export type Invariant = keyof typeof INVARIANTS;

export interface Violation {
  invariant: Invariant;
  detail: string;
}

export type ScheduleContext = ReturnType<typeof createScheduleContext>;

/** The one source of randomness of a schedule, and its record. Create it under the fake clock. */
export function createScheduleContext(seed: number) {
  const random = createSeededRandom(seed);
  const startedAtMs = Date.now();
  const traceLines: string[] = [];
  const counts: Record<string, number> = {};
  const violations: Violation[] = [];

  function writeTrace(text: string) {
    const seconds = ((Date.now() - startedAtMs) / 1000).toFixed(3);
    traceLines.push(`${seconds.padStart(10)} s  ${text}`);
  }

  return {
    random,
    traceLines,
    counts,
    violations,
    writeTrace,
    pickItem: <Item>(items: readonly Item[]) => pickItem(random, items),
    pickBoolean: (probability: number) => random() < probability,
    /** From `min` to `max`, both included. */
    pickInteger: (min: number, max: number) =>
      min + Math.floor(random() * (max - min + 1)),
    incrementCount(name: string, amount = 1) {
      counts[name] = (counts[name] ?? 0) + amount;
    },
    reportViolation(invariant: Invariant, detail: string) {
      violations.push({ invariant, detail });
      writeTrace(`VIOLATION of ${invariant}: ${detail}`);
    },
  };
}
