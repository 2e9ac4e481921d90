import type { EnvelopeList, NodeCheck, TimelineEntry } from '../../types';
import {
  DesktopError,
  encodeUrlComponent,
  parseNodeCheck,
  parseRows,
  parseTimelineEntry,
  type RowParser,
} from '../../utils';
import { selectHost } from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';
import { readList } from './read-thunks';

function readDetailRows<Row>(
  hostId: string,
  path: string,
  list: EnvelopeList,
  parseRow: RowParser<Row>,
): Thunk<Promise<Row[]>> {
  return async (dispatch, getState) => {
    const host = selectHost(getState(), hostId);
    if (!host) {
      throw new DesktopError('revoked');
    }
    const { rows } = await dispatch(readList({ host, path, list }));
    return parseRows(rows, parseRow);
  };
}

/** Newest first. Rejects with `DesktopError`. */
export function readNodeChecks(
  hostId: string,
  nodeId: string,
): Thunk<Promise<NodeCheck[]>> {
  return readDetailRows(
    hostId,
    `/fleet/${encodeUrlComponent(nodeId)}/checks`,
    'checks',
    parseNodeCheck,
  );
}

/** Rejects with `DesktopError`. */
export function readIncidentTimeline(
  hostId: string,
  incidentId: string,
): Thunk<Promise<TimelineEntry[]>> {
  return readDetailRows(
    hostId,
    `/incidents/${encodeUrlComponent(incidentId)}/timeline`,
    'timeline',
    parseTimelineEntry,
  );
}
