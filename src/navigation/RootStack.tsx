import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactNode } from 'react';
import { useStoreSelector } from '../hooks';
import { selectIsPromptAnswered } from '../redux';
import {
  AlertSettingsScreen,
  AssistantScreen,
  DesktopDetailScreen,
  DiagnosticsScreen,
  DiscoveryScreen,
  HelpScreen,
  HostHelperScreen,
  IncidentDetailScreen,
  LicencesScreen,
  ManualPairingScreen,
  NeedsAttentionScreen,
  NetworkCheckScreen,
  NodeDetailScreen,
  OnSiteScreen,
  PairingScreen,
  PlaceDetailScreen,
  PortCheckScreen,
  PowerScreen,
  ScanDetailScreen,
  ScanHistoryScreen,
  SettingsScreen,
  ShellHostFormScreen,
  ShellHostsScreen,
  TerminalScreen,
  VpnScreen,
  WelcomeScreen,
  WidgetSettingsScreen,
} from '../screens';
import type { StackRoutes } from '../types';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** `navigate` to the current route only replaces its params, so other ids must remount the screen. */
function renderKeyedScreen({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}) {
  const ids = Object.entries(route.params ?? {})
    .filter(([name]) => name.endsWith('Id'))
    .sort();
  return <Fragment key={JSON.stringify(ids)}>{children}</Fragment>;
}

export function RootStack() {
  const hasSeenWelcome = useStoreSelector(state =>
    selectIsPromptAnswered(state, 'welcome'),
  );
  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
      screenLayout={renderKeyedScreen}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="ManualPairing" component={ManualPairingScreen} />
      <Stack.Screen name="NodeDetail" component={NodeDetailScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
      <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
      <Stack.Screen name="Power" component={PowerScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="OnSite" component={OnSiteScreen} />
      <Stack.Screen name="NetworkCheck" component={NetworkCheckScreen} />
      <Stack.Screen name="Discovery" component={DiscoveryScreen} />
      <Stack.Screen name="PortCheck" component={PortCheckScreen} />
      <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
      <Stack.Screen name="ScanDetail" component={ScanDetailScreen} />
      <Stack.Screen name="ShellHosts" component={ShellHostsScreen} />
      <Stack.Screen name="ShellHostForm" component={ShellHostFormScreen} />
      <Stack.Screen name="Terminal" component={TerminalScreen} />
      <Stack.Screen name="HostHelper" component={HostHelperScreen} />
      <Stack.Screen name="Vpn" component={VpnScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DesktopDetail" component={DesktopDetailScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
