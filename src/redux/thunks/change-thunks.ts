import type { Envelope, PairedHost } from '../../types';
import { selectCache, selectHost } from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';
import { applyEnvelope } from './read-thunks';
import { refreshDesktop } from './refresh-thunks';

function isHeartbeat(envelope: Envelope): boolean {
  const fields = [
    ...Object.values(envelope),
    ...Object.values(envelope.removed),
  ];
  return fields.every(
    field => field === envelope.permissions || !Array.isArray(field),
  );
}

/** Applies a live frame or a command's reply, and refreshes if it shows that data was missed. */
export function applyChange(host: PairedHost, envelope: Envelope): Thunk {
  return (dispatch, getState) => {
    const { revision } = selectCache(getState(), host.id);
    const isLicenceRenewed =
      envelope.licenceActive &&
      selectHost(getState(), host.id)?.licenceActive === false;
    const isFrameMissing =
      isHeartbeat(envelope) &&
      revision !== null &&
      envelope.revision > revision;
    const isApplied = dispatch(applyEnvelope(host, envelope, 'change'));
    if (!isApplied || isLicenceRenewed || isFrameMissing) {
      void dispatch(refreshDesktop(host.id));
    }
  };
}
