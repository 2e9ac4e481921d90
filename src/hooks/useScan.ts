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
  const [task, setTask] = useState<ScanTask<Result> | null>(null);
  const stopRef = useRef<(() => void) | null>(null);

  const stopScan = useCallback(() => stopRef.current?.(), []);
  const startScan = useCallback(
    (nextTask: ScanTask<Result>) => {
      stopScan();
      setTask(nextTask);
      setScan({
        status: 'running',
        startedAtMs: phone.clock.getWallTimeMs(),
        result: nextTask.getResult(),
        savedResult: null,
      });
    },
    [phone, stopScan],
  );

  // Starts after the first render of the results, whose duration would otherwise count as latency.
  useEffect(() => {
    if (!task) {
      return;
    }
    stopRef.current = runScan(phone, task, state => {
      const report = state.status === 'complete' && getReport?.(state.result);
      const savedResult = report ? dispatch(saveScanReport(report)) : null;
      setScan({ ...state, savedResult });
    });
    return stopRef.current;
  }, [dispatch, getReport, phone, task]);

  return { scan, startScan, stopScan };
}
