import { ApiError } from './api-error';
import { writeLog, type DesktopState } from './state';

export function decideApproval(
  state: DesktopState,
  itemId: string,
  isApproved: boolean,
): void {
  const item = state.store.getRow('attention', itemId);
  if (!item) {
    // Settled and expired approvals leave the list.
    throw new ApiError('conflict');
  }
  if (item.kind !== 'approval') {
    throw new ApiError('badRequest');
  }
  state.store.removeRow('attention', itemId);
  writeLog(state, `${isApproved ? 'Approved' : 'Denied'}: ${item.label}`);
  if (isApproved) {
    state.options.equipment?.runApprovedAction?.(item);
  }
}

export function removeExpiredApprovals(state: DesktopState): void {
  for (const item of state.store.getRows('attention')) {
    if (item.expiresAt && Date.parse(item.expiresAt) <= state.now()) {
      state.store.removeRow('attention', item.id);
      writeLog(state, `Approval expired: ${item.label}`);
    }
  }
}
