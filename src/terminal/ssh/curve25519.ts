import {
  BigInt as SshBigInt,
  KeyExchangeAlgorithm,
  type KeyExchange,
} from '@microsoft/dev-tunnels-ssh';
import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';

const KEY_SIZE_BITS = 256;

/** The key exchange of RFC 8731, which servers know under two names. */
export class Curve25519Sha256 extends KeyExchangeAlgorithm {
  constructor(name: string) {
    super(name, KEY_SIZE_BITS, 'SHA2-256', sha256.outputLen);
  }

  createKeyExchange(): KeyExchange {
    const secretKey = x25519.utils.randomSecretKey();
    return {
      digestLength: sha256.outputLen,
      startKeyExchange: async () => Buffer.from(x25519.getPublicKey(secretKey)),
      async decryptKeyExchange(peerPublicKey) {
        const secret = x25519.getSharedSecret(secretKey, peerPublicKey);
        // The bytes are read as a big-endian unsigned mpint, without reversing them.
        return SshBigInt.fromBytes(Buffer.from(secret), {
          unsigned: true,
        }).toBytes();
      },
      sign: async data => Buffer.from(sha256(data)),
      dispose: () => secretKey.fill(0),
    };
  }
}
