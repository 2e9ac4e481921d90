import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { Placeholder, ScrollBody } from '../../components';

export type PairedTab = 'fleet' | 'incidents' | 'operations';

export function PairingPrompt({ tab }: { tab: PairedTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody centered>
      <Placeholder
        kind="empty"
        icon={MonitorSmartphone}
        title={t('desktop.unpaired.title')}
        reason={t(`desktop.unpaired.${tab}`)}
        action={{
          label: t('desktop.pair'),
          onPress: () => navigation.navigate('Pairing'),
        }}
        secondaryAction={{
          label: t('desktop.checkNetwork'),
          onPress: () => navigation.navigate('NetworkCheck'),
        }}
      />
    </ScrollBody>
  );
}
