import { useCallback, useEffect, useRef, useState } from 'react';
import { saveScanReport } from '../redux';
import { runScan, type ScanTask } from '../services';
import type { ScanReport, ScanResult, ScanState } from '../types';
import { usePhone } from './useServices';
import { useStoreDispatch } from './useStoreSelector';

interface SavedScanState<Result> extends ScanState<Result> {
  /** The history entry, which only a complete scan has. */
  savedResult: ScanResult | null;
}

/**
 * Runs one scan at a time, and stops it on unmount. `getReport` must keep its identity; it gives
 * what the history keeps of a complete scan.
 */
export function useScan<Result>(
  getReport?: (result: Result) => ScanReport | null,
) {
  const phone = usePhone();
  const dispatch = useStoreDispatch();
  const [scan, setScan] = useState<SavedScanState<Result> | null>(null);
  const stopRef = useRef<(() => void) | null>(null);

  const stopScan = useCallback(() => stopRef.current?.(), []);
  const startScan = useCallback(
    (task: ScanTask<Result>) => {
      stopScan();
      stopRef.current = runScan(phone, task, state => {
        const report = state.status === 'complete' && getReport?.(state.result);
        setScan({
          ...state,
          savedResult: report ? dispatch(saveScanReport(report)) : null,
        });
      });
    },
    [dispatch, getReport, phone, stopScan],
  );
  useEffect(() => stopScan, [stopScan]);

  return { scan, startScan, stopScan };
}
