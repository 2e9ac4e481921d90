import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  PermissionPrimer,
  Placeholder,
  Text,
  Viewfinder,
  type ButtonProps,
} from '../../components';
import { useDevicePermission, usePhone } from '../../hooks';
import type { PairingOffer } from '../../types';
import { parsePairingLink, type PairingLinkError } from '../../utils';
import { LocalNetworkBanner } from '../tools/LocalNetworkGate';

interface PairingScannerProps {
  onOffer: (offer: PairingOffer) => void;
  manualEntryButton: ButtonProps;
}

/** The camera, or the reason that it cannot be shown. */
export function PairingScanner({
  onOffer,
  manualEntryButton,
}: PairingScannerProps) {
  const { t } = useTranslation();
  const { permissions, views } = usePhone();
  const isFocused = useIsFocused();
  const { status, requestPermission } = useDevicePermission('camera');
  const [hasCameraFailed, setCameraFailed] = useState(false);
  const [linkError, setLinkError] = useState<PairingLinkError | null>(null);

  function handleScan(text: string) {
    const result = parsePairingLink(text);
    if (typeof result === 'string') {
      setLinkError(result);
    } else {
      onOffer(result);
    }
  }

  if (status === null) {
    return null;
  }
  if (status === 'unavailable' || hasCameraFailed) {
    return (
      <Placeholder
        kind="empty"
        icon={CameraOff}
        title={t('pairing.camera.unavailable.title')}
        reason={t('pairing.camera.unavailable.reason')}
        action={manualEntryButton}
      />
    );
  }
  if (status !== 'granted') {
    const stage = status === 'blocked' ? 'denied' : 'primer';
    return (
      <PermissionPrimer
        icon={ScanQrCode}
        title={t(`pairing.camera.${stage}.title`)}
        reason={t(`pairing.camera.${stage}.reason`)}
        isDenied={stage === 'denied'}
        onRequest={requestPermission}
        onOpenSettings={permissions.openSystemSettings}
        secondaryAction={manualEntryButton}
      />
    );
  }
  return (
    <>
      <LocalNetworkBanner />
      <Viewfinder label={t('pairing.scan.viewfinder')}>
        {isFocused && (
          <views.QrScanner
            onScan={handleScan}
            onUnavailable={() => setCameraFailed(true)}
          />
        )}
      </Viewfinder>
      {linkError ? (
        <Banner
          tone="warning"
          icon={ScanQrCode}
          title={t(`pairing.scan.${linkError}`)}
          message={t('pairing.scan.instruction')}
        />
      ) : (
        <Text variant="body" tone="secondary" align="center">
          {t('pairing.scan.instruction')}
        </Text>
      )}
      <Button variant="secondary" {...manualEntryButton} />
    </>
  );
}
