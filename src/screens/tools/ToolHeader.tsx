import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components';
import type { ScanReport } from '../../types';

export function ToolHeader({ kind }: { kind: ScanReport['kind'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailHeader
      title={t(`scans.kind.${kind}`)}
      onBack={navigation.goBack}
      action={{
        label: t('scans.history.title'),
        icon: History,
        onPress: () => navigation.navigate('ScanHistory'),
      }}
    />
  );
}
