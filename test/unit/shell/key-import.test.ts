import '../../support/web-crypto-mode';
import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import {
  MAX_BCRYPT_ROUNDS,
  MAX_PASTED_KEY_LENGTH,
} from '../../../src/constants';
import { encodeEd25519Key } from '../../../src/services/shell/ed25519-key-encoding';
import { importPastedKey } from '../../../src/terminal/keys/key-import';
import { extractPemBlock } from '../../../src/terminal/keys/pem-extraction';
import { generateSshKey } from '../../support/ssh-keygen';

const PASSPHRASE = ' correct horse ñ ';
const PROPERTY_OPTIONS = { seed: 22, numRuns: 100 };

const PASTE_CHANGES = {
  'CRLF line endings': text => text.replaceAll('\n', '\r\n'),
  'a byte order mark': text => `\ufeff${text}`,
  indentation: text => text.replace(/^/gm, '\t  '),
  'surrounding text': text => `Here is the key:\n${text}\nRegards - Ana`,
  'a code fence': text => `\`\`\`\n${text}\`\`\``,
  'mail quoting': text => text.replace(/^/gm, '> '),
  'spaces for newlines': text => text.replaceAll('\n', ' '),
  'no newlines': text => text.replaceAll('\n', ''),
  'escaped newlines': text => text.replaceAll('\n', '\\n'),
  'smart dashes': text => text.replaceAll('--', '—'),
  'non-breaking spaces': text => text.replaceAll(' ', '\u00a0'),
};

function removeLine(text, index) {
  return text.split('\n').toSpliced(index, 1).join('\n');
}

describe.each([
  '-t ed25519',
  '-t rsa -b 2048',
  '-t ecdsa -b 256',
  '-t ecdsa -b 384',
  '-t ecdsa -b 521',
  '-t rsa -b 2048 -m PEM',
  '-t ecdsa -m PEM',
  '-t rsa -b 2048 -m PKCS8',
  '-t ecdsa -m PKCS8',
])('a key from ssh-keygen %s', options => {
  const plain = generateSshKey(options);
  const encrypted = generateSshKey(`${options} -a 1`, PASSPHRASE);
  const getExpectedResult = key => ({
    publicKeyBlob: key.publicKeyLine.split(' ')[1],
  });

  test('imports without a passphrase', async () => {
    expect(await importPastedKey(plain.privateKey, '')).toMatchObject(
      getExpectedResult(plain),
    );
  });

  test('ignores a passphrase that it does not need', async () => {
    expect(await importPastedKey(plain.privateKey, 'unused')).toMatchObject(
      getExpectedResult(plain),
    );
  });

  test('is returned decrypted', async () => {
    const { privateKey } = await importPastedKey(
      encrypted.privateKey,
      PASSPHRASE,
    );
    expect(await importPastedKey(privateKey, '')).toMatchObject(
      getExpectedResult(encrypted),
    );
  });

  test.each([
    ['', 'passphraseMissing'],
    ['wrong', 'passphraseWrong'],
  ])('with the passphrase "%s" fails as %s', async (passphrase, failure) => {
    expect(await importPastedKey(encrypted.privateKey, passphrase)).toEqual({
      failure,
    });
  });

  test.each(Object.entries(PASTE_CHANGES))(
    'imports with %s',
    async (_name, applyChange) => {
      expect(
        await importPastedKey(applyChange(encrypted.privateKey), PASSPHRASE),
      ).toMatchObject(getExpectedResult(encrypted));
    },
  );

  test.each([
    ['first', 0],
    ['third', 2],
    ['last', -2],
  ])('without its %s line fails as truncated', async (_name, index) => {
    expect(
      await importPastedKey(removeLine(plain.privateKey, index), ''),
    ).toEqual({ failure: 'truncated' });
  });
});

describe('rejected text', () => {
  const { privateKey, publicKeyLine } = generateSshKey('-t ed25519');
  const ecdsaKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const exportWithTripleDes = type =>
    ecdsaKey.privateKey.export({
      type,
      format: 'pem',
      cipher: 'des-ede3-cbc',
      passphrase: PASSPHRASE,
    });

  test.each([
    ['empty text', '', 'notAKey'],
    ['a password', 'hunter2', 'notAKey'],
    ['an authorized_keys line', publicKeyLine, 'publicKey'],
    [
      'a PEM public key',
      ecdsaKey.publicKey.export({ type: 'spki', format: 'pem' }),
      'publicKey',
    ],
    [
      'an RFC 4716 public key',
      '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA',
      'publicKey',
    ],
    [
      'a PuTTY key',
      'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none',
      'puttyFormat',
    ],
    [
      'an ssh.com key',
      '---- BEGIN SSH2 ENCRYPTED PRIVATE KEY ----\nAAAA',
      'sshComFormat',
    ],
    ['two keys', privateKey + privateKey, 'multipleKeys'],
    ['an elided key', privateKey.replace('AAAA', '…'), 'corrupt'],
    [
      'oversized text',
      privateKey.padEnd(MAX_PASTED_KEY_LENGTH + 1),
      'tooLarge',
    ],
    ['Triple DES in PEM', exportWithTripleDes('sec1'), 'unsupportedCipher'],
    ['Triple DES in PKCS#8', exportWithTripleDes('pkcs8'), 'unsupportedCipher'],
    [
      'an Ed448 key',
      generateKeyPairSync('ed448').privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
      'unsupportedKeyType',
    ],
  ])('%s', async (_name, text, failure) => {
    expect(await importPastedKey(text, PASSPHRASE)).toEqual({ failure });
  });

  test('excessive bcrypt rounds', async () => {
    const block = extractPemBlock(
      generateSshKey('-t ed25519 -a 1', PASSPHRASE).privateKey,
    );
    // The KDF name is followed by two length prefixes, a 16-byte salt and the round count.
    const roundsOffset =
      block.data.indexOf('bcrypt') + 'bcrypt'.length + 4 + 4 + 16;
    block.data.writeUInt32BE(MAX_BCRYPT_ROUNDS + 1, roundsOffset);
    expect(await importPastedKey(block.encodePem(), PASSPHRASE)).toEqual({
      failure: 'tooManyRounds',
    });
  });
});

test('imports an Ed25519 key in PKCS#8', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  const { publicKeyBlob } = await importPastedKey(
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
    '',
  );
  expect(
    Buffer.from(publicKeyBlob, 'base64').subarray(-32).toString('base64url'),
  ).toBe(publicKey.export({ format: 'jwk' }).x);
});

describe('properties', () => {
  const generatedKeys = fc
    .uint8Array({ minLength: 32, maxLength: 32 })
    .map(encodeEd25519Key);

  test('any combination of paste changes gives the same key', () =>
    fc.assert(
      fc.asyncProperty(
        generatedKeys,
        fc.shuffledSubarray(Object.values(PASTE_CHANGES)),
        async (key, changes) => {
          const text = changes.reduce(
            (result, applyChange) => applyChange(result),
            key.privateKey,
          );
          expect(await importPastedKey(text, '')).toMatchObject({
            publicKeyBlob: key.publicKeyBlob,
          });
        },
      ),
      PROPERTY_OPTIONS,
    ));

  test('a changed character never gives a different key', () =>
    fc.assert(
      fc.asyncProperty(
        generatedKeys,
        fc.nat(),
        fc.constantFrom(...'Az9+/=- '),
        async (key, offset, character) => {
          const text = [...key.privateKey]
            .with(offset % key.privateKey.length, character)
            .join('');
          const { publicKeyBlob } = await importPastedKey(text, '');
          expect([undefined, key.publicKeyBlob]).toContain(publicKeyBlob);
        },
      ),
      PROPERTY_OPTIONS,
    ));

  test('arbitrary bytes in a PEM block give a failure', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('OPENSSH ', 'RSA ', 'EC ', 'ENCRYPTED ', ''),
        fc.base64String(),
        async (prefix, body) => {
          const text = `-----BEGIN ${prefix}PRIVATE KEY-----\n${body}\n-----END ${prefix}PRIVATE KEY-----`;
          expect(await importPastedKey(text, PASSPHRASE)).toEqual({
            failure: expect.stringMatching(/corrupt|truncated/),
          });
        },
      ),
      PROPERTY_OPTIONS,
    ));
});
