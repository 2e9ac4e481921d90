import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DetailHeader,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs, selectScanResults } from '../../redux';
import type { ScanResult, ScreenProps } from '../../types';
import { DiscoveryResults } from './DiscoveryResults';
import { NetworkCards } from './NetworkCards';
import { PortResults } from './PortResults';
import { ShareScanButton } from './ShareScanButton';

function SavedScan({ result }: { result: ScanResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareButton = <ShareScanButton result={result} />;
  switch (result.kind) {
    case 'network':
      return (
        <ScrollBody>
          <NetworkCards report={result.payload} />
          {shareButton}
        </ScrollBody>
      );
    case 'discovery':
      return (
        <DiscoveryResults
          report={result.payload}
          status="complete"
          fraction={1}
        >
          {shareButton}
        </DiscoveryResults>
      );
    case 'ports': {
      const { host, probes } = result.payload;
      const ports = probes.map(({ port }) => port);
      return (
        <ScrollBody>
          <Button
            label={t('scans.checkAgain')}
            onPress={() => navigation.navigate('PortCheck', { host, ports })}
          />
          <PortResults report={result.payload} status="complete" />
          {shareButton}
        </ScrollBody>
      );
    }
  }
}

export function ScanDetailScreen({
  navigation,
  route,
}: ScreenProps<'ScanDetail'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useStoreSelector(selectNowMs);
  const result = useStoreSelector(state =>
    selectScanResults(state).find(({ id }) => id === route.params.scanId),
  );

  if (!result) {
    return (
      <Screen
        header={
          <DetailHeader
            title={t('scans.history.title')}
            onBack={navigation.goBack}
          />
        }
      >
        <ScrollBody centered>
          <Placeholder
            kind="empty"
            icon={History}
            title={t('scans.history.missing')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <DetailHeader
          title={t(`scans.kind.${result.kind}`)}
          subtitle={result.target}
          onBack={navigation.goBack}
        />
      }
      banners={
        <Banner
          tone="unknown"
          icon={History}
          title={t('scans.history.savedAt', {
            time: formatTime(Date.parse(result.at), nowMs),
          })}
        />
      }
    >
      <SavedScan result={result} />
    </Screen>
  );
}
