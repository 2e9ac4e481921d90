import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radar from 'lucide-react-native/icons/radar';
import Server from 'lucide-react-native/icons/server';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components';
import { useStoreSelector } from '../hooks';
import {
  selectCurrentHost,
  selectDesktopBlock,
  selectOpenIncidentCount,
} from '../redux';

const TABS = [
  { name: 'Fleet', labelKey: 'common.tab.fleet', icon: Server },
  { name: 'Incidents', labelKey: 'common.tab.incidents', icon: Siren },
  { name: 'Operations', labelKey: 'common.tab.operations', icon: Wrench },
  { name: 'More', labelKey: 'common.tab.more', icon: Ellipsis },
] as const;

export function MainTabBar({ state: tabState, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const count = useStoreSelector(state => {
    const host = selectCurrentHost(state);
    return host && !selectDesktopBlock(state, host.id)
      ? selectOpenIncidentCount(state, host.id)
      : 0;
  });

  function pressTab(name: string) {
    const target = tabState.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar
      tabs={TABS.map(({ name, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        isSelected: tabState.routes[tabState.index]?.name === name,
        onPress: () => pressTab(name),
        badge:
          name === 'Incidents'
            ? { count, label: t('desktop.openIncidents', { count }) }
            : undefined,
      }))}
      disc={{
        label: t('common.tab.networkCheck'),
        icon: Radar,
        onPress: () => navigation.navigate('NetworkCheck'),
      }}
    />
  );
}
