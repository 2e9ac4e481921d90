import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Caption,
  Placeholder,
  Screen,
  ScrollBody,
  Tile,
  TileGrid,
} from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  readNetwork,
  saveScanReport,
  selectIsPromptAnswered,
  selectNetworkReport,
} from '../../redux';
import type { ScreenProps } from '../../types';
import { hasSelfAssignedAddress } from '../../utils';
import { LocalNetworkBanner } from './LocalNetworkGate';
import { NetworkCards } from './NetworkCards';
import { SCAN_ICONS } from './scan-icons';
import { ToolHeader } from './ToolHeader';
import { WifiNameBanner } from './WifiNameBanner';

export function NetworkCheckScreen({
  navigation,
}: ScreenProps<'NetworkCheck'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const report = useStoreSelector(selectNetworkReport);
  // This screen sends nothing, so it must not be the one that raises the system's prompt.
  const wasAccessRequested = useStoreSelector(state =>
    selectIsPromptAnswered(state, 'localNetwork'),
  );
  const refreshNetwork = useCallback(() => dispatch(readNetwork()), [dispatch]);

  // iOS reports no network change when a VPN starts or stops.
  useFocusEffect(
    useCallback(() => {
      void refreshNetwork();
    }, [refreshNetwork]),
  );
  useEffect(() => {
    if (report && report.connection !== 'none') {
      dispatch(saveScanReport({ kind: 'network', payload: report }));
    }
  }, [dispatch, report]);

  return (
    <Screen header={<ToolHeader kind="network" />}>
      <ScrollBody onRefresh={refreshNetwork}>
        {isFocused && wasAccessRequested && <LocalNetworkBanner />}
        <WifiNameBanner />
        {report && hasSelfAssignedAddress(report) && (
          <Banner
            tone="down"
            icon={TriangleAlert}
            title={t('networkCheck.selfAssigned.title')}
            message={t('networkCheck.selfAssigned.message')}
          />
        )}
        {report ? (
          <NetworkCards report={report} />
        ) : (
          <Placeholder
            kind="loading"
            title={t('networkCheck.reading')}
            secondaryAction={{
              label: t('common.retry'),
              onPress: refreshNetwork,
            }}
          />
        )}
        <TileGrid>
          <Tile
            label={t('scans.kind.discovery')}
            caption={t('networkCheck.discoveryCaption')}
            icon={SCAN_ICONS.discovery}
            tone="ok"
            onPress={() => navigation.navigate('Discovery')}
          />
          <Tile
            label={t('scans.kind.ports')}
            caption={t('networkCheck.portsCaption')}
            icon={SCAN_ICONS.ports}
            tone="monitorStopped"
            onPress={() => navigation.navigate('PortCheck')}
          />
        </TileGrid>
        <Caption align="center">{t('scans.privacy')}</Caption>
      </ScrollBody>
    </Screen>
  );
}
