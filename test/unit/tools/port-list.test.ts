import fc from 'fast-check';
import * as v from 'valibot';
import { PORT_PRESETS, PORT_SERVICE_NAMES } from '../../../src/constants';
import { createI18n } from '../../../src/i18n';
import {
  createPortCheckSchema,
  getPortCheckDefaults,
} from '../../../src/screens/tools/port-check-form';
import { parsePortList } from '../../../src/utils';
import { listIntegers } from '../../support/scans';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const portArbitrary = fc.integer({ min: 1, max: 65_535 });

describe('parsePortList', () => {
  test.each([
    ['22, 80 443;8000-8003,', [22, 80, 443, 8000, 8001, 8002, 8003]],
    ['22, 80 443;8000-8003,22,8001 80', [22, 80, 443, 8000, 8001, 8002, 8003]],
    ['8000 – 8002', [8000, 8001, 8002]],
    ['２２，８０', [22, 80]],
    ['22/tcp\r\n443/TCP\r\n', [22, 443]],
    ['1,65535', [1, 65_535]],
    ['1-50, 50', listIntegers(1, 50)],
  ])('reads %j', (input, expectedPorts) => {
    expect(parsePortList(input)).toEqual(expectedPorts);
  });

  test.each([
    [' , ', { error: 'empty' }],
    ['0', { error: 'outOfRange', entry: '0' }],
    ['22, 65536', { error: 'outOfRange', entry: '65536' }],
    ['65530-70000', { error: 'outOfRange', entry: '65530-70000' }],
    ['90-80', { error: 'reversedRange', entry: '90-80' }],
    ['ssh', { error: 'notPort', entry: 'ssh' }],
    ['22.80', { error: 'notPort', entry: '22.80' }],
    ['80, -5', { error: 'notPort', entry: '-5' }],
    ['53/udp', { error: 'notPort', entry: '53/udp' }],
    ['1-51', { error: 'tooMany' }],
    ['1-65535', { error: 'tooMany' }],
  ])('rejects %j', (input, expectedError) => {
    expect(parsePortList(input)).toEqual(expectedError);
  });

  test('reads up to 50 distinct ports with any separators and repeats', () => {
    const separatorArbitrary = fc.constantFrom(
      ',',
      ', ',
      ' ',
      ';',
      '\n',
      ' ,\t',
    );
    fc.assert(
      fc.property(
        fc.uniqueArray(portArbitrary, {
          minLength: 1,
          maxLength: 50,
          size: 'max',
        }),
        separatorArbitrary,
        (ports, separator) => {
          expect(parsePortList([...ports, ...ports].join(separator))).toEqual(
            ports,
          );
        },
      ),
    );
  });

  test('reads a range as the list of its ports', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 65_000 }),
        fc.integer({ min: 1, max: 70 }),
        (firstPort, portCount) => {
          const ports = listIntegers(firstPort, portCount);
          expect(parsePortList(`${firstPort}-${ports.at(-1)}`)).toEqual(
            portCount <= 50 ? ports : { error: 'tooMany' },
          );
        },
      ),
    );
  });

  test('gives an error or 1 to 50 distinct valid ports for any text', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0123456789,- x'),
    });
    const isValidList = ports =>
      ports.length >= 1 &&
      ports.length <= 50 &&
      new Set(ports).size === ports.length &&
      ports.every(port => port >= 1 && port <= 65_535);
    fc.assert(
      fc.property(textArbitrary, text => {
        const result = parsePortList(text);
        expect('error' in result || isValidList(result)).toBe(true);
      }),
    );
  });
});

describe('the Port Check form', () => {
  const schema = createPortCheckSchema(createI18n('en').t);

  test.each([
    [' NAS.local ', { host: 'nas.local', ports: [80] }],
    ['https://nas.local:5001/x', { host: 'nas.local', ports: [5001, 80] }],
    ['[2001:db8::5]:2222', { host: '2001:db8::5', ports: [2222, 80] }],
    ['fe80::1%en0', { host: 'fe80::1%en0', ports: [80] }],
    ['2001:db8::5:22', { host: '2001:db8::5:22', ports: [80] }],
  ])('accepts the host %j', (host, expectedRequest) => {
    expect(v.parse(schema, { host, choice: 'custom', ports: '80' })).toEqual(
      expectedRequest,
    );
  });

  test('reports the errors of both fields at once', () => {
    const { issues } = v.safeParse(schema, {
      host: '10.0.0.256',
      choice: 'custom',
      ports: '1-51',
    });

    expect(v.flatten(issues).nested).toEqual({
      host: ['That is not a valid IP address or host name.'],
      ports: ['Check at most 50 ports at a time.'],
    });
  });

  test('counts the port of the host towards the limit', () => {
    expect(
      v.safeParse(schema, {
        host: 'nas.local:5001',
        choice: 'custom',
        ports: '1-50',
      }).success,
    ).toBe(false);
  });

  describe.each(Object.entries(PORT_PRESETS))(
    'the %s preset',
    (choice, ports) => {
      test('ignores the custom ports', () => {
        expect(
          v.parse(schema, { host: 'nas', choice, ports: 'x' }).ports,
        ).toEqual(ports);
      });

      test('is recognised from its ports in any order', () => {
        expect(
          getPortCheckDefaults({ ports: [...ports].reverse() }).choice,
        ).toBe(choice);
      });

      test('has a service name for each port', () => {
        expect(ports.filter(port => !PORT_SERVICE_NAMES[port])).toEqual([]);
      });
    },
  );
});
