import type {
  FleetNode,
  NodeStatus,
  ScanState,
  SiteProbe,
  SiteReport,
} from '../../types';
import type { SiteMatch } from '../network/site-match';
import { getNodeStatus } from '../node-status';
import { isProbeAnswered } from './port-report';
import { isTargetUp } from './site-targets';

/**
 * `likely`: only the subnet matches, and there is no Wi-Fi name to compare.
 * `doubtful`: only the subnet matches, and the Wi-Fi name is not the site's.
 */
export type SiteConfidence = 'confirmed' | 'likely' | 'doubtful';

/**
 * `answers` and `noAnswer` state what a probe saw when that is too little for `up` or `down`.
 * `hostOnly`: the host of a service answers, but the service's own port is not known.
 */
export type SiteVerdict =
  | 'up'
  | 'down'
  | 'answers'
  | 'noAnswer'
  | 'hostOnly'
  | 'checking'
  | 'notChecked'
  | 'noAddress';

type SiteDisagreement =
  | 'desktopCannotReach'
  | 'desktopReportsDown'
  | 'desktopUsesMesh'
  | 'onlyDesktopReaches';

export interface SiteRow {
  node: FleetNode;
  probe: SiteProbe | undefined;
  verdict: SiteVerdict;
  desktopStatus: NodeStatus;
  disagreement: SiteDisagreement | null;
}

// `checking` ranks with its usual result, so that rows stay in position while results stream in.
const VERDICT_RANK: Record<SiteVerdict, number> = {
  down: 1,
  noAnswer: 1,
  hostOnly: 2,
  up: 3,
  answers: 3,
  checking: 3,
  notChecked: 4,
  noAddress: 5,
};

/** Whether every probe went unanswered, which suggests an isolated network and not an outage. */
export function isSiteSilent({
  status,
  result,
}: ScanState<SiteReport>): boolean {
  const probes = [...result.probesByNodeId.values()];
  return (
    status === 'complete' && probes.length > 0 && !probes.some(isProbeAnswered)
  );
}

export function getSiteConfidence(
  { evidence }: SiteMatch,
  wifiName: string | null,
): SiteConfidence {
  if (evidence !== 'subnet') {
    return 'confirmed';
  }
  return wifiName === null ? 'likely' : 'doubtful';
}

function getProbeVerdict(
  probe: SiteProbe,
  confidence: SiteConfidence,
  canMarkDown: boolean,
): SiteVerdict {
  if (isTargetUp(probe)) {
    return confidence === 'doubtful' ? 'answers' : 'up';
  }
  if (probe.outcome === 'unknownHost' || probe.outcome === 'other') {
    return 'notChecked';
  }
  if (probe.outcome === 'refused' && probe.target.hasDefaultPorts) {
    return 'hostOnly';
  }
  return canMarkDown ? 'down' : 'noAnswer';
}

function getUnprobedVerdict(
  nodeId: string,
  { status, result }: ScanState<SiteReport>,
): SiteVerdict {
  if (result.unaddressedNodeIds.has(nodeId)) {
    return 'noAddress';
  }
  return status === 'running' ? 'checking' : 'notChecked';
}

function getDisagreement(
  verdict: SiteVerdict,
  desktopStatus: NodeStatus,
  { reachability }: FleetNode,
): SiteDisagreement | null {
  if (desktopStatus === 'unknown' || desktopStatus === 'monitorStopped') {
    return null;
  }
  if (verdict === 'up' && reachability === 'viaMesh') {
    return 'desktopUsesMesh';
  }
  if (verdict === 'up' && desktopStatus === 'down') {
    return reachability === 'up' ? 'desktopReportsDown' : 'desktopCannotReach';
  }
  return verdict === 'down' && desktopStatus !== 'down' && reachability === 'up'
    ? 'onlyDesktopReaches'
    : null;
}

function getRowRank({ disagreement, verdict }: SiteRow): number {
  return disagreement ? 0 : VERDICT_RANK[verdict];
}

/** The phone's verdict beside the desktop's for each node, disagreements first. */
export function listSiteRows(
  nodes: readonly FleetNode[],
  scan: ScanState<SiteReport>,
  confidence: SiteConfidence,
  areChecksExpired: boolean,
): SiteRow[] {
  const canMarkDown =
    scan.status === 'complete' &&
    confidence !== 'doubtful' &&
    !isSiteSilent(scan);
  return nodes
    .map(node => {
      const probe = scan.result.probesByNodeId.get(node.id);
      const verdict = probe
        ? getProbeVerdict(probe, confidence, canMarkDown)
        : getUnprobedVerdict(node.id, scan);
      const desktopStatus = getNodeStatus(node, areChecksExpired);
      const disagreement =
        confidence === 'confirmed'
          ? getDisagreement(verdict, desktopStatus, node)
          : null;
      return { node, probe, verdict, desktopStatus, disagreement };
    })
    .sort((left, right) => getRowRank(left) - getRowRank(right));
}
