import { runScan, type ScanTask } from '../../src/services';
import type {
  InterfaceAddress,
  NetworkSnapshot,
  NetworkTransport,
  Phone,
  ScanState,
} from '../../src/types';

/** Starts `task`. `finalState` resolves when it completes or is interrupted. */
export function startScan<Result>(phone: Phone, task: ScanTask<Result>) {
  const updates: ScanState<Result>[] = [];
  let stopScan = () => {};
  const finalState = new Promise<ScanState<Result>>(resolve => {
    stopScan = runScan(phone, task, state => {
      updates.push(state);
      if (state.status !== 'running') {
        resolve(state);
      }
    });
  });
  return { updates, finalState, stopScan };
}

export function buildInterface(
  name: string,
  cidr: string,
  transport: NetworkTransport,
): InterfaceAddress {
  const [address = '', prefixLength] = cidr.split('/');
  return { name, address, prefixLength: Number(prefixLength), transport };
}

export function buildWifiNetwork(
  wifiName: string | null,
  ...cidrs: string[]
): NetworkSnapshot {
  return {
    transport: 'wifi',
    wifiName,
    interfaces: cidrs.map(cidr => buildInterface('en0', cidr, 'wifi')),
  };
}

export function listIntegers(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}
