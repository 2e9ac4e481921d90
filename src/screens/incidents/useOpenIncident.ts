import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, because `navigate` would replace the params of a current Incident Detail. */
export function useOpenIncident(hostId: string): (incidentId: string) => void {
  const navigation = useNavigation();
  return incidentId =>
    navigation.dispatch(
      StackActions.push('IncidentDetail', { hostId, incidentId }),
    );
}
