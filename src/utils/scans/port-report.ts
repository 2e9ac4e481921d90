import type { PortProbe, PortReport } from '../../types';

/** `notChecked`: the phone itself failed to make the connection. */
export type PortState = 'open' | 'timeout' | 'closed' | 'notChecked';

export interface PortRow extends PortProbe {
  state: PortState;
}

const HOST_FAILURES = ['unknownHost', 'noRoute', 'other'] as const;

const STATE_BY_OUTCOME: Record<PortProbe['outcome'], PortState> = {
  open: 'open',
  refused: 'closed',
  // On a host that answers on other ports, this is a firewall's ICMP rejection.
  noRoute: 'closed',
  timeout: 'timeout',
  unknownHost: 'notChecked',
  other: 'notChecked',
};

const STATE_RANK: Record<PortState, number> = {
  open: 0,
  timeout: 1,
  notChecked: 2,
  closed: 3,
};

export function isProbeAnswered({
  outcome,
}: Pick<PortProbe, 'outcome'>): boolean {
  return outcome === 'open' || outcome === 'refused';
}

/** The one reason to show instead of rows, when no probe reached the host. */
export function getHostFailure({
  probes,
}: PortReport): (typeof HOST_FAILURES)[number] | null {
  if (probes.some(isProbeAnswered)) {
    return null;
  }
  return (
    HOST_FAILURES.find(failure =>
      probes.some(({ outcome }) => outcome === failure),
    ) ?? null
  );
}

/** Open ports first, then by port number. */
export function listPortRows(report: PortReport): PortRow[] {
  if (getHostFailure(report)) {
    return [];
  }
  return report.probes
    .map(probe => ({ ...probe, state: STATE_BY_OUTCOME[probe.outcome] }))
    .sort(
      (left, right) =>
        STATE_RANK[left.state] - STATE_RANK[right.state] ||
        left.port - right.port,
    );
}

export function countOpenPorts({ probes }: PortReport): number {
  return probes.filter(({ outcome }) => outcome === 'open').length;
}
