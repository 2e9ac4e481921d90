import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components';
import { useStoreSelector, useTimeLabel } from '../../hooks';
import { selectRow } from '../../redux';
import { joinDetails } from '../../utils';
import { getIncidentBadge, getIncidentTone } from './incident-appearance';
import { useOpenIncident } from './useOpenIncident';

interface IncidentRowProps {
  hostId: string;
  incidentId: string;
  /** Called before navigating, so that an enclosing sheet can close. */
  onOpen?: () => void;
}

/** A compact row that opens Incident Detail. Renders nothing for an incident that is not cached. */
export function IncidentRow({ hostId, incidentId, onOpen }: IncidentRowProps) {
  const { t } = useTranslation();
  const openIncident = useOpenIncident(hostId);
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
      subtitle={joinDetails(nodeName, openedLabel)}
      status={badge.label}
      statusTone={badge.tone}
      onPress={() => {
        onOpen?.();
        openIncident(incidentId);
      }}
    />
  );
}
