import { getPublicKey, hashes } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

const KEY_TYPE = 'ssh-ed25519';
/** The private section is padded to the block size of the `none` cipher. */
const BLOCK_SIZE = 8;
/** The line length that ssh-keygen writes. */
const PEM_LINE_PATTERN = /.{1,70}/g;

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function encodeFields(...fields: (string | Uint8Array)[]): Uint8Array {
  return concatBytes(
    ...fields.flatMap(field => {
      const bytes = typeof field === 'string' ? utf8ToBytes(field) : field;
      return [encodeUint32(bytes.length), bytes];
    }),
  );
}

function appendPadding(bytes: Uint8Array): Uint8Array {
  const length = (BLOCK_SIZE - (bytes.length % BLOCK_SIZE)) % BLOCK_SIZE;
  return concatBytes(
    bytes,
    Uint8Array.from({ length }, (_, index) => index + 1),
  );
}

/** Encodes a 32-byte `seed` as an unencrypted openssh-key-v1 file and a base64 public key blob. */
export function encodeEd25519Key(seed: Uint8Array): {
  privateKey: string;
  publicKeyBlob: string;
} {
  hashes.sha512 = sha512;
  const publicKey = getPublicKey(seed);
  const publicKeyBlob = encodeFields(KEY_TYPE, publicKey);
  // The repeated check value only detects a wrong passphrase, so any value serves.
  const checkValue = encodeUint32(0);
  const privateSection = concatBytes(
    checkValue,
    checkValue,
    encodeFields(KEY_TYPE, publicKey, concatBytes(seed, publicKey), ''),
  );
  const file = concatBytes(
    utf8ToBytes('openssh-key-v1\0'),
    encodeFields('none', 'none', ''),
    encodeUint32(1),
    encodeFields(publicKeyBlob, appendPadding(privateSection)),
  );
  const body = base64.encode(file).replace(PEM_LINE_PATTERN, '$&\n');
  const label = 'OPENSSH PRIVATE KEY';
  return {
    privateKey: `-----BEGIN ${label}-----\n${body}-----END ${label}-----\n`,
    publicKeyBlob: base64.encode(publicKeyBlob),
  };
}
