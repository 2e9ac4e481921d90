import { USAGE_THRESHOLDS } from '../../constants';
import type { ByteUsage, HostProcess } from '../../types';

const TOP_PROCESS_COUNT = 5;

export type ProcessSortKey = 'cpuPercent' | 'memoryBytes';

export function getUsedFraction({ usedBytes, totalBytes }: ByteUsage): number {
  return usedBytes / totalBytes;
}

export function getUsageHealth(usage: ByteUsage) {
  const fraction = getUsedFraction(usage);
  if (fraction >= USAGE_THRESHOLDS.critical) {
    return 'down';
  }
  return fraction >= USAGE_THRESHOLDS.high ? 'warning' : 'ok';
}

/** Highest `sortKey` first. Memory breaks ties, so that an idle host lists its largest processes. */
export function listTopProcesses(
  processes: readonly HostProcess[],
  sortKey: ProcessSortKey,
): HostProcess[] {
  return [...processes]
    .sort(
      (left, right) =>
        right[sortKey] - left[sortKey] || right.memoryBytes - left.memoryBytes,
    )
    .slice(0, TOP_PROCESS_COUNT);
}
