import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Activity from 'lucide-react-native/icons/activity';
import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  Row,
  SettingsRow,
  Sheet,
  Text,
} from '../../components';
import { TERMINAL_FONT_SIZES } from '../../constants';
import {
  useStoreDispatch,
  useStoreSelector,
  type ShellSession,
} from '../../hooks';
import { settingsChanged } from '../../redux';
import type { SavedShellHost } from '../../types';
import { formatSshDestination } from '../../utils';
import { useTerminalCopy } from './useTerminalCopy';

function FontSizeStepper() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const fontSize = useStoreSelector(state => state.settings.terminalFontSize);
  const setFontSize = (terminalFontSize: number) =>
    dispatch(settingsChanged({ terminalFontSize }));
  return (
    <Row gap="xs">
      <Column fill>
        <SettingsRow icon={ALargeSmall} label={t('terminal.textSize')} />
      </Column>
      <IconButton
        label={t('terminal.smallerText')}
        icon={Minus}
        disabled={fontSize <= TERMINAL_FONT_SIZES.min}
        onPress={() => setFontSize(fontSize - 1)}
      />
      <Text variant="row" aria-live="polite">
        {fontSize}
      </Text>
      <IconButton
        label={t('terminal.largerText')}
        icon={Plus}
        disabled={fontSize >= TERMINAL_FONT_SIZES.max}
        onPress={() => setFontSize(fontSize + 1)}
      />
    </Row>
  );
}

interface TerminalMenuProps {
  visible: boolean;
  host: SavedShellHost;
  session: ShellSession;
  onClose: () => void;
}

export function TerminalMenu({
  visible,
  host,
  session: { terminal, connection },
  onClose,
}: TerminalMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyTerminalText = useTerminalCopy(terminal);
  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      visible={visible}
      title={host.label}
      subtitle={formatSshDestination(host)}
      onClose={onClose}
    >
      <Column gap="none">
        <FontSizeStepper />
        <SettingsRow
          icon={Copy}
          label={t('terminal.copyAll')}
          description={t('terminal.copyHint')}
          onPress={closeAndRun(() => copyTerminalText('all'))}
        />
        <SettingsRow
          icon={Activity}
          label={t('helper.title')}
          description={t('helper.summary')}
          onPress={closeAndRun(() =>
            navigation.navigate('HostHelper', { shellHostId: host.id }),
          )}
        />
        {connection && (
          <SettingsRow
            destructive
            icon={Unplug}
            label={t('terminal.disconnect')}
            onPress={closeAndRun(connection.close)}
          />
        )}
      </Column>
    </Sheet>
  );
}
