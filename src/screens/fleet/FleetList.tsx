import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  List,
  Placeholder,
  SegmentedControl,
  SummaryCard,
} from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { refreshDesktop, selectHealthCounts } from '../../redux';
import { NotificationOffer } from '../alerts/NotificationOffer';
import { useScrollReset } from '../incidents/useScrollReset';
import { AppLockOffer } from '../lock/AppLockOffer';
import { AttentionStrip } from './AttentionStrip';
import { HealthFigures } from './HealthFigures';
import { NodeRow } from './NodeRow';
import { PlaceRow } from './PlaceRow';
import { useFleetRows, type FleetRow, type FleetView } from './useFleetRows';

interface FleetListProps {
  hostId: string;
  view: FleetView;
  onChangeView: (change: Partial<FleetView>) => void;
}

const SEGMENTS = ['nodes', 'places'] as const;

function getRowKey(row: FleetRow): string {
  return 'place' in row ? `place:${row.place.id}` : `node:${row.id}`;
}

export function FleetList({ hostId, view, onChangeView }: FleetListProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const counts = useStoreSelector(state => selectHealthCounts(state, hostId));
  const rows = useFleetRows(hostId, view);
  const { segment, health, searchText } = view;
  const listRef = useScrollReset<FleetRow>(searchText ?? '');
  const renderRow = useCallback(
    ({ item }: { item: FleetRow }) =>
      'place' in item ? (
        <PlaceRow hostId={hostId} summary={item} />
      ) : (
        <NodeRow hostId={hostId} node={item} />
      ),
    [hostId],
  );

  // A search leaves the space above the keyboard to its results, and to any filter that narrows them.
  const isSearching = searchText !== null;
  const header = (
    <>
      {(!isSearching || health !== null) && (
        <SummaryCard>
          <HealthFigures
            counts={counts}
            selectedHealth={health}
            onSelect={value => onChangeView({ health: value })}
          />
        </SummaryCard>
      )}
      {!isSearching && (
        <>
          <AttentionStrip hostId={hostId} />
          <AppLockOffer />
          <NotificationOffer />
        </>
      )}
      <SegmentedControl
        label={t('common.tab.fleet')}
        options={SEGMENTS.map(value => ({
          value,
          label: t(`fleet.segment.${value}`),
        }))}
        value={segment}
        onChange={value => onChangeView({ segment: value })}
      />
    </>
  );
  const empty =
    health !== null || searchText ? (
      <Placeholder
        kind="empty"
        icon={SearchX}
        title={t(`fleet.noMatches.${segment}`)}
        secondaryAction={{
          label: t('fleet.noMatches.showAll'),
          onPress: () => onChangeView({ health: null, searchText: null }),
        }}
      />
    ) : (
      <Placeholder
        kind="empty"
        title={t(`fleet.empty.${segment}.title`)}
        reason={t(`fleet.empty.${segment}.reason`)}
      />
    );

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      header={header}
      empty={empty}
      onRefresh={() => dispatch(refreshDesktop(hostId))}
    />
  );
}
