import { toDataURL } from 'qrcode';
import { useEffect, useState } from 'react';
import type { DesktopStatus } from '../preview-api';
import { Card, Facts } from './controls';
import type { PanelProps } from './usePanel';

interface PairingCardProps extends PanelProps {
  desktop: DesktopStatus;
  desktopIndex: number;
}

export function PairingCard({
  panel,
  desktop,
  desktopIndex,
}: PairingCardProps) {
  const { app, runAction, runTask } = panel;
  const { pairingLink, faults } = desktop;
  const [qrImageUrl, setQrImageUrl] = useState<string>();

  useEffect(() => {
    void toDataURL(pairingLink, { scale: 6, margin: 3 }).then(setQrImageUrl);
  }, [pairingLink]);

  return (
    <Card title={desktop.name}>
      <span className="badge" data-tone={faults.offline ? 'down' : 'ok'}>
        {faults.offline
          ? 'Stopped'
          : `Running · ${desktop.pairedDeviceCount} paired`}
      </span>
      <div className="pairing">
        <img src={qrImageUrl} alt="Pairing QR code" />
        <Facts
          facts={{
            Address: desktop.address,
            Code: desktop.code,
            Fingerprint: desktop.fingerprint,
          }}
        />
      </div>
      <div className="buttons">
        <button
          className="primary"
          disabled={!app}
          onClick={() => runTask(() => app?.pairWithLink(pairingLink))}
        >
          Pair instantly
        </button>
        <button
          disabled={desktop.pairedDeviceCount === 0}
          onClick={() => runAction('revokeDevices', desktopIndex)}
        >
          Revoke phone
        </button>
        <button
          onClick={() =>
            runAction('setFaults', desktopIndex, { offline: !faults.offline })
          }
        >
          {faults.offline ? 'Start desktop' : 'Stop desktop'}
        </button>
      </div>
    </Card>
  );
}
