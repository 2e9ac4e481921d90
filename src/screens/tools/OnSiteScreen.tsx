import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen, ScrollBody } from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectCurrentHost,
  selectHasSiteData,
  selectNetworkIdentity,
} from '../../redux';
import type { ScreenProps } from '../../types';
import { DesktopPlaceholder } from '../desktop/DesktopPlaceholder';
import { PairingPrompt } from '../desktop/PairingPrompt';
import { LocalNetworkGate } from './LocalNetworkGate';
import { SiteLocator } from './SiteLocator';

// Not a `DesktopFrame`: it spans every desktop, and the phone's results stay fresh without one.
function OnSiteBody() {
  const currentHost = useStoreSelector(selectCurrentHost);
  const hasSiteData = useStoreSelector(selectHasSiteData);
  const networkIdentity = useStoreSelector(selectNetworkIdentity);
  if (!currentHost) {
    return <PairingPrompt tab="operations" />;
  }
  if (!hasSiteData) {
    return (
      <ScrollBody centered>
        <DesktopPlaceholder host={currentHost} />
      </ScrollBody>
    );
  }
  return (
    <LocalNetworkGate>
      <SiteLocator key={networkIdentity} />
    </LocalNetworkGate>
  );
}

export function OnSiteScreen({ navigation }: ScreenProps<'OnSite'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <DetailHeader title={t('onSite.title')} onBack={navigation.goBack} />
      }
    >
      <OnSiteBody />
    </Screen>
  );
}
