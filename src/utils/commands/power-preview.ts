import type {
  Command,
  DesktopCache,
  FleetNode,
  PowerTarget,
} from '../../types';
import { listFeedingTargets } from '../operations/power-targets';
import { findRow } from '../row-index';
import { listDescendants } from '../topology';

export type PowerCommand = Extract<
  Command,
  { kind: 'reboot' | 'powerCycle' | 'switchPower' }
>;

interface PowerScope {
  /** The outlets that the command switches. Empty for a reboot, or when the desktop names none. */
  targets: PowerTarget[];
  /** The nodes that restart or lose power, including ids that the fleet does not list. */
  nodeIds: string[];
}

interface PowerPreview extends PowerScope {
  /** The nodes that are reached through `nodeIds`. */
  nodesBehind: FleetNode[];
  /** What is lost that the app needs in order to restore power. */
  controlLoss: 'desktop' | 'controller' | 'possiblyController' | null;
}

export function isPowerCommand(command: Command): command is PowerCommand {
  return ['reboot', 'powerCycle', 'switchPower'].includes(command.kind);
}

export function getPowerCommandAction(command: PowerCommand) {
  return command.kind === 'switchPower' ? command.action : command.kind;
}

function listSwitchedTargets(
  command: PowerCommand,
  { power }: DesktopCache,
): PowerTarget[] {
  switch (command.kind) {
    case 'reboot':
      return [];
    case 'powerCycle':
      return listFeedingTargets(power.rows, command.nodeId);
    case 'switchPower': {
      const target = findRow(power.rows, command.targetId);
      return target ? [target] : [];
    }
  }
}

/** The equipment that `command` acts on directly. */
export function getPowerScope(
  command: PowerCommand,
  cache: DesktopCache,
): PowerScope {
  const targets = listSwitchedTargets(command, cache);
  const nodeIds = new Set([
    ...(command.kind === 'switchPower' ? [] : [command.nodeId]),
    ...targets.flatMap(target => target.protectsNodeIds),
  ]);
  return { targets, nodeIds: Array.from(nodeIds) };
}

/** What `command` takes offline. Null for "On", which takes nothing offline. */
export function getPowerPreview(
  command: PowerCommand,
  cache: DesktopCache,
): PowerPreview | null {
  if (getPowerCommandAction(command) === 'on') {
    return null;
  }
  const { targets, nodeIds } = getPowerScope(command, cache);
  const nodes = cache.nodes.rows;
  const nodesBehind = listDescendants(nodes, nodeIds);
  const offlineIds = [...nodeIds, ...nodesBehind.map(node => node.id)];
  const controllerIds = targets.map(target => target.controllerNodeId);

  let controlLoss: PowerPreview['controlLoss'] = null;
  if (offlineIds.some(id => findRow(nodes, id)?.isDesktop)) {
    controlLoss = 'desktop';
  } else if (offlineIds.some(id => controllerIds.includes(id))) {
    controlLoss = 'controller';
  } else if (
    nodesBehind.length > 0 &&
    controllerIds.some(id => !findRow(nodes, id))
  ) {
    controlLoss = 'possiblyController';
  }
  return { targets, nodeIds, nodesBehind, controlLoss };
}
