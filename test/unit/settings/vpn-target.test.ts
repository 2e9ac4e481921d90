import fc from 'fast-check';
import {
  formatShortcutUrl,
  isShortcutFailureUrl,
  parseVpnInput,
} from '../../../src/utils';

test.each([
  ['ios', ' Connect mesh\n', { kind: 'shortcut', name: 'Connect mesh' }],
  ['ios', '  ', 'emptyName'],
  ['android', ' ', { kind: 'systemSettings' }],
  ['android', ' MyVpn://Connect ', { kind: 'link', url: 'myvpn://Connect' }],
  ['android', 'myvpn://', { kind: 'link', url: 'myvpn://' }],
  ['android', 'myvpn:up', { kind: 'link', url: 'myvpn:up' }],
  ['android', 'Tailscale', 'notALink'],
  ['android', 'vpn.example:8443/up', 'notALink'],
  ['android', 'myvpn://my tunnel', 'notALink'],
  ['android', 'LANWARD://vpn', 'unsupportedScheme'],
  ['android', 'file:///sdcard/vpn.conf', 'unsupportedScheme'],
])('on %s, %j parses as %j', (platform, input, expected) => {
  expect(parseVpnInput(input, platform)).toEqual(expected);
});

test('input past the limit is refused', () => {
  expect(parseVpnInput('a'.repeat(1001), 'ios')).toBe('tooLong');
});

test('any shortcut name survives the URL, and adds no parameter', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      name => {
        const { searchParams } = new URL(formatShortcutUrl(name));
        expect(searchParams.get('name')).toBe(name);
        expect([...searchParams.keys()]).toEqual([
          'name',
          'x-success',
          'x-cancel',
          'x-error',
        ]);
      },
    ),
    { seed: 7 },
  );
});

test.each([
  ['x-success', '?result=failed', false],
  ['x-cancel', '', true],
  ['x-error', '&errorMessage=Not%20found', true],
])(
  'the %s callback with %j appended is a failure: %s',
  (name, suffix, expected) => {
    const callbackUrl = new URL(formatShortcutUrl('Mesh')).searchParams.get(
      name,
    );

    expect(isShortcutFailureUrl(callbackUrl + suffix)).toBe(expected);
  },
);
