import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Dialog, Placeholder } from '../../components';
import { useStoreDispatch, type ShellSession } from '../../hooks';
import { shellHostKeyTrusted } from '../../redux';
import type { ShellFailure, ShellHostKey } from '../../types';
import { matchesRequiredName } from '../../utils';
import { FingerprintCommand, HostKeyFingerprint } from './HostKeyFingerprint';
import { TypedNameField } from '../forms/TypedNameField';

interface ReplaceKeyDialogProps {
  name: string;
  hostKey: ShellHostKey;
  onConfirm: () => void;
  onCancel: () => void;
}

function ReplaceKeyDialog({
  name,
  hostKey,
  onConfirm,
  onCancel,
}: ReplaceKeyDialogProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  return (
    <Dialog
      visible
      tone="down"
      title={t('shell.changedKey.replaceQuestion', { name })}
      subtitle={t('shell.changedKey.replaceEffect')}
      confirm={{
        label: t('shell.changedKey.replace'),
        disabled: !matchesRequiredName(name, typedName),
        onPress: onConfirm,
      }}
      onCancel={onCancel}
    >
      <HostKeyFingerprint
        label={t('shell.hostKey.presented')}
        hostKey={hostKey}
      />
      <FingerprintCommand hostKey={hostKey} />
      <TypedNameField
        requiredName={name}
        value={typedName}
        onChangeText={setTypedName}
      />
    </Dialog>
  );
}

interface ChangedKeyWarningProps {
  /** Of the host whose key changed, which may be a jump host. */
  name: string;
  failure: Extract<ShellFailure, { kind: 'hostKeyChanged' }>;
  reconnect: ShellSession['reconnect'];
}

export function ChangedKeyWarning({
  name,
  failure,
  reconnect,
}: ChangedKeyWarningProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [isReplacing, setIsReplacing] = useState(false);
  const { hostId: shellHostId, presentedHostKey: hostKey } = failure;

  function replaceKey() {
    dispatch(shellHostKeyTrusted({ shellHostId, hostKey }));
    reconnect();
  }

  return (
    <Placeholder
      kind="error"
      icon={ShieldAlert}
      title={t('shell.changedKey.title', { name })}
      reason={t('shell.changedKey.reason')}
      action={
        failure.canUseMeshAddress
          ? {
              label: t('shell.changedKey.useMesh'),
              onPress: () => reconnect({ useMeshAddress: true }),
            }
          : { label: t('common.close'), onPress: navigation.goBack }
      }
      secondaryAction={{
        variant: 'dangerOutline',
        label: t('shell.changedKey.review'),
        onPress: () => setIsReplacing(true),
      }}
    >
      <Column gap="md">
        <HostKeyFingerprint
          label={t('shell.hostKey.trusted')}
          hostKey={failure.trustedHostKey}
        />
        <HostKeyFingerprint
          label={t('shell.hostKey.presented')}
          hostKey={hostKey}
        />
      </Column>
      {isReplacing && (
        <ReplaceKeyDialog
          name={name}
          hostKey={hostKey}
          onConfirm={replaceKey}
          onCancel={() => setIsReplacing(false)}
        />
      )}
    </Placeholder>
  );
}
