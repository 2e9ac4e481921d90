import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Returns the bytes that GetSpkiHeader prefixes to a bare key of `keyLength` bytes. */
function findSpkiHeader(keyLength) {
  const source = readFileSync(
    'modules/lanward-native/ios/LanwardPinSet.m',
    'utf8',
  );
  const match = new RegExp(`case ${keyLength}:.*\\s+return @"(.+)";`).exec(
    source,
  );
  return Buffer.from(match?.[1] ?? '', 'base64');
}

function expectSpkiRestored(publicKey, bareKey) {
  expect(Buffer.concat([findSpkiHeader(bareKey.length), bareKey])).toEqual(
    publicKey.export({ type: 'spki', format: 'der' }),
  );
}

describe('the iOS SPKI headers', () => {
  it.each(['P-256', 'P-384', 'P-521'])(
    'restore the SPKI of an uncompressed %s point',
    namedCurve => {
      const { publicKey } = generateKeyPairSync('ec', { namedCurve });
      const { x, y } = publicKey.export({ format: 'jwk' });
      const point = Buffer.concat([
        Buffer.of(4),
        Buffer.from(x, 'base64url'),
        Buffer.from(y, 'base64url'),
      ]);

      expectSpkiRestored(publicKey, point);
    },
  );

  it.each([2048, 3072, 4096])(
    'restore the SPKI of a %i-bit PKCS #1 key',
    modulusLength => {
      // The header depends only on the modulus length, so no slow key generation is needed.
      const modulus = Buffer.alloc(modulusLength / 8, 0xff).toString(
        'base64url',
      );
      const publicKey = createPublicKey({
        format: 'jwk',
        key: { kty: 'RSA', n: modulus, e: 'AQAB' },
      });

      expectSpkiRestored(
        publicKey,
        publicKey.export({ type: 'pkcs1', format: 'der' }),
      );
    },
  );
});
