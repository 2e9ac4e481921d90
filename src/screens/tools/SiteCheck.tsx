import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, List, Placeholder, StaleContent } from '../../components';
import { MINUTE_MS } from '../../constants';
import { useSiteScan, useStoreSelector } from '../../hooks';
import {
  selectAreChecksExpired,
  selectHost,
  selectIsFresh,
  selectNowMs,
  selectSiteNodes,
} from '../../redux';
import {
  isSiteSilent,
  listSiteRows,
  type SiteConfidence,
  type SiteMatch,
} from '../../utils';
import { FreshnessBanner } from '../desktop/FreshnessBanner';
import { SiteDeviceRow } from './SiteDeviceRow';
import { SiteSummary } from './SiteSummary';

interface SiteCheckProps {
  match: SiteMatch;
  confidence: SiteConfidence;
  /** Shown above the results. */
  children: ReactNode;
}

// After this, the phone's own results turn gray, so that a screen left open shows no old green.
const MAX_RESULT_AGE_MS = 5 * MINUTE_MS;

export function SiteCheck({ match, confidence, children }: SiteCheckProps) {
  const { t } = useTranslation();
  const { hostId, place } = match;
  const { scan, checkSite, stopScan } = useSiteScan(hostId, place.id);
  const host = useStoreSelector(state => selectHost(state, hostId));
  const nodes = useStoreSelector(state =>
    selectSiteNodes(state, hostId, place.id),
  );
  const isDesktopStale = useStoreSelector(
    state => !selectIsFresh(state, hostId),
  );
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  const isScanStale = useStoreSelector(
    state =>
      scan !== null &&
      Math.abs(selectNowMs(state) - scan.startedAtMs) > MAX_RESULT_AGE_MS,
  );
  const rows = useMemo(
    () => (scan ? listSiteRows(nodes, scan, confidence, areChecksExpired) : []),
    [areChecksExpired, confidence, nodes, scan],
  );
  if (!scan || !host) {
    return null;
  }

  return (
    <List
      data={rows}
      keyExtractor={row => row.node.id}
      renderItem={({ item }) => (
        <StaleContent isStale={isScanStale}>
          <SiteDeviceRow
            {...item}
            hostId={hostId}
            isDesktopStale={isDesktopStale}
          />
        </StaleContent>
      )}
      header={
        <>
          <FreshnessBanner host={host} />
          {children}
          {isSiteSilent(scan) && (
            <Banner
              tone="warning"
              icon={WifiOff}
              title={t('onSite.silent.title')}
              message={t('onSite.silent.message')}
            />
          )}
          <StaleContent isStale={isScanStale}>
            <SiteSummary
              match={match}
              scan={scan}
              rows={rows}
              onCheck={checkSite}
              onStop={stopScan}
            />
          </StaleContent>
        </>
      }
      empty={
        <Placeholder
          kind="empty"
          title={t('onSite.noDevices.title')}
          reason={t('onSite.noDevices.reason')}
        />
      }
    />
  );
}
