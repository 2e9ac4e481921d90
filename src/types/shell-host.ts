export interface ShellHostKey {
  /** The SSH key type, such as `ssh-ed25519`. */
  type: string;
  /** `SHA256:` and unpadded base64, as `ssh-keygen -l` prints it. */
  fingerprint: string;
}

export interface SavedShellHost {
  id: string;
  label: string;
  /** Host name or bare IP address; IPv6 has no brackets. */
  address: string;
  port: number;
  username: string;
  authType: ShellSecret['authType'];
  /** The name of the keychain item that holds this host's `ShellSecret`. */
  secretRef: string;
  /** Used, with the same port and host key, when `address` does not answer. */
  meshAddress: string | null;
  jumpHostId: string | null;
  /** Null until the user has confirmed a fingerprint. */
  trustedHostKey: ShellHostKey | null;
}

export interface ShellUserKey {
  /** Unencrypted PEM text. It belongs only in the keychain. */
  privateKey: string;
  authorizedKeysLine: string;
  fingerprint: string;
}

export type ShellSecret =
  | { authType: 'password'; password: string }
  | { authType: 'key'; key: ShellUserKey };

export type KeyImportFailure =
  | 'notAKey'
  | 'publicKey'
  | 'multipleKeys'
  | 'tooLarge'
  | 'truncated'
  | 'corrupt'
  | 'passphraseMissing'
  | 'passphraseWrong'
  | 'puttyFormat'
  | 'sshComFormat'
  | 'unsupportedCipher'
  | 'unsupportedKeyType'
  | 'tooManyRounds';

export type KeyImportResult =
  | { isValid: true; key: ShellUserKey }
  | {
      isValid: false;
      failure: KeyImportFailure;
      /** The command that makes the key importable, where one exists. */
      conversionCommand: string | null;
    };
