import {
  BigInt as SshBigInt,
  ECDsa,
  SshAlgorithms,
  SshDataReader,
  type ECParameters,
  type KeyPair,
  type RsaParameters,
} from '@microsoft/dev-tunnels-ssh';
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { Buffer } from 'buffer';
import { ED25519_KEY_TYPE, Ed25519KeyPair } from '../ssh/ed25519';
import { KeyImportError } from './key-import-error';
import { parseOpenSshContainer } from './openssh-container';

const CHECK_VALUES_LENGTH = 8;
const ED25519_SEED_LENGTH = 32;

function createUnsignedInteger(bytes: Uint8Array): SshBigInt {
  return SshBigInt.fromBytes(Buffer.from(bytes), { unsigned: true });
}

/** d mod (prime - 1), which WebCrypto requires and the OpenSSH format omits. */
function computeCrtExponent(d: SshBigInt, prime: SshBigInt): SshBigInt {
  const exponent =
    bytesToNumberBE(d.toBytes()) % (bytesToNumberBE(prime.toBytes()) - 1n);
  return createUnsignedInteger(numberToVarBytesBE(exponent));
}

async function readRsaKey(reader: SshDataReader): Promise<KeyPair> {
  const modulus = reader.readBigInt();
  const exponent = reader.readBigInt();
  const d = reader.readBigInt();
  const qi = reader.readBigInt();
  const p = reader.readBigInt();
  const q = reader.readBigInt();
  const dp = computeCrtExponent(d, p);
  const dq = computeCrtExponent(d, q);
  const parameters: RsaParameters = { modulus, exponent, d, p, q, dp, dq, qi };
  const keyPair = SshAlgorithms.publicKey.rsaWithSha256!.createKeyPair();
  await keyPair.importParameters(parameters);
  return keyPair;
}

async function readEcdsaKey(reader: SshDataReader): Promise<KeyPair> {
  const name = reader.readString('ascii');
  // An uncompressed point is the byte 4, then x and y at equal lengths.
  const coordinates = reader.readBinary().subarray(1);
  const parameters: ECParameters = {
    curve: { name },
    x: createUnsignedInteger(coordinates.subarray(0, coordinates.length / 2)),
    y: createUnsignedInteger(coordinates.subarray(coordinates.length / 2)),
    d: reader.readBigInt(),
  };
  const keyPair = new ECDsa.KeyPair();
  await keyPair.importParameters(parameters);
  return keyPair;
}

function readEd25519Key(reader: SshDataReader): Promise<KeyPair> {
  // The first field is the public key, and the second is the seed followed by the public key.
  reader.readBinary();
  return Ed25519KeyPair.fromSeed(
    reader.readBinary().subarray(0, ED25519_SEED_LENGTH),
  );
}

const KEY_READERS = new Map([
  [ED25519_KEY_TYPE, readEd25519Key],
  ['ssh-rsa', readRsaKey],
  ['ecdsa-sha2-nistp256', readEcdsaKey],
  ['ecdsa-sha2-nistp384', readEcdsaKey],
  ['ecdsa-sha2-nistp521', readEcdsaKey],
]);

/** Reads the key pair of an unencrypted openssh-key-v1 container. */
export async function readOpenSshKey(data: Buffer): Promise<KeyPair> {
  const { privateSection, publicKeyBlob } = parseOpenSshContainer(data);
  const reader = new SshDataReader(privateSection);
  reader.position = CHECK_VALUES_LENGTH;
  const readKey = KEY_READERS.get(reader.readString('ascii'));
  if (!readKey) {
    throw new KeyImportError('unsupportedKeyType');
  }
  const keyPair = await readKey(reader);
  const derivedBlob = await keyPair.getPublicKeyBytes();
  if (!derivedBlob?.equals(publicKeyBlob)) {
    throw new KeyImportError('corrupt');
  }
  return keyPair;
}
