import { useCallback, useEffect } from 'react';
import { createDiscoveryScan, type DiscoveryProgress } from '../services';
import type { ScanReport } from '../types';
import { useScan } from './useScan';
import { usePhone } from './useServices';

function getReport({ report, isDenied }: DiscoveryProgress): ScanReport | null {
  return isDenied || report.searchedTypes.length === 0
    ? null
    : { kind: 'discovery', payload: report };
}

/** Searches once on mount, and again on request. */
export function useDiscoveryScan() {
  const phone = usePhone();
  const { scan, startScan, stopScan } = useScan(getReport);
  const startSearch = useCallback(
    () => startScan(createDiscoveryScan(phone)),
    [phone, startScan],
  );
  useEffect(startSearch, [startSearch]);

  // The user comes back from the system settings, possibly with access granted.
  const isDenied = scan?.result.isDenied;
  useEffect(() => {
    if (isDenied) {
      return phone.lifecycle.subscribe(
        state => state === 'active' && startSearch(),
      );
    }
  }, [isDenied, phone, startSearch]);

  return { scan, startSearch, stopScan };
}
