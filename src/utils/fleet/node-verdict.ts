import type { FleetNode, NodeStatus } from '../../types';
import { getNodeStatus } from '../node-status';

/** `reportedDown`: the desktop calls the node down for a reason other than failed checks. */
type NodeVerdict = NodeStatus | 'checksExpired' | 'reportedDown' | 'viaMesh';

export function getNodeVerdict(
  node: FleetNode,
  areChecksExpired: boolean,
): NodeVerdict {
  const status = getNodeStatus(node, areChecksExpired);
  if (status === 'monitorStopped') {
    return status;
  }
  if (areChecksExpired) {
    return 'checksExpired';
  }
  if (status === 'down') {
    return node.reachability === 'down' ? 'down' : 'reportedDown';
  }
  return node.reachability === 'viaMesh' ? 'viaMesh' : status;
}
