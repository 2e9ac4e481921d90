import pMap from 'p-map';
import { PROBE_CONCURRENCY, SECOND_MS } from '../../constants';
import type { PortProbe, PortReport } from '../../types';
import { getHostFailure, isIpAddress } from '../../utils';
import type { ScanTask } from './scan-runner-service';
import { probePort, type ProbeAdapters } from './tcp-probe';

// The lookup of an unknown `.local` name fails after 5 s.
const NAME_LOOKUP_TIMEOUT_MS = 6 * SECOND_MS;

export function createPortScan(
  adapters: ProbeAdapters,
  host: string,
  ports: readonly number[],
): ScanTask<PortReport> {
  const probes: PortProbe[] = [];

  function getResult(): PortReport {
    return { host, portCount: ports.length, probes: [...probes] };
  }

  /** iOS counts the lookup in the connect timeout, so a slow lookup failure reads as a timeout. */
  async function detectUnknownName(signal: AbortSignal) {
    const [firstProbe] = probes;
    if (
      !firstProbe ||
      isIpAddress(host) ||
      probes.some(({ outcome }) => outcome !== 'timeout')
    ) {
      return;
    }
    const retry = await probePort(
      adapters,
      { host, port: firstProbe.port },
      signal,
      NAME_LOOKUP_TIMEOUT_MS,
    );
    if (retry?.outcome === 'unknownHost') {
      probes[0] = retry;
    }
  }

  return {
    getResult,
    async run(signal, onProgress) {
      async function checkPort(port: number) {
        // `noRoute` does not end the scan: a firewall can report it for some ports only.
        if (getHostFailure(getResult()) === 'unknownHost') {
          return;
        }
        const probe = await probePort(adapters, { host, port }, signal);
        if (probe) {
          probes.push(probe);
          onProgress();
        }
      }
      await pMap(ports, checkPort, { concurrency: PROBE_CONCURRENCY });
      await detectUnknownName(signal);
    },
  };
}
