import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import {
  useDevicePermission,
  usePhone,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { readNetwork, selectNetworkReport } from '../../redux';
import { isWifiNameMissing } from '../../utils';

/** Says why the Wi-Fi name is missing and how to allow it. Renders nothing otherwise. */
export function WifiNameBanner() {
  const { t } = useTranslation();
  const { permissions } = usePhone();
  const dispatch = useStoreDispatch();
  const report = useStoreSelector(selectNetworkReport);
  const { status, requestPermission } = useDevicePermission('location');
  if (!report || !isWifiNameMissing(report) || status === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MapPin}
      title={t('networkCheck.missingName.title')}
      message={t(`networkCheck.missingName.${status}`)}
      action={
        status === 'requestable'
          ? {
              label: t('networkCheck.missingName.allow'),
              onPress: () =>
                requestPermission().then(() => dispatch(readNetwork())),
            }
          : {
              label: t('common.openSettings'),
              onPress: permissions.openSystemSettings,
            }
      }
    />
  );
}
