import {
  SshAlgorithms,
  SshChannelOpenFailureReason,
  SshClientSession,
  SshSessionConfiguration,
  type KeyPair,
  type PublicKeyAlgorithm,
  type Stream,
} from '@microsoft/dev-tunnels-ssh';
import type { Buffer } from 'buffer';
import { PageError } from '../page-error';
import { Curve25519Sha256 } from './curve25519';
import { Ed25519 } from './ed25519';

/** The library reports a failed negotiation only through this message. */
const NEGOTIATION_ERROR_PATTERN = /^Failed \w+ negotiation/;

const { encryption, hmac, keyExchange, publicKey } = SshAlgorithms;

export function listPublicKeyAlgorithms(): PublicKeyAlgorithm[] {
  return [
    new Ed25519(),
    publicKey.ecdsaSha2Nistp256!,
    publicKey.ecdsaSha2Nistp384!,
    publicKey.ecdsaSha2Nistp521!,
    // A user key signs with the first match, and Dropbear has no rsa-sha2-512.
    publicKey.rsaWithSha256!,
    publicKey.rsaWithSha512!,
  ];
}

function replaceItems<T>(list: T[], items: T[]): void {
  list.splice(0, list.length, ...items);
}

/** `preferredHostKeyType` makes a server with several host keys present the trusted one. */
export function createClientSession(
  preferredHostKeyType: string | null,
): SshClientSession {
  const config = new SshSessionConfiguration();
  replaceItems(config.keyExchangeAlgorithms, [
    new Curve25519Sha256('curve25519-sha256'),
    new Curve25519Sha256('curve25519-sha256@libssh.org'),
    keyExchange.ecdhNistp256Sha256!,
    keyExchange.ecdhNistp384Sha384!,
    keyExchange.ecdhNistp521Sha512!,
    keyExchange.dhGroup14Sha256!,
    keyExchange.dhGroup16Sha512!,
  ]);
  // The same list serves user keys, so it is reordered and never filtered.
  const keyAlgorithms = listPublicKeyAlgorithms();
  replaceItems(config.publicKeyAlgorithms, [
    ...keyAlgorithms.filter(
      item => item.keyAlgorithmName === preferredHostKeyType,
    ),
    ...keyAlgorithms.filter(
      item => item.keyAlgorithmName !== preferredHostKeyType,
    ),
  ]);
  replaceItems(config.encryptionAlgorithms, [
    encryption.aes256Gcm!,
    encryption.aes256Ctr!,
  ]);
  // Encrypt-then-MAC is open to prefix truncation on servers without strict key exchange.
  replaceItems(config.hmacAlgorithms, [
    hmac.hmacSha256!,
    hmac.hmacSha512!,
    hmac.hmacSha256Etm!,
    hmac.hmacSha512Etm!,
  ]);
  const session = new SshClientSession(config);
  // The library accepts channels that the server opens unless told otherwise.
  session.onChannelOpening(event => {
    if (event.isRemoteRequest) {
      event.failureReason =
        SshChannelOpenFailureReason.administrativelyProhibited;
    }
  });
  return session;
}

async function connectSession(
  session: SshClientSession,
  stream: Stream,
): Promise<void> {
  try {
    await session.connect(stream);
  } catch (error) {
    if (!session.remoteVersion) {
      throw new PageError('notSsh');
    }
    const isIncompatible =
      session.remoteVersion.protocolVersion !== '2.0' ||
      (error instanceof Error && NEGOTIATION_ERROR_PATTERN.test(error.message));
    throw isIncompatible ? new PageError('noSharedAlgorithm') : error;
  }
}

/**
 * Encrypts the session and returns the blob of the host key that signed the exchange.
 * Trust is the app's decision: the page gets credentials only for a key that the app accepted.
 */
export async function exchangeKeys(
  session: SshClientSession,
  stream: Stream,
): Promise<Buffer> {
  await connectSession(session, stream);
  let hostKey: KeyPair | null | undefined;
  const subscription = session.onAuthenticating(event => {
    hostKey = event.publicKey;
    event.authenticationPromise = Promise.resolve({});
  });
  await session.authenticateServer();
  subscription.dispose();
  const blob = await hostKey?.getPublicKeyBytes();
  if (!blob) {
    throw new PageError('protocolError');
  }
  return blob;
}
