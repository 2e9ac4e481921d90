import type { KeyPair } from '@microsoft/dev-tunnels-ssh';
import { KeyData } from '@microsoft/dev-tunnels-ssh-keys';
import type { Buffer } from 'buffer';
import type { TerminalPageRequests } from '../../types';
import { listPublicKeyAlgorithms } from '../ssh/client-session';
import { decryptDerKey, readDerKey } from './der-key';
import { KeyImportError } from './key-import-error';
import { decryptOpenSshContainer } from './openssh-container';
import { readOpenSshKey } from './openssh-key';
import { extractPemBlock } from './pem-extraction';

const OPENSSH_LABEL = 'OPENSSH PRIVATE KEY';

async function decryptBlock(
  block: KeyData,
  passphrase: string,
): Promise<KeyData> {
  return block.keyType === OPENSSH_LABEL
    ? new KeyData(
        OPENSSH_LABEL,
        await decryptOpenSshContainer(block.data, passphrase),
      )
    : decryptDerKey(block, passphrase);
}

function readKeyPair(block: KeyData): Promise<KeyPair> {
  return block.keyType === OPENSSH_LABEL
    ? readOpenSshKey(block.data)
    : readDerKey(block);
}

/** Returns the public key blob, after a test signature has shown that the two halves match. */
async function getVerifiedPublicKey(keyPair: KeyPair): Promise<Buffer> {
  const blob = await keyPair.getPublicKeyBytes();
  const algorithm = listPublicKeyAlgorithms().find(
    item => item.keyAlgorithmName === keyPair.keyAlgorithmName,
  );
  if (!blob || !algorithm) {
    throw new KeyImportError('unsupportedKeyType');
  }
  const signature = await algorithm.createSigner(keyPair).sign(blob);
  if (!(await algorithm.createVerifier(keyPair).verify(blob, signature))) {
    throw new KeyImportError('corrupt');
  }
  return blob;
}

/** Returns the key decrypted, so that its passphrase is never stored or derived again. */
export async function importPastedKey(
  text: string,
  passphrase: string,
): ReturnType<TerminalPageRequests['importKey']> {
  try {
    const block = await decryptBlock(extractPemBlock(text), passphrase);
    const privateKey = block.encodePem();
    const blob = await getVerifiedPublicKey(await readKeyPair(block));
    return { privateKey, publicKeyBlob: blob.toString('base64') };
  } catch (error) {
    return {
      failure: error instanceof KeyImportError ? error.failure : 'corrupt',
    };
  }
}

export function loadSavedKey(privateKey: string): Promise<KeyPair> {
  return readKeyPair(extractPemBlock(privateKey));
}
