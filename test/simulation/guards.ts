import type { Invariant } from './schedule-context';

export interface Guard {
  name: string;
  /** The invariant that must be violated without this guard. */
  invariant: Invariant;
  file: string;
  /** Source text that occurs exactly once in `file`. */
  code: string;
  replacement: string;
}

export const GUARDS: readonly Guard[] = [
  {
    name: 'typed-name',
    invariant: 'singleRun',
    file: 'src/redux/thunks/command-thunks.ts',
    code: "isNameConfirmed ? null : 'nameMismatch'",
    replacement: 'null',
  },
  {
    name: 'epoch-before-resend',
    invariant: 'singleRun',
    file: 'src/services/desktop/command-service.ts',
    code: 'parseReply(reply).epoch === record.epoch',
    replacement: 'true',
  },
  {
    name: 'lost-reply',
    invariant: 'outcome',
    file: 'src/services/desktop/command-service.ts',
    code: 'LOST_REPLY_FAILURES.includes(failure)',
    replacement: 'false',
  },
  {
    name: 'pin-turns',
    invariant: 'pin',
    file: 'src/services/desktop/pin-leases.ts',
    code: 'lease.pin !== queue[0]?.pin',
    replacement: 'false',
  },
  {
    name: 'freshness-limit',
    invariant: 'freshness',
    file: 'src/redux/selectors/desktop-selectors.ts',
    code: '< MAX_FRESH_AGE_MS',
    replacement: '< Infinity',
  },
  {
    name: 'widget-data-time',
    invariant: 'freshness',
    file: 'src/redux/selectors/widget-selectors.ts',
    code: 'syncedAtMs,\n    hasRefreshFailed',
    replacement: 'syncedAtMs: state.session.clock.nowMs, hasRefreshFailed',
  },
  {
    name: 'stored-alert-ledger',
    invariant: 'alerts',
    file: 'src/redux/store/root-reducer.ts',
    code: 'persistSlice(alertsStorage, alertsSlice.reducer)',
    replacement: 'alertsSlice.reducer',
  },
  {
    name: 'announced-messages',
    invariant: 'alerts',
    file: 'src/utils/alerts/alert-ledger.ts',
    code: '!recordedKeys.has(getMessageKey(message))',
    replacement: 'true',
  },
  {
    name: 'failed-notification',
    invariant: 'alerts',
    file: 'src/redux/thunks/alert-thunks.ts',
    code: 'phone.notifications.show(notification)',
    replacement: 'phone.notifications.show(notification).catch(() => {})',
  },
  {
    name: 'unreadable-slice',
    invariant: 'durability',
    file: 'src/redux/store/persistence.ts',
    code: '!storage.isDisposable',
    replacement: 'false',
  },
  {
    name: 'epoch-reset',
    invariant: 'convergence',
    file: 'src/utils/desktop/cache-merge.ts',
    code: 'startEpoch(heldCache, envelope.epoch)',
    replacement: '{ ...heldCache, epoch: envelope.epoch }',
  },
];
