import type { DesktopReply, ListName, Permission } from '../wire-types';
import type { ChangeSet } from './record-store';
import type { DesktopState } from './state';

export type Payload = Record<string, unknown>;

const OPTIONAL_FIELDS_BY_LIST: Partial<Record<ListName, readonly string[]>> = {
  nodes: ['parentId', 'probePorts', 'sshPort', 'mutedUntil', 'isDesktop'],
  incidents: ['resolvedAt'],
  aiMessages: ['growing'],
  attention: ['nodeId', 'detail', 'expiresAt'],
  power: ['placeId', 'controllerNodeId', 'actions', 'onBatterySince', 'readAt'],
};

function omitFields(row: unknown, fieldNames: readonly string[]): unknown {
  if (typeof row !== 'object' || row === null) {
    return row;
  }
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => !fieldNames.includes(name)),
  );
}

function omitOptionalFields(payload: Payload): Payload {
  const minimalPayload: Payload = { ...payload, checkedAt: undefined };
  for (const [list, fieldNames] of Object.entries(OPTIONAL_FIELDS_BY_LIST)) {
    const rows = payload[list];
    if (Array.isArray(rows)) {
      minimalPayload[list] = rows.map(row => omitFields(row, fieldNames));
    }
  }
  return minimalPayload;
}

export function getPermissions(
  state: DesktopState,
  keyId: string,
): readonly Permission[] {
  return state.devices.get(keyId)?.permissions ?? state.permissions;
}

export function serializeEnvelope(
  state: DesktopState,
  keyId: string,
  payload: Payload = {},
): string {
  const { licenceLapsed, minimal } = state.faults;
  const header = {
    licenceActive: !licenceLapsed,
    permissions: getPermissions(state, keyId),
    revision: state.store.revision,
    epoch: state.epoch,
  };
  if (licenceLapsed) {
    return JSON.stringify(header);
  }
  return JSON.stringify({
    ...header,
    ...(minimal ? omitOptionalFields(payload) : payload),
  });
}

export function buildReply(
  state: DesktopState,
  keyId: string,
  payload?: Payload,
): DesktopReply {
  return { status: 200, body: serializeEnvelope(state, keyId, payload) };
}

/** The current rows for the ids in `changes`; an id without a row is listed as removed. */
export function buildPartialPayload(
  state: DesktopState,
  changes: ChangeSet,
): Payload {
  const payload: Payload = { partial: true };
  const removed: Partial<Record<ListName, string[]>> = {};
  for (const [list, ids] of changes) {
    const rows = state.store.getRawRows(list);
    payload[list] = [...ids].filter(id => rows.has(id)).map(id => rows.get(id));
    const removedIds = [...ids].filter(id => !rows.has(id));
    if (removedIds.length > 0) {
      removed[list] = removedIds;
      payload.removed = removed;
    }
  }
  if (Array.isArray(payload.messages)) {
    // Newest first, as in a page of messages.
    payload.messages.reverse();
  }
  return payload;
}
