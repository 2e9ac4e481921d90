import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs } from '../../redux';
import type { Command } from '../../types';

/** The body of the confirmation dialog: what `command` will do. */
export function CommandEffect({ command }: { command: Command }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useStoreSelector(selectNowMs);
  if (command.kind === 'acknowledge') {
    return <Text align="center">{t('commands.acknowledgeEffect')}</Text>;
  }
  if (command.kind === 'mute' && command.until) {
    return (
      <Text align="center">
        {t('commands.muteEffect', {
          time: formatTime(Date.parse(command.until), nowMs),
        })}
      </Text>
    );
  }
  return null;
}
