import { removeExpiredApprovals } from './approvals';
import { pruneLedger } from './command-ledger';
import { makeDueCalls } from './incidents';
import { sendDueAllClear } from './messages';
import { endExpiredMutes } from './mutes';
import type { DesktopState } from './state';

/** Deadlines are compared with `now()` rather than scheduled, so a test can move the clock. */
export function applyDeadlines(state: DesktopState): void {
  pruneLedger(state);
  state.store.runTransaction(() => {
    endExpiredMutes(state);
    removeExpiredApprovals(state);
    makeDueCalls(state);
    sendDueAllClear(state);
  });
}
