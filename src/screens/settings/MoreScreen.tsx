import History from 'lucide-react-native/icons/history';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  Screen,
  ScrollBody,
  SettingsRow,
  Text,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectHosts,
  selectIsFresh,
  selectNetworkReport,
  selectShellBlock,
  selectShellHosts,
} from '../../redux';
import type { TabScreenProps } from '../../types';
import { SCAN_ICONS } from '../tools/scan-icons';
import { VpnRow } from '../vpn/VpnRow';
import { SettingsSection } from './SettingsSection';

function PairingSummary() {
  const { t } = useTranslation();
  const hosts = useStoreSelector(selectHosts).filter(host => !host.pairingLoss);
  const [firstHost] = hosts;
  const areAllFresh = useStoreSelector(state =>
    selectHosts(state).every(host => selectIsFresh(state, host.id)),
  );
  return (
    <Column gap="xs" align="center">
      <Avatar size="large" tone={firstHost && areAllFresh ? 'ok' : 'unknown'} />
      <Text variant="figure" role="heading">
        {t('common.appName')}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {firstHost
          ? t('settings.more.pairedWith', {
              count: hosts.length,
              name: firstHost.name,
            })
          : t('settings.more.notPaired')}
      </Text>
    </Column>
  );
}

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const isPaired = useStoreSelector(state => selectHosts(state).length > 0);
  const shellBlock = useStoreSelector(selectShellBlock);
  const shellHostCount = useStoreSelector(
    state => selectShellHosts(state).length,
  );
  const wifiName = useStoreSelector(
    state => selectNetworkReport(state)?.wifiName,
  );
  return (
    <Screen>
      <ScrollBody gap="sm">
        <PairingSummary />
        <SettingsSection title={t('settings.more.network')}>
          <SettingsRow
            icon={SCAN_ICONS.network}
            label={t('scans.kind.network')}
            value={wifiName ?? undefined}
            onPress={() => navigation.navigate('NetworkCheck')}
          />
          <SettingsRow
            icon={SCAN_ICONS.discovery}
            label={t('scans.kind.discovery')}
            onPress={() => navigation.navigate('Discovery')}
          />
          <SettingsRow
            icon={SCAN_ICONS.ports}
            label={t('scans.kind.ports')}
            onPress={() => navigation.navigate('PortCheck')}
          />
          <SettingsRow
            icon={History}
            label={t('scans.history.title')}
            onPress={() => navigation.navigate('ScanHistory')}
          />
        </SettingsSection>
        {isPaired && (
          <SettingsSection title={t('settings.more.remoteAccess')}>
            {!shellBlock && (
              <SettingsRow
                icon={SquareTerminal}
                label={t('settings.more.shell')}
                value={
                  shellHostCount > 0
                    ? t('settings.more.hostCount', { count: shellHostCount })
                    : undefined
                }
                onPress={() => navigation.navigate('ShellHosts')}
              />
            )}
            <VpnRow />
          </SettingsSection>
        )}
        <Column gap="none">
          <SettingsRow
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <SettingsRow
            icon={LifeBuoy}
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
