import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Placeholder } from '../../components';
import {
  useScrollReset,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import {
  refreshDesktop,
  selectHasPermission,
  selectHealthCounts,
  selectNodes,
  selectPlaces,
  selectResolvedGroups,
  selectUnresolvedGroups,
} from '../../redux';
import {
  getWorstHealth,
  listOpenIncidentIds,
  searchIncidentGroups,
  type IncidentListItem,
  type SearchQuery,
} from '../../utils';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { IncidentCard } from './IncidentCard';
import { IncidentRow } from './IncidentRow';
import { NoMatchesPlaceholder } from './NoMatchesPlaceholder';
import { OutageCard } from './OutageCard';
import { useOpenIncident } from './useOpenIncident';

interface IncidentListProps {
  hostId: string;
  segment: keyof typeof GROUP_SELECTORS;
  query: SearchQuery;
  onClearSearch: () => void;
}

const GROUP_SELECTORS = {
  open: selectUnresolvedGroups,
  resolved: selectResolvedGroups,
};

const NO_ROWS: readonly never[] = [];

function getItemKey(item: IncidentListItem): string {
  return `${item.kind}:${item.kind === 'outage' ? item.root.id : item.incident.id}`;
}

function NoIncidentsPlaceholder({
  hostId,
  segment,
}: Pick<IncidentListProps, 'hostId' | 'segment'>) {
  const { t } = useTranslation();
  // A stopped monitor opens no incident either, so an empty list alone is not green.
  const isAllClear = useStoreSelector(
    state =>
      segment === 'open' &&
      getWorstHealth(selectHealthCounts(state, hostId)) === 'ok',
  );
  return (
    <Placeholder
      kind="empty"
      {...(isAllClear && { icon: CircleCheck, tone: 'ok' })}
      title={t(`incidents.empty.${segment}.title`)}
      reason={t(`incidents.empty.${segment}.reason`)}
    />
  );
}

function IncidentListContent({
  hostId,
  segment,
  query,
  onClearSearch,
}: IncidentListProps) {
  const dispatch = useStoreDispatch();
  const openIncident = useOpenIncident(hostId);
  const listRef = useScrollReset<IncidentListItem>(query.foldedText);
  const groups = useStoreSelector(state =>
    GROUP_SELECTORS[segment](state, hostId),
  );
  // Nodes and places change with most live frames, and only a search reads them.
  const isSearching = query.foldedText !== '';
  const nodes = useStoreSelector(state =>
    isSearching ? selectNodes(state, hostId) : NO_ROWS,
  );
  const places = useStoreSelector(state =>
    isSearching ? selectPlaces(state, hostId) : NO_ROWS,
  );
  const canAcknowledge = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'incidents'),
  );
  const items = useMemo(
    () => searchIncidentGroups(groups, query, nodes, places),
    [groups, query, nodes, places],
  );

  function renderItem({ item }: { item: IncidentListItem }) {
    if (item.kind === 'single') {
      return (
        <IncidentCard hostId={hostId} incident={item.incident} query={query} />
      );
    }
    if (item.kind === 'outageMember') {
      return <IncidentRow hostId={hostId} incidentId={item.incident.id} />;
    }
    const openIds = listOpenIncidentIds(item.incidents);
    return (
      <OutageCard
        hostId={hostId}
        outage={item}
        onPress={openIncident}
        footer={
          canAcknowledge &&
          openIds.length > 0 && (
            <AcknowledgeAllButton hostId={hostId} incidentIds={openIds} />
          )
        }
      />
    );
  }

  return (
    <List
      tallRows
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onRefresh={() => dispatch(refreshDesktop(hostId))}
      empty={
        groups.length > 0 ? (
          <NoMatchesPlaceholder onClearSearch={onClearSearch} />
        ) : (
          <NoIncidentsPlaceholder hostId={hostId} segment={segment} />
        )
      }
    />
  );
}

export const IncidentList = memo(IncidentListContent);
