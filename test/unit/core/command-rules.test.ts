import {
  EMPTY_DESKTOP_CACHE,
  getCommandRule,
  matchesRequiredName,
  TABLE_ROW_PARSERS,
} from '../../../src/utils';
import { buildNode, buildPowerTarget } from '../../desktop';

function getOutletRule(action, targetFields) {
  const target = TABLE_ROW_PARSERS.power(
    buildPowerTarget({ id: 'o', name: 'Outlet 2', ...targetFields }),
  );
  const cache = {
    ...EMPTY_DESKTOP_CACHE,
    nodes: {
      rows: [
        buildNode({ id: 'a', name: 'harbour-gw' }),
        buildNode({ id: 'b' }),
      ],
    },
    power: { rows: [target] },
  };
  return getCommandRule(
    { kind: 'switchPower', hostId: 'h', targetId: 'o', action },
    cache,
    0,
  );
}

test.each([
  ['on', ['a'], undefined],
  ['off', [], undefined],
  ['off', ['a'], 'harbour-gw'],
  ['off', ['a', 'b'], 'Outlet 2'],
  ['off', ['removed'], 'Outlet 2'],
  ['cycle', [], 'Outlet 2'],
  ['cycle', ['a'], 'harbour-gw'],
])(
  '%s on an outlet that feeds %j needs the name %s',
  (action, protectsNodeIds, expectedName) => {
    expect(getOutletRule(action, { protectsNodeIds }).requiredName).toBe(
      expectedName,
    );
  },
);

test.each([
  [{ kind: 'outlet' }, undefined],
  [{ kind: 'ups' }, 'unsupported'],
  [{ kind: 'ups', actions: ['cycle'] }, undefined],
  [{ kind: 'outlet', actions: ['on'] }, 'unsupported'],
  [{ kind: 'generator' }, 'unsupported'],
])('a cycle of %j has the refusal %s', (targetFields, expectedRefusal) => {
  expect(getOutletRule('cycle', targetFields).refusal).toBe(expectedRefusal);
});

test.each([
  ['harbour-gw', 'Harbour-gw ', true],
  ["Anna's Mac", 'anna’s  mac', true],
  ['rack--1', 'rack—1', true],
  ['harbour-gw', 'harbour-gw2', false],
  ['harbour-gw', '', false],
])(
  'the name %j typed as %j matches: %s',
  (requiredName, typedName, expected) => {
    expect(matchesRequiredName(requiredName, typedName)).toBe(expected);
  },
);
