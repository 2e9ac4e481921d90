import { useEffect, useState } from 'react';
import { generateShellKey, readShellSecret } from '../services';
import type { KeyImportResult } from '../types';
import { useServices } from './useServices';
import { useShellEngine } from './useShellEngine';

interface SavedSecretSummary {
  /** True only when the keychain was read and had no item. */
  isMissing: boolean;
  authorizedKeysLine?: string;
}

/** What a form may know about a saved secret: whether it exists, and its public half. */
export function useSavedSecretSummary(
  secretRef: string | undefined,
): SavedSecretSummary {
  const { phone, eventLog } = useServices();
  const [summary, setSummary] = useState<SavedSecretSummary>({
    isMissing: false,
  });
  useEffect(() => {
    if (secretRef) {
      readShellSecret(phone, secretRef).then(
        secret =>
          setSummary({
            isMissing: secret === null,
            authorizedKeysLine:
              secret?.authType === 'key'
                ? secret.key.authorizedKeysLine
                : undefined,
          }),
        error => eventLog.recordError('keychainFailed', error),
      );
    }
  }, [eventLog, phone, secretRef]);
  return summary;
}

/** `importKey` needs `page` to be rendered, and resolves null when the page fails. */
export function useShellKeys() {
  const { phone } = useServices();
  const { engine, page, remountPage } = useShellEngine();

  async function importKey(
    text: string,
    passphrase: string,
  ): Promise<KeyImportResult | null> {
    try {
      return await engine.importKey(text, passphrase);
    } catch {
      remountPage();
      return null;
    }
  }

  return { page, importKey, generateKey: () => generateShellKey(phone) };
}
