import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, RecordLinkRow, SummaryCard, Text } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectAreChecksExpired, selectFirstAlert } from '../../redux';
import type { Incident } from '../../types';
import { getNodeStatus, joinDetails } from '../../utils';
import { AcknowledgementLine } from './AcknowledgementLine';
import {
  describeAcknowledgement,
  getIncidentBadge,
} from './incident-appearance';
import { useIncidentDuration } from './useIncidentDuration';
import { useNodeAndPlace } from './useNodeAndPlace';

interface IncidentSummaryProps {
  hostId: string;
  incident: Incident;
}

export function IncidentSummary({ hostId, incident }: IncidentSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { node, place } = useNodeAndPlace(hostId, incident.nodeId);
  const duration = useIncidentDuration(incident);
  const alert = useStoreSelector(state =>
    selectFirstAlert(state, hostId, incident.id),
  );
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  const isAcknowledged =
    incident.state === 'acknowledged' ||
    (incident.state === 'resolved' && incident.ackBy !== null);
  const subtitle = joinDetails(
    t(`common.severity.${incident.severity}`),
    duration &&
      t(
        incident.state === 'resolved'
          ? 'incidents.detail.lasted'
          : 'incidents.detail.openFor',
        { duration },
      ),
  );

  return (
    <SummaryCard
      title={incident.title}
      subtitle={subtitle}
      badge={getIncidentBadge(t, incident)}
      gap="sm"
    >
      {isAcknowledged && (
        <AcknowledgementLine
          text={describeAcknowledgement(t, incident.ackBy)}
        />
      )}
      {alert && <Text selectable>{alert.text}</Text>}
      {node && (
        <Column gap="none">
          <RecordLinkRow
            label={t('incidents.detail.node')}
            value={joinDetails(
              node.name,
              t(`common.status.${getNodeStatus(node, areChecksExpired)}`),
            )}
            onPress={() =>
              navigation.navigate('NodeDetail', { hostId, nodeId: node.id })
            }
          />
          {place && (
            <RecordLinkRow
              label={t('incidents.detail.place')}
              value={place.name}
              onPress={() =>
                navigation.navigate('PlaceDetail', {
                  hostId,
                  placeId: place.id,
                })
              }
            />
          )}
        </Column>
      )}
    </SummaryCard>
  );
}
