import type { KeyPair } from '@microsoft/dev-tunnels-ssh';
import {
  importKey,
  KeyData,
  Pkcs8KeyFormatter,
} from '@microsoft/dev-tunnels-ssh-keys';
import { md5 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { Ed25519KeyPair } from '../ssh/ed25519';
import {
  AES_BLOCK_LENGTH,
  decryptAes,
  getKeyCipher,
  requirePassphrase,
} from './key-cipher';
import { KeyImportError } from './key-import-error';

const ED25519_OID = '1.3.101.112';
const DER_SEQUENCE_TAG = 0x30;
const DER_HEADER_LENGTH = 2;
const DER_LONG_FORM_FLAG = 0x80;
const PEM_SALT_LENGTH = 8;

/** Whether `data` is one DER sequence of exactly the length that it declares. */
function isCompleteSequence(data: Buffer): boolean {
  const [tag, lengthByte = 0] = data;
  const isLongForm = lengthByte > DER_LONG_FORM_FLAG;
  const contentOffset =
    DER_HEADER_LENGTH + (isLongForm ? lengthByte - DER_LONG_FORM_FLAG : 0);
  const contentLength = isLongForm
    ? parseInt(data.toString('hex', DER_HEADER_LENGTH, contentOffset), 16)
    : lengthByte;
  return (
    tag === DER_SEQUENCE_TAG && data.length === contentOffset + contentLength
  );
}

/** Decrypts OpenSSL's traditional PEM, which the keys package does only in Node. */
async function decryptTraditionalPem(
  block: KeyData,
  encryptionInfo: string,
  passphrase: string,
): Promise<KeyData> {
  const [cipherName = '', ivHex = ''] = encryptionInfo.split(',');
  const cipher = getKeyCipher(cipherName, 'AES-CBC');
  if (block.data.length % AES_BLOCK_LENGTH !== 0) {
    throw new KeyImportError('truncated');
  }
  requirePassphrase(passphrase);
  const iv = Buffer.from(ivHex, 'hex');
  // EVP_BytesToKey with MD5 and one iteration.
  const saltedPassphrase = concatBytes(
    Buffer.from(passphrase),
    iv.subarray(0, PEM_SALT_LENGTH),
  );
  const firstDigest = md5(saltedPassphrase);
  const secondDigest = md5(concatBytes(firstDigest, saltedPassphrase));
  const key = concatBytes(firstDigest, secondDigest).slice(0, cipher.keyLength);
  // A wrong key usually gives invalid padding, which WebCrypto rejects.
  const data = await decryptAes(cipher, key, iv, block.data).catch(() => null);
  if (!data || !isCompleteSequence(data)) {
    throw new KeyImportError('passphraseWrong');
  }
  return new KeyData(block.keyType, data);
}

async function decryptPkcs8(
  block: KeyData,
  passphrase: string,
): Promise<KeyData> {
  requirePassphrase(passphrase);
  const decrypted = await new Pkcs8KeyFormatter()
    .decrypt(block, passphrase)
    .catch((error: Error) => {
      // The keys package distinguishes its failures only by message.
      throw new KeyImportError(
        error.message.includes('incorrect passphrase')
          ? 'passphraseWrong'
          : 'unsupportedCipher',
      );
    });
  if (!decrypted || !isCompleteSequence(decrypted.data)) {
    throw new KeyImportError('passphraseWrong');
  }
  return decrypted;
}

/** Returns a PKCS#1, SEC 1 or PKCS#8 block without encryption. */
export async function decryptDerKey(
  block: KeyData,
  passphrase: string,
): Promise<KeyData> {
  const encryptionInfo = block.headers.get('DEK-Info');
  if (encryptionInfo) {
    return decryptTraditionalPem(block, encryptionInfo, passphrase);
  }
  if (!isCompleteSequence(block.data)) {
    throw new KeyImportError('truncated');
  }
  return block.keyType === 'ENCRYPTED PRIVATE KEY'
    ? decryptPkcs8(block, passphrase)
    : block;
}

async function readPkcs8Key(block: KeyData): Promise<KeyPair | null> {
  const formatter = new Pkcs8KeyFormatter();
  // RFC 8410 wraps the seed in a second octet string.
  formatter.importers.set(ED25519_OID, keyBytes =>
    Ed25519KeyPair.fromSeed(keyBytes.subarray(DER_HEADER_LENGTH)),
  );
  return formatter.import(block).catch((error: Error) => {
    const isUnsupported = /^(No PKCS#8 importer|Unsupported curve)/.test(
      error.message,
    );
    throw new KeyImportError(isUnsupported ? 'unsupportedKeyType' : 'corrupt');
  });
}

export async function readDerKey(block: KeyData): Promise<KeyPair> {
  if (['RSA PRIVATE KEY', 'EC PRIVATE KEY'].includes(block.keyType)) {
    return importKey(block.encodePem());
  }
  const keyPair = await readPkcs8Key(block);
  if (!keyPair) {
    throw new KeyImportError('unsupportedKeyType');
  }
  return keyPair;
}
