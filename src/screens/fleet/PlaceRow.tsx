import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectMutedNodeCount } from '../../redux';
import { joinDetails, type PlaceSummary } from '../../utils';

interface PlaceRowProps {
  hostId: string;
  summary: PlaceSummary;
}

export function PlaceRow({
  hostId,
  summary: { place, health, counts },
}: PlaceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutedCount = useStoreSelector(state =>
    selectMutedNodeCount(state, hostId, place.id),
  );
  const { down, warning, unknown, ok } = counts;
  const subtitle = joinDetails(
    down + warning + unknown === 0 && t('fleet.place.nodes', { count: ok }),
    down > 0 && t('fleet.place.down', { count: down }),
    warning > 0 && t('fleet.place.warning', { count: warning }),
    unknown > 0 && t('fleet.place.unknown', { count: unknown }),
    place.attentionCount > 0 &&
      t('fleet.place.attention', { count: place.attentionCount }),
    mutedCount > 0 && t('fleet.place.muted', { count: mutedCount }),
  );
  return (
    <StatusRow
      tone={health}
      title={place.name}
      subtitle={subtitle}
      subtitleIcon={mutedCount > 0 ? BellOff : undefined}
      status={t(`common.status.${health}`)}
      onPress={() =>
        navigation.navigate('PlaceDetail', { hostId, placeId: place.id })
      }
    />
  );
}
