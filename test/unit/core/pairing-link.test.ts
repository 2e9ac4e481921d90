import fc from 'fast-check';
import {
  formatAppLink,
  parseAppLink,
  parsePairingLink,
} from '../../../src/utils';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const PIN = Buffer.alloc(32, 0xfb).toString('base64');

function buildLink(fields = {}) {
  return `lanward://pair?${new URLSearchParams({ lan: '10.0.0.5:7443', pin: PIN, code: '01234567', ...fields })}`;
}

test.each([
  ['as written', buildLink()],
  ['with surrounding white space', ` ${buildLink()}\n`],
  ['with an upper-case scheme', buildLink().replace('lanward', 'LANWARD')],
  ['without percent-encoding', decodeURIComponent(buildLink())],
  ['without a port', buildLink({ lan: '10.0.0.5' })],
  ['with an unknown field', buildLink({ version: '2' })],
])('a link is read %s', (_, link) => {
  expect(parsePairingLink(link)).toEqual({
    lanUrl: 'https://10.0.0.5:7443',
    meshUrl: null,
    certPinSha256: PIN,
    code: '01234567',
  });
});

test('an IPv6 mesh address keeps its brackets', () => {
  expect(parsePairingLink(buildLink({ mesh: '[fd7a::1]:8443' })).meshUrl).toBe(
    'https://[fd7a::1]:8443',
  );
});

test.each([
  ['https://example.com/pair?code=01234567', 'foreign'],
  ['WIFI:S:Studio;T:WPA;;', 'foreign'],
  ['lanward://fleet', 'foreign'],
  [buildLink({ code: '1234' }), 'malformed'],
  [buildLink({ pin: 'AAAA' }), 'malformed'],
  [buildLink({ lan: '' }), 'malformed'],
  [buildLink({ mesh: 'a b' }), 'malformed'],
])('%s is %s', (link, expectedError) => {
  expect(parsePairingLink(link)).toBe(expectedError);
});

test('any pin survives a link', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), bytes => {
      const pin = Buffer.from(bytes).toString('base64');
      expect(parsePairingLink(buildLink({ pin })).certPinSha256).toBe(pin);
    }),
  );
});

test('a damaged link gives an error or a bare HTTPS origin', () => {
  const link = buildLink();
  fc.assert(
    fc.property(
      fc.nat(link.length),
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.string({ maxLength: 3 }),
      (index, binaryText, asciiText) => {
        const result = parsePairingLink(
          link.slice(0, index) + binaryText + asciiText + link.slice(index + 1),
        );
        expect(result.lanUrl ?? result).toMatch(
          /^(foreign|malformed|https:\/\/[\w.:[\]%-]+:\d+)$/,
        );
      },
    ),
  );
});

test('any ids survive an app link', () => {
  const ids = fc.string({ unit: 'grapheme', minLength: 1 });
  fc.assert(
    fc.property(ids, ids, (hostId, id) => {
      const link = { action: 'incident', hostId, id };
      expect(parseAppLink(formatAppLink(link))).toEqual(link);
    }),
  );
});
