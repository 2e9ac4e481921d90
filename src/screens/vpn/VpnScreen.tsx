import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  KeyValueRow,
  Placeholder,
  Screen,
  ScrollBody,
  SummaryCard,
} from '../../components';
import { usePhone, useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  saveVpnTarget,
  selectIsMeshConfirmed,
  selectMeshStatus,
  selectVpnTarget,
} from '../../redux';
import type { ScreenProps } from '../../types';
import type { VpnTarget } from '../../utils';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { useVpnConnection } from './useVpnConnection';
import { VpnGuide } from './VpnGuide';
import { VpnProblemBanner } from './VpnProblemBanner';

const STATUS_PICTURES = {
  tailscale: { icon: ShieldCheck, tone: 'ok' },
  mesh: { icon: ShieldCheck, tone: 'ok' },
  vpn: { icon: Shield, tone: 'warning' },
  off: { icon: ShieldOff, tone: 'unknown' },
} as const;

interface VpnStatusProps {
  target: VpnTarget;
  connection: ReturnType<typeof useVpnConnection>;
  onEdit: () => void;
  onDone: () => void;
}

function getTargetInput(target: VpnTarget | null): string {
  if (target?.kind === 'shortcut') {
    return target.name;
  }
  return target?.kind === 'link' ? target.url : '';
}

function VpnStatus({ target, connection, onEdit, onDone }: VpnStatusProps) {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const status = useStoreSelector(selectMeshStatus) ?? 'off';
  const isMeshConfirmed = useStoreSelector(selectIsMeshConfirmed);
  const isWaiting = connection.isConnecting && status === 'off';
  return (
    <ScrollBody>
      <UnsavedChangesBanner />
      <Placeholder
        kind="empty"
        {...STATUS_PICTURES[status]}
        title={t(isWaiting ? 'vpn.waiting' : `vpn.status.${status}`)}
        reason={t(`networkCheck.mesh.detail.${status}`)}
        action={
          isMeshConfirmed
            ? { label: t('common.done'), onPress: onDone }
            : {
                label: t('vpn.connect'),
                busy: connection.isConnecting,
                onPress: () => connection.connect(target),
              }
        }
        secondaryAction={{
          label: t(`vpn.${platform}.change`),
          onPress: onEdit,
        }}
      >
        {connection.problem && !isMeshConfirmed && (
          <VpnProblemBanner problem={connection.problem} />
        )}
        <SummaryCard gap="none">
          <KeyValueRow
            label={t(`vpn.${platform}.target`)}
            value={getTargetInput(target) || t('vpn.android.systemSettings')}
          />
        </SummaryCard>
      </Placeholder>
    </ScrollBody>
  );
}

export function VpnScreen({ navigation, route }: ScreenProps<'Vpn'>) {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const dispatch = useStoreDispatch();
  const target = useStoreSelector(state => selectVpnTarget(state, platform));
  const [isEditing, setIsEditing] = useState(false);
  const connection = useVpnConnection();
  const { connect } = connection;
  const isConnectRequested = route.params?.connect;

  useEffect(() => {
    if (isConnectRequested) {
      navigation.setParams({ connect: false });
      connect(target);
    }
  }, [connect, isConnectRequested, navigation, target]);

  function saveAndConnect(newTarget: VpnTarget) {
    dispatch(saveVpnTarget(newTarget));
    setIsEditing(false);
    connect(newTarget);
  }

  return (
    <Screen
      header={
        <DetailHeader title={t('vpn.title')} onBack={navigation.goBack} />
      }
    >
      {target && !isEditing ? (
        <VpnStatus
          target={target}
          connection={connection}
          onEdit={() => setIsEditing(true)}
          onDone={navigation.goBack}
        />
      ) : (
        <VpnGuide
          savedInput={getTargetInput(target)}
          onSave={saveAndConnect}
          onCancel={isEditing ? () => setIsEditing(false) : undefined}
        />
      )}
    </Screen>
  );
}
