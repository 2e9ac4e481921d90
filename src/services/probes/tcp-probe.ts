import { PROBE_TIMEOUT_MS } from '../../constants';
import type { Phone, PortProbe } from '../../types';
import { isProbeAnswered, subscribeToAbort } from '../../utils';

export type ProbeAdapters = Pick<Phone, 'tcp' | 'clock'>;

/** Connects and closes without sending data. Resolves null once `signal` has aborted. */
export function probePort(
  { tcp, clock }: ProbeAdapters,
  { host, port }: { host: string; port: number },
  signal: AbortSignal,
  connectTimeoutMs = PROBE_TIMEOUT_MS,
): Promise<PortProbe | null> {
  if (signal.aborted) {
    return Promise.resolve(null);
  }
  return new Promise(resolve => {
    const startedAtMs = clock.getElapsedMs();
    const connection = tcp.connect(
      { host, port, connectTimeoutMs },
      {
        onConnect: () => reportOutcome('open'),
        onClose: failure => reportOutcome(failure ?? 'other'),
      },
    );
    const unsubscribe = subscribeToAbort(signal, () => finishProbe(null));

    function finishProbe(probe: PortProbe | null) {
      unsubscribe();
      connection.close();
      resolve(probe);
    }

    function reportOutcome(outcome: PortProbe['outcome']) {
      const latencyMs = isProbeAnswered({ outcome })
        ? clock.getElapsedMs() - startedAtMs
        : null;
      finishProbe({ port, outcome, latencyMs });
    }
  });
}
