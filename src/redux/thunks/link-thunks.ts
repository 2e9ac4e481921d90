import type { AppLink } from '../../utils';
import { confirmationClosed } from '../reducers/confirmation-slice';
import { settingsChanged } from '../reducers/settings-slice';
import { selectHost, selectHosts } from '../selectors/desktop-selectors';
import type { StoreState, Thunk } from '../store/store-types';

function selectCanOpenLink(state: StoreState, link: AppLink): boolean {
  if ('hostId' in link) {
    return link.hostId === null || selectHost(state, link.hostId) !== undefined;
  }
  return link.action === 'pair' || selectHosts(state).length > 0;
}

/** Selects the desktop of `link`. Returns false, and changes nothing, if it needs a missing pairing. */
export function acceptAppLink(link: AppLink): Thunk<boolean> {
  return (dispatch, getState) => {
    if (!selectCanOpenLink(getState(), link)) {
      return false;
    }
    // Left open, the dialog would seem to be about the screen that the link opens.
    dispatch(confirmationClosed());
    if ('hostId' in link && link.hostId !== null) {
      dispatch(settingsChanged({ selectedHostId: link.hostId }));
    }
    return true;
  };
}
