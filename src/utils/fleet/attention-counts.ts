import type { AttentionItem } from '../../types';

/** In the order that the Needs Attention strip names them. */
export const ATTENTION_CATEGORIES = [
  'approval',
  'containerFailing',
  'packageFailing',
  'containerOverLimit',
  'packageOverLimit',
  'other',
] as const;

type AttentionCategory = (typeof ATTENTION_CATEGORIES)[number];

function getAttentionCategory({
  kind,
  reason,
}: AttentionItem): AttentionCategory {
  if (kind === 'approval') {
    return 'approval';
  }
  if (kind === 'unknown' || reason === 'unknown' || reason === 'pending') {
    return 'other';
  }
  return reason === 'failing' ? `${kind}Failing` : `${kind}OverLimit`;
}

/** Expired items are not counted, and a category without items is absent. */
export function countAttentionByCategory(
  items: readonly AttentionItem[],
  nowMs: number,
) {
  const counts: Partial<Record<AttentionCategory, number>> = {};
  for (const item of items) {
    if (item.expiresAt === null || Date.parse(item.expiresAt) > nowMs) {
      const category = getAttentionCategory(item);
      counts[category] = (counts[category] ?? 0) + 1;
    }
  }
  return counts;
}
