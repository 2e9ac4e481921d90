import { SshDataReader } from '@microsoft/dev-tunnels-ssh';
import { pbkdf } from 'bcrypt-pbkdf';
import { Buffer } from 'buffer';
import { MAX_BCRYPT_ROUNDS } from '../../constants';
import { encodeFields } from '../ssh/wire-fields';
import {
  AES_BLOCK_LENGTH,
  decryptAes,
  getKeyCipher,
  requirePassphrase,
} from './key-cipher';
import { KeyImportError } from './key-import-error';

const MAGIC = 'openssh-key-v1\0';

/** The outer structure of ssh-keygen's default format (PROTOCOL.key in OpenSSH). */
interface OpenSshContainer {
  cipherName: string;
  kdfName: string;
  kdfOptions: Buffer;
  keyCount: number;
  publicKeyBlob: Buffer;
  privateSection: Buffer;
}

export function parseOpenSshContainer(data: Buffer): OpenSshContainer {
  if (data.toString('latin1', 0, MAGIC.length) !== MAGIC) {
    throw new KeyImportError('corrupt');
  }
  const reader = new SshDataReader(data);
  reader.position = MAGIC.length;
  try {
    return {
      cipherName: reader.readString('ascii'),
      kdfName: reader.readString('ascii'),
      kdfOptions: reader.readBinary(),
      keyCount: reader.readUInt32(),
      publicKeyBlob: reader.readBinary(),
      privateSection: reader.readBinary(),
    };
  } catch {
    throw new KeyImportError('truncated');
  }
}

async function decryptPrivateSection(
  container: OpenSshContainer,
  passphrase: string,
): Promise<Buffer> {
  const cipher = getKeyCipher(container.cipherName, 'AES-CTR');
  const kdfReader = new SshDataReader(container.kdfOptions);
  const salt = kdfReader.readBinary();
  const rounds = kdfReader.readUInt32();
  if (rounds > MAX_BCRYPT_ROUNDS) {
    throw new KeyImportError('tooManyRounds');
  }
  requirePassphrase(passphrase);
  const secret = Buffer.from(passphrase);
  const keyAndIv = new Uint8Array(cipher.keyLength + AES_BLOCK_LENGTH);
  pbkdf(
    secret,
    secret.length,
    salt,
    salt.length,
    keyAndIv,
    keyAndIv.length,
    rounds,
  );
  const section = await decryptAes(
    cipher,
    keyAndIv.subarray(0, cipher.keyLength),
    keyAndIv.subarray(cipher.keyLength),
    container.privateSection,
  );
  // The section starts with the same random uint32 twice.
  if (section.readUInt32BE(0) !== section.readUInt32BE(4)) {
    throw new KeyImportError('passphraseWrong');
  }
  return section;
}

/** Returns the same container without encryption. */
export async function decryptOpenSshContainer(
  data: Buffer,
  passphrase: string,
): Promise<Buffer> {
  const container = parseOpenSshContainer(data);
  if (container.cipherName === 'none') {
    return data;
  }
  const section = await decryptPrivateSection(container, passphrase);
  return Buffer.concat([
    Buffer.from(MAGIC),
    encodeFields(['none', 'none', '']),
    encodeFields([container.keyCount, container.publicKeyBlob, section]),
  ]);
}
