import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  FleetScreen,
  IncidentsScreen,
  MoreScreen,
  OperationsScreen,
} from '../screens';
import type { TabRoutes } from '../types';
import { MainTabBar } from './MainTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Fleet" component={FleetScreen} />
      <Tabs.Screen name="Incidents" component={IncidentsScreen} />
      <Tabs.Screen name="Operations" component={OperationsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
