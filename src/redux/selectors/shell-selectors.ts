import type { FleetNode, PairingLoss } from '../../types';
import { findShellHostForNode } from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCurrentHost,
  selectHasPermission,
  selectHosts,
  selectNodes,
} from './desktop-selectors';

type ShellBlock = 'unpaired' | PairingLoss | 'licenceInactive' | 'forbidden';

export const selectShellHosts = (state: StoreState) => state.shellHosts.hosts;

export const selectShellHost = (
  state: StoreState,
  shellHostId: string | null | undefined,
) => selectShellHosts(state).find(host => host.id === shellHostId);

/** Null while any paired desktop, as last seen, grants the shell. */
export function selectShellBlock(state: StoreState): ShellBlock | null {
  if (
    selectHosts(state).some(({ id }) => selectHasPermission(state, id, 'shell'))
  ) {
    return null;
  }
  const desktop = selectCurrentHost(state);
  if (!desktop) {
    return 'unpaired';
  }
  return (
    desktop.pairingLoss ??
    (desktop.licenceActive ? 'forbidden' : 'licenceInactive')
  );
}

/** One desktop must grant both permissions. */
export const selectCanRebootOverShell = (state: StoreState) =>
  selectHosts(state).some(
    ({ id }) =>
      selectHasPermission(state, id, 'shell') &&
      selectHasPermission(state, id, 'power'),
  );

/** Reads the nodes of every desktop, so call it on a press and not on each render. */
export const selectShellHostForNode = (state: StoreState, node: FleetNode) =>
  findShellHostForNode(
    selectShellHosts(state),
    node,
    selectHosts(state).map(({ id }) => selectNodes(state, id)),
  );
