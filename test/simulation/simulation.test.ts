import { GUARDS } from './guards';
import { formatSchedule, sumCounts } from './report';
import { runSimulation } from './run-simulation';
import { INVARIANTS } from './schedule-context';

// The other suites run on the same cores.
jest.setTimeout(600_000);

describe('200 schedules', () => {
  let results;

  beforeAll(async () => {
    results = await runSimulation({ scheduleCount: 200 });
  });

  test('violate no invariant', () => {
    const failure = results.find(result => result.violation);

    expect(failure && formatSchedule(failure)).toBeUndefined();
  });

  test.each([
    'alerts: notification shown',
    'commands: run',
    'commands: reported notSent',
    'commands: reported unknown',
    'commands: POST repeated by the app',
    'device: app killed',
    'device: background refresh',
    'device: failed keychain call',
    'device: failed storage write',
    'network: reply dropped',
    'network: frame dropped',
  ])('include "%s"', countName => {
    expect(sumCounts(results)[countName]).toBeGreaterThan(5);
  });
});

test('a seed replays alone exactly as it ran after others', async () => {
  const options = { workerCount: 1, includesTrace: true };

  const sequence = await runSimulation({ ...options, scheduleCount: 5 });
  const [replay] = await runSimulation({
    ...options,
    firstSeed: 5,
    scheduleCount: 1,
  });

  expect(replay).toEqual(sequence[4]);
});

test('every invariant has a guard to remove', () => {
  expect(new Set(GUARDS.map(guard => guard.invariant))).toEqual(
    new Set(Object.keys(INVARIANTS)),
  );
});

test.each(GUARDS)(
  'without the guard $name, a schedule violates $invariant',
  async guard => {
    const isCaught = result => result.violation?.invariant === guard.invariant;

    const results = await runSimulation({
      scheduleCount: 1000,
      removedGuard: guard,
      shouldStop: isCaught,
    });

    expect(results.some(isCaught)).toBe(true);
  },
);
