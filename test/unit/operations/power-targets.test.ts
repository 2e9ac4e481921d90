import {
  estimateRuntimeMs,
  groupPowerTargets,
  listUnitsOnBattery,
  summarizePower,
  TABLE_ROW_PARSERS,
} from '../../../src/utils';
import {
  buildNode,
  buildPlace,
  buildPowerTarget,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';

const NOW_MS = Date.parse('2027-01-08T09:00:00Z');
const getTimeBefore = minutes => toIsoTime(NOW_MS - minutes * MINUTE_MS);
const parseTarget = fields => TABLE_ROW_PARSERS.power(buildPowerTarget(fields));
const ON_BATTERY = { kind: 'ups', onBatterySince: getTimeBefore(60) };

test.each([
  [
    'counts down from readAt',
    { runtimeMin: 30, readAt: getTimeBefore(10) },
    20,
  ],
  ['stops at zero', { runtimeMin: 5, readAt: getTimeBefore(10) }, 0],
  [
    'ignores a readAt in the future',
    { runtimeMin: 30, readAt: getTimeBefore(-1) },
    30,
  ],
  ['is the reading without readAt', { runtimeMin: 30 }, 30],
  [
    'does not count down on mains',
    { runtimeMin: 30, readAt: getTimeBefore(10), onBatterySince: null },
    30,
  ],
])('the runtime %s', (_, fields, expectedMinutes) => {
  expect(
    estimateRuntimeMs(parseTarget({ ...ON_BATTERY, ...fields }), NOW_MS),
  ).toBe(expectedMinutes * MINUTE_MS);
});

test.each([null, -1, 65535])('a runtime of %s is not reported', runtimeMin => {
  expect(
    estimateRuntimeMs(parseTarget({ ...ON_BATTERY, runtimeMin }), NOW_MS),
  ).toBeNull();
});

test('units on battery are ordered by time left, not by their last reading', () => {
  const targets = [
    { ...ON_BATTERY, id: 'unreported' },
    { ...ON_BATTERY, id: 'ten-left', runtimeMin: 10, readAt: getTimeBefore(0) },
    {
      ...ON_BATTERY,
      id: 'five-left',
      runtimeMin: 30,
      readAt: getTimeBefore(25),
    },
    { kind: 'ups', id: 'on-mains', runtimeMin: 1 },
  ].map(parseTarget);

  expect(listUnitsOnBattery(targets, NOW_MS).map(ups => ups.id)).toEqual([
    'five-left',
    'ten-left',
    'unreported',
  ]);
});

test('targets are grouped by place, with a place on battery first and no place last', () => {
  const targets = [
    { id: 'unplaced', placeId: 'removed' },
    { id: 'by-node', protectsNodeIds: ['nas'] },
    { id: 'by-place', placeId: 'harbour' },
    { ...ON_BATTERY, id: 'ups', placeId: 'harbour' },
  ].map(parseTarget);
  const places = ['empty', 'mill', 'harbour'].map(id => buildPlace({ id }));

  const groups = groupPowerTargets(targets, places, [
    buildNode({ id: 'nas', placeId: 'mill' }),
  ]);

  expect(groups).toMatchObject([
    { place: { id: 'harbour' }, targets: [{ id: 'by-place' }] },
    { place: { id: 'mill' }, targets: [{ id: 'by-node' }] },
    { place: undefined, targets: [{ id: 'unplaced' }] },
  ]);
});

test.each([
  [[], 'none', 0],
  [[{}, {}], 'on', 2],
  [[{}, { state: 'unknown' }], 'unknown', 1],
  [[{ kind: 'ups', readAt: getTimeBefore(14) }], 'on', 1],
  [[{ kind: 'ups', readAt: getTimeBefore(15) }], 'unknown', 1],
  [[{ ...ON_BATTERY, readAt: getTimeBefore(15) }], 'onBattery', 1],
  [[{ state: 'off' }, { state: 'unknown' }], 'off', 1],
  [[{ state: 'off' }, ON_BATTERY], 'onBattery', 1],
])('%j is summarized as %s', (targets, condition, count) => {
  expect(summarizePower(targets.map(parseTarget), NOW_MS)).toEqual({
    condition,
    count,
  });
});
