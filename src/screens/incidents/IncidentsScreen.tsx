import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, SegmentedControl } from '../../components';
import type { TabRoutes, TabScreenProps } from '../../types';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { useTabSearch } from '../desktop/useTabSearch';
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
  const search = useTabSearch();
  const { query, close: closeSearch } = search;

  // A link also closes the search, which could otherwise hide what the link is about.
  useEffect(() => {
    if (params?.segment) {
      setSegment(params.segment);
      closeSearch();
    }
  }, [closeSearch, params]);

  return (
    <DesktopFrame
      hostId={hostId}
      header={<DesktopHeader hostId={hostId} action={search.headerAction} />}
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
          {search.isOpen && (
            <SearchField
              {...search.fieldProps}
              label={t(
                segment === 'messages'
                  ? 'incidents.search.messages'
                  : 'incidents.search.incidents',
              )}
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
