import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText, TextButton } from '../../components';
import { usePhone } from '../../hooks';
import { useFormatter } from '../../i18n';
import type { ScanResult } from '../../types';
import { formatScanText } from './scan-wording';

export function ShareScanButton({ result }: { result: ScanResult }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = usePhone();
  const [hasFailed, setHasFailed] = useState(false);

  function shareResult() {
    setHasFailed(false);
    sharing
      .shareText(formatScanText(result, t, formatter))
      .catch(() => setHasFailed(true));
  }

  return (
    <>
      <TextButton label={t('scans.share')} icon={Share} onPress={shareResult} />
      {hasFailed && (
        <ErrorText message={t('scans.shareFailed')} align="center" />
      )}
    </>
  );
}
