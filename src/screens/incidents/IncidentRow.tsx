import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectRow } from '../../redux';
import { getIncidentBadge, getIncidentTone } from './incident-appearance';
import { useTimeLabel } from './useTimeLabel';

interface IncidentRowProps {
  hostId: string;
  incidentId: string;
}

/** A compact row that opens Incident Detail. Renders nothing for an incident that is not cached. */
export function IncidentRow({ hostId, incidentId }: IncidentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeLabel = useTimeLabel();
  const incident = useStoreSelector(state =>
    selectRow(state, hostId, 'incidents', incidentId),
  );
  const nodeName = useStoreSelector(
    state => selectRow(state, hostId, 'nodes', incident?.nodeId ?? null)?.name,
  );
  if (!incident) {
    return null;
  }
  const badge = getIncidentBadge(t, incident);
  const openedLabel = incident.openedAt && formatTimeLabel(incident.openedAt);
  return (
    <StatusRow
      tone={getIncidentTone(incident)}
      title={incident.title}
      subtitle={[nodeName, openedLabel].filter(Boolean).join(' · ')}
      status={badge.label}
      statusTone={badge.tone}
      // `navigate` would replace the params of an Incident Detail that lists this row.
      onPress={() =>
        navigation.dispatch(
          StackActions.push('IncidentDetail', { hostId, incidentId }),
        )
      }
    />
  );
}
