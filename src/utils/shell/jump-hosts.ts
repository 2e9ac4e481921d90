import type { SavedShellHost } from '../../types';
import { findRow } from '../row-index';

/** The hosts that `host` is reached through, starting with the one that the phone dials. */
export function listJumpHosts(
  savedHosts: readonly SavedShellHost[],
  host: SavedShellHost,
): SavedShellHost[] {
  const jumpHosts: SavedShellHost[] = [];
  let jumpHost = findRow(savedHosts, host.jumpHostId);
  while (jumpHost && !jumpHosts.includes(jumpHost)) {
    jumpHosts.unshift(jumpHost);
    jumpHost = findRow(savedHosts, jumpHost.jumpHostId);
  }
  return jumpHosts;
}

/** The hosts that `shellHostId` can be reached through without forming a cycle. */
export function listJumpHostCandidates(
  savedHosts: readonly SavedShellHost[],
  shellHostId: string | undefined,
): SavedShellHost[] {
  return savedHosts.filter(host =>
    [host, ...listJumpHosts(savedHosts, host)].every(
      ({ id }) => id !== shellHostId,
    ),
  );
}
