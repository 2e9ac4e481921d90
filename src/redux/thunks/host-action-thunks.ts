import type {
  HostAction,
  HostActionOutcome,
  HostActionRefusal,
  HostHelper,
} from '../../types';
import { matchesRequiredName } from '../../utils';
import { selectIsLocked } from '../selectors/session-selectors';
import {
  selectCanRebootOverShell,
  selectShellBlock,
  selectShellHost,
} from '../selectors/shell-selectors';
import type { StoreState, Thunk } from '../store/store-types';

interface HostActionRequest {
  shellHostId: string;
  action: HostAction;
  /** A reboot needs the host's name. */
  typedName: string;
}

function selectRefusal(
  state: StoreState,
  { shellHostId, action, typedName }: HostActionRequest,
): HostActionRefusal | null {
  const host = selectShellHost(state, shellHostId);
  if (selectIsLocked(state)) {
    return 'locked';
  }
  if (!host || selectShellBlock(state)) {
    return 'forbidden';
  }
  if (action.kind === 'restart') {
    return null;
  }
  if (!selectCanRebootOverShell(state)) {
    return 'forbidden';
  }
  return matchesRequiredName(host.label, typedName) ? null : 'nameMismatch';
}

/** Checks the lock, the permissions and the typed name again at the moment of sending. */
export function sendHostAction(
  helper: HostHelper,
  request: HostActionRequest,
): Thunk<Promise<HostActionOutcome>> {
  return async (_dispatch, getState, { phone }) => {
    const refusal = selectRefusal(getState(), request);
    const outcome: HostActionOutcome = refusal
      ? { status: 'refused', refusal }
      : await helper.runAction(request.action);
    phone.haptics.play(outcome.status === 'accepted' ? 'success' : 'error');
    return outcome;
  };
}
