import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  SectionHeading,
  Spinner,
  SummaryCard,
  TextButton,
  TimelineRow,
} from '../../components';
import { useTimeLabel } from '../../hooks';
import type { Failure, Incident, TimelineEntry } from '../../types';
import { buildTimeline, joinDetails } from '../../utils';

interface IncidentTimelineProps {
  incident: Incident;
  /** Null until the desktop's timeline has been read. */
  entries: readonly TimelineEntry[] | null;
  failure: Failure | null;
  onRetry: () => void;
}

// An incident that called all night has over a hundred entries; the latest matter most.
const ENTRY_BATCH_SIZE = 20;

const ENTRY_APPEARANCES = {
  opened: { icon: Siren, tone: 'down' },
  escalated: { icon: PhoneCall, tone: 'warning' },
  acknowledged: { icon: PhoneOff, tone: 'unknown' },
  note: { icon: MessageSquareText, tone: 'info' },
  resolved: { icon: CircleCheck, tone: 'ok' },
} as const;

export function IncidentTimeline({
  incident,
  entries,
  failure,
  onRetry,
}: IncidentTimelineProps) {
  const { t } = useTranslation();
  const formatTimeLabel = useTimeLabel();
  const [visibleCount, setVisibleCount] = useState(ENTRY_BATCH_SIZE);
  const timeline = buildTimeline(incident, entries ?? []);
  const visibleEntries = timeline.slice(-visibleCount);
  const hiddenCount = timeline.length - visibleEntries.length;

  return (
    <Column gap="sm">
      <SectionHeading
        title={t('incidents.timeline.title')}
        trailing={
          !entries && !failure && <Spinner label={t('common.loading')} />
        }
      />
      {timeline.length > 0 && (
        <SummaryCard gap="none">
          {hiddenCount > 0 && (
            <TextButton
              label={t('incidents.timeline.showEarlier', {
                total: hiddenCount,
              })}
              onPress={() => setVisibleCount(visibleCount + ENTRY_BATCH_SIZE)}
            />
          )}
          {visibleEntries.map(({ at, kind, text, by }, index) => (
            <TimelineRow
              key={hiddenCount + index}
              {...ENTRY_APPEARANCES[kind]}
              title={joinDetails(t(`incidents.timeline.kind.${kind}`), by)}
              time={formatTimeLabel(at)}
              text={kind === 'opened' && text === incident.title ? '' : text}
              isLast={index === visibleEntries.length - 1}
            />
          ))}
        </SummaryCard>
      )}
      {/* `notFound`: the desktop keeps no timeline, so the incident's own times are all there is. */}
      {failure && failure !== 'notFound' && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('incidents.timeline.loadFailed')}
          message={t(`failure.${failure}.title`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </Column>
  );
}
