import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  List,
  Placeholder,
  ScrollBody,
  SettingsRow,
  SummaryCard,
  TextButton,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectHosts,
  selectNetworkReport,
  selectSiteMatches,
} from '../../redux';
import {
  getSiteConfidence,
  getSiteKey,
  isLanConnection,
  joinDetails,
  type SiteMatch,
} from '../../utils';
import { SiteCheck } from './SiteCheck';
import { WifiNameBanner } from './WifiNameBanner';

interface SiteChooserProps {
  matches: readonly SiteMatch[];
  onChoose: (siteKey: string) => void;
  onReject: () => void;
}

function SiteChooser({ matches, onChoose, onReject }: SiteChooserProps) {
  const { t } = useTranslation();
  const hosts = useStoreSelector(selectHosts);
  return (
    <List
      dense
      data={matches}
      keyExtractor={getSiteKey}
      renderItem={({ item: match }) => (
        <SettingsRow
          icon={MapPin}
          label={match.place.name}
          description={joinDetails(
            hosts.find(({ id }) => id === match.hostId)?.name,
            t(`onSite.evidence.${match.evidence}`),
          )}
          onPress={() => onChoose(getSiteKey(match))}
        />
      )}
      header={
        <SummaryCard
          title={t('onSite.ambiguous.title')}
          subtitle={t('onSite.ambiguous.reason')}
        />
      }
      footer={
        <TextButton label={t('onSite.ambiguous.none')} onPress={onReject} />
      }
    />
  );
}

function UnknownSite({ onMatchAgain }: { onMatchAgain?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useStoreSelector(selectNetworkReport);
  const mismatchReason =
    network && isLanConnection(network) ? 'noMatch' : 'noLan';
  return (
    <ScrollBody centered>
      <Placeholder
        kind="empty"
        icon={MapPinOff}
        title={t('onSite.unknownSite.title')}
        reason={t(
          `onSite.unknownSite.${onMatchAgain ? 'rejected' : mismatchReason}`,
        )}
        action={{
          label: t('desktop.checkNetwork'),
          onPress: () => navigation.navigate('NetworkCheck'),
        }}
        secondaryAction={
          onMatchAgain && {
            label: t('onSite.matchAgain'),
            onPress: onMatchAgain,
          }
        }
      >
        <WifiNameBanner />
      </Placeholder>
    </ScrollBody>
  );
}

/** Decides which site to probe. The user's answers hold for one network, so key it by that. */
export function SiteLocator() {
  const { t } = useTranslation();
  const matches = useStoreSelector(selectSiteMatches);
  const wifiName = useStoreSelector(
    state => selectNetworkReport(state)?.wifiName ?? null,
  );
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const [isRejected, setIsRejected] = useState(false);
  const chosenMatch = matches.find(
    candidate => getSiteKey(candidate) === chosenKey,
  );
  const match = chosenMatch ?? matches[0];

  if (!match) {
    return <UnknownSite />;
  }
  if (isRejected) {
    return <UnknownSite onMatchAgain={() => setIsRejected(false)} />;
  }
  if (!chosenMatch && matches.length > 1) {
    return (
      <SiteChooser
        matches={matches}
        onChoose={setChosenKey}
        onReject={() => setIsRejected(true)}
      />
    );
  }

  const siteKey = getSiteKey(match);
  const confidence = chosenMatch
    ? 'confirmed'
    : getSiteConfidence(match, wifiName);
  return (
    <SiteCheck key={siteKey} match={match} confidence={confidence}>
      {confidence !== 'confirmed' && (
        <>
          <WifiNameBanner />
          <Banner
            tone="warning"
            icon={MapPin}
            title={t('onSite.evidence.subnet')}
            message={t(`onSite.subnetOnly.${confidence}`, {
              name: match.place.name,
            })}
          />
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={t('onSite.notHere')}
              onPress={() => setIsRejected(true)}
            />
            <Button
              compact
              variant="secondary"
              label={t('onSite.here')}
              onPress={() => setChosenKey(siteKey)}
            />
          </ButtonRow>
        </>
      )}
      {chosenMatch && (
        <TextButton
          label={t('onSite.changeSite')}
          onPress={() => setChosenKey(null)}
        />
      )}
    </SiteCheck>
  );
}
