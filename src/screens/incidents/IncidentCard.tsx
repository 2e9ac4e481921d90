import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  HighlightedText,
  Row,
  StatusCard,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectHasPermission, selectTodayStartMs } from '../../redux';
import type { Incident } from '../../types';
import { findSearchRanges, joinDetails, type SearchQuery } from '../../utils';
import { CommandButton } from '../commands/CommandButton';
import {
  describeAcknowledgement,
  getIncidentBadge,
  getIncidentTone,
} from './incident-appearance';
import { useIncidentDuration } from './useIncidentDuration';
import { useNodeAndPlace } from './useNodeAndPlace';
import { useOpenIncident } from './useOpenIncident';

interface IncidentCardProps {
  hostId: string;
  incident: Incident;
  query: SearchQuery;
}

/** The duration, over the opening time (today) or date (earlier). */
function useLeadFigure(incident: Incident) {
  const { formatClockTime, formatDate } = useFormatter();
  const todayStartMs = useStoreSelector(selectTodayStartMs);
  const duration = useIncidentDuration(incident);
  if (incident.openedAt === null) {
    return undefined;
  }
  const openedAtMs = Date.parse(incident.openedAt);
  return {
    value: duration ?? '–',
    caption:
      openedAtMs >= todayStartMs
        ? formatClockTime(openedAtMs)
        : formatDate(openedAtMs, todayStartMs),
  };
}

function IncidentCardContent({ hostId, incident, query }: IncidentCardProps) {
  const { t } = useTranslation();
  const openIncident = useOpenIncident(hostId);
  const { node, place } = useNodeAndPlace(hostId, incident.nodeId);
  const lead = useLeadFigure(incident);
  const canAcknowledge = useStoreSelector(
    state =>
      incident.state === 'open' &&
      selectHasPermission(state, hostId, 'incidents'),
  );
  const { id, title } = incident;
  const location = joinDetails(node?.name, place?.name);
  const severity = t(`common.severity.${incident.severity}`);
  const badge = getIncidentBadge(t, incident);
  const status =
    incident.state === 'acknowledged'
      ? describeAcknowledgement(t, incident.ackBy)
      : badge.label;

  return (
    <StatusCard
      tone={getIncidentTone(incident)}
      lead={lead}
      label={joinDetails(title, status, severity, location, lead?.value)}
      onPress={() => openIncident(id)}
      footer={
        canAcknowledge && (
          <CommandButton
            compact
            command={{ kind: 'acknowledge', hostId, incidentIds: [id] }}
            variant={incident.escalating ? 'primary' : 'secondary'}
            aria-label={t('commands.acknowledge.action', { name: title })}
          />
        )
      }
    >
      <HighlightedText
        variant="row"
        numberOfLines={3}
        text={title}
        ranges={findSearchRanges(title, query)}
      />
      {location !== '' && (
        <HighlightedText
          variant="caption"
          tone="secondary"
          numberOfLines={2}
          text={location}
          ranges={findSearchRanges(location, query)}
        />
      )}
      <Row gap="sm" wrap>
        <Badge label={status} tone={badge.tone} />
        {incident.state === 'open' && <Caption>{severity}</Caption>}
      </Row>
    </StatusCard>
  );
}

export const IncidentCard = memo(IncidentCardContent);
