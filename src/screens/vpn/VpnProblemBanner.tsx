import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { usePhone } from '../../hooks';
import type { VpnProblem } from '../../redux';

export function VpnProblemBanner({ problem }: { problem: VpnProblem }) {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const key =
    problem === 'shortcutFailed'
      ? 'vpn.shortcutFailed'
      : (`vpn.${platform}.${problem}` as const);
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={t(`${key}.title`)}
      message={t(`${key}.advice`)}
    />
  );
}
