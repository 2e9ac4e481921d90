import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  List,
  Placeholder,
  SegmentedControl,
  SummaryCard,
} from '../../components';
import {
  useScrollReset,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { refreshDesktop, selectHealthCounts } from '../../redux';
import { NotificationOffer } from '../alerts/NotificationOffer';
import type { TabSearch } from '../desktop/useTabSearch';
import { AppLockOffer } from '../lock/AppLockOffer';
import { AttentionStrip } from './AttentionStrip';
import { HealthFigures } from './HealthFigures';
import { NodeRow } from './NodeRow';
import { PlaceRow } from './PlaceRow';
import { useFleetRows, type FleetRow, type FleetView } from './useFleetRows';

interface FleetListProps {
  hostId: string;
  view: FleetView;
  search: TabSearch;
  onChangeView: (view: FleetView) => void;
}

const SEGMENTS = ['nodes', 'places'] as const;

function getRowKey(row: FleetRow): string {
  return 'place' in row ? `place:${row.place.id}` : `node:${row.id}`;
}

export function FleetList({
  hostId,
  view,
  search,
  onChangeView,
}: FleetListProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const counts = useStoreSelector(state => selectHealthCounts(state, hostId));
  const hasNodes = Object.values(counts).some(count => count > 0);
  const rows = useFleetRows(hostId, view, search.query);
  const { segment, health } = view;
  const listRef = useScrollReset<FleetRow>(search.query.foldedText);
  const renderRow = useCallback(
    ({ item }: { item: FleetRow }) =>
      'place' in item ? (
        <PlaceRow hostId={hostId} summary={item} />
      ) : (
        <NodeRow hostId={hostId} node={item} />
      ),
    [hostId],
  );

  function clearFilters() {
    onChangeView({ segment, health: null });
    search.close();
  }

  // A search leaves the space above the keyboard to its results, and to any filter that narrows them.
  const header = (
    <>
      {hasNodes && (!search.isOpen || health !== null) && (
        <SummaryCard>
          <HealthFigures
            counts={counts}
            selectedHealth={health}
            onSelect={value => onChangeView({ segment, health: value })}
          />
        </SummaryCard>
      )}
      {!search.isOpen && (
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
        onChange={value => onChangeView({ segment: value, health })}
      />
    </>
  );
  const empty =
    health !== null || search.query.foldedText !== '' ? (
      <Placeholder
        kind="empty"
        icon={SearchX}
        title={t(`fleet.noMatches.${segment}`)}
        secondaryAction={{
          label: t('fleet.noMatches.showAll'),
          onPress: clearFilters,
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
