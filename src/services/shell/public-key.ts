import { sha256 } from '@noble/hashes/sha2.js';
import { base64nopad } from '@scure/base';
import { Buffer } from 'buffer';
import type { ShellHostKey, ShellUserKey } from '../../types';

const LENGTH_PREFIX_SIZE = 4;
/** Tells the administrator where a line in authorized_keys came from. */
const KEY_COMMENT = 'lanward';

export function describePublicKey(base64Blob: string): ShellHostKey {
  const blob = Buffer.from(base64Blob, 'base64');
  const typeEnd = LENGTH_PREFIX_SIZE + blob.readUInt32BE(0);
  return {
    type: blob.toString('ascii', LENGTH_PREFIX_SIZE, typeEnd),
    fingerprint: `SHA256:${base64nopad.encode(sha256(blob))}`,
  };
}

export function createUserKey(keyPair: {
  privateKey: string;
  publicKeyBlob: string;
}): ShellUserKey {
  const { type, fingerprint } = describePublicKey(keyPair.publicKeyBlob);
  return {
    privateKey: keyPair.privateKey,
    authorizedKeysLine: `${type} ${keyPair.publicKeyBlob} ${KEY_COMMENT}`,
    fingerprint,
  };
}
