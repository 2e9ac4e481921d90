import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipRow,
  CodeBlock,
  ErrorText,
  FieldFrame,
  FormTextField,
  SectionHeading,
  SegmentedControl,
} from '../../components';
import { useCopyText } from '../../hooks';
import type { ShellHostEditor } from './useShellHostForm';

const AUTH_TYPES = ['password', 'key'] as const;
const NEW_KEY_SOURCES = ['generated', 'pasted'] as const;

/** Keeps a secret from the keyboard's dictionary and from autofill services. */
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  spellCheck: false,
} as const;

function KeyFields({ editor }: { editor: ShellHostEditor }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { form, savedHost, savedSecret, generatedKey } = editor;
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'keySource' });
  const source = field.value;
  const sources =
    savedHost?.authType === 'key'
      ? (['saved', ...NEW_KEY_SOURCES] as const)
      : NEW_KEY_SOURCES;
  const publicKey = (source === 'saved' ? savedSecret : generatedKey)
    ?.authorizedKeysLine;

  return (
    <>
      <ChipRow
        label={t('shell.authType.key')}
        options={sources.map(value => ({
          value,
          label: t(`shellForm.keySource.${value}`),
        }))}
        value={source}
        onChange={field.onChange}
      />
      {fieldState.error?.message && (
        <ErrorText message={fieldState.error.message} />
      )}
      {source === 'pasted' && (
        <>
          <FormTextField
            {...PRIVATE_INPUT_PROPS}
            control={control}
            name="privateKey"
            label={t('shellForm.privateKey')}
            hint={t('shellForm.privateKeyHint')}
            mono
            multiline
          />
          <FormTextField
            {...PRIVATE_INPUT_PROPS}
            control={control}
            name="passphrase"
            label={t('shellForm.passphrase')}
            hint={t('shellForm.passphraseHint')}
            secret
          />
        </>
      )}
      {source !== 'pasted' && publicKey !== undefined && (
        <FieldFrame
          label={t('shellForm.publicKey')}
          hint={t(`shellForm.publicKeyHint.${source}`)}
        >
          <CodeBlock code={publicKey} onCopy={copyText} />
        </FieldFrame>
      )}
    </>
  );
}

export function SecretFields({ editor }: { editor: ShellHostEditor }) {
  const { t } = useTranslation();
  const { form, savedHost, savedSecret } = editor;
  const { field } = useController({ control: form.control, name: 'authType' });
  const hasSavedPassword =
    savedHost?.authType === 'password' && !savedSecret.isMissing;

  return (
    <>
      <SectionHeading title={t('shellForm.login')} />
      <SegmentedControl
        label={t('shellForm.login')}
        options={AUTH_TYPES.map(value => ({
          value,
          label: t(`shell.authType.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'key' ? (
        <KeyFields editor={editor} />
      ) : (
        <FormTextField
          {...PRIVATE_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('shell.authType.password')}
          hint={
            hasSavedPassword
              ? t('shellForm.savedPasswordHint')
              : t('shellForm.passwordHint')
          }
          secret
        />
      )}
    </>
  );
}
