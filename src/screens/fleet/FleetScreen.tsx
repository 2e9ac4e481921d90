import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components';
import type { TabRoutes, TabScreenProps } from '../../types';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { useTabSearch } from '../desktop/useTabSearch';
import { FleetList } from './FleetList';
import type { FleetView } from './useFleetRows';

interface FleetTabProps {
  hostId: string;
  params: TabRoutes['Fleet'];
}

function FleetTab({ hostId, params }: FleetTabProps) {
  const { t } = useTranslation();
  const search = useTabSearch();
  const [view, setView] = useState<FleetView>({
    segment: params?.segment ?? 'nodes',
    health: null,
  });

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
        onChangeView={setView}
      />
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
