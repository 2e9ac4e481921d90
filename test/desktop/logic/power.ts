import type { PowerAction, WireNode, WirePowerTarget } from '../wire-types';
import { ApiError } from './api-error';
import {
  appendHistory,
  scheduleTask,
  writeLog,
  type DesktopState,
} from './state';

// Long enough for a power supply's capacitors to drain.
const CYCLE_OFF_MS = 5_000;

function getSupportedActions(target: WirePowerTarget): readonly PowerAction[] {
  return (
    target.actions ?? (target.kind === 'ups' ? [] : ['on', 'off', 'cycle'])
  );
}

function setTargetPower(
  state: DesktopState,
  targetId: string,
  isOn: boolean,
): void {
  const target = state.store.getRow('power', targetId);
  if (target) {
    state.switchCountsByTargetId.set(
      targetId,
      (state.switchCountsByTargetId.get(targetId) ?? 0) + 1,
    );
    state.store.updateRow('power', targetId, { state: isOn ? 'on' : 'off' });
    target.protectsNodeIds.forEach(nodeId =>
      state.options.equipment?.setNodePower?.(nodeId, isOn),
    );
  }
}

function schedulePowerOn(state: DesktopState, powerOn: () => void): void {
  scheduleTask(state, state.options.cycleOffMs ?? CYCLE_OFF_MS, powerOn);
}

function cycleTarget(state: DesktopState, targetId: string): void {
  setTargetPower(state, targetId, false);
  const switchCount = state.switchCountsByTargetId.get(targetId);
  schedulePowerOn(state, () => {
    if (state.switchCountsByTargetId.get(targetId) === switchCount) {
      setTargetPower(state, targetId, true);
    }
  });
}

export function switchTarget(
  state: DesktopState,
  target: WirePowerTarget,
  action: PowerAction,
): void {
  if (!getSupportedActions(target).includes(action)) {
    throw new ApiError('badRequest');
  }
  appendHistory(state.powerEvents, { action, targetId: target.id });
  writeLog(state, `Power ${action}: ${target.name}`);
  if (action === 'cycle') {
    cycleTarget(state, target.id);
  } else {
    setTargetPower(state, target.id, action === 'on');
  }
}

export function rebootNode(state: DesktopState, node: WireNode): void {
  if (!node.supportsReboot) {
    throw new ApiError('badRequest');
  }
  appendHistory(state.powerEvents, { action: 'reboot', targetId: node.id });
  writeLog(state, `Reboot: ${node.name}`);
  state.options.equipment?.rebootNode?.(node.id);
}

/** Cycles the outlet that feeds `node`, and so every other node on that outlet. */
export function powerCycleNode(state: DesktopState, node: WireNode): void {
  if (!node.supportsPowerCycle) {
    throw new ApiError('badRequest');
  }
  appendHistory(state.powerEvents, { action: 'cycle', targetId: node.id });
  writeLog(state, `Power cycle: ${node.name}`);
  const outlet = state.store
    .getRows('power')
    .find(
      target =>
        target.kind !== 'ups' && target.protectsNodeIds.includes(node.id),
    );
  if (outlet) {
    cycleTarget(state, outlet.id);
    return;
  }
  const { equipment } = state.options;
  equipment?.setNodePower?.(node.id, false);
  schedulePowerOn(state, () => equipment?.setNodePower?.(node.id, true));
}
