import type {
  InitialState,
  NavigationState,
  PartialState,
} from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from '../types';
import type { AppLink } from '../utils';

type RouteOf<Routes> = {
  [Name in keyof Routes]: { name: Name; params?: Routes[Name] };
}[keyof Routes];

/** Routes whose params request an action: switch tab, offer a pairing, start the VPN. */
const ROUTES_WITH_ONE_TIME_PARAMS: readonly string[] = [
  'Tabs',
  'Pairing',
  'Vpn',
] satisfies (keyof StackRoutes)[];

function createStackState(
  tab: RouteOf<TabRoutes>,
  ...screens: RouteOf<StackRoutes>[]
): PartialState<NavigationState> {
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }, ...screens] };
}

/** The stack that `link`, parsed from `url`, opens. */
export function getLinkState(
  link: AppLink,
  url: string,
): PartialState<NavigationState> {
  switch (link.action) {
    case 'fleet':
      return createStackState({ name: 'Fleet' });
    case 'incidents':
      return createStackState({ name: 'Incidents' });
    case 'messages':
      return createStackState({
        name: 'Incidents',
        params: { segment: 'messages' },
      });
    case 'incident':
      return createStackState(
        { name: 'Incidents' },
        {
          name: 'IncidentDetail',
          params: { hostId: link.hostId, incidentId: link.id },
        },
      );
    case 'place':
      return createStackState(
        { name: 'Fleet', params: { segment: 'places' } },
        {
          name: 'PlaceDetail',
          params: { hostId: link.hostId, placeId: link.id },
        },
      );
    case 'widgets':
      return createStackState({ name: 'More' }, { name: 'WidgetSettings' });
    case 'vpn':
      return createStackState({ name: 'More' }, { name: 'Vpn' });
    case 'pair':
      return createStackState(
        { name: 'Fleet' },
        { name: 'Pairing', params: { link: url } },
      );
  }
}

/** The same screens as `state`, of which none repeats its action when it is mounted again. */
export function getRestorableState(state: NavigationState): InitialState {
  return {
    routes: state.routes.map(route =>
      ROUTES_WITH_ONE_TIME_PARAMS.includes(route.name)
        ? { ...route, params: undefined }
        : route,
    ),
  };
}
