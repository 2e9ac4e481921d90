import type { ScheduleResult } from './run-schedule';
import { INVARIANTS } from './schedule-context';

export function sumCounts(results: readonly ScheduleResult[]) {
  const totals: Record<string, number> = {};
  for (const { counts } of results) {
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }
  return totals;
}

export function formatCounts(results: readonly ScheduleResult[]): string {
  return Object.entries(sumCounts(results))
    .sort(([left], [right]) => left.localeCompare(right))
    .map(
      ([name, count]) => `${count.toLocaleString('en').padStart(10)}  ${name}`,
    )
    .join('\n');
}

export function formatVerdict({ seed, violation }: ScheduleResult): string {
  return violation
    ? `Seed ${seed} violates "${INVARIANTS[violation.invariant]}": ${violation.detail}`
    : `Seed ${seed} violates nothing`;
}

export function formatSchedule(result: ScheduleResult): string {
  return [
    ...result.traceLines,
    formatVerdict(result),
    `Replay it with: npm run simulate -- --seed ${result.seed}`,
  ].join('\n');
}
