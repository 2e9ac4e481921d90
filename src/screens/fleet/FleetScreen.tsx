import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components';
import type { Health, TabScreenProps } from '../../types';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { useTabSearch } from '../desktop/useTabSearch';
import { FleetList } from './FleetList';
import type { FleetView } from './useFleetRows';

interface FleetTabProps extends TabScreenProps<'Fleet'> {
  hostId: string;
}

function FleetTab({ hostId, navigation, route }: FleetTabProps) {
  const { t } = useTranslation();
  const search = useTabSearch();
  const [health, setHealth] = useState<Health | null>(null);
  const view = { segment: route.params?.segment ?? 'nodes', health };

  function changeView(nextView: FleetView) {
    navigation.setParams({ segment: nextView.segment });
    setHealth(nextView.health);
  }

  return (
    <DesktopFrame
      hostId={hostId}
      header={<DesktopHeader hostId={hostId} action={search.headerAction} />}
      toolbar={
        search.isOpen && (
          <SearchField
            {...search.fieldProps}
            label={t(`fleet.search.${view.segment}.label`)}
            placeholder={t(`fleet.search.${view.segment}.placeholder`)}
          />
        )
      }
    >
      <FleetList
        hostId={hostId}
        view={view}
        search={search}
        onChangeView={changeView}
      />
    </DesktopFrame>
  );
}

export function FleetScreen(props: TabScreenProps<'Fleet'>) {
  return (
    <PairedTabGate tab="fleet">
      {hostId => <FleetTab {...props} hostId={hostId} />}
    </PairedTabGate>
  );
}
