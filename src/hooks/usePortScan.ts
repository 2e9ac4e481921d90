import { createPortScan } from '../services';
import type { PortReport, ScanReport } from '../types';
import { getHostFailure } from '../utils';
import { useScan } from './useScan';
import { usePhone } from './useServices';

function getReport(payload: PortReport): ScanReport | null {
  return getHostFailure(payload) ? null : { kind: 'ports', payload };
}

export function usePortScan() {
  const phone = usePhone();
  const { scan, startScan, stopScan } = useScan(getReport);
  const checkPorts = (host: string, ports: readonly number[]) =>
    startScan(createPortScan(phone, host, ports));
  return { scan, checkPorts, stopScan };
}
