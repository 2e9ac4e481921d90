import fc from 'fast-check';
import { formatHostAndPort, parseHostInput } from '../../../src/utils';

fc.configureGlobal({ seed: 1, numRuns: 500 });

test.each([
  [' NAS.local ', 'nas.local', null],
  ['nas.local.', 'nas.local', null],
  ['https://nas.local:5001/x', 'nas.local', 5001],
  ['https://h/?q=a@b.com', 'h', null],
  ['ssh://admin@10.0.0.5:2222', '10.0.0.5', 2222],
  ['[2001:db8::5]:2222', '2001:db8::5', 2222],
  ['2001:DB8::5:22', '2001:db8::5:22', null],
  ['fe80::1%en0', 'fe80::1%en0', null],
  ['https://[fe80::1%25en0]/', 'fe80::1%en0', null],
  ['\u200b10.0.0.5\n', '10.0.0.5', null],
  ['１０．０．０．５：８０', '10.0.0.5', 80],
])('%j is host %s with port %s', (input, host, port) => {
  expect(parseHostInput(input)).toEqual({ host, port });
});

test.each([
  ['  ', 'empty'],
  ['010.0.0.1', 'invalidHost'],
  ['1.2.3', 'invalidHost'],
  ['10.0.0.256', 'invalidHost'],
  ['0x7f000001', 'invalidHost'],
  ['two words', 'invalidHost'],
  ['-nas', 'invalidHost'],
  ['a..b', 'invalidHost'],
  ['a'.repeat(100_000), 'invalidHost'],
  ['nas:0', 'invalidPort'],
  ['nas:65536', 'invalidPort'],
  ['nas:ssh', 'invalidPort'],
])('invalid input %# is rejected', (input, expectedError) => {
  expect(parseHostInput(input)).toBe(expectedError);
});

test('any address with a port survives formatting and parsing', () => {
  const hosts = fc.oneof(fc.ipV4(), fc.domain());
  fc.assert(
    fc.property(hosts, fc.integer({ min: 1, max: 65_535 }), (host, port) => {
      expect(parseHostInput(formatHostAndPort(host, port))).toEqual({
        host,
        port,
      });
    }),
  );
});

test('an accepted host has no character with a meaning in a URL or a shell', () => {
  const inputs = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.webUrl(),
    fc.ipV6(),
  );
  fc.assert(
    fc.property(inputs, input => {
      const result = parseHostInput(input);
      expect(result.host ?? result).toMatch(/^[\w.:%-]+$/);
    }),
  );
});
