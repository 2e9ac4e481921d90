import type {
  Envelope,
  EnvelopeList,
  EnvelopeSource,
  PairedHost,
  Route,
} from '../../types';
import { DesktopError, isNewestEnvelope, parseReply } from '../../utils';
import { envelopeReceived } from '../reducers/cache-slice';
import { hostAccessReported } from '../reducers/pairings-slice';
import {
  selectCache,
  selectIsPairingActive,
} from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';

/**
 * Merges `envelope` and returns true, or drops it and returns false. Only a `/fleet` reply may
 * start an epoch: those are read one at a time, whereas any other envelope may be a late one.
 */
export function applyEnvelope(
  host: PairedHost,
  envelope: Envelope,
  source: EnvelopeSource,
): Thunk<boolean> {
  return (dispatch, getState) => {
    const cache = selectCache(getState(), host.id);
    if (
      !selectIsPairingActive(getState(), host) ||
      (envelope.epoch !== cache.epoch && source !== 'fleetRead')
    ) {
      return false;
    }
    if (isNewestEnvelope(cache, envelope)) {
      const { licenceActive, permissions } = envelope;
      dispatch(
        hostAccessReported({ hostId: host.id, licenceActive, permissions }),
      );
    }
    dispatch(envelopeReceived({ hostId: host.id, envelope, source }));
    return true;
  };
}

interface ListRead {
  host: PairedHost;
  path: string;
  list: EnvelopeList;
  /** A route that has just answered. */
  firstRoute?: Route;
}

export interface ListReply {
  envelope: Envelope;
  /** Not yet validated. */
  rows: readonly unknown[];
  route: Route;
  /** A wall time that the desktop has accepted. */
  signedAtMs: number;
}

/** Reads and merges one list. Rejects with `DesktopError` unless the reply carried it. */
export function readList({
  host,
  path,
  list,
  firstRoute,
}: ListRead): Thunk<Promise<ListReply>> {
  return async (dispatch, getState, { clients }) => {
    if (!selectIsPairingActive(getState(), host)) {
      throw new DesktopError('revoked');
    }
    const reply = await clients
      .getClient(host)
      .request({ method: 'GET', path }, firstRoute);
    const envelope = parseReply(reply);
    const isApplied = dispatch(
      applyEnvelope(host, envelope, list === 'nodes' ? 'fleetRead' : 'read'),
    );
    const rows = envelope[list];
    if (isApplied && !envelope.licenceActive) {
      throw new DesktopError('licenceInactive');
    }
    if (!isApplied || !rows) {
      throw new DesktopError('invalidReply');
    }
    return { envelope, rows, route: reply.route, signedAtMs: reply.signedAtMs };
  };
}
