import { createSignatureHeaders, deriveDeviceKey } from '../../../src/services';

const key = deriveDeviceKey(
  Uint8Array.from({ length: 32 }, (_, index) => index + 1),
);

test('the public key matches the documented vector', () => {
  expect(key.publicKey).toBe('ebVWLo/mVPlAeLES6KmLp5AfhTrmlb7X4OORC60ElmQ=');
});

test('the signature matches the documented vector', () => {
  expect(
    createSignatureHeaders(
      key,
      { method: 'GET', path: '/fleet?since=41' },
      1_800_000_000_000,
    ),
  ).toEqual({
    'X-Device-Key-Id': '65b60673d6ed884bf01c2c222d82ada0',
    'X-Timestamp': '1800000000000',
    'X-Signature':
      'vznoXEHrOhOXB7698vFK9WVyADairDwRzsqL7G+dfWDui0ljRpGhq9sEBAIQo8LiOgej+songq1qG8HqPxwUBg==',
  });
});
