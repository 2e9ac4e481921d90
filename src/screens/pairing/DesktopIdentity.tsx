import { useTranslation } from 'react-i18next';
import { Caption, Column, SummaryCard, Text } from '../../components';
import type { DesktopEndpoint } from '../../types';
import { formatFingerprint, getDesktopAddress } from '../../utils';

/** What the user compares with the desktop's screen before the code is sent. */
export function DesktopIdentity({ endpoint }: { endpoint: DesktopEndpoint }) {
  const { t } = useTranslation();
  const { lanUrl, meshUrl, certPinSha256 } = endpoint;
  return (
    <SummaryCard>
      <Column gap="xs">
        <Caption align="center">{t('pairing.identity.fingerprint')}</Caption>
        <Text variant="row" font="mono" align="center">
          {formatFingerprint(certPinSha256)}
        </Text>
      </Column>
      <Column gap="xs">
        <Caption align="center">{t('pairing.identity.address')}</Caption>
        <Text font="mono" align="center">
          {getDesktopAddress(lanUrl)}
        </Text>
        {meshUrl !== null && (
          <Text font="mono" align="center">
            {getDesktopAddress(meshUrl)}
          </Text>
        )}
      </Column>
    </SummaryCard>
  );
}
