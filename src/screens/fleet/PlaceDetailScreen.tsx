import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, SummaryCard } from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectAreChecksExpired,
  selectMutedNodeCount,
  selectPlaceIssues,
  selectPlaceSummaries,
  selectSiteNodes,
} from '../../redux';
import type { Health, ScreenProps } from '../../types';
import {
  joinDetails,
  filterNodesByHealth,
  type PlaceSummary,
} from '../../utils';
import { DetailFrame } from './DetailFrame';
import { DetailList } from './DetailList';
import { HealthFigures } from './HealthFigures';
import { MuteButtons } from './MuteButtons';
import { useSortedNodes } from './useSortedNodes';

function PlaceDetail({
  hostId,
  summary: { place, health, counts },
}: {
  hostId: string;
  summary: PlaceSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedHealth, setSelectedHealth] = useState<Health | null>(null);
  const nodes = useSortedNodes(
    useStoreSelector(state => selectSiteNodes(state, hostId, place.id)),
  );
  const issues = useStoreSelector(state =>
    selectPlaceIssues(state, hostId, place.id),
  );
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  const mutedCount = useStoreSelector(state =>
    selectMutedNodeCount(state, hostId, place.id),
  );
  const visibleNodes = filterNodesByHealth(
    nodes,
    selectedHealth,
    areChecksExpired,
  );

  return (
    <DetailList
      showAddress
      hostId={hostId}
      header={
        <>
          <SummaryCard
            title={t(`fleet.place.kind.${place.kind}`)}
            subtitle={joinDetails(
              t('fleet.place.nodes', { count: nodes.length }),
              t('fleet.place.issues', { count: issues.length }),
              mutedCount > 0 && t('fleet.place.muted', { count: mutedCount }),
            )}
            badge={{ label: t(`common.status.${health}`), tone: health }}
          >
            <HealthFigures
              counts={counts}
              selectedHealth={selectedHealth}
              onSelect={setSelectedHealth}
            />
          </SummaryCard>
          <MuteButtons
            hostId={hostId}
            name={place.name}
            nodes={nodes}
            placeId={place.id}
          >
            <Button
              compact
              variant="secondary"
              icon={MapPin}
              label={t('fleet.place.onSite')}
              onPress={() => navigation.navigate('OnSite')}
            />
          </MuteButtons>
        </>
      }
      sections={[
        {
          heading: t('fleet.section.issues'),
          records: selectedHealth ? [] : issues,
          isCollapsible: true,
        },
        { heading: t('fleet.segment.nodes'), records: visibleNodes },
      ]}
      footer={
        visibleNodes.length === 0 && (
          <Caption align="center">
            {t(
              selectedHealth ? 'fleet.noMatches.nodes' : 'fleet.place.noNodes',
            )}
          </Caption>
        )
      }
    />
  );
}

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { hostId, placeId } = route.params;
  const summary = useStoreSelector(state =>
    selectPlaceSummaries(state, hostId).find(
      ({ place }) => place.id === placeId,
    ),
  );
  return (
    <DetailFrame hostId={hostId} kind="place" name={summary?.place.name}>
      {summary && <PlaceDetail hostId={hostId} summary={summary} />}
    </DetailFrame>
  );
}
