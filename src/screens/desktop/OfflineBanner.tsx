import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useLocalNetworkAccess, usePhone, useStoreSelector } from '../../hooks';
import { selectNetworkSnapshot } from '../../redux';
import type { PairedHost } from '../../types';
import { getOfflineReason } from '../../utils';

interface OfflineBannerProps {
  host: PairedHost;
  title: string;
  retryAction: { label: string; onPress: () => void };
}

/** The likely reason that `host` does not answer, with the action that could fix it. */
export function OfflineBanner({
  host,
  title,
  retryAction,
}: OfflineBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = usePhone();
  const network = useStoreSelector(selectNetworkSnapshot);
  const localNetworkAccess = useLocalNetworkAccess();
  const reason = getOfflineReason({
    hasMeshRoute: host.meshUrl !== null,
    network,
    isLocalNetworkDenied: localNetworkAccess === 'denied',
  });
  const actionByReason = {
    noNetwork: retryAction,
    desktopOff: retryAction,
    localNetworkDenied: {
      label: t('common.openSettings'),
      onPress: permissions.openSystemSettings,
    },
    meshOff: {
      label: t('desktop.connectVpn'),
      onPress: () => navigation.navigate('Vpn', { connect: true }),
    },
  };
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={title}
      message={t(`desktop.offlineReason.${reason}`)}
      action={actionByReason[reason]}
    />
  );
}
