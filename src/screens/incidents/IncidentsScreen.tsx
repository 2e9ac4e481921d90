import { useTranslation } from 'react-i18next';
import { SearchField, SegmentedControl } from '../../components';
import type { TabScreenProps } from '../../types';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { useTabSearch } from '../desktop/useTabSearch';
import { IncidentList } from './IncidentList';
import { MessageLog } from './MessageLog';

interface IncidentsTabProps extends TabScreenProps<'Incidents'> {
  hostId: string;
}

const SEGMENTS = ['open', 'resolved', 'messages'] as const;

function IncidentsTab({ hostId, navigation, route }: IncidentsTabProps) {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'open';
  const search = useTabSearch();
  const { query, close: closeSearch } = search;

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
            onChange={value => navigation.setParams({ segment: value })}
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

export function IncidentsScreen(props: TabScreenProps<'Incidents'>) {
  return (
    <PairedTabGate tab="incidents">
      {hostId => <IncidentsTab {...props} hostId={hostId} />}
    </PairedTabGate>
  );
}
