import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  OptionSheet,
  SectionHeading,
  SettingsRow,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectShellHosts } from '../../redux';
import {
  findRow,
  formatSshDestination,
  listJumpHostCandidates,
} from '../../utils';
import type { ShellHostEditor } from './useShellHostForm';

export function RouteFields({ editor }: { editor: ShellHostEditor }) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const { field } = useController({ control, name: 'jumpHostId' });
  const [isChoosing, setIsChoosing] = useState(false);
  const savedHosts = useStoreSelector(selectShellHosts);
  const jumpOptions = listJumpHostCandidates(
    savedHosts,
    editor.shellHostId,
  ).map(host => ({
    value: host.id,
    label: host.label,
    description: formatSshDestination(host),
  }));

  return (
    <>
      <SectionHeading title={t('shellForm.routes')} />
      <FormTextField
        control={control}
        name="meshAddress"
        label={t('shellForm.meshAddress')}
        hint={t('shellForm.meshAddressHint')}
        placeholder={t('shellForm.optional')}
        mono
        keyboardType="url"
      />
      <SettingsRow
        icon={Waypoints}
        label={t('shellForm.jumpHost')}
        value={findRow(savedHosts, field.value)?.label ?? t('common.none')}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('shellForm.jumpHost')}
        subtitle={t('shellForm.jumpHostHint')}
        options={[{ value: '', label: t('common.none') }, ...jumpOptions]}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
