import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipRow, FieldFrame } from '../../components';
import { isTrustedEndpointChanged } from '../../utils';
import { HostKeyFingerprint } from './HostKeyFingerprint';
import type { ShellHostEditor } from './useShellHostForm';

const MACHINE_CHOICES = ['same', 'other'] as const;

/** Shows the trusted key, and asks what becomes of it when the address changes. */
export function HostKeyFields({ editor }: { editor: ShellHostEditor }) {
  const { t } = useTranslation();
  const { form, values, savedHost } = editor;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'machine',
  });
  if (!savedHost?.trustedHostKey) {
    return null;
  }
  return (
    <>
      <HostKeyFingerprint
        label={t('shell.hostKey.trusted')}
        hostKey={savedHost.trustedHostKey}
      />
      {isTrustedEndpointChanged(values, savedHost) && (
        <FieldFrame
          label={t('shellForm.machine.question')}
          hint={
            field.value ? t(`shellForm.machine.${field.value}Hint`) : undefined
          }
          error={fieldState.error?.message}
        >
          <ChipRow
            label={t('shellForm.machine.question')}
            options={MACHINE_CHOICES.map(value => ({
              value,
              label: t(`shellForm.machine.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        </FieldFrame>
      )}
    </>
  );
}
