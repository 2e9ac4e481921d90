import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Fleet: { segment?: 'nodes' | 'places' } | undefined;
  Incidents: { segment?: 'open' | 'resolved' | 'messages' } | undefined;
  Operations: undefined;
  More: undefined;
};

export interface ShellHostPrefill {
  label?: string;
  address: string;
  meshAddress?: string;
  port?: number;
}

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `link` is a pairing URL opened from outside the app; it needs the user's confirmation. */
  Pairing: { link?: string } | undefined;
  ManualPairing: undefined;
  NodeDetail: { hostId: string; nodeId: string };
  PlaceDetail: { hostId: string; placeId: string };
  IncidentDetail: { hostId: string; incidentId: string };
  NeedsAttention: { hostId: string };
  Power: { hostId: string };
  /** `draft` fills the composer and is not sent. */
  Assistant: { hostId: string; draft?: string };
  OnSite: undefined;
  NetworkCheck: undefined;
  Discovery: undefined;
  PortCheck:
    { host?: string; port?: number; ports?: readonly number[] } | undefined;
  ScanHistory: undefined;
  ScanDetail: { scanId: string };
  ShellHosts: undefined;
  ShellHostForm:
    { shellHostId?: string; prefill?: ShellHostPrefill } | undefined;
  Terminal: { shellHostId: string };
  HostHelper: { shellHostId: string };
  /** With `connect`, the screen starts the saved shortcut or link at once. */
  Vpn: { connect?: boolean } | undefined;
  Settings: undefined;
  DesktopDetail: { hostId: string };
  AlertSettings: undefined;
  WidgetSettings: undefined;
  Licences: undefined;
  Diagnostics: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
