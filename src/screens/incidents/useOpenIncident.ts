import { usePushScreen } from '../../hooks';

export function useOpenIncident(hostId: string): (incidentId: string) => void {
  const pushScreen = usePushScreen();
  return incidentId => pushScreen('IncidentDetail', { hostId, incidentId });
}
