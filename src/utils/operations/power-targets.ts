import { MINUTE_MS } from '../../constants';
import type { FleetNode, Place, PowerAction, PowerTarget } from '../../types';
import { groupByKey } from '../arrays';
import { isCheckExpired } from '../node-status';
import { findRow } from '../row-index';

interface PowerGroup {
  place: Place | undefined;
  targets: PowerTarget[];
}

export function getPowerActions(target: PowerTarget): readonly PowerAction[] {
  const isSwitchable = target.kind === 'plug' || target.kind === 'outlet';
  return target.actions ?? (isSwitchable ? ['on', 'off', 'cycle'] : []);
}

/** What a power cycle of the node may switch: its outlets or, without one, a UPS that can cycle. */
export function listFeedingTargets(
  targets: readonly PowerTarget[],
  nodeId: string,
): PowerTarget[] {
  const feedingTargets = targets.filter(target =>
    target.protectsNodeIds.includes(nodeId),
  );
  const outlets = feedingTargets.filter(target => target.kind !== 'ups');
  return outlets.length > 0
    ? outlets
    : feedingTargets.filter(ups => getPowerActions(ups).includes('cycle'));
}

/** A target without a `placeId` is at the place of the first node that it feeds. */
export function getPowerTargetPlaceId(
  target: PowerTarget,
  nodes: readonly FleetNode[],
): string | null {
  const [firstNodeId = null] = target.protectsNodeIds;
  return target.placeId ?? findRow(nodes, firstNodeId)?.placeId ?? null;
}

export function isOnBattery(target: PowerTarget): boolean {
  return target.kind === 'ups' && target.onBatterySince !== null;
}

/** As with a node's check, an expired reading says nothing about the present state. */
export function getPowerCondition(target: PowerTarget, nowMs: number) {
  if (isOnBattery(target)) {
    return 'onBattery';
  }
  return isCheckExpired(target.readAt, nowMs) ? 'unknown' : target.state;
}

/** A desktop that omits `readAt` may omit `onBatterySince` too, so mains cannot be inferred. */
export function reportsPowerSource(target: PowerTarget): boolean {
  return target.kind === 'ups' && target.readAt !== null;
}

/** On battery, the reported runtime is counted down from `readAt`. Null when it is not reported. */
export function estimateRuntimeMs(
  ups: PowerTarget,
  nowMs: number,
): number | null {
  if (ups.runtimeMin === null) {
    return null;
  }
  const drainedMs =
    isOnBattery(ups) && ups.readAt !== null
      ? Math.max(0, nowMs - Date.parse(ups.readAt))
      : 0;
  return Math.max(0, ups.runtimeMin * MINUTE_MS - drainedMs);
}

/** Least time left first; units that report no runtime follow. */
export function listUnitsOnBattery(
  targets: readonly PowerTarget[],
  nowMs: number,
): PowerTarget[] {
  const getSortKey = (ups: PowerTarget) =>
    estimateRuntimeMs(ups, nowMs) ?? Number.MAX_SAFE_INTEGER;
  return targets
    .filter(isOnBattery)
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** The targets that are not on battery, by place. Places with a UPS on battery come first. */
export function groupPowerTargets(
  targets: readonly PowerTarget[],
  places: readonly Place[],
  nodes: readonly FleetNode[],
): PowerGroup[] {
  const findPlace = (target: PowerTarget) =>
    findRow(places, getPowerTargetPlaceId(target, nodes));
  const targetsByPlace = groupByKey(
    targets.filter(target => !isOnBattery(target)),
    findPlace,
  );
  const placesOnBattery = targets.filter(isOnBattery).map(findPlace);
  return Array.from(new Set([...placesOnBattery, ...places, undefined]))
    .map(place => ({ place, targets: targetsByPlace.get(place) ?? [] }))
    .filter(group => group.targets.length > 0);
}

const POWER_CONDITIONS_WORST_FIRST = [
  'onBattery',
  'off',
  'unknown',
  'on',
] as const;

/** The worst condition among `targets`, and how many are in it. */
export function summarizePower(targets: readonly PowerTarget[], nowMs: number) {
  const targetsByCondition = groupByKey(targets, target =>
    getPowerCondition(target, nowMs),
  );
  for (const condition of POWER_CONDITIONS_WORST_FIRST) {
    const count = targetsByCondition.get(condition)?.length;
    if (count) {
      return { condition, count };
    }
  }
  return { condition: 'none', count: 0 } as const;
}
