import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import { Caption, DetailHeader, Placeholder } from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectHasPermission,
  selectNowMs,
  selectPowerGroups,
  selectPowerTargets,
} from '../../redux';
import type { ScreenProps } from '../../types';
import { hasSameItems, listUnitsOnBattery } from '../../utils';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { PowerCard } from './PowerCard';
import { SectionedList } from './SectionedList';

function PowerList({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const groups = useStoreSelector(state => selectPowerGroups(state, hostId));
  const unitsOnBattery = useStoreSelector(
    state =>
      listUnitsOnBattery(selectPowerTargets(state, hostId), selectNowMs(state)),
    hasSameItems,
  );
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'power'),
  );

  return (
    <SectionedList
      hostId={hostId}
      sections={[
        {
          key: 'onBattery',
          title: t('operations.power.runningOnBattery'),
          rows: unitsOnBattery,
        },
        ...groups.map(({ place, targets }) => ({
          key: `place:${place?.id}`,
          title: place?.name ?? t('operations.power.noPlace'),
          rows: targets,
        })),
      ]}
      getRowId={target => target.id}
      renderRow={target => (
        <PowerCard hostId={hostId} target={target} canSwitch={isPermitted} />
      )}
      header={
        !isPermitted && <Caption>{t('operations.power.notPermitted')}</Caption>
      }
      empty={
        <Placeholder
          kind="empty"
          icon={Plug}
          title={t('operations.power.empty.title')}
          reason={t('operations.power.empty.reason')}
        />
      }
    />
  );
}

export function PowerScreen({ navigation, route }: ScreenProps<'Power'>) {
  const { t } = useTranslation();
  const { hostId } = route.params;
  return (
    <DesktopFrame
      hostId={hostId}
      header={
        <DetailHeader
          title={t('operations.power.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PowerList hostId={hostId} />
    </DesktopFrame>
  );
}
