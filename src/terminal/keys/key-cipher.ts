import { Buffer } from 'buffer';
import { KeyImportError } from './key-import-error';

export const AES_BLOCK_LENGTH = 16;

interface KeyCipher {
  algorithm: 'AES-CTR' | 'AES-CBC';
  keyLength: number;
}

/** Chromium's WebCrypto has no AES-192. */
const KEY_CIPHERS = new Map<string, KeyCipher>([
  ['aes128ctr', { algorithm: 'AES-CTR', keyLength: 16 }],
  ['aes256ctr', { algorithm: 'AES-CTR', keyLength: 32 }],
  ['aes128cbc', { algorithm: 'AES-CBC', keyLength: 16 }],
  ['aes256cbc', { algorithm: 'AES-CBC', keyLength: 32 }],
]);

/** Accepts OpenSSH's spelling (`aes256-ctr`) and OpenSSL's (`AES-128-CBC`). */
export function getKeyCipher(
  name: string,
  algorithm: KeyCipher['algorithm'],
): KeyCipher {
  const cipher = KEY_CIPHERS.get(name.toLowerCase().replace(/-/g, ''));
  if (cipher?.algorithm !== algorithm) {
    throw new KeyImportError('unsupportedCipher');
  }
  return cipher;
}

export function requirePassphrase(passphrase: string): void {
  if (passphrase === '') {
    throw new KeyImportError('passphraseMissing');
  }
}

export async function decryptAes(
  { algorithm }: KeyCipher,
  key: Uint8Array<ArrayBuffer>,
  iv: Uint8Array<ArrayBuffer>,
  ciphertext: Uint8Array,
): Promise<Buffer> {
  const parameters =
    algorithm === 'AES-CTR'
      ? { name: algorithm, counter: iv, length: AES_BLOCK_LENGTH * 8 }
      : { name: algorithm, iv };
  const cryptoKey = await crypto.subtle.importKey(
    'raw',
    key,
    algorithm,
    false,
    ['decrypt'],
  );
  return Buffer.from(
    await crypto.subtle.decrypt(
      parameters,
      cryptoKey,
      new Uint8Array(ciphertext),
    ),
  );
}
