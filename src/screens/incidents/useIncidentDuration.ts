import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs } from '../../redux';
import type { Incident } from '../../types';

/** How long the incident has lasted, or did last. Null when the desktop omits a time. */
export function useIncidentDuration(incident: Incident): string | null {
  const { formatDuration } = useFormatter();
  const { openedAt, resolvedAt } = incident;
  const resolvedAtMs = resolvedAt === null ? null : Date.parse(resolvedAt);
  const endMs = useStoreSelector(state =>
    incident.state === 'resolved' ? resolvedAtMs : selectNowMs(state),
  );
  return openedAt === null || endMs === null
    ? null
    : formatDuration(endMs - Date.parse(openedAt));
}
