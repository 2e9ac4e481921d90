import {
  PublicKeyAlgorithm,
  SshDataReader,
  type KeyPair,
  type Signer,
  type Verifier,
} from '@microsoft/dev-tunnels-ssh';
import { ed25519 } from '@noble/curves/ed25519.js';
import { Buffer } from 'buffer';
import { encodeFields } from './wire-fields';

export const ED25519_KEY_TYPE = 'ssh-ed25519';
const SIGNATURE_LENGTH = 64;

interface Ed25519Parameters {
  seed: Uint8Array;
}

export class Ed25519KeyPair implements KeyPair {
  readonly keyAlgorithmName = ED25519_KEY_TYPE;
  comment: string | null = null;
  publicKey: Uint8Array = new Uint8Array();
  seed: Uint8Array = new Uint8Array();

  static async fromSeed(seed: Uint8Array): Promise<Ed25519KeyPair> {
    const keyPair = new Ed25519KeyPair();
    await keyPair.importParameters({ seed });
    return keyPair;
  }

  get hasPublicKey(): boolean {
    return this.publicKey.length > 0;
  }

  get hasPrivateKey(): boolean {
    return this.seed.length > 0;
  }

  async setPublicKeyBytes(blob: Buffer): Promise<void> {
    const reader = new SshDataReader(blob);
    const keyType = reader.readString('ascii');
    if (keyType !== ED25519_KEY_TYPE) {
      throw new Error(`Expected key type ${ED25519_KEY_TYPE}, got ${keyType}.`);
    }
    this.publicKey = Uint8Array.from(reader.readBinary());
  }

  async getPublicKeyBytes(): Promise<Buffer> {
    return encodeFields([ED25519_KEY_TYPE, Buffer.from(this.publicKey)]);
  }

  generate(): Promise<void> {
    return this.importParameters({ seed: ed25519.utils.randomSecretKey() });
  }

  async importParameters({ seed }: Ed25519Parameters): Promise<void> {
    this.seed = Uint8Array.from(seed);
    this.publicKey = ed25519.getPublicKey(this.seed);
  }

  async exportParameters(): Promise<Ed25519Parameters> {
    return { seed: this.seed };
  }

  dispose(): void {
    this.seed.fill(0);
  }
}

/** The signature algorithm of RFC 8709. */
export class Ed25519 extends PublicKeyAlgorithm {
  constructor() {
    super(ED25519_KEY_TYPE, ED25519_KEY_TYPE, 'SHA2-512');
  }

  createKeyPair(): KeyPair {
    return new Ed25519KeyPair();
  }

  generateKeyPair(): Promise<KeyPair> {
    return Ed25519KeyPair.fromSeed(ed25519.utils.randomSecretKey());
  }

  createSigner({ seed }: Ed25519KeyPair): Signer {
    return {
      digestLength: SIGNATURE_LENGTH,
      sign: async data => Buffer.from(ed25519.sign(data, seed)),
      dispose() {},
    };
  }

  createVerifier({ publicKey }: Ed25519KeyPair): Verifier {
    return {
      digestLength: SIGNATURE_LENGTH,
      // ZIP-215 accepts small-order keys, for which anyone can make a valid signature.
      verify: async (data, signature) =>
        ed25519.verify(signature, data, publicKey, { zip215: false }),
      dispose() {},
    };
  }
}
