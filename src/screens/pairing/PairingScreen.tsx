import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import type { Failure, PairingOffer, ScreenProps } from '../../types';
import { getDesktopAddress, parsePairingLink } from '../../utils';
import { LocalNetworkBanner } from '../tools/LocalNetworkGate';
import { DesktopIdentity } from './DesktopIdentity';
import { describePairingFailure } from './pairing-wording';
import { PairingScanner } from './PairingScanner';
import { usePairing } from './usePairing';

/** Sending the same offer again cannot succeed after these. */
const OFFER_FAILURES: readonly Failure[] = ['codeNotAccepted', 'pinMismatch'];

function PairingSteps({ link }: { link?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, failure, clearFailure, sendOffer } = usePairing();
  // Null while scanning. An offer from `link` waits here for the user's confirmation.
  const [offer, setOffer] = useState(
    link === undefined ? null : parsePairingLink(link),
  );

  const manualEntryButton = {
    label: t('pairing.enterManually'),
    onPress: () => navigation.navigate('ManualPairing'),
  };

  function startScanning() {
    clearFailure();
    setOffer(null);
  }

  function sendScannedOffer(scannedOffer: PairingOffer) {
    setOffer(scannedOffer);
    void sendOffer(scannedOffer);
  }

  if (offer === null) {
    return (
      <PairingScanner
        onOffer={sendScannedOffer}
        manualEntryButton={manualEntryButton}
      />
    );
  }
  if (typeof offer === 'string') {
    return (
      <Placeholder
        kind="error"
        title={t('pairing.link.invalid.title')}
        reason={t('pairing.link.invalid.reason')}
        action={{ label: t('pairing.scan.start'), onPress: startScanning }}
        secondaryAction={manualEntryButton}
      />
    );
  }
  if (isBusy) {
    return (
      <Placeholder
        kind="loading"
        title={t('pairing.inProgress')}
        reason={getDesktopAddress(offer.lanUrl)}
      />
    );
  }
  if (failure) {
    const { title, advice } = describePairingFailure(t, failure);
    return (
      <>
        <LocalNetworkBanner />
        <Placeholder
          kind="error"
          icon={failure === 'pinMismatch' ? ShieldAlert : undefined}
          title={title}
          reason={advice}
          action={
            OFFER_FAILURES.includes(failure)
              ? { label: t('pairing.scan.again'), onPress: startScanning }
              : { label: t('common.retry'), onPress: () => sendOffer(offer) }
          }
          secondaryAction={manualEntryButton}
        />
      </>
    );
  }
  return (
    <Placeholder
      kind="blocked"
      icon={Link}
      title={t('pairing.link.title')}
      reason={t('pairing.link.reason')}
      action={{ label: t('pairing.pair'), onPress: () => sendOffer(offer) }}
      secondaryAction={{
        label: t('common.cancel'),
        onPress: navigation.goBack,
      }}
    >
      <DesktopIdentity endpoint={offer} />
    </Placeholder>
  );
}

export function PairingScreen({ navigation, route }: ScreenProps<'Pairing'>) {
  const { t } = useTranslation();
  const link = route.params?.link;
  return (
    <Screen
      header={
        <DetailHeader title={t('desktop.pair')} onBack={navigation.goBack} />
      }
    >
      <ScrollBody centered gap="xxl">
        <PairingSteps key={link} link={link} />
      </ScrollBody>
    </Screen>
  );
}
