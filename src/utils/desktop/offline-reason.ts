import type { NetworkSnapshot } from '../../types';
import { isMeshUp } from '../mesh-status';

interface OfflineEvidence {
  hasMeshRoute: boolean;
  /** Null until it has been read. */
  network: NetworkSnapshot | null;
  isLocalNetworkDenied: boolean;
}

/** The likely reason that a desktop does not answer. */
export function getOfflineReason({
  hasMeshRoute,
  network,
  isLocalNetworkDenied,
}: OfflineEvidence) {
  if (network === null || (hasMeshRoute && isMeshUp(network.interfaces))) {
    return 'desktopOff';
  }
  if (network.interfaces.length === 0) {
    return 'noNetwork';
  }
  if (isLocalNetworkDenied && network.transport !== 'cellular') {
    return 'localNetworkDenied';
  }
  return hasMeshRoute ? 'meshOff' : 'desktopOff';
}
