import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, SegmentedControl } from '../../components';
import { MAX_INCIDENT_QUERY_LENGTH } from '../../constants';
import type { TabRoutes, TabScreenProps } from '../../types';
import { compileSearchQuery } from '../../utils';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { IncidentList } from './IncidentList';
import { MessageLog } from './MessageLog';

interface IncidentsTabProps {
  hostId: string;
  params: TabRoutes['Incidents'];
}

const SEGMENTS = ['open', 'resolved', 'messages'] as const;

function IncidentsTab({ hostId, params }: IncidentsTabProps) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState(params?.segment ?? 'open');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const query = useMemo(
    () => compileSearchQuery(deferredSearchText),
    [deferredSearchText],
  );

  // A link also closes the search, which could otherwise hide what the link is about.
  useEffect(() => {
    if (params?.segment) {
      setSegment(params.segment);
      setSearchText(null);
    }
  }, [params]);

  const closeSearch = () => setSearchText(null);
  const searchAction =
    searchText === null
      ? {
          label: t('common.search'),
          icon: Search,
          onPress: () => setSearchText(''),
        }
      : { label: t('incidents.search.close'), icon: X, onPress: closeSearch };

  return (
    <DesktopFrame
      hostId={hostId}
      header={<DesktopHeader hostId={hostId} action={searchAction} />}
      toolbar={
        <>
          <SegmentedControl
            label={t('common.tab.incidents')}
            options={SEGMENTS.map(value => ({
              value,
              label: t(`incidents.segment.${value}`),
            }))}
            value={segment}
            onChange={setSegment}
          />
          {searchText !== null && (
            <SearchField
              autoFocus
              label={t(
                segment === 'messages'
                  ? 'incidents.search.messages'
                  : 'incidents.search.incidents',
              )}
              maxLength={MAX_INCIDENT_QUERY_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
    >
      {segment === 'messages' ? (
        <MessageLog hostId={hostId} query={query} onClearSearch={closeSearch} />
      ) : (
        <IncidentList
          key={segment}
          hostId={hostId}
          segment={segment}
          query={query}
          onClearSearch={closeSearch}
        />
      )}
    </DesktopFrame>
  );
}

export function IncidentsScreen({ route }: TabScreenProps<'Incidents'>) {
  return (
    <PairedTabGate tab="incidents">
      {hostId => <IncidentsTab hostId={hostId} params={route.params} />}
    </PairedTabGate>
  );
}
