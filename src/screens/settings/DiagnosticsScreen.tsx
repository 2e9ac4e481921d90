import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import {
  DetailHeader,
  ErrorText,
  List,
  Placeholder,
  Screen,
  SettingsRow,
  Text,
} from '../../components';
import { useServices, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs, type Services } from '../../redux';
import type { ScreenProps } from '../../types';

type LogEntry = ReturnType<Services['eventLog']['listEntries']>[number];

function formatCause({ cause, repeatCount }: LogEntry): string {
  return [cause, repeatCount > 1 && `×${repeatCount}`]
    .filter(Boolean)
    .join(' ');
}

/** Untranslated, because its reader is a developer. */
function formatReport(entries: readonly LogEntry[], platform: string): string {
  const lines = entries.map(entry =>
    `${new Date(entry.lastAtMs).toISOString()} ${entry.event} ${formatCause(entry)}`.trim(),
  );
  return [`Lanward ${version} (${platform})`, ...lines].join('\n');
}

export function DiagnosticsScreen({ navigation }: ScreenProps<'Diagnostics'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { eventLog, phone } = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  // Each tick of the clock also reads the log again.
  const nowMs = useStoreSelector(selectNowMs);
  const entries = eventLog.listEntries();

  function shareReport() {
    setHasShareFailed(false);
    phone.sharing
      .shareText(formatReport(entries, phone.platform))
      .catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={t('diagnostics.title')}
          onBack={navigation.goBack}
          action={{
            label: t('common.share'),
            icon: Share,
            disabled: entries.length === 0,
            onPress: shareReport,
          }}
        />
      }
    >
      <List
        dense
        data={entries}
        keyExtractor={(_entry, index) => String(index)}
        header={
          <>
            <Text tone="secondary">{t('diagnostics.privacy')}</Text>
            {hasShareFailed && <ErrorText message={t('scans.shareFailed')} />}
          </>
        }
        renderItem={({ item }) => (
          <SettingsRow
            label={t(`diagnostics.event.${item.event}`)}
            description={formatCause(item)}
            value={formatTime(item.lastAtMs, nowMs)}
          />
        )}
        empty={
          <Placeholder
            kind="empty"
            icon={Activity}
            title={t('diagnostics.emptyTitle')}
            reason={t('diagnostics.emptyReason')}
          />
        }
      />
    </Screen>
  );
}
