import { valibotResolver } from '@hookform/resolvers/valibot';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useSavedSecretSummary,
  useShellKeys,
  useStoreDispatch,
} from '../../hooks';
import { saveShellHost } from '../../redux';
import type {
  SavedShellHost,
  ShellHostPrefill,
  ShellSecret,
  ShellUserKey,
} from '../../types';
import {
  createShellHostSchema,
  getShellHostFields,
  getShellHostFormDefaults,
  type ShellHostFormValues,
} from '../../utils';

export type ShellHostEditor = ReturnType<typeof useShellHostForm>;

export function useShellHostForm(
  savedHost: SavedShellHost | undefined,
  prefill: ShellHostPrefill | undefined,
) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { page, importKey, generateKey } = useShellKeys();
  const savedSecret = useSavedSecretSummary(savedHost?.secretRef);
  // Fixed for the form's life, so that a double tap on Save adds one host.
  const [shellHostId] = useState(() => savedHost?.id ?? nanoid());
  const [generatedKey, setGeneratedKey] = useState<ShellUserKey>();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    defaultValues: getShellHostFormDefaults(savedHost, prefill),
    resolver: valibotResolver(
      createShellHostSchema(
        { savedHost, isSecretMissing: savedSecret.isMissing },
        error => t(`shellForm.error.${error}`),
      ),
    ),
  });
  const values = form.watch();
  const keySource = values.authType === 'key' ? values.keySource : null;
  // Generated once, because its public half may already be on the server.
  if (keySource === 'generated' && !generatedKey) {
    setGeneratedKey(generateKey());
  }

  async function saveHost(
    validValues: ShellHostFormValues,
    secret: ShellSecret | null,
  ) {
    const fields = getShellHostFields(validValues, savedHost);
    const failure = await dispatch(
      saveShellHost({ id: shellHostId, ...fields }, secret),
    );
    if (failure) {
      form.setError('root', { message: t(`shellForm.failure.${failure}`) });
    } else {
      setIsSaved(true);
    }
  }

  async function saveWithPastedKey(validValues: ShellHostFormValues) {
    const result = await importKey(
      validValues.privateKey,
      validValues.passphrase,
    );
    if (result?.isValid) {
      return saveHost(validValues, { authType: 'key', key: result.key });
    }
    const failure = result?.failure ?? 'pageFailed';
    const message = [
      t(`shellForm.keyError.${failure}`),
      result?.conversionCommand,
    ]
      .join(' ')
      .trim();
    form.setError(
      failure.startsWith('passphrase') ? 'passphrase' : 'privateKey',
      { message },
      { shouldFocus: true },
    );
  }

  const submit = form.handleSubmit(validValues => {
    const { password } = validValues;
    if (keySource === 'pasted') {
      return saveWithPastedKey(validValues);
    }
    if (keySource === 'generated' && generatedKey) {
      return saveHost(validValues, { authType: 'key', key: generatedKey });
    }
    if (keySource === null && password !== '') {
      return saveHost(validValues, { authType: 'password', password });
    }
    return saveHost(validValues, null);
  });

  return {
    form,
    values,
    savedHost,
    shellHostId,
    savedSecret,
    generatedKey,
    /** Only a pasted key needs the page. */
    page: keySource === 'pasted' ? page : null,
    isSaved,
    submit,
  };
}
