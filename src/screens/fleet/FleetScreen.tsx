import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components';
import type { TabRoutes, TabScreenProps } from '../../types';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { FleetList } from './FleetList';
import type { FleetView } from './useFleetRows';

interface FleetTabProps {
  hostId: string;
  params: TabRoutes['Fleet'];
}

// The length of the longest host name.
const MAX_QUERY_LENGTH = 253;

function createView(segment: FleetView['segment'] = 'nodes'): FleetView {
  return { segment, health: null, searchText: null };
}

function FleetTab({ hostId, params }: FleetTabProps) {
  const { t } = useTranslation();
  const [view, setView] = useState(createView(params?.segment));

  // A link also clears the filters, which could hide what the link is about.
  useEffect(() => {
    if (params?.segment) {
      setView(createView(params.segment));
    }
  }, [params]);

  function changeView(change: Partial<FleetView>) {
    setView(currentView => ({ ...currentView, ...change }));
  }

  const searchAction =
    view.searchText === null
      ? {
          label: t('common.search'),
          icon: Search,
          onPress: () => changeView({ searchText: '' }),
        }
      : {
          label: t('fleet.search.close'),
          icon: X,
          onPress: () => changeView({ searchText: null }),
        };

  return (
    <DesktopFrame
      hostId={hostId}
      header={<DesktopHeader hostId={hostId} action={searchAction} />}
      toolbar={
        view.searchText !== null && (
          <SearchField
            autoFocus
            label={t(`fleet.search.${view.segment}.label`)}
            placeholder={t(`fleet.search.${view.segment}.placeholder`)}
            maxLength={MAX_QUERY_LENGTH}
            value={view.searchText}
            onChangeText={searchText => changeView({ searchText })}
          />
        )
      }
    >
      <FleetList hostId={hostId} view={view} onChangeView={changeView} />
    </DesktopFrame>
  );
}

export function FleetScreen({ route }: TabScreenProps<'Fleet'>) {
  return (
    <PairedTabGate tab="fleet">
      {hostId => <FleetTab hostId={hostId} params={route.params} />}
    </PairedTabGate>
  );
}
