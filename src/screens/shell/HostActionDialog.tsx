import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../../components';
import { useDoubleTapGuard, useStoreSelector } from '../../hooks';
import { selectCanRebootOverShell } from '../../redux';
import type { HostAction, SavedShellHost } from '../../types';
import { formatSshDestination, matchesRequiredName } from '../../utils';
import { TypedNameField } from '../forms/TypedNameField';

interface HostActionDialogProps {
  host: SavedShellHost;
  action: HostAction;
  onConfirm: (typedName: string) => void;
  onCancel: () => void;
}

export function getActionSubject(host: SavedShellHost, action: HostAction) {
  return action.kind === 'reboot' ? host.label : action.workload.name;
}

export function HostActionDialog({
  host,
  action,
  onConfirm,
  onCancel,
}: HostActionDialogProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const canReboot = useStoreSelector(selectCanRebootOverShell);
  const isGuardActive = useDoubleTapGuard();
  const isReboot = action.kind === 'reboot';
  const isForbidden = isReboot && !canReboot;
  const isNameMissing = isReboot && !matchesRequiredName(host.label, typedName);

  return (
    <Dialog
      visible
      icon={isReboot ? Power : RotateCw}
      tone={isReboot ? 'down' : 'warning'}
      title={t(`helper.${action.kind}.question`, {
        name: getActionSubject(host, action),
      })}
      subtitle={formatSshDestination(host)}
      error={isForbidden ? t('failure.forbidden.title') : undefined}
      confirm={{
        label: t(`helper.${action.kind}.verb`),
        disabled: isGuardActive || isForbidden || isNameMissing,
        onPress: () => onConfirm(typedName),
      }}
      onCancel={onCancel}
    >
      <Text align="center">
        {t(`helper.${action.kind}.effect`, { host: host.label })}
      </Text>
      {isReboot && (
        <TypedNameField
          requiredName={host.label}
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
    </Dialog>
  );
}
