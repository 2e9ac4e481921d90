import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  Column,
  HighlightedText,
  Icon,
  Row,
  SectionHeading,
  StatusCard,
  Text,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectRow, selectTodayStartMs } from '../../redux';
import type { StatusTone } from '../../themes';
import type { AlertMessage, Incident, IsoTime } from '../../types';
import { findSearchRanges, joinDetails, type SearchQuery } from '../../utils';
import { SEVERITY_TONES } from './incident-appearance';
import { useOpenIncident } from './useOpenIncident';

interface MessageRowProps {
  hostId: string;
  message: AlertMessage;
  /** `sentAt` of the row above. The first row of each day carries the day's heading. */
  previousSentAt: IsoTime | undefined;
  query: SearchQuery;
}

/** An alert keeps its severity's color only while its incident is unresolved. */
function getMessageTone(
  message: AlertMessage,
  incident: Incident | undefined,
): StatusTone {
  if (message.kind === 'allClear') {
    return 'ok';
  }
  return incident && incident.state !== 'resolved'
    ? SEVERITY_TONES[incident.severity]
    : 'unknown';
}

function MessageRowContent({
  hostId,
  message,
  previousSentAt,
  query,
}: MessageRowProps) {
  const { t } = useTranslation();
  const { formatClockTime, formatDayHeading } = useFormatter();
  const openIncident = useOpenIncident(hostId);
  const todayStartMs = useStoreSelector(selectTodayStartMs);
  const incident = useStoreSelector(state =>
    selectRow(state, hostId, 'incidents', message.incidentId),
  );
  const sentAtMs = Date.parse(message.sentAt);
  const sentTime = formatClockTime(sentAtMs);
  const isFirstOfDay =
    !previousSentAt ||
    !moment(sentAtMs).isSame(Date.parse(previousSentAt), 'day');

  return (
    <Column gap="sm">
      {isFirstOfDay && (
        <SectionHeading title={formatDayHeading(sentAtMs, todayStartMs)} />
      )}
      <StatusCard
        tone={getMessageTone(message, incident)}
        label={joinDetails(
          sentTime,
          message.text,
          t('incidents.log.viewIncident'),
        )}
        onPress={incident && (() => openIncident(incident.id))}
      >
        <Row gap="sm" justify="space-between" wrap>
          <Caption>{sentTime}</Caption>
          {message.kind === 'allClear' && (
            <Row gap="xs">
              <Icon icon={ShieldCheck} size="small" tone="ok" />
              <Text variant="caption" font="medium" tone="ok">
                {t('incidents.log.allClear')}
              </Text>
            </Row>
          )}
          {incident && (
            <Row gap="none">
              <Caption>{t('incidents.log.viewIncident')}</Caption>
              <Icon icon={ChevronRight} size="small" tone="secondary" />
            </Row>
          )}
        </Row>
        <HighlightedText
          variant="body"
          selectable={!incident}
          text={message.text}
          ranges={findSearchRanges(message.text, query)}
        />
      </StatusCard>
    </Column>
  );
}

export const MessageRow = memo(MessageRowContent);
