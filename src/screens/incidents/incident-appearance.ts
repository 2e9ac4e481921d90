import type { TFunction } from 'i18next';
import type { BadgeProps } from '../../components';
import type { StatusTone } from '../../themes';
import type { Incident, Severity } from '../../types';
import { getIncidentStatus, type IncidentStatus } from '../../utils';

export const SEVERITY_TONES: Record<Severity, StatusTone> = {
  critical: 'down',
  warning: 'warning',
  info: 'info',
};

const STATUS_TONES: Record<IncidentStatus, StatusTone> = {
  calling: 'down',
  open: 'warning',
  acknowledged: 'unknown',
  resolved: 'ok',
};

export function getIncidentTone({ state, severity }: Incident): StatusTone {
  return state === 'resolved' ? 'ok' : SEVERITY_TONES[severity];
}

export function getIncidentBadge(t: TFunction, incident: Incident): BadgeProps {
  const status = getIncidentStatus(incident);
  return { label: t(`incidents.status.${status}`), tone: STATUS_TONES[status] };
}

/** "Acknowledged by Priya Nair", or "Acknowledged" when the desktop names nobody. */
export function describeAcknowledgement(
  t: TFunction,
  name: string | null,
): string {
  return name
    ? t('incidents.acknowledgedBy', { name })
    : t('incidents.status.acknowledged');
}

/** "3 of 7 acknowledged", then "Acknowledged by" with every name. Null while all are open. */
export function describeOutageAcknowledgement(
  t: TFunction,
  incidents: readonly Incident[],
): string | null {
  const acknowledged = incidents.filter(
    ({ state }) => state === 'acknowledged',
  );
  if (acknowledged.length === 0) {
    return null;
  }
  if (acknowledged.length < incidents.length) {
    return t('incidents.outage.partlyAcknowledged', {
      acknowledged: acknowledged.length,
      total: incidents.length,
    });
  }
  const names = new Set(acknowledged.map(({ ackBy }) => ackBy).filter(Boolean));
  return describeAcknowledgement(t, Array.from(names).join(', '));
}
