import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DetailHeader,
  Dialog,
  Screen,
  ScrollBody,
  SummaryCard,
} from '../../components';
import { usePhone, useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  aiConsentWithdrawn,
  selectDesktopBlock,
  selectHost,
  unpairDesktop,
} from '../../redux';
import type { PairedHost, ScreenProps } from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { AccessCard, ConnectionCard, FingerprintCard } from './DesktopCards';

function AiConsentCard({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const consent = useStoreSelector(state =>
    state.settings.aiConsentGiven.find(entry => entry.hostId === hostId),
  );
  return (
    <SummaryCard
      title={t('settings.desktop.consent')}
      subtitle={
        consent
          ? t('settings.desktop.consentGiven', { provider: consent.provider })
          : t('settings.desktop.consentMissing')
      }
    >
      {consent && (
        <Button
          compact
          variant="secondary"
          label={t('settings.desktop.withdrawConsent')}
          onPress={() => dispatch(aiConsentWithdrawn({ hostId }))}
        />
      )}
    </SummaryCard>
  );
}

function UnpairButton({
  host,
  onUnpair,
}: {
  host: PairedHost;
  onUnpair: () => void;
}) {
  const { t } = useTranslation();
  const { haptics } = usePhone();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUnpair() {
    haptics.play('success');
    onUnpair();
    void dispatch(unpairDesktop(host.id));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('settings.desktop.unpair')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        tone="down"
        icon={Unlink}
        title={t('settings.desktop.unpairQuestion', { name: host.name })}
        subtitle={t('settings.desktop.unpairEffect')}
        confirm={{
          label: t('settings.desktop.unpair'),
          onPress: confirmUnpair,
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DesktopDetailScreen({
  navigation,
  route,
}: ScreenProps<'DesktopDetail'>) {
  const { t } = useTranslation();
  const { hostId } = route.params;
  const host = useStoreSelector(state => selectHost(state, hostId));
  const block = useStoreSelector(state => selectDesktopBlock(state, hostId));
  // `host` is missing only while this screen slides away after unpairing.
  return (
    <Screen
      header={
        <DetailHeader title={host?.name ?? ''} onBack={navigation.goBack} />
      }
    >
      {host && (
        <ScrollBody>
          <UnsavedChangesBanner />
          {block && (
            <Banner
              tone="down"
              icon={ShieldAlert}
              title={t(`failure.${block}.title`)}
              message={t(`failure.${block}.advice`)}
            />
          )}
          <ConnectionCard host={host} />
          {!host.pairingLoss && <AccessCard host={host} />}
          <FingerprintCard host={host} />
          <AiConsentCard hostId={hostId} />
          <Button
            variant="secondary"
            label={t('desktop.pairAgain')}
            onPress={() => navigation.navigate('Pairing')}
          />
          <UnpairButton host={host} onUnpair={navigation.goBack} />
        </ScrollBody>
      )}
    </Screen>
  );
}
