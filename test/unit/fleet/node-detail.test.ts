import {
  findDowntimeStart,
  getNodeVerdict,
  summarizeChecks,
  truncateDuration,
} from '../../../src/utils';
import { buildIncident, buildNode, MINUTE_MS, toIsoTime } from '../../desktop';

/** One check a minute, the newest at minute 100. A null latency is a failure. */
function buildChecks(latenciesMs) {
  return latenciesMs.map((latencyMs, index) => ({
    at: toIsoTime((100 - index) * MINUTE_MS),
    ok: latencyMs !== null,
    latencyMs,
    route: 'lan',
  }));
}

function buildIncidentAt(minute, fields = {}) {
  return buildIncident({ openedAt: toIsoTime(minute * MINUTE_MS), ...fields });
}

describe('findDowntimeStart', () => {
  test.each([
    ['the open incident', [buildIncidentAt(88)], [], 88, false],
    [
      'an acknowledged incident',
      [buildIncidentAt(88, { state: 'acknowledged' })],
      [],
      88,
      false,
    ],
    [
      'the later of two incidents',
      [buildIncidentAt(10), buildIncidentAt(88)],
      [],
      88,
      false,
    ],
    [
      'the first failure after a success',
      [buildIncidentAt(10)],
      [null, null, 5, null],
      99,
      false,
    ],
    [
      'an incident older than every check',
      [buildIncidentAt(10)],
      [null, null],
      10,
      false,
    ],
    ['the oldest check, as a bound', [], [null, null, null], 98, true],
  ])(
    'uses %s',
    (_evidence, incidents, latenciesMs, expectedMinute, isUpperBound) => {
      expect(findDowntimeStart(incidents, buildChecks(latenciesMs))).toEqual({
        startMs: expectedMinute * MINUTE_MS,
        isUpperBound,
      });
    },
  );

  test.each([
    ['no incident or check', [], []],
    ['a warning', [buildIncidentAt(10, { severity: 'warning' })], []],
    ['a resolved incident', [buildIncidentAt(10, { state: 'resolved' })], []],
    ['a successful last check', [buildIncidentAt(10)], [5, null]],
  ])('is null with %s', (_evidence, incidents, latenciesMs) => {
    expect(findDowntimeStart(incidents, buildChecks(latenciesMs))).toBeNull();
  });
});

test.each([
  [-5, 0],
  [0.9, 0],
  [12.9, 12],
  [179, 120],
  [2000, 1440],
])('truncateDuration turns %d minutes into %d', (minutes, expectedMinutes) => {
  expect(truncateDuration(minutes * MINUTE_MS)).toBe(
    expectedMinutes * MINUTE_MS,
  );
});

describe('summarizeChecks', () => {
  test.each([
    [[null, 42, 11, 9], 3, 11, 42],
    [[null, null], 0, null, null],
    [[0], 1, 0, 0],
  ])(
    'computes the figures of %j',
    (latenciesMs, answeredCount, medianLatencyMs, maxLatencyMs) => {
      expect(summarizeChecks(buildChecks(latenciesMs))).toMatchObject({
        answeredCount,
        medianLatencyMs,
        maxLatencyMs,
      });
    },
  );

  test.each([
    [
      [null, 42, 11, 9],
      ['ok', 'ok', 'warning', 'down'],
    ],
    [
      [4, 1, 1],
      ['ok', 'ok', 'ok'],
    ],
  ])('colors %j, oldest first, as %j', (latenciesMs, expectedTones) => {
    expect(
      summarizeChecks(buildChecks(latenciesMs)).bars.map(bar => bar.tone),
    ).toEqual(expectedTones);
  });
});

test.each([
  ['ok', 'up', false, 'ok'],
  ['ok', 'up', true, 'checksExpired'],
  ['ok', 'viaMesh', false, 'viaMesh'],
  ['ok', 'down', false, 'down'],
  ['down', 'up', false, 'reportedDown'],
  ['down', 'monitorStopped', true, 'monitorStopped'],
])(
  'health %s, reachability %s, expired checks %s: the verdict is %s',
  (health, reachability, areChecksExpired, expectedVerdict) => {
    expect(
      getNodeVerdict(buildNode({ health, reachability }), areChecksExpired),
    ).toBe(expectedVerdict);
  },
);
