import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectCommandRecords, selectNowMs } from '../../redux';
import { describeCommand } from './command-wording';

/** Warns of an earlier command with an unknown outcome, and says so if it turns out to have run. */
export function UnknownOutcomeWarning({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useStoreSelector(selectNowMs);
  const record = useStoreSelector(state =>
    selectCommandRecords(state).find(({ id }) => id === recordId),
  );
  if (!record?.outcome || record.outcome.failure !== null) {
    return null;
  }
  const { status } = record.outcome;
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title={t(`commands.earlier.${status}.title`)}
      message={t(`commands.earlier.${status}.message`, {
        action: describeCommand(t, record),
        time: formatTime(record.confirmedAtMs, nowMs),
      })}
    />
  );
}
