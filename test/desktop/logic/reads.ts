import * as v from 'valibot';
import { toIsoTime } from '../time';
import type { ListName, WireIncident } from '../wire-types';
import { ApiError, parseInput, requireFound } from './api-error';
import { buildPartialPayload, type Payload } from './envelope';
import { getTimeline } from './incidents';
import type { DesktopState } from './state';

const MAX_RESOLVED_INCIDENT_COUNT = 200;
const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

const PAGE_SIZE_SCHEMA = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_PAGE_SIZE),
);

interface ReadInput {
  /** The `{id}` segment of the path. */
  id: string;
  query: URLSearchParams;
}

function readList(state: DesktopState, list: ListName): Payload {
  return { [list]: [...state.store.getRawRows(list).values()] };
}

function getCheckedAt(state: DesktopState): string {
  const { checkedAtAgeMs } = state.faults;
  // Rows that were loaded and never checked count as current.
  return toIsoTime(
    checkedAtAgeMs === null
      ? (state.checkedAt ?? state.now())
      : state.now() - checkedAtAgeMs,
  );
}

function readFleet(state: DesktopState, { query }: ReadInput): Payload {
  const since = Number(query.get('since'));
  const canSendDelta =
    !state.faults.minimal &&
    query.get('epoch') === state.epoch &&
    since >= 1 &&
    since <= state.store.revision;
  const payload = canSendDelta
    ? buildPartialPayload(
        state,
        new Map([
          ['nodes', new Set(state.store.getNodeIdsChangedSince(since))],
        ]),
      )
    : readList(state, 'nodes');
  return { ...payload, checkedAt: getCheckedAt(state) };
}

export function readChecks(state: DesktopState, nodeId: string): Payload {
  requireFound(state.store.getRawRows('nodes').get(nodeId));
  return { checks: [...(state.checksByNodeId.get(nodeId) ?? [])].reverse() };
}

export function readTimeline(state: DesktopState, incidentId: string): Payload {
  return {
    timeline: getTimeline(
      state,
      requireFound(state.store.getRow('incidents', incidentId)),
    ),
  };
}

function getResolvedTime(incident: WireIncident): number {
  return Date.parse(incident.resolvedAt ?? incident.openedAt);
}

function readIncidents({ store }: DesktopState): Payload {
  const rows = new Map(store.getRawRows('incidents'));
  store
    .getRows('incidents')
    .filter(incident => incident.state === 'resolved')
    .sort((first, second) => getResolvedTime(second) - getResolvedTime(first))
    .slice(MAX_RESOLVED_INCIDENT_COUNT)
    .forEach(incident => rows.delete(incident.id));
  return { incidents: [...rows.values()] };
}

function readMessages({ store }: DesktopState, { query }: ReadInput): Payload {
  const pageSize = parseInput(
    PAGE_SIZE_SCHEMA,
    Number(query.get('limit') ?? DEFAULT_PAGE_SIZE),
  );
  const isForward = query.has('after');
  if (isForward && query.has('before')) {
    throw new ApiError('badRequest');
  }
  const rows = store.getRawRows('messages');
  const ids = [...rows.keys()];
  const cursorId = query.get('after') ?? query.get('before');
  const cursorIndex =
    cursorId === null ? ids.length : ids.lastIndexOf(cursorId);
  if (cursorIndex === -1) {
    throw new ApiError('notFound');
  }
  const startIndex = isForward
    ? cursorIndex + 1
    : Math.max(0, cursorIndex - pageSize);
  const endIndex = isForward ? startIndex + pageSize : cursorIndex;
  return {
    messages: ids
      .slice(startIndex, endIndex)
      .reverse()
      .map(id => rows.get(id)),
    more: isForward ? endIndex < ids.length : startIndex > 0,
  };
}

export const READ_HANDLERS: Record<
  string,
  (state: DesktopState, input: ReadInput) => Payload
> = {
  '/fleet': readFleet,
  '/fleet/{id}/checks': (state, { id }) => readChecks(state, id),
  '/places': state => readList(state, 'places'),
  '/attention': state => readList(state, 'attention'),
  '/power': state => readList(state, 'power'),
  '/incidents': readIncidents,
  '/incidents/{id}/timeline': (state, { id }) => readTimeline(state, id),
  '/messages': readMessages,
  '/ai': state => ({
    provider: state.aiProvider,
    ...readList(state, 'aiMessages'),
  }),
};
