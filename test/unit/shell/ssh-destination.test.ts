import fc from 'fast-check';
import { formatSshDestination, parseSshDestination } from '../../../src/utils';

test.each([
  [' NAS.local ', null, 'nas.local', null],
  ['Admin@nas:2222', 'Admin', 'nas', 2222],
  ['admin@[2001:db8::5]:2222', 'admin', '2001:db8::5', 2222],
  ['admin@2001:db8::5:22', 'admin', '2001:db8::5:22', null],
  ['ana@corp.example@nas', 'ana@corp.example', 'nas', null],
  ['ssh://admin@nas:2222/', 'admin', 'nas', 2222],
  ['ssh', null, 'ssh', null],
  ['ssh -p 2222 admin@nas', 'admin', 'nas', 2222],
  ['$ ssh admin@nas -p2222\n', 'admin', 'nas', 2222],
  ['Ssh –p 2222 “admin@nas”', 'admin', 'nas', 2222],
  ['ssh -Atp 2222 -l admin nas', 'admin', 'nas', 2222],
  ['ssh -i "my key" -o Port=2222 -o "User admin" nas', 'admin', 'nas', 2222],
  ['ssh -L 8080:localhost:80 admin@nas', 'admin', 'nas', null],
  ['ssh admin@nas mkdir -p 2024', 'admin', 'nas', null],
])('reads %j', (input, username, host, port) => {
  expect(parseSshDestination(input)).toEqual({ username, host, port });
});

test.each([
  ['', 'empty'],
  ['admin@', 'empty'],
  ['ssh -p 2222', 'empty'],
  ['my nas', 'invalidHost'],
  ['mosh admin@nas', 'invalidHost'],
  ['admin@nas:70000', 'invalidPort'],
  ['ssh -p ssh admin@nas', 'invalidPort'],
  ['admin:secret@nas', 'hasPassword'],
  ['ssh -J gateway admin@nas', 'hasJumpHost'],
  ['ssh -o ProxyJump=gateway admin@nas', 'hasJumpHost'],
])('rejects %j as %s', (input, expectedError) => {
  expect(parseSshDestination(input)).toBe(expectedError);
});

test('reads back any destination that it formats', () => {
  const hosts = fc.record({
    username: fc.stringMatching(/^[\w.-]+$/),
    address: fc.oneof(fc.domain(), fc.ipV4(), fc.constant('fe80::1%en0')),
    port: fc.integer({ min: 23, max: 65535 }),
  });
  fc.assert(
    fc.property(hosts, ({ username, address, port }) => {
      const text = formatSshDestination({ username, address, port });

      expect(parseSshDestination(text)).toEqual({
        username,
        host: address,
        port,
      });
    }),
    { seed: 7 },
  );
});
