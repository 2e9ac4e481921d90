import fc from 'fast-check';
import {
  MAX_LIST_ROWS,
  MAX_NAME_LENGTH,
  MAX_REPLY_BYTES,
} from '../../../src/constants';
import {
  EMPTY_DESKTOP_CACHE,
  getReplyFailure,
  mergeEnvelope,
  parseEnvelope,
  TABLE_ROW_PARSERS,
} from '../../../src/utils';
import { buildNode, buildPowerTarget } from '../../desktop';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const HEADER = {
  licenceActive: true,
  permissions: [],
  revision: 1,
  epoch: 'a',
};

const serializeEnvelope = fields => JSON.stringify({ ...HEADER, ...fields });

describe('parseEnvelope', () => {
  test.each([
    ['a web page', '<html></html>'],
    ['an empty body', ''],
    ['an array', '[]'],
    ['a missing licence', serializeEnvelope({ licenceActive: undefined })],
    ['a list that is not an array', serializeEnvelope({ nodes: {} })],
    ['an unreadable checkedAt', serializeEnvelope({ checkedAt: 'yesterday' })],
    ['100,000 levels of nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('rejects %s', (_, text) => {
    expect(() => parseEnvelope(text)).toThrow('invalidReply');
  });

  test('rejects every proper prefix of an envelope', () => {
    const text = serializeEnvelope({ nodes: [buildNode()] });
    fc.assert(
      fc.property(fc.nat(text.length - 1), length => {
        expect(() => parseEnvelope(text.slice(0, length))).toThrow(
          'invalidReply',
        );
      }),
    );
  });

  test.each([
    ['bytes', () => ' '.repeat(MAX_REPLY_BYTES + 1)],
    [
      'rows',
      () => serializeEnvelope({ nodes: new Array(MAX_LIST_ROWS + 1).fill(0) }),
    ],
  ])('refuses too many %s', (_, createText) => {
    expect(() => parseEnvelope(createText())).toThrow('replyTooLarge');
  });
});

test.each([
  [401, '{"error":"unknownDevice"}', 'revoked'],
  [401, '{"error":"badSignature"}', 'requestRejected'],
  [401, '<html>', 'requestRejected'],
  [402, '<html>', 'invalidReply'],
  [500, '{"error":"unknownDevice"}', 'serverError'],
  [302, '', 'invalidReply'],
])('status %i with body %s is %s', (status, body, expectedFailure) => {
  expect(getReplyFailure({ status, body })).toBe(expectedFailure);
});

describe('row validation', () => {
  const parseNode = TABLE_ROW_PARSERS.nodes;
  const validInput = buildNode({ health: 'down', probePorts: [22] });
  const validNode = parseNode(validInput);
  const fieldNames = fc.constantFrom(
    ...Object.keys(validNode).filter(name => name !== 'id'),
  );

  test('an invalid field changes no other field', () => {
    fc.assert(
      fc.property(fieldNames, fc.jsonValue(), (name, value) => {
        const node = parseNode({ ...validInput, [name]: value });
        expect({ ...node, [name]: validNode[name] }).toEqual(validNode);
      }),
    );
  });

  test('a template never changes the result', () => {
    fc.assert(
      fc.property(fc.dictionary(fieldNames, fc.jsonValue()), fields => {
        const input = { ...validInput, ...fields };
        expect(parseNode(input, validNode)).toEqual(parseNode(input));
      }),
    );
  });

  test('an unknown health is never ok', () => {
    expect(parseNode(buildNode({ health: 'degraded' })).health).toBe('unknown');
  });

  test('an overlong name is truncated', () => {
    expect(
      parseNode(buildNode({ id: 'n', name: 'x'.repeat(5000) })).name,
    ).toHaveLength(MAX_NAME_LENGTH);
  });

  test.each([{ batteryPct: 255 }, { batteryPct: -1 }, { runtimeMin: 65_535 }])(
    'the impossible reading %j is null',
    reading => {
      const [name] = Object.keys(reading);
      expect(
        TABLE_ROW_PARSERS.power(buildPowerTarget(reading))[name],
      ).toBeNull();
    },
  );

  test('arbitrary rows in any list leave the valid node in place', () => {
    const listNames = fc.constantFrom(
      ...Object.keys(TABLE_ROW_PARSERS),
      'messages',
    );
    fc.assert(
      fc.property(fc.dictionary(listNames, fc.array(fc.jsonValue())), lists => {
        const envelope = parseEnvelope(
          serializeEnvelope({
            ...lists,
            nodes: [...(lists.nodes ?? []), validInput],
          }),
        );
        expect(
          mergeEnvelope(EMPTY_DESKTOP_CACHE, envelope, 'fleetRead').nodes.rows,
        ).toContainEqual(validNode);
      }),
    );
  });
});
