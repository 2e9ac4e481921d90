import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import { DISCOVERY_TYPES } from '../../constants';
import { useDiscoveryScan, useStoreSelector } from '../../hooks';
import { selectNetworkReport } from '../../redux';
import { isLanConnection } from '../../utils';
import { DiscoveryResults } from './DiscoveryResults';
import { LocalNetworkGate, LocalNetworkPrimer } from './LocalNetworkGate';
import { ShareScanButton } from './ShareScanButton';
import { ToolHeader } from './ToolHeader';

function DiscoverySearch() {
  const { t } = useTranslation();
  const { scan, startSearch, stopScan } = useDiscoveryScan();
  if (!scan) {
    return null;
  }
  const { report, fraction, isDenied } = scan.result;
  const searchAgain = {
    label: t('discovery.searchAgain'),
    onPress: startSearch,
  };
  if (isDenied) {
    return <LocalNetworkPrimer isDenied />;
  }
  if (
    report.failedTypes.length === DISCOVERY_TYPES.length &&
    report.services.length === 0
  ) {
    return (
      <ScrollBody centered>
        <Placeholder
          kind="error"
          title={t('discovery.failed.title')}
          reason={t('discovery.failed.reason')}
          action={searchAgain}
        />
      </ScrollBody>
    );
  }
  const action =
    scan.status === 'running'
      ? { label: t('common.stop'), onPress: stopScan }
      : searchAgain;
  return (
    <DiscoveryResults
      report={report}
      status={scan.status}
      fraction={fraction}
      networkName={scan.savedResult?.target}
    >
      <ButtonRow>
        <Button compact variant="secondary" {...action} />
        {scan.savedResult && <ShareScanButton result={scan.savedResult} />}
      </ButtonRow>
    </DiscoveryResults>
  );
}

export function DiscoveryScreen() {
  const { t } = useTranslation();
  const network = useStoreSelector(selectNetworkReport);
  return (
    <Screen header={<ToolHeader kind="discovery" />}>
      {network && !isLanConnection(network) ? (
        <ScrollBody centered>
          <Placeholder
            kind="empty"
            icon={WifiOff}
            title={t('discovery.noLan.title')}
            reason={t('discovery.noLan.reason')}
          />
        </ScrollBody>
      ) : (
        <LocalNetworkGate>
          <DiscoverySearch />
        </LocalNetworkGate>
      )}
    </Screen>
  );
}
