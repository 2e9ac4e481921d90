import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectIsMeshConfirmed, selectMeshStatus } from '../../redux';

export function VpnRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStoreSelector(selectMeshStatus);
  const isMeshConfirmed = useStoreSelector(selectIsMeshConfirmed);
  return (
    <SettingsRow
      icon={ShieldCheck}
      label={t('vpn.title')}
      value={status ? t(`vpn.status.${status}`) : undefined}
      // A shortcut that toggles would take a working mesh down.
      onPress={() => navigation.navigate('Vpn', { connect: !isMeshConfirmed })}
    />
  );
}
