import type { LinksAdapter } from '../../types';
import {
  formatShortcutUrl,
  isShortcutFailureUrl,
  waitForDelay,
  type VpnTarget,
} from '../../utils';
import { promptAnswered, settingsChanged } from '../reducers/settings-slice';
import {
  selectIsMeshConfirmed,
  selectMeshStatus,
} from '../selectors/vpn-selectors';
import type { Thunk } from '../store/store-types';
import { readNetwork } from './phone-thunks';

export type VpnProblem = 'notOpened' | 'shortcutFailed' | 'stillOff';

// A tunnel that is not the default route may raise no network event, so the interfaces are polled.
const TUNNEL_POLL_INTERVAL_MS = 500;
// Six seconds: a shortcut returns as soon as the VPN's app starts to connect.
const MAX_TUNNEL_POLL_COUNT = 12;

export function saveVpnTarget(target: VpnTarget): Thunk {
  return dispatch => {
    dispatch(
      settingsChanged({
        vpnShortcutName: target.kind === 'shortcut' ? target.name : null,
        vpnLink: target.kind === 'link' ? target.url : null,
      }),
    );
    dispatch(promptAnswered('vpnGuide'));
  };
}

function openTarget(links: LinksAdapter, target: VpnTarget): Promise<void> {
  switch (target.kind) {
    case 'shortcut':
      return links.openUrl(formatShortcutUrl(target.name));
    case 'link':
      return links.openUrl(target.url);
    case 'systemSettings':
      return links.openVpnSettings();
  }
}

/** Resolves when the mesh is up, `shouldStop` returns true, or the polls after the app's return run out. */
function waitForTunnel(shouldStop: () => boolean): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    let pollCount = 0;
    while (
      pollCount < MAX_TUNNEL_POLL_COUNT &&
      !shouldStop() &&
      !selectIsMeshConfirmed(getState())
    ) {
      await waitForDelay(TUNNEL_POLL_INTERVAL_MS);
      if (getState().session.lifecycle === 'active') {
        await dispatch(readNetwork());
        pollCount += 1;
      } else {
        pollCount = 0;
      }
    }
  };
}

/** Resolves null only if the interfaces show a tunnel. A shortcut's success proves nothing. */
export function connectVpn(
  target: VpnTarget,
  signal: AbortSignal,
): Thunk<Promise<VpnProblem | null>> {
  return async (dispatch, getState, { phone: { links } }) => {
    try {
      await openTarget(links, target);
    } catch {
      return 'notOpened';
    }
    let hasShortcutFailed = false;
    const unsubscribe = links.subscribe(url => {
      hasShortcutFailed ||= isShortcutFailureUrl(url);
    });
    await dispatch(waitForTunnel(() => hasShortcutFailed || signal.aborted));
    unsubscribe();
    if (hasShortcutFailed) {
      return 'shortcutFailed';
    }
    const status = selectMeshStatus(getState()) ?? 'off';
    return status === 'off' ? 'stillOff' : null;
  };
}
