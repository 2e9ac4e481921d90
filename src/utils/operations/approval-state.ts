import type { AttentionItem, CommandRecord } from '../../types';
import { findRow } from '../row-index';

type ApprovalState =
  | 'pending'
  | 'expired'
  | 'settledElsewhere'
  | 'sending'
  | 'unknown'
  | 'approved'
  | 'denied';

export interface TrackedApproval {
  item: AttentionItem;
  /** When the app saw the item leave the desktop's list; null while it is listed. */
  removedAtMs: number | null;
}

export function isApprovalExpired(item: AttentionItem, nowMs: number): boolean {
  return item.expiresAt !== null && Date.parse(item.expiresAt) <= nowMs;
}

/** Keeps each approval at its index, also after its removal, so that no card moves under a finger. */
export function trackApprovals(
  tracked: readonly TrackedApproval[],
  items: readonly AttentionItem[],
  nowMs: number,
): TrackedApproval[] {
  const trackedIds = new Set(tracked.map(({ item }) => item.id));
  return [
    ...tracked.map(({ item, removedAtMs }) => {
      const listedItem = findRow(items, item.id);
      return listedItem?.kind === 'approval'
        ? { item: listedItem, removedAtMs: null }
        : { item, removedAtMs: removedAtMs ?? nowMs };
    }),
    ...items
      .filter(item => item.kind === 'approval' && !trackedIds.has(item.id))
      .map(item => ({ item, removedAtMs: null })),
  ];
}

/** `records` are this phone's commands to the approval's desktop, newest first. */
export function getApprovalState(
  { item, removedAtMs }: TrackedApproval,
  records: readonly CommandRecord[],
  nowMs: number,
): ApprovalState {
  if (removedAtMs === null) {
    return isApprovalExpired(item, nowMs) ? 'expired' : 'pending';
  }
  for (const { command, outcome } of records) {
    if (command.kind !== 'decideApproval' || command.itemId !== item.id) {
      continue;
    }
    if (outcome === null) {
      return 'sending';
    }
    if (outcome.status === 'unknown') {
      return 'unknown';
    }
    if (outcome.status === 'done') {
      return command.approve ? 'approved' : 'denied';
    }
  }
  return isApprovalExpired(item, removedAtMs) ? 'expired' : 'settledElsewhere';
}
