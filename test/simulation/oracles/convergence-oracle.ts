import { isDeepStrictEqual } from 'node:util';
import {
  selectCache,
  selectDesktopBlock,
  selectHost,
  selectIsFresh,
  type StoreState,
} from '../../../src/redux';
import type { WidgetFile } from '../../../src/types';
import type { World } from '../world/create-world';
import type { SimulatedDesktop } from '../world/simulated-desktop';
import { getOkCount } from './freshness-oracle';

// The fields that a schedule can change and that a minimal desktop also sends.
const FIELDS_BY_LIST = {
  nodes: ['lanAddress', 'health', 'reachability', 'updatedAt'],
  places: ['worstHealth', 'attentionCount'],
  incidents: ['state', 'escalating', 'ackBy'],
  power: ['state'],
  messages: ['text', 'sentAt'],
} as const;

type ComparedList = keyof typeof FIELDS_BY_LIST;

function formatRows(list: ComparedList, rows: readonly object[]): string[] {
  return rows.map(row => JSON.stringify(row, ['id', ...FIELDS_BY_LIST[list]]));
}

/** Describes the first way in which the app differs from `desktop`, or returns null. */
export function findDifference(
  state: StoreState,
  { id, logic }: SimulatedDesktop,
): string | null {
  if (!selectIsFresh(state, id) || selectDesktopBlock(state, id)) {
    return `${id} is shown as stale or blocked`;
  }
  const permissions = selectHost(state, id)?.permissions;
  if (!isDeepStrictEqual(permissions, logic.getPermissions())) {
    return `${id} is shown with permissions ${permissions}`;
  }
  for (const list of Object.keys(FIELDS_BY_LIST) as ComparedList[]) {
    const actualRows = formatRows(list, selectCache(state, id)[list].rows);
    const expectedRows = formatRows(list, logic.getRows(list));
    const missingRow = expectedRows.find(row => !actualRows.includes(row));
    if (missingRow) {
      return `${list} of ${id} lacks ${missingRow}`;
    }
    // The phone keeps messages that the desktop has pruned.
    if (list !== 'messages' && actualRows.length !== expectedRows.length) {
      return `${list} of ${id} has ${actualRows.length} rows, expected ${expectedRows.length}`;
    }
  }
  return null;
}

export function findWidgetDifference({ desktops, device }: World) {
  const file: WidgetFile = JSON.parse(device.state.widgetFileJson ?? '');
  const expectedCount = desktops
    .flatMap(({ logic }) => logic.getRows('nodes'))
    .filter(({ health }) => health === 'ok').length;
  return getOkCount(file.fleet) === expectedCount
    ? null
    : `The Fleet widget counts ${getOkCount(file.fleet)} nodes as OK, expected ${expectedCount}`;
}
