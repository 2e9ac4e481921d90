import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Avatar, OptionRow, SettingsRow, Sheet } from '../../components';
import {
  useConnectionSummary,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import {
  selectCurrentHost,
  selectHosts,
  selectNeedsAttention,
  settingsChanged,
} from '../../redux';
import type { PairedHost } from '../../types';

function DesktopOption({
  host,
  onClose,
}: {
  host: PairedHost;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { text, tone } = useConnectionSummary(host.id);
  const isSelected = useStoreSelector(
    state => selectCurrentHost(state)?.id === host.id,
  );
  const needsAttention = useStoreSelector(state =>
    selectNeedsAttention(state, host.id),
  );

  function selectDesktop() {
    onClose();
    dispatch(settingsChanged({ selectedHostId: host.id }));
  }

  return (
    <OptionRow
      label={host.name}
      description={text}
      leading={<Avatar name={host.name} tone={tone} />}
      badge={
        needsAttention
          ? { label: t('desktop.switcher.needsAttention'), tone: 'down' }
          : undefined
      }
      isSelected={isSelected}
      onPress={selectDesktop}
    />
  );
}

export function DesktopSwitcher({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hosts = useStoreSelector(selectHosts);

  function openPairing() {
    onClose();
    navigation.navigate('Pairing');
  }

  return (
    <Sheet
      visible={visible}
      title={t('desktop.switcher.title')}
      onClose={onClose}
    >
      {hosts.map(host => (
        <DesktopOption key={host.id} host={host} onClose={onClose} />
      ))}
      <SettingsRow
        icon={Plus}
        label={t('desktop.pairAnother')}
        onPress={openPairing}
      />
    </Sheet>
  );
}
