import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, List, Placeholder, SearchField } from '../../components';
import type {
  DiscoveredService,
  DiscoveryReport,
  ScanStatus,
} from '../../types';
import {
  compileSearchQuery,
  groupServicesByDevice,
  joinDetails,
  matchesSearchQuery,
  type DiscoveredDevice,
} from '../../utils';
import { DeviceCard } from './DeviceCard';
import {
  describeServiceType,
  formatServiceTypes,
  listDiscoveryNotes,
} from './scan-wording';
import { ScanSummary } from './ScanSummary';
import { ServiceSheet } from './ServiceSheet';

interface DiscoveryResultsProps {
  report: DiscoveryReport;
  status: ScanStatus;
  fraction: number;
  /** The network that was searched, which the phone may since have left. */
  networkName?: string;
  /** Buttons for the summary card. */
  children: ReactNode;
}

export function DiscoveryResults({
  report,
  status,
  fraction,
  networkName,
  children,
}: DiscoveryResultsProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedService, setSelectedService] =
    useState<DiscoveredService | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { services, searchedTypes } = report;
  const devices = useMemo(() => groupServicesByDevice(services), [services]);
  const searchQuery = compileSearchQuery(query);
  const selectService = useCallback((service: DiscoveredService) => {
    setSelectedService(service);
    setIsSheetVisible(true);
  }, []);

  function matchesQuery(device: DiscoveredDevice) {
    const serviceTexts = device.services.flatMap(({ name, type, port }) => [
      name,
      type,
      port,
      describeServiceType(type, t),
    ]);
    return matchesSearchQuery(
      joinDetails(device.name, device.host, device.model, ...serviceTexts),
      searchQuery,
    );
  }

  const emptyState = devices.length > 0 ? 'noMatch' : 'empty';
  return (
    <>
      <List
        data={searchQuery.foldedText ? devices.filter(matchesQuery) : devices}
        keyExtractor={device => device.key}
        renderItem={({ item }) => (
          <DeviceCard device={item} onSelect={selectService} />
        )}
        header={
          <>
            <ScanSummary
              title={t('discovery.serviceCount', { count: services.length })}
              subtitle={networkName}
              progressText={joinDetails(
                status === 'running' && t('discovery.searching'),
                t('discovery.deviceCount', { count: devices.length }),
              )}
              fraction={fraction}
              status={status}
            >
              {listDiscoveryNotes(report, t).map(note => (
                <Caption key={note} tone="warning">
                  {note}
                </Caption>
              ))}
              {children}
            </ScanSummary>
            {devices.length > 0 && (
              <SearchField
                label={t('discovery.filter')}
                value={query}
                onChangeText={setQuery}
              />
            )}
          </>
        }
        empty={
          (status === 'complete' || devices.length > 0) && (
            <Placeholder
              kind="empty"
              icon={SearchX}
              title={t(`discovery.${emptyState}.title`)}
              reason={t(`discovery.${emptyState}.reason`)}
            />
          )
        }
        footer={
          searchedTypes.length > 0 && (
            <Caption>
              {t('discovery.searchedTypes', {
                types: formatServiceTypes(searchedTypes),
              })}
            </Caption>
          )
        }
      />
      {selectedService && (
        <ServiceSheet
          service={selectedService}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
